import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import APIRouter, FastAPI, WebSocket

from shiftmark.core.dependencies import ServicesDep
from shiftmark.events.connection import serve_connection
from shiftmark.events.hub import EventHub
from shiftmark.events.relay import relay_events
from shiftmark.events.schemas import ServerEvent


@asynccontextmanager
async def run_event_relay(app: FastAPI) -> AsyncIterator[None]:
    app.state.event_hub = EventHub(app.state.services)
    relay_task = asyncio.create_task(relay_events(app.state.settings, app.state.event_hub))
    try:
        yield
    finally:
        relay_task.cancel()
        await asyncio.wait([relay_task])


router = APIRouter(tags=["events"], lifespan=run_event_relay)
# OpenAPI cannot describe a WebSocket, so its messages are documented as a webhook.
event_documentation = APIRouter(tags=["events"])


@router.websocket("/events")
async def stream_events(websocket: WebSocket, services: ServicesDep) -> None:
    await serve_connection(websocket, services, websocket.app.state.event_hub)


@event_documentation.post("events", operation_id="receive_event")
def receive_event(event: ServerEvent) -> None:
    """Sent as text on the `/events` WebSocket once the client has sent `{"token": "…"}`."""
