from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo

import time_machine

MADRID = ZoneInfo("Europe/Madrid")
WEEKDAYS = ["Mon", "Tue", "Wed", "Thu", "Fri", "Sat", "Sun"]


def parse_time(value):
    """Parse an ISO 8601 time, or "Mon 09:00" in the week of 1 March 2027. Madrid is the default."""
    if isinstance(value, datetime):
        return value
    if value[:3] in WEEKDAYS:
        value = f"2027-03-0{WEEKDAYS.index(value[:3]) + 1}{value[3:]}"
    instant = datetime.fromisoformat(value)
    return instant.replace(tzinfo=instant.tzinfo or MADRID).astimezone(UTC)


def format_time(value):
    return parse_time(value).isoformat().replace("+00:00", "Z")


def freeze_time(value):
    return time_machine.travel(parse_time(value), tick=False)


def advance_time(**duration):
    return time_machine.travel(datetime.now(UTC) + timedelta(**duration))
