import asyncio

from tests.support.builders import create_site
from tests.support.clock import format_time


async def test_member_without_punches_is_off_the_clock(phone):
    clock = await phone.get_clock("Wed 08:00")

    assert (clock["shift"], clock["weekNetMin"], clock["lastPunchLocalId"]) == (None, 0, None)


async def test_clock_lists_only_assigned_unarchived_sites(phone, session, organisation, worker):
    await create_site(session, organisation, name="Unassigned")
    await create_site(session, organisation, name="Archived", members=[worker], archived=True)

    clock = await phone.get_clock("Mon 08:00")

    assert [site["name"] for site in clock["sites"]] == ["Riverside Depot"]


async def test_clock_returns_the_running_break(phone):
    await phone.record_punch("in", "Mon 09:00")
    await phone.record_punch("break_start", "Mon 11:00", breakPaid=True)

    shift = (await phone.get_clock("Mon 11:05"))["shift"]

    assert shift["state"] == "on_break"
    assert shift["runningBreak"] == {"startAt": format_time("Mon 11:00"), "paid": True}


async def test_shift_lists_the_local_ids_of_its_punches_in_order(phone):
    punches = [
        await phone.record_punch(kind, "Mon 09:00") for kind in ("in", "break_start", "break_end")
    ]

    shift = (await phone.get_clock("Mon 09:05"))["shift"]

    assert shift["punchLocalIds"] == [punch["localId"] for punch in punches]


async def test_clock_names_the_last_punch_after_its_shift_has_closed(phone):
    shift = await phone.record_shift("Mon 09:00", "Mon 17:00")

    clock = await phone.get_clock("Mon 18:00")

    assert clock["lastPunchLocalId"] == shift["punchLocalIds"][-1]


async def test_clock_sums_the_closed_shifts_of_this_week(phone):
    await phone.record_shift("2027-02-28 09:00", "2027-02-28 17:00")
    await phone.record_shift("Mon 09:00", "Mon 12:00")
    await phone.record_punch("in", "Tue 09:00")

    clock = await phone.get_clock("Tue 15:00")

    assert (clock["weekStartDate"], clock["weekNetMin"]) == ("2027-03-01", 180)


async def test_clock_read_during_punches_counts_exactly_the_punches_up_to_its_last(phone):
    expected_by_local_id = {None: (False, 0)}

    async def record_one_hour_shifts():
        for hour in range(10):
            clock_in = await phone.record_punch("in", f"Mon {hour:02}:00", sent_at="Mon 12:00")
            clock_out = await phone.record_punch(
                "out", f"Mon {hour + 1:02}:00", sent_at="Mon 12:00"
            )
            expected_by_local_id[clock_in["localId"]] = (True, hour * 60)
            expected_by_local_id[clock_out["localId"]] = (False, (hour + 1) * 60)

    clocks = []
    async with asyncio.TaskGroup() as task_group:
        punching = task_group.create_task(record_one_hour_shifts())
        while not punching.done():
            clocks.append(await phone.get_clock("Mon 12:00"))

    assert [(clock["shift"] is not None, clock["weekNetMin"]) for clock in clocks] == [
        expected_by_local_id[clock["lastPunchLocalId"]] for clock in clocks
    ]
