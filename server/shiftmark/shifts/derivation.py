"""Keeps a shift's stored columns equal to what its punches imply."""

from collections.abc import Sequence

from shiftmark.punches.enums import PunchMethod, PunchReviewStatus
from shiftmark.punches.models import PunchMixin
from shiftmark.shifts.enums import ShiftReviewStatus
from shiftmark.shifts.models import ShiftMixin
from shiftmark.shifts.totals import compute_shift_totals


def derive_shift(shift: ShiftMixin) -> None:
    """Update an uncorrected shift after its punches have changed."""
    totals = compute_shift_totals(shift.punches)
    shift.state = totals.state
    shift.set_times(totals)
    shift.auto_closed = shift.punches[-1].method == PunchMethod.SYSTEM
    shift.review_status = derive_review_status(shift.punches)


def derive_review_status(punches: Sequence[PunchMixin]) -> ShiftReviewStatus:
    if any(punch.is_awaiting_review for punch in punches):
        return ShiftReviewStatus.UNREVIEWED
    statuses = {punch.review_status for punch in punches}
    if PunchReviewStatus.REJECTED in statuses:
        return ShiftReviewStatus.REJECTED
    # A shift without punches rests on a manager's correction, so it is not called verified.
    if PunchReviewStatus.ACCEPTED in statuses or not punches:
        return ShiftReviewStatus.ACCEPTED
    return ShiftReviewStatus.VERIFIED
