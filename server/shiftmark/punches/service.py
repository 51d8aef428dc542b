from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.live_positions.deletion import delete_live_position
from shiftmark.offsite.cover import find_offsite_cover
from shiftmark.punches.context import load_punch_context
from shiftmark.punches.cover import cover_punch
from shiftmark.punches.enums import PunchKind
from shiftmark.punches.evaluation import evaluate_punch
from shiftmark.punches.models import Punch
from shiftmark.punches.punch_time import (
    check_resend_time,
    check_send_time,
    compute_punch_time,
    enforce_punch_order,
)
from shiftmark.punches.reasons import ReasonCode
from shiftmark.punches.records import PunchRecord, ShiftRecord
from shiftmark.punches.schemas import PunchCreate
from shiftmark.punches.storage import store_punch
from shiftmark.punches.target_shift import continue_shift, start_shift
from shiftmark.shifts.auto_close import auto_close_shift
from shiftmark.shifts.derivation import derive_shift
from shiftmark.shifts.enums import ShiftState
from shiftmark.shifts.models import Shift
from shiftmark.shifts.notices import publish_shift_change
from shiftmark.shifts.queries import load_shift


@dataclass(frozen=True)
class RecordedPunch:
    punch: Punch | PunchRecord
    shift: Shift | ShiftRecord


async def record_punch(
    session: AsyncSession,
    report: PunchCreate,
    *,
    member_id: UUID,
    received_at: datetime,
    client_ip: str | None,
) -> RecordedPunch:
    """Verify and store a punch. A `local_id` that is already stored changes nothing.

    The caller has locked the member in an earlier statement: a joined SELECT that waits for the
    lock would return a stale shift.
    """
    context = await load_punch_context(session, report, member_id=member_id)
    if context.repeated_punch_shift_id is not None:
        return await _load_stored_punch(session, context.repeated_punch_shift_id, report.local_id)

    if report.resend_by is not None:
        check_resend_time(resend_by=report.resend_by, received_at=received_at)
    elif report.check_send_time:
        check_send_time(device_sent_at=report.device_sent_at, received_at=received_at)
    at = compute_punch_time(
        device_at=report.device_at, device_sent_at=report.device_sent_at, received_at=received_at
    )
    latest_shift = context.latest_shift
    if latest_shift and _needs_auto_close(latest_shift, report.kind, at=at, now=received_at):
        await auto_close_shift(session, latest_shift.id)
        context = await load_punch_context(session, report, member_id=member_id)
    if previous_punch := context.previous_punch:
        at = enforce_punch_order(at, previous_punch_at=previous_punch.at)

    if report.kind == PunchKind.IN:
        shift = await start_shift(session, context, at=at)
    else:
        shift = await continue_shift(session, context, kind=report.kind, at=at)
    punch = evaluate_punch(
        report, context, shift=shift, at=at, received_at=received_at, client_ip=client_ip
    )
    await _apply_offsite_cover(session, punch, shift)
    await _add_punch(session, punch, shift)

    if context.is_sharing_location and shift.state != ShiftState.OPEN:
        await delete_live_position(session, member_id=member_id)
    return RecordedPunch(punch, shift)


async def _load_stored_punch(
    session: AsyncSession, shift_id: UUID, local_id: UUID
) -> RecordedPunch:
    shift = await load_shift(session, shift_id)
    [punch] = [punch for punch in shift.punches if punch.local_id == local_id]
    await session.refresh(punch, ["site", "reviewer"])
    await session.refresh(shift, ["organisation"])
    return RecordedPunch(punch, shift)


def _needs_auto_close(shift: ShiftRecord, kind: PunchKind, *, at: datetime, now: datetime) -> bool:
    """An auto-close that the punch would repair at once is skipped, with its notification."""
    continues_shift = kind != PunchKind.IN and shift.can_continue_at(at)
    return shift.is_auto_close_due(now) and not continues_shift


async def _apply_offsite_cover(
    session: AsyncSession, punch: PunchRecord, shift: ShiftRecord
) -> None:
    if ReasonCode.OUTSIDE_ZONE not in punch.reason_codes:
        return
    offsite_request_id = await find_offsite_cover(
        session, member_id=shift.member_id, at=punch.at, time_zone=shift.organisation.time_zone
    )
    if offsite_request_id is not None:
        cover_punch(punch, shift, offsite_request_id=offsite_request_id)


async def _add_punch(session: AsyncSession, punch: PunchRecord, shift: ShiftRecord) -> None:
    # A repair takes the auto-close out of the approvals queue.
    changes_approvals = punch.is_awaiting_review or shift.auto_closed
    shift.punches.append(punch)
    derive_shift(shift)
    await store_punch(session, punch, shift)
    publish_shift_change(session, shift, changes_approvals=changes_approvals)
