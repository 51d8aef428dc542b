"""Candidates from the organisation's own sites."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.addresses.candidates import CANDIDATE_LIMIT, Candidate
from shiftmark.addresses.schemas import SuggestionKind
from shiftmark.addresses.search_text import build_prefix_filter
from shiftmark.sites.models import Site


async def find_sites(
    session: AsyncSession, *, organisation_id: UUID, words: Sequence[str], is_fuzzy: bool
) -> list[Candidate]:
    statement = select(Site).where(Site.organisation_id == organisation_id)
    if is_fuzzy:
        similarity = func.word_similarity(" ".join(words), Site.search_text)
        statement = statement.order_by(similarity.desc())
    else:
        statement = statement.where(build_prefix_filter(Site.search_text, words))
    sites = await session.scalars(statement.order_by(Site.name).limit(CANDIDATE_LIMIT))
    return [_build_candidate(site) for site in sites]


def _build_candidate(site: Site) -> Candidate:
    return Candidate(
        kind=SuggestionKind.SITE,
        label=site.address,
        lat=site.lat,
        lon=site.lon,
        credit=None,
        search_text=site.search_text,
    )
