from collections.abc import Mapping
from uuid import UUID

from pydantic import JsonValue

from shiftmark.core.services import PushSender


class LoggingPushSender:
    """Prints each push that `sender` has delivered."""

    def __init__(self, sender: PushSender) -> None:
        self._sender = sender

    async def send(
        self, member_id: UUID, title: str, body: str, data: Mapping[str, JsonValue]
    ) -> None:
        await self._sender.send(member_id, title, body, data)
        print(f"Push to member {member_id}: {title}: {body}", flush=True)
