from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.approvals.queue import get_entry
from shiftmark.approvals.schemas import ApprovalType
from shiftmark.corrections.application import apply_correction
from shiftmark.corrections.models import Correction
from shiftmark.leave.models import LeaveRequest
from shiftmark.leave.service import ensure_no_overlap
from shiftmark.members.models import Member
from shiftmark.offsite.models import OffsiteRequest
from shiftmark.offsite.service import cover_recorded_punches
from shiftmark.punches.review import review_punch
from shiftmark.requests.models import Request
from shiftmark.requests.schemas import DecisionInput
from shiftmark.requests.service import decide_request


async def decide_item(
    session: AsyncSession, *, reviewer: Member, item_id: UUID, decision: DecisionInput
) -> None:
    entry = await get_entry(session, organisation_id=reviewer.organisation_id, entry_id=item_id)
    if entry.type == ApprovalType.PUNCH:
        await review_punch(
            session,
            reviewer=reviewer,
            punch_id=item_id,
            is_accepted=decision.is_approval,
            comment=decision.comment,
        )
        return
    request = await decide_request(
        session, reviewer=reviewer, request_id=item_id, decision=decision
    )
    if decision.is_approval:
        await _apply_approval(session, request, reviewer)


async def _apply_approval(session: AsyncSession, request: Request, reviewer: Member) -> None:
    """Apply the effects of an approval. A refusal here rolls the decision back."""
    match request:
        case LeaveRequest():
            await ensure_no_overlap(session, request)
        case OffsiteRequest():
            time_zone = reviewer.organisation.time_zone
            await cover_recorded_punches(session, request, time_zone=time_zone)
        case Correction():
            await apply_correction(session, request, reviewer=reviewer)
