from redis.asyncio import Redis
from redis.asyncio.retry import Retry
from redis.backoff import NoBackoff

from shiftmark.core.settings import Settings

REDIS_TIMEOUT_S = 2


def create_redis_client(settings: Settings) -> Redis:
    return Redis.from_url(
        settings.redis_url,
        socket_timeout=REDIS_TIMEOUT_S,
        socket_connect_timeout=REDIS_TIMEOUT_S,
        socket_keepalive=True,
        # One retry replaces a pooled connection that a Redis restart has closed.
        retry=Retry(NoBackoff(), retries=1),
    )
