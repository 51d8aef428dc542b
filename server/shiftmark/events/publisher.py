import asyncio
from collections.abc import Mapping

from pydantic import JsonValue, TypeAdapter
from pydantic_core import to_json

from shiftmark.core.redis import create_redis_client
from shiftmark.core.settings import Settings

BATCH_INTERVAL_S = 0.05

# A channel and an event as JSON text. One Redis message holds a list of them.
ChannelMessage = tuple[str, str]
BATCH_ADAPTER = TypeAdapter(list[ChannelMessage])


def get_redis_channel(settings: Settings) -> str:
    return f"{settings.redis_key_prefix}events"


class RedisEventPublisher:
    """Sends the events of each BATCH_INTERVAL_S in one Redis command, however many there are."""

    def __init__(self, settings: Settings) -> None:
        self._redis = create_redis_client(settings)
        self._redis_channel = get_redis_channel(settings)
        self._batch: list[ChannelMessage] = []
        self._batch_task: asyncio.Task[None] | None = None

    def publish(self, channel: str, event: Mapping[str, JsonValue]) -> asyncio.Future[None]:
        """The future completes once Redis has accepted the event, or fails with RedisError."""
        self._batch.append((channel, to_json(event).decode()))
        if self._batch_task is None:
            self._batch_task = asyncio.create_task(self._send_batch())
        # The task is shared, so one caller's cancellation must not reach it.
        return asyncio.shield(self._batch_task)

    async def _send_batch(self) -> None:
        await asyncio.sleep(BATCH_INTERVAL_S)
        batch, self._batch, self._batch_task = self._batch, [], None
        await self._redis.publish(self._redis_channel, BATCH_ADAPTER.dump_json(batch))
