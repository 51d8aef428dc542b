from shiftmark.punches.zone import (
    MAX_USABLE_ACCURACY_M,
    Coordinates,
    compute_distance_m,
    is_in_zone,
    round_accuracy_m,
    round_half_up,
)
from tests.case_tables import parametrize_cases


def classify_position(case):
    accuracy_m = round_accuracy_m(case["accuracyM"])
    if accuracy_m is None or accuracy_m > MAX_USABLE_ACCURACY_M:
        return "position_weak"
    distance_m = round_half_up(case["distanceM"])
    if is_in_zone(distance_m=distance_m, radius_m=case["radiusM"], accuracy_m=accuracy_m):
        return "in_zone"
    return "outside_zone"


@parametrize_cases("zone.json")
def test_zone_check_matches_the_shared_table(case):
    assert classify_position(case) == case["expected"]


def test_one_degree_of_latitude_is_111_195_m():
    assert compute_distance_m(Coordinates(40, -3), Coordinates(41, -3)) == 111_195


def test_one_degree_of_longitude_is_half_as_long_at_latitude_60():
    assert compute_distance_m(Coordinates(60, 10), Coordinates(60, 11)) == 55_597


def test_distance_is_measured_across_the_antimeridian():
    assert compute_distance_m(Coordinates(0, 179.9995), Coordinates(0, -179.9995)) == 111
