"""Madrid streets to find in the site form. Positions are approximate and numbers are generated."""

from collections.abc import Iterator

from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.addresses.loading import load_addresses
from shiftmark.addresses.osm import OsmAddress

HOUSE_COUNT = 120
# A street's name, its postcode, and the positions of its first and last house.
STREETS = [
    ("Calle de Alcalá", "28009", (40.4172, -3.7020), (40.4245, -3.6750)),
    ("Calle de Alcántara", "28006", (40.4254, -3.6741), (40.4345, -3.6735)),
    ("Calle de Atocha", "28012", (40.4147, -3.7059), (40.4092, -3.6927)),
    ("Calle de Bravo Murillo", "28003", (40.4334, -3.7043), (40.4500, -3.7034)),
    ("Calle de Embajadores", "28012", (40.4110, -3.7069), (40.3995, -3.6985)),
    ("Calle de Goya", "28001", (40.4256, -3.6900), (40.4243, -3.6690)),
    ("Calle de Ibiza", "28009", (40.4187, -3.6785), (40.4182, -3.6692)),
    ("Calle de Serrano", "28006", (40.4205, -3.6885), (40.4420, -3.6858)),
    ("Calle Mayor", "28013", (40.4166, -3.7047), (40.4150, -3.7137)),
    ("Gran Vía", "28013", (40.4189, -3.6968), (40.4234, -3.7109)),
    ("Paseo de la Castellana", "28046", (40.4257, -3.6903), (40.4500, -3.6910)),
    ("Paseo de la Chopera", "28045", (40.3893, -3.6950), (40.3965, -3.7020)),
    ("Ronda de Atocha", "28012", (40.4076, -3.6930), (40.4056, -3.6985)),
]


async def seed_addresses(session: AsyncSession) -> None:
    await load_addresses(session, addresses=_generate_addresses())


def _generate_addresses() -> Iterator[OsmAddress]:
    for street, postcode, (first_lat, first_lon), (last_lat, last_lon) in STREETS:
        for number in range(1, HOUSE_COUNT + 1):
            fraction = number / HOUSE_COUNT
            lat = first_lat + (last_lat - first_lat) * fraction
            lon = first_lon + (last_lon - first_lon) * fraction
            yield OsmAddress(street, str(number), postcode, "Madrid", lat, lon)
