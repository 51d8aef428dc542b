from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.core.errors import NotFoundError
from shiftmark.members.models import Member
from shiftmark.members.queries import lock_member
from shiftmark.notifications.models import NotificationKind
from shiftmark.punches.enums import PunchReviewStatus
from shiftmark.punches.models import Punch
from shiftmark.requests.errors import NotPendingError, OwnRequestError
from shiftmark.shifts.derivation import derive_review_status
from shiftmark.shifts.notices import notify_shift_owner, publish_shift_change
from shiftmark.shifts.queries import load_shift


async def review_punch(
    session: AsyncSession,
    *,
    reviewer: Member,
    punch_id: UUID,
    is_accepted: bool,
    comment: str | None,
) -> None:
    """Accept or reject a flagged punch. Neither changes the shift's minutes."""
    punch = await session.get(Punch, punch_id)
    if punch is None or punch.organisation_id != reviewer.organisation_id:
        raise NotFoundError
    if punch.member_id == reviewer.id:
        raise OwnRequestError

    await lock_member(session, punch.member_id)
    # Also refreshes `punch`, unless a late punch has replaced it while the lock was awaited.
    shift = await load_shift(session, punch.shift_id)
    if punch not in shift.punches or not punch.is_awaiting_review:
        raise NotPendingError

    set_punch_review(punch, reviewer=reviewer, is_accepted=is_accepted, comment=comment)
    shift.review_status = derive_review_status(shift.punches)
    kind = NotificationKind.PUNCH_ACCEPTED if is_accepted else NotificationKind.PUNCH_REJECTED
    await notify_shift_owner(session, shift, kind, actor_id=reviewer.id, comment=comment)
    publish_shift_change(session, shift, changes_approvals=True)


def set_punch_review(
    punch: Punch, *, reviewer: Member, is_accepted: bool, comment: str | None
) -> None:
    punch.review_status = PunchReviewStatus.ACCEPTED if is_accepted else PunchReviewStatus.REJECTED
    punch.reviewer = reviewer
    punch.review_comment = comment
    punch.reviewed_at = datetime.now(UTC)
