"""Flagged punches and requests as one relation, which the queue pages, counts and filters."""

from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Integer,
    Text,
    Uuid,
    cast,
    func,
    literal_column,
    null,
    select,
    union_all,
)
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.approvals.schemas import ApprovalType
from shiftmark.core.errors import NotFoundError
from shiftmark.core.pagination import PageParams, ResultPage, fetch_row_page
from shiftmark.members.models import Member
from shiftmark.punches.models import IS_AWAITING_REVIEW, Punch
from shiftmark.requests.models import IS_PENDING, Request
from shiftmark.sites.models import SiteAssignment

# The branches have no WHERE clause. PostgreSQL then flattens the union, and serves a page by
# merging the two partial indexes instead of sorting every pending row.
ENTRIES = union_all(
    select(
        Punch.id,
        Punch.organisation_id,
        Punch.member_id,
        cast(ApprovalType.PUNCH.value, Text).label("type"),
        # A punch cannot be edited, so it has one version.
        literal_column("1", Integer).label("version"),
        Punch.received_at.label("submitted_at"),
        IS_AWAITING_REVIEW.label("is_pending"),
        Punch.site_id,
        Punch.sequence_number,
    ),
    select(
        Request.id,
        Request.organisation_id,
        Request.member_id,
        cast(Request.kind, Text),
        Request.version,
        Request.created_at,
        IS_PENDING,
        cast(null(), Uuid),
        cast(null(), Integer),
    ),
).subquery("entries")


class Entry(NamedTuple):
    id: UUID
    member_id: UUID
    type: str
    version: int
    submitted_at: datetime
    is_pending: bool


SELECT_ENTRIES = select(*(ENTRIES.c[name] for name in Entry._fields))


async def list_pending_entries(
    session: AsyncSession,
    *,
    organisation_id: UUID,
    approval_type: ApprovalType | None,
    site_id: UUID | None,
    page_params: PageParams,
) -> ResultPage[Entry]:
    statement = SELECT_ENTRIES.where(
        ENTRIES.c.organisation_id == organisation_id, ENTRIES.c.is_pending
    )
    if approval_type is not None:
        statement = statement.where(ENTRIES.c.type == approval_type.value)
    if site_id is not None:
        statement = statement.where(_build_site_filter(site_id))
    page = await fetch_row_page(
        session, statement, page_params, order_by=[ENTRIES.c.submitted_at, ENTRIES.c.id]
    )
    return ResultPage([Entry._make(row) for row in page.items], page.next_cursor)


async def get_entry(session: AsyncSession, *, organisation_id: UUID, entry_id: UUID) -> Entry:
    result = await session.execute(
        SELECT_ENTRIES.where(ENTRIES.c.organisation_id == organisation_id, ENTRIES.c.id == entry_id)
    )
    row = result.one_or_none()
    if row is None:
        raise NotFoundError
    return Entry._make(row)


async def count_decidable_entries(session: AsyncSession, *, manager: Member) -> int:
    result = await session.execute(
        select(func.count()).where(
            ENTRIES.c.organisation_id == manager.organisation_id,
            ENTRIES.c.is_pending,
            ENTRIES.c.member_id != manager.id,
        )
    )
    return result.scalar_one()


def _build_site_filter(site_id: UUID) -> ColumnElement[bool]:
    """Match the punches made at a site, and the requests of the members assigned to it."""
    assigned_member_ids = select(SiteAssignment.member_id).filter_by(site_id=site_id)
    return (ENTRIES.c.site_id == site_id) | (
        ENTRIES.c.site_id.is_(None) & ENTRIES.c.member_id.in_(assigned_member_ids)
    )
