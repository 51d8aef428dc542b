from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, literal_column, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from shiftmark.core.database import Entity
from shiftmark.members.models import Member


class RequestKind(StrEnum):
    OFFSITE = "offsite"
    LEAVE = "leave"
    EXPENSE = "expense"
    CORRECTION = "correction"


class ApprovalStatus(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"
    WITHDRAWN = "withdrawn"


class Request(Entity):
    """The lifecycle that every kind shares. Each kind is a subclass with its own joined table."""

    __tablename__ = "requests"
    __table_args__: tuple[object, ...] = (
        UniqueConstraint("member_id", "kind", "local_id"),
        Index(None, "member_id", "kind", "created_at"),
        Index(None, "organisation_id", "kind", "status"),
        Index(
            "ix_requests_pending",
            "organisation_id",
            "created_at",
            "id",
            postgresql_where=text("status = 'pending'"),
        ),
    )
    __mapper_args__ = {"polymorphic_on": "kind", "polymorphic_abstract": True}  # noqa: RUF012

    organisation_id: Mapped[UUID] = mapped_column(ForeignKey("organisations.id"))
    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    kind: Mapped[RequestKind]
    # Chosen by the app, so that a send which is repeated after a timeout stores one request.
    local_id: Mapped[UUID | None]
    status: Mapped[ApprovalStatus] = mapped_column(default=ApprovalStatus.PENDING)
    # Incremented by each edit. A decision names the version that the manager saw.
    version: Mapped[int] = mapped_column(default=1)
    reviewer_id: Mapped[UUID | None] = mapped_column(ForeignKey("members.id"))
    review_comment: Mapped[str | None]
    decided_at: Mapped[datetime | None]

    member: Mapped[Member] = relationship(foreign_keys=member_id, lazy="raise_on_sql")
    reviewer: Mapped[Member | None] = relationship(foreign_keys=reviewer_id, lazy="joined")

    @property
    def reviewer_name(self) -> str | None:
        return self.reviewer.name if self.reviewer else None

    @property
    def subject_date(self) -> date:
        """The day that the request is about, in the organisation's time zone."""
        raise NotImplementedError


# A literal, since a prepared statement with a bound status cannot use `ix_requests_pending`.
IS_PENDING = Request.status == literal_column("'pending'")
