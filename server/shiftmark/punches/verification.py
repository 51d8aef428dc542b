"""The location and time checks that give a punch its reasons."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from shiftmark.punches.enums import PunchMethod
from shiftmark.punches.reasons import Reason, ReasonCode, create_reason
from shiftmark.punches.zone import (
    MAX_USABLE_ACCURACY_M,
    Coordinates,
    compute_distance_m,
    is_in_zone,
    round_to_km,
)
from shiftmark.shifts.limits import LONG_SHIFT_DURATION
from shiftmark.shifts.totals import count_minutes

MAX_DEVICE_CLOCK_OFFSET = timedelta(minutes=5)
MAX_ROAD_SPEED_KM_PER_HOUR = 150
MIN_TRAVEL_DISTANCE_M = 1000
# Exact distances to three sites would locate a worker's home, so far ones are stored rounded.
FAR_OUTSIDE_ZONE_M = 1000
MAX_ROUNDING_ERROR_M = 500


@dataclass(frozen=True, kw_only=True)
class Fix:
    """A device position with a known accuracy."""

    position: Coordinates
    accuracy_m: int

    @property
    def is_usable(self) -> bool:
        return self.accuracy_m <= MAX_USABLE_ACCURACY_M


@dataclass(frozen=True, kw_only=True)
class Zone:
    centre: Coordinates
    radius_m: int


@dataclass(frozen=True, kw_only=True)
class PreviousFix:
    """What is stored of the member's last usable fix: its distance from a site's centre."""

    at: datetime
    site_centre: Coordinates
    distance_m: int
    is_distance_rounded: bool
    accuracy_m: int


@dataclass(frozen=True, kw_only=True)
class LocationResult:
    method: PunchMethod
    reasons: list[Reason]
    distance_m: int | None = None
    is_distance_rounded: bool = False


def verify_location(
    *,
    at: datetime,
    fix: Fix | None,
    is_mocked: bool,
    is_on_site_wifi: bool,
    zone: Zone,
    previous_fix: PreviousFix | None,
) -> LocationResult:
    mock_reasons = [create_reason(ReasonCode.MOCK_LOCATION)] if is_mocked else []
    if is_on_site_wifi and (fix is None or not fix.is_usable):
        return LocationResult(method=PunchMethod.WIFI, reasons=mock_reasons)
    if fix is None:
        reasons = [create_reason(ReasonCode.NO_LOCATION), *mock_reasons]
        return LocationResult(method=PunchMethod.GPS, reasons=reasons)

    exact_distance_m = compute_distance_m(fix.position, zone.centre)
    is_far = exact_distance_m - zone.radius_m >= FAR_OUTSIDE_ZONE_M
    distance_m = round_to_km(exact_distance_m) * 1000 if is_far else exact_distance_m

    if fix.is_usable:
        reasons = [*mock_reasons, *_verify_travel(at=at, fix=fix, previous_fix=previous_fix)]
        if not is_in_zone(distance_m=distance_m, radius_m=zone.radius_m, accuracy_m=fix.accuracy_m):
            reasons.append(_create_outside_zone_reason(distance_m - zone.radius_m, is_far=is_far))
    else:
        reasons = [create_reason(ReasonCode.LOW_ACCURACY, accuracy_m=fix.accuracy_m), *mock_reasons]
    return LocationResult(
        method=PunchMethod.GPS, reasons=reasons, distance_m=distance_m, is_distance_rounded=is_far
    )


def verify_time(
    *, at: datetime, device_at: datetime, has_clock_changed: bool, clock_in_at: datetime | None
) -> list[Reason]:
    """Return the reasons about a punch's time. `clock_in_at` is given for a clock-out only."""
    reasons = []
    if abs(at - device_at) > MAX_DEVICE_CLOCK_OFFSET:
        reasons.append(create_reason(ReasonCode.DEVICE_CLOCK))
    if has_clock_changed:
        reasons.append(create_reason(ReasonCode.TIME_UNCONFIRMED))
    if clock_in_at is not None and at - clock_in_at > LONG_SHIFT_DURATION:
        reasons.append(create_reason(ReasonCode.LONG_SHIFT))
    return reasons


def _create_outside_zone_reason(outside_m: int, *, is_far: bool) -> Reason:
    if is_far:
        return create_reason(ReasonCode.OUTSIDE_ZONE, distance_km=round_to_km(outside_m))
    return create_reason(ReasonCode.OUTSIDE_ZONE, distance_m=outside_m)


def _verify_travel(*, at: datetime, fix: Fix, previous_fix: PreviousFix | None) -> list[Reason]:
    if previous_fix is None:
        return []

    # `previous_fix` lay on a circle around its site's centre. The distance from `fix` to that
    # circle, less the uncertainty of both, is a lower bound of the distance travelled.
    to_centre_m = compute_distance_m(fix.position, previous_fix.site_centre)
    uncertainty_m = fix.accuracy_m + previous_fix.accuracy_m
    if previous_fix.is_distance_rounded:
        uncertainty_m += MAX_ROUNDING_ERROR_M
    travelled_m = abs(to_centre_m - previous_fix.distance_m) - uncertainty_m

    elapsed_hours = (at - previous_fix.at) / timedelta(hours=1)
    reachable_m = MAX_ROAD_SPEED_KM_PER_HOUR * 1000 * elapsed_hours
    if travelled_m < MIN_TRAVEL_DISTANCE_M or travelled_m <= reachable_m:
        return []
    return [
        create_reason(
            ReasonCode.IMPOSSIBLE_TRAVEL,
            distance_km=round_to_km(travelled_m),
            duration_min=max(1, count_minutes(previous_fix.at, at)),
        )
    ]
