from datetime import date
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from shiftmark.files.models import StoredFile
from shiftmark.requests.models import Request, RequestKind


class LeaveType(StrEnum):
    ANNUAL = "annual"
    SICK = "sick"
    UNPAID = "unpaid"
    OTHER = "other"


class LeaveRequest(Request):
    __tablename__ = "leave_requests"
    __table_args__ = (
        CheckConstraint("end_date >= start_date", name="date_order"),
        Index(None, "end_date", "start_date"),
    )
    __mapper_args__ = {"polymorphic_identity": RequestKind.LEAVE}  # noqa: RUF012

    id: Mapped[UUID] = mapped_column(
        ForeignKey("requests.id", ondelete="CASCADE"), primary_key=True
    )
    type: Mapped[LeaveType]
    start_date: Mapped[date]
    end_date: Mapped[date]
    # Working days, by the organisation's calendar when the request was sent or last edited.
    days: Mapped[float]
    note: Mapped[str | None]
    document_key: Mapped[str | None] = mapped_column(ForeignKey("files.key"), index=True)

    document: Mapped[StoredFile | None] = relationship(lazy="joined")

    @property
    def subject_date(self) -> date:
        return self.start_date
