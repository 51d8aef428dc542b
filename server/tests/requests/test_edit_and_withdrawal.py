from shiftmark.requests.service import withdraw_pending_requests
from tests.requests.builders import (
    approve_request,
    create_leave_request,
    create_offsite_request,
    withdraw_request,
)
from tests.support.responses import get_refusal


async def test_edit_changes_the_named_field_and_the_version_only(
    kind, worker_client, pending_request, request_url
):
    await worker_client.patch(request_url, json=kind.edit)

    expected = pending_request | kind.edit | {"version": 2}
    assert (await worker_client.get(request_url)).json() == expected


async def test_edit_that_changes_nothing_keeps_the_version(
    worker_client, pending_request, request_url
):
    response = await worker_client.patch(request_url, json=pending_request)

    assert response.json()["version"] == 1


async def test_edit_cannot_set_the_status(worker_client, request_url):
    response = await worker_client.patch(request_url, json={"status": "approved"})

    assert response.json()["status"] == "pending"


async def test_edit_cannot_clear_a_required_field(worker_client):
    leave = await create_leave_request(worker_client)

    response = await worker_client.patch(f"/leave/{leave['id']}", json={"startDate": None})

    assert response.json()["startDate"] == leave["startDate"]


async def test_decided_request_cannot_be_edited(
    kind, worker_client, manager_client, pending_request, request_url
):
    await approve_request(manager_client, pending_request)

    response = await worker_client.patch(request_url, json=kind.edit)

    assert get_refusal(response) == (409, "not_pending")


async def test_manager_cannot_edit_a_workers_request(kind, manager_client, request_url):
    response = await manager_client.patch(request_url, json=kind.edit)

    assert get_refusal(response) == (403, "not_request_owner")


async def test_colleague_cannot_edit_a_request(kind, colleague_client, request_url):
    assert (await colleague_client.patch(request_url, json=kind.edit)).status_code == 404


async def test_withdrawal_sets_the_status(worker_client, pending_request, request_url):
    await withdraw_request(worker_client, pending_request)

    assert (await worker_client.get(request_url)).json()["status"] == "withdrawn"


async def test_decided_request_cannot_be_withdrawn(worker_client, manager_client):
    leave = await create_leave_request(worker_client)
    await approve_request(manager_client, leave)

    assert get_refusal(await withdraw_request(worker_client, leave)) == (409, "not_pending")


async def test_manager_cannot_withdraw_a_workers_request(worker_client, manager_client):
    leave = await create_leave_request(worker_client)

    assert (await withdraw_request(manager_client, leave)).status_code == 403


async def test_colleague_cannot_withdraw_a_request(worker_client, colleague_client):
    leave = await create_leave_request(worker_client)

    assert (await withdraw_request(colleague_client, leave)).status_code == 404


async def test_withdrawing_all_pending_requests_keeps_decided_ones(
    session, worker, worker_client, manager_client
):
    await approve_request(manager_client, await create_offsite_request(worker_client))
    await create_offsite_request(worker_client)

    await withdraw_pending_requests(session, member=worker)
    await session.commit()

    items = (await worker_client.get("/offsite")).json()["items"]
    assert [item["status"] for item in items] == ["withdrawn", "approved"]
