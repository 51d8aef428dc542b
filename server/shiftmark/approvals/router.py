from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from shiftmark.approvals.decisions import decide_item
from shiftmark.approvals.items import load_items
from shiftmark.approvals.queue import count_decidable_entries, get_entry, list_pending_entries
from shiftmark.approvals.schemas import ApprovalCount, ApprovalRead, ApprovalType
from shiftmark.auth.dependencies import CurrentManager
from shiftmark.core.dependencies import SessionDep
from shiftmark.core.errors import NotFoundError
from shiftmark.core.pagination import Page, PageParamsDep
from shiftmark.requests.schemas import DecisionInput

router = APIRouter(tags=["approvals"])


@router.get("/approvals")
async def list_approvals(
    session: SessionDep,
    manager: CurrentManager,
    page_params: PageParamsDep,
    approval_type: Annotated[ApprovalType | None, Query(alias="type")] = None,
    site_id: Annotated[UUID | None, Query(alias="siteId")] = None,
) -> Page[ApprovalRead]:
    """List flagged punches and pending requests, oldest first.

    `siteId` keeps the punches made at that site and the requests of its assigned members.
    """
    page = await list_pending_entries(
        session,
        organisation_id=manager.organisation_id,
        approval_type=approval_type,
        site_id=site_id,
        page_params=page_params,
    )
    items = await load_items(session, page.items, manager=manager)
    return Page[ApprovalRead](items=items, next_cursor=page.next_cursor)


@router.get("/approvals/count")
async def get_approval_count(session: SessionDep, manager: CurrentManager) -> ApprovalCount:
    return ApprovalCount(count=await count_decidable_entries(session, manager=manager))


@router.get("/approvals/{id}")
async def get_approval(id: UUID, session: SessionDep, manager: CurrentManager) -> ApprovalRead:
    """Return one item, also after it has left the queue."""
    entry = await get_entry(session, organisation_id=manager.organisation_id, entry_id=id)
    items = await load_items(session, [entry], manager=manager)
    if not items:
        raise NotFoundError
    return items[0]


@router.post("/requests/{id}/decision", status_code=204)
async def decide_approval(
    id: UUID, body: DecisionInput, session: SessionDep, manager: CurrentManager
) -> None:
    """Approve or reject any item of the queue, a flagged punch included."""
    await decide_item(session, reviewer=manager, item_id=id, decision=body)
