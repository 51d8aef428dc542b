from datetime import date
from decimal import Decimal
from typing import Annotated, Literal

from pydantic import BeforeValidator, Field, WithJsonSchema

from shiftmark.core.field_messages import FieldError
from shiftmark.core.schemas import BoundedDate, Schema, ShortText, UpdateSchema
from shiftmark.core.translation import translate
from shiftmark.expenses.amounts import parse_amount
from shiftmark.expenses.models import MAX_TOTAL, ExpenseCategory
from shiftmark.files.schemas import FileKey, FileRead
from shiftmark.reference.schemas import CurrencyCode
from shiftmark.requests.models import RequestKind
from shiftmark.requests.schemas import RequestCreate, RequestRead

MAX_AMOUNT_LENGTH = 32


def _parse_total(value: object) -> Decimal:
    text = str(value)
    total = parse_amount(text) if len(text) <= MAX_AMOUNT_LENGTH else None
    if total is None or not 0 < total <= MAX_TOTAL:
        raise FieldError(translate("Enter an amount above 0 and no more than 10,000."))
    return total


ExpenseTotal = Annotated[
    Decimal,
    BeforeValidator(_parse_total),
    WithJsonSchema({"type": "string", "maxLength": MAX_AMOUNT_LENGTH, "examples": ["42.50"]}),
]
Confidence = Annotated[float, Field(ge=0, le=1)]


class ExpenseCreate(RequestCreate):
    receipt_key: FileKey
    merchant: ShortText
    spent_on: BoundedDate
    total: ExpenseTotal
    currency: CurrencyCode
    category: ExpenseCategory
    ocr_confidence: Confidence | None = None


class ExpenseUpdate(UpdateSchema):
    nullable_fields = frozenset({"ocr_confidence"})

    receipt_key: FileKey | None = None
    merchant: ShortText | None = None
    spent_on: BoundedDate | None = None
    total: ExpenseTotal | None = None
    currency: CurrencyCode | None = None
    category: ExpenseCategory | None = None
    ocr_confidence: Confidence | None = None


class ExpenseRead(RequestRead):
    kind: Literal[RequestKind.EXPENSE]
    receipt_key: str
    receipt: FileRead
    merchant: str
    spent_on: date
    total: Decimal
    currency: str
    category: ExpenseCategory
    ocr_confidence: float | None


class CurrencyTotal(Schema):
    currency: str
    total: Decimal


class ExpenseTotalsRead(Schema):
    pending: list[CurrencyTotal]
    approved_this_month: list[CurrencyTotal]
