"""Finds the name of the business among the first lines of a receipt."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from statistics import median

from shiftmark.receipts.extraction.finding import Finding
from shiftmark.receipts.extraction.layout import Line, normalise_text
from shiftmark.receipts.extraction.merchant_keywords import (
    ADDRESS_PATTERN,
    BOILERPLATE_PATTERN,
    COMPANY_PATTERN,
    COMPOUND_TRADE_PATTERN,
    INTRODUCTION_PATTERN,
    LEGAL_FORM_PATTERN,
    STAMP_PATTERN,
    STREET_SUFFIX_PATTERN,
    TRADE_PATTERN,
)

HEADER_LINE_COUNT = 10
MAX_NAME_LENGTH = 100
# Text heights are relative to the receipt's median line.
LOGO_HEIGHT = 1.5
MAX_FRAGMENT_LENGTH = 3
REPEATED_PREFIX_LENGTH = 7

LEGAL_FORM_SCORE = 4.0
COMPANY_SCORE = 2.5
TRADE_SCORE = 1.0
REPETITION_SCORE = 1.0
LOGO_SCORE = 1.0
RANK_PENALTY = 1.0
FRAGMENT_PENALTY = 2.5
BELOW_ADDRESS_PENALTY = 4.0
MIN_SCORE = -3.0
CONFIRMED_SCORE = 1.5

REGISTRATION_NUMBER_PATTERN = re.compile(r"\([^()]*\d{4}[^()]*\)?|#\s?\d+|\b\d{5,}-?[A-Z]\b")
# Postal codes, telephone numbers, prices, times, dates, and web and e-mail addresses.
DATA_PATTERN = re.compile(r"\d{5}|^\d{4} |\d{3}[ \-]\d{3}|\d[.,:/]\d\d|www\.|https?:|\w@\w|:")
CONNECTOR_PATTERN = re.compile(r"(?:&|\b(?:and|of|the|de|del|la|le|el|und|et))$")


@dataclass(frozen=True)
class Candidate:
    name: str
    line_indexes: range
    height: float


def find_merchant(lines: Sequence[Line]) -> Finding[str] | None:
    candidates = _join_wrapped_names(_find_candidates(lines))
    if not candidates:
        return None
    scores = {
        candidate: _score_candidate(candidate, lines) - RANK_PENALTY * rank
        for rank, candidate in enumerate(candidates)
    }
    best = max(candidates, key=scores.__getitem__)
    if scores[best] < MIN_SCORE:
        return None
    next_lines = lines[best.line_indexes.stop :][:2]
    is_above_address = any(_is_address(line.normalised_text) for line in next_lines)
    is_confirmed = scores[best] >= (0 if is_above_address else CONFIRMED_SCORE)
    return Finding(best.name[:MAX_NAME_LENGTH], is_confirmed)


def _find_candidates(lines: Sequence[Line]) -> list[Candidate]:
    median_height = median(line.height for line in lines)
    return [
        Candidate(name, range(index, index + 1), line.height / median_height)
        for index, line in enumerate(lines[:HEADER_LINE_COUNT])
        if _is_possible_name(name := _clean_name(line))
    ]


def _clean_name(line: Line) -> str:
    """Drop a stamp, a greeting before the name, and a registration number or address after it."""
    text = Line(tuple(box for box in line.boxes if not STAMP_PATTERN.fullmatch(box.text))).text
    name = REGISTRATION_NUMBER_PATTERN.sub("", INTRODUCTION_PATTERN.split(text)[-1])
    legal_forms = list(LEGAL_FORM_PATTERN.finditer(name))
    if legal_forms and re.search(r"\d", name[legal_forms[-1].end() :]):
        name = name[: legal_forms[-1].end()]
    return " ".join(name.split()).strip(" *=~_-,:!·").lstrip(". ")


def _is_possible_name(name: str) -> bool:
    text = normalise_text(name)
    letter_count = sum(character.isalpha() for character in text)
    return (
        letter_count >= max(2, len(text.replace(" ", "")) / 2)
        and not DATA_PATTERN.search(text)
        and not BOILERPLATE_PATTERN.search(text)
        and not _is_address(text)
    )


def _is_address(text: str) -> bool:
    has_street = ADDRESS_PATTERN.search(text) or STREET_SUFFIX_PATTERN.search(text)
    return bool(has_street and re.search(r"\d", text))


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
    if first.line_indexes.stop != second.line_indexes.start or _has_legal_form(first_text):
        return False
    smaller_height, larger_height = sorted((first.height, second.height))
    return (
        first_text.count("(") > first_text.count(")")
        or CONNECTOR_PATTERN.search(first_text) is not None
        or COMPOUND_TRADE_PATTERN.fullmatch(first_text) is not None
        or second_text.startswith("&")
        or _is_generic(first_text)
        or _is_generic(second_text)
        or smaller_height >= max(LOGO_HEIGHT, 0.8 * larger_height)
    )


def _is_generic(text: str) -> bool:
    """Return whether `text` is only a trade or a legal form, such as "Trading Ltd"."""
    unbracketed = re.sub(r"\(.*?\)", "", text)
    remainder = unbracketed
    for pattern in (LEGAL_FORM_PATTERN, COMPANY_PATTERN, TRADE_PATTERN):
        remainder = pattern.sub("", remainder)
    return remainder != unbracketed and not re.search(r"\w", remainder)


def _has_legal_form(text: str) -> bool:
    return LEGAL_FORM_PATTERN.search(text, pos=1) is not None


def _score_candidate(candidate: Candidate, lines: Sequence[Line]) -> float:
    text = normalise_text(candidate.name)
    lines_above = lines[: candidate.line_indexes.start]
    other_lines = [*lines_above, *lines[candidate.line_indexes.stop :]]
    # A stylised logo or a handwritten note is read as a few letters, or in lower case.
    is_fragment = (
        len(_remove_punctuation(candidate.name)) <= MAX_FRAGMENT_LENGTH or candidate.name.islower()
    )
    keyword_score = max(
        LEGAL_FORM_SCORE * _has_legal_form(text),
        COMPANY_SCORE * bool(COMPANY_PATTERN.search(text)),
        TRADE_SCORE * bool(TRADE_PATTERN.search(text)),
    )
    return (
        keyword_score
        + REPETITION_SCORE * _is_repeated(text, other_lines)
        + LOGO_SCORE * (candidate.height >= LOGO_HEIGHT)
        - FRAGMENT_PENALTY * is_fragment
        - BELOW_ADDRESS_PENALTY * any(_is_address(line.normalised_text) for line in lines_above)
    )


def _is_repeated(text: str, lines: Sequence[Line]) -> bool:
    """Return whether the name is printed again, as in a web address or a card slip."""
    prefix = _remove_punctuation(text)[:REPEATED_PREFIX_LENGTH]
    if len(prefix) <= MAX_FRAGMENT_LENGTH:
        return any(prefix in re.split(r"\W", line.normalised_text) for line in lines)
    return any(prefix in _remove_punctuation(line.normalised_text) for line in lines)


def _remove_punctuation(text: str) -> str:
    return re.sub(r"[\W_]", "", text)
