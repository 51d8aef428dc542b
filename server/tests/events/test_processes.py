"""Requests go to the API in the test's process, and sockets to a second API process."""

import asyncio
import os
import sys

import pytest

from dev.databases import SERVER_DIRECTORY
from tests.events.sockets import publish_sentinel, receive_until_sentinel
from tests.live_positions.builders import clock_in_with_sharing, send_position


@pytest.fixture
async def api_server(settings, listener, wait_for_subscriptions):
    values = settings.model_dump(exclude_defaults=True)
    environment = os.environ | {name.upper(): str(value) for name, value in values.items()}
    descriptor = listener.fileno()
    command = [sys.executable, "-m", "uvicorn", "shiftmark.main:app", "--fd", str(descriptor)]
    process = await asyncio.create_subprocess_exec(
        *command, cwd=SERVER_DIRECTORY, env=environment, pass_fds=[descriptor]
    )
    try:
        await wait_for_subscriptions(1)
        yield
    finally:
        process.terminate()
        await process.wait()


async def receive_latitudes(socket):
    events = await receive_until_sentinel(socket)
    return [event["lat"] for event in events if event["type"] == "live_position"]


async def test_position_reaches_a_manager_on_another_process_and_nobody_else(
    services, open_socket, site, worker_client, worker, colleague, manager, other_admin
):
    manager_socket = await open_socket(manager)
    other_sockets = [await open_socket(member) for member in (worker, colleague, other_admin)]
    await clock_in_with_sharing(worker_client, site)

    await send_position(worker_client, lat=40.5)

    await publish_sentinel(services, manager.organisation, other_admin.organisation)
    assert await receive_latitudes(manager_socket) == [40.5]
    assert [await receive_latitudes(socket) for socket in other_sockets] == [[], [], []]
