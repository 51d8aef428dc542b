"""Matches lists of keywords against normalised text."""

import re
from collections.abc import Collection

from rapidfuzz import process
from rapidfuzz.distance import Levenshtein

from shiftmark.receipts.extraction.text import normalise_text


def split_keywords(keywords: str) -> list[str]:
    """Return the normalised phrases of the comma-separated `keywords`, longest first."""
    return sorted((normalise_text(phrase) for phrase in keywords.split(",")), key=len, reverse=True)


def compile_keywords(keywords: str) -> re.Pattern[str]:
    """Return a pattern that finds any phrase of `keywords` as whole words in normalised text.

    The words of a phrase may be joined or punctuated: "sub total" also finds "sub-total".
    """
    phrases = (
        r"[ .\-]*".join(map(re.escape, phrase.split())) for phrase in split_keywords(keywords)
    )
    return re.compile(rf"(?<![a-z])(?:{'|'.join(phrases)})(?![a-z])", re.IGNORECASE)


def correct_word(word: str, known_words: Collection[str]) -> str:
    """Return the known word that is one misread character from `word`, or else `word`."""
    nearest = process.extractOne(
        word, list(known_words), scorer=Levenshtein.distance, score_cutoff=1
    )
    return nearest[0] if nearest else word
