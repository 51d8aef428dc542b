"""Chooses the amount that was paid, by its labels and by the sums that agree with it."""

from collections.abc import Sequence
from dataclasses import replace
from decimal import Decimal
from itertools import accumulate, pairwise, takewhile

from shiftmark.receipts.extraction.amounts import Amount
from shiftmark.receipts.extraction.finding import Finding
from shiftmark.receipts.extraction.labels import Role

SCORE_BY_ROLE = {
    Role.AMOUNT_DUE: 5,
    Role.TOTAL: 4,
    Role.PAYMENT: 3,
    Role.SUBTOTAL: 1,
    Role.CASH: 1,
}
CHECK_SCORE = 2
PARTIAL_SUM_PENALTY = 6
MAX_ROUNDING = Decimal("0.5")
MAX_TAX_RATE = Decimal("0.3")
MAX_ADJUSTMENT_COUNT = 6

TOTAL_ROLES = (Role.AMOUNT_DUE, Role.TOTAL)
PAYMENT_ROLES = (Role.CASH, Role.PAYMENT)


def find_total(amounts: Sequence[Amount]) -> Finding[Decimal] | None:
    amounts = [_relabel_rounded_total(amount) for amount in amounts]
    net_payments = _compute_net_payments(amounts)
    candidates = {
        amount.value
        for amount in amounts
        if amount.value > 0 and (amount.role in SCORE_BY_ROLE or amount.value in net_payments)
    }
    if not candidates:
        return None
    total = max(candidates, key=lambda value: (_score_candidate(value, amounts), value))
    return Finding(total, is_confirmed=_count_checks(total, amounts) > 0)


def _relabel_rounded_total(amount: Amount) -> Amount:
    """Some tills print the rounded total, and not the difference, beside "Rounding"."""
    is_total = amount.role is Role.ROUNDING and amount.value > MAX_ROUNDING
    return replace(amount, role=Role.TOTAL) if is_total else amount


def _score_candidate(value: Decimal, amounts: Sequence[Amount]) -> int:
    label_score = max(SCORE_BY_ROLE.get(each.role, 0) for each in amounts if each.value == value)
    penalty = PARTIAL_SUM_PENALTY if _is_partial_sum(value, amounts) else 0
    return label_score + CHECK_SCORE * _count_checks(value, amounts) - penalty


def _count_checks(value: Decimal, amounts: Sequence[Amount]) -> int:
    """Return how many independent calculations on the receipt arrive at `value`."""
    is_labelled_sum = value in _get_values(amounts, *TOTAL_ROLES, Role.SUBTOTAL)
    has_change = any(_get_values(amounts, Role.CHANGE))
    return sum(
        (
            value in _compute_net_payments(amounts),
            is_labelled_sum and not has_change and value in _get_values(amounts, *PAYMENT_ROLES),
            any(value in _compute_adjusted_sums(base, amounts) for base in amounts),
            is_labelled_sum and value in _compute_item_sums(amounts),
            value in _compute_tax_row_sums(amounts),
        )
    )


def _is_partial_sum(value: Decimal, amounts: Sequence[Amount]) -> bool:
    """Return whether tax, a tip, a discount or rounding turns `value` into a later total."""
    last = next(
        (each for each in reversed(amounts) if each.value == value and each.role in SCORE_BY_ROLE),
        None,
    )
    if last is None or value in _compute_net_payments(amounts):
        return False
    later_amounts = [amount for amount in amounts if amount.line_index > last.line_index]
    final_values = _get_values(later_amounts, *TOTAL_ROLES, *PAYMENT_ROLES)
    return not _compute_adjusted_sums(last, amounts).isdisjoint(
        final_values | _compute_net_payments(amounts)
    )


def _compute_net_payments(amounts: Sequence[Amount]) -> set[Decimal]:
    """Return what was tendered less the change, for all payments together and for each alone."""
    payments = _get_values(amounts, *PAYMENT_ROLES)
    changes = _get_values(amounts, Role.CHANGE)
    return {sum(payments) - change for change in changes} | {
        payment - change for payment in payments for change in changes if change
    }


def _compute_adjusted_sums(base: Amount, amounts: Sequence[Amount]) -> set[Decimal]:
    """Return what a subtotal or total can become through the adjustments printed below it."""
    if base.role not in (*TOTAL_ROLES, Role.SUBTOTAL) or not base.value:
        return set()
    later_amounts = (amount for amount in amounts if amount.line_index > base.line_index)
    adjustments = takewhile(lambda amount: amount.role not in SCORE_BY_ROLE, later_amounts)
    sums = {base.value}
    for amount in list(adjustments)[:MAX_ADJUSTMENT_COUNT]:
        # Each adjustment is optional: a printed tax or discount may be in `base` already.
        sums |= {value + change for value in sums for change in _get_signed_values(amount)}
    return sums - {base.value}


def _get_signed_values(adjustment: Amount) -> tuple[Decimal, ...]:
    match adjustment.role:
        case Role.TAX | Role.SURCHARGE:
            return (adjustment.value,)
        case Role.DISCOUNT:
            return (-adjustment.value,)
        case Role.ROUNDING:
            # OCR often loses a minus sign.
            return (adjustment.value, -adjustment.value)
        case _:
            return ()


def _compute_item_sums(amounts: Sequence[Amount]) -> set[Decimal]:
    """Return the running sums of the last amount of each line above the first total."""
    items = takewhile(lambda amount: amount.role not in (*TOTAL_ROLES, Role.SUBTOTAL), amounts)
    value_by_line = {
        item.line_index: -item.value if item.role is Role.DISCOUNT else item.value for item in items
    }
    return set(accumulate(value_by_line.values()))


def _compute_tax_row_sums(amounts: Sequence[Amount]) -> set[Decimal]:
    """Return net plus tax for each row of a tax table, where the two are adjacent columns."""
    return {
        left.value + right.value
        for left, right in pairwise(amounts)
        if left.line_index == right.line_index
        and 0 < min(left.value, right.value) <= max(left.value, right.value) * MAX_TAX_RATE
    }


def _get_values(amounts: Sequence[Amount], *roles: Role) -> set[Decimal]:
    return {amount.value for amount in amounts if amount.role in roles}
