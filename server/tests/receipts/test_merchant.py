from string import ascii_uppercase

import pytest

from shiftmark.receipts.extraction.layout import TextBox, group_lines
from shiftmark.receipts.extraction.merchant.selection import (
    CONFIRMING_EVIDENCE,
    WEIGHT_BY_EVIDENCE,
    collect_evidence,
)
from tests.receipts.printed_text import build_boxes, read_boxes, read_lines

BODY_LINES = ("12 Wharf Road", "18/03/2027", "Tea | 4.00", "Cake | 5.00", "Total | 9.00")


def read_merchant(*header_lines):
    return read_lines(*header_lines, *BODY_LINES).merchant


def collect_candidates(*lines):
    return collect_evidence(group_lines(build_boxes(*lines)), country="ES")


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
        "TAX INV0ICE",
        "R E C E I P T",
        "Table 12",
        "Store 613",
        "Buy one get one free",
        "Qty Amt Inc. Tax",
        "# PLRCHASE",
        "CARTE BANCAIRE EMV",
        "RE-PRINT",
        "# JUSTIFICATIF",
        "* VENTE *",
    ],
)
def test_line_that_is_no_name_is_skipped(first_line):
    assert read_merchant(first_line, "Blue Heron") == "Blue Heron"


@pytest.mark.parametrize(
    "printed",
    [
        "Welcome to Blue Heron",
        "** Blue Heron **",
        "Blue Heron #1042",
        "Blue Heron (728515-M)",
        "Blue Heron | 31802016",
        "Blue Heron 617-555-0188",
        "Blue Heron Tel. 0107670800",
        "Blue Heron winkel 1007",
        "Blue Heron - 1987",
    ],
)
def test_text_around_the_name_is_dropped(printed):
    assert read_merchant(printed) == "Blue Heron"


@pytest.mark.parametrize(
    ("lines", "expected"),
    [
        (("Blue Heron Hardware", "Trading Ltd"), "Blue Heron Hardware Trading Ltd"),
        (("Restaurante", "La Garza"), "Restaurante La Garza"),
        (("Stadtbäckerei", "Reiher"), "Stadtbäckerei Reiher"),
        (("Heron Wines", "and Delicatessen"), "Heron Wines and Delicatessen"),
        (("Heron &", "Daughters"), "Heron & Daughters"),
        (("Heron (North", "Wales) Ltd"), "Heron (North Wales) Ltd"),
        (("# BLUE", "# HERON"), "BLUE HERON"),
    ],
)
def test_wrapped_name_is_joined(lines, expected):
    assert read_merchant(*lines) == expected


def test_introduced_name_is_preferred_to_the_first_line():
    assert read_merchant("Open all hours", "Welcome to", "Blue Heron") == "Blue Heron"


def test_trade_alone_is_not_the_name():
    assert read_merchant("# Hardware", "Receipt", "Blue Heron") == "Blue Heron"


def test_slogan_is_not_joined_to_the_name():
    assert read_merchant("Blue Heron", "Fresh every morning") == "Blue Heron"


def test_slogan_that_names_a_trade_does_not_replace_the_name():
    assert read_merchant("Blue Heron", "Authentic Thai cuisine") == "Blue Heron"


@pytest.mark.parametrize("logo", ["# HERQN", "# BHrn"])
def test_printed_name_is_preferred_to_a_misread_logo(logo):
    assert read_merchant(logo, "Blue Heron GmbH") == "Blue Heron GmbH"


def test_trade_name_is_preferred_to_its_operator():
    assert read_merchant("Blue Heron", "Inversiones Norte S.L.") == "Blue Heron"


def test_registered_name_is_preferred_in_malaysia():
    assert read_merchant("# Blue Heron", "Bangau Biru Sdn Bhd") == "Bangau Biru Sdn Bhd"


def test_operator_below_the_address_does_not_replace_the_name():
    assert read_merchant("Blue Heron", "Calle Mayor 3", "Inversiones Norte S.L.") == "Blue Heron"


def test_name_without_supporting_evidence_is_unsure():
    assert "merchant" in read_lines("Blue Heron", "Total | 9.00").unsure_fields


def test_receipt_without_a_name_has_no_merchant():
    assert read_merchant() is None


@pytest.mark.parametrize(
    "street",
    ["3 Mill Lane", "219 South Court", "San Telmo, 2", "No. 7, Simpang Lima", "C/ Mayor 3"],
)
def test_town_of_an_address_is_not_the_merchant(street):
    assert read_merchant(street, "Northbridge") is None


