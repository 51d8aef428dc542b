from datetime import timedelta

import pytest

from tests.punches.builders import build_fix
from tests.support.clock import format_time
from tests.support.responses import get_invalid_fields, get_refusal, read_json


async def test_clock_in_inside_the_zone_opens_a_verified_shift(phone):
    result = read_json(await phone.send_punch("in", "Mon 09:00"))

    assert (result["shift"]["state"], result["shift"]["flagged"]) == ("open", False)
    assert (result["punch"]["verdict"], result["punch"]["distanceM"]) == ("verified", 40)


async def test_flagged_punch_still_records_time(phone, site):
    shift = await phone.record_shift("Mon 09:00", "Mon 17:00", fix=build_fix(site, 400))

    assert (shift["netMin"], shift["flagged"]) == (480, True)


@pytest.mark.parametrize(
    ("distance_m", "accuracy_m", "expected"),
    [
        (412, 10, "312 m outside site zone"),
        (5234, 10, "5 km outside site zone"),
        (40, 180, "Location too imprecise (±180 m)"),
        (40, None, "No location available"),
        (40, 0, "No location available"),
    ],
)
async def test_reason_is_rendered_with_its_values(phone, site, distance_m, accuracy_m, expected):
    punch = await phone.record_punch("in", "Mon 09:00", fix=build_fix(site, distance_m, accuracy_m))

    assert (punch["verdict"], punch["reasons"]) == ("flagged", [expected])


async def test_punch_carries_every_reason_in_order(phone, site):
    await phone.record_punch("in", "Mon 01:00")
    await phone.record_punch("break_start", "Mon 17:00")

    punch = await phone.record_punch(
        "out",
        "Mon 17:20",
        fix=build_fix(site, 90_000),
        mocked=True,
        clock_offset=timedelta(minutes=10),
        clockChanged=True,
    )

    assert list(zip(punch["reasonCodes"], punch["reasons"], strict=True)) == [
        ("mock_location", "Simulated location detected"),
        ("impossible_travel", "Moved 90 km in 20 min — not possible by road"),
        ("outside_zone", "90 km outside site zone"),
        ("device_clock", "Device clock differs from server"),
        ("time_unconfirmed", "Phone restarted or its clock changed before this was sent"),
        ("long_shift", "Shift longer than 16 hours"),
    ]


async def test_travel_is_compared_with_the_last_usable_fix_of_an_earlier_shift(phone, site):
    await phone.record_shift("Mon 09:00", "Mon 09:10", fix=build_fix(site, 90_000, 500))

    punch = await phone.record_punch("in", "Mon 09:20", fix=build_fix(site, 90_000))

    assert punch["reasons"][0] == "Moved 90 km in 20 min — not possible by road"


async def test_device_clock_10_minutes_behind_gets_the_server_time_and_a_flag(phone):
    punch = await phone.record_punch("in", "Mon 09:10", clock_offset=timedelta(minutes=-10))

    assert (punch["at"], punch["reasonCodes"]) == (format_time("Mon 09:10"), ["device_clock"])


async def test_queued_punch_keeps_its_time_and_is_not_flagged(phone):
    punch = await phone.record_punch("in", "Mon 09:00", sent_at="Mon 12:00")

    assert (punch["at"], punch["verdict"]) == (format_time("Mon 09:00"), "verified")


async def test_sync_delay_is_in_whole_minutes(phone):
    punch = await phone.record_punch("in", "Mon 09:00", sent_at="Mon 12:00:59")

    assert punch["syncDelayMin"] == 180


async def test_punch_just_before_the_previous_punch_takes_its_time(phone):
    await phone.record_punch("in", "Mon 09:00:10")

    punch = await phone.record_punch("out", "Mon 08:59:40", sent_at="Mon 09:00:20")

    assert punch["at"] == format_time("Mon 09:00:10")


async def test_punch_well_before_the_previous_punch_is_refused(phone):
    await phone.record_shift("Mon 09:00", "Mon 17:00")

    response = await phone.send_punch("in", "Mon 16:58", sent_at="Mon 17:05")

    assert get_refusal(response) == (409, "out_of_order")


async def test_punch_older_than_366_days_is_refused(phone):
    response = await phone.send_punch("in", "2026-02-27 09:00", sent_at="Mon 09:00")

    assert get_refusal(response) == (422, "punch_too_old")


@pytest.mark.parametrize(
    ("earlier_kinds", "kind", "expected_code"),
    [
        ([], "out", "no_open_shift"),
        ([], "break_start", "no_open_shift"),
        ([], "break_end", "no_open_shift"),
        (["in", "out"], "out", "no_open_shift"),
        (["in"], "in", "shift_already_open"),
        (["in"], "break_end", "not_on_break"),
        (["in", "break_start"], "in", "shift_already_open"),
        (["in", "break_start"], "break_start", "already_on_break"),
    ],
)
async def test_invalid_transition_is_refused(phone, earlier_kinds, kind, expected_code):
    for earlier_kind in earlier_kinds:
        await phone.record_punch(earlier_kind, "Mon 09:00")

    response = await phone.send_punch(kind, "Mon 10:00")

    assert get_refusal(response) == (409, expected_code)


async def test_clock_out_on_a_break_ends_the_break_without_an_extra_punch(phone):
    await phone.record_punch("in", "Mon 09:00")
    await phone.record_punch("break_start", "Mon 16:30")
    await phone.record_punch("out", "Mon 17:00")

    shift = await phone.get_only_shift()

    assert [punch["kind"] for punch in shift["punches"]] == ["in", "break_start", "out"]
    assert (shift["unpaidBreakMin"], shift["netMin"]) == (30, 450)


async def test_break_paid_is_ignored_for_other_kinds(phone):
    punch = await phone.record_punch("in", "Mon 09:00", breakPaid=True)

    assert punch["breakPaid"] is None


@pytest.mark.parametrize(
    ("kind", "field"),
    [
        ("in", "localId"),
        ("in", "deviceAt"),
        ("in", "deviceSentAt"),
        ("in", "siteId"),
        ("break_start", "breakPaid"),
    ],
)
async def test_missing_required_field_is_named(phone, kind, field):
    body = phone.build_punch(kind, "Mon 09:00")
    del body[field]

    response = await phone.client.post("/punches", json=body)

    assert get_invalid_fields(response) == [field]


@pytest.mark.parametrize(
    "fields",
    [
        {"deviceAt": "2027-03-01T09:00:00"},
        {"deviceAt": "0001-01-01T00:00:00+14:00"},
        {"fix": {"lat": 91, "lon": 0, "accuracyM": 10}},
        {"fix": {"lat": 0, "lon": 0, "accuracyM": 1e30}},
        {"wifiName": "Depot\x00"},
    ],
)
async def test_invalid_input_stores_nothing(phone, fields):
    response = await phone.send_punch("in", "Mon 09:00", **fields)

    assert response.status_code == 422
    assert (await phone.get_timesheet())["items"] == []
