import pytest

from tests.receipts.printed_text import read_lines

BODY_LINES = ("12 Wharf Road", "18/03/2027", "Tea | 4.00", "Cake | 5.00", "Total | 9.00")


def read_merchant(*header_lines):
    return read_lines(*header_lines, *BODY_LINES).merchant


@pytest.mark.parametrize(
    "first_line",
    [
        "TAX INVOICE",
        "*** Customer copy ***",
        "# 31802016",
        "Tel 555 0100",
        "PAID",
        "# Xq",
        "jo smith",
    ],
)
def test_line_that_is_no_name_is_skipped(first_line):
    assert read_merchant(first_line, "Blue Heron") == "Blue Heron"


@pytest.mark.parametrize(
    "printed",
    ["Welcome to Blue Heron", "** Blue Heron **", "Blue Heron #1042", "Blue Heron (728515-M)"],
)
def test_text_around_the_name_is_dropped(printed):
    assert read_merchant(printed) == "Blue Heron"


@pytest.mark.parametrize(
    ("lines", "expected"),
    [
        (("Blue Heron Hardware", "Trading Ltd"), "Blue Heron Hardware Trading Ltd"),
        (("Restaurante", "La Garza"), "Restaurante La Garza"),
        (("Stadtbäckerei", "Reiher"), "Stadtbäckerei Reiher"),
        (("Heron &", "Daughters"), "Heron & Daughters"),
        (("Heron (North", "Wales) Ltd"), "Heron (North Wales) Ltd"),
        (("# BLUE", "# HERON"), "BLUE HERON"),
    ],
)
def test_wrapped_name_is_joined(lines, expected):
    assert read_merchant(*lines) == expected


def test_slogan_is_not_joined_to_the_name():
    assert read_merchant("Blue Heron", "Fresh every morning") == "Blue Heron"


def test_slogan_that_names_a_trade_does_not_replace_the_name():
    assert read_merchant("Blue Heron", "Authentic Thai cuisine") == "Blue Heron"


def test_company_name_is_preferred_to_a_logo():
    assert read_merchant("# BHrn", "Blue Heron GmbH") == "Blue Heron GmbH"


def test_operator_below_the_address_does_not_replace_the_name():
    assert read_merchant("Blue Heron", "Calle Mayor 3", "Inversiones Norte S.L.") == "Blue Heron"


def test_name_without_supporting_evidence_is_unsure():
    assert "merchant" in read_lines("Blue Heron", "Total | 9.00").unsure_fields


def test_receipt_without_a_name_has_no_merchant():
    assert read_merchant() is None


def test_town_of_an_address_is_not_the_merchant():
    assert read_merchant("3 Mill Lane", "Northbridge") is None
