"""Amounts as people type them. The app repeats the parser in src/lib/amounts.ts."""

import re
from decimal import Decimal

from babel.numbers import get_currency_precision

SPACING_PATTERN = re.compile(r"[\s\N{ARABIC THOUSANDS SEPARATOR}]")
# A comma or point groups thousands only when the other one follows as the decimal separator.
GROUP_SEPARATOR_PATTERN = re.compile(r",(?=\d{3}\.)|\.(?=\d{3},)")
DECIMAL_SEPARATOR_PATTERN = re.compile(r"[,\N{ARABIC COMMA}\N{ARABIC DECIMAL SEPARATOR}]")
# `\d` and `Decimal` both accept the digits of every script.
AMOUNT_PATTERN = re.compile(r"\d+\.?\d*|\.\d+")


def parse_amount(text: str) -> Decimal | None:
    """Return the value of `text`, or None when it is not an unsigned decimal number."""
    text = SPACING_PATTERN.sub("", text)
    text = GROUP_SEPARATOR_PATTERN.sub("", text)
    text = DECIMAL_SEPARATOR_PATTERN.sub(".", text)
    return Decimal(text) if AMOUNT_PATTERN.fullmatch(text) else None


def get_decimal_count(currency: str) -> int:
    """Return the number of decimals that an amount in `currency` is stored with."""
    # CLDR gives 0 for some currencies whose receipts can still show decimals, such as ALL.
    return max(2, get_currency_precision(currency))
