"""The interfaces to external systems. Each entry point chooses the implementations."""

import asyncio
from collections.abc import Awaitable, Mapping, Sequence
from dataclasses import dataclass, field
from typing import Protocol
from uuid import UUID

from obstore.store import ObjectStore
from pydantic import JsonValue
from sqlalchemy.ext.asyncio import AsyncEngine

from shiftmark.core.receipt_reader import ReceiptReader


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    text: str
    html: str


class MailSender(Protocol):
    async def send(self, mail: Mail) -> None: ...


class PushSender(Protocol):
    async def send(
        self, member_id: UUID, title: str, body: str, data: Mapping[str, JsonValue]
    ) -> None:
        """Deliver a notification. `data` identifies the notification and its subject."""


class EventPublisher(Protocol):
    def publish(self, channel: str, event: Mapping[str, JsonValue]) -> Awaitable[None]: ...


class JobQueue(Protocol):
    async def enqueue(self, name: str, arguments: Sequence[str], queue: str) -> None: ...


@dataclass(frozen=True, kw_only=True)
class Services:
    engine: AsyncEngine
    # Requests queue here for a connection of `engine`.
    checkout_lock: asyncio.Lock = field(default_factory=asyncio.Lock)
    mail_sender: MailSender
    push_sender: PushSender
    event_publisher: EventPublisher
    job_queue: JobQueue
    file_store: ObjectStore
    # None in an API process, which must not load the OCR models.
    receipt_reader: ReceiptReader | None = None
