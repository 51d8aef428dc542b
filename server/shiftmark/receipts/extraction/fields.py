from collections.abc import Sequence
from datetime import date

from shiftmark.core.receipt_reader import ReceiptField, ReceiptFields
from shiftmark.receipts.extraction.amounts import find_amounts
from shiftmark.receipts.extraction.country import find_country
from shiftmark.receipts.extraction.currency import find_currency
from shiftmark.receipts.extraction.dates import find_date
from shiftmark.receipts.extraction.layout import TextBox, group_lines
from shiftmark.receipts.extraction.merchant.selection import find_merchant
from shiftmark.receipts.extraction.total import find_total, has_sum_or_payment


def extract_fields(
    boxes: Sequence[TextBox], *, home_country: str | None, today: date
) -> ReceiptFields:
    """Return the fields of a receipt, or empty fields when `boxes` is some other text."""
    lines = group_lines(boxes)
    country = find_country(lines, home_country=home_country)
    currency = find_currency(lines, country=country, today=today)
    amounts = find_amounts(lines, currency=currency.value if currency else None)
    purchase_date = find_date(lines, country=country, currency=currency, today=today)
    if not has_sum_or_payment(amounts) and not (amounts and purchase_date):
        return ReceiptFields()

    total = find_total(amounts)
    merchant = find_merchant(lines, country=country.value if country else None)
    findings = zip(ReceiptField, (merchant, purchase_date, total, currency), strict=True)
    return ReceiptFields(
        merchant=merchant.value if merchant else None,
        date=purchase_date.value if purchase_date else None,
        total=total.value if total else None,
        currency=currency.value if currency else None,
        unsure_fields=tuple(
            field for field, finding in findings if finding and not finding.is_confirmed
        ),
    )
