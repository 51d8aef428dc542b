import pytest

from tests.corrections.builders import build_times, create_correction, send_decision
from tests.notifications.builders import list_notification_kinds
from tests.period_lock.builders import lock_period
from tests.shifts.builders import run_shift_jobs
from tests.support.clock import format_time
from tests.support.responses import get_refusal, read_json


@pytest.fixture
async def auto_closed_shift(phone, services):
    await phone.record_punch("in", "Mon 09:00")
    await run_shift_jobs(services, "Tue 09:00")
    return await phone.get_only_shift()


async def test_clock_in_first_applies_a_due_auto_close(phone):
    await phone.record_punch("in", "Mon 09:00")

    await phone.record_punch("in", "Tue 09:05")

    shifts = (await phone.get_timesheet())["items"]
    assert [(shift["state"], shift["autoClosed"]) for shift in shifts] == [
        ("open", False),
        ("closed", True),
    ]


async def test_refused_punch_keeps_the_auto_close_that_it_applied(phone):
    await phone.record_punch("in", "Mon 09:00")

    response = await phone.send_punch("out", "Tue 09:05")

    assert get_refusal(response) == (409, "no_open_shift")
    assert (await phone.get_only_shift())["autoClosed"] is True


async def test_removing_a_member_auto_closes_their_shift(phone, manager_client, worker):
    punch = await phone.record_punch("in", "Mon 09:00")

    await manager_client.delete(f"/members/{worker.id}")

    assert read_json(await manager_client.get(f"/shifts/{punch['shiftId']}"))["autoClosed"] is True


@pytest.mark.usefixtures("auto_closed_shift")
async def test_late_clock_out_replaces_the_system_punch(phone):
    await phone.record_punch("out", "Mon 17:00", sent_at="Wed 08:00")

    shift = await phone.get_only_shift()
    assert [punch["method"] for punch in shift["punches"]] == ["gps", "gps"]
    assert (shift["netMin"], shift["flagged"], shift["autoClosed"]) == (480, False, False)


@pytest.mark.usefixtures("auto_closed_shift")
async def test_late_break_moves_the_auto_close_to_its_time(phone, services):
    await phone.record_punch("break_start", "Mon 12:00", sent_at="Wed 08:00")
    await run_shift_jobs(services, "Wed 08:01")

    shift = await phone.get_only_shift()
    assert [punch["method"] for punch in shift["punches"]] == ["gps", "gps", "system"]
    assert shift["endAt"] == format_time("Mon 12:00")


@pytest.mark.usefixtures("auto_closed_shift")
async def test_repair_retracts_the_notification_of_the_auto_close(phone, session, worker):
    await phone.record_punch("out", "Mon 17:00", sent_at="Wed 08:00")

    assert await list_notification_kinds(session, worker) == []


async def test_whole_shifts_synced_days_late_are_complete_and_notify_nobody(phone, session, worker):
    for day in ("Mon", "Tue"):
        await phone.record_punch("in", f"{day} 09:00", sent_at="Fri 08:00")
        await phone.record_punch("break_start", f"{day} 12:00", sent_at="Fri 08:00")
        await phone.record_punch("break_end", f"{day} 12:30", sent_at="Fri 08:00")
        await phone.record_punch("out", f"{day} 17:00", sent_at="Fri 08:00")

    shifts = (await phone.get_timesheet())["items"]

    assert [(shift["netMin"], shift["flagged"]) for shift in shifts] == [(450, False)] * 2
    assert await list_notification_kinds(session, worker) == []


@pytest.mark.parametrize(
    ("kind", "at", "expected_code"),
    [("out", "Tue 09:01", "no_open_shift"), ("break_end", "Mon 12:00", "not_on_break")],
)
async def test_refused_late_punch_leaves_the_system_punch(
    phone, auto_closed_shift, kind, at, expected_code
):
    response = await phone.send_punch(kind, at, sent_at="Wed 08:00")

    assert get_refusal(response) == (409, expected_code)
    assert await phone.get_only_shift() == auto_closed_shift


@pytest.mark.usefixtures("auto_closed_shift")
async def test_only_the_latest_shift_is_repaired(phone):
    await phone.record_shift("Wed 09:00", "Wed 17:00")

    response = await phone.send_punch("out", "Mon 17:00", sent_at="Thu 08:00")

    assert get_refusal(response) == (409, "out_of_order")


async def test_reviewed_auto_close_is_still_repaired(phone, manager_client, auto_closed_shift):
    await send_decision(manager_client, auto_closed_shift["punches"][-1]["id"], now="Tue 10:00")

    await phone.record_punch("out", "Mon 17:00", sent_at="Wed 08:00")

    assert (await phone.get_only_shift())["netMin"] == 480


async def test_corrected_shift_is_not_repaired(phone, manager_client, auto_closed_shift):
    await create_correction(
        manager_client,
        now="Tue 10:00",
        memberId=auto_closed_shift["memberId"],
        shiftId=auto_closed_shift["id"],
        **build_times("Mon 09:00", "Mon 16:00"),
    )

    response = await phone.send_punch("out", "Mon 17:00", sent_at="Wed 08:00")

    assert get_refusal(response) == (409, "no_open_shift")


async def test_locked_shift_is_not_repaired(phone, manager_client, auto_closed_shift):
    await send_decision(manager_client, auto_closed_shift["punches"][-1]["id"])
    await lock_period(manager_client, "2027-03-01")

    response = await phone.send_punch("out", "Mon 17:00", sent_at="2027-03-11 08:00")

    assert get_refusal(response) == (409, "period_locked")
    assert len((await phone.get_only_shift())["punches"]) == 2


async def test_repair_cannot_count_an_added_shift_twice(phone, manager_client, auto_closed_shift):
    await create_correction(
        manager_client,
        now="Tue 10:00",
        memberId=auto_closed_shift["memberId"],
        siteId=auto_closed_shift["siteId"],
        **build_times("Mon 09:00", "Mon 17:00"),
    )

    response = await phone.send_punch("out", "Mon 17:00", sent_at="Wed 08:00")

    assert get_refusal(response) == (409, "out_of_order")
    assert (await phone.get_timesheet())["netMin"] == 480
