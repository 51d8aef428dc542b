import datetime
from decimal import Decimal
from uuid import UUID

from pydantic import Field

from shiftmark.core.receipt_reader import ReceiptField
from shiftmark.core.schemas import Schema
from shiftmark.files.schemas import FileKey
from shiftmark.receipts.models import ReadingStatus


class ReceiptReadingCreate(Schema):
    receipt_key: FileKey


class ReceiptReadingRead(Schema):
    id: UUID
    status: ReadingStatus = Field(validation_alias="current_status")
    merchant: str | None
    date: datetime.date | None
    total: Decimal | None
    currency: str | None
    confidence: float | None = Field(description="From 0 (nothing read) to 1 (all confirmed)")
    unsure_fields: list[ReceiptField] = Field(description="The fields that a person should check")
