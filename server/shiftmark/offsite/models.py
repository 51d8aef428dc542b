import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from shiftmark.requests.models import Request, RequestKind


class OffsiteRequest(Request):
    __tablename__ = "offsite_requests"
    __table_args__ = (CheckConstraint("to_time > from_time", name="time_order"),)
    __mapper_args__ = {"polymorphic_identity": RequestKind.OFFSITE}  # noqa: RUF012

    id: Mapped[UUID] = mapped_column(
        ForeignKey("requests.id", ondelete="CASCADE"), primary_key=True
    )
    # The window is in the organisation's time zone and includes the whole `to_time` minute.
    date: Mapped[datetime.date]
    from_time: Mapped[datetime.time]
    to_time: Mapped[datetime.time]
    place: Mapped[str]
    reason: Mapped[str]

    @property
    def subject_date(self) -> datetime.date:
        return self.date
