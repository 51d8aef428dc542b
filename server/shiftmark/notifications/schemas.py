from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from shiftmark.core.schemas import Schema
from shiftmark.notifications.models import DevicePlatform, NotificationKind, SubjectType

PRINTABLE_ASCII_PATTERN = r"^[!-~]+$"


class PushData(Schema):
    """What a device needs to show a push once and to open its subject."""

    id: UUID
    kind: NotificationKind
    subject_type: SubjectType
    subject_id: UUID
    created_at: datetime


class NotificationRead(PushData):
    title: str
    body: str
    muted: bool
    read_at: datetime | None


class UnreadCount(Schema):
    count: int


class DeviceTokenInput(Schema):
    platform: DevicePlatform
    token: Annotated[str, Field(max_length=1024, pattern=PRINTABLE_ASCII_PATTERN)]
