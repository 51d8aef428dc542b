"""Finds the amounts of money on a receipt, each with the role that its label gives it."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from decimal import Decimal

from price_parser import Price

from shiftmark.receipts.extraction.labels import Role, classify_label
from shiftmark.receipts.extraction.layout import Line

# An amount is not part of a longer number, a date, a time or a percentage.
INTEGER_PART = r"(?<!\d)(?<!\d[.,/:\-])(?:\d{1,3}(?:[.,' ]\d{3}){1,2}|\d{1,7})"
AMOUNT_END = r"(?!\d|[.,/:\-]\d| ?%)"
WHOLE_AMOUNT_PATTERN = re.compile(rf"{INTEGER_PART}{AMOUNT_END}(?=\D{{0,6}}$)")
MISREAD_ZERO_PATTERN = re.compile(r"[Oo](?=[.,]\d\d)|(?<=\d[.,])[OoU](?=\d)|(?<=\d[.,]\d)[OoU]\b")
WORD_PATTERN = re.compile(r"[^\W\d_]{4}")


@dataclass(frozen=True)
class Amount:
    value: Decimal
    role: Role
    line_index: int


def find_amounts(lines: Sequence[Line], *, fraction_digits: int) -> list[Amount]:
    """Return the unsigned amounts of `lines` in reading order.

    Whole numbers count as amounts only when no total is printed with a fraction, as in yen or
    forints. Elsewhere they are quantities and codes.
    """
    fraction = rf"(?P<separator>[.,]) ?\d{{2,{max(fraction_digits, 2)}}}"
    amounts = list(_match_amounts(lines, re.compile(INTEGER_PART + fraction + AMOUNT_END)))
    if any(amount.role not in (Role.ITEM, Role.TAX, Role.SUBTOTAL) for amount in amounts):
        return amounts
    whole_amounts = list(_match_amounts(lines, WHOLE_AMOUNT_PATTERN))
    has_total = any(amount.role in (Role.TOTAL, Role.AMOUNT_DUE) for amount in whole_amounts)
    return whole_amounts if has_total else amounts


def _match_amounts(lines: Sequence[Line], pattern: re.Pattern[str]) -> Iterator[Amount]:
    previous_label = ""
    for line_index, line in enumerate(lines):
        text = MISREAD_ZERO_PATTERN.sub("0", line.text)
        matches = list(pattern.finditer(text))
        label_start = 0
        for match in matches:
            role = classify_label(text[label_start : match.start()])
            if role is Role.ITEM and len(matches) == 1 and not WORD_PATTERN.search(text):
                # An amount alone on its line belongs to the label above it.
                role = classify_label(previous_label)
            price = Price.fromstring(
                re.sub(r"[' ]", "", match[0]), decimal_separator=match.groupdict().get("separator")
            )
            if price.amount is not None:
                yield Amount(price.amount, role, line_index)
            label_start = match.end()
        previous_label = "" if matches else text
