"""Which instants an approved off-site request covers."""

from datetime import UTC, datetime, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.offsite.models import OffsiteRequest
from shiftmark.requests.models import ApprovalStatus


def compute_cover_window(offsite: OffsiteRequest, time_zone: str) -> tuple[datetime, datetime]:
    """Return the window's start and its exclusive end, in UTC."""
    zone_info = ZoneInfo(time_zone)
    start_at = datetime.combine(offsite.date, offsite.from_time, zone_info)
    # When the clocks go back and `to_time` occurs twice, the window runs to the second one.
    last_minute = datetime.combine(offsite.date, offsite.to_time, zone_info)
    last_minute_at = max(last_minute.replace(fold=fold).astimezone(UTC) for fold in (0, 1))
    return start_at.astimezone(UTC), last_minute_at + timedelta(minutes=1)


async def find_offsite_cover(
    session: AsyncSession, *, member_id: UUID, at: datetime, time_zone: str
) -> UUID | None:
    """Return the id of the member's approved off-site request whose window holds `at`."""
    same_day_requests = await session.scalars(
        select(OffsiteRequest)
        .where(
            OffsiteRequest.member_id == member_id,
            OffsiteRequest.status == ApprovalStatus.APPROVED,
            OffsiteRequest.date == at.astimezone(ZoneInfo(time_zone)).date(),
        )
        .order_by(OffsiteRequest.created_at)
    )
    for offsite in same_day_requests:
        start_at, end_at = compute_cover_window(offsite, time_zone)
        if start_at <= at < end_at:
            return offsite.id
    return None
