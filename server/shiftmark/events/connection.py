"""The lifecycle of one WebSocket: authentication, delivery and closing."""

import asyncio
from contextlib import suppress

from fastapi import WebSocket, WebSocketDisconnect
from pydantic import ValidationError

from shiftmark.core.error_handlers import DATABASE_OUTAGE_ERRORS
from shiftmark.core.errors import ApiError
from shiftmark.core.services import Services
from shiftmark.core.transactions import open_transaction
from shiftmark.events.access import authenticate_subscriber
from shiftmark.events.hub import EventHub
from shiftmark.events.schemas import SocketCredentials
from shiftmark.events.subscriber import CloseCode, Subscriber, SubscriptionClosedError

CREDENTIALS_TIMEOUT_S = 5
MAX_CREDENTIALS_LENGTH = 1024


async def serve_connection(websocket: WebSocket, services: Services, hub: EventHub) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            subscriber = await _authenticate(services, await _receive_token(websocket))
            with hub.register_subscriber(subscriber):
                await _stream_until_closed(websocket, subscriber)
        except SubscriptionClosedError as error:
            await websocket.close(error.code)


async def _receive_token(websocket: WebSocket) -> str:
    with suppress(TimeoutError, ValidationError):
        async with asyncio.timeout(CREDENTIALS_TIMEOUT_S):
            text = await _receive_text(websocket)
        if len(text) <= MAX_CREDENTIALS_LENGTH:
            return SocketCredentials.model_validate_json(text).token
    raise SubscriptionClosedError(CloseCode.POLICY_VIOLATION)


async def _receive_text(websocket: WebSocket) -> str:
    """Unlike `WebSocket.receive_text`, return a binary message as empty text."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    return message.get("text") or ""


async def _authenticate(services: Services, token: str) -> Subscriber:
    try:
        async with open_transaction(services) as session:
            return await authenticate_subscriber(session, token)
    except ApiError:
        raise SubscriptionClosedError(CloseCode.ACCESS_ENDED) from None
    except DATABASE_OUTAGE_ERRORS:
        raise SubscriptionClosedError(CloseCode.TRY_AGAIN_LATER) from None


async def _stream_until_closed(websocket: WebSocket, subscriber: Subscriber) -> None:
    async def send_messages() -> None:
        while True:
            for message in await subscriber.take_messages():
                await websocket.send_text(message)

    async def refuse_client_message() -> None:
        await _receive_text(websocket)
        raise SubscriptionClosedError(CloseCode.POLICY_VIOLATION)

    try:
        async with asyncio.TaskGroup() as tasks:
            tasks.create_task(send_messages())
            tasks.create_task(refuse_client_message())
    except ExceptionGroup as group:
        # Both tasks end only by raising, and the first exception is why the stream ended.
        raise group.exceptions[0] from None
