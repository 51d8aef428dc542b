"""Measures what speaks for and against a candidate being the name of the business."""

import cmath
import math
import re
from collections.abc import Sequence

from shiftmark.receipts.extraction.merchant.candidates import Candidate, Origin
from shiftmark.receipts.extraction.merchant.names import (
    contains_name,
    has_legal_form,
    is_fragment,
    is_generic,
    is_same_name,
    is_town,
)
from shiftmark.receipts.extraction.merchant.page import Page
from shiftmark.receipts.extraction.merchant.vocabulary import (
    COMPANY_PATTERN,
    LEGAL_FORM_PATTERN,
    TRADE_PATTERN,
)
from shiftmark.receipts.extraction.text import keep_alphanumerics, normalise_text

# The value of each kind of evidence: mostly 0 or 1. `selection.py` has a weight for each kind.
Evidence = dict[str, float]

# Here a shop goes by its registered name. Elsewhere that name is mostly its operator's.
REGISTERED_NAME_COUNTRIES = ("MY", "SG", "BN")
MAX_SHORT_LENGTH = 5
# Scores are the recogniser's confidence, from 0 to 1.
MIN_LEGIBLE_SCORE = 0.9
MAX_HANDWRITING_SCORE = 0.93
MAX_TILT_RADIANS = 0.07
# Text sizes are relative to the receipt's median line.
SMALL_PRINT_SIZE = 0.8
MAX_SIZE = 3


def measure_evidence(
    candidate: Candidate, candidates: Sequence[Candidate], page: Page, *, country: str | None
) -> Evidence:
    if candidate.origin is Origin.HOST_NAME:
        # Where and how a web address is printed says nothing about the name in it.
        return {
            "host_name_intercept": 1,
            "repeated": page.is_repeated(candidate.name, candidate.line_indexes),
        }
    others = [
        each for each in candidates if each.origin is Origin.PHRASE and not each.overlaps(candidate)
    ]
    return {
        "printed_name_intercept": 1,
        **_measure_position(candidate, others, page),
        **_measure_appearance(candidate, page),
        **_measure_wording(candidate.name, country),
        **_measure_repetition(candidate, others, page),
        **_measure_completeness(candidate, candidates, page),
        **(_measure_join(candidate, page) if candidate.origin is Origin.JOINED_LINES else {}),
    }


def _measure_position(candidate: Candidate, others: Sequence[Candidate], page: Page) -> Evidence:
    start = candidate.line_indexes.start
    above = [each for each in others if each.line_indexes.start < start and _is_clear(each, page)]
    introduced = (each for each in others if each.is_introduced)
    precedes_greeting = any(start < each.line_indexes.start <= start + 2 for each in introduced)
    return {
        "first_clear_name": not (above or precedes_greeting),
        "first_line": start == 0 and _is_main_text(candidate, page) and not precedes_greeting,
        "above_address": any(index > start for index in page.address_indexes[:1]),
        "below_address": any(index < start for index in page.address_indexes),
    }


def _measure_appearance(candidate: Candidate, page: Page) -> Evidence:
    part = candidate.parts[0]
    return {
        "log_size": math.log(min(max(page.get_size(part), 1), MAX_SIZE)),
        "small_print": min(map(page.get_size, candidate.parts)) < SMALL_PRINT_SIZE,
        "off_centre": min(1, page.get_offset(part)),
        "tilted": abs(cmath.phase(part.boxes[0].weighted_direction)) > MAX_TILT_RADIANS,
        "illegible": (1 - candidate.recognition_score) / (1 - MIN_LEGIBLE_SCORE),
        "handwritten": _looks_handwritten(candidate, page),
        "shares_line": part != page.lines[candidate.line_indexes.start],
    }


