"""The notifications and socket events about a shift."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.events.schemas import Topic
from shiftmark.events.service import publish_event
from shiftmark.notifications.models import NotificationKind, Subject, SubjectType
from shiftmark.notifications.service import create_notification
from shiftmark.shifts.models import Shift, ShiftMixin


async def notify_shift_owner(
    session: AsyncSession,
    shift: Shift,
    kind: NotificationKind,
    *,
    actor_id: UUID | None = None,
    comment: str | None = None,
) -> None:
    await create_notification(
        session,
        member_id=shift.member_id,
        kind=kind,
        subject=Subject(type=SubjectType.SHIFT, id=shift.id, date=shift.date),
        actor_id=actor_id,
        comment=comment,
    )


def publish_shift_change(
    session: AsyncSession, shift: ShiftMixin, *, changes_approvals: bool
) -> None:
    organisation_id = shift.organisation_id
    publish_event(
        session, topic=Topic.SHIFTS, organisation_id=organisation_id, member_id=shift.member_id
    )
    if changes_approvals:
        publish_event(session, topic=Topic.APPROVALS, organisation_id=organisation_id)
