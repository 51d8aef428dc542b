from shiftmark.addresses.osm import OsmSettlement
from tests.addresses.builders import build_address, search_addresses, search_labels, store_addresses


async def test_second_import_updates_the_position(session, manager_client):
    await store_addresses(session, build_address(lat=47.14))

    await store_addresses(session, build_address(lat=47.15))

    assert (await search_addresses(manager_client, "Städtle 3"))[0]["lat"] == 47.15


async def test_address_on_both_a_node_and_a_building_is_stored_once(session, manager_client):
    await store_addresses(session, build_address(lat=47.1406), build_address(lat=47.1407))

    labels = await search_labels(manager_client, "Städtle 3")

    assert labels == ["Städtle 3, 9490 Vaduz", "Städtle, Vaduz"]


async def test_address_without_a_city_takes_the_nearest_settlement(session, manager_client):
    address = build_address(city=None, lat=47.152, lon=9.512)

    await store_addresses(session, address, settlements=[OsmSettlement("Mühleholz", 47.153, 9.512)])

    assert await search_labels(manager_client, "stadtle muhleholz") == ["Städtle, Mühleholz"]


async def test_address_without_a_city_or_settlement_takes_the_nearest_town(session, manager_client):
    await store_addresses(session, build_address(city=None))

    assert await search_labels(manager_client, "Städtle") == ["Städtle, Vaduz"]
