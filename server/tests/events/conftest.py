"""These tests use the production publisher and sender, real Redis and real sockets."""

import asyncio
import json
from contextlib import AsyncExitStack
from dataclasses import replace
from socket import create_server

import pytest
import uvicorn
from httpx import URL
from websockets.asyncio.client import connect

from shiftmark.core.redis import create_redis_client
from shiftmark.events.publisher import RedisEventPublisher, get_redis_channel
from shiftmark.notifications.socket_push_sender import SocketPushSender
from tests.events.sockets import receive_event
from tests.events.tcp_proxy import TcpProxy
from tests.support.builders import create_token

STARTUP_TIMEOUT_S = 120


@pytest.fixture
async def redis_proxy(settings):
    """Routes the test's Redis connections through a proxy that it can stop."""
    url = URL(settings.redis_url)
    proxy = TcpProxy(url.host, url.port or 6379)
    await proxy.start()
    settings.redis_url = str(url.copy_with(host="127.0.0.1", port=proxy.port))
    yield proxy
    proxy.stop()


@pytest.fixture
def services(services, settings, redis_proxy):
    publisher = RedisEventPublisher(settings)
    return replace(services, event_publisher=publisher, push_sender=SocketPushSender(publisher))


@pytest.fixture
def count_subscriptions(settings, redis_proxy):
    async def count():
        async with create_redis_client(settings) as redis:
            [(_, subscription_count)] = await redis.pubsub_numsub(get_redis_channel(settings))
        return subscription_count

    return count


@pytest.fixture
def wait_for_subscriptions(count_subscriptions):
    async def wait(expected_count):
        async with asyncio.timeout(STARTUP_TIMEOUT_S):
            while await count_subscriptions() < expected_count:  # noqa: ASYNC110
                await asyncio.sleep(0.02)

    return wait


@pytest.fixture
def listener():
    with create_server(("127.0.0.1", 0)) as listener:
        yield listener


@pytest.fixture
async def api_server(app, listener, wait_for_subscriptions):
    server = uvicorn.Server(uvicorn.Config(app, log_config=None))
    server_task = asyncio.create_task(server.serve([listener]))
    await wait_for_subscriptions(1)
    yield
    server.should_exit = True
    await server_task


@pytest.fixture
async def connect_socket(api_server, listener):
    url = f"ws://127.0.0.1:{listener.getsockname()[1]}/events"
    async with AsyncExitStack() as sockets:
        yield lambda: sockets.enter_async_context(connect(url, proxy=None))


@pytest.fixture
def open_socket(connect_socket, session):
    """`await open_socket(member)` returns a signed-in socket that has received `ready`."""

    async def open_for_member(member, token=None):
        socket = await connect_socket()
        token = token or await create_token(session, member.user_id)
        await socket.send(json.dumps({"token": token}))
        await receive_event(socket, "ready")
        return socket

    return open_for_member
