import json

import pytest

from shiftmark.events import connection, hub, subscriber
from tests.events.sockets import receive_event, receive_until_closed
from tests.support.builders import create_token, create_user


async def test_unknown_token_closes_the_socket(connect_socket):
    socket = await connect_socket()

    await socket.send(json.dumps({"token": "unknown"}))

    assert await receive_until_closed(socket) == ([], 4401)


async def test_user_without_an_organisation_is_refused(session, connect_socket):
    token = await create_token(session, (await create_user(session)).id)
    socket = await connect_socket()

    await socket.send(json.dumps({"token": token}))

    assert await receive_until_closed(socket) == ([], 4401)


@pytest.mark.parametrize(
    "message",
    ["not json", '{"token": 7}', b"\x00", json.dumps({"token": "a" * 1024})],
    ids=["text", "wrong type", "binary", "too long"],
)
async def test_malformed_first_message_closes_the_socket(connect_socket, message):
    socket = await connect_socket()

    await socket.send(message)

    assert await receive_until_closed(socket) == ([], 1008)


async def test_socket_that_sends_no_token_times_out(connect_socket, monkeypatch):
    monkeypatch.setattr(connection, "CREDENTIALS_TIMEOUT_S", 0.05)

    assert await receive_until_closed(await connect_socket()) == ([], 1008)


async def test_second_message_closes_the_socket(open_socket, worker):
    socket = await open_socket(worker)

    await socket.send("{}")

    assert await receive_until_closed(socket) == ([], 1008)


async def test_idle_socket_receives_heartbeats(open_socket, worker, monkeypatch):
    monkeypatch.setattr(subscriber, "HEARTBEAT_INTERVAL_S", 0.05)

    assert await receive_event(await open_socket(worker), "heartbeat") == {"type": "heartbeat"}


async def test_socket_over_the_members_limit_is_refused(
    session, open_socket, connect_socket, worker, monkeypatch
):
    monkeypatch.setattr(hub, "MAX_SOCKETS_PER_MEMBER", 1)
    await open_socket(worker)
    socket = await connect_socket()

    await socket.send(json.dumps({"token": await create_token(session, worker.user_id)}))

    assert await receive_until_closed(socket) == ([], 1013)


async def test_idle_sockets_hold_no_database_connection(engine, open_socket, worker, manager):
    await open_socket(worker)
    await open_socket(manager)

    assert engine.pool.checkedout() == 0


async def test_sockets_share_one_redis_subscription(
    open_socket, count_subscriptions, worker, manager
):
    await open_socket(worker)
    await open_socket(manager)

    assert await count_subscriptions() == 1
