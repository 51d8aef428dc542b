import datetime as dt
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from shiftmark.members.models import Member
from shiftmark.requests.models import ApprovalStatus, Request, RequestKind
from shiftmark.shifts.models import Shift
from shiftmark.shifts.totals import ShiftTimes
from shiftmark.sites.models import Site


class CorrectionAction(StrEnum):
    EDIT = "edit"
    ADD = "add"
    VOID = "void"


class Correction(Request):
    """A change to a shift's times. A manager's direct correction is stored as approved."""

    __tablename__ = "corrections"
    __table_args__ = (
        CheckConstraint("(action = 'void') = (start_at IS NULL)", name="void_has_no_times"),
    )
    __mapper_args__ = {"polymorphic_identity": RequestKind.CORRECTION}  # noqa: RUF012

    id: Mapped[UUID] = mapped_column(
        ForeignKey("requests.id", ondelete="CASCADE"), primary_key=True
    )
    action: Mapped[CorrectionAction]
    # None for a missing shift, until the correction is applied.
    shift_id: Mapped[UUID | None] = mapped_column(ForeignKey("shifts.id"), index=True)
    site_id: Mapped[UUID] = mapped_column(ForeignKey("sites.id"))
    author_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"), index=True)
    # Empty after the account of the member or the author is purged.
    reason: Mapped[str]

    # The shift's day after the correction, in the organisation's time zone.
    date: Mapped[dt.date]
    start_at: Mapped[dt.datetime | None]
    end_at: Mapped[dt.datetime | None]
    paid_break_min: Mapped[int] = mapped_column(default=0)
    unpaid_break_min: Mapped[int] = mapped_column(default=0)

    before_start_at: Mapped[dt.datetime | None]
    before_end_at: Mapped[dt.datetime | None]
    before_paid_break_min: Mapped[int] = mapped_column(default=0)
    before_unpaid_break_min: Mapped[int] = mapped_column(default=0)

    shift: Mapped[Shift | None] = relationship(lazy="joined")
    site: Mapped[Site] = relationship(lazy="joined")
    author: Mapped[Member] = relationship(foreign_keys=author_id, lazy="joined")

    @property
    def subject_date(self) -> dt.date:
        return self.date

    @property
    def self_corrected(self) -> bool:
        return self.reviewer_id == self.member_id

    @property
    def before(self) -> ShiftTimes | None:
        """While the correction is pending its shift can still change, so that is read instead."""
        if self.status == ApprovalStatus.PENDING and self.shift is not None:
            return self.shift.times
        if self.before_start_at is None:
            return None
        return ShiftTimes(
            start_at=self.before_start_at,
            end_at=self.before_end_at,
            paid_break_min=self.before_paid_break_min,
            unpaid_break_min=self.before_unpaid_break_min,
        )

    @property
    def after(self) -> ShiftTimes | None:
        if self.start_at is None:
            return None
        return ShiftTimes(
            start_at=self.start_at,
            end_at=self.end_at,
            paid_break_min=self.paid_break_min,
            unpaid_break_min=self.unpaid_break_min,
        )

    def record_before(self, shift: Shift) -> None:
        self.before_start_at = shift.start_at
        self.before_end_at = shift.end_at
        self.before_paid_break_min = shift.paid_break_min
        self.before_unpaid_break_min = shift.unpaid_break_min
