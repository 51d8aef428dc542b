import datetime
from dataclasses import dataclass
from decimal import Decimal
from typing import Protocol


@dataclass(frozen=True)
class ReceiptFields:
    merchant: str | None = None
    date: datetime.date | None = None
    total: Decimal | None = None
    currency: str | None = None
    confidence: float = 0


class ReceiptReader(Protocol):
    def read(self, image: bytes) -> ReceiptFields: ...
