"""The import of sites. Rows match existing sites by name."""

import asyncio
import re
from dataclasses import dataclass
from functools import partial

from anyascii import anyascii
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.events.schemas import Topic
from shiftmark.events.service import publish_event
from shiftmark.imports.importer import Importer, ImportPlan, plan_rows, split_list_cell
from shiftmark.imports.schemas import RowChange
from shiftmark.imports.site_index import SiteIndex, load_site_index
from shiftmark.imports.table import TableLayout, TableRow
from shiftmark.members.models import Member
from shiftmark.sites.models import Site
from shiftmark.sites.schemas import SiteCreate

LAYOUT = TableLayout(
    required_columns=("name", "address", "lat", "lon"),
    optional_columns=("radius_m", "wifi_names"),
    aliases={
        "site name": "name",
        "latitude": "lat",
        "longitude": "lon",
        "lng": "lon",
        "radius": "radius_m",
        "wifi": "wifi_names",
        "wifi name": "wifi_names",
    },
    verbatim_columns=("wifi_names",),
)
DEFAULT_RADIUS_M = 100
# No radius is below 25, so "1,500" and "1.500" can only be fifteen hundred.
THOUSANDS_SEPARATOR_PATTERN = re.compile(r"(?<=^\d)[.' ](?=\d{3}(?:\.\d+)?$)")


@dataclass(frozen=True)
class SiteEntry:
    existing_site: Site | None
    # Only the columns that the row fills: an empty cell keeps the stored value.
    values: dict[str, object]


async def _plan_import(
    session: AsyncSession, manager: Member, rows: list[TableRow]
) -> ImportPlan[SiteEntry]:
    site_index = await load_site_index(session, organisation_id=manager.organisation_id)
    return await asyncio.to_thread(
        plan_rows, rows, partial(_plan_row, site_index), key_column="name"
    )


def _plan_row(site_index: SiteIndex, row: TableRow) -> tuple[SiteEntry, RowChange] | None:
    parsed = SiteCreate.model_validate(
        {"radius_m": DEFAULT_RADIUS_M}
        | {column: _parse_cell(column, cell) for column, cell in row.cells.items()}
    )
    values = parsed.model_dump(include=set(row.cells))
    site = site_index.find_site(parsed.name)
    if site and all(getattr(site, column) == value for column, value in values.items()):
        return None
    change = RowChange(row=row.number, is_new=site is None, name=parsed.name, detail=parsed.address)
    return SiteEntry(site, values), change


def _parse_cell(column: str, cell: str) -> object:
    match column:
        case "lat" | "lon":
            return _normalise_number(cell.removesuffix("°"))
        case "radius_m":
            return THOUSANDS_SEPARATOR_PATTERN.sub("", _normalise_number(cell.removesuffix("m")))
        case "wifi_names":
            return split_list_cell(cell)
        case _:
            return cell


def _normalise_number(cell: str) -> str:
    """Convert Arabic-Indic digits, a typographic minus and a decimal comma."""
    return anyascii(cell).strip().replace(",", ".")


async def _apply_entries(session: AsyncSession, manager: Member, entries: list[SiteEntry]) -> None:
    for entry in entries:
        site = entry.existing_site or Site(
            organisation_id=manager.organisation_id, radius_m=DEFAULT_RADIUS_M
        )
        for column, value in entry.values.items():
            setattr(site, column, value)
        session.add(site)
    publish_event(session, topic=Topic.SITES, organisation_id=manager.organisation_id)


SITE_IMPORTER = Importer(layout=LAYOUT, plan_import=_plan_import, apply_entries=_apply_entries)
