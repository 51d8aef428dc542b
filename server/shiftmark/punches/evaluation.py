"""Turns what a device reports into a punch with a verdict, keeping only what may be stored."""

from datetime import datetime, timedelta
from uuid import uuid4

from shiftmark.punches.context import PunchContext
from shiftmark.punches.enums import PunchKind, PunchMethod, PunchReviewStatus
from shiftmark.punches.reasons import derive_verdict
from shiftmark.punches.records import PunchRecord, ShiftRecord
from shiftmark.punches.schemas import PunchCreate, PunchFix
from shiftmark.punches.verification import Fix, Zone, verify_location, verify_time
from shiftmark.punches.zone import Coordinates, round_accuracy_m
from shiftmark.sites.networks import is_listed_network_ip, match_wifi_name

# The sender's address says where the phone is now, which is evidence only for a recent tap.
MAX_NETWORK_MATCH_DELAY = timedelta(seconds=60)


def evaluate_punch(
    report: PunchCreate,
    context: PunchContext,
    *,
    shift: ShiftRecord,
    at: datetime,
    received_at: datetime,
    client_ip: str | None,
) -> PunchRecord:
    site = context.named_site or shift.site
    fix = _parse_fix(report.fix)
    wifi_name = match_wifi_name(report.wifi_name, site.wifi_names)
    is_network_match = (
        report.on_wifi
        and not report.wifi_name
        and received_at - at <= MAX_NETWORK_MATCH_DELAY
        and is_listed_network_ip(client_ip, site.network_ips)
    )
    location = verify_location(
        at=at,
        fix=fix,
        is_mocked=report.mocked,
        is_on_site_wifi=wifi_name is not None or is_network_match,
        zone=Zone(centre=Coordinates(site.lat, site.lon), radius_m=site.radius_m),
        previous_fix=context.previous_fix,
    )
    reasons = location.reasons + verify_time(
        at=at,
        device_at=report.device_at,
        has_clock_changed=report.clock_changed,
        clock_in_at=shift.start_at if report.kind == PunchKind.OUT else None,
    )
    shared_position = fix.position if fix and context.is_sharing_location else None
    previous_punch = context.previous_punch
    return PunchRecord(
        id=uuid4(),
        created_at=received_at,
        organisation_id=shift.organisation_id,
        member_id=shift.member_id,
        shift_id=shift.id,
        local_id=report.local_id,
        sequence_number=previous_punch.sequence_number + 1 if previous_punch else 1,
        kind=report.kind,
        break_paid=report.break_paid,
        at=at,
        device_at=report.device_at,
        received_at=received_at,
        site=site,
        site_id=site.id,
        site_lat=site.lat,
        site_lon=site.lon,
        site_radius_m=site.radius_m,
        method=location.method,
        distance_m=location.distance_m,
        is_distance_rounded=location.is_distance_rounded,
        accuracy_m=fix.accuracy_m if fix else None,
        wifi_name=wifi_name if location.method == PunchMethod.WIFI else None,
        mocked=report.mocked,
        lat=shared_position.lat if shared_position else None,
        lon=shared_position.lon if shared_position else None,
        verdict=derive_verdict(reasons),
        reasons=reasons,
        review_status=PunchReviewStatus.NONE,
        reviewer_id=None,
        review_comment=None,
        reviewed_at=None,
    )


def _parse_fix(reported_fix: PunchFix | None) -> Fix | None:
    """A position of unknown accuracy counts as no fix."""
    if reported_fix is None:
        return None
    accuracy_m = round_accuracy_m(reported_fix.accuracy_m)
    if accuracy_m is None:
        return None
    return Fix(position=Coordinates(reported_fix.lat, reported_fix.lon), accuracy_m=accuracy_m)
