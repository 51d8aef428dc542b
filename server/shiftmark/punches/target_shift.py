"""Finds or creates the shift that a punch belongs to, or refuses the punch."""

from datetime import UTC, datetime, timedelta
from uuid import uuid4

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.notifications.models import NotificationKind
from shiftmark.notifications.service import retract_notifications
from shiftmark.period_lock.guard import is_date_locked
from shiftmark.punches.context import PunchContext
from shiftmark.punches.enums import PunchKind, PunchMethod
from shiftmark.punches.errors import (
    AlreadyOnBreakError,
    NoOpenShiftError,
    NotOnBreakError,
    PunchInLockedPeriodError,
    PunchOverlapError,
    ShiftAlreadyOpenError,
    SiteUnavailableError,
)
from shiftmark.punches.models import Punch
from shiftmark.punches.records import ShiftRecord
from shiftmark.shifts.auto_close import auto_close_shift
from shiftmark.shifts.queries import has_overlapping_shift

ONE_MINUTE = timedelta(minutes=1)


async def start_shift(session: AsyncSession, context: PunchContext, *, at: datetime) -> ShiftRecord:
    """Return a new shift for a clock-in at `at`. It is not stored yet."""
    if context.latest_shift is not None and context.latest_shift.is_open:
        raise ShiftAlreadyOpenError
    if context.named_site is None:
        raise SiteUnavailableError

    organisation = context.organisation
    shift = ShiftRecord(
        id=uuid4(),
        created_at=datetime.now(UTC),
        organisation=organisation,
        organisation_id=organisation.id,
        member_id=context.member_id,
        site=context.named_site,
        site_id=context.named_site.id,
        date=at.astimezone(organisation.zone_info).date(),
        start_at=at,
        auto_closed=False,
        corrected=False,
        voided=False,
        offsite_request_id=None,
        punches=[],
    )
    if await is_date_locked(session, organisation=shift.organisation, day=shift.date):
        raise PunchInLockedPeriodError
    if await _overlaps_corrected_shift(session, context, shift, end_at=at + ONE_MINUTE):
        raise PunchOverlapError
    return shift


async def continue_shift(
    session: AsyncSession, context: PunchContext, *, kind: PunchKind, at: datetime
) -> ShiftRecord:
    """Return the shift for a break or clock-out at `at`, without its auto-close if it had one."""
    shift = context.latest_shift
    if shift is None or not shift.can_continue_at(at):
        raise NoOpenShiftError

    last_device_punch = shift.punches[-2] if shift.auto_closed else shift.punches[-1]
    is_on_break = last_device_punch.kind == PunchKind.BREAK_START
    if kind == PunchKind.BREAK_START and is_on_break:
        raise AlreadyOnBreakError
    if kind == PunchKind.BREAK_END and not is_on_break:
        raise NotOnBreakError

    if await _overlaps_corrected_shift(session, context, shift, end_at=at):
        # No later punch could close this shift, and while it is open the member cannot clock in.
        if shift.is_open:
            await auto_close_shift(session, shift.id)
        raise PunchOverlapError

    if shift.auto_closed:
        await _undo_auto_close(session, shift)
    return shift


async def _undo_auto_close(session: AsyncSession, shift: ShiftRecord) -> None:
    if await is_date_locked(session, organisation=shift.organisation, day=shift.date):
        raise PunchInLockedPeriodError
    await session.execute(delete(Punch).filter_by(shift_id=shift.id, method=PunchMethod.SYSTEM))
    shift.punches.pop()
    await retract_notifications(
        session, member_id=shift.member_id, kind=NotificationKind.AUTO_CLOSED, subject_id=shift.id
    )


async def _overlaps_corrected_shift(
    session: AsyncSession, context: PunchContext, shift: ShiftRecord, *, end_at: datetime
) -> bool:
    if context.latest_corrected_end_at is None or context.latest_corrected_end_at <= shift.start_at:
        return False
    return await has_overlapping_shift(
        session,
        member_id=shift.member_id,
        start_at=shift.start_at,
        end_at=end_at,
        excluded_shift_id=shift.id,
    )
