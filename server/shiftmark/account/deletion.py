"""The immediate part of account deletion. `purge.py` does the rest after the grace period."""

from collections.abc import Sequence
from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from shiftmark.auth.models import AuthSession, User
from shiftmark.auth.tokens import Caller
from shiftmark.events.schemas import Topic
from shiftmark.events.service import publish_event
from shiftmark.members.models import Member
from shiftmark.members.offboarding import offboard_member
from shiftmark.members.queries import lock_member_and_admins
from shiftmark.notifications.models import NotificationKind, Subject, SubjectType
from shiftmark.notifications.service import notify_managers, retract_notifications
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


async def cancel_deletion(session: AsyncSession, *, user: User) -> None:
    user.purge_at = None
    for member in await _list_memberships(session, user.id):
        await retract_notifications(
            session,
            member_id=member.id,
            kind=NotificationKind.ACCOUNT_DELETED,
            subject_id=member.id,
        )
        publish_event(session, topic=Topic.MEMBERS, organisation_id=member.organisation_id)


async def _list_memberships(session: AsyncSession, user_id: UUID) -> Sequence[Member]:
    """Past organisations are included, because the purge anonymises their records too."""
    members = await session.scalars(
        select(Member).options(joinedload(Member.organisation)).where(Member.user_id == user_id)
    )
    return members.all()


async def _notify_organisations(
    session: AsyncSession, *, user_id: UUID, purge_at: datetime
) -> None:
    for member in await _list_memberships(session, user_id):
        purge_date = purge_at.astimezone(member.organisation.zone_info).date()
        subject = Subject(SubjectType.MEMBER, member.id, purge_date)
        await notify_managers(
            session, actor=member, kind=NotificationKind.ACCOUNT_DELETED, subject=subject
        )
