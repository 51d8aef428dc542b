"""Invitation e-mails wait in a table, so that none is lost while Redis or SMTP is down."""

from collections.abc import Sequence
from contextlib import suppress
from datetime import UTC, datetime, timedelta

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from shiftmark.core.jobs import enqueue_job
from shiftmark.core.mail import render_mail
from shiftmark.core.services import Mail, Services
from shiftmark.core.smtp import MailUnavailableError, RecipientRefusedError
from shiftmark.core.translation import get_language, translate, use_language
from shiftmark.members.models import InvitationMail, Member, MemberStatus
from shiftmark.rate_limits.service import RateLimit, record_attempt, undo_attempt

DAILY_MAIL_LIMIT = 2000
RETRY_DELAY = timedelta(minutes=1)


async def queue_invitation_mails(session: AsyncSession, invitees: Sequence[Member]) -> None:
    await session.execute(
        insert(InvitationMail)
        .values(language=get_language(), due_at=datetime.now(UTC))
        .on_conflict_do_nothing(),
        [{"member_id": invitee.id} for invitee in invitees],
    )
    enqueue_job(session, send_next_invitation_mail)


async def send_next_invitation_mail(session: AsyncSession, services: Services) -> None:
    """Handle one due e-mail and enqueue this job again, so that other jobs run in between."""
    now = datetime.now(UTC)
    queued_mail = await session.scalar(
        select(InvitationMail)
        .options(joinedload(InvitationMail.member).joinedload(Member.organisation))
        .where(InvitationMail.due_at <= now)
        .order_by(InvitationMail.due_at)
        .limit(1)
        .with_for_update(of=InvitationMail, skip_locked=True)
    )
    if queued_mail is None:
        return
    daily_limit = RateLimit(
        key=f"invitation-mails:{queued_mail.member.organisation_id}",
        max_count=DAILY_MAIL_LIMIT,
        window=timedelta(days=1),
    )
    if queued_mail.member.status is not MemberStatus.INVITED:
        await session.delete(queued_mail)
    elif blocked_until := await record_attempt(session, daily_limit):
        queued_mail.due_at = blocked_until
    else:
        try:
            with use_language(queued_mail.language), suppress(RecipientRefusedError):
                await services.mail_sender.send(_render_invitation_mail(queued_mail.member))
        except MailUnavailableError:
            # The periodic run resumes the queue.
            await undo_attempt(session, daily_limit)
            queued_mail.due_at = now + RETRY_DELAY
            return
        await session.delete(queued_mail)
    enqueue_job(session, send_next_invitation_mail)


def _render_invitation_mail(invitee: Member) -> Mail:
    subject = translate("Join {organisation} on Shiftmark", organisation=invitee.organisation.name)
    return render_mail(
        recipient=invitee.email,
        subject=subject,
        heading=subject,
        instruction=translate(
            "Your team uses Shiftmark to clock in and out, and to request leave and expenses. "
            "Install the app on your phone, then sign in with this address:"
        ),
        highlight=invitee.email,
        footer=translate(
            "Already in another organisation on Shiftmark? Ask its manager to remove you first, "
            "or ask for an invitation to another address. "
            "Shiftmark never uses your location off the clock. "
            "If you don't know this organisation, ignore this e-mail."
        ),
    )
