"""Chooses the candidate with the most evidence as the name of the business."""

import math
from collections import defaultdict
from collections.abc import Sequence

from shiftmark.receipts.extraction.finding import Finding
from shiftmark.receipts.extraction.layout import Line
from shiftmark.receipts.extraction.merchant.candidates import add_variants, find_phrases
from shiftmark.receipts.extraction.merchant.evidence import Evidence, measure_evidence
from shiftmark.receipts.extraction.merchant.noise import remove_noise
from shiftmark.receipts.extraction.merchant.page import Page

MAX_NAME_LENGTH = 100
NO_NAME_ODDS = 1
MIN_CONFIRMED_PROBABILITY = 0.6
# Position alone does not confirm a name.
CONFIRMING_EVIDENCE = ("above_address", "introduced", "legal_form", "trade", "repeated")

# What each kind adds to a name's log odds. `python -m benchmarks.merchant_weights` fits these.
WEIGHT_BY_EVIDENCE = {
    "printed": 1.9,
    "wrapped": 0.9,
    "phrase_part": -0.4,
    "first_name": 1.9,
    "subtitle": -0.3,
    "lines_above": -0.8,
    "above_address": 0.3,
    "below_address": -0.5,
    "beside_price_or_time": -0.9,
    "below_header": 0.9,
    "introduced": -0.2,
    "size": 1.1,
    "small_print": -0.7,
    "off_centre": -1.4,
    "tilted": -0.8,
    "illegible": -1.2,
    "handwritten": -1.5,
    "shares_line": -1.0,
    "legal_form": 1.7,
    "registered_name": 1.5,
    "trade": 1.1,
    "fragment": -0.7,
    "one_word": -1.1,
    "sentence": -1.2,
    "lower_case": -1.3,
    "digits": -1.5,
    "symbols": -0.6,
    "town": -0.5,
    "repeated": 1.0,
    "begins_other_name": 0.4,
    "in_address": -0.8,
    "overlaps_host_name": 0.8,
    "equals_host_name": 1.3,
    "join": -1.6,
    "join_in_logo": 1.2,
    "join_changes_size": -0.9,
    "join_changes_case": -1.4,
    "join_starts_with_word": 0.4,
    "join_ends_with_word": 1.6,
    "join_ends_with_company": -0.9,
    "host_name": 0.7,
}


def find_merchant(lines: Sequence[Line], *, country: str | None) -> Finding[str] | None:
    odds_by_name = defaultdict[str, float](float)
    supported_names = set()
    for name, evidence in collect_evidence(lines, country=country):
        log_odds = sum(WEIGHT_BY_EVIDENCE[kind] * value for kind, value in evidence.items())
        odds_by_name[name] += math.exp(log_odds)
        if any(map(evidence.get, CONFIRMING_EVIDENCE)):
            supported_names.add(name)
    best_name = max(odds_by_name, key=odds_by_name.__getitem__, default=None)
    if best_name is None or odds_by_name[best_name] < NO_NAME_ODDS:
        return None
    probability = odds_by_name[best_name] / (NO_NAME_ODDS + sum(odds_by_name.values()))
    is_confirmed = probability >= MIN_CONFIRMED_PROBABILITY and best_name in supported_names
    return Finding(best_name[:MAX_NAME_LENGTH], is_confirmed)


def collect_evidence(lines: Sequence[Line], *, country: str | None) -> list[tuple[str, Evidence]]:
    """Return each possible name with its evidence."""
    page = Page(lines)
    phrases = remove_noise(find_phrases(page), page)
    return [
        (candidate.name, measure_evidence(candidate, phrases, page, country=country))
        for candidate in add_variants(phrases, page)
    ]
