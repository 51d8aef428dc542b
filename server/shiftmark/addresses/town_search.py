"""Candidates from the gazetteer."""

from collections.abc import Sequence

from sqlalchemy import ColumnElement, case, select
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.addresses.candidates import CANDIDATE_LIMIT, Candidate
from shiftmark.addresses.models import Town
from shiftmark.addresses.ranking import get_name_words
from shiftmark.addresses.schemas import SuggestionKind
from shiftmark.addresses.search_text import build_prefix_filter, build_search_text

CREDIT = "GeoNames (CC BY 4.0)"
# A town in the organisation's country ranks as if it were this many times larger.
HOME_COUNTRY_WEIGHT = 20
MAX_NAME_WORD_COUNT = 4
# A longer query is a street address, not a misspelt town.
MAX_FUZZY_WORD_COUNT = 3


async def find_towns(
    session: AsyncSession, *, country: str | None, words: Sequence[str], is_fuzzy: bool
) -> list[Candidate]:
    name_words = get_name_words(words)
    condition: ColumnElement[bool]
    if is_fuzzy:
        if len(words) > MAX_FUZZY_WORD_COUNT:
            return []
        distance = Town.search_name.op("<->")(" ".join(name_words))
        condition = Town.id.in_(select(Town.id).order_by(distance).limit(CANDIDATE_LIMIT))
    else:
        condition = build_prefix_filter(Town.search_text, name_words)
    return [_build_candidate(town) for town in await _fetch_towns(session, condition, country)]


async def find_mentioned_towns(
    session: AsyncSession, *, country: str | None, words: Sequence[str]
) -> list[Candidate]:
    """Return the towns with a whole name, in any language, in `words`.

    The last mention comes first, so that "London Road, Leeds" gives Leeds before London.
    """
    end_by_phrase = {
        build_search_text(*words[start:end]): end
        for end in range(1, len(words) + 1)
        for start in range(max(0, end - MAX_NAME_WORD_COUNT), end)
    }
    condition = Town.all_search_names.overlap(list(end_by_phrase))
    mentions = [
        (town, name)
        for town in await _fetch_towns(session, condition, country)
        for name in town.all_search_names
        if name in end_by_phrase
    ]
    mentions.sort(key=lambda mention: -end_by_phrase[mention[1]])
    return [_build_candidate(town, mentioned_name=name) for town, name in mentions]


async def _fetch_towns(
    session: AsyncSession, condition: ColumnElement[bool], country: str | None
) -> list[Town]:
    weight = Town.population * case((Town.country == country, HOME_COUNTRY_WEIGHT), else_=1)
    statement = select(Town).where(condition).order_by(weight.desc()).limit(CANDIDATE_LIMIT)
    return list(await session.scalars(statement))


def _build_candidate(town: Town, mentioned_name: str = "") -> Candidate:
    return Candidate(
        kind=SuggestionKind.TOWN,
        label=town.label,
        lat=town.lat,
        lon=town.lon,
        credit=CREDIT,
        search_text=town.search_text + mentioned_name,
    )
