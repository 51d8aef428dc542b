"""Chooses the candidate with the most evidence as the name of the business."""

import math
from collections import defaultdict
from collections.abc import Sequence

from shiftmark.receipts.extraction.finding import Finding
from shiftmark.receipts.extraction.layout import Line
from shiftmark.receipts.extraction.merchant.candidates import add_variants, find_phrases
from shiftmark.receipts.extraction.merchant.evidence import (
    REGISTERED_NAME_COUNTRIES,
    Evidence,
    measure_evidence,
)
from shiftmark.receipts.extraction.merchant.names import has_legal_form
from shiftmark.receipts.extraction.merchant.noise import remove_noise
from shiftmark.receipts.extraction.merchant.page import Page

MAX_NAME_LENGTH = 100
# Odds are relative to the receipt having no legible name.
NO_NAME_ODDS = 1
# Less than NO_NAME_ODDS, because a doubtful name is still shown, as unsure.
MIN_ODDS = 0.3
MIN_CONFIRMED_PROBABILITY = 0.7
# Position alone does not confirm a name.
CONFIRMING_EVIDENCE = ("above_address", "legal_form", "trade", "repeated")

# What each kind adds to a name's log odds. `python -m benchmarks.merchant_weights` fits these.
# An intercept is the log odds that a name starts with, before any evidence.
WEIGHT_BY_EVIDENCE = {
    "printed_name_intercept": 1.0,
    "first_clear_name": 2.1,
    "first_line": 1.2,
    "above_address": 0.3,
    "below_address": -1.1,
    "log_size": 0.7,
    "small_print": -0.6,
    "off_centre": -1.8,
    "tilted": -0.8,
    "illegible": -1.3,
    "handwritten": -1.1,
    "shares_line": -1.0,
    "legal_form": 1.4,
    "registered_name": 0.4,
    "trade": 1.1,
    "fragment": -0.7,
    "short": -0.7,
    "comma_or_dash": -1.0,
    "one_word": -0.9,
    "sentence": -1.4,
    "lower_case": -1.2,
    "digits": -1.8,
    "town": -0.8,
    "later_word_of_other_name": -0.5,
    "repeated": 1.6,
    "overlaps_host_name": 0.7,
    "equals_host_name": 1.1,
    "longer_form_repeated": -0.7,
    "part_of_wrapped_name": -1.2,
    "host_name_intercept": 0.6,
    "joined_lines": -1.6,
    "join_in_logo": 0.9,
    "join_changes_size": -1.2,
    "join_changes_case": -1.5,
    "join_starts_with_word": 0.7,
    "join_ends_with_word": 1.7,
    "join_ends_with_company": -0.8,
}


def find_merchant(lines: Sequence[Line], *, country: str | None) -> Finding[str] | None:
    odds_by_name = defaultdict[str, float](float)
    confirmable_names = set()
    for name, evidence in collect_evidence(lines, country=country):
        log_odds = sum(WEIGHT_BY_EVIDENCE[kind] * value for kind, value in evidence.items())
        odds_by_name[name] += math.exp(log_odds)
        if any(map(evidence.get, CONFIRMING_EVIDENCE)):
            confirmable_names.add(name)
    best_name = max(odds_by_name, key=odds_by_name.__getitem__, default=None)
    if best_name is None or odds_by_name[best_name] < MIN_ODDS:
        return None
    probability = odds_by_name[best_name] / (NO_NAME_ODDS + sum(odds_by_name.values()))
    is_confirmed = probability >= MIN_CONFIRMED_PROBABILITY and best_name in confirmable_names
    return Finding(best_name[:MAX_NAME_LENGTH], is_confirmed)


def collect_evidence(lines: Sequence[Line], *, country: str | None) -> list[tuple[str, Evidence]]:
    """Return each possible name with its evidence."""
    page = Page(lines)
    candidates = add_variants(remove_noise(find_phrases(page), page), page)
    if country in REGISTERED_NAME_COUNTRIES:
        registered = [
            each
            for each in candidates
            if has_legal_form(each.name) and each.line_indexes.start < page.header_line_count
        ]
        candidates = registered or candidates
    return [
        (candidate.name, measure_evidence(candidate, candidates, page, country=country))
        for candidate in candidates
    ]
