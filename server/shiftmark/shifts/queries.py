"""Shift look-ups. They refresh loaded rows, which may predate the member's lock."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from shiftmark.shifts.limits import MAX_SHIFT_DURATION
from shiftmark.shifts.models import IS_SHIFT_OPEN, Shift
from shiftmark.shifts.totals import truncate_to_minute

SHIFT_STATEMENT = (
    select(Shift)
    .options(joinedload(Shift.site), joinedload(Shift.punches))
    .execution_options(populate_existing=True)
)


async def load_shift(session: AsyncSession, shift_id: UUID) -> Shift:
    shifts = await session.scalars(SHIFT_STATEMENT.where(Shift.id == shift_id))
    return shifts.unique().one()


async def find_open_shift(session: AsyncSession, member_id: UUID) -> Shift | None:
    statement = SHIFT_STATEMENT.where(Shift.member_id == member_id, IS_SHIFT_OPEN)
    return (await session.scalars(statement)).unique().one_or_none()


async def has_overlapping_shift(
    session: AsyncSession,
    *,
    member_id: UUID,
    start_at: datetime,
    end_at: datetime,
    excluded_shift_id: UUID | None,
) -> bool:
    """Compares whole minutes, as the totals do. An open shift has no end yet."""
    first_minute_end_at = truncate_to_minute(start_at) + timedelta(minutes=1)
    # Bounds the index scan. The extra day covers any time zone.
    earliest_date = (start_at - MAX_SHIFT_DURATION - timedelta(days=1)).date()
    overlap = exists().where(
        Shift.member_id == member_id,
        Shift.date >= earliest_date,
        Shift.id.is_distinct_from(excluded_shift_id),
        ~Shift.voided,
        Shift.start_at < truncate_to_minute(end_at),
        IS_SHIFT_OPEN | (Shift.end_at >= first_minute_end_at),
    )
    return (await session.scalars(select(overlap))).one()
