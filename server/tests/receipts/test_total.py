from decimal import Decimal

import pytest

from tests.receipts.printed_text import read_lines


@pytest.mark.parametrize(
    "label",
    [
        "TOTAL",
        "Balance due",
        "Summe",
        "Gesamtbetrag",
        "zu zahlen",
        "Total TTC",
        "Net à payer",
        "Total (IVA incluido)",
        "TOTALE COMPLESSIVO",
        "Te betalen",
        "SUMA PLN",
        "Celkem",
        "Att betala",
        "YHTEENSÄ",
        "Total incl. 20% VAT",
        "Total (3 items)",
        "TOTAL FOR 3 ITEMS",
        "TOTALAMOUNT",
        "ΣΥΝΟΛΟ",
        "Due",
        "Rechnungssumme",
        "S U M M E",
        "Total T.T.C.",
    ],
)
def test_total_label_is_recognised(label):
    assert read_lines("Lunch | 99,00", f"{label} | 42,50").total == Decimal("42.50")


@pytest.mark.parametrize(
    "printed",
    [
        "1,234.50",
        "1.234,50",
        "1 234,50",
        "1'234.50",
        "1234,50 €",
        "$1234. 50",
        "1234.5O",
        "1234€50",
        "1234'50",
    ],
)
def test_number_format_is_parsed(printed):
    assert read_lines(f"Total | {printed}").total == Decimal("1234.50")


@pytest.mark.parametrize(
    ("line", "expected"),
    [
        ("合計 | ¥1,280", "1280"),
        ("ÖSSZESEN: | 4 590 Ft", "4590"),
        ("Celkem | 245,- Kč", "245"),
        ("Total | KWD 3.750", "3.750"),
    ],
)
def test_currency_without_two_fraction_digits_is_parsed(line, expected):
    assert read_lines(line).total == Decimal(expected)


def test_whole_total_is_kept_beside_a_converted_amount():
    assert read_lines("Összesen | 4 590 Ft", "Total EUR | 11,80").total == Decimal(4590)


def test_label_with_one_misread_letter_is_recognised():
    assert read_lines("T0TAL | 9.00").total == Decimal("9.00")


def test_amount_under_its_label_is_found():
    assert read_lines("Tea | 50.00", "TOTAL", "EUR 9.00").total == Decimal("9.00")


def test_subtotal_is_not_the_total():
    assert read_lines("Sub-total | 40.00", "Tax | 2.50", "Total | 42.50").total == Decimal("42.50")


def test_total_before_tax_is_not_the_total():
    assert read_lines("Total | 40.00", "Tax | 2.50", "Amount | 42.50").total == Decimal("42.50")


@pytest.mark.parametrize(
    "label",
    ["Total VAT", "Total savings", "Total qty", "Total excl. VAT", "Total H.T.", "Total base"],
)
def test_other_sum_is_not_the_total(label):
    assert read_lines("Total | 12.00", f"{label} | 20.00").total == Decimal("12.00")


def test_sum_row_of_a_tax_table_is_not_the_total():
    assert read_lines("Total | 10.60", "Total | 10.00 | 0.60").total == Decimal("10.60")


def test_tendered_cash_is_not_the_total():
    assert read_lines("Total | 7.60", "Total paid | 10.00").total == Decimal("7.60")


def test_cash_less_change_identifies_a_total_without_a_label():
    assert read_lines("L | 7.60", "Cash | 10.00", "Change | 2.40").total == Decimal("7.60")


def test_rounded_total_replaces_the_unrounded_one():
    fields = read_lines("Tea | 9.02", "Total | 9.02", "Rounding | -0.02", "Total | 9.00")

    assert fields.total == Decimal("9.00")


def test_rounded_total_may_carry_the_rounding_label():
    fields = read_lines("Total | 9.02", "Rounding adj | -.02", "Rounding | 9.00")

    assert fields.total == Decimal("9.00")


def test_discounted_total_replaces_the_full_price():
    fields = read_lines("Shirt | 50.00", "Total | 50.00", "Discount | -5.00", "Total | 45.00")

    assert fields.total == Decimal("45.00")


def test_paid_tip_is_included():
    assert read_lines("Amount | 40.00", "Tip | 6.00", "Total | 46.00").total == Decimal("46.00")


def test_suggested_tip_is_not_included():
    fields = read_lines("Total | 40.00", "18% Tip 7.20 Total 47.20", "20% Tip 8.00 Total 48.00")

    assert fields.total == Decimal("40.00")


def test_settled_balance_is_not_the_total():
    assert read_lines("Total | 80.00", "Visa | 80.00", "Balance due | 0.00").total == Decimal(80)


def test_part_of_a_split_payment_is_not_the_total():
    fields = read_lines("Total | 80.00", "Visa | 50.00", "Cash | 30.00", "Change | 0.00")

    assert fields.total == Decimal("80.00")


