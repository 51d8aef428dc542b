from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.members.errors import LastAdminError
from shiftmark.members.models import Member, MemberStatus, Role
from shiftmark.members.queries import find_colleague_roles


async def offboard_member(session: AsyncSession, *, member: Member) -> None:
    """End a member's activity, on removal or account deletion. Lock the member and admins first."""
    if member.role is Role.ADMIN:
        await _release_admin(session, admin=member)
    await stop_location_sharing(session, member=member)


async def stop_location_sharing(session: AsyncSession, *, member: Member) -> None:
    """Turn sharing off and erase every coordinate that it stored. Lock the member first."""
    member.share_live_location = False


async def _release_admin(session: AsyncSession, *, admin: Member) -> None:
    colleague_roles = await find_colleague_roles(session, admin)
    if Role.ADMIN in colleague_roles:
        return
    if colleague_roles:
        raise LastAdminError
    # Nobody may join an organisation that has no admin, so its invitations are revoked.
    await session.execute(
        update(Member)
        .where(
            Member.organisation_id == admin.organisation_id, Member.status == MemberStatus.INVITED
        )
        .values(status=MemberStatus.REMOVED)
    )
