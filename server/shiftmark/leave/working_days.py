"""The working-day count of a date range. The app repeats it in src/lib/working-days.ts."""

from collections.abc import Collection
from datetime import date, timedelta


def count_working_days(
    start_date: date, end_date: date, *, working_days: Collection[int], holidays: Collection[date]
) -> int:
    """Count the working days from `start_date` to `end_date`, both included.

    `working_days` holds ISO weekdays, 1 (Monday) to 7.
    """
    day_count = (end_date - start_date).days + 1
    days = (start_date + timedelta(days=offset) for offset in range(day_count))
    return sum(day.isoweekday() in working_days and day not in holidays for day in days)
