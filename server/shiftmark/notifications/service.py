"""The changes that other features make to notifications, in their own transaction."""

from collections.abc import Iterable
from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import Delete, delete, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.events.schemas import Topic
from shiftmark.events.service import publish_to_member
from shiftmark.members.models import MANAGER_ROLES, Member, MemberStatus
from shiftmark.notifications.models import Notification, NotificationKind, Subject
from shiftmark.notifications.pushes import PUSH_RETRY_DELAY, send_pushes_after_commit


async def create_notification(
    session: AsyncSession,
    *,
    member_id: UUID,
    kind: NotificationKind,
    subject: Subject,
    actor_id: UUID | None = None,
    comment: str | None = None,
) -> None:
    """Notify `member_id`, unless that member has left the organisation."""
    recipient = await session.get_one(Member, member_id)
    if recipient.status is MemberStatus.ACTIVE:
        await _notify_members(session, [recipient], kind, subject, actor_id, comment)


async def notify_managers(
    session: AsyncSession, *, actor: Member, kind: NotificationKind, subject: Subject
) -> None:
    """Notify the managers of the organisation of `actor`, other than `actor`."""
    managers = await session.scalars(
        select(Member).where(
            Member.organisation_id == actor.organisation_id,
            Member.role.in_(MANAGER_ROLES),
            Member.status == MemberStatus.ACTIVE,
            Member.id != actor.id,
        )
    )
    await _notify_members(session, managers, kind, subject, actor.id, comment=None)


async def dismiss_request_notifications(
    session: AsyncSession, *, member_id: UUID, request_id: UUID
) -> None:
    """Mark the managers' notifications of a request by `member_id` as read, once it is settled."""
    manager_ids = await session.scalars(
        update(Notification)
        .where(
            Notification.actor_id == member_id,
            Notification.subject_id == request_id,
            Notification.kind == NotificationKind.REQUEST_SUBMITTED,
            Notification.read_at.is_(None),
        )
        .values(read_at=datetime.now(UTC))
        .returning(Notification.member_id)
    )
    for manager_id in manager_ids:
        publish_to_member(session, topic=Topic.NOTIFICATIONS, member_id=manager_id)


async def retract_notifications(
    session: AsyncSession, *, member_id: UUID, kind: NotificationKind, subject_id: UUID
) -> None:
    """Delete the notifications to or about `member_id` whose text is no longer true."""
    recipient_ids = await session.scalars(
        _build_member_deletion(member_id)
        .where(Notification.kind == kind, Notification.subject_id == subject_id)
        .returning(Notification.member_id)
    )
    for recipient_id in recipient_ids:
        publish_to_member(session, topic=Topic.NOTIFICATIONS, member_id=recipient_id)


async def purge_notifications(session: AsyncSession, *, member_id: UUID) -> None:
    """Delete the notifications that `member_id` received and those that name that member."""
    await session.execute(_build_member_deletion(member_id))


def _build_member_deletion(member_id: UUID) -> Delete:
    return delete(Notification).where(
        or_(Notification.member_id == member_id, Notification.actor_id == member_id)
    )


async def _notify_members(
    session: AsyncSession,
    recipients: Iterable[Member],
    kind: NotificationKind,
    subject: Subject,
    actor_id: UUID | None,
    comment: str | None,
) -> None:
    notifications = []
    for recipient in recipients:
        is_muted = not _is_push_enabled(recipient, kind)
        if is_muted:
            # No push will tell the open app that its inbox has changed.
            publish_to_member(session, topic=Topic.NOTIFICATIONS, member_id=recipient.id)
        notifications.append(
            Notification(
                member_id=recipient.id,
                kind=kind,
                subject_type=subject.type,
                subject_id=subject.id,
                subject_date=subject.date,
                actor_id=actor_id,
                comment=comment,
                muted=is_muted,
                push_retry_at=None if is_muted else datetime.now(UTC) + PUSH_RETRY_DELAY,
            )
        )
    session.add_all(notifications)
    await session.flush()
    send_pushes_after_commit(session, [item.id for item in notifications if not item.muted])


def _is_push_enabled(member: Member, kind: NotificationKind) -> bool:
    match kind:
        case NotificationKind.ACCOUNT_DELETED:
            # It starts a deadline after which data is gone, so it has no switch.
            return True
        case NotificationKind.LONG_SHIFT | NotificationKind.AUTO_CLOSED:
            return member.notify_reminders
        case NotificationKind.REQUEST_SUBMITTED:
            return member.notify_new_requests
        case _:
            return member.notify_decisions
