from shiftmark.core.jobs import run_job
from shiftmark.notifications.tasks import retry_pushes
from tests.events.sockets import receive_event
from tests.notifications.builders import list_notifications, notify_member
from tests.requests.builders import approve_request, create_leave_request
from tests.support.clock import advance_time


async def test_decision_reaches_the_inbox_without_redis(redis_proxy, worker_client, manager_client):
    redis_proxy.stop()

    await approve_request(manager_client, await create_leave_request(worker_client))

    assert [item["title"] for item in await list_notifications(worker_client)] == ["Leave approved"]


async def test_open_socket_is_told_to_refetch_when_redis_returns(redis_proxy, open_socket, worker):
    socket = await open_socket(worker)
    redis_proxy.stop()

    await redis_proxy.start()

    assert await receive_event(socket, "ready") == {"type": "ready"}


async def test_push_that_failed_during_an_outage_arrives_afterwards(
    redis_proxy, services, open_socket, worker
):
    socket = await open_socket(worker)
    redis_proxy.stop()
    await notify_member(services, worker)
    await redis_proxy.start()
    await receive_event(socket, "ready")

    with advance_time(minutes=1):
        await run_job(services, retry_pushes)

    assert (await receive_event(socket, "notification"))["title"] == "Leave approved"
