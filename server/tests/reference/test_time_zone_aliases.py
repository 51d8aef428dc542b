from datetime import UTC, datetime
from importlib.resources import files
from zoneinfo import ZoneInfo

from shiftmark.core.translation import Language
from shiftmark.reference.service import list_time_zones, resolve_time_zone


def list_link_names():
    lines = (files("tzdata.zoneinfo") / "tzdata.zi").read_text(encoding="utf-8").splitlines()
    return [line.split()[2] for line in lines if line.startswith("L ")]


def list_monthly_offsets(code):
    instants = [datetime(2025, month, 1, tzinfo=UTC) for month in range(1, 13)]
    return [instant.astimezone(ZoneInfo(code)).utcoffset() for instant in instants]


def test_every_listed_zone_resolves_to_itself():
    listed_codes = [zone.code for zone in list_time_zones(Language.ENGLISH)]

    assert [resolve_time_zone(code) for code in listed_codes] == listed_codes


def test_every_tzdata_link_resolves_to_a_listed_zone():
    listed_codes = {zone.code for zone in list_time_zones(Language.ENGLISH)}

    assert {resolve_time_zone(name) for name in list_link_names()} - listed_codes == set()


def test_every_tzdata_link_keeps_its_offsets():
    changed_names = [
        name
        for name in list_link_names()
        if list_monthly_offsets(resolve_time_zone(name)) != list_monthly_offsets(name)
    ]

    assert changed_names == []
