"""The working days of a date range. The app repeats their count in src/lib/working-days.ts."""

from collections.abc import Collection
from datetime import date, timedelta


def list_working_dates(
    start_date: date, end_date: date, *, working_days: Collection[int], holidays: Collection[date]
) -> list[date]:
    """Return the working days from `start_date` to `end_date`, both included.

    `working_days` holds ISO weekdays, 1 (Monday) to 7.
    """
    day_count = (end_date - start_date).days + 1
    days = (start_date + timedelta(days=offset) for offset in range(day_count))
    return [day for day in days if day.isoweekday() in working_days and day not in holidays]
