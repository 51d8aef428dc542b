import time_machine

from tests.requests.builders import approve_request, create_expense, reject_request


async def get_totals(client):
    return (await client.get("/expenses/totals")).json()


async def test_each_currency_has_its_own_total(worker_client):
    await create_expense(worker_client, total="42.50", currency="EUR")
    await create_expense(worker_client, total="30.00", currency="USD")

    assert (await get_totals(worker_client))["pending"] == [
        {"currency": "EUR", "total": "42.50"},
        {"currency": "USD", "total": "30.00"},
    ]


async def test_sum_is_exact(worker_client):
    await create_expense(worker_client, total="0.10")
    await create_expense(worker_client, total="0.20")

    assert (await get_totals(worker_client))["pending"] == [{"currency": "EUR", "total": "0.30"}]


async def test_rejected_expense_is_in_no_total(worker_client, manager_client):
    await reject_request(manager_client, await create_expense(worker_client))

    assert await get_totals(worker_client) == {"pending": [], "approvedThisMonth": []}


async def test_colleagues_expense_is_in_no_total(worker_client, colleague_client):
    await create_expense(colleague_client)

    assert (await get_totals(worker_client))["pending"] == []


async def test_month_starts_in_the_organisations_time_zone(worker_client, manager_client):
    with time_machine.travel("2027-02-28T23:30:00+01:00"):
        await approve_request(manager_client, await create_expense(worker_client, total="10"))
    with time_machine.travel("2027-03-01T00:30:00+01:00"):
        await approve_request(manager_client, await create_expense(worker_client, total="25"))

        totals = await get_totals(worker_client)

    assert totals["approvedThisMonth"] == [{"currency": "EUR", "total": "25.00"}]
