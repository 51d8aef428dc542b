from collections import defaultdict
from collections.abc import Iterable, Iterator
from contextlib import contextmanager

from shiftmark.core.services import Services
from shiftmark.core.transactions import open_transaction
from shiftmark.events.access import fetch_current_access
from shiftmark.events.channels import get_member_channel
from shiftmark.events.publisher import ChannelMessage
from shiftmark.events.schemas import ReadyEvent
from shiftmark.events.subscriber import CloseCode, Subscriber, SubscriptionClosedError

MAX_SOCKETS_PER_MEMBER = 100
READY_MESSAGE = ReadyEvent(type="ready").model_dump_json()


class EventHub:
    """Routes messages to the sockets of one API process."""

    def __init__(self, services: Services) -> None:
        self._services = services
        self._subscribers_by_channel: dict[str, set[Subscriber]] = {}

    @contextmanager
    def register_subscriber(self, subscriber: Subscriber) -> Iterator[None]:
        member_channel = get_member_channel(subscriber.access.member_id)
        if len(self._subscribers_by_channel.get(member_channel, ())) >= MAX_SOCKETS_PER_MEMBER:
            raise SubscriptionClosedError(CloseCode.TRY_AGAIN_LATER)
        for channel in subscriber.channels:
            self._subscribers_by_channel.setdefault(channel, set()).add(subscriber)
        subscriber.add_message(READY_MESSAGE)
        try:
            yield
        finally:
            for channel in subscriber.channels:
                self._subscribers_by_channel[channel].remove(subscriber)
                if not self._subscribers_by_channel[channel]:
                    del self._subscribers_by_channel[channel]

    def announce_ready(self) -> None:
        for subscriber in set().union(*self._subscribers_by_channel.values()):
            subscriber.add_message(READY_MESSAGE)

    async def deliver_messages(self, channel_messages: Iterable[ChannelMessage]) -> None:
        """Queue each message for the subscribers of its channel, and close those without access.

        Access is read from PostgreSQL for each delivery. A revocation that depended on an event
        of its own would fail whenever Redis lost that event.
        """
        messages_by_subscriber: dict[Subscriber, list[str]] = defaultdict(list)
        for channel, message in dict.fromkeys(channel_messages):
            for subscriber in self._subscribers_by_channel.get(channel, ()):
                messages_by_subscriber[subscriber].append(message)
        if not messages_by_subscriber:
            return
        async with open_transaction(self._services) as session:
            current_access = await fetch_current_access(session, messages_by_subscriber)
        for subscriber, messages in messages_by_subscriber.items():
            if subscriber.access not in current_access:
                subscriber.close(CloseCode.ACCESS_ENDED)
                continue
            for message in messages:
                subscriber.add_message(message)
