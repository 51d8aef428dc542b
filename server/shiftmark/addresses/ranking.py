"""Scoring of a candidate's words against the words of a query."""

from collections.abc import Collection, Sequence

from rapidfuzz.distance import OSA

PREFIX_SCORE = 0.9
TYPO_SCORE = 0.8
MIN_TYPO_WORD_LENGTH = 4
MIN_NAME_SCORE = 0.7


def get_name_words(words: Sequence[str]) -> list[str]:
    """Return `words` without those that can be a house number, unless all of them can."""
    return [word for word in words if not word[0].isdigit()] or list(words)


def score_match(query_words: Sequence[str], candidate_words: Collection[str]) -> float:
    """Return the share of the query that the candidate matches in any order, from 0 to 1.

    A candidate that matches too little of the name words scores 0, whatever its numbers.
    """
    if _score_words(get_name_words(query_words), candidate_words) < MIN_NAME_SCORE:
        return 0
    return _score_words(query_words, candidate_words)


def has_unmatched_word(query_words: Sequence[str], candidate_words: Collection[str]) -> bool:
    return any(_score_word(word, candidate_words) == 0 for word in query_words)


def _score_words(words: Sequence[str], candidate_words: Collection[str]) -> float:
    matched_length = sum(len(word) * _score_word(word, candidate_words) for word in words)
    return matched_length / sum(len(word) for word in words)


def _score_word(word: str, candidate_words: Collection[str]) -> float:
    if word in candidate_words:
        return 1
    if any(candidate.startswith(word) for candidate in candidate_words):
        return PREFIX_SCORE
    if any(_is_typo(word, candidate) for candidate in candidate_words):
        return TYPO_SCORE
    return 0


def _is_typo(word: str, candidate: str) -> bool:
    """Return whether `word` is one edit away from `candidate` or from its beginning."""
    if len(word) < MIN_TYPO_WORD_LENGTH or not word.isalpha():
        return False
    return min(OSA.distance(word, candidate), OSA.distance(word, candidate[: len(word)])) <= 1
