from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.core.errors import NotFoundError
from shiftmark.corrections.application import apply_correction, load_correctable_shift
from shiftmark.corrections.errors import (
    BreaksExceedShiftError,
    MemberNotJoinedError,
    ShiftRequiredError,
    SiteRequiredError,
)
from shiftmark.corrections.models import Correction, CorrectionAction
from shiftmark.corrections.schemas import CorrectionCreate, CorrectionSpan
from shiftmark.corrections.times import resolve_span
from shiftmark.members.models import MANAGER_ROLES, Member, MemberStatus
from shiftmark.members.queries import find_colleague_roles
from shiftmark.notifications.models import NotificationKind
from shiftmark.requests.models import ApprovalStatus
from shiftmark.requests.service import find_repeated_request, submit_request
from shiftmark.shifts.models import Shift
from shiftmark.shifts.notices import notify_shift_owner
from shiftmark.shifts.totals import count_minutes
from shiftmark.shifts.visibility import get_visible_member, get_visible_shift
from shiftmark.sites.models import Site

NOTIFICATION_KINDS = {
    CorrectionAction.EDIT: NotificationKind.SHIFT_CORRECTED,
    CorrectionAction.ADD: NotificationKind.SHIFT_ADDED,
    CorrectionAction.VOID: NotificationKind.SHIFT_VOIDED,
}


async def create_correction(
    session: AsyncSession, data: CorrectionCreate, *, author: Member
) -> Correction:
    """Apply the correction at once if `author` may, or else submit it for approval."""
    member = await get_visible_member(session, viewer=author, member_id=data.member_id)
    stored_correction = await find_repeated_request(
        session, Correction, member=member, local_id=data.local_id
    )
    if stored_correction is not None:
        return stored_correction
    if member.user_id is None and data.shift_id is None:
        raise MemberNotJoinedError

    correction = await _build_correction(session, data, author=author, member=member)
    if member.id != author.id or await _is_only_manager(session, author):
        return await _apply_directly(session, correction, author=author, member=member)
    if shift := await load_correctable_shift(session, correction, member=member):
        correction.record_before(shift)
    return await submit_request(session, correction, member=member)


async def count_span_minutes(session: AsyncSession, span: CorrectionSpan, *, viewer: Member) -> int:
    shift = await _find_shift(session, span.shift_id, viewer=viewer)
    return count_minutes(*resolve_span(span, zone_info=viewer.organisation.zone_info, shift=shift))


async def _find_shift(
    session: AsyncSession, shift_id: UUID | None, *, viewer: Member
) -> Shift | None:
    return await get_visible_shift(session, viewer=viewer, shift_id=shift_id) if shift_id else None


async def _build_correction(
    session: AsyncSession, data: CorrectionCreate, *, author: Member, member: Member
) -> Correction:
    shift = await _find_shift(session, data.shift_id, viewer=author)
    if shift is not None and shift.member_id != member.id:
        raise NotFoundError
    if shift is None and data.void:
        raise ShiftRequiredError

    correction = Correction(
        organisation_id=member.organisation_id,
        member_id=member.id,
        author_id=author.id,
        local_id=data.local_id,
        shift_id=data.shift_id,
        site_id=shift.site_id if shift else await _get_site_id(session, data, member=member),
        reason=data.reason,
    )
    if shift is not None and data.void:
        correction.action = CorrectionAction.VOID
        correction.date = shift.date
        return correction

    zone_info = member.organisation.zone_info
    start_at, end_at = resolve_span(data, zone_info=zone_info, shift=shift)
    if data.paid_break_min + data.unpaid_break_min > count_minutes(start_at, end_at):
        raise BreaksExceedShiftError
    correction.action = CorrectionAction.EDIT if shift else CorrectionAction.ADD
    correction.date = start_at.astimezone(zone_info).date()
    correction.start_at = start_at
    correction.end_at = end_at
    correction.paid_break_min = data.paid_break_min
    correction.unpaid_break_min = data.unpaid_break_min
    return correction


async def _get_site_id(session: AsyncSession, data: CorrectionCreate, *, member: Member) -> UUID:
    """Accept any site of the organisation: it may have been archived since the shift."""
    if data.site_id is None:
        raise SiteRequiredError
    site = await session.get(Site, data.site_id)
    if site is None or site.organisation_id != member.organisation_id:
        raise NotFoundError
    return site.id


async def _is_only_manager(session: AsyncSession, member: Member) -> bool:
    if not member.is_manager:
        return False
    colleague_roles = await find_colleague_roles(session, member)
    return colleague_roles.isdisjoint(MANAGER_ROLES)


async def _apply_directly(
    session: AsyncSession, correction: Correction, *, author: Member, member: Member
) -> Correction:
    shift = await apply_correction(session, correction, reviewer=author)
    correction.status = ApprovalStatus.APPROVED
    correction.reviewer_id = author.id
    correction.decided_at = datetime.now(UTC)
    session.add(correction)
    await session.flush()
    await session.refresh(correction)

    if member.id != author.id and member.status == MemberStatus.ACTIVE:
        kind = NOTIFICATION_KINDS[correction.action]
        await notify_shift_owner(
            session, shift, kind, actor_id=author.id, comment=correction.reason
        )
    return correction
