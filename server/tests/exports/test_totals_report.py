import pytest

from shiftmark.members.models import MemberStatus
from tests.exports.builders import export_column, export_member_row
from tests.requests.builders import approve_request, create_leave_request
from tests.support.builders import create_member, update_row


@pytest.fixture
async def fifty_hour_week(phone):
    for weekday in ("Mon", "Tue", "Wed", "Thu", "Fri"):
        await phone.record_shift(f"{weekday} 08:00", f"{weekday} 18:00")


@pytest.mark.usefixtures("fifty_hour_week")
@pytest.mark.parametrize(
    ("date_range", "expected_minutes"),
    [
        (("2027-03-01", "2027-03-07"), ("2100", "900")),
        (("2027-03-01", "2027-03-04"), ("2100", "300")),
        (("2027-03-05", "2027-03-07"), ("0", "600")),
    ],
    ids=["whole week", "Monday to Thursday", "from Friday"],
)
async def test_overtime_is_counted_in_time_order_over_the_whole_week(
    session, organisation, manager_client, worker, date_range, expected_minutes
):
    await update_row(session, organisation, weekly_overtime_min=35 * 60)

    row = await export_member_row(manager_client, "totals", worker, date_range)

    assert (row["regular_min"], row["overtime_min"]) == expected_minutes


@pytest.mark.usefixtures("fifty_hour_week")
async def test_overtime_restarts_on_the_week_start_day(
    session, organisation, manager_client, worker
):
    await update_row(session, organisation, weekly_overtime_min=35 * 60, week_start=5)

    assert (await export_member_row(manager_client, "totals", worker))["overtime_min"] == "300"


@pytest.mark.usefixtures("fifty_hour_week")
async def test_all_minutes_are_regular_without_a_threshold(manager_client, worker):
    assert (await export_member_row(manager_client, "totals", worker))["regular_min"] == "3000"


async def test_leave_days_count_only_working_days_in_the_range(
    manager_client, worker_client, worker
):
    leave = await create_leave_request(worker_client, startDate="2027-03-26", endDate="2027-04-02")
    await approve_request(manager_client, leave)

    assert (await export_member_row(manager_client, "totals", worker))["leave_days"] == "4"


async def test_unreviewed_shifts_are_counted(manager_client, worker, phone):
    await phone.record_shift("Mon 09:00", "Mon 17:00", mocked=True)
    await phone.record_shift("Tue 09:00", "Tue 17:00")

    assert (await export_member_row(manager_client, "totals", worker))["unreviewed_count"] == "1"


async def test_removed_member_keeps_their_hours(manager_client, worker, phone):
    await phone.record_shift("Mon 09:00", "Mon 17:00")

    await manager_client.delete(f"/members/{worker.id}")

    assert (await export_member_row(manager_client, "totals", worker))["net_min"] == "480"


@pytest.mark.parametrize("status", [MemberStatus.INVITED, MemberStatus.REMOVED])
async def test_only_active_members_are_listed_without_hours(
    session, organisation, manager_client, manager, status
):
    await create_member(session, organisation, status=status)

    assert await export_column(manager_client, "totals", "name") == [manager.name]