@pytest.mark.parametrize(
    "name", ["5th Street Grill", "The Farm Table", "Bill's Diner", "Just For You Ltd"]
)
def test_name_may_contain_a_word_of_another_kind_of_line(name):
    assert read_merchant(name) == name


def test_name_below_a_long_offer_is_found():
    assert read_merchant(*["Tell us about your visit"] * 12, "Blue Heron") == "Blue Heron"


def test_large_note_in_the_top_margin_is_skipped():
    note = TextBox("Site lunch", start=-100j, end=120 - 100j, height=50)
    boxes = [note, *build_boxes("Blue Heron", *BODY_LINES)]

    assert read_boxes(boxes).merchant == "Blue Heron"


def test_large_left_aligned_name_is_no_margin_note():
    assert read_merchant("# Blue Heron", "Fresh every morning") == "Blue Heron"


def test_poorly_read_lines_of_handwriting_are_skipped():
    note = [
        TextBox("Van hlre", start=150 - 110j, end=300 - 110j, height=50, score=0.85),
        TextBox("Dept 4", start=150 - 55j, end=300 - 55j, height=50, score=0.88),
    ]
    boxes = [*note, *build_boxes("Blue Heron", *BODY_LINES)]

    assert read_boxes(boxes).merchant == "Blue Heron"


def test_small_text_beside_the_paper_is_skipped():
    key_label = TextBox("Page Up", start=-300 - 50j, end=-230 - 50j, height=14)
    boxes = [key_label, *build_boxes("Blue Heron", *BODY_LINES)]

    assert read_boxes(boxes).merchant == "Blue Heron"


def test_company_in_the_footer_is_the_name_when_the_header_has_none():
    assert read_lines(*BODY_LINES, "Issued by: Blue Heron Ltd").merchant == "Blue Heron Ltd"


def test_web_address_gives_the_name_when_the_header_has_none():
    assert read_lines(*BODY_LINES, "www.blueheron.es").merchant == "Blueheron"


def test_name_from_a_web_address_is_spelt_as_elsewhere_on_the_receipt():
    fields = read_lines(*BODY_LINES, "Find your Blue Heron at", "www.blueheron.es")

    assert fields.merchant == "Blue Heron"


def test_mail_provider_is_not_the_merchant():
    assert read_lines(*BODY_LINES, "heron77@gmail.com").merchant is None


def test_web_address_tells_the_name_from_its_branch():
    assert read_merchant("Blue Heron - North Quay", "www.blueheron.es") == "Blue Heron"


def test_town_is_not_joined_to_the_name():
    assert read_merchant("# HERON", "# VALENCIA") == "HERON"


@pytest.mark.parametrize(
    ("printed", "expected"), [("Heron Gri11", "Heron Grill"), ("BLUE HER0N", "BLUE HERON")]
)
def test_digit_misread_for_a_letter_is_corrected(printed, expected):
    assert read_merchant(printed) == expected


def test_item_bought_several_times_is_not_the_merchant():
    assert read_lines(*["Set menu | 14.00"] * 3, "Total | 42.00").merchant is None


def test_printed_name_is_preferred_to_the_large_word_of_its_logo():
    assert read_merchant("# Heron", "Chez Heron") == "Chez Heron"


@pytest.mark.parametrize("printed", ["", "***", "# &", "( )", "_ _ _", "Welcome to", "Store: #"])
def test_text_that_is_empty_once_trimmed_is_no_name(printed):
    assert read_merchant(printed) is None


def test_measured_kinds_of_evidence_are_the_weighted_ones():
    candidates = collect_candidates("# BLUE", "# HERON", *BODY_LINES, "www.blueheron.es")

    assert {kind for _, evidence in candidates for kind in evidence} == set(WEIGHT_BY_EVIDENCE)


def test_confirming_kinds_of_evidence_exist():
    assert set(CONFIRMING_EVIDENCE) <= set(WEIGHT_BY_EVIDENCE)


def test_list_of_companies_gives_at_most_40_candidates():
    assert len(collect_candidates(*["Blue Heron Ltd"] * 41)) == 40


def test_list_of_web_addresses_gives_at_most_10_candidates():
    assert len(collect_candidates(*(f"www.heron{index}.es" for index in range(11)))) == 10


def test_name_wraps_over_at_most_20_lines():
    lines = [f"{letter * 5} &" for letter in ascii_uppercase[:21]]

    (name, _), *_ = collect_candidates(*lines)

    assert name == " ".join(lines[:20])


def test_word_that_only_ends_like_a_street_is_no_address():
    assert read_merchant("Heron Catering 24") == "Heron Catering 24"
