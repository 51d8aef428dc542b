from dataclasses import dataclass

from shiftmark.addresses.schemas import SuggestionKind

# The number of rows that each source hands to the ranking.
CANDIDATE_LIMIT = 60


@dataclass(frozen=True, kw_only=True)
class Candidate:
    kind: SuggestionKind
    label: str
    lat: float
    lon: float
    credit: str | None
    search_text: str
