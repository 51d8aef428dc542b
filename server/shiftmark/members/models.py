from datetime import datetime
from enum import StrEnum
from typing import Protocol
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from shiftmark.auth.models import User
from shiftmark.core.database import Base, Entity
from shiftmark.core.translation import Language
from shiftmark.organisations.models import Organisation


class Role(StrEnum):
    WORKER = "worker"
    MANAGER = "manager"
    ADMIN = "admin"


class MemberStatus(StrEnum):
    INVITED = "invited"
    ACTIVE = "active"
    REMOVED = "removed"


MANAGER_ROLES = (Role.MANAGER, Role.ADMIN)
# The predicate of the partial index on `email`. A query must repeat it to use that index.
HAS_EMAIL = text("members.email <> ''")


class MemberRecord(Protocol):
    """A row that belongs to one member, such as a shift, a request or a file."""

    @property
    def organisation_id(self) -> UUID: ...

    @property
    def member_id(self) -> UUID: ...


class Member(Entity):
    """A user in an organisation. The row outlives removal and deletion, as its shifts do."""

    __tablename__ = "members"
    __table_args__ = (
        Index(
            "uq_members_email",
            "email",
            "organisation_id",
            unique=True,
            postgresql_where=HAS_EMAIL,
        ),
        Index(
            "uq_members_active_user",
            "user_id",
            unique=True,
            postgresql_where=text("status = 'active'"),
        ),
        Index(None, "organisation_id", "name", "id"),
        Index(None, "organisation_id", "role"),
    )

    organisation_id: Mapped[UUID] = mapped_column(ForeignKey("organisations.id"))
    # None until the invitation is accepted, and again after the account is purged.
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    # The e-mail address, for a member who was invited without a name and has not joined.
    name: Mapped[str]
    # Empty after the account is purged.
    email: Mapped[str]
    employee_number: Mapped[str | None]
    role: Mapped[Role] = mapped_column(default=Role.WORKER)
    status: Mapped[MemberStatus]
    # The latest invitation or resend. None for the member who created the organisation.
    invited_at: Mapped[datetime | None]
    share_live_location: Mapped[bool] = mapped_column(default=False)
    notify_decisions: Mapped[bool] = mapped_column(default=True)
    notify_reminders: Mapped[bool] = mapped_column(default=True)
    notify_new_requests: Mapped[bool] = mapped_column(default=True)

    organisation: Mapped[Organisation] = relationship(lazy="raise_on_sql")
    user: Mapped[User | None] = relationship(lazy="raise_on_sql")

    @property
    def is_manager(self) -> bool:
        return self.role in MANAGER_ROLES

    def can_view(self, record: MemberRecord) -> bool:
        """A member sees their own records, and a manager all those of the organisation."""
        return record.organisation_id == self.organisation_id and (
            record.member_id == self.id or self.is_manager
        )


IS_ACTIVE_ADMIN = (Member.role == Role.ADMIN) & (Member.status == MemberStatus.ACTIVE)


class InvitationMail(Base):
    """An invitation e-mail that has not been sent yet."""

    __tablename__ = "invitation_mails"

    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"), primary_key=True)
    language: Mapped[Language]
    due_at: Mapped[datetime] = mapped_column(index=True)

    member: Mapped[Member] = relationship(lazy="raise_on_sql")
