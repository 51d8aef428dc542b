"""The immediate part of account deletion. `purge.py` does the rest after the grace period."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from shiftmark.auth.models import AuthSession
from shiftmark.auth.tokens import Caller
from shiftmark.members.models import Member
from shiftmark.members.offboarding import offboard_member
from shiftmark.members.queries import lock_member_and_admins
from shiftmark.notifications.models import NotificationKind, Subject, SubjectType
from shiftmark.notifications.service import notify_managers
from shiftmark.passkeys.models import Passkey

GRACE_PERIOD = timedelta(days=28)


async def request_deletion(session: AsyncSession, *, caller: Caller) -> datetime:
    """Return the purge time. A repeated request does not postpone it."""
    user, member = caller.user, caller.member
    await session.execute(delete(Passkey).where(Passkey.user_id == user.id))
    # Push tokens are deleted with their auth sessions.
    await session.execute(delete(AuthSession).where(AuthSession.user_id == user.id))
    if user.purge_at is None:
        if member is not None:
            await lock_member_and_admins(session, member)
            await offboard_member(session, member=member)
        user.purge_at = datetime.now(UTC) + GRACE_PERIOD
        await _notify_organisations(session, user_id=user.id, purge_at=user.purge_at)
    return user.purge_at


def cancel_deletion(*, caller: Caller) -> None:
    caller.user.purge_at = None


async def _notify_organisations(
    session: AsyncSession, *, user_id: UUID, purge_at: datetime
) -> None:
    """Past organisations are included, because the purge anonymises their records too."""
    members = await session.scalars(
        select(Member).options(joinedload(Member.organisation)).where(Member.user_id == user_id)
    )
    for member in members:
        purge_date = purge_at.astimezone(member.organisation.zone_info).date()
        subject = Subject(SubjectType.MEMBER, member.id, purge_date)
        await notify_managers(
            session, actor=member, kind=NotificationKind.ACCOUNT_DELETED, subject=subject
        )
