"""Expands queue entries into items with their context, in a fixed number of statements."""

from collections.abc import Collection, Sequence
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload, with_polymorphic

from shiftmark.approvals.context import (
    load_concurrent_leaves,
    load_recent_punches,
    load_recent_shifts,
    select_pending_offsite_id,
)
from shiftmark.approvals.queue import Entry
from shiftmark.approvals.schemas import ApprovalRead
from shiftmark.leave.models import LeaveRequest
from shiftmark.members.models import Member
from shiftmark.punches.models import Punch
from shiftmark.requests.models import Request

ITEM_ADAPTER: TypeAdapter[ApprovalRead] = TypeAdapter(ApprovalRead)


async def load_items(
    session: AsyncSession, entries: Sequence[Entry], *, manager: Member
) -> list[ApprovalRead]:
    if not entries:
        return []
    entry_ids = [entry.id for entry in entries]
    member_ids = {entry.member_id for entry in entries}
    punches = await _load_punches(session, entry_ids, time_zone=manager.organisation.time_zone)
    requests = await _load_requests(session, entry_ids)
    member_names = await _load_member_names(session, member_ids)
    recent_shifts = await load_recent_shifts(session, member_ids)
    recent_punches = await load_recent_punches(session, entry_ids)
    concurrent_leaves = await load_concurrent_leaves(
        session,
        [request for request in requests.values() if isinstance(request, LeaveRequest)],
        organisation_id=manager.organisation_id,
    )

    def build_item(entry: Entry) -> ApprovalRead:
        leaves = concurrent_leaves[entry.id]
        punch, pending_offsite_id = punches.get(entry.id, (None, None))
        # `entry.type` selects the schema, which ignores the keys of the other types.
        return ITEM_ADAPTER.validate_python(
            {
                **entry._asdict(),
                "member_name": member_names[entry.member_id],
                "is_own": entry.member_id == manager.id,
                "recent_shifts": recent_shifts[entry.member_id],
                "recent_punches": recent_punches[entry.id],
                "punch": punch,
                "pending_offsite_id": pending_offsite_id,
                "request": requests.get(entry.id),
                "concurrent_leaves": leaves,
                "concurrent_leave_count": leaves[0]["total_count"] if leaves else 0,
            }
        )

    # A late punch can delete an auto-close after its entry was read.
    return [build_item(entry) for entry in entries if entry.id in punches or entry.id in requests]


async def _load_punches(
    session: AsyncSession, ids: Collection[UUID], *, time_zone: str
) -> dict[UUID, tuple[Punch, UUID | None]]:
    rows = await session.execute(
        select(Punch, select_pending_offsite_id(time_zone))
        .where(Punch.id.in_(ids))
        .options(joinedload(Punch.site), joinedload(Punch.reviewer))
    )
    return {punch.id: (punch, pending_offsite_id) for punch, pending_offsite_id in rows}


async def _load_requests(session: AsyncSession, ids: Collection[UUID]) -> dict[UUID, Request]:
    any_request = with_polymorphic(Request, "*")
    requests = await session.scalars(select(any_request).where(any_request.id.in_(ids)))
    return {request.id: request for request in requests}


async def _load_member_names(session: AsyncSession, ids: Collection[UUID]) -> dict[UUID, str]:
    rows = await session.execute(select(Member.id, Member.name).where(Member.id.in_(ids)))
    return dict(rows.all())
