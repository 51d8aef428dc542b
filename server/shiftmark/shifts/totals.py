"""Derives a shift's state and minutes from its punches. The app repeats this for queued punches."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from itertools import pairwise
from typing import Protocol

from shiftmark.punches.enums import PunchKind
from shiftmark.shifts.enums import ShiftState

STATE_AFTER_PUNCH = {
    PunchKind.IN: ShiftState.OPEN,
    PunchKind.BREAK_START: ShiftState.ON_BREAK,
    PunchKind.BREAK_END: ShiftState.OPEN,
    PunchKind.OUT: ShiftState.CLOSED,
}


class TimedPunch(Protocol):
    @property
    def kind(self) -> PunchKind: ...
    @property
    def at(self) -> datetime: ...
    @property
    def break_paid(self) -> bool | None: ...


@dataclass(frozen=True, kw_only=True)
class ShiftTimes:
    """`end_at` and `net_min` are None until the shift closes. A running break is not counted."""

    start_at: datetime
    end_at: datetime | None
    paid_break_min: int
    unpaid_break_min: int

    @property
    def net_min(self) -> int | None:
        if self.end_at is None:
            return None
        return count_minutes(self.start_at, self.end_at) - self.unpaid_break_min


@dataclass(frozen=True, kw_only=True)
class ShiftTotals(ShiftTimes):
    state: ShiftState


def count_minutes(start_at: datetime, end_at: datetime) -> int:
    """Return the elapsed minutes between two instants, each truncated to the minute."""
    return int(end_at.timestamp() // 60 - start_at.timestamp() // 60)


def truncate_to_minute(instant: datetime) -> datetime:
    return instant.replace(second=0, microsecond=0)


def compute_shift_totals(punches: Sequence[TimedPunch]) -> ShiftTotals:
    """`punches` are one shift's punches in order, starting with its clock-in."""
    paid_break_min = unpaid_break_min = 0
    # The punch after a break's start ends the break, whether it is a break end or a clock-out.
    for punch, next_punch in pairwise(punches):
        if punch.kind != PunchKind.BREAK_START:
            continue
        if punch.break_paid:
            paid_break_min += count_minutes(punch.at, next_punch.at)
        else:
            unpaid_break_min += count_minutes(punch.at, next_punch.at)

    state = STATE_AFTER_PUNCH[punches[-1].kind]
    return ShiftTotals(
        state=state,
        start_at=punches[0].at,
        end_at=punches[-1].at if state == ShiftState.CLOSED else None,
        paid_break_min=paid_break_min,
        unpaid_break_min=unpaid_break_min,
    )
