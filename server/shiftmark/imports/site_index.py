from collections import defaultdict
from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.core.field_messages import FieldError
from shiftmark.core.translation import translate
from shiftmark.imports.table import build_match_key
from shiftmark.sites.models import Site


class SiteIndex:
    """Finds a site by the name in a cell, whatever its case."""

    def __init__(self, sites: Iterable[Site]) -> None:
        self._sites_by_name: defaultdict[str, list[Site]] = defaultdict(list)
        for site in sites:
            self._sites_by_name[build_match_key(site.name)].append(site)

    def find_site(self, name: str) -> Site | None:
        """Prefer an active site to an archived one. Raises FieldError if `name` is ambiguous."""
        sites = self._sites_by_name[build_match_key(name)]
        sites = [site for site in sites if not site.archived] or sites
        if len(sites) > 1:
            raise FieldError(
                translate("Several sites are called “{name}”. Rename one first.", name=name)
            )
        return sites[0] if sites else None


async def load_site_index(session: AsyncSession, *, organisation_id: UUID) -> SiteIndex:
    return SiteIndex(
        await session.scalars(select(Site).where(Site.organisation_id == organisation_id))
    )
