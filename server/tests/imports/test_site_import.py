import asyncio

import pytest

from tests.imports.builders import get_counts, import_lines
from tests.support.builders import create_site

HEADER = "name;address;lat;lon;radius_m;wifi_names"
CLINIC_LINE = "North Clinic;Calle Mayor 1, Madrid;40,4166;-3,7047"


async def import_sites(client, *lines):
    return await import_lines(client, "sites", HEADER, *lines)


async def get_only_site(client):
    [site] = (await client.get("/sites")).json()["items"]
    return site


async def test_decimal_commas_are_read(manager_client):
    await import_sites(manager_client, CLINIC_LINE)

    site = await get_only_site(manager_client)
    assert (site["lat"], site["lon"]) == (40.4166, -3.7047)


@pytest.mark.parametrize(
    ("cell", "expected_radius_m"),
    [("", 100), ("150,00", 150), ("1.500", 1500), ("1,500", 1500), ("1 500 m", 1500), ("١٥٠", 150)],
)
async def test_radius_is_read_as_spreadsheets_format_it(manager_client, cell, expected_radius_m):
    await import_sites(manager_client, f"{CLINIC_LINE};{cell}")

    assert (await get_only_site(manager_client))["radiusM"] == expected_radius_m


async def test_wifi_names_keep_their_inner_spaces(manager_client):
    await import_sites(manager_client, f"{CLINIC_LINE};;Clinic  Staff | Clinic-5G")

    assert (await get_only_site(manager_client))["wifiNames"] == ["Clinic  Staff", "Clinic-5G"]


async def test_row_updates_the_filled_cells_of_the_site_with_its_name(
    session, organisation, manager_client
):
    await create_site(session, organisation, name="north clinic", radius_m=300)

    await import_sites(manager_client, CLINIC_LINE)

    site = await get_only_site(manager_client)
    assert (site["lat"], site["radiusM"]) == (40.4166, 300)


async def test_name_matches_whatever_its_apostrophe(session, organisation, manager_client):
    await create_site(session, organisation, name="St John’s")

    assert get_counts(await import_sites(manager_client, "St John's;High Street;51;0")) == (0, 1)


async def test_second_import_changes_nothing(manager_client):
    await import_sites(manager_client, CLINIC_LINE)

    assert get_counts(await import_sites(manager_client, CLINIC_LINE)) == (0, 0)


async def test_file_sent_twice_at_once_creates_its_sites_once(manager_client):
    results = await asyncio.gather(*(import_sites(manager_client, CLINIC_LINE) for _ in range(2)))

    assert sorted(map(get_counts, results)) == [(0, 0), (1, 0)]


async def test_invalid_cells_are_named_by_column(manager_client):
    result = await import_sites(manager_client, "Depot;Wharf Road;91;0;10")

    message = "lat: Must be at most 90. radius_m: Must be at least 25."
    assert result["errors"] == [{"row": 2, "message": message}]


async def test_unquoted_decimal_commas_are_not_read_as_other_columns(manager_client):
    result = await import_lines(manager_client, "sites", "name,address,lat,lon", "A,B,52,52,13,40")

    [error] = result["errors"]
    assert error["message"].startswith("There are more cells than columns.")


async def test_name_of_several_sites_is_reported(session, organisation, manager_client):
    for _ in range(2):
        await create_site(session, organisation, name="North Clinic")

    [error] = (await import_sites(manager_client, CLINIC_LINE))["errors"]

    assert error["message"] == "Several sites are called “North Clinic”. Rename one first."
