import pytest

from tests.corrections.builders import create_correction
from tests.exports.builders import export_column, export_member_row, export_rows
from tests.punches.builders import build_fix
from tests.requests.builders import approve_request, create_offsite_request, reject_request
from tests.support.builders import update_row
from tests.support.clock import format_time

FIRST_WEEK = ("2027-03-01", "2027-03-07")
MARCH = ("2027-03-01", "2027-03-31")


async def correct_shift(client, shift, **fields):
    await create_correction(client, shiftId=shift["id"], memberId=shift["memberId"], **fields)


async def test_night_shift_is_one_row(session, manager_client, worker, phone):
    await update_row(session, worker, employee_number="0042")
    await phone.record_punch("in", "Mon 22:00")
    await phone.record_punch("break_start", "Tue 02:00")
    await phone.record_punch("break_end", "Tue 02:30")
    clock_out = await phone.record_punch("out", "Tue 06:00")

    assert await export_rows(manager_client, "shifts") == [
        {
            "shift_id": clock_out["shiftId"],
            "employee_number": "0042",
            "name": "Maya Lindqvist",
            "email": worker.email,
            "site": "Riverside Depot",
            "date": "2027-03-01",
            "start_at": "2027-03-01T22:00:00+01:00",
            "end_at": "2027-03-02T06:00:00+01:00",
            "paid_break_min": "0",
            "unpaid_break_min": "30",
            "net_min": "450",
            "net_hours": "7.50",
            "review_status": "verified",
            "reasons": "",
            "corrected": "false",
        }
    ]


@pytest.mark.parametrize("report", ["shifts", "days", "totals"])
async def test_shift_into_next_week_counts_as_on_the_timesheet(
    manager_client, worker, phone, report
):
    await phone.record_shift("Sun 22:00", "2027-03-08T02:00")

    row = await export_member_row(manager_client, report, worker, FIRST_WEEK)

    assert int(row["net_min"]) == (await phone.get_timesheet())["netMin"] == 240


@pytest.mark.parametrize(
    ("start_at", "end_at", "expected_net_min"),
    [
        ("2026-10-24T22:00:00+02:00", "2026-10-25T06:00:00+01:00", "540"),
        ("2027-03-27T22:00:00+01:00", "2027-03-28T06:00:00+02:00", "420"),
    ],
)
async def test_night_with_a_clock_change_counts_elapsed_minutes(
    manager_client, phone, start_at, end_at, expected_net_min
):
    await phone.record_shift(start_at, end_at)

    [row] = await export_rows(manager_client, "shifts", ("2026-10-01", "2027-03-31"))

    assert (row["start_at"], row["end_at"], row["net_min"]) == (start_at, end_at, expected_net_min)


async def test_date_is_the_day_in_the_organisation_zone(
    session, organisation, manager_client, phone
):
    await update_row(session, organisation, time_zone="Asia/Singapore")
    await phone.record_shift("2027-03-07T23:30Z", "2027-03-08T03:30Z")

    [row] = await export_rows(manager_client, "shifts")

    assert (row["date"], row["start_at"]) == ("2027-03-08", "2027-03-08T07:30:00+08:00")


async def test_range_covers_whole_local_days(session, organisation, manager_client, phone):
    await update_row(session, organisation, time_zone="America/New_York")
    await phone.record_shift("2027-03-01T04:30Z", "2027-03-01T08:30Z")
    await phone.record_shift("2027-04-01T03:30Z", "2027-04-01T07:30Z")

    assert await export_column(manager_client, "shifts", "date", MARCH) == ["2027-03-31"]


@pytest.mark.parametrize("report", ["days", "totals"])
async def test_hours_come_from_the_summed_minutes(manager_client, worker, phone, report):
    for hour in ("09", "10", "11"):
        await phone.record_shift(f"Mon {hour}:00", f"Mon {hour}:20")

    assert (await export_member_row(manager_client, report, worker))["net_hours"] == "1.00"


async def test_day_counts_back_to_back_shifts(manager_client, phone):
    await phone.record_shift("Mon 09:00", "Mon 12:00")
    await phone.record_shift("Mon 12:00", "Mon 15:00")

    [row] = await export_rows(manager_client, "days")

    assert (row["shift_count"], row["net_min"]) == ("2", "360")


async def test_open_shift_is_omitted(manager_client, phone):
    await phone.record_punch("in", "Mon 09:00")

    assert await export_rows(manager_client, "shifts") == []


async def test_voided_shift_is_omitted(manager_client, phone):
    shift = await phone.record_shift("Mon 09:00", "Mon 17:00")

    await correct_shift(manager_client, shift, void=True)

    assert await export_rows(manager_client, "shifts") == []


async def test_corrected_shift_has_its_new_minutes(manager_client, phone):
    shift = await phone.record_shift("Mon 09:00", "Mon 17:00")
    times = {"startAt": shift["startAt"], "endAt": format_time("Mon 15:00")}

    await correct_shift(manager_client, shift, **times, paidBreakMin=0, unpaidBreakMin=30)

    [row] = await export_rows(manager_client, "shifts")
    assert (row["net_min"], row["corrected"]) == ("330", "true")


async def test_rejected_shift_carries_its_reason_and_comment(manager_client, phone, site):
    punch = await phone.record_punch("in", "Mon 09:00", fix=build_fix(site, 412))
    await phone.record_punch("out", "Mon 17:00")

    await reject_request(manager_client, punch | {"version": 1}, comment="Not on site")

    [row] = await export_rows(manager_client, "shifts")
    assert row["review_status"] == "rejected"
    assert row["reasons"] == "312 m outside site zone; Rejected: Not on site"


async def test_covered_shift_carries_its_note(manager_client, worker_client, phone, site):
    await approve_request(
        manager_client, await create_offsite_request(worker_client, date="2027-03-01")
    )

    await phone.record_shift("Mon 08:00", "Mon 12:00", fix=build_fix(site, 412))

    assert await export_column(manager_client, "shifts", "reasons") == [
        "Covered by off-site request"
    ]
