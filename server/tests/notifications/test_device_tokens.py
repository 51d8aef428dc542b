import pytest

from shiftmark.notifications.device_tokens import list_device_tokens


async def register_token(client, token):
    return await client.put("/device-token", json={"platform": "ios", "token": token})


async def list_tokens(session, member):
    return sorted(row.token for row in await list_device_tokens(session, member_id=member.id))


async def test_each_device_has_its_own_token(session, worker, create_client):
    await register_token(await create_client(worker), "phone")
    await register_token(await create_client(worker), "tablet")

    assert await list_tokens(session, worker) == ["phone", "tablet"]


async def test_new_token_replaces_the_devices_previous_one(session, worker, worker_client):
    await register_token(worker_client, "first")
    await register_token(worker_client, "second")

    assert await list_tokens(session, worker) == ["second"]


async def test_token_moves_to_the_next_account_on_a_shared_phone(
    session, worker, colleague, worker_client, colleague_client
):
    await register_token(worker_client, "phone")
    await register_token(colleague_client, "phone")

    assert await list_tokens(session, worker) == []
    assert await list_tokens(session, colleague) == ["phone"]


async def test_sign_out_deletes_the_token(session, worker, worker_client):
    await register_token(worker_client, "phone")

    await worker_client.post("/auth/sign-out")

    assert await list_tokens(session, worker) == []


async def test_account_deletion_deletes_the_token(session, worker, worker_client):
    await register_token(worker_client, "phone")

    await worker_client.delete("/me")

    assert await list_tokens(session, worker) == []


@pytest.mark.parametrize("token", ["", "a\x00b", "a" * 1025], ids=["empty", "nul", "too long"])
async def test_malformed_token_is_refused(worker_client, token):
    assert (await register_token(worker_client, token)).status_code == 422
