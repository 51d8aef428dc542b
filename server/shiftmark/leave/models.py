from datetime import date
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Date, ForeignKey, Index
from sqlalchemy.dialects.postgresql import ARRAY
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
        CheckConstraint("days = cardinality(working_dates)", name="day_count"),
        Index(None, "end_date", "start_date"),
    )
    __mapper_args__ = {"polymorphic_identity": RequestKind.LEAVE}  # noqa: RUF012

    id: Mapped[UUID] = mapped_column(
        ForeignKey("requests.id", ondelete="CASCADE"), primary_key=True
    )
    type: Mapped[LeaveType]
    start_date: Mapped[date]
    end_date: Mapped[date]
    # By the organisation's calendar when the request was sent or last edited.
    working_dates: Mapped[list[date]] = mapped_column(ARRAY(Date))
    days: Mapped[float]
    note: Mapped[str | None]
    document_key: Mapped[str | None] = mapped_column(ForeignKey("files.key"), index=True)

    document: Mapped[StoredFile | None] = relationship(lazy="joined")

    @property
    def subject_date(self) -> date:
        return self.start_date
