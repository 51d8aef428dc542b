"""Derives a punch's time from a device clock that may be wrong, over a link that may be slow."""

from datetime import datetime, timedelta

from shiftmark.punches.errors import OutOfOrderError, PunchTooOldError, SendTimeMismatchError

LATENCY_TOLERANCE = timedelta(seconds=60)
MAX_PUNCH_AGE = timedelta(days=366)


def check_send_time(*, device_sent_at: datetime, received_at: datetime) -> None:
    """Refuse a delayed request, whose delay `compute_punch_time` would read as a clock offset."""
    if abs(received_at - device_sent_at) > LATENCY_TOLERANCE:
        raise SendTimeMismatchError(resend_by=received_at + LATENCY_TOLERANCE)


def check_resend_time(*, resend_by: datetime, received_at: datetime) -> None:
    """Refuse a delayed resend. `resend_by` is server time, so the device clock may be wrong."""
    if received_at > resend_by:
        raise SendTimeMismatchError(resend_by=received_at + LATENCY_TOLERANCE)


def compute_punch_time(
    *, device_at: datetime, device_sent_at: datetime, received_at: datetime
) -> datetime:
    """Return the time of the tap on the server's clock, which is never after `received_at`."""
    is_device_clock_accurate = abs(received_at - device_sent_at) <= LATENCY_TOLERANCE
    age = (received_at if is_device_clock_accurate else device_sent_at) - device_at
    if age > MAX_PUNCH_AGE:
        raise PunchTooOldError
    return received_at - max(age, timedelta(0))


def enforce_punch_order(at: datetime, *, previous_punch_at: datetime) -> datetime:
    """Return `at`, or `previous_punch_at` if network jitter made `at` slightly earlier."""
    if previous_punch_at - at > LATENCY_TOLERANCE:
        raise OutOfOrderError
    return max(at, previous_punch_at)
