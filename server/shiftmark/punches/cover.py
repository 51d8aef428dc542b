from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.members.queries import lock_member
from shiftmark.punches.models import IS_AWAITING_REVIEW, Punch, PunchMixin
from shiftmark.punches.reasons import ReasonCode, create_reason, derive_verdict
from shiftmark.shifts.derivation import derive_review_status
from shiftmark.shifts.models import ShiftMixin
from shiftmark.shifts.notices import publish_shift_change
from shiftmark.shifts.queries import load_shift


def cover_punch(punch: PunchMixin, shift: ShiftMixin, *, offsite_request_id: UUID) -> None:
    """Replace the `outside_zone` reason of `punch` with the `offsite_cover` note."""
    remaining = [reason for reason in punch.reasons if reason["code"] != ReasonCode.OUTSIDE_ZONE]
    punch.reasons = [*remaining, create_reason(ReasonCode.OFFSITE_COVER)]
    punch.verdict = derive_verdict(punch.reasons)
    shift.offsite_request_id = offsite_request_id


async def cover_punches(
    session: AsyncSession,
    *,
    member_id: UUID,
    offsite_request_id: UUID,
    start_at: datetime,
    end_at: datetime,
) -> None:
    """Cover the member's unreviewed punches from `start_at` up to, not including, `end_at`."""
    member = await lock_member(session, member_id)
    punches = await session.scalars(
        select(Punch).where(
            IS_AWAITING_REVIEW,
            Punch.organisation_id == member.organisation_id,
            Punch.member_id == member_id,
            Punch.at >= start_at,
            Punch.at < end_at,
            Punch.reasons.contains([{"code": ReasonCode.OUTSIDE_ZONE}]),
        )
    )
    for punch in punches.all():
        shift = await load_shift(session, punch.shift_id)
        cover_punch(punch, shift, offsite_request_id=offsite_request_id)
        shift.review_status = derive_review_status(shift.punches)
        publish_shift_change(session, shift, changes_approvals=True)
