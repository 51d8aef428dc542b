from datetime import datetime
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, RootModel

from shiftmark.core.schemas import Schema
from shiftmark.notifications.schemas import PushData


class Topic(StrEnum):
    """The data that a `change` event reports as changed."""

    SHIFTS = "shifts"
    APPROVALS = "approvals"
    REQUESTS = "requests"
    MEMBERS = "members"
    LIVE_POSITIONS = "live_positions"
    NOTIFICATIONS = "notifications"
    SITES = "sites"
    ORGANISATION = "organisation"


class SocketCredentials(Schema):
    token: str


class ReadyEvent(Schema):
    """Delivery has started or resumed. Earlier events are lost, so the client should refetch."""

    type: Literal["ready"]


class HeartbeatEvent(Schema):
    """Lets the client tell an idle connection from a dead one."""

    type: Literal["heartbeat"]


class ChangeEvent(Schema):
    """`own` is true for the recipient's own data, and false for the data that managers see."""

    type: Literal["change"]
    topic: Topic
    own: bool


class NotificationEvent(PushData):
    type: Literal["notification"]
    title: str
    body: str


class LivePositionEvent(Schema):
    type: Literal["live_position"]
    member_id: UUID
    lat: float
    lon: float
    at: datetime


Event = ReadyEvent | HeartbeatEvent | ChangeEvent | NotificationEvent | LivePositionEvent


class ServerEvent(RootModel[Annotated[Event, Field(discriminator="type")]]):
    """A message from the server on the `/events` WebSocket."""
