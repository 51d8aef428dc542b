from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.events.schemas import Topic
from shiftmark.events.service import publish_event
from shiftmark.live_positions.models import LivePosition
from shiftmark.members.models import Member


async def delete_live_position(session: AsyncSession, *, member: Member) -> None:
    """The caller must hold `lock_member`, or a concurrent upload could store the row again."""
    deleted_member_id = await session.scalar(
        delete(LivePosition)
        .where(LivePosition.member_id == member.id)
        .returning(LivePosition.member_id)
    )
    if deleted_member_id is not None:
        publish_event(session, topic=Topic.LIVE_POSITIONS, organisation_id=member.organisation_id)
