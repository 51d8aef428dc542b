"""Who may open a socket, and who may still receive on one."""

from collections.abc import Iterable

from sqlalchemy import ARRAY, Uuid, any_, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.auth.dependencies import require_member
from shiftmark.auth.models import AuthSession
from shiftmark.auth.tokens import authenticate_token, build_unexpired_session_filter
from shiftmark.events.channels import list_member_channels
from shiftmark.events.subscriber import Access, Subscriber
from shiftmark.members.models import Member, MemberStatus


async def authenticate_subscriber(session: AsyncSession, token: str) -> Subscriber:
    """Raises ApiError unless `token` belongs to an active member."""
    caller = await authenticate_token(session, token)
    member = await require_member(caller)
    access = Access(caller.auth_session_id, member.id, member.role)
    return Subscriber(access, list_member_channels(member))


async def fetch_current_access(
    session: AsyncSession, subscribers: Iterable[Subscriber]
) -> set[Access]:
    """Return what the auth sessions of `subscribers` grant now, in one statement."""
    auth_session_ids = [subscriber.access.auth_session_id for subscriber in subscribers]
    rows = await session.execute(
        select(AuthSession.id, Member.id, Member.role)
        .join(Member, Member.user_id == AuthSession.user_id)
        .where(
            AuthSession.id == any_(literal(auth_session_ids, ARRAY(Uuid))),
            build_unexpired_session_filter(),
            Member.status == MemberStatus.ACTIVE,
        )
    )
    return {Access(*row) for row in rows}
