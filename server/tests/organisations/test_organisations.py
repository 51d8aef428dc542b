import asyncio

import pytest

from tests.support.responses import get_invalid_fields, get_refusal, read_json


async def post_organisation(client, **fields):
    defaults = {"name": "Acme", "timeZone": "Europe/Madrid", "weekStart": 1, "memberName": "Ana"}
    return await client.post("/organisations", json=defaults | fields)


async def update_organisation(client, **fields):
    read_json(await client.patch("/organisation", json=fields))
    return read_json(await client.get("/me"))["organisation"]


async def test_creator_becomes_admin(non_member_client):
    organisation = read_json(await post_organisation(non_member_client, memberName="Ana"))

    member = read_json(await non_member_client.get("/me"))["member"]
    assert (member["orgId"], member["name"], member["role"]) == (organisation["id"], "Ana", "admin")


async def test_new_organisation_works_monday_to_friday(non_member_client):
    assert read_json(await post_organisation(non_member_client))["workingDays"] == [1, 2, 3, 4, 5]


@pytest.mark.parametrize(
    ("fields", "expected_country", "expected_currency"),
    [
        ({"timeZone": "Europe/Madrid"}, "ES", "EUR"),
        ({"timeZone": "Asia/Calcutta"}, "IN", "INR"),
        ({"timeZone": "Antarctica/Casey"}, "AQ", None),
        ({"timeZone": "UTC"}, None, None),
        ({"timeZone": "Europe/Madrid", "country": "GB"}, "GB", "GBP"),
        ({"timeZone": "Europe/Madrid", "currency": "USD"}, "ES", "USD"),
    ],
)
async def test_omitted_country_and_currency_follow_the_time_zone(
    non_member_client, fields, expected_country, expected_currency
):
    created = read_json(await post_organisation(non_member_client, **fields))

    assert (created["country"], created["currency"]) == (expected_country, expected_currency)


async def test_member_cannot_create_a_second_organisation(worker_client):
    assert get_refusal(await post_organisation(worker_client)) == (409, "already_in_organisation")


async def test_concurrent_creations_make_one_organisation(non_member_client):
    responses = await asyncio.gather(*(post_organisation(non_member_client) for _ in range(2)))

    assert sorted(response.status_code for response in responses) == [201, 409]


@pytest.mark.parametrize(
    ("alias", "expected_zone"),
    [
        ("Asia/Calcutta", "Asia/Kolkata"),
        ("Canada/Pacific", "America/Vancouver"),
        ("US/Pacific", "America/Los_Angeles"),
        ("America/Buenos_Aires", "America/Argentina/Buenos_Aires"),
        ("Africa/Asmera", "Africa/Asmara"),
        ("Etc/UTC", "UTC"),
        ("GMT", "UTC"),
    ],
)
async def test_time_zone_alias_is_stored_as_its_listed_zone(
    non_member_client, alias, expected_zone
):
    created = read_json(await post_organisation(non_member_client, timeZone=alias))

    assert created["timeZone"] == expected_zone


@pytest.mark.parametrize("time_zone", ["Europe/Oslo", "UTC", "Etc/GMT+5"])
async def test_listed_zone_or_fixed_offset_is_stored_as_sent(non_member_client, time_zone):
    created = read_json(await post_organisation(non_member_client, timeZone=time_zone))

    assert created["timeZone"] == time_zone


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("timeZone", "Madrid"),
        ("timeZone", "localtime"),
        ("weekStart", 0),
        ("weekStart", 8),
        ("country", "XX"),
        ("currency", "EUX"),
    ],
)
async def test_invalid_field_is_refused_at_creation(non_member_client, field, value):
    response = await post_organisation(non_member_client, **{field: value})

    assert get_invalid_fields(response) == [field]


async def test_holidays_are_sorted_and_deduplicated(admin_client):
    holidays = ["2027-12-25", "2027-01-06", "2027-12-25"]

    organisation = await update_organisation(admin_client, holidays=holidays)

    assert organisation["holidays"] == ["2027-01-06", "2027-12-25"]


async def test_week_needs_a_working_day(admin_client):
    response = await admin_client.patch("/organisation", json={"workingDays": []})

    assert get_invalid_fields(response) == ["workingDays"]


async def test_omitted_setting_keeps_its_value(admin_client):
    await update_organisation(admin_client, weeklyOvertimeMin=2400)

    assert (await update_organisation(admin_client, name="Acme"))["weeklyOvertimeMin"] == 2400


async def test_null_clears_the_overtime_threshold(admin_client):
    await update_organisation(admin_client, weeklyOvertimeMin=2400)

    organisation = await update_organisation(admin_client, weeklyOvertimeMin=None)

    assert organisation["weeklyOvertimeMin"] is None


async def test_null_does_not_clear_the_name(admin_client, organisation):
    assert (await update_organisation(admin_client, name=None))["name"] == organisation.name