def _measure_wording(name: str, country: str | None) -> Evidence:
    is_company = has_legal_form(name) or COMPANY_PATTERN.search(normalise_text(name)) is not None
    return {
        "legal_form": has_legal_form(name),
        "registered_name": is_company and country in REGISTERED_NAME_COUNTRIES,
        "trade": TRADE_PATTERN.search(normalise_text(name)) is not None,
        "fragment": is_fragment(name),
        "short": len(keep_alphanumerics(name)) <= MAX_SHORT_LENGTH,
        "comma_or_dash": "," in name or " - " in name,
        "one_word": " " not in name,
        "sentence": _is_sentence(name),
        "lower_case": name[0].islower(),
        "digits": any(character.isdigit() for character in name),
        "town": is_town(name) and not has_legal_form(name),
    }


def _measure_repetition(candidate: Candidate, others: Sequence[Candidate], page: Page) -> Evidence:
    letters, hosts = keep_alphanumerics(candidate.name), page.line_index_by_host
    later_words = (word for other in others for word in other.name.split()[1:])
    return {
        "later_word_of_other_name": any(is_same_name(letters, word) for word in later_words),
        "repeated": page.is_repeated(candidate.name, candidate.line_indexes),
        "overlaps_host_name": any(
            contains_name(letters, host) or contains_name(host, letters) for host in hosts
        ),
        "equals_host_name": any(is_same_name(letters, host) for host in hosts),
    }


def _measure_completeness(
    candidate: Candidate, candidates: Sequence[Candidate], page: Page
) -> Evidence:
    longer_forms = [
        each
        for each in candidates
        if each.overlaps(candidate) and candidate.name in each.name and each.name != candidate.name
    ]
    return {
        "longer_form_repeated": any(
            page.is_repeated(each.name, each.line_indexes) for each in longer_forms
        ),
        "part_of_wrapped_name": any(
            each.origin is Origin.PHRASE and len(each.parts) > 1 for each in longer_forms
        ),
    }


def _measure_join(candidate: Candidate, page: Page) -> Evidence:
    first, *_, last = candidate.parts
    smaller_size, larger_size = sorted(map(page.get_size, (first, last)))
    last_words = re.findall(r"\w{2,}", LEGAL_FORM_PATTERN.sub("", last.text))
    return {
        "joined_lines": 1,
        "join_in_logo": page.is_logo(first) and page.is_logo(last),
        "join_changes_size": math.log(larger_size / smaller_size),
        "join_changes_case": first.text.isupper() != last.text.isupper(),
        "join_starts_with_word": " " not in first.text,
        "join_ends_with_word": len(last_words) <= 1,
        "join_ends_with_company": has_legal_form(last.text) and not is_generic(last.text),
    }


def _is_clear(candidate: Candidate, page: Page) -> bool:
    """Return whether `candidate` is legible, on the paper, and no slogan, note or small print."""
    return (
        candidate.recognition_score >= MIN_LEGIBLE_SCORE
        and _is_distinctive(candidate.name)
        and not _is_sentence(candidate.name)
        and not _looks_handwritten(candidate, page)
        and _is_main_text(candidate, page)
    )


def _is_main_text(candidate: Candidate, page: Page) -> bool:
    part = candidate.parts[0]
    return page.get_size(part) >= SMALL_PRINT_SIZE and page.get_offset(part) < 1


def _looks_handwritten(candidate: Candidate, page: Page) -> bool:
    """Return whether `candidate` is in a block of large, poorly read words that nothing repeats."""
    start, stop = candidate.line_indexes.start, candidate.line_indexes.stop
    block = [line for line in page.lines[max(start - 2, 0) : stop + 2] if page.is_logo(line)]
    return (
        page.is_logo(candidate.parts[0])
        and len(block) > 1
        and any(box.score < MAX_HANDWRITING_SCORE for line in block for box in line.boxes)
        and not page.is_repeated(candidate.name, candidate.line_indexes)
    )


def _is_distinctive(name: str) -> bool:
    return not (is_fragment(name) or is_generic(name))


def _is_sentence(name: str) -> bool:
    """Return whether a later word is in lower case, other than a short word or a trade."""
    return not has_legal_form(name) and any(
        word.islower() and _is_distinctive(word) for word in name.split()[1:]
    )
