"""Rules out the candidates that only look like a name."""

import re
from collections.abc import Sequence

from rapidfuzz import fuzz

from shiftmark.receipts.extraction.merchant.candidates import Candidate
from shiftmark.receipts.extraction.merchant.names import is_generic, is_same_name
from shiftmark.receipts.extraction.merchant.page import Page
from shiftmark.receipts.extraction.merchant.vocabulary import ARTICLE_PATTERN
from shiftmark.receipts.extraction.text import keep_alphanumerics

PRICE_PATTERN = re.compile(r" \W?\d+[.,]\d\d(?: +\S)?$")
MIN_LOGO_SIMILARITY = 65
# A fraction of half the paper's width.
MIN_NOTE_OFFSET = 0.4
# A multiple of the note's height.
MIN_NOTE_SPACING = 1.5


def remove_noise(phrases: Sequence[Candidate], page: Page) -> list[Candidate]:
    return [
        phrase
        for phrase in phrases
        if not (
            is_generic(phrase.name)
            or _is_item(phrase, page)
            or _is_misread_logo(phrase, phrases, page)
            or _lacks_article(phrase, phrases)
            or _is_margin_note(phrase, page)
            or _is_town_of_address(phrase, page)
        )
    ]


def _is_item(phrase: Candidate, page: Page) -> bool:
    has_price = PRICE_PATTERN.search(page.lines[phrase.line_indexes.start].text)
    return has_price is not None and not page.is_logo(phrase.parts[0])


def _is_misread_logo(phrase: Candidate, phrases: Sequence[Candidate], page: Page) -> bool:
    """Return whether `phrase` is one large word that is nearly a word of a name in plain print."""
    if " " in phrase.name or not page.is_logo(phrase.parts[0]):
        return False
    similarities = (
        fuzz.ratio(phrase.name, word, processor=keep_alphanumerics)
        for other in phrases
        if not page.is_logo(other.parts[0]) and other.recognition_score >= phrase.recognition_score
        for word in other.name.split()
    )
    is_similar = max(similarities, default=0) >= MIN_LOGO_SIMILARITY
    return is_similar and not page.is_repeated(phrase.name, phrase.line_indexes)


def _lacks_article(phrase: Candidate, phrases: Sequence[Candidate]) -> bool:
    """Return whether `phrase` is a logo's one large word, as "Georges" of "Chez Georges"."""
    return any(
        ARTICLE_PATTERN.match(other.name) and is_same_name(phrase.name, other.name.split()[-1])
        for other in phrases
        if other.line_indexes.start == phrase.line_indexes.stop
    )


def _is_margin_note(phrase: Candidate, page: Page) -> bool:
    """Return whether `phrase` is large, off centre and apart from the print, as handwriting is."""
    part = phrase.parts[-1]
    gaps = ((line.centre - part.centre).imag for line in page.lines[phrase.line_indexes.stop :])
    return (
        page.is_logo(part)
        and page.get_offset(part) > MIN_NOTE_OFFSET
        and all(gap > MIN_NOTE_SPACING * part.height for gap in gaps)
        and not page.is_repeated(phrase.name, phrase.line_indexes)
    )


def _is_town_of_address(phrase: Candidate, page: Page) -> bool:
    return (
        phrase.line_indexes.start - 1 in page.address_indexes
        and " " not in phrase.name
        and not page.is_logo(phrase.parts[0])
        and not page.is_repeated(phrase.name, phrase.line_indexes)
    )
