import pytest
from pydantic import TypeAdapter

from shiftmark.reference.schemas import CountryCode, CurrencyCode, TimeZoneCode
from tests.support.responses import read_json


async def fetch_items_by_code(client, path, language="en"):
    page = read_json(await client.get(path, headers={"Accept-Language": language}))
    return {item.pop("code"): item for item in page["items"]}


async def test_time_zone_has_its_city_country_and_offset(non_member_client):
    zones = await fetch_items_by_code(non_member_client, "/time-zones")

    assert zones["Asia/Kolkata"] == {"name": "Kolkata, India", "utcOffsetMin": 330}


@pytest.mark.parametrize(
    ("path", "code", "expected_name"),
    [
        ("/countries", "ES", "إسبانيا"),
        ("/currencies", "EUR", "يورو"),
        ("/time-zones", "Europe/Madrid", "مدريد، إسبانيا"),
    ],
)
async def test_names_follow_accept_language(non_member_client, path, code, expected_name):
    items = await fetch_items_by_code(non_member_client, path, "ar")

    assert items[code]["name"] == expected_name


async def test_accented_letter_sorts_as_its_base_letter(non_member_client):
    countries = await fetch_items_by_code(non_member_client, "/countries")

    names = [country["name"] for country in countries.values()]
    assert names[:3] == ["Afghanistan", "Åland Islands", "Albania"]


async def test_withdrawn_currency_is_not_listed(non_member_client):
    assert "ESP" not in await fetch_items_by_code(non_member_client, "/currencies")


@pytest.mark.parametrize(
    ("path", "code_type"),
    [("/time-zones", TimeZoneCode), ("/countries", CountryCode), ("/currencies", CurrencyCode)],
)
async def test_every_listed_code_is_valid_input(non_member_client, path, code_type):
    codes = list(await fetch_items_by_code(non_member_client, path))

    assert TypeAdapter(list[code_type]).validate_python(codes) == codes
