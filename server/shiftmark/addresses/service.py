from collections.abc import Iterable, Sequence

from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.addresses.candidates import Candidate
from shiftmark.addresses.coordinates import parse_coordinates
from shiftmark.addresses.ranking import has_unmatched_word, score_match
from shiftmark.addresses.schemas import AddressSuggestion, SuggestionKind
from shiftmark.addresses.search_text import split_search_words
from shiftmark.addresses.site_search import find_sites
from shiftmark.addresses.street_search import find_streets
from shiftmark.addresses.town_search import find_mentioned_towns, find_towns
from shiftmark.organisations.models import Organisation
from shiftmark.punches.zone import Coordinates

MIN_QUERY_LENGTH = 2
MAX_WORD_COUNT = 16
MAX_SUGGESTION_COUNT = 10


async def search_addresses(
    session: AsyncSession, *, organisation: Organisation, query: str
) -> list[AddressSuggestion]:
    """Return the best matches for `query`, best first."""
    if coordinates := parse_coordinates(query):
        return [_build_coordinates_suggestion(coordinates)]
    words = split_search_words(query)[:MAX_WORD_COUNT]
    if len("".join(words)) < MIN_QUERY_LENGTH or "://" in query:
        return []
    towns = await find_mentioned_towns(session, country=organisation.country, words=words)
    if candidates := await _find_candidates(session, organisation, words, is_fuzzy=False):
        return _build_suggestions(words, _rank_candidates(words, [*towns, *candidates]))
    # The fuzzy pass is slower, so it runs only if nothing matches as typed.
    candidates = await _find_candidates(session, organisation, words, is_fuzzy=True)
    # For a street that is not imported, its town is a starting point for placing the pin.
    return _build_suggestions(words, [*_rank_candidates(words, [*towns, *candidates]), *towns])


async def _find_candidates(
    session: AsyncSession, organisation: Organisation, words: Sequence[str], *, is_fuzzy: bool
) -> list[Candidate]:
    sites = await find_sites(
        session, organisation_id=organisation.id, words=words, is_fuzzy=is_fuzzy
    )
    towns = await find_towns(session, country=organisation.country, words=words, is_fuzzy=is_fuzzy)
    streets = await find_streets(
        session, organisation_id=organisation.id, words=words, is_fuzzy=is_fuzzy
    )
    return [*sites, *towns, *streets]


def _rank_candidates(words: Sequence[str], candidates: Iterable[Candidate]) -> list[Candidate]:
    """Drop the candidates that do not match and sort the others. A tie keeps its order."""
    scored = [(score_match(words, item.search_text.split()), item) for item in candidates]
    return [item for score, item in sorted(scored, key=lambda pair: -pair[0]) if score > 0]


def _build_suggestions(
    words: Sequence[str], candidates: Iterable[Candidate]
) -> list[AddressSuggestion]:
    candidates_by_label: dict[str, Candidate] = {}
    for candidate in candidates:
        candidates_by_label.setdefault(candidate.label, candidate)
    return [
        AddressSuggestion(
            kind=candidate.kind,
            label=candidate.label,
            lat=candidate.lat,
            lon=candidate.lon,
            credit=candidate.credit,
            is_partial=has_unmatched_word(words, candidate.search_text.split()),
        )
        for candidate in list(candidates_by_label.values())[:MAX_SUGGESTION_COUNT]
    ]


def _build_coordinates_suggestion(coordinates: Coordinates) -> AddressSuggestion:
    lat, lon = coordinates
    return AddressSuggestion(
        kind=SuggestionKind.COORDINATES,
        label=f"{lat:.5f}, {lon:.5f}",
        lat=lat,
        lon=lon,
        credit=None,
        is_partial=False,
    )
