from datetime import UTC, date, datetime, timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.organisations.models import Organisation

# A transaction that starts just before midnight can commit when its day is already lockable.
MAX_TRANSACTION_DURATION = timedelta(minutes=1)


async def is_date_locked(session: AsyncSession, *, organisation: Organisation, day: date) -> bool:
    """A False result holds until the transaction ends: a concurrent lock waits for it."""
    latest_commit_at = datetime.now(UTC) + MAX_TRANSACTION_DURATION
    if day >= latest_commit_at.astimezone(organisation.zone_info).date():
        # Only past days can be locked, so an ordinary clock-in needs no statement.
        return False
    locked_through = await session.scalar(
        select(Organisation.locked_through)
        .where(Organisation.id == organisation.id)
        .with_for_update(read=True)
    )
    return locked_through is not None and day <= locked_through
