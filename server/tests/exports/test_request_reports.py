import pytest

from tests.exports.builders import export_column, export_rows
from tests.requests.builders import approve_request, create_expense, create_leave_request
from tests.support.builders import update_row
from tests.support.responses import read_json


async def export_march_and_april_days(client):
    [march_row] = await export_rows(client, "leave", ("2027-03-01", "2027-03-31"))
    [april_row] = await export_rows(client, "leave", ("2027-04-01", "2027-04-30"))
    return march_row["days_in_range"], april_row["days_in_range"]


async def test_leave_over_a_weekend_counts_working_days(manager_client, worker_client):
    leave = await create_leave_request(worker_client, startDate="2027-03-04", endDate="2027-03-09")
    await approve_request(manager_client, leave)

    assert await export_column(manager_client, "leave", "days") == ["4"]


async def test_leave_over_a_month_end_is_split_between_the_months(manager_client, worker_client):
    leave = await create_leave_request(worker_client, startDate="2027-03-29", endDate="2027-04-02")
    await approve_request(manager_client, leave)

    assert await export_march_and_april_days(manager_client) == ("3", "2")


@pytest.mark.parametrize(
    "calendar", [{"workingDays": [1, 2, 3, 4]}, {"holidays": ["2027-03-30"]}], ids=str
)
async def test_leave_keeps_its_split_when_the_calendar_changes(
    admin_client, worker_client, calendar
):
    leave = await create_leave_request(worker_client, startDate="2027-03-29", endDate="2027-04-02")
    await approve_request(admin_client, leave)

    read_json(await admin_client.patch("/organisation", json=calendar))

    assert await export_march_and_april_days(admin_client) == ("3", "2")


async def test_edited_leave_is_split_by_its_new_dates(manager_client, worker_client):
    leave = await create_leave_request(worker_client, startDate="2027-03-29", endDate="2027-04-02")
    new_dates = {"startDate": "2027-03-31", "endDate": "2027-04-06"}

    edited_leave = read_json(await worker_client.patch(f"/leave/{leave['id']}", json=new_dates))
    await approve_request(manager_client, edited_leave)

    assert await export_march_and_april_days(manager_client) == ("1", "4")


async def test_leave_keeps_its_approved_days_when_the_working_week_changes(
    session, organisation, manager_client, worker_client
):
    leave = await create_leave_request(worker_client, startDate="2027-03-08", endDate="2027-03-12")
    await approve_request(manager_client, leave)

    await update_row(session, organisation, working_days=[1, 2, 3, 4])

    assert await export_column(manager_client, "leave", "days_in_range") == ["5"]


async def test_expenses_stay_in_their_own_currencies(manager_client, worker_client):
    for total, currency in [("42.50", "EUR"), ("30.00", "USD")]:
        await approve_request(
            manager_client, await create_expense(worker_client, total=total, currency=currency)
        )

    rows = await export_rows(manager_client, "expenses")

    assert [(row["total"], row["currency"]) for row in rows] == [("42.50", "EUR"), ("30.00", "USD")]


async def test_expense_belongs_to_the_day_of_the_purchase(manager_client, worker_client):
    for spent_on in ("2026-12-31", "2027-01-01"):
        await approve_request(manager_client, await create_expense(worker_client, spentOn=spent_on))

    assert await export_column(manager_client, "expenses", "spent_on") == ["2027-01-01"]


@pytest.mark.parametrize(
    ("report", "create_request"), [("leave", create_leave_request), ("expenses", create_expense)]
)
async def test_pending_request_is_omitted(manager_client, worker_client, report, create_request):
    await create_request(worker_client)

    assert await export_rows(manager_client, report) == []
