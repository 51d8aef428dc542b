from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.events.service import close_revoked_sockets
from shiftmark.live_positions.deletion import delete_live_position
from shiftmark.members.errors import LastAdminError
from shiftmark.members.models import IS_ACTIVE_ADMIN, Member, MemberStatus, Role
from shiftmark.members.queries import find_colleague_roles
from shiftmark.punches.erasure import erase_punch_coordinates
from shiftmark.requests.service import withdraw_pending_requests
from shiftmark.shifts.auto_close import auto_close_open_shift


async def offboard_member(session: AsyncSession, *, member: Member) -> None:
    """End a member's activity, on removal or account deletion. Lock the member and admins first."""
    if member.role is Role.ADMIN:
        await _enforce_last_admin_rule(session, admin=member)
    await auto_close_open_shift(session, member=member)
    await withdraw_pending_requests(session, member=member)
    await stop_location_sharing(session, member=member)
    close_revoked_sockets(session, organisation_id=member.organisation_id, member_id=member.id)


async def stop_location_sharing(session: AsyncSession, *, member: Member) -> None:
    """Turn sharing off and erase every coordinate that it stored. Lock the member first."""
    member.share_live_location = False
    await delete_live_position(session, member_id=member.id)
    await erase_punch_coordinates(session, member_id=member.id)


async def _enforce_last_admin_rule(session: AsyncSession, *, admin: Member) -> None:
    colleague_roles = await find_colleague_roles(session, admin)
    if Role.ADMIN in colleague_roles:
        return
    if colleague_roles:
        raise LastAdminError
    # Nobody may become a member without an admin, by accepting an invitation or by cancelling
    # a deletion. An admin who cancels theirs takes over, and therefore stays.
    await session.execute(
        update(Member)
        .where(Member.organisation_id == admin.organisation_id, ~IS_ACTIVE_ADMIN)
        .values(status=MemberStatus.REMOVED)
    )
