import pytest

from shiftmark.events.subscriber import (
    MAX_PENDING_MESSAGE_COUNT,
    Subscriber,
    SubscriptionClosedError,
)


async def test_repeated_message_waits_once():
    subscriber = Subscriber(access=None, channels=[])

    for message in ["first", "second", "first"]:
        subscriber.add_message(message)

    assert await subscriber.take_messages() == ["first", "second"]


async def test_subscriber_that_falls_too_far_behind_is_closed():
    subscriber = Subscriber(access=None, channels=[])

    for index in range(MAX_PENDING_MESSAGE_COUNT + 1):
        subscriber.add_message(str(index))

    with pytest.raises(SubscriptionClosedError, match="TRY_AGAIN_LATER"):
        await subscriber.take_messages()
