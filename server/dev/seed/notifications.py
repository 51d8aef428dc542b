from datetime import UTC, datetime, timedelta

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.notifications.models import Notification

MAX_UNREAD_AGE = timedelta(days=4)


async def seed_read_notifications(session: AsyncSession) -> None:
    """Mark the notifications of the earlier steps as pushed, and all but the recent as read."""
    await session.execute(update(Notification).values(push_retry_at=None))
    await session.execute(
        update(Notification)
        .where(Notification.created_at < datetime.now(UTC) - MAX_UNREAD_AGE)
        .values(read_at=Notification.created_at)
    )
