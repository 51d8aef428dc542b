"""The one Redis subscription of an API process."""

import asyncio

import structlog
from redis.asyncio.client import PubSub

from shiftmark.core.redis import create_redis_client
from shiftmark.core.settings import Settings
from shiftmark.events.hub import EventHub
from shiftmark.events.publisher import BATCH_ADAPTER, ChannelMessage, get_redis_channel

RECONNECT_DELAY_S = 1
# Limits the hub's access checks to five statements a second under any load.
DELIVERY_INTERVAL_S = 0.2

logger = structlog.get_logger()


async def relay_events(settings: Settings, hub: EventHub) -> None:
    """Pass events from Redis to `hub` until cancelled, and resubscribe after any failure."""
    while True:
        try:
            async with create_redis_client(settings) as redis, redis.pubsub() as pubsub:
                await pubsub.subscribe(get_redis_channel(settings))
                while True:
                    await _relay_available_messages(pubsub, hub)
                    await asyncio.sleep(DELIVERY_INTERVAL_S)
        except Exception as error:
            logger.warning("event_relay_interrupted", error_type=type(error).__name__)
            await asyncio.sleep(RECONNECT_DELAY_S)


async def _relay_available_messages(pubsub: PubSub, hub: EventHub) -> None:
    channel_messages: list[ChannelMessage] = []
    redis_message = await pubsub.get_message(timeout=None)
    while redis_message is not None:
        # redis-py also resubscribes by itself, and events can be lost each time.
        if redis_message["type"] == "subscribe":
            hub.announce_ready()
        else:
            channel_messages += BATCH_ADAPTER.validate_json(redis_message["data"])
        redis_message = await pubsub.get_message(timeout=0)
    await hub.deliver_messages(channel_messages)
