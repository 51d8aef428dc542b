import datetime as dt
from collections.abc import Sequence
from typing import TYPE_CHECKING
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, literal_column, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from shiftmark.core.database import Entity
from shiftmark.members.models import Member
from shiftmark.organisations.models import Organisation
from shiftmark.punches.models import Punch, PunchMixin
from shiftmark.shifts.enums import ShiftReviewStatus, ShiftState
from shiftmark.shifts.limits import AUTO_CLOSE_DURATION
from shiftmark.shifts.totals import ShiftTimes
from shiftmark.sites.models import Site


class ShiftMixin:
    """The columns and rules that `Shift` shares with `ShiftRecord`."""

    organisation_id: Mapped[UUID] = mapped_column(ForeignKey("organisations.id"))
    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    site_id: Mapped[UUID] = mapped_column(ForeignKey("sites.id"))

    state: Mapped[ShiftState]
    # The day of `start_at` in the organisation's time zone.
    date: Mapped[dt.date]
    start_at: Mapped[dt.datetime]
    end_at: Mapped[dt.datetime | None]
    paid_break_min: Mapped[int] = mapped_column(default=0)
    unpaid_break_min: Mapped[int] = mapped_column(default=0)
    net_min: Mapped[int | None]

    review_status: Mapped[ShiftReviewStatus] = mapped_column(default=ShiftReviewStatus.VERIFIED)
    auto_closed: Mapped[bool] = mapped_column(default=False)
    corrected: Mapped[bool] = mapped_column(default=False)
    # A voided shift keeps its history, and appears in no list, total or export.
    voided: Mapped[bool] = mapped_column(default=False)
    offsite_request_id: Mapped[UUID | None]
    reminded_at: Mapped[dt.datetime | None]

    if TYPE_CHECKING:

        @property
        def organisation(self) -> Organisation: ...
        @property
        def punches(self) -> Sequence[PunchMixin]: ...

    @property
    def is_open(self) -> bool:
        """True on a break too."""
        return self.state != ShiftState.CLOSED

    @property
    def flagged(self) -> bool:
        return self.review_status == ShiftReviewStatus.UNREVIEWED

    @property
    def locked(self) -> bool:
        locked_through = self.organisation.locked_through
        return locked_through is not None and self.date <= locked_through

    @property
    def running_break(self) -> PunchMixin | None:
        """The punch that started the break in progress."""
        return self.punches[-1] if self.state == ShiftState.ON_BREAK else None

    @property
    def punch_local_ids(self) -> list[UUID]:
        return [punch.local_id for punch in self.punches if punch.local_id is not None]

    @property
    def times(self) -> ShiftTimes:
        return ShiftTimes(
            start_at=self.start_at,
            end_at=self.end_at,
            paid_break_min=self.paid_break_min,
            unpaid_break_min=self.unpaid_break_min,
        )

    def set_times(self, times: ShiftTimes) -> None:
        self.start_at = times.start_at
        self.end_at = times.end_at
        self.paid_break_min = times.paid_break_min
        self.unpaid_break_min = times.unpaid_break_min
        self.net_min = times.net_min

    def is_auto_close_due(self, now: dt.datetime) -> bool:
        return self.is_open and now - self.start_at >= AUTO_CLOSE_DURATION

    def can_continue_at(self, at: dt.datetime) -> bool:
        """True if a break or clock-out made at `at` belongs here, however late it arrives."""
        is_repairable = self.auto_closed and not self.corrected
        return (self.is_open or is_repairable) and at - self.start_at <= AUTO_CLOSE_DURATION


class Shift(ShiftMixin, Entity):
    """Its state and minutes are derived from its punches, until a correction sets them."""

    __tablename__ = "shifts"
    __table_args__ = (
        Index(
            "uq_shifts_open_member",
            "member_id",
            unique=True,
            postgresql_where=text("state <> 'closed'"),
        ),
        Index("ix_shifts_open_start_at", "start_at", postgresql_where=text("state <> 'closed'")),
        Index(None, "member_id", "date", "start_at"),
        Index(None, "member_id", "end_at", postgresql_where=text("corrected AND NOT voided")),
        Index(None, "organisation_id", "date"),
        CheckConstraint("(state = 'closed') = (end_at IS NOT NULL)", name="closed_has_end_at"),
        CheckConstraint("end_at >= start_at", name="end_after_start"),
        CheckConstraint("net_min >= 0", name="net_min"),
    )

    organisation: Mapped[Organisation] = relationship(lazy="raise_on_sql")
    member: Mapped[Member] = relationship(lazy="raise_on_sql")
    site: Mapped[Site] = relationship(lazy="raise_on_sql")
    punches: Mapped[list[Punch]] = relationship(
        order_by=Punch.sequence_number, cascade="all, delete-orphan", lazy="raise_on_sql"
    )


# A literal, because the generic plan of a prepared statement cannot match a partial index.
IS_SHIFT_OPEN = Shift.state != literal_column("'closed'")
