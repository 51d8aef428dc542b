from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.live_positions.deletion import delete_live_position
from shiftmark.members.models import Member
from shiftmark.notifications.models import NotificationKind
from shiftmark.punches.enums import PunchKind, PunchMethod, PunchReviewStatus, Verdict
from shiftmark.punches.models import Punch
from shiftmark.punches.reasons import ReasonCode, create_reason
from shiftmark.shifts.derivation import derive_shift
from shiftmark.shifts.models import Shift
from shiftmark.shifts.notices import notify_shift_owner, publish_shift_change
from shiftmark.shifts.queries import find_open_shift, load_shift


async def auto_close_shift(session: AsyncSession, shift_id: UUID) -> None:
    """Close a shift at its last punch and tell its member, whose lock the caller holds."""
    shift = await load_shift(session, shift_id)
    await _close_and_notify(session, shift)
    await session.flush()


async def auto_close_overdue_shift(session: AsyncSession, *, member: Member) -> None:
    """Apply the auto-close that is due for `member`, if any. The caller holds their lock."""
    shift = await find_open_shift(session, member.id)
    if shift is not None and shift.is_auto_close_due(datetime.now(UTC)):
        await _close_and_notify(session, shift)


async def auto_close_open_shift(session: AsyncSession, *, member: Member) -> None:
    """Close the open shift of a `member` who is leaving. The caller holds their lock."""
    if shift := await find_open_shift(session, member.id):
        await _add_system_punch(session, shift)


async def _close_and_notify(session: AsyncSession, shift: Shift) -> None:
    await _add_system_punch(session, shift)
    await notify_shift_owner(session, shift, NotificationKind.AUTO_CLOSED)


async def _add_system_punch(session: AsyncSession, shift: Shift) -> None:
    last_punch = shift.punches[-1]
    shift.punches.append(
        Punch(
            organisation_id=shift.organisation_id,
            member_id=shift.member_id,
            sequence_number=last_punch.sequence_number + 1,
            kind=PunchKind.OUT,
            at=last_punch.at,
            device_at=last_punch.at,
            received_at=datetime.now(UTC),
            site_id=last_punch.site_id,
            site_lat=last_punch.site_lat,
            site_lon=last_punch.site_lon,
            site_radius_m=last_punch.site_radius_m,
            method=PunchMethod.SYSTEM,
            verdict=Verdict.FLAGGED,
            reasons=[create_reason(ReasonCode.AUTO_CLOSED)],
            review_status=PunchReviewStatus.NONE,
        )
    )
    derive_shift(shift)
    await delete_live_position(session, member_id=shift.member_id)
    publish_shift_change(session, shift, changes_approvals=True)
