from collections.abc import Mapping
from uuid import UUID

from pydantic import JsonValue

from shiftmark.core.services import EventPublisher
from shiftmark.events.channels import get_member_channel


class SocketPushSender:
    """Delivers a push on the member's WebSocket."""

    def __init__(self, event_publisher: EventPublisher) -> None:
        self._event_publisher = event_publisher

    async def send(
        self, member_id: UUID, title: str, body: str, data: Mapping[str, JsonValue]
    ) -> None:
        event = {"type": "notification", "title": title, "body": body, **data}
        await self._event_publisher.publish(get_member_channel(member_id), event)
