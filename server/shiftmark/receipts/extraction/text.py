"""Normalises recognised text, so that it can be matched and compared."""

import re
from functools import lru_cache

from anyascii import anyascii

# These are dropped, because anyascii would spell them as letters joined to the nearest word.
CURRENCY_SYMBOL_PATTERN = re.compile("[€£¥₹]")
SPACED_WORD_PATTERN = re.compile(
    r"""
    (?<![a-z\d']) [a-z]
    (?:
        (?:[ \-][a-z]){2,}   # "t o t a l"
        | (?:\.[a-z])+       # "t.v.a"
    )
    (?![a-z\d])
    """,
    re.VERBOSE,
)


def normalise_text(text: str) -> str:
    """Return `text` in lower-case ASCII with single spaces, for keyword matching."""
    return re.sub(r"\s+", " ", anyascii(CURRENCY_SYMBOL_PATTERN.sub(" ", text))).lower().strip()


def join_spaced_letters(text: str) -> str:
    """Return normalised `text` with "t o t a l" as "total" and "t.v.a" as "tva"."""
    return SPACED_WORD_PATTERN.sub(lambda match: match[0][::2], text)


@lru_cache(maxsize=1024)
def keep_alphanumerics(text: str) -> str:
    """Return the normalised letters and digits of `text`: "billsdiner" for "Bill's Diner"."""
    return re.sub(r"[\W_]", "", normalise_text(text))
