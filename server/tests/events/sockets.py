"""Reading the `/events` WebSocket with a real client."""

import asyncio
import json
from contextlib import suppress

from websockets import ConnectionClosed

from shiftmark.core.transactions import open_transaction
from shiftmark.events.schemas import Topic
from shiftmark.events.service import publish_event

TIMEOUT_S = 20
SENTINEL_EVENT = {"type": "change", "topic": "organisation", "own": True}


async def receive_event(socket, event_type):
    """Return the next event of `event_type`, skipping any other."""
    async with asyncio.timeout(TIMEOUT_S):
        while True:
            event = json.loads(await socket.recv())
            if event["type"] == event_type:
                return event


async def publish_change(services, organisation, topic, member_id=None):
    async with open_transaction(services) as session:
        publish_event(session, topic=topic, organisation_id=organisation.id, member_id=member_id)


async def publish_sentinel(services, *organisations):
    """Mark the end of a test's events on every socket, so that no test waits for an absence."""
    for organisation in organisations:
        await publish_change(services, organisation, Topic.ORGANISATION)


async def receive_until_sentinel(socket):
    events = []
    async with asyncio.timeout(TIMEOUT_S):
        while (event := json.loads(await socket.recv())) != SENTINEL_EVENT:
            events.append(event)
    return events


async def receive_until_closed(socket):
    """Return the events before the server closed the socket, and the close code."""
    events = []
    with suppress(ConnectionClosed):
        async with asyncio.timeout(TIMEOUT_S):
            while True:
                events.append(json.loads(await socket.recv()))
    return events, socket.close_code
