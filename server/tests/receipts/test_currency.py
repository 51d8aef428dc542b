import pytest

from tests.receipts.printed_text import read_lines


@pytest.mark.parametrize(
    ("printed", "expected"),
    [
        ("£9.00", "GBP"),
        ("CHF 9.00", "CHF"),
        ("Fr. 9.00", "CHF"),
        ("9,00 TL", "TRY"),
        ("9,00 zł", "PLN"),
        ("9,00 Kč", "CZK"),
        ("RM9.00", "MYR"),
        ("R$ 9,00", "BRL"),
        ("9.00 AED", "AED"),
        ("$9.00", "USD"),
    ],
)
def test_printed_currency_overrides_the_home_country(printed, expected):
    assert read_lines(f"Total | {printed}", home_country="ES").currency == expected


@pytest.mark.parametrize(
    ("printed", "home_country", "expected"), [("$9.00", "CA", "CAD"), ("9,00 kr", "NO", "NOK")]
)
def test_home_country_settles_a_shared_symbol(printed, home_country, expected):
    assert read_lines(f"Total | {printed}", home_country=home_country).currency == expected


def test_code_settles_a_shared_symbol():
    fields = read_lines("Tea | $9.00", "Total | $9.00", "Visa | CAD 9.00", home_country="US")

    assert fields.currency == "CAD"


def test_code_overrides_a_clue_that_two_countries_share():
    fields = read_lines("(416) 555-0188", "Total | $9.00", "Visa | CAD 9.00", home_country="US")

    assert fields.currency == "CAD"


def test_country_on_the_receipt_settles_a_shared_symbol():
    assert read_lines("ABN 12 345 678", "Total | $9.00", home_country="US").currency == "AUD"


@pytest.mark.parametrize(
    ("clue", "expected"),
    [
        ("Tel. +41 33 555 01 00", "CHF"),
        ("www.example.co.uk", "GBP"),
        ("London EC1A 4JQ", "GBP"),
        ("Austin, TX 78701", "USD"),
        ("DIC CZ12345678", "CZK"),
        ("MVA 25%", "NOK"),
        ("VAT No. 123 4567 89", "GBP"),
        ("617.555.0188", "USD"),
        ("Gallons 10", "USD"),
    ],
)
def test_country_on_the_receipt_gives_an_unprinted_currency(clue, expected):
    assert read_lines(clue, "Total | 9.00", home_country="ES").currency == expected


def test_converted_amount_does_not_change_the_currency():
    assert read_lines("Total | CHF 54.50", "Entspricht | 50.10 EUR").currency == "CHF"


def test_item_named_like_a_currency_code_is_ignored():
    assert read_lines("BLUE PEN 2.00", "Total | 2.00", home_country="ES").currency == "EUR"


def test_currency_from_the_home_country_alone_is_unsure():
    assert "currency" in read_lines("Total | 9.00", home_country="ES").unsure_fields


def test_currency_is_empty_without_any_clue():
    assert read_lines("Total | 9.00", home_country=None).currency is None


def test_plain_tax_line_suggests_dollars_to_a_european_organisation():
    assert read_lines("Tax | 1.00", "Total | 9.00", home_country="ES").currency == "USD"


def test_plain_tax_line_keeps_the_home_currency_outside_europe():
    assert read_lines("Tax | 1.00", "Total | 9.00", home_country="EG").currency == "EGP"


def test_currency_from_a_plain_tax_line_is_unsure():
    assert "currency" in read_lines("Tax | 1.00", "Total | 9.00").unsure_fields


@pytest.mark.parametrize(
    ("address", "expected"),
    [("Auckland, 0632", "NZD"), ("Sheung Wan, Hong Kong", "HKD"), ("CH-8400 Winterthur", "CHF")],
)
def test_address_gives_the_currency_of_a_purchase_abroad(address, expected):
    assert read_lines("Blue Heron", address, "Total | 9.00", home_country="ES").currency == expected


def test_city_in_the_name_is_no_purchase_abroad():
    assert read_lines("Cafe London", "Total | 9.00", home_country="ES").currency == "EUR"


def test_telephone_number_after_tl_is_no_amount_in_lira():
    assert read_lines("Total | 9.00", "CIF A28581882 TL986417000").currency == "EUR"
