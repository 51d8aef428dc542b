"""Chooses the amount that was paid, by its labels and by the sums that agree with it."""

from collections import Counter
from collections.abc import Iterator, Mapping, Sequence
from dataclasses import replace
from decimal import Decimal
from itertools import chain

from shiftmark.receipts.extraction.amounts import (
    Amount,
    get_amounts_above,
    get_amounts_below,
    get_values,
)
from shiftmark.receipts.extraction.finding import Finding
from shiftmark.receipts.extraction.labels import PAYMENT_ROLES, SUM_ROLES, TOTAL_ROLES, Role
from shiftmark.receipts.extraction.sums import (
    compute_adjusted_sums,
    compute_item_sums,
    compute_net_payments,
    compute_tax_row_sums,
)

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

# The adjusted sums of each subtotal and total.
SumsByBase = Mapping[Amount, set[Decimal]]


def find_total(amounts: Sequence[Amount]) -> Finding[Decimal] | None:
    amounts = _relabel_totals(amounts)
    labelled_values = get_values(amounts, *WEIGHT_BY_ROLE)
    check_counts = _count_checks(amounts)
    candidates = {
        amount.value
        for amount in amounts
        if amount.value > 0 and (amount.value in labelled_values or check_counts[amount.value])
    }
    if not candidates:
        return _find_unlabelled_total(amounts)
    label_weights = _weigh_labels(amounts)
    weights = {each: label_weights[each] + CHECK_WEIGHT * check_counts[each] for each in candidates}
    # Of equal weights, the larger value wins.
    total = max(candidates, key=lambda value: (weights[value], value))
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


def _relabel_totals(amounts: Sequence[Amount]) -> list[Amount]:
    """Return `amounts` with Role.TOTAL for each total that is printed beside another label."""
    sums_by_base = {
        base: compute_adjusted_sums(base, amounts) for base in amounts if base.role in SUM_ROLES
    }
    return [
        replace(amount, role=Role.TOTAL)
        if _is_mislabelled_total(amount, amounts, sums_by_base)
        else amount
        for amount in amounts
    ]


def _is_mislabelled_total(
    amount: Amount, amounts: Sequence[Amount], sums_by_base: SumsByBase
) -> bool:
    earlier = get_amounts_above(amount, amounts)
    match amount.role:
        case Role.ROUNDING:
            return _is_rounded_sum(amount.value, earlier)
        case Role.CASH:
            return _is_cash_exact(amounts)
        case Role.TAX:
            return _is_total_beside_tax_label(amount.value, earlier, amounts)
        case Role.ITEM:
            return _is_adjusted_sum(amount.value, earlier, sums_by_base)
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


def _is_adjusted_sum(value: Decimal, earlier: Sequence[Amount], sums_by_base: SumsByBase) -> bool:
    """A total whose label is torn off or misread still equals a sum plus its adjustments."""
    bases = (base for base, sums in sums_by_base.items() if value in sums)
    # Only the adjustments that are printed above `value` count.
    return any(value in compute_adjusted_sums(base, earlier) for base in bases)


def _weigh_labels(amounts: Sequence[Amount]) -> Counter[Decimal]:
    """Return how strongly the labels suggest that each value is the total."""
    weights = Counter[Decimal]()
    for amount in amounts:
        weights[amount.value] = max(weights[amount.value], WEIGHT_BY_ROLE.get(amount.role, 0))
    for value in _find_partial_sums(amounts):
        weights[value] -= PARTIAL_SUM_PENALTY
    # A payment in whole units may be the banknote that was handed over.
    exact_payments = {value for value in get_values(amounts, Role.PAYMENT) if value % 1}
    if totals := get_values(amounts, *TOTAL_ROLES) | exact_payments:
        weights[max(totals)] += LARGEST_TOTAL_WEIGHT
    return weights


def _count_checks(amounts: Sequence[Amount]) -> Counter[Decimal]:
    """Return how many independent calculations on the receipt arrive at each value."""
    labelled_sums = get_values(amounts, *SUM_ROLES)
    has_change = any(get_values(amounts, Role.CHANGE))
    item_sums = compute_item_sums(amounts)
    return Counter(
        chain(
            compute_net_payments(amounts),
            () if has_change else labelled_sums & get_values(amounts, *PAYMENT_ROLES),
            {value for base in amounts for value in compute_adjusted_sums(base, amounts)},
            # The first running sum is only the first item, unless a label repeats it.
            labelled_sums.intersection(item_sums).union(item_sums[1:]),
            compute_tax_row_sums(amounts),
        )
    )


def _find_partial_sums(amounts: Sequence[Amount]) -> Iterator[Decimal]:
    """Yield each value that tax, a tip, a discount or rounding turns into a later total."""
    net_payments = compute_net_payments(amounts)
    last_amount_by_value = {each.value: each for each in amounts if each.role in WEIGHT_BY_ROLE}
    for value, amount in last_amount_by_value.items():
        sums = compute_adjusted_sums(amount, amounts)
        if not sums or value in net_payments:
            continue
        later_totals = get_values(get_amounts_below(amount, amounts), *TOTAL_ROLES, *PAYMENT_ROLES)
        if sums & later_totals or sums & net_payments:
            yield value
