"""Distances, and the zone check that the app repeats for its badge."""

import math
from typing import NamedTuple

EARTH_RADIUS_M = 6_371_000
MAX_USABLE_ACCURACY_M = 100
MAX_ACCURACY_ALLOWANCE_M = 50


class Coordinates(NamedTuple):
    lat: float
    lon: float


def round_half_up(value: float) -> int:
    """Round as the app's `Math.round` does. The built-in `round` rounds a half to even."""
    return math.floor(value + 0.5)


def round_to_km(distance_m: float) -> int:
    return round_half_up(distance_m / 1000)


def round_accuracy_m(accuracy_m: float | None) -> int | None:
    """Return whole metres, or None for an unknown accuracy, which devices report as 0 or less."""
    rounded_m = round_half_up(accuracy_m or 0)
    return rounded_m if rounded_m > 0 else None


def compute_distance_m(origin: Coordinates, destination: Coordinates) -> int:
    """Return the haversine distance in whole metres."""
    lat_term = math.sin(math.radians(destination.lat - origin.lat) / 2) ** 2
    lon_term = math.sin(math.radians(destination.lon - origin.lon) / 2) ** 2
    lon_scale = math.cos(math.radians(origin.lat)) * math.cos(math.radians(destination.lat))
    haversine = min(1.0, lat_term + lon_scale * lon_term)
    return round_half_up(2 * EARTH_RADIUS_M * math.asin(math.sqrt(haversine)))


def is_in_zone(*, distance_m: int, radius_m: int, accuracy_m: int) -> bool:
    return distance_m <= radius_m + min(accuracy_m, MAX_ACCURACY_ALLOWANCE_M)
