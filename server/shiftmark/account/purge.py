"""The final part of account deletion, after the grace period."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.auth.models import User
from shiftmark.core.jobs import enqueue_job
from shiftmark.core.services import Services
from shiftmark.core.translation import Language, translate, use_language
from shiftmark.corrections.erasure import erase_correction_text
from shiftmark.files.service import delete_member_files
from shiftmark.members.models import IS_ACTIVE_ADMIN, InvitationMail, Member
from shiftmark.members.queries import build_own_members_filter
from shiftmark.members.service import mark_member_removed
from shiftmark.notifications.service import purge_notifications
from shiftmark.organisations.erasure import erase_orphaned_organisation
from shiftmark.period_lock.service import erase_period_lock_text
from shiftmark.punches.erasure import erase_punch_text
from shiftmark.requests.models import ApprovalStatus, Request, RequestKind


async def purge_next_account(session: AsyncSession, services: Services) -> None:
    """Purge one due account in its own transaction, and enqueue this job again."""
    user = await session.scalar(
        select(User)
        .where(User.purge_at <= datetime.now(UTC))
        .order_by(User.purge_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    if user is None:
        return
    members = await session.scalars(
        select(Member)
        .where(build_own_members_filter(user))
        # Concurrent purges lock their organisations in one order.
        .order_by(Member.organisation_id)
        .with_for_update(key_share=True)
    )
    for member in members:
        await mark_member_removed(session, member=member)
        if member.user_id is None:
            await _delete_invitation(session, member)
        else:
            await _purge_membership(session, services, member)
    await session.delete(user)
    enqueue_job(session, purge_next_account)


async def _delete_invitation(session: AsyncSession, invitee: Member) -> None:
    await session.execute(delete(InvitationMail).where(InvitationMail.member_id == invitee.id))
    await session.delete(invitee)


async def _purge_membership(session: AsyncSession, services: Services, member: Member) -> None:
    await _delete_personal_rows(session, services, member)
    await _erase_free_text(session, member)
    with use_language(await _find_admin_language(session, member.organisation_id)):
        _anonymise_member(member)
    await erase_orphaned_organisation(session, organisation_id=member.organisation_id)


async def _delete_personal_rows(session: AsyncSession, services: Services, member: Member) -> None:
    # An applied correction stays, because it explains the minutes of its shift.
    is_applied_correction = (Request.kind == RequestKind.CORRECTION) & (
        Request.status == ApprovalStatus.APPROVED
    )
    await session.execute(
        delete(Request).where(Request.member_id == member.id, ~is_applied_correction)
    )
    await delete_member_files(session, services.file_store, member_id=member.id)
    await purge_notifications(session, member_id=member.id)


async def _erase_free_text(session: AsyncSession, member: Member) -> None:
    await session.execute(
        update(Request).where(Request.reviewer_id == member.id).values(review_comment=None)
    )
    await erase_punch_text(session, member_id=member.id)
    await erase_correction_text(session, member_id=member.id)
    await erase_period_lock_text(session, member_id=member.id)


async def _find_admin_language(session: AsyncSession, organisation_id: UUID) -> Language:
    """A placeholder name in the purged user's own language could identify them."""
    language = await session.scalar(
        select(User.language)
        .join(Member)
        .where(Member.organisation_id == organisation_id, IS_ACTIVE_ADMIN)
        .order_by(Member.created_at)
        .limit(1)
    )
    return language or Language.ENGLISH


def _anonymise_member(member: Member) -> None:
    member.user_id = None
    member.name = translate("Former member")
    member.email = ""
    member.employee_number = None
