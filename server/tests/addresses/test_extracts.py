import asyncio

import osmium
import pytest
from osmium.osm.mutable import Node, Relation, Way
from typer.testing import CliRunner

from shiftmark.addresses.osm import read_addresses, read_settlements
from shiftmark.cli import cli
from tests.addresses.builders import search_labels

TAGS = {"addr:street": "Städtle", "addr:housenumber": "3", "addr:city": "Vaduz"}
CORNERS = [
    Node(id=node_id, location=location)
    for node_id, location in enumerate([(9.0, 47.0), (9.2, 47.0), (9.2, 47.2), (9.0, 47.2)], 1)
]
OUTLINE = [1, 2, 3, 4, 1]


def build_node(tags):
    return Node(id=1, location=(9.52, 47.14), tags=tags)


@pytest.fixture
def write_extract(tmp_path):
    def write(*entities):
        path = tmp_path / "extract.osm.pbf"
        with osmium.SimpleWriter(path) as writer:
            for entity in entities:
                writer.add(entity)
        return path

    return write


@pytest.fixture
def run_import(database_url):
    async def run(path):
        arguments = ["import-addresses", str(path)]
        environment = {"DATABASE_URL": database_url}
        return await asyncio.to_thread(CliRunner().invoke, cli, arguments, env=environment)

    return run


def test_address_on_a_building_lies_at_its_centre(write_extract):
    [address] = read_addresses(write_extract(*CORNERS, Way(id=1, nodes=OUTLINE, tags=TAGS)))

    assert (address.lat, address.lon) == pytest.approx((47.1, 9.1))


def test_address_on_a_multipolygon_lies_at_its_centre(write_extract):
    building = Relation(id=1, members=[("w", 1, "outer")], tags=TAGS | {"type": "multipolygon"})

    [address] = read_addresses(write_extract(*CORNERS, Way(id=1, nodes=OUTLINE), building))

    assert (address.lat, address.lon) == pytest.approx((47.1, 9.1))


def test_clipped_building_uses_the_nodes_in_the_extract(write_extract):
    [address] = read_addresses(write_extract(*CORNERS[:2], Way(id=1, nodes=OUTLINE, tags=TAGS)))

    assert (address.lat, address.lon) == pytest.approx((47.0, 9.1))


def test_building_with_no_node_in_the_extract_is_skipped(write_extract):
    assert list(read_addresses(write_extract(Way(id=1, nodes=OUTLINE, tags=TAGS)))) == []


def test_list_of_house_numbers_gives_one_address_each(write_extract):
    path = write_extract(build_node(TAGS | {"addr:housenumber": "3; 5"}))

    assert [address.house_number for address in read_addresses(path)] == ["3", "5"]


def test_village_is_read_as_a_settlement(write_extract):
    path = write_extract(build_node({"place": "village", "name": "Planken"}))

    assert list(read_settlements(path)) == [("Planken", 47.14, 9.52)]


async def test_command_makes_an_extract_searchable(manager_client, write_extract, run_import):
    await run_import(write_extract(build_node(TAGS)))

    assert (await search_labels(manager_client, "Städtle 3"))[0] == "Städtle 3, Vaduz"


async def test_command_refuses_a_file_of_another_format(tmp_path, run_import):
    path = tmp_path / "sites.csv"
    path.write_text("name,address\n")

    result = await run_import(path)

    assert result.exit_code == 1
    assert "sites.csv is not a complete .osm.pbf extract" in result.output


async def test_truncated_extract_imports_nothing(manager_client, write_extract, run_import):
    path = write_extract(build_node(TAGS), Way(id=1, nodes=OUTLINE))
    path.write_bytes(path.read_bytes()[:-5])

    result = await run_import(path)

    assert result.exit_code == 1
    assert "Städtle 3, Vaduz" not in await search_labels(manager_client, "Städtle 3")
