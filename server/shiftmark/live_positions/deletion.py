from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.events.schemas import Topic
from shiftmark.events.service import publish_event
from shiftmark.live_positions.models import LivePosition


async def delete_live_position(session: AsyncSession, *, member_id: UUID) -> None:
    """The caller must hold `lock_member`, or a concurrent upload could store the row again."""
    organisation_id = await session.scalar(
        delete(LivePosition)
        .where(LivePosition.member_id == member_id)
        .returning(LivePosition.organisation_id)
    )
    if organisation_id is not None:
        publish_event(session, topic=Topic.LIVE_POSITIONS, organisation_id=organisation_id)
