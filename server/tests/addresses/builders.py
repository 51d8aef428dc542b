from shiftmark.addresses.loading import load_addresses
from shiftmark.addresses.osm import OsmAddress


def build_address(**fields):
    return OsmAddress("Städtle", "3", "9490", "Vaduz", 47.1406, 9.5215)._replace(**fields)


async def store_addresses(session, *addresses, settlements=()):
    await load_addresses(session, addresses=addresses, settlements=settlements)
    await session.commit()


async def search_addresses(client, query):
    response = await client.get("/addresses", params={"query": query})
    return response.raise_for_status().json()["items"]


async def search_labels(client, query):
    return [suggestion["label"] for suggestion in await search_addresses(client, query)]
