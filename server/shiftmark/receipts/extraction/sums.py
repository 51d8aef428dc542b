"""The calculations by which a receipt's other amounts arrive at its total."""

from collections.abc import Sequence
from decimal import Decimal
from itertools import accumulate, pairwise, takewhile

from shiftmark.receipts.extraction.amounts import Amount, get_amounts_below, get_values
from shiftmark.receipts.extraction.labels import PAYMENT_ROLES, SUM_ROLES, Role

MAX_TAX_RATE = Decimal("0.3")
# The number of adjusted sums is exponential in this.
MAX_ADJUSTMENT_COUNT = 6


def compute_net_payments(amounts: Sequence[Amount]) -> set[Decimal]:
    """Return what was tendered less the change, for all payments together and for each alone."""
    payments = get_values(amounts, *PAYMENT_ROLES)
    changes = get_values(amounts, Role.CHANGE)
    return {sum(payments) - change for change in changes} | {
        payment - change for payment in payments for change in changes if change
    }


def compute_adjusted_sums(base: Amount, amounts: Sequence[Amount]) -> set[Decimal]:
    """Return what a subtotal or total can become through the adjustments printed below it."""
    if base.role not in SUM_ROLES or not base.value:
        return set()
    next_amounts = get_amounts_below(base, amounts)[:MAX_ADJUSTMENT_COUNT]
    adjustments = takewhile(lambda each: each.role not in SUM_ROLES + PAYMENT_ROLES, next_amounts)
    sums = {base.value}
    for amount in adjustments:
        # Each adjustment is optional: a printed tax or discount may be in `base` already.
        sums |= {value + change for value in sums for change in _get_signed_values(amount, base)}
    return sums - {base.value}


def _get_signed_values(adjustment: Amount, base: Amount) -> tuple[Decimal, ...]:
    match adjustment.role:
        case Role.TAX | Role.SURCHARGE:
            return (adjustment.value,)
        case Role.ITEM if adjustment.value <= base.value * MAX_TAX_RATE:
            # A tax or fee whose label is unknown or misread.
            return (adjustment.value,)
        case Role.DISCOUNT:
            return (-adjustment.value,)
        case Role.ROUNDING:
            # OCR often loses a minus sign.
            return (adjustment.value, -adjustment.value)
        case _:
            return ()


def compute_item_sums(amounts: Sequence[Amount]) -> list[Decimal]:
    """Return the running sums of the last amount of each line above the first total."""
    items = takewhile(lambda amount: amount.role not in SUM_ROLES, amounts)
    value_by_line = {
        item.line_index: -item.value if item.role is Role.DISCOUNT else item.value for item in items
    }
    return list(accumulate(value_by_line.values()))


def compute_tax_row_sums(amounts: Sequence[Amount]) -> set[Decimal]:
    """Return net plus tax for each row of a tax table, where the two are adjacent columns."""
    return {
        left.value + right.value
        for left, right in pairwise(amounts)
        if left.line_index == right.line_index
        and 0 < min(left.value, right.value) <= max(left.value, right.value) * MAX_TAX_RATE
    }
