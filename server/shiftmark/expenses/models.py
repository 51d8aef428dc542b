from datetime import date
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column, relationship

from shiftmark.files.models import StoredFile
from shiftmark.requests.models import Request, RequestKind

MAX_TOTAL = 10_000


class ExpenseCategory(StrEnum):
    TRAVEL = "travel"
    MEALS = "meals"
    SUPPLIES = "supplies"
    OTHER = "other"


class Expense(Request):
    __tablename__ = "expenses"
    __table_args__ = (CheckConstraint(f"total > 0 AND total <= {MAX_TOTAL}", name="total"),)
    __mapper_args__ = {"polymorphic_identity": RequestKind.EXPENSE}  # noqa: RUF012

    id: Mapped[UUID] = mapped_column(
        ForeignKey("requests.id", ondelete="CASCADE"), primary_key=True
    )
    receipt_key: Mapped[str] = mapped_column(ForeignKey("files.key"), index=True)
    merchant: Mapped[str]
    spent_on: Mapped[date] = mapped_column(index=True)
    # NUMERIC without a scale keeps the decimals that it is given: two, or three for KWD.
    total: Mapped[Decimal]
    currency: Mapped[str] = mapped_column(String(3))
    category: Mapped[ExpenseCategory]
    ocr_confidence: Mapped[float | None]

    receipt: Mapped[StoredFile] = relationship(lazy="joined")

    @property
    def subject_date(self) -> date:
        return self.spent_on
