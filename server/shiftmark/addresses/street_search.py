"""Candidates from imported streets and their addresses."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.addresses.candidates import CANDIDATE_LIMIT, Candidate
from shiftmark.addresses.labels import format_address, get_country_name
from shiftmark.addresses.models import Address, Street
from shiftmark.addresses.ranking import get_name_words
from shiftmark.addresses.schemas import SuggestionKind
from shiftmark.addresses.search_text import build_prefix_filter, build_search_text, get_base_number
from shiftmark.sites.models import Site

CREDIT = "© OpenStreetMap contributors"


async def find_streets(
    session: AsyncSession, *, organisation_id: UUID, words: Sequence[str], is_fuzzy: bool
) -> list[Candidate]:
    """Return the streets that match `words`, and their addresses with a number in `words`."""
    statement = (
        _select_by_similarity(words) if is_fuzzy else _select_by_prefix(words, organisation_id)
    )
    streets = list(await session.scalars(statement.limit(CANDIDATE_LIMIT)))
    addresses = await _find_addresses(session, streets, words)
    return [
        _build_candidate(street, address)
        for street in streets
        for address in (None, *addresses.get(street.id, ()))
    ]


def _select_by_similarity(words: Sequence[str]) -> Select[Street]:
    # A nearest-neighbour scan costs the same for any query. With the `<%` operator, a common
    # word such as "road" makes PostgreSQL score a third of all streets.
    return select(Street).order_by(Street.search_text.op("<->>")(" ".join(words)))


def _select_by_prefix(words: Sequence[str], organisation_id: UUID) -> Select[Street]:
    required_words = get_name_words(words)
    # A number may be a house number, so it is optional. It may also be a postcode or part of the
    # street's name, so the streets that contain it come first.
    number_matches = [
        (Street.search_text + " ").like(f"% {word} %").desc()
        for word in words
        if word not in required_words
    ]
    return (
        select(Street)
        .where(build_prefix_filter(Street.search_text, required_words))
        .order_by(*number_matches, _build_distance_to_sites(organisation_id), Street.id)
    )


def _build_distance_to_sites(organisation_id: UUID) -> ColumnElement[float]:
    """Return a street's distance in degrees from the mean position of the organisation's sites."""
    mean_position = (
        select(func.point(func.avg(Site.lon), func.avg(Site.lat)))
        .where(Site.organisation_id == organisation_id)
        .scalar_subquery()
    )
    return func.point(Street.lon, Street.lat).op("<->")(mean_position)


async def _find_addresses(
    session: AsyncSession, streets: Sequence[Street], words: Sequence[str]
) -> dict[int, list[Address]]:
    addresses_by_street_id: dict[int, list[Address]] = {}
    base_numbers = {get_base_number(word) for word in words} - {""}
    if streets and base_numbers:
        statement = select(Address).where(
            Address.street_id.in_([street.id for street in streets]),
            Address.base_number.in_(base_numbers),
        )
        for address in await session.scalars(statement.order_by(Address.house_number)):
            addresses_by_street_id.setdefault(address.street_id, []).append(address)
    return addresses_by_street_id


def _build_candidate(street: Street, address: Address | None) -> Candidate:
    label = format_address(
        house_number=address.house_number if address else "",
        street=street.name,
        # Without it, the rows of a street that has several postcodes make one suggestion.
        postcode=street.postcode if address else "",
        locality=street.locality,
        country=street.country,
    )
    return Candidate(
        kind=SuggestionKind.ADDRESS if address else SuggestionKind.STREET,
        label=label,
        lat=(address or street).lat,
        lon=(address or street).lon,
        credit=CREDIT,
        search_text=build_search_text(label, street.postcode, get_country_name(street.country)),
    )
