"""Converts and validates the times that a correction asks for."""

from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo

from shiftmark.corrections.errors import (
    EndInFutureError,
    EndNotAfterStartError,
    EndRequiredError,
    ShiftTooLongError,
    SkippedLocalTimeError,
    StartRequiredError,
)
from shiftmark.corrections.schemas import CorrectionSpan
from shiftmark.shifts.limits import MAX_SHIFT_DURATION
from shiftmark.shifts.models import Shift
from shiftmark.shifts.totals import truncate_to_minute


def resolve_span(
    span: CorrectionSpan, *, zone_info: ZoneInfo, shift: Shift | None
) -> tuple[datetime, datetime]:
    """Return the start and end of `span` in UTC, in whole minutes."""
    start_at = span.start_at or _convert_local_time(
        span.local_start_at, zone_info, current=shift.start_at if shift else None
    )
    end_at = span.end_at or _convert_local_time(
        span.local_end_at, zone_info, current=shift.end_at if shift else None
    )
    if start_at is None:
        raise StartRequiredError
    if end_at is None:
        raise EndRequiredError

    start_at = truncate_to_minute(start_at.astimezone(UTC))
    end_at = truncate_to_minute(end_at.astimezone(UTC))
    if end_at <= start_at:
        raise EndNotAfterStartError
    if end_at > datetime.now(UTC):
        raise EndInFutureError
    if end_at - start_at > MAX_SHIFT_DURATION:
        raise ShiftTooLongError(hours=MAX_SHIFT_DURATION // timedelta(hours=1))
    return start_at, end_at


def _convert_local_time(
    local_time: datetime | None, zone_info: ZoneInfo, *, current: datetime | None
) -> datetime | None:
    """A `local_time` that occurs twice means the first, unless the second is `current`."""
    if local_time is None:
        return None
    first, second = (
        local_time.replace(tzinfo=zone_info, fold=fold).astimezone(UTC) for fold in (0, 1)
    )
    # PEP 495 reverses the order of the two folds for a time that the clocks skipped.
    if first > second:
        raise SkippedLocalTimeError(time=f"{local_time:%H:%M}")
    return second if current and truncate_to_minute(current) == second else first
