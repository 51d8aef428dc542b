import pytest

from shiftmark.events.schemas import Topic
from shiftmark.members.models import Role
from tests.events.sockets import publish_change, receive_event, receive_until_closed
from tests.notifications.builders import notify_member

CLOSED_WITHOUT_EVENTS = ([], 4401)


@pytest.fixture
async def manager_socket(open_socket, manager, manager_client):
    """A socket in the same auth session as `manager_client`."""
    token = manager_client.headers["Authorization"].removeprefix("Bearer ")
    return await open_socket(manager, token)


async def test_demotion_closes_the_socket(manager_socket, manager, admin_client):
    await admin_client.patch(f"/members/{manager.id}", json={"role": "worker"})

    assert await receive_until_closed(manager_socket) == CLOSED_WITHOUT_EVENTS


async def test_removal_closes_the_socket(manager_socket, manager, admin_client):
    await admin_client.delete(f"/members/{manager.id}")

    assert await receive_until_closed(manager_socket) == CLOSED_WITHOUT_EVENTS


async def test_sign_out_closes_the_socket(manager_socket, manager_client):
    await manager_client.post("/auth/sign-out")

    assert await receive_until_closed(manager_socket) == CLOSED_WITHOUT_EVENTS


async def test_account_deletion_closes_the_socket(manager_socket, manager_client):
    await manager_client.delete("/me")

    assert await receive_until_closed(manager_socket) == CLOSED_WITHOUT_EVENTS


async def test_sign_out_leaves_the_socket_of_another_device_open(
    services, open_socket, manager, manager_client
):
    other_socket = await open_socket(manager)
    await manager_client.post("/auth/sign-out")

    await notify_member(services, manager)

    assert (await receive_event(other_socket, "notification"))["title"] == "Leave approved"


async def test_demotion_whose_event_was_lost_still_stops_delivery(
    session, services, organisation, manager, manager_socket
):
    manager.role = Role.WORKER
    await session.commit()

    await publish_change(services, organisation, Topic.APPROVALS)

    assert await receive_until_closed(manager_socket) == CLOSED_WITHOUT_EVENTS
