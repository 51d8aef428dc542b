import os

from redis import Redis

from dev.settings import DEFAULT_REDIS_URL

REDIS_URL = os.environ.get("REDIS_URL") or DEFAULT_REDIS_URL


def delete_redis_keys(settings):
    with Redis.from_url(settings.redis_url) as redis:
        for key in redis.scan_iter(f"{settings.redis_key_prefix}*"):
            redis.delete(key)
