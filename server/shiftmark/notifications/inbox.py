"""Reading a member's notifications."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from shiftmark.core.errors import NotFoundError
from shiftmark.core.pagination import Page, PageParams, fetch_page
from shiftmark.notifications.models import Notification
from shiftmark.notifications.schemas import NotificationRead
from shiftmark.notifications.text import render_notification

IS_UNREAD = Notification.read_at.is_(None)


async def list_notifications(
    session: AsyncSession, *, member_id: UUID, is_unread_only: bool, page_params: PageParams
) -> Page[NotificationRead]:
    statement = (
        select(Notification)
        .options(joinedload(Notification.actor))
        .where(Notification.member_id == member_id)
    )
    if is_unread_only:
        statement = statement.where(IS_UNREAD)
    order_by = (Notification.created_at, Notification.id)
    page = await fetch_page(session, statement, page_params, order_by=order_by, descending=True)
    return Page(items=list(map(render_notification, page.items)), next_cursor=page.next_cursor)


async def count_unread_notifications(session: AsyncSession, *, member_id: UUID) -> int:
    statement = select(func.count()).where(Notification.member_id == member_id, IS_UNREAD)
    return (await session.scalars(statement)).one()


async def mark_notification_read(
    session: AsyncSession, *, member_id: UUID, notification_id: UUID
) -> None:
    notification = await session.get(Notification, notification_id)
    if notification is None or notification.member_id != member_id:
        raise NotFoundError
    if notification.read_at is None:
        notification.read_at = datetime.now(UTC)


async def mark_all_notifications_read(session: AsyncSession, *, member_id: UUID) -> None:
    await session.execute(
        update(Notification)
        .where(Notification.member_id == member_id, IS_UNREAD)
        .values(read_at=datetime.now(UTC))
    )
