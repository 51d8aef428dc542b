"""Finds the lines at the top of a receipt that could be the name of the business."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from statistics import median

from shiftmark.receipts.extraction.keywords import join_spaced_letters
from shiftmark.receipts.extraction.layout import Line, normalise_text
from shiftmark.receipts.extraction.merchant_keywords import (
    ADDRESS_PATTERN,
    ADVERTISING_PATTERN,
    BOILERPLATE_PATTERN,
    COLUMN_HEADING_PATTERN,
    COMPANY_PATTERN,
    COMPOUND_TRADE_PATTERN,
    INTRODUCTION_PATTERN,
    LABEL_PATTERN,
    LEGAL_FORM_PATTERN,
    STAMP_PATTERN,
    STREET_SUFFIX_PATTERN,
    TRADE_PATTERN,
)

MIN_HEADER_LINE_COUNT = 10
MAX_HEADER_LINE_COUNT = 20
# Text heights are relative to the receipt's median line.
LOGO_HEIGHT = 1.5
MIN_WRAPPED_HEIGHT_RATIO = 0.8

# Registration, branch and telephone numbers that share a line with the name.
NUMBER_PATTERN = re.compile(
    r"\(?\b\d{3}\W{1,2}\d{3}\W\d{4}$|\([^()]*\d{4}[^()]*\)?|#\s?\d+"
    r"|\d{5,}[.\-]?[A-Za-z]\b|(?<= )[A-Z]?\d{5,}$"
)
# Postal codes, telephone numbers, prices, times, dates, and web and e-mail addresses.
DATA_PATTERN = re.compile(r"\d{5}|\d{3}[ \-]\d{3}|\d[.,:/]\d\d|www\.|\.com\b|\w@\w|:")
# A house number or postal code before a word or beside a comma, or a US state and postal code.
NUMBERED_ADDRESS_PATTERN = re.compile(
    r"^\d{3,5} [a-z]|^(?:no\W*)?\d[\w\-]*, ?[a-z]|[a-z], ?\d{1,3}\b(?![.,:/])|"
    r"\b[a-z]{2}[., ]+\d{5}(?:-\d{4})?$"
)
MISREAD_LETTER_O_PATTERN = re.compile(r"(?<=[A-Z])0(?=[A-Z])")
CONNECTOR_PATTERN = re.compile(r"(?:&|\b(?:and|of|the|de|del|la|le|el|und|et))$")


@dataclass(frozen=True)
class Candidate:
    name: str
    line_indexes: range
    height: float

    @property
    def is_logo(self) -> bool:
        return self.height >= LOGO_HEIGHT


def find_candidates(lines: Sequence[Line]) -> list[Candidate]:
    """Return the possible names from top to bottom, with each wrapped name joined."""
    median_height = median(line.height for line in lines)
    # An offer or a survey above the name can push it, and its address, far down.
    line_count = max(MIN_HEADER_LINE_COUNT, find_address_index(lines) or 0)
    candidates = [
        Candidate(name, range(index, index + 1), line.height / median_height)
        for index, line in enumerate(lines[:line_count])
        if _is_possible_name(name := _clean_name(line)) and not _is_address(line)
    ]
    return _join_wrapped_names(candidates)


def find_address_index(lines: Sequence[Line]) -> int | None:
    header = lines[:MAX_HEADER_LINE_COUNT]
    return next((index for index, line in enumerate(header) if _is_address(line)), None)


def has_legal_form(text: str) -> bool:
    return LEGAL_FORM_PATTERN.search(text, pos=1) is not None


def is_generic(text: str) -> bool:
    """Return whether `text` is only a trade or a legal form, such as "Trading Ltd"."""
    unbracketed = re.sub(r"\(.*?\)", "", text)
    remainder = unbracketed
    for pattern in (LEGAL_FORM_PATTERN, COMPANY_PATTERN, TRADE_PATTERN):
        remainder = pattern.sub("", remainder)
    return remainder != unbracketed and not re.search(r"\w", remainder)


def _clean_name(line: Line) -> str:
    """Drop a stamp, a greeting before the name, and a number or address after it."""
    text = Line(tuple(box for box in line.boxes if not STAMP_PATTERN.fullmatch(box.text))).text
    name = NUMBER_PATTERN.sub("", INTRODUCTION_PATTERN.split(text)[-1])
    name = MISREAD_LETTER_O_PATTERN.sub("O", name)
    legal_forms = list(LEGAL_FORM_PATTERN.finditer(name))
    if legal_forms and re.search(r"\d", name[legal_forms[-1].end() :]):
        name = name[: legal_forms[-1].end()]
    return " ".join(name.split()).strip(" *=~_-,!·").lstrip(". ")


def _is_possible_name(name: str) -> bool:
    text = normalise_text(name)
    letter_count = sum(character.isalpha() for character in text)
    if letter_count < max(2, len(text.replace(" ", "")) / 2):
        return False
    if DATA_PATTERN.search(text) or COLUMN_HEADING_PATTERN.search(text):
        return False
    patterns = (BOILERPLATE_PATTERN, LABEL_PATTERN, ADVERTISING_PATTERN)
    words = join_spaced_letters(text)
    return has_legal_form(text) or not any(pattern.search(words) for pattern in patterns)


def _is_address(line: Line) -> bool:
    text = NUMBER_PATTERN.sub("", line.normalised_text).strip(" .")
    last_word = text.rpartition(" ")[-1]
    if TRADE_PATTERN.fullmatch(last_word) or LEGAL_FORM_PATTERN.fullmatch(last_word):
        # A business named after its address, such as "5th Street Grill".
        return False
    has_street = ADDRESS_PATTERN.search(text) or STREET_SUFFIX_PATTERN.search(text)
    has_numbered_street = has_street and re.search(r"\d", text)
    return bool(has_numbered_street or NUMBERED_ADDRESS_PATTERN.search(line.normalised_text))


def _join_wrapped_names(candidates: Sequence[Candidate]) -> list[Candidate]:
    joined: list[Candidate] = []
    for candidate in candidates:
        joined.append(candidate)
        while len(joined) > 1 and _is_wrapped(*joined[-2:]):
            second, first = joined.pop(), joined.pop()
            line_indexes = range(first.line_indexes.start, second.line_indexes.stop)
            joined.append(Candidate(f"{first.name} {second.name}", line_indexes, first.height))
    return joined


def _is_wrapped(first: Candidate, second: Candidate) -> bool:
    first_text, second_text = normalise_text(first.name), normalise_text(second.name)
    if first.line_indexes.stop != second.line_indexes.start or has_legal_form(first_text):
        return False
    smaller_height, larger_height = sorted((first.height, second.height))
    return (
        first_text.count("(") > first_text.count(")")
        or CONNECTOR_PATTERN.search(first_text) is not None
        or COMPOUND_TRADE_PATTERN.fullmatch(first_text) is not None
        or second_text.startswith("&")
        or is_generic(first_text)
        or is_generic(second_text)
        or smaller_height >= max(LOGO_HEIGHT, MIN_WRAPPED_HEIGHT_RATIO * larger_height)
    )
