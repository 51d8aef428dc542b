from datetime import date, timedelta


def get_week_start_date(day: date, *, week_start: int) -> date:
    """Return the first day of the week that contains `day`. `week_start` is an ISO weekday."""
    return day - timedelta(days=(day.isoweekday() - week_start) % 7)


def list_week_dates(day: date, *, week_start: int) -> list[date]:
    """Return the seven days of the week that contains `day`."""
    week_start_date = get_week_start_date(day, week_start=week_start)
    return [week_start_date + timedelta(days=offset) for offset in range(7)]
