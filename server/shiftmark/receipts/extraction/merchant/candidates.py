"""Finds the texts on a receipt that could be the name of the business."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass, replace
from enum import Enum, auto
from itertools import pairwise

from shiftmark.receipts.extraction.layout import Line
from shiftmark.receipts.extraction.merchant.names import (
    contains_name,
    extract_name,
    has_legal_form,
    is_generic,
    is_town,
)
from shiftmark.receipts.extraction.merchant.page import Page
from shiftmark.receipts.extraction.merchant.vocabulary import (
    INTRODUCTION_PATTERN,
    LEADING_CONNECTOR_PATTERN,
    TRAILING_CONNECTOR_PATTERN,
)
from shiftmark.receipts.extraction.text import normalise_text

# These bound the time spent on a page of dense text.
MAX_PHRASE_COUNT = 40
MAX_WRAPPED_LINE_COUNT = 20

MAX_JOINED_WORD_COUNT = 5
# A line that is this much higher than the company name below it is its logo.
MIN_LOGO_TO_COMPANY_RATIO = 1.25
# A branch or an address after the name: "Blue Heron - North Quay"
SUFFIX_PATTERN = re.compile(r"(?: - |, | \(| \*).*")
# "Bistro 1900"
NAME_WITH_NUMBER_PATTERN = re.compile(r"[^\W\d]+ \d{3,4}")


class Origin(Enum):
    # One column of a line, with any lines that it clearly wraps onto.
    PHRASE = auto()
    # The rest of the phrase may be something else, such as a branch or a second logo.
    PHRASE_PART = auto()
    # Two phrases that may be one name on two lines.
    JOINED_LINES = auto()
    # The name in a web or e-mail address.
    HOST_NAME = auto()


@dataclass(frozen=True)
class Candidate:
    name: str
    origin: Origin
    # The part of each printed line that holds the name.
    parts: tuple[Line, ...]
    line_indexes: range
    # Whether it follows words such as "Welcome to".
    is_introduced: bool = False

    @property
    def recognition_score(self) -> float:
        """The recogniser's confidence in the least legible word."""
        return min(box.score for part in self.parts for box in part.boxes)

    def overlaps(self, other: "Candidate") -> bool:
        return not set(self.line_indexes).isdisjoint(other.line_indexes)


def find_phrases(page: Page) -> list[Candidate]:
    """Return the possible names of the header, and below it those of a company or a greeting."""
    phrases = [
        phrase
        for phrase in _join_wrapped_names(list(_find_printed_names(page)))
        if phrase.line_indexes.start < page.header_line_count
        or phrase.is_introduced
        or has_legal_form(phrase.name)
    ]
    return phrases[:MAX_PHRASE_COUNT]


def add_variants(phrases: Sequence[Candidate], page: Page) -> list[Candidate]:
    """Return `phrases`, the parts and joins of those in the header, and the host names."""
    header = [each for each in phrases if each.line_indexes.start < page.header_line_count]
    parts = [part for phrase in header for part in _split_phrase(phrase)]
    return [*phrases, *parts, *_join_short_names(header), *_find_host_names(page)]


def _find_printed_names(page: Page) -> Iterator[Candidate]:
    follows_introduction = False
    for index, line in enumerate(page.lines):
        for column in line.split_columns():
            if name := extract_name(column.text):
                is_introduced = follows_introduction or INTRODUCTION_PATTERN.search(column.text)
                yield Candidate(
                    name, Origin.PHRASE, (column,), range(index, index + 1), bool(is_introduced)
                )
        *introductions, remainder = INTRODUCTION_PATTERN.split(line.normalised_text)
        follows_introduction = bool(introductions) and not remainder.strip(" :*")


def _split_phrase(candidate: Candidate) -> Iterator[Candidate]:
    """Yield each box of `candidate` without its suffix, or with the number that it ends in."""
    for box in (box for part in candidate.parts for box in part.boxes):
        has_number = NAME_WITH_NUMBER_PATTERN.fullmatch(box.text)
        name = box.text if has_number else extract_name(SUFFIX_PATTERN.sub("", box.text))
        if name and name != candidate.name and not is_generic(name):
            yield replace(candidate, name=name, parts=(Line((box,)),), origin=Origin.PHRASE_PART)


def _find_host_names(page: Page) -> Iterator[Candidate]:
    """Yield the name in each web address, spelt as elsewhere on the receipt if it is there."""
    for host, index in page.line_index_by_host.items():
        letters = "[ '&-]{0,3}".join(host)
        pattern = re.compile(rf"(?<!\S){letters}(?![\w@]|\.\w)", re.IGNORECASE)
        spellings = (match[0] for line in page.lines if (match := pattern.search(line.text)))
        name = next(spellings, host.capitalize())
        yield Candidate(name, Origin.HOST_NAME, (page.lines[index],), range(index, index + 1))


def _join_wrapped_names(candidates: Sequence[Candidate]) -> list[Candidate]:
    joined: list[Candidate] = []
    for candidate in candidates:
        joined.append(candidate)
        while len(joined) > 1 and _can_join(*joined[-2:]) and _is_wrapped(*joined[-2:]):
            joined[-2:] = [_join_names(*joined[-2:])]
    return joined


def _join_short_names(candidates: Sequence[Candidate]) -> Iterator[Candidate]:
    for first, second in pairwise(candidates):
        joined = _join_names(first, second)
        is_logo_of_company = has_legal_form(second.name) and (
            first.parts[0].height > MIN_LOGO_TO_COMPANY_RATIO * second.parts[0].height
        )
        if is_logo_of_company:
            continue
        if _can_join(first, second) and len(joined.name.split()) <= MAX_JOINED_WORD_COUNT:
            yield replace(joined, origin=Origin.JOINED_LINES)


def _join_names(first: Candidate, second: Candidate) -> Candidate:
    return replace(
        first,
        name=f"{first.name} {second.name}",
        parts=first.parts + second.parts,
        line_indexes=range(first.line_indexes.start, second.line_indexes.stop),
    )


def _can_join(first: Candidate, second: Candidate) -> bool:
    upper, lower = first.parts[-1], second.parts[0]
    return (
        first.line_indexes.stop == second.line_indexes.start
        and len(first.parts + second.parts) <= MAX_WRAPPED_LINE_COUNT
        and abs((upper.centre - lower.centre).real) < max(upper.width, lower.width) / 2
        and not has_legal_form(first.name)
        and (is_generic(first.name) or not is_town(second.name))
        and not contains_name(second.name, first.name)
    )


def _is_wrapped(first: Candidate, second: Candidate) -> bool:
    """Return whether one of the two is incomplete without the other."""
    return (
        first.name.count("(") > first.name.count(")")
        or TRAILING_CONNECTOR_PATTERN.search(normalise_text(first.name)) is not None
        or LEADING_CONNECTOR_PATTERN.match(normalise_text(second.name)) is not None
        or is_generic(first.name)
        or is_generic(second.name)
    )
