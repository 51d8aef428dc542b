import datetime
from decimal import Decimal
from enum import StrEnum

from sqlalchemy import ForeignKey, String, Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from shiftmark.core.database import Entity


class ReadingStatus(StrEnum):
    PENDING = "pending"
    DONE = "done"
    FAILED = "failed"


class ReceiptReading(Entity):
    """The fields read from one uploaded receipt. It is deleted with its file."""

    __tablename__ = "receipt_readings"

    receipt_key: Mapped[str] = mapped_column(
        ForeignKey("files.key", ondelete="CASCADE"), unique=True
    )
    status: Mapped[ReadingStatus]
    # A reading that is still pending at this time has failed: its job was lost or is too late.
    deadline_at: Mapped[datetime.datetime]
    merchant: Mapped[str | None]
    date: Mapped[datetime.date | None]
    total: Mapped[Decimal | None]
    currency: Mapped[str | None] = mapped_column(String(3))
    confidence: Mapped[float | None]
    unsure_fields: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)

    @property
    def current_status(self) -> ReadingStatus:
        is_overdue = self.deadline_at < datetime.datetime.now(datetime.UTC)
        if self.status is ReadingStatus.PENDING and is_overdue:
            return ReadingStatus.FAILED
        return self.status
