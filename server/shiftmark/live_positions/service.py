from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager

from shiftmark.core.pagination import PageParams, ResultPage, fetch_page
from shiftmark.events.channels import get_managers_channel
from shiftmark.events.schemas import LivePositionEvent, Topic
from shiftmark.events.service import publish_event, publish_to_channel
from shiftmark.live_positions.errors import NotSharingError, NotWorkingError
from shiftmark.live_positions.models import LivePosition
from shiftmark.members.models import Member
from shiftmark.members.queries import lock_member
from shiftmark.shifts.enums import ShiftState
from shiftmark.shifts.models import IS_SHIFT_OPEN, Shift


async def store_live_position(
    session: AsyncSession, *, member_id: UUID, lat: float, lon: float
) -> None:
    # A punch holds the same lock. A concurrent clock-out therefore either is seen below, or
    # waits and then deletes this row.
    member = await lock_member(session, member_id)
    if not member.share_live_location:
        raise NotSharingError
    now = datetime.now(UTC)
    shift = await session.scalar(select(Shift).where(Shift.member_id == member_id, IS_SHIFT_OPEN))
    if shift is None or not _is_working(shift, now):
        raise NotWorkingError
    position = await session.get(LivePosition, member_id)
    if position is None:
        position = LivePosition(member_id=member_id, organisation_id=member.organisation_id)
        session.add(position)
        publish_event(session, topic=Topic.LIVE_POSITIONS, organisation_id=member.organisation_id)
    position.lat, position.lon, position.at = lat, lon, now
    event = LivePositionEvent(type="live_position", member_id=member_id, lat=lat, lon=lon, at=now)
    publish_to_channel(session, get_managers_channel(member.organisation_id), event)


async def list_live_positions(
    session: AsyncSession, *, organisation_id: UUID, page_params: PageParams
) -> ResultPage[LivePosition]:
    statement = (
        select(LivePosition)
        .join(LivePosition.member)
        .options(contains_eager(LivePosition.member))
        .where(LivePosition.organisation_id == organisation_id)
    )
    return await fetch_page(session, statement, page_params, order_by=[Member.name, Member.id])


def _is_working(shift: Shift, now: datetime) -> bool:
    """A shift that is due for auto-close has ended, whether or not the job has run."""
    return shift.state is ShiftState.OPEN and not shift.is_auto_close_due(now)
