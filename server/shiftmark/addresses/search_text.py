"""The normalised text that searches compare: lower-case ASCII words without punctuation."""

import re
from collections.abc import Iterable

from anyascii import anyascii
from sqlalchemy import ColumnElement, SQLColumnExpression, and_, true

WORD_PATTERN = re.compile(r"[a-z0-9]+")
DIGITS_PATTERN = re.compile(r"[0-9]+")


def split_search_words(text: str) -> list[str]:
    return WORD_PATTERN.findall(anyascii(text).lower())


def build_search_text(*texts: str) -> str:
    """Return the distinct words of `texts`, each after a space so that LIKE finds its start."""
    return "".join(f" {word}" for word in dict.fromkeys(split_search_words(" ".join(texts))))


def get_base_number(house_number: str) -> str:
    """Return the first run of digits in `house_number`, or an empty string."""
    match = DIGITS_PATTERN.search(anyascii(house_number))
    return match[0] if match else ""


def build_prefix_filter(
    search_text: SQLColumnExpression[str], words: Iterable[str]
) -> ColumnElement[bool]:
    """Match rows in which each of `words`, from `split_search_words`, starts a word."""
    return and_(true(), *(search_text.like(f"% {word}%") for word in words))
