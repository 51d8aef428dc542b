"""Chooses the name of the business among the candidates at the top of a receipt."""

import re
from collections.abc import Sequence

from rapidfuzz import fuzz

from shiftmark.receipts.extraction.finding import Finding
from shiftmark.receipts.extraction.layout import Line, normalise_text
from shiftmark.receipts.extraction.merchant_candidates import (
    Candidate,
    find_address_index,
    find_candidates,
    has_legal_form,
    is_generic,
)
from shiftmark.receipts.extraction.merchant_keywords import (
    COMPANY_PATTERN,
    INTRODUCTION_PATTERN,
    TRADE_PATTERN,
)

MAX_NAME_LENGTH = 100
MAX_FRAGMENT_LENGTH = 3
REPEATED_PREFIX_LENGTH = 7
MIN_LOGO_SIMILARITY = 65
# A fraction of the width of the receipt.
MAX_LOGO_OFFSET = 0.1
# A multiple of the text height.
MIN_NOTE_SPACING = 1.2
# Here a shop goes by its registered name. Elsewhere that name is mostly its operator's.
REGISTERED_NAME_COUNTRIES = ("MY", "SG", "BN")

REGISTERED_NAME_SCORE = 5.0
LEGAL_FORM_SCORE = 1.0
COMPANY_WORD_WEIGHT = 0.5
TRADE_SCORE = 1.0
INTRODUCTION_SCORE = 2.0
REPETITION_SCORE = 1.0
LOGO_SCORE = 1.0
RANK_PENALTY = 1.0
NOISE_PENALTY = 2.5
BELOW_ADDRESS_PENALTY = 4.0
MIN_SCORE = -3.0
CONFIRMED_SCORE = 1.5


def find_merchant(lines: Sequence[Line], *, country: str | None) -> Finding[str] | None:
    candidates = find_candidates(lines)
    address_index = find_address_index(lines)
    scores: dict[Candidate, float] = {}
    rank = 0
    for candidate in candidates:
        is_noise = _is_noise(candidate, candidates, lines)
        is_below_address = address_index is not None and address_index < candidate.line_indexes[0]
        scores[candidate] = (
            _score_keywords(normalise_text(candidate.name), country)
            + INTRODUCTION_SCORE * _is_introduced(candidate, lines)
            + REPETITION_SCORE * _is_repeated(candidate, lines)
            + LOGO_SCORE * candidate.is_logo
            - RANK_PENALTY * rank
            - NOISE_PENALTY * is_noise
            - BELOW_ADDRESS_PENALTY * is_below_address
        )
        rank += not is_noise
    best = max(scores, key=scores.__getitem__, default=None)
    if best is None or scores[best] < MIN_SCORE:
        return None
    above_address = [each for each in candidates if each.line_indexes.start < (address_index or 0)]
    has_support = above_address[-1:] == [best] or has_legal_form(normalise_text(best.name))
    is_confirmed = scores[best] >= (0 if has_support else CONFIRMED_SCORE)
    return Finding(best.name[:MAX_NAME_LENGTH], is_confirmed)


def _score_keywords(text: str, country: str | None) -> float:
    legal_score = (
        REGISTERED_NAME_SCORE if country in REGISTERED_NAME_COUNTRIES else LEGAL_FORM_SCORE
    )
    return max(
        legal_score * has_legal_form(text),
        legal_score * COMPANY_WORD_WEIGHT * bool(COMPANY_PATTERN.search(text)),
        TRADE_SCORE * bool(TRADE_PATTERN.search(text)),
    )


def _is_noise(candidate: Candidate, candidates: Sequence[Candidate], lines: Sequence[Line]) -> bool:
    """Return whether `candidate` looks like a misread logo or a handwritten note."""
    if candidate.name.islower() or is_generic(normalise_text(candidate.name)):
        return True
    if _is_repeated(candidate, lines):
        return False
    if sum(map(str.isalnum, candidate.name)) <= MAX_FRAGMENT_LENGTH:
        return True
    return candidate.is_logo and (
        _is_misspelling(candidate, candidates) or _is_margin_note(candidate, lines)
    )


def _is_misspelling(logo: Candidate, candidates: Sequence[Candidate]) -> bool:
    """Return whether a one-word `logo` nearly matches a name in ordinary print."""
    return " " not in logo.name and any(
        fuzz.ratio(logo.name, word, processor=_remove_punctuation) >= MIN_LOGO_SIMILARITY
        for other in candidates
        if not other.is_logo
        for word in other.name.split()
    )


def _is_margin_note(candidate: Candidate, lines: Sequence[Line]) -> bool:
    """Return whether `candidate` is off centre and stands apart from the line below it."""
    line, *lines_below = lines[candidate.line_indexes[-1] :]
    widest_line = max(lines, key=lambda each: each.width)
    offset = abs((line.centre - widest_line.centre).real)
    return offset > MAX_LOGO_OFFSET * widest_line.width and all(
        (each.centre - line.centre).imag > MIN_NOTE_SPACING * line.height for each in lines_below
    )


def _is_introduced(candidate: Candidate, lines: Sequence[Line]) -> bool:
    """Return whether the line above ends in words such as "Welcome to"."""
    return any(
        match.end() == len(line.normalised_text.rstrip(" :"))
        for line in lines[: candidate.line_indexes.start][-1:]
        for match in INTRODUCTION_PATTERN.finditer(line.normalised_text)
    )


def _is_repeated(candidate: Candidate, lines: Sequence[Line]) -> bool:
    """Return whether the name is printed again, as in a web address or a card slip."""
    prefix = _remove_punctuation(candidate.name)[:REPEATED_PREFIX_LENGTH]
    texts = [
        line.normalised_text
        for index, line in enumerate(lines)
        if index not in candidate.line_indexes
    ]
    if len(prefix) <= MAX_FRAGMENT_LENGTH:
        return any(prefix in re.split(r"\W", text) for text in texts)
    return any(prefix in _remove_punctuation(text) for text in texts)


def _remove_punctuation(text: str) -> str:
    return re.sub(r"[\W_]", "", normalise_text(text))
