from collections.abc import Awaitable, Callable
from dataclasses import replace
from datetime import UTC, date, datetime, timedelta
from random import Random

import time_machine
from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed import shift_days
from dev.seed.company import Company
from dev.seed.shift_days import Workday
from shiftmark.period_lock.schemas import PeriodLockUpdate
from shiftmark.period_lock.service import set_period_lock
from shiftmark.shifts.weeks import get_week_start_date

RecordDay = Callable[[Workday], Awaitable[object]]

WORKER_HISTORY_DAY_COUNT = 35
HISTORY_DAY_COUNT = 14
# The first colleagues are at work now, and the first of those are on a break.
ON_CLOCK_COUNT = 13
ON_BREAK_COUNT = 2
# Keyed by the number of weekdays before today. Other weekdays are ordinary.
WORKER_DAYS: dict[int, RecordDay] = {
    2: shift_days.record_flagged_day,
    3: shift_days.record_wifi_day,
    4: shift_days.record_offline_day,
    6: shift_days.record_auto_closed_day,
    8: shift_days.record_rejected_day,
    9: shift_days.record_corrected_day,
}
DAYS_BY_COLLEAGUE_INDEX: dict[int, dict[int, RecordDay]] = {
    2: {3: shift_days.record_day_with_pending_correction},
    6: {1: shift_days.record_mocked_day},
}


async def seed_shifts(session: AsyncSession, company: Company) -> None:
    today = datetime.now(company.organisation.zone_info).date()
    week_start_date = get_week_start_date(today, week_start=company.organisation.week_start)
    worker, manager, *colleagues = (
        Workday(
            session=session,
            member=member,
            manager=company.manager,
            site=company.sites_by_member[member][0],
            day=today,
            random=Random(member.email),
        )
        for member in (company.worker, company.manager, *company.colleagues)
    )

    worker_plan = _plan_weekdays(today, WORKER_HISTORY_DAY_COUNT, WORKER_DAYS)
    worker_plan[week_start_date - timedelta(days=2)] = shift_days.record_night_shift
    await _record_plan(worker, worker_plan)
    await _record_plan(manager, _plan_weekdays(today, HISTORY_DAY_COUNT, {}))
    for index, colleague in enumerate(colleagues):
        special_days = DAYS_BY_COLLEAGUE_INDEX.get(index, {})
        await _record_plan(colleague, _plan_weekdays(today, HISTORY_DAY_COUNT, special_days))
        if index < ON_CLOCK_COUNT:
            await _start_running_shift(colleague, is_on_break=index < ON_BREAK_COUNT)

    locked_through = week_start_date - timedelta(days=15)
    payroll_day = replace(manager, day=locked_through + timedelta(days=2))
    with time_machine.travel(payroll_day.get_instant("10:20")):
        lock = PeriodLockUpdate(locked_through=locked_through)
        await set_period_lock(session, lock, manager=company.manager)
        await session.flush()


def _plan_weekdays(
    today: date, day_count: int, special_days: dict[int, RecordDay]
) -> dict[date, RecordDay]:
    past_days = (today - timedelta(days=offset) for offset in range(1, day_count + 1))
    weekdays = (day for day in past_days if day.isoweekday() <= 5)
    return {
        day: special_days.get(number, shift_days.record_ordinary_day)
        for number, day in enumerate(weekdays, start=1)
    }


async def _record_plan(workday: Workday, plan: dict[date, RecordDay]) -> None:
    for day in sorted(plan):
        await plan[day](replace(workday, day=day))


async def _start_running_shift(workday: Workday, *, is_on_break: bool) -> None:
    now = datetime.now(UTC)
    await workday.record_punch("in", now - timedelta(minutes=workday.random.randint(45, 330)))
    if is_on_break:
        await workday.record_punch("break_start", now - timedelta(minutes=12))
