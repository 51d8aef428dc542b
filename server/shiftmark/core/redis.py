from collections.abc import Mapping

from pydantic import JsonValue
from pydantic_core import to_json
from redis.asyncio import Redis
from redis.asyncio.retry import Retry
from redis.backoff import NoBackoff

from shiftmark.core.settings import Settings

REDIS_TIMEOUT_S = 2


class RedisEventPublisher:
    """Publishes each event as JSON on the channel REDIS_KEY_PREFIX + `channel`."""

    def __init__(self, settings: Settings) -> None:
        self._key_prefix = settings.redis_key_prefix
        self._redis = Redis.from_url(
            settings.redis_url,
            socket_timeout=REDIS_TIMEOUT_S,
            socket_connect_timeout=REDIS_TIMEOUT_S,
            # One retry replaces a pooled connection that a Redis restart has closed.
            retry=Retry(NoBackoff(), retries=1),
        )

    async def publish(self, channel: str, event: Mapping[str, JsonValue]) -> None:
        await self._redis.publish(self._key_prefix + channel, to_json(event))