@pytest.mark.parametrize(
    "lines",
    [
        ("Tea | 4.00", "Cake | 5.00", "Total | 9.00"),
        ("Subtotal | 8.00", "Tax | 1.00", "Total | 9.00"),
        ("Total | 9.00", "Cash | 10.00", "Change | 1.00"),
        ("Total | 9.00", "Visa | 9.00"),
        ("Total | 9.00", "20% | 7.50 | 1.50"),
    ],
)
def test_total_that_agrees_with_another_sum_is_confirmed(lines):
    assert "total" not in read_lines(*lines).unsure_fields


def test_total_that_agrees_with_nothing_is_unsure():
    assert "total" in read_lines("Tea | 4.00", "Cake | 5.00", "Total | 8.00").unsure_fields


def test_tax_with_an_unknown_label_is_added():
    fields = read_lines("Steak | 50.00", "Food total | 50.00", "State | 4.13", "Total | 54.13")

    assert fields.total == Decimal("54.13")


def test_negative_amount_is_a_discount():
    fields = read_lines("Shirt | 50.00", "Total | 50.00", "Member | -5.00", "Total | 45.00")

    assert fields.total == Decimal("45.00")


def test_subtotal_plus_tax_identifies_a_total_with_a_torn_label():
    assert read_lines("Subtotal | 39.00", "Tax | 3.90", "al: | 42.90").total == Decimal("42.90")


def test_sum_of_the_items_identifies_a_total_without_a_label():
    fields = read_lines("18/03/2027", "Tea | 4.00", "Cake | 5.00", "Eat in | 9.00")

    assert fields.total == Decimal("9.00")


def test_total_without_a_label_is_unsure():
    fields = read_lines("18/03/2027", "Tea | 4.00", "Cake | 5.00", "Eat in | 9.00")

    assert "total" in fields.unsure_fields


def test_item_named_like_rounding_is_not_the_total():
    assert read_lines("Round steak | 13.00", "Tea | 4.00", "Cash | 17.00").total == Decimal(17)


def test_item_count_is_not_a_whole_total():
    assert read_lines("Paint | 49.80", "Total (3)", "Visa | 49.80").total == Decimal("49.80")


def test_suggested_tip_without_a_tip_label_is_not_included():
    assert read_lines("Total | 40.00", "18%: 7.20 Total 47.20").total == Decimal("40.00")


def test_total_below_a_tip_heading_is_not_the_total():
    fields = read_lines(
        "Total | 40.00", "Suggested gratuity", "18% | 7.20", "Total with 18% | 47.20"
    )

    assert fields.total == Decimal("40.00")


def test_request_for_suggestions_is_no_tip_heading():
    assert read_lines("Suggestions welcome", "Total incl. 20% VAT | 9.00").total == Decimal(9)


def test_total_of_a_table_row_is_its_last_column():
    assert read_lines("Summe | 55,43 | 9,64 | 65,07").total == Decimal("65.07")


def test_total_of_one_category_is_not_the_total():
    fields = read_lines("Cola | 4.90", "Steak | 60.00", "Drinks total | 4.90", "Total | 70.68")

    assert fields.total == Decimal("70.68")


def test_misread_last_letter_of_a_label_is_no_thousands_digit():
    assert read_lines("Tota1 598,00").total == Decimal("598.00")


def test_repeated_largest_amount_is_the_total_of_a_receipt_without_labels():
    fields = read_lines("18/03/2027", "Dosa | 85.00", "163.00", "Rs.163.00")

    assert fields.total == Decimal("163.00")


@pytest.mark.parametrize(
    "total_lines",
    [["Total in Euro | *22.80", "Total CHF | *20.50"], ["Total | € 22,80 CHF 20,50"]],
)
def test_amount_converted_to_another_currency_is_not_the_total(total_lines):
    assert read_lines("CHE-110.061.162 MWST", *total_lines).total == Decimal("20.50")


def test_pound_sign_misread_as_a_euro_sign_is_no_conversion():
    assert read_lines("London EC1A 4JQ", "Tea | £4.00", "Total | €9.00").total == Decimal("9.00")


def test_whole_rupees_are_an_amount():
    assert read_lines("Car | Toll fare:Rs.37", "Lane 15").total == Decimal(37)


@pytest.mark.parametrize("printed", ["Total | 32-50", "Total | 32 | 50"])
def test_misread_decimal_point_of_a_total_is_restored(printed):
    assert read_lines(printed).total == Decimal("32.50")


def test_cash_is_the_total_where_neither_a_total_nor_change_is_printed():
    assert read_lines("Subtotal | 138.00", "Cash | 145.00").total == Decimal("145.00")


def test_total_beside_the_tax_label_of_a_skewed_photo_is_found():
    fields = read_lines("79.50", "Subtotal | 6.76", "Tax | 86.26", "Total")

    assert fields.total == Decimal("86.26")
