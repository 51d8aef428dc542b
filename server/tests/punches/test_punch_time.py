from datetime import UTC, datetime, timedelta

import pytest

from shiftmark.punches.errors import OutOfOrderError, PunchTooOldError
from shiftmark.punches.punch_time import compute_punch_time, enforce_punch_order

TAP_AT = datetime(2027, 3, 1, 8, 0, 59, tzinfo=UTC)
ZERO = timedelta(0)


def compute_time(*, clock_offset=ZERO, queue_delay=ZERO, latency=ZERO):
    return compute_punch_time(
        device_at=TAP_AT + clock_offset,
        device_sent_at=TAP_AT + clock_offset + queue_delay,
        received_at=TAP_AT + queue_delay + latency,
    )


def test_queued_punch_keeps_the_time_of_the_tap():
    assert compute_time(queue_delay=timedelta(hours=3)) == TAP_AT


def test_latency_of_60_s_changes_no_minute():
    assert compute_time(latency=timedelta(seconds=60)) == TAP_AT


@pytest.mark.parametrize("offset_s", [-61, 61, -600, 86_400])
def test_device_clock_offset_over_60_s_is_removed(offset_s):
    assert compute_time(clock_offset=timedelta(seconds=offset_s)) == TAP_AT


def test_queued_punch_from_a_wrong_clock_keeps_the_time_of_the_tap():
    at = compute_time(clock_offset=timedelta(days=-3650), queue_delay=timedelta(hours=3))

    assert at == TAP_AT


@pytest.mark.parametrize("clock_offset", [ZERO, timedelta(hours=1)])
def test_punch_time_is_never_later_than_its_receipt(clock_offset):
    at = compute_punch_time(
        device_at=TAP_AT + clock_offset + timedelta(seconds=30),
        device_sent_at=TAP_AT + clock_offset,
        received_at=TAP_AT,
    )

    assert at == TAP_AT


def test_punch_60_s_before_the_previous_punch_takes_its_time():
    previous_punch_at = TAP_AT + timedelta(seconds=60)

    assert enforce_punch_order(TAP_AT, previous_punch_at=previous_punch_at) == previous_punch_at


def test_punch_61_s_before_the_previous_punch_is_out_of_order():
    with pytest.raises(OutOfOrderError):
        enforce_punch_order(TAP_AT, previous_punch_at=TAP_AT + timedelta(seconds=61))


def test_punch_aged_366_days_is_accepted():
    assert compute_time(queue_delay=timedelta(days=366)) == TAP_AT


def test_punch_older_than_366_days_is_refused():
    with pytest.raises(PunchTooOldError):
        compute_time(queue_delay=timedelta(days=366, seconds=1))
