import datetime
from dataclasses import dataclass
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from shiftmark.core.database import Base, Entity
from shiftmark.members.models import Member


class NotificationKind(StrEnum):
    LONG_SHIFT = "long_shift"
    AUTO_CLOSED = "auto_closed"
    PUNCH_ACCEPTED = "punch_accepted"
    PUNCH_REJECTED = "punch_rejected"
    SHIFT_CORRECTED = "shift_corrected"
    SHIFT_ADDED = "shift_added"
    SHIFT_VOIDED = "shift_voided"
    REQUEST_SUBMITTED = "request_submitted"
    REQUEST_APPROVED = "request_approved"
    REQUEST_REJECTED = "request_rejected"
    ACCOUNT_DELETED = "account_deleted"


class SubjectType(StrEnum):
    SHIFT = "shift"
    OFFSITE = "offsite"
    LEAVE = "leave"
    EXPENSE = "expense"
    CORRECTION = "correction"
    MEMBER = "member"


class DevicePlatform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


@dataclass(frozen=True)
class Subject:
    """What a notification is about. `date` is the day that its text names."""

    type: SubjectType
    id: UUID
    date: datetime.date


class Notification(Entity):
    """Stored as a kind and values, and rendered in the reader's language."""

    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "member_id", "created_at", "id"),
        Index(
            "ix_notifications_unread",
            "member_id",
            "created_at",
            "id",
            postgresql_where=text("read_at IS NULL"),
        ),
        Index(None, "push_retry_at", postgresql_where=text("push_retry_at IS NOT NULL")),
    )

    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    kind: Mapped[NotificationKind]
    subject_type: Mapped[SubjectType]
    subject_id: Mapped[UUID]
    subject_date: Mapped[datetime.date]
    # The member whom the text names.
    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey("members.id"), index=True)
    comment: Mapped[str | None]
    # The recipient had this kind switched off: it is listed in the inbox and never pushed.
    muted: Mapped[bool]
    # None once the push has been sent or abandoned.
    push_retry_at: Mapped[datetime.datetime | None]
    read_at: Mapped[datetime.datetime | None]

    actor: Mapped[Member | None] = relationship(foreign_keys=actor_id, lazy="raise_on_sql")


class DeviceToken(Base):
    """A device's APNs or FCM token. It is deleted with the device's auth session."""

    __tablename__ = "device_tokens"

    auth_session_id: Mapped[UUID] = mapped_column(
        ForeignKey("auth_sessions.id", ondelete="CASCADE"), primary_key=True
    )
    platform: Mapped[DevicePlatform]
    token: Mapped[str] = mapped_column(index=True)
