import asyncio

import pytest

from shiftmark.core.jobs import run_job
from shiftmark.shifts.tasks import auto_close_overdue_shifts, remind_long_shifts
from tests.notifications.builders import list_notification_kinds
from tests.shifts.builders import run_shift_jobs
from tests.support.clock import format_time, freeze_time
from tests.support.responses import read_json


async def test_no_reminder_is_sent_before_16_hours(phone, services, session, worker):
    await phone.record_punch("in", "Mon 06:00")

    await run_shift_jobs(services, "Mon 21:59")

    assert await list_notification_kinds(session, worker) == []


async def test_reminder_is_sent_once_after_16_hours(phone, services, session, worker):
    await phone.record_punch("in", "Mon 06:00")

    await run_shift_jobs(services, "Mon 22:00")
    await run_shift_jobs(services, "Mon 22:01")

    assert await list_notification_kinds(session, worker) == ["long_shift"]


async def test_closed_shift_gets_no_reminder(phone, services, session, worker):
    await phone.record_shift("Mon 06:00", "Mon 14:00")

    await run_shift_jobs(services, "Mon 22:00")

    assert await list_notification_kinds(session, worker) == []


async def test_shift_stays_open_before_24_hours(phone, services):
    await phone.record_punch("in", "Mon 09:00")

    await run_shift_jobs(services, "Tue 08:59")

    assert (await phone.get_only_shift())["state"] == "open"


async def test_plain_clock_out_on_the_next_morning_is_flagged(phone):
    await phone.record_punch("in", "Mon 09:00")

    assert (await phone.record_punch("out", "Tue 08:55"))["reasonCodes"] == ["long_shift"]


async def test_auto_close_adds_a_flagged_system_punch(phone, services):
    await phone.record_punch("in", "Mon 09:00")

    await run_shift_jobs(services, "Tue 09:00")

    punch = (await phone.get_only_shift())["punches"][-1]
    assert (punch["kind"], punch["method"], punch["verdict"]) == ("out", "system", "flagged")
    assert punch["reasons"] == ["Auto-closed"]


async def test_auto_close_reaches_approvals(phone, services, manager_client):
    await phone.record_punch("in", "Mon 09:00")

    await run_shift_jobs(services, "Tue 09:00")

    [item] = read_json(await manager_client.get("/approvals"))["items"]
    assert item["id"] == (await phone.get_only_shift())["punches"][-1]["id"]


async def test_job_that_first_runs_days_late_closes_at_the_last_punch(phone, services):
    await phone.record_punch("in", "Mon 09:00")
    await phone.record_punch("break_start", "Mon 12:00")
    await phone.record_punch("break_end", "Mon 12:30")

    await run_shift_jobs(services, "Thu 09:00")

    shift = await phone.get_only_shift()
    assert (shift["endAt"], shift["netMin"]) == (format_time("Mon 12:30"), 180)


async def test_second_run_changes_nothing(phone, services, session, worker):
    await phone.record_punch("in", "Mon 09:00")
    await run_shift_jobs(services, "Thu 09:00")
    shift = await phone.get_only_shift()

    await run_shift_jobs(services, "Thu 09:01")

    assert await phone.get_only_shift() == shift
    assert await list_notification_kinds(session, worker) == ["auto_closed"]


@pytest.mark.parametrize(
    ("job", "now", "expected_kind"),
    [
        (remind_long_shifts, "Tue 01:00", "long_shift"),
        (auto_close_overdue_shifts, "Tue 09:00", "auto_closed"),
    ],
)
async def test_simultaneous_runs_act_once(
    phone, services, session, worker, job, now, expected_kind
):
    await phone.record_punch("in", "Mon 09:00")

    with freeze_time(now):
        await asyncio.gather(*(run_job(services, job) for _ in range(4)))

    assert await list_notification_kinds(session, worker) == [expected_kind]


async def test_shift_is_auto_closed_after_its_reminder(phone, services, session, worker):
    await phone.record_punch("in", "Mon 09:00")
    await run_shift_jobs(services, "Tue 01:00")

    await run_shift_jobs(services, "Tue 09:00")

    assert sorted(await list_notification_kinds(session, worker)) == ["auto_closed", "long_shift"]
