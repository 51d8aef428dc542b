from dataclasses import dataclass

from shiftmark.addresses.schemas import AddressSuggestion

# The number of rows that each source hands to the ranking.
CANDIDATE_LIMIT = 60


@dataclass(frozen=True)
class Candidate:
    suggestion: AddressSuggestion
    search_text: str
