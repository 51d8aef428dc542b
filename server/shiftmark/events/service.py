"""Publishing events. These functions run no SQL, and their events leave after the commit."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.core.transactions import call_after_commit
from shiftmark.events.channels import (
    get_managers_channel,
    get_member_channel,
    get_organisation_channel,
)
from shiftmark.events.schemas import ChangeEvent, Event, Topic

ORGANISATION_WIDE_TOPICS = (Topic.SITES, Topic.ORGANISATION)


def publish_to_channel(session: AsyncSession, channel: str, event: Event) -> None:
    payload = event.model_dump(mode="json", by_alias=True)
    call_after_commit(session, lambda services: services.event_publisher.publish(channel, payload))


def publish_event(
    session: AsyncSession, *, topic: Topic, organisation_id: UUID, member_id: UUID | None = None
) -> None:
    """Tell the managers and `member_id` to refetch `topic`.

    A topic in ORGANISATION_WIDE_TOPICS reaches every member instead.
    """
    if topic in ORGANISATION_WIDE_TOPICS:
        event = ChangeEvent(type="change", topic=topic, own=True)
        publish_to_channel(session, get_organisation_channel(organisation_id), event)
        return
    event = ChangeEvent(type="change", topic=topic, own=False)
    publish_to_channel(session, get_managers_channel(organisation_id), event)
    if member_id is not None:
        publish_to_member(session, topic=topic, member_id=member_id)


def publish_to_member(session: AsyncSession, *, topic: Topic, member_id: UUID) -> None:
    event = ChangeEvent(type="change", topic=topic, own=True)
    publish_to_channel(session, get_member_channel(member_id), event)


def close_revoked_sockets(session: AsyncSession, *, organisation_id: UUID, member_id: UUID) -> None:
    """Close the sockets of `member_id` whose auth session, membership or role has ended.

    The hub checks a socket's access before every delivery, so an event is all that it takes.
    """
    publish_event(
        session, topic=Topic.MEMBERS, organisation_id=organisation_id, member_id=member_id
    )
