import asyncio
from uuid import uuid4

from tests.requests.builders import approve_request, create_leave_request, withdraw_request


async def list_ids(client, path, **params):
    return [item["id"] for item in (await client.get(path, params=params)).json()["items"]]


async def test_new_request_is_pending_at_version_1(pending_request):
    assert (pending_request["status"], pending_request["version"]) == ("pending", 1)


async def test_new_request_notifies_every_manager(kind, worker_client, manager, admin, services):
    await kind.create(worker_client)

    assert {push.member_id for push in services.push_sender.pushes} == {manager.id, admin.id}


async def test_manager_is_not_notified_of_own_request(manager_client, admin, services):
    await create_leave_request(manager_client)

    assert [push.member_id for push in services.push_sender.pushes] == [admin.id]


async def test_one_local_id_sent_twice_at_once_stores_one_request(kind, worker_client):
    local_id = str(uuid4())

    first, second = await asyncio.gather(
        kind.create(worker_client, localId=local_id), kind.create(worker_client, localId=local_id)
    )

    assert first == second
    assert await list_ids(worker_client, kind.path) == [first["id"]]


async def test_repeat_after_the_approval_returns_the_approved_request(
    kind, worker_client, manager_client
):
    local_id = str(uuid4())
    await approve_request(manager_client, await kind.create(worker_client, localId=local_id))

    assert (await kind.create(worker_client, localId=local_id))["status"] == "approved"


async def test_local_id_of_a_colleague_stores_a_new_request(worker_client, colleague_client):
    local_id = str(uuid4())
    colleague_leave = await create_leave_request(colleague_client, localId=local_id)

    worker_leave = await create_leave_request(worker_client, localId=local_id)

    assert worker_leave["id"] != colleague_leave["id"]


async def test_list_holds_only_own_requests(kind, pending_request, manager_client):
    own_request = await kind.create(manager_client)

    assert await list_ids(manager_client, kind.path) == [own_request["id"]]


async def test_list_has_pending_requests_first_then_newest_first(kind, worker_client):
    oldest, middle, newest = [await kind.create(worker_client) for _ in range(3)]
    await withdraw_request(worker_client, newest)

    assert await list_ids(worker_client, kind.path) == [middle["id"], oldest["id"], newest["id"]]


async def test_next_page_continues_from_pending_to_earlier_requests(worker_client):
    await create_leave_request(worker_client)
    withdrawn_leave = await create_leave_request(worker_client)
    await withdraw_request(worker_client, withdrawn_leave)

    cursor = (await worker_client.get("/leave", params={"limit": 1})).json()["nextCursor"]

    assert await list_ids(worker_client, "/leave", cursor=cursor) == [withdrawn_leave["id"]]


async def test_statement_count_of_a_page_does_not_grow_with_its_length(
    kind, worker_client, manager_client, record_statements
):
    for request in [await kind.create(worker_client) for _ in range(3)]:
        await approve_request(manager_client, request)

    with record_statements() as short_page_statements:
        await worker_client.get(kind.path, params={"limit": 1})
    with record_statements() as long_page_statements:
        await worker_client.get(kind.path)

    assert len(long_page_statements) == len(short_page_statements)


async def test_manager_can_read_a_workers_request(manager_client, pending_request, request_url):
    assert (await manager_client.get(request_url)).json() == pending_request


async def test_colleague_cannot_read_a_request(colleague_client, request_url):
    assert (await colleague_client.get(request_url)).status_code == 404


async def test_other_organisation_cannot_read_a_request(other_admin_client, request_url):
    assert (await other_admin_client.get(request_url)).status_code == 404


async def test_request_is_not_found_under_another_kind(worker_client):
    leave = await create_leave_request(worker_client)

    assert (await worker_client.get(f"/expenses/{leave['id']}")).status_code == 404
