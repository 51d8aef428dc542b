from uuid import UUID

from sqlalchemy import or_, update
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.punches.models import Punch


async def erase_punch_coordinates(session: AsyncSession, *, member_id: UUID) -> None:
    """The caller holds the member's lock, so that no concurrent punch stores new coordinates."""
    await session.execute(
        update(Punch)
        .where(Punch.member_id == member_id, Punch.lat.is_not(None))
        .values(lat=None, lon=None)
    )


async def erase_punch_text(session: AsyncSession, *, member_id: UUID) -> None:
    """Erase the review comments written about or by a member whose account is purged."""
    await session.execute(
        update(Punch)
        .where(or_(Punch.member_id == member_id, Punch.reviewer_id == member_id))
        .where(Punch.review_comment.is_not(None))
        .values(review_comment=None)
    )
