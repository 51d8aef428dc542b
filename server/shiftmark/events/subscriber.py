import asyncio
from contextlib import suppress
from enum import IntEnum
from typing import NamedTuple
from uuid import UUID

from shiftmark.events.schemas import HeartbeatEvent
from shiftmark.members.models import Role

HEARTBEAT_INTERVAL_S = 30
MAX_PENDING_MESSAGE_COUNT = 2000
HEARTBEAT_MESSAGE = HeartbeatEvent(type="heartbeat").model_dump_json()


class CloseCode(IntEnum):
    POLICY_VIOLATION = 1008
    TRY_AGAIN_LATER = 1013
    ACCESS_ENDED = 4401


class SubscriptionClosedError(Exception):
    def __init__(self, code: CloseCode) -> None:
        super().__init__(code.name)
        self.code = code


class Access(NamedTuple):
    """What a socket was opened under. The socket closes when any part no longer holds."""

    auth_session_id: UUID
    member_id: UUID
    role: Role


class Subscriber:
    """The messages that wait for one socket. A slow socket therefore delays no other."""

    def __init__(self, access: Access, channels: list[str]) -> None:
        self.access = access
        self.channels = channels
        # An ordered set: a message that is already waiting is not added again.
        self._pending_messages: dict[str, None] = {}
        self._close_code: CloseCode | None = None
        self._has_update = asyncio.Event()

    def add_message(self, message: str) -> None:
        if len(self._pending_messages) >= MAX_PENDING_MESSAGE_COUNT:
            self.close(CloseCode.TRY_AGAIN_LATER)
            return
        self._pending_messages[message] = None
        self._has_update.set()

    def close(self, code: CloseCode) -> None:
        self._close_code = code
        self._has_update.set()

    async def take_messages(self) -> list[str]:
        """Wait for messages, or return a heartbeat. Raises SubscriptionClosedError once closed."""
        with suppress(TimeoutError):
            async with asyncio.timeout(HEARTBEAT_INTERVAL_S):
                await self._has_update.wait()
        if self._close_code is not None:
            raise SubscriptionClosedError(self._close_code)
        messages = list(self._pending_messages)
        self._pending_messages.clear()
        self._has_update.clear()
        return messages or [HEARTBEAT_MESSAGE]
