from datetime import date

import pytest

from shiftmark.shifts.weeks import get_week_start_date

SUNDAY = date(2027, 3, 7)


@pytest.mark.parametrize(
    ("week_start", "expected"),
    [(1, date(2027, 3, 1)), (6, date(2027, 3, 6)), (7, SUNDAY)],
)
def test_week_starts_on_the_latest_matching_weekday(week_start, expected):
    assert get_week_start_date(SUNDAY, week_start=week_start) == expected
