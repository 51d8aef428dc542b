"""The interface between receipt readings and an OCR engine."""

import datetime
from dataclasses import dataclass
from decimal import Decimal
from enum import StrEnum
from typing import Protocol


class ReceiptField(StrEnum):
    MERCHANT = "merchant"
    DATE = "date"
    TOTAL = "total"
    CURRENCY = "currency"


@dataclass(frozen=True)
class ReceiptFields:
    """What was read from a receipt. A field that could not be read is None."""

    merchant: str | None = None
    date: datetime.date | None = None
    total: Decimal | None = None
    currency: str | None = None
    unsure_fields: tuple[ReceiptField, ...] = ()

    @property
    def confidence(self) -> float:
        """The mean over the fields of 1 when confirmed, 0.5 when unsure and 0 when empty."""
        read_count = sum(getattr(self, field) is not None for field in ReceiptField)
        return (read_count - len(self.unsure_fields) / 2) / len(ReceiptField)


class ReceiptReader(Protocol):
    def read_receipt(self, image: bytes, *, home_country: str | None) -> ReceiptFields:
        """Read `image`. `home_country` only settles what the receipt leaves ambiguous."""
        ...
