from uuid import UUID

from sqlalchemy import or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.corrections.models import Correction


async def erase_correction_text(session: AsyncSession, *, member_id: UUID) -> None:
    """Erase the text about or by a member whose account is purged. The minutes stay."""
    corrections = await session.scalars(
        select(Correction).where(
            or_(Correction.member_id == member_id, Correction.author_id == member_id)
        )
    )
    for correction in corrections:
        correction.reason = ""
        correction.review_comment = None
