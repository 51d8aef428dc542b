"""Streaming of addresses and settlements from an OpenStreetMap extract."""

from collections.abc import Iterable, Iterator
from pathlib import Path
from statistics import fmean
from tempfile import TemporaryDirectory
from typing import NamedTuple

import osmium
from osmium.filter import KeyFilter, TagFilter
from osmium.osm import NODE, Area, Node, NodeRef, Way
from osmium.osm.types import OSMEntity

from shiftmark.punches.zone import Coordinates

HOUSE_NUMBER_KEY = "addr:housenumber"
SETTLEMENT_TYPES = ("city", "town", "village")


class InvalidExtractError(Exception):
    """The file is not a complete .osm.pbf extract."""


class OsmAddress(NamedTuple):
    street: str
    house_number: str
    postcode: str
    city: str | None
    lat: float
    lon: float


class OsmSettlement(NamedTuple):
    name: str
    lat: float
    lon: float


def read_settlements(path: Path) -> Iterator[OsmSettlement]:
    settlement_filter = TagFilter(*(("place", value) for value in SETTLEMENT_TYPES))
    processor = osmium.FileProcessor(_open_extract(path), NODE).with_filter(settlement_filter)
    for entity in _read_entities(processor, path):
        if (name := entity.tags.get("name")) and (centre := _get_centre(entity)):
            yield OsmSettlement(name, *centre)


def read_addresses(path: Path) -> Iterator[OsmAddress]:
    """Yield the addresses on the nodes, ways and multipolygons of the extract at `path`."""
    with TemporaryDirectory() as index_directory:
        processor = (
            osmium.FileProcessor(_open_extract(path))
            # The node location index is file-backed: a country's does not fit in memory.
            .with_locations(f"sparse_file_array,{index_directory}/nodes")
            .with_areas(KeyFilter(HOUSE_NUMBER_KEY))
            .with_filter(KeyFilter(HOUSE_NUMBER_KEY))
        )
        for entity in _read_entities(processor, path):
            yield from _extract_addresses(entity)


def _open_extract(path: Path) -> osmium.io.File:
    return osmium.io.File(path, "pbf")


def _read_entities(processor: osmium.FileProcessor, path: Path) -> Iterator[OSMEntity]:
    try:
        yield from processor
    except RuntimeError as error:
        raise InvalidExtractError(f"{path} is not a complete .osm.pbf extract: {error}") from error


def _extract_addresses(entity: OSMEntity) -> Iterator[OsmAddress]:
    tags = entity.tags
    # addr:place replaces addr:street where houses are numbered by hamlet.
    street = tags.get("addr:street") or tags.get("addr:place")
    centre = _get_centre(entity)
    if not street or centre is None:
        return
    postcode = tags.get("addr:postcode") or ""
    for house_number in tags[HOUSE_NUMBER_KEY].split(";"):
        yield OsmAddress(street, house_number.strip(), postcode, tags.get("addr:city"), *centre)


def _get_centre(entity: OSMEntity) -> Coordinates | None:
    if isinstance(entity, Node):
        return _compute_centre([entity])
    if isinstance(entity, Way):
        return _compute_centre(entity.nodes)
    # osmium also reports each closed way as an area.
    if isinstance(entity, Area) and not entity.from_way():
        return _compute_centre(node for ring in entity.outer_rings() for node in ring)
    return None


def _compute_centre(nodes: Iterable[Node | NodeRef]) -> Coordinates | None:
    # In a clipped extract, the nodes beyond the boundary have no location.
    points = {(node.lat, node.lon) for node in nodes if node.location.valid()}
    if not points:
        return None
    return Coordinates(fmean(lat for lat, _ in points), fmean(lon for _, lon in points))
