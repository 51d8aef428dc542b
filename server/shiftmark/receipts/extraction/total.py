"""Chooses the amount that was paid, by its labels and by the sums that agree with it."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import replace
from decimal import Decimal
from itertools import accumulate, chain, pairwise, takewhile

from shiftmark.receipts.extraction.amounts import Amount, get_values
from shiftmark.receipts.extraction.finding import Finding
from shiftmark.receipts.extraction.labels import PAYMENT_ROLES, SUM_ROLES, TOTAL_ROLES, Role

WEIGHT_BY_ROLE = {
    Role.AMOUNT_DUE: 5,
    Role.TOTAL: 4,
    Role.PAYMENT: 3,
    Role.SUBTOTAL: 1,
    Role.CASH: 1,
}
# For each calculation on the receipt that arrives at a value.
CHECK_WEIGHT = 2
# The totals of a category or of one tax rate are smaller than the whole.
LARGEST_TOTAL_WEIGHT = 2
PARTIAL_SUM_PENALTY = 6
MAX_ROUNDING = Decimal("0.5")
MAX_TAX_RATE = Decimal("0.3")
MAX_ADJUSTMENT_COUNT = 6


def find_total(amounts: Sequence[Amount]) -> Finding[Decimal] | None:
    amounts = [
        replace(amount, role=Role.TOTAL) if _is_mislabelled_total(amount, amounts) else amount
        for amount in amounts
    ]
    labelled_values = get_values(amounts, *WEIGHT_BY_ROLE)
    check_counts = _count_checks(amounts)
    candidates = {
        amount.value
        for amount in amounts
        if amount.value > 0 and (amount.value in labelled_values or check_counts[amount.value])
    }
    if not candidates:
        return _find_unlabelled_total(amounts)
    total = max(
        candidates,
        key=lambda value: (
            _weigh_labels(value, amounts) + CHECK_WEIGHT * check_counts[value],
            value,
        ),
    )
    evidence_count = (total in labelled_values) + check_counts[total]
    return Finding(total, is_confirmed=evidence_count > 1)


def has_sum_or_payment(amounts: Sequence[Amount]) -> bool:
    return any(amount.value > 0 and amount.role in WEIGHT_BY_ROLE for amount in amounts)


def _find_unlabelled_total(amounts: Sequence[Amount]) -> Finding[Decimal] | None:
    """Return the last amount, if it is the largest and is printed more than once."""
    values = [amount.value for amount in amounts]
    if values and 0 < values[-1] == max(values) and values.count(values[-1]) > 1:
        return Finding(values[-1], is_confirmed=False)
    return None


def _is_mislabelled_total(amount: Amount, amounts: Sequence[Amount]) -> bool:
    earlier = [each for each in amounts if each.line_index < amount.line_index]
    match amount.role:
        case Role.ROUNDING:
            return _is_rounded_sum(amount.value, earlier)
        case Role.CASH:
            return _is_cash_exact(amounts)
        case Role.TAX:
            return _is_total_beside_tax_label(amount.value, earlier, amounts)
        case Role.ITEM:
            return _is_adjusted_sum(amount.value, earlier)
        case _:
            return False


def _is_rounded_sum(value: Decimal, earlier: Sequence[Amount]) -> bool:
    """Some tills print the rounded total, and not the difference, beside "Rounding"."""
    sums = get_values(earlier, *SUM_ROLES)
    return value > MAX_ROUNDING and any(abs(each - value) <= MAX_ROUNDING for each in sums)


def _is_cash_exact(amounts: Sequence[Amount]) -> bool:
    """Without a total or change on the receipt, the cash is what was due."""
    return not get_values(amounts, *TOTAL_ROLES, Role.CHANGE)


def _is_total_beside_tax_label(
    value: Decimal, earlier: Sequence[Amount], amounts: Sequence[Amount]
) -> bool:
    """On a skewed photo, each amount is beside the label of the line above."""
    is_sum = len(earlier) > 1 and value == earlier[-2].value + earlier[-1].value
    return is_sum and value == max(each.value for each in amounts)


def _is_adjusted_sum(value: Decimal, earlier: Sequence[Amount]) -> bool:
    """A total whose label is torn off or misread still equals a sum plus its adjustments."""
    return any(value in _compute_adjusted_sums(base, earlier) for base in earlier)


def _weigh_labels(value: Decimal, amounts: Sequence[Amount]) -> int:
    label_score = max(WEIGHT_BY_ROLE.get(each.role, 0) for each in amounts if each.value == value)
    penalty = PARTIAL_SUM_PENALTY if _is_partial_sum(value, amounts) else 0
    # A payment in whole units may be the banknote that was handed over.
    exact_payments = {each for each in get_values(amounts, Role.PAYMENT) if each % 1}
    is_largest = value == max(get_values(amounts, *TOTAL_ROLES) | exact_payments, default=None)
    return label_score - penalty + LARGEST_TOTAL_WEIGHT * is_largest


def _count_checks(amounts: Sequence[Amount]) -> Counter[Decimal]:
    """Return how many independent calculations on the receipt arrive at each value."""
    labelled_sums = get_values(amounts, *SUM_ROLES)
    has_change = any(get_values(amounts, Role.CHANGE))
    item_sums = _compute_item_sums(amounts)
    return Counter(
        chain(
            _compute_net_payments(amounts),
            () if has_change else labelled_sums & get_values(amounts, *PAYMENT_ROLES),
            {value for base in amounts for value in _compute_adjusted_sums(base, amounts)},
            # The first running sum is only the first item, unless a label repeats it.
            labelled_sums.intersection(item_sums).union(item_sums[1:]),
            _compute_tax_row_sums(amounts),
        )
    )


def _is_partial_sum(value: Decimal, amounts: Sequence[Amount]) -> bool:
    """Return whether tax, a tip, a discount or rounding turns `value` into a later total."""
    last = next(
        (each for each in reversed(amounts) if each.value == value and each.role in WEIGHT_BY_ROLE),
        None,
    )
    if last is None or value in _compute_net_payments(amounts):
        return False
    later_amounts = [amount for amount in amounts if amount.line_index > last.line_index]
    final_values = get_values(later_amounts, *TOTAL_ROLES, *PAYMENT_ROLES)
    return not _compute_adjusted_sums(last, amounts).isdisjoint(
        final_values | _compute_net_payments(amounts)
    )


def _compute_net_payments(amounts: Sequence[Amount]) -> set[Decimal]:
    """Return what was tendered less the change, for all payments together and for each alone."""
    payments = get_values(amounts, *PAYMENT_ROLES)
    changes = get_values(amounts, Role.CHANGE)
    return {sum(payments) - change for change in changes} | {
        payment - change for payment in payments for change in changes if change
    }


def _compute_adjusted_sums(base: Amount, amounts: Sequence[Amount]) -> set[Decimal]:
    """Return what a subtotal or total can become through the adjustments printed below it."""
    if base.role not in SUM_ROLES or not base.value:
        return set()
    later_amounts = (amount for amount in amounts if amount.line_index > base.line_index)
    adjustments = takewhile(lambda amount: amount.role not in WEIGHT_BY_ROLE, later_amounts)
    sums = {base.value}
    for amount in list(adjustments)[:MAX_ADJUSTMENT_COUNT]:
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


def _compute_item_sums(amounts: Sequence[Amount]) -> list[Decimal]:
    """Return the running sums of the last amount of each line above the first total."""
    items = takewhile(lambda amount: amount.role not in SUM_ROLES, amounts)
    value_by_line = {
        item.line_index: -item.value if item.role is Role.DISCOUNT else item.value for item in items
    }
    return list(accumulate(value_by_line.values()))


def _compute_tax_row_sums(amounts: Sequence[Amount]) -> set[Decimal]:
    """Return net plus tax for each row of a tax table, where the two are adjacent columns."""
    return {
        left.value + right.value
        for left, right in pairwise(amounts)
        if left.line_index == right.line_index
        and 0 < min(left.value, right.value) <= max(left.value, right.value) * MAX_TAX_RATE
    }
