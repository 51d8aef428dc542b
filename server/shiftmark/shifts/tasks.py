from datetime import UTC, datetime

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.core.jobs import Job
from shiftmark.core.services import Services
from shiftmark.members.models import Member
from shiftmark.notifications.models import NotificationKind
from shiftmark.shifts.auto_close import auto_close_overdue_shift
from shiftmark.shifts.limits import AUTO_CLOSE_DURATION, LONG_SHIFT_DURATION
from shiftmark.shifts.models import IS_SHIFT_OPEN, Shift
from shiftmark.shifts.notices import notify_shift_owner

# Bounds how long a punch can wait for a job's locks. The next run takes the rest.
BATCH_SIZE = 200


async def remind_long_shifts(session: AsyncSession, _services: Services) -> None:
    now = datetime.now(UTC)
    shifts = await session.scalars(
        select(Shift)
        .where(
            IS_SHIFT_OPEN,
            Shift.reminded_at.is_(None),
            Shift.start_at <= now - LONG_SHIFT_DURATION,
            Shift.start_at > now - AUTO_CLOSE_DURATION,
        )
        .limit(BATCH_SIZE)
        .with_for_update(key_share=True, skip_locked=True)
    )
    for shift in shifts.all():
        shift.reminded_at = now
        await notify_shift_owner(session, shift, NotificationKind.LONG_SHIFT)


async def auto_close_overdue_shifts(session: AsyncSession, _services: Services) -> None:
    members = await session.scalars(
        select(Member)
        .join(Shift, Shift.member_id == Member.id)
        .where(IS_SHIFT_OPEN, Shift.start_at <= datetime.now(UTC) - AUTO_CLOSE_DURATION)
        .limit(BATCH_SIZE)
        .with_for_update(of=Member, key_share=True, skip_locked=True)
    )
    for member in members.all():
        await auto_close_overdue_shift(session, member=member)


JOBS = [
    Job(remind_long_shifts, is_periodic=True),
    Job(auto_close_overdue_shifts, is_periodic=True),
]
