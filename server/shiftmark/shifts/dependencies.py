from typing import Annotated
from uuid import UUID

from fastapi import Depends, Query

from shiftmark.auth.dependencies import CurrentMember
from shiftmark.core.dependencies import SessionDep
from shiftmark.members.models import Member
from shiftmark.shifts.visibility import get_visible_member


async def get_viewed_member(
    session: SessionDep,
    viewer: CurrentMember,
    member_id: Annotated[
        UUID | None, Query(alias="memberId", description="The caller by default.")
    ] = None,
) -> Member:
    return await get_visible_member(session, viewer=viewer, member_id=member_id)


ViewedMember = Annotated[Member, Depends(get_viewed_member)]
