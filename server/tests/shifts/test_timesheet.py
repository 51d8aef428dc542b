import pytest

from tests.support.responses import read_json


async def test_night_shift_is_one_shift_on_the_day_it_starts(phone):
    await phone.record_punch("in", "Mon 22:00")
    await phone.record_punch("break_start", "Tue 02:00")
    await phone.record_punch("break_end", "Tue 02:30")
    await phone.record_punch("out", "Tue 06:00")

    shift = await phone.get_only_shift()

    assert (shift["date"], shift["netMin"]) == ("2027-03-01", 450)


async def test_shift_across_the_end_of_a_week_counts_in_the_week_it_starts(phone):
    await phone.record_shift("Sun 22:00", "2027-03-08 02:00")

    weeks = [await phone.get_timesheet(week) for week in ("2027-03-01", "2027-03-08")]

    assert [week["netMin"] for week in weeks] == [240, 0]


@pytest.mark.parametrize(
    ("start_at", "end_at", "expected"),
    [("2026-10-24 22:00", "2026-10-25 06:00", 540), ("2027-03-27 22:00", "2027-03-28 06:00", 420)],
)
async def test_night_with_a_clock_change_counts_elapsed_minutes(phone, start_at, end_at, expected):
    assert (await phone.record_shift(start_at, end_at))["netMin"] == expected


async def test_day_and_week_are_those_of_the_organisation(phone, session, organisation):
    organisation.time_zone = "Asia/Singapore"
    await session.commit()
    await phone.record_punch("in", "2027-03-07T23:30Z")

    timesheet = await phone.get_timesheet("2027-03-08")

    assert [shift["date"] for shift in timesheet["items"]] == ["2027-03-08"]


async def test_week_starts_on_the_weekday_of_the_organisation(phone, session, organisation):
    organisation.week_start = 7
    await session.commit()

    assert (await phone.get_timesheet("2027-03-03"))["weekStartDate"] == "2027-02-28"


async def test_back_to_back_shifts_are_both_verified(phone):
    await phone.record_shift("Mon 09:00", "Mon 12:00")
    await phone.record_shift("Mon 12:00", "Mon 15:00")

    shifts = (await phone.get_timesheet())["items"]

    assert [(shift["netMin"], shift["flagged"]) for shift in shifts] == [(180, False)] * 2


async def test_day_totals_leave_out_the_minutes_of_an_open_shift(phone):
    await phone.record_shift("Mon 06:00", "Mon 08:00")
    await phone.record_punch("in", "Mon 09:00")
    await phone.record_punch("break_start", "Mon 12:00")
    await phone.record_punch("break_end", "Mon 12:30")

    monday = (await phone.get_timesheet())["days"][0]

    assert (monday["shiftCount"], monday["netMin"], monday["unpaidBreakMin"]) == (2, 120, 0)


async def test_each_page_carries_the_total_of_the_whole_week(phone):
    for day in ("Mon", "Tue", "Wed"):
        await phone.record_shift(f"{day} 09:00", f"{day} 09:20")

    first_page = await phone.get_timesheet(limit=2)
    last_page = await phone.get_timesheet(limit=2, cursor=first_page["nextCursor"])

    assert [shift["date"] for shift in last_page["items"]] == ["2027-03-01"]
    assert (first_page["netMin"], last_page["netMin"]) == (60, 60)


async def test_statement_count_does_not_grow_with_the_week(phone, record_statements):
    statement_counts = set()
    for day in ("Mon", "Tue", "Wed"):
        await phone.record_shift(f"{day} 09:00", f"{day} 17:00")
        with record_statements() as statements:
            await phone.get_timesheet()
        statement_counts.add(len(statements))

    assert len(statement_counts) == 1


async def test_manager_sees_the_timesheet_and_shift_of_a_member(phone, manager_client, worker):
    shift = await phone.record_shift("Mon 09:00", "Mon 17:00")

    timesheet = await manager_client.get(f"/shifts?week=2027-03-01&memberId={worker.id}")
    detail = await manager_client.get(f"/shifts/{shift['id']}")

    assert read_json(timesheet) == await phone.get_timesheet()
    assert read_json(detail) == await phone.get_only_shift()


async def test_others_cannot_see_the_time_of_a_member(
    phone, worker, colleague_client, other_admin_client
):
    shift = await phone.record_shift("Mon 09:00", "Mon 17:00")

    status_codes = {
        (await client.get(path)).status_code
        for client in (colleague_client, other_admin_client)
        for path in (f"/shifts?memberId={worker.id}", f"/shifts/{shift['id']}")
    }

    assert status_codes == {404}
