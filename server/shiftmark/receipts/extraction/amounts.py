"""Finds the amounts of money on a receipt, each with the role that its label gives it."""

import re
from bisect import bisect_left, bisect_right
from collections.abc import Iterator, Sequence
from dataclasses import dataclass, replace
from decimal import Decimal

from babel.core import get_global
from price_parser import Price

from shiftmark.receipts.extraction.currency import ends_with_other_currency
from shiftmark.receipts.extraction.keywords import compile_keywords
from shiftmark.receipts.extraction.labels import SUM_ROLES, TOTAL_ROLES, Role, classify_label
from shiftmark.receipts.extraction.layout import Line

# An amount is not part of a longer number, a date, a time or a percentage.
AMOUNT_START = r"(?<!\d)(?<!\d[.,/:\-])"
AMOUNT_END = r"(?!\d|[.,/:\-]\d| ?%)"
# "1,234" and "1 234", but not the misread last letter of "Tota1 598,00"
GROUPED_DIGITS = r"(?<![a-z]{3})\d{1,3}(?:[.,' ]\d{3}){1,2}"
INTEGER_PART = rf"{AMOUNT_START}(?:{GROUPED_DIGITS}|\d{{1,7}})"
# "-.02"
OMITTED_ZERO = r"(?<=[ $\-])(?=\.\d)"
# "4 590 Ft", at the end of its line
WHOLE_AMOUNT = rf"{INTEGER_PART}(?:\.0)?{AMOUNT_END}(?=\D{{0,6}}$)"
# Rupees are often printed without a fraction: "Rs.37"
RUPEE_AMOUNT = rf"(?<=R[Ss][. ])\d{{1,5}}{AMOUNT_END}"

MISREAD_ZERO_PATTERN = re.compile(
    r"""
    O (?=[.,]\d\d)               # "1O.50"
    | (?<=\d[.,]) [OoU] (?=\d)   # "12.O5"
    | (?<=\d[.,]\d) [OoU] \b     # "12.5O"
    """,
    re.VERBOSE,
)
# "7€50" in France and "7'50" in Spain
LOCAL_SEPARATOR_PATTERN = re.compile(r"(?<=\d)[€'](?=\d\d(?![\d.,]))")
# The point of a total in large print is read as a hyphen, a colon or a gap: "Total 32-50"
MISREAD_POINT_PATTERN = re.compile(r"(?i)(total\W+\d{1,5})(?:[\-:·]| +)(\d\d)$")
# "Member -$", before an amount
TRAILING_MINUS_PATTERN = re.compile(r"(?<![\w\-])-[$£€]?$")
# A number that ends its column: "Qty 4  Total"
COLUMN_END_PATTERN = re.compile(r"\d {2}")
# A label, then only numbers: "Total  10.00  2.10  12.10"
TABLE_ROW_PATTERN = re.compile(r"\D+[\d., ]+")
# Four letters, so that a currency code is no word.
WORD_PATTERN = re.compile(r"[^\W\d_]{4}")
TIP_HEADING_PATTERN = compile_keywords(
    "suggested, suggestion, suggestions, tip guide, gratuity guide, quick guide, your convenience"
)


@dataclass(frozen=True)
class Amount:
    value: Decimal
    role: Role
    line_index: int


def find_amounts(lines: Sequence[Line], *, currency: str | None) -> list[Amount]:
    """Return the unsigned amounts of `lines` in reading order.

    Whole numbers are mostly quantities and codes. They count as amounts in a currency that is
    paid in whole units, such as yen or forints, and where the only total is a whole number.
    """
    fractions = get_global("currency_fractions")
    digit_count, _, cash_digit_count, _ = fractions.get(currency or "", fractions["DEFAULT"])
    fraction = rf"(?P<separator>[.,]) ?\d{{2,{max(digit_count, 2)}}}"
    decimal_pattern = f"(?:{INTEGER_PART}|{OMITTED_ZERO}){fraction}{AMOUNT_END}|{RUPEE_AMOUNT}"
    decimal_amounts = list(_match_lines(lines, decimal_pattern, currency))
    all_amounts = list(_match_lines(lines, f"{decimal_pattern}|{WHOLE_AMOUNT}", currency))

    largest_total = max(get_values(all_amounts, *TOTAL_ROLES), default=0)
    if not largest_total:
        return decimal_amounts
    if cash_digit_count == 0:
        return all_amounts
    has_decimal_total = any(get_values(decimal_amounts, *TOTAL_ROLES, Role.PAYMENT))
    # A whole number that is less than an item's price is a count, as in "Total (3)".
    is_count = any(largest_total < price for price in get_values(decimal_amounts, Role.ITEM))
    return decimal_amounts if has_decimal_total or is_count else all_amounts


