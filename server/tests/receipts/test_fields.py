from hypothesis import given, settings
from hypothesis import strategies as st

from shiftmark.core.receipt_reader import ReceiptFields
from shiftmark.receipts.extraction.layout import TextBox
from tests.receipts.printed_text import build_boxes, read_boxes, read_lines

AMOUNT_FRAGMENTS = ["Total", "Cash", "Tax", " ", " | ", "9.00", "1,", "€", "18/03/", "27", "%"]
NAME_FRAGMENTS = [
    "# ",
    "Heron",
    "Cafe",
    "Ltd",
    "Welcome to",
    "www.",
    ".com",
    "(",
    "&",
    "*",
    "_",
    "-",
]

fragments = (
    st.sampled_from(AMOUNT_FRAGMENTS) | st.sampled_from(NAME_FRAGMENTS) | st.text(max_size=4)
)
lines = st.lists(fragments, max_size=6).map("".join)
points = st.builds(complex, st.integers(0, 500), st.integers(0, 500))
text_boxes = st.builds(
    TextBox, text=lines, start=points, end=points, height=st.integers(0, 60), score=st.floats(0, 1)
)
home_countries = st.sampled_from([None, "ES", "US", "MY", "AQ", "XK"])


def test_photo_without_text_gives_empty_fields():
    assert read_lines() == ReceiptFields()


def test_poster_gives_empty_fields():
    assert read_lines("# Summer Fair", "18/03/2027", "All welcome") == ReceiptFields()


def test_menu_gives_empty_fields():
    assert read_lines("Blue Heron", "Tea | 4.00", "Cake | 5.00") == ReceiptFields()


def test_confirmed_fields_give_full_confidence():
    fields = read_lines("Blue Heron Ltd", "18/03/2027", "Total | 9.00 EUR", "Visa | 9.00")

    assert fields.confidence == 1


def test_one_unsure_field_alone_gives_an_eighth_of_the_confidence():
    assert read_lines("Total | 9.00", home_country=None).confidence == 0.125


@settings(derandomize=True, deadline=None)
@given(st.lists(lines, max_size=8), home_countries)
def test_any_text_gives_a_positive_total_or_none(printed_lines, home_country):
    total = read_lines(*printed_lines, home_country=home_country).total

    assert total is None or total > 0


@settings(derandomize=True, deadline=None)
@given(st.lists(text_boxes, max_size=8), home_countries)
def test_any_boxes_give_a_non_blank_merchant_or_none(boxes, home_country):
    merchant = read_boxes([*boxes, *build_boxes("Total 9.00")], home_country).merchant

    assert merchant is None or merchant.strip() != ""
