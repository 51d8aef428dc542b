"""Applies a correction to its shift. The punches' times and verdicts stay as they were."""

from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.corrections.errors import PeriodLockedError, ShiftOverlapError, ShiftVoidedError
from shiftmark.corrections.models import Correction
from shiftmark.live_positions.deletion import delete_live_position
from shiftmark.members.models import Member
from shiftmark.members.queries import lock_member
from shiftmark.period_lock.guard import is_date_locked
from shiftmark.punches.review import set_punch_review
from shiftmark.shifts.auto_close import auto_close_overdue_shift
from shiftmark.shifts.derivation import derive_review_status
from shiftmark.shifts.enums import ShiftState
from shiftmark.shifts.models import Shift
from shiftmark.shifts.notices import publish_shift_change
from shiftmark.shifts.queries import has_overlapping_shift, load_shift
from shiftmark.shifts.totals import ShiftTimes


async def load_correctable_shift(
    session: AsyncSession, correction: Correction, *, member: Member
) -> Shift | None:
    """Return the shift that `correction` changes, or None if it adds one.

    Raises if the result would not fit the timesheet of `member`, whose lock the caller holds.
    """
    await auto_close_overdue_shift(session, member=member)
    shift = await load_shift(session, correction.shift_id) if correction.shift_id else None
    if shift is not None and shift.voided:
        raise ShiftVoidedError
    if correction.start_at is None or correction.end_at is None:
        return shift
    if await has_overlapping_shift(
        session,
        member_id=member.id,
        start_at=correction.start_at,
        end_at=correction.end_at,
        excluded_shift_id=correction.shift_id,
    ):
        raise ShiftOverlapError
    return shift


async def apply_correction(
    session: AsyncSession, correction: Correction, *, reviewer: Member
) -> Shift:
    member = await lock_member(session, correction.member_id)
    shift = await load_correctable_shift(session, correction, member=member)
    earliest_date = min(correction.date, shift.date) if shift else correction.date
    if await is_date_locked(session, organisation=member.organisation, day=earliest_date):
        raise PeriodLockedError

    if shift is None:
        shift = Shift(
            organisation_id=member.organisation_id, member_id=member.id, site_id=correction.site_id
        )
    else:
        correction.record_before(shift)
        if shift.is_open:
            await delete_live_position(session, member_id=member.id)

    _set_corrected_values(shift, correction)
    for punch in shift.punches:
        if punch.is_awaiting_review:
            set_punch_review(punch, reviewer=reviewer, is_accepted=True, comment=None)
    shift.review_status = derive_review_status(shift.punches)
    session.add(shift)
    await session.flush()

    correction.shift_id = shift.id
    publish_shift_change(session, shift, changes_approvals=True)
    return shift


def _set_corrected_values(shift: Shift, correction: Correction) -> None:
    no_time_worked = ShiftTimes(
        start_at=shift.start_at, end_at=shift.start_at, paid_break_min=0, unpaid_break_min=0
    )
    shift.set_times(correction.after or no_time_worked)
    shift.date = correction.date
    shift.state = ShiftState.CLOSED
    shift.corrected = True
    shift.voided = correction.after is None
