"""The title and body of each kind of notification."""

from typing import NamedTuple

from babel.dates import format_date

from shiftmark.core.translation import get_language, mark_translatable, translate
from shiftmark.notifications.models import Notification, NotificationKind, SubjectType
from shiftmark.notifications.schemas import NotificationRead, PushData


class Template(NamedTuple):
    title: str
    body: str


TEMPLATES = {
    (NotificationKind.LONG_SHIFT, SubjectType.SHIFT): Template(
        mark_translatable("Still on the clock?"),
        mark_translatable(
            "You clocked in over 16 hours ago. If you forgot to clock out, enter when you finished."
        ),
    ),
    (NotificationKind.AUTO_CLOSED, SubjectType.SHIFT): Template(
        mark_translatable("Shift auto-closed"),
        mark_translatable(
            "Your shift of {date} had no clock-out. Request a correction to get your hours right."
        ),
    ),
    (NotificationKind.PUNCH_ACCEPTED, SubjectType.SHIFT): Template(
        mark_translatable("Punch approved"),
        mark_translatable("{name} approved your flagged punch of {date}."),
    ),
    (NotificationKind.PUNCH_REJECTED, SubjectType.SHIFT): Template(
        mark_translatable("Punch rejected"),
        mark_translatable("{name} rejected your flagged punch of {date}."),
    ),
    (NotificationKind.SHIFT_CORRECTED, SubjectType.SHIFT): Template(
        mark_translatable("Shift corrected"),
        mark_translatable("{name} corrected your shift of {date}."),
    ),
    (NotificationKind.SHIFT_ADDED, SubjectType.SHIFT): Template(
        mark_translatable("Shift added"),
        mark_translatable("{name} added a shift on {date} to your timesheet."),
    ),
    (NotificationKind.SHIFT_VOIDED, SubjectType.SHIFT): Template(
        mark_translatable("Shift removed"),
        mark_translatable("{name} removed your shift of {date} from your timesheet."),
    ),
    (NotificationKind.REQUEST_SUBMITTED, SubjectType.OFFSITE): Template(
        mark_translatable("New off-site request"),
        mark_translatable("{name} asks to work off-site on {date}."),
    ),
    (NotificationKind.REQUEST_APPROVED, SubjectType.OFFSITE): Template(
        mark_translatable("Off-site request approved"),
        mark_translatable("{name} approved your off-site work on {date}."),
    ),
    (NotificationKind.REQUEST_REJECTED, SubjectType.OFFSITE): Template(
        mark_translatable("Off-site request rejected"),
        mark_translatable("{name} rejected your off-site work on {date}."),
    ),
    (NotificationKind.REQUEST_SUBMITTED, SubjectType.LEAVE): Template(
        mark_translatable("New leave request"),
        mark_translatable("{name} asks for leave from {date}."),
    ),
    (NotificationKind.REQUEST_APPROVED, SubjectType.LEAVE): Template(
        mark_translatable("Leave approved"),
        mark_translatable("{name} approved your leave from {date}."),
    ),
    (NotificationKind.REQUEST_REJECTED, SubjectType.LEAVE): Template(
        mark_translatable("Leave rejected"),
        mark_translatable("{name} rejected your leave from {date}."),
    ),
    (NotificationKind.REQUEST_SUBMITTED, SubjectType.EXPENSE): Template(
        mark_translatable("New expense claim"),
        mark_translatable("{name} claims an expense from {date}."),
    ),
    (NotificationKind.REQUEST_APPROVED, SubjectType.EXPENSE): Template(
        mark_translatable("Expense approved"),
        mark_translatable("{name} approved your expense from {date}."),
    ),
    (NotificationKind.REQUEST_REJECTED, SubjectType.EXPENSE): Template(
        mark_translatable("Expense rejected"),
        mark_translatable("{name} rejected your expense from {date}."),
    ),
    (NotificationKind.REQUEST_SUBMITTED, SubjectType.CORRECTION): Template(
        mark_translatable("New correction request"),
        mark_translatable("{name} asks to correct their hours for {date}."),
    ),
    (NotificationKind.REQUEST_APPROVED, SubjectType.CORRECTION): Template(
        mark_translatable("Correction approved"),
        mark_translatable("{name} approved your correction for {date}."),
    ),
    (NotificationKind.REQUEST_REJECTED, SubjectType.CORRECTION): Template(
        mark_translatable("Correction rejected"),
        mark_translatable("{name} rejected your correction for {date}."),
    ),
    (NotificationKind.ACCOUNT_DELETED, SubjectType.MEMBER): Template(
        mark_translatable("Account deleted"),
        mark_translatable("{name} deleted their account. Export what you must keep before {date}."),
    ),
}


def render_notification(notification: Notification) -> NotificationRead:
    """Render in the current language. `notification.actor` must be loaded."""
    template = TEMPLATES[notification.kind, notification.subject_type]
    body = translate(
        template.body,
        name=notification.actor.name if notification.actor else translate("A manager"),
        date=format_date(notification.subject_date, "d MMMM", locale=get_language().value),
    )
    if notification.comment:
        body += "\n" + translate("“{comment}”", comment=notification.comment)
    return NotificationRead(
        **dict(PushData.model_validate(notification)),
        title=translate(template.title),
        body=body,
        muted=notification.muted,
        read_at=notification.read_at,
    )