def get_values(amounts: Sequence[Amount], *roles: Role) -> set[Decimal]:
    return {amount.value for amount in amounts if amount.role in roles}


def get_amounts_above(amount: Amount, amounts: Sequence[Amount]) -> Sequence[Amount]:
    """Return the amounts on the lines above `amount`. `amounts` must be in reading order."""
    return amounts[: bisect_left(amounts, amount.line_index, key=lambda each: each.line_index)]


def get_amounts_below(amount: Amount, amounts: Sequence[Amount]) -> Sequence[Amount]:
    """Return the amounts on the lines below `amount`. `amounts` must be in reading order."""
    return amounts[bisect_right(amounts, amount.line_index, key=lambda each: each.line_index) :]


def _match_lines(lines: Sequence[Line], pattern: str, currency: str | None) -> Iterator[Amount]:
    previous_label = ""
    has_amounts = is_below_tip_heading = False
    for line_index, line in enumerate(lines):
        amounts = list(_match_line(line, line_index, pattern, currency))
        if has_amounts and TIP_HEADING_PATTERN.search(line.normalised_text):
            is_below_tip_heading = True
        has_amounts |= bool(amounts)
        if "%" in line.text and (is_below_tip_heading or _is_tip_with_total(amounts)):
            continue
        if [each.role for each in amounts] == [Role.ITEM] and not WORD_PATTERN.search(line.text):
            # An amount alone on its line belongs to the label above it.
            yield replace(amounts[0], role=classify_label(previous_label))
        else:
            yield from _label_last_column(amounts, line)
        previous_label = "" if amounts else line.text


def _match_line(
    line: Line, line_index: int, pattern: str, currency: str | None
) -> Iterator[Amount]:
    text = _normalise_numbers(line.text)
    label_start = 0
    for match in re.finditer(pattern, text):
        price = Price.fromstring(re.sub("[' ]", "", match[0]), decimal_separator=match["separator"])
        label = text[label_start : match.start()]
        if ends_with_other_currency(label, currency):
            continue
        if price.amount is not None:
            yield Amount(price.amount, _find_role(label), line_index)
        label_start = match.end()


def _normalise_numbers(text: str) -> str:
    text = MISREAD_ZERO_PATTERN.sub("0", text)
    text = LOCAL_SEPARATOR_PATTERN.sub(",", text)
    return MISREAD_POINT_PATTERN.sub(r"\1.\2", text)


def _label_last_column(amounts: list[Amount], line: Line) -> list[Amount]:
    """Give a table row's label to its sum, as in "Total  10.00  2.10  12.10"."""
    match amounts:
        case [first, *middle, last] if (
            first.role in SUM_ROLES
            and last.value > first.value
            and TABLE_ROW_PATTERN.fullmatch(line.text)
        ):
            return [replace(first, role=Role.UNRELATED), *middle, replace(last, role=first.role)]
        case _:
            return amounts


def _find_role(preceding_text: str) -> Role:
    """Return the role of the nearest label: "Total" and not "Qty" in "Qty 4  Total"."""
    roles = map(classify_label, reversed(COLUMN_END_PATTERN.split(preceding_text)))
    default_role = Role.DISCOUNT if TRAILING_MINUS_PATTERN.search(preceding_text) else Role.ITEM
    return next((role for role in roles if role is not Role.ITEM), default_role)


def _is_tip_with_total(amounts: Sequence[Amount]) -> bool:
    """Return whether `amounts` are those of a line such as "18% Tip 7.20 Total 47.20"."""
    match [amount.role for amount in amounts]:
        case [Role.SURCHARGE, _, *_] | [Role.ITEM, Role.TOTAL]:
            return True
        case _:
            return False
