import pytest

from tests.approvals.builders import (
    get_count,
    get_item,
    list_item_ids,
    list_items,
    record_flagged_punch,
    request_missing_shift,
)
from tests.punches.builders import Phone
from tests.requests.builders import (
    approve_request,
    create_expense,
    create_leave_request,
    create_offsite_request,
    withdraw_request,
)
from tests.support.builders import create_site
from tests.support.clock import freeze_time
from tests.support.responses import read_json


async def create_item_of_each_type(phone):
    await record_flagged_punch(phone)
    await create_offsite_request(phone.client)
    await create_leave_request(phone.client)
    await create_expense(phone.client)
    await request_missing_shift(phone.client, phone.site)


async def test_queue_holds_all_five_types(phone, manager_client):
    await create_item_of_each_type(phone)

    types = {item["type"] for item in await list_items(manager_client)}

    assert types == {"punch", "offsite", "leave", "expense", "correction"}


async def test_punches_and_requests_are_paged_together_oldest_first(phone, manager_client):
    first = await record_flagged_punch(phone, "in", "Mon 09:00")
    third = await record_flagged_punch(phone, "out", "Mon 17:00")
    with freeze_time("Mon 12:00"):
        second = await create_leave_request(phone.client)

    page = read_json(await manager_client.get("/approvals", params={"limit": 2}))

    assert [item["id"] for item in page["items"]] == [first["id"], second["id"]]
    assert await list_item_ids(manager_client, cursor=page["nextCursor"]) == [third["id"]]


async def test_verified_punch_is_not_queued(phone, manager_client):
    await phone.record_punch("in", "Mon 09:00")

    assert await list_items(manager_client) == []


async def test_withdrawn_request_leaves_the_queue(worker_client, manager_client):
    await withdraw_request(worker_client, await create_leave_request(worker_client))

    assert await list_items(manager_client) == []


async def test_own_item_is_marked(manager_client):
    await create_leave_request(manager_client)

    assert [item["isOwn"] for item in await list_items(manager_client)] == [True]


@pytest.mark.parametrize("item_type", ["punch", "offsite", "leave", "expense", "correction"])
async def test_type_filter_keeps_one_type(phone, manager_client, item_type):
    await create_item_of_each_type(phone)

    items = await list_items(manager_client, type=item_type)

    assert [item["type"] for item in items] == [item_type]


async def test_site_filter_keeps_punches_made_at_that_site(
    session, organisation, worker, phone, manager_client
):
    other_site = await create_site(session, organisation, members=[worker])
    await record_flagged_punch(phone, "in", "Mon 09:00")
    punch = await record_flagged_punch(Phone(phone.client, other_site), "out", "Mon 17:00")

    assert await list_item_ids(manager_client, siteId=str(other_site.id)) == [punch["id"]]


async def test_site_filter_keeps_requests_of_its_workers(
    site, worker_client, colleague_client, manager_client
):
    leave = await create_leave_request(worker_client)
    await create_leave_request(colleague_client)

    assert await list_item_ids(manager_client, siteId=str(site.id)) == [leave["id"]]


async def test_count_covers_punches_and_requests(phone, manager_client):
    await create_item_of_each_type(phone)

    assert await get_count(manager_client) == 5


async def test_count_leaves_out_own_items(manager_client):
    await create_leave_request(manager_client)

    assert await get_count(manager_client) == 0


async def test_decided_item_can_still_be_opened(worker_client, manager_client):
    leave = await create_leave_request(worker_client)
    await approve_request(manager_client, leave)

    item = await get_item(manager_client, leave)

    assert (item["isPending"], item["request"]["status"]) == (False, "approved")


async def test_queue_is_limited_to_the_organisation(phone, other_admin_client):
    await create_item_of_each_type(phone)

    assert (await list_items(other_admin_client), await get_count(other_admin_client)) == ([], 0)


async def test_item_is_hidden_from_another_organisation(phone, other_admin_client):
    punch = await record_flagged_punch(phone)

    assert (await other_admin_client.get(f"/approvals/{punch['id']}")).status_code == 404


async def test_worker_cannot_open_the_queue(worker_client):
    assert (await worker_client.get("/approvals")).status_code == 403


async def test_statement_count_does_not_grow_with_the_page(
    session, organisation, phone, colleague, colleague_client, manager_client, record_statements
):
    other_site = await create_site(session, organisation, members=[colleague])
    await create_item_of_each_type(phone)
    await create_item_of_each_type(Phone(colleague_client, other_site))

    with record_statements() as statements_for_one:
        await list_items(manager_client, limit=1)
    with record_statements() as statements_for_ten:
        await list_items(manager_client, limit=10)

    assert len(statements_for_one) == len(statements_for_ten) == 8
