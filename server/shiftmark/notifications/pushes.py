"""Handing notifications to the PushSender, at least once."""

import asyncio
from collections.abc import Sequence
from datetime import UTC, datetime, timedelta
from uuid import UUID

import structlog
from sqlalchemy import or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from shiftmark.auth.models import User
from shiftmark.core.services import PushSender, Services
from shiftmark.core.transactions import CALLBACK_TIMEOUT_S, call_after_commit, open_transaction
from shiftmark.core.translation import Language, use_language
from shiftmark.members.models import Member
from shiftmark.notifications.models import Notification
from shiftmark.notifications.schemas import PushData
from shiftmark.notifications.text import render_notification

# Below the callback's timeout, so that one slow push cannot lose the record of the others.
PUSH_TIMEOUT_S = CALLBACK_TIMEOUT_S - 2
PUSH_RETRY_DELAY = timedelta(seconds=10)
MAX_PUSH_AGE = timedelta(days=1)
RETRY_BATCH_SIZE = 500

logger = structlog.get_logger()


def send_pushes_after_commit(session: AsyncSession, notification_ids: Sequence[UUID]) -> None:
    if notification_ids:
        call_after_commit(session, lambda services: _send_pushes(services, notification_ids))


async def claim_due_pushes(session: AsyncSession) -> Sequence[UUID]:
    """Return the ids of unsent pushes, and postpone them so that no other job takes them."""
    now = datetime.now(UTC)
    due_ids = (
        select(Notification.id)
        .where(Notification.push_retry_at <= now)
        .with_for_update(skip_locked=True)
    )
    is_obsolete = or_(
        Notification.read_at.is_not(None), Notification.created_at < now - MAX_PUSH_AGE
    )
    await session.execute(
        update(Notification)
        .where(Notification.id.in_(due_ids.where(is_obsolete)))
        .values(push_retry_at=None)
    )
    batch = due_ids.order_by(Notification.push_retry_at).limit(RETRY_BATCH_SIZE)
    claimed_ids = await session.scalars(
        update(Notification)
        .where(Notification.id.in_(batch))
        .values(push_retry_at=now + PUSH_RETRY_DELAY)
        .returning(Notification.id)
    )
    return claimed_ids.all()


async def _send_pushes(services: Services, notification_ids: Sequence[UUID]) -> None:
    # Two transactions, so that no database connection waits for the sender.
    async with open_transaction(services) as session:
        result = await session.execute(
            select(Notification, User.language)
            .join(Member, Member.id == Notification.member_id)
            .join(Member.user)
            .options(joinedload(Notification.actor))
            .where(Notification.id.in_(notification_ids))
            .order_by(Notification.created_at)
        )
        rows = result.all()
    outcomes = await asyncio.gather(*(_send_push(services.push_sender, *row) for row in rows))
    sent_ids = [row[0].id for row, is_sent in zip(rows, outcomes, strict=True) if is_sent]
    async with open_transaction(services) as session:
        await session.execute(
            update(Notification).where(Notification.id.in_(sent_ids)).values(push_retry_at=None)
        )


async def _send_push(sender: PushSender, notification: Notification, language: Language) -> bool:
    with use_language(language):
        rendered = render_notification(notification)
    data = PushData.model_validate(notification).model_dump(mode="json", by_alias=True)
    try:
        async with asyncio.timeout(PUSH_TIMEOUT_S):
            await sender.send(notification.member_id, rendered.title, rendered.body, data)
    except Exception as error:
        logger.warning("push_failed", error_type=type(error).__name__)
        return False
    return True
