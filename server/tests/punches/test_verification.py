import math
from datetime import UTC, datetime, timedelta

import pytest

from shiftmark.punches.verification import Fix, PreviousFix, Zone, verify_location, verify_time
from shiftmark.punches.zone import EARTH_RADIUS_M, Coordinates

AT = datetime(2027, 3, 1, 8, tzinfo=UTC)
CENTRE = Coordinates(0, 0)


def build_fix(distance_m, accuracy_m=10):
    position = Coordinates(math.degrees(distance_m / EARTH_RADIUS_M), 0)
    return Fix(position=position, accuracy_m=accuracy_m)


def build_previous_fix(*, age_min, distance_m=0, is_distance_rounded=False):
    return PreviousFix(
        at=AT - timedelta(minutes=age_min),
        site_centre=CENTRE,
        distance_m=distance_m,
        is_distance_rounded=is_distance_rounded,
        accuracy_m=10,
    )


def verify_fix(fix, *, is_mocked=False, is_on_site_wifi=False, previous_fix=None):
    return verify_location(
        at=AT,
        fix=fix,
        is_mocked=is_mocked,
        is_on_site_wifi=is_on_site_wifi,
        zone=Zone(centre=CENTRE, radius_m=100),
        previous_fix=previous_fix,
    )


def list_codes(reasons):
    return [reason["code"] for reason in reasons]


def is_travel_impossible(distance_m, previous_fix):
    result = verify_fix(build_fix(distance_m), previous_fix=previous_fix)
    return "impossible_travel" in list_codes(result.reasons)


@pytest.mark.parametrize(
    ("distance_m", "accuracy_m", "expected"),
    [
        (130, 30, []),
        (131, 30, ["outside_zone"]),
        (150, 80, []),
        (151, 80, ["outside_zone"]),
        (40, 100, []),
        (40, 101, ["low_accuracy"]),
        (5000, 101, ["low_accuracy"]),
    ],
)
def test_distance_and_accuracy_decide_the_reason(distance_m, accuracy_m, expected):
    assert list_codes(verify_fix(build_fix(distance_m, accuracy_m)).reasons) == expected


def test_punch_without_a_fix_has_method_gps_and_no_location():
    result = verify_fix(None)

    assert (result.method, list_codes(result.reasons)) == ("gps", ["no_location"])


@pytest.mark.parametrize(
    ("distance_m", "expected_distance_m", "expected_values"),
    [
        (412, 412, {"distance_m": 312}),
        (1099, 1099, {"distance_m": 999}),
        (1100, 1000, {"distance_km": 1}),
        (5234, 5000, {"distance_km": 5}),
    ],
)
def test_distance_is_rounded_from_1_km_outside_the_zone(
    distance_m, expected_distance_m, expected_values
):
    result = verify_fix(build_fix(distance_m))

    assert result.distance_m == expected_distance_m
    assert result.reasons == [{"code": "outside_zone", "values": expected_values}]


def test_far_distance_of_an_imprecise_fix_is_rounded_too():
    assert verify_fix(build_fix(5234, accuracy_m=101)).distance_m == 5000


@pytest.mark.parametrize("fix", [None, build_fix(900, accuracy_m=300)])
def test_site_wifi_verifies_a_punch_without_a_usable_fix(fix):
    result = verify_fix(fix, is_on_site_wifi=True)

    assert (result.method, result.distance_m, result.reasons) == ("wifi", None, [])


def test_site_wifi_does_not_count_with_a_usable_fix():
    result = verify_fix(build_fix(400), is_on_site_wifi=True)

    assert (result.method, list_codes(result.reasons)) == ("gps", ["outside_zone"])


def test_mocked_location_is_flagged_despite_a_wifi_match():
    result = verify_fix(None, is_mocked=True, is_on_site_wifi=True)

    assert list_codes(result.reasons) == ["mock_location"]


def test_impossible_travel_stores_whole_kilometres_and_minutes():
    result = verify_fix(build_fix(90_000), previous_fix=build_previous_fix(age_min=20))

    assert result.reasons[0] == {
        "code": "impossible_travel",
        "values": {"distance_km": 90, "duration_min": 20},
    }


@pytest.mark.parametrize(("distance_m", "expected"), [(150_020, False), (150_021, True)])
def test_travel_is_impossible_above_150_km_per_hour_less_both_accuracies(distance_m, expected):
    assert is_travel_impossible(distance_m, build_previous_fix(age_min=60)) is expected


@pytest.mark.parametrize(("distance_m", "expected"), [(1019, False), (1020, True)])
def test_travel_under_1_km_is_never_impossible(distance_m, expected):
    assert is_travel_impossible(distance_m, build_previous_fix(age_min=0)) is expected


@pytest.mark.parametrize(("distance_m", "expected"), [(6519, False), (6520, True)])
def test_rounded_previous_distance_allows_500_m_more(distance_m, expected):
    previous_fix = build_previous_fix(age_min=0, distance_m=5000, is_distance_rounded=True)

    assert is_travel_impossible(distance_m, previous_fix) is expected


def test_travel_towards_the_site_is_checked():
    assert is_travel_impossible(40, build_previous_fix(age_min=20, distance_m=90_000))


def test_imprecise_fix_is_not_checked_for_travel():
    result = verify_fix(
        build_fix(90_000, accuracy_m=101), previous_fix=build_previous_fix(age_min=1)
    )

    assert list_codes(result.reasons) == ["low_accuracy"]


@pytest.mark.parametrize(
    ("offset_s", "expected"), [(300, []), (301, ["device_clock"]), (-301, ["device_clock"])]
)
def test_device_clock_is_flagged_beyond_5_minutes(offset_s, expected):
    device_at = AT + timedelta(seconds=offset_s)

    reasons = verify_time(at=AT, device_at=device_at, has_clock_changed=False, clock_in_at=None)

    assert list_codes(reasons) == expected


@pytest.mark.parametrize(("excess_s", "expected"), [(0, []), (1, ["long_shift"])])
def test_clock_out_is_flagged_beyond_16_hours(excess_s, expected):
    clock_in_at = AT - timedelta(hours=16, seconds=excess_s)

    reasons = verify_time(at=AT, device_at=AT, has_clock_changed=False, clock_in_at=clock_in_at)

    assert list_codes(reasons) == expected
