"""Bulk loading of addresses. Rows stream into temporary tables, and SQL merges them."""

from collections.abc import Iterable, Sequence
from typing import LiteralString, cast

from psycopg import AsyncConnection
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.addresses.osm import OsmAddress, OsmSettlement
from shiftmark.addresses.search_text import build_search_text, get_base_number

# Mercator's projection keeps local distances comparable in every direction.
POSITION_COLUMNS: LiteralString = """
    lat float8, lon float8,
    position point GENERATED ALWAYS AS (point(radians(lon), asinh(tan(radians(lat))))) STORED
"""

CREATE_STAGING_TABLES: LiteralString = f"""
    CREATE TEMPORARY TABLE staged_localities (
        name text, search_text text, country text, {POSITION_COLUMNS}
    );
    CREATE TEMPORARY TABLE staged_addresses (
        street text, house_number text, postcode text, locality text, {POSITION_COLUMNS},
        base_number text, search_text text
    );
"""

FILL_MISSING_LOCALITIES: LiteralString = """
    INSERT INTO staged_localities SELECT name, search_name, country, lat, lon FROM towns;
    CREATE INDEX ON staged_localities USING gist (position);
    ANALYZE staged_localities, staged_addresses;

    UPDATE staged_addresses AS address
    SET (locality, search_text) = (
        SELECT name, address.search_text || search_text
        FROM staged_localities
        ORDER BY position <-> address.position
        LIMIT 1
    )
    WHERE locality IS NULL;
"""

MERGE_STAGED_ADDRESSES: LiteralString = """
    INSERT INTO streets (name, locality, postcode, lat, lon, search_text, country)
    SELECT street, locality, postcode, lat, lon, search_text, (
        SELECT country
        FROM staged_localities
        WHERE country IS NOT NULL
        ORDER BY position <-> first_address.position
        LIMIT 1
    )
    FROM (
        SELECT DISTINCT ON (street, locality, postcode) *
        FROM staged_addresses
        ORDER BY street, locality, postcode, house_number
    ) AS first_address
    ON CONFLICT (name, locality, postcode) DO UPDATE SET lat = excluded.lat, lon = excluded.lon;

    INSERT INTO addresses (street_id, base_number, house_number, lat, lon)
    SELECT DISTINCT ON (streets.id, house_number)
        streets.id, base_number, house_number, address.lat, address.lon
    FROM staged_addresses AS address
    JOIN streets ON (streets.name, streets.locality, streets.postcode)
        = (address.street, address.locality, address.postcode)
    ORDER BY streets.id, house_number, address.lat
    ON CONFLICT (street_id, base_number, house_number)
        DO UPDATE SET lat = excluded.lat, lon = excluded.lon;

    DROP TABLE staged_localities, staged_addresses;
    ANALYZE streets, addresses;
    -- Until a vacuum, every search would scan the entries that the index has not merged.
    SELECT gin_clean_pending_list('ix_streets_prefix');
"""


async def load_addresses(
    session: AsyncSession,
    *,
    addresses: Iterable[OsmAddress],
    settlements: Iterable[OsmSettlement] = (),
) -> int:
    """Insert or update `addresses`, and return how many were read.

    An address without a city takes the nearest of `settlements` and the gazetteer's towns.
    """
    # SQLAlchemy has no COPY, so the session's transaction continues on the driver's connection.
    pooled_connection = await (await session.connection()).get_raw_connection()
    connection = cast(AsyncConnection, pooled_connection.driver_connection)
    await connection.execute(CREATE_STAGING_TABLES)
    await _copy_rows(connection, "staged_localities", map(_build_locality_row, settlements))
    address_count = await _copy_rows(
        connection, "staged_addresses", map(_build_address_row, addresses)
    )
    await connection.execute(FILL_MISSING_LOCALITIES)
    await connection.execute(MERGE_STAGED_ADDRESSES)
    return address_count


def _build_locality_row(settlement: OsmSettlement) -> Sequence[object]:
    name, lat, lon = settlement
    return name, build_search_text(name), None, lat, lon


def _build_address_row(address: OsmAddress) -> Sequence[object]:
    search_text = build_search_text(address.street, address.city or "", address.postcode)
    return *address, get_base_number(address.house_number), search_text


async def _copy_rows(
    connection: AsyncConnection, table_name: LiteralString, rows: Iterable[Sequence[object]]
) -> int:
    async with connection.cursor() as cursor:
        async with cursor.copy(f"COPY {table_name} FROM STDIN") as copy:
            for row in rows:
                await copy.write_row(row)
        return cursor.rowcount
