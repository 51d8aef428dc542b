"""A member sees their own time, and a manager sees everyone's in the organisation."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from shiftmark.core.errors import NotFoundError
from shiftmark.members.models import Member
from shiftmark.members.queries import get_member
from shiftmark.punches.models import Punch
from shiftmark.shifts.models import Shift


async def get_visible_member(
    session: AsyncSession, *, viewer: Member, member_id: UUID | None
) -> Member:
    """A `member_id` of None means `viewer`."""
    if member_id is None or member_id == viewer.id:
        return viewer
    if not viewer.is_manager:
        raise NotFoundError
    return await get_member(session, organisation_id=viewer.organisation_id, member_id=member_id)


async def get_visible_shift(session: AsyncSession, *, viewer: Member, shift_id: UUID) -> Shift:
    shifts = await session.scalars(
        select(Shift)
        .where(Shift.id == shift_id)
        .options(
            joinedload(Shift.site),
            joinedload(Shift.member),
            joinedload(Shift.punches).options(joinedload(Punch.site), joinedload(Punch.reviewer)),
        )
    )
    shift = shifts.unique().one_or_none()
    if shift is None or not viewer.can_view(shift):
        raise NotFoundError
    return shift
