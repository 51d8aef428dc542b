import asyncio

import pytest

from shiftmark.core.redis import create_redis_client
from shiftmark.events.publisher import BATCH_ADAPTER, get_redis_channel
from shiftmark.events.schemas import Topic
from tests.events.sockets import (
    TIMEOUT_S,
    publish_change,
    publish_sentinel,
    receive_event,
    receive_until_sentinel,
)
from tests.live_positions.builders import punch_now
from tests.notifications.builders import notify_member
from tests.requests.builders import approve_request, create_leave_request


@pytest.fixture
async def collect_events(
    open_socket, services, organisation, other_organisation, worker, colleague, manager, other_admin
):
    """Opens four sockets. Calling it returns the events of each one that received any."""
    members = {"worker": worker, "colleague": colleague, "manager": manager, "other": other_admin}
    sockets = {name: await open_socket(member) for name, member in members.items()}

    async def collect():
        await publish_sentinel(services, organisation, other_organisation)
        received = {name: await receive_until_sentinel(socket) for name, socket in sockets.items()}
        return {name: events for name, events in received.items() if events}

    return collect


async def test_punch_reaches_the_worker_and_their_managers(collect_events, worker_client, site):
    await punch_now(worker_client, site, "in")

    assert await collect_events() == {
        "worker": [{"type": "change", "topic": "shifts", "own": True}],
        "manager": [{"type": "change", "topic": "shifts", "own": False}],
    }


async def test_flagged_punch_refreshes_the_approvals_of_managers(collect_events, phone):
    await phone.record_punch("in", "Mon 09:00", mocked=True)

    events = await collect_events()

    assert {"type": "change", "topic": "approvals", "own": False} in events["manager"]


async def test_site_change_reaches_the_whole_organisation(collect_events, services, organisation):
    await publish_change(services, organisation, Topic.SITES)

    assert list(await collect_events()) == ["worker", "colleague", "manager"]


async def test_notification_reaches_only_its_recipient(collect_events, services, worker):
    await notify_member(services, worker)

    assert list(await collect_events()) == ["worker"]


async def test_decision_is_pushed_to_each_of_the_workers_devices(
    open_socket, worker, worker_client, manager_client
):
    sockets = [await open_socket(worker), await open_socket(worker)]

    await approve_request(manager_client, await create_leave_request(worker_client))

    titles = [(await receive_event(socket, "notification"))["title"] for socket in sockets]
    assert titles == ["Leave approved", "Leave approved"]


async def test_simultaneous_events_share_one_redis_message(settings, services):
    async with create_redis_client(settings) as redis, redis.pubsub() as pubsub:
        await pubsub.subscribe(get_redis_channel(settings))
        await pubsub.get_message(timeout=TIMEOUT_S)

        await asyncio.gather(*(services.event_publisher.publish("a", {}) for _ in range(100)))

        message = await pubsub.get_message(timeout=TIMEOUT_S)
    assert len(BATCH_ADAPTER.validate_json(message["data"])) == 100
