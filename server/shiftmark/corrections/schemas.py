import datetime as dt
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, AliasPath, AwareDatetime, Field, NaiveDatetime, WithJsonSchema

from shiftmark.core.schemas import LongText, Schema, check_year
from shiftmark.corrections.models import CorrectionAction
from shiftmark.requests.schemas import RequestCreate, RequestRead
from shiftmark.shifts.limits import MAX_SHIFT_DURATION

Instant = Annotated[AwareDatetime, AfterValidator(check_year)]
LocalDateTime = Annotated[
    NaiveDatetime,
    AfterValidator(check_year),
    WithJsonSchema(
        {
            "type": "string",
            "pattern": r"^\d{4}-\d\d-\d\dT\d\d:\d\d$",
            "description": "A date and time in the organisation's time zone.",
        }
    ),
]
BreakMinutes = Annotated[int, Field(ge=0, le=MAX_SHIFT_DURATION // dt.timedelta(minutes=1))]


class CorrectionSpan(Schema):
    """Each end is an instant, or a local time for a client that does no time zone arithmetic."""

    shift_id: UUID | None = None
    start_at: Instant | None = None
    end_at: Instant | None = None
    local_start_at: LocalDateTime | None = None
    local_end_at: LocalDateTime | None = None


class CorrectionCreate(CorrectionSpan, RequestCreate):
    """`shiftId` with times edits a shift, `shiftId` with `void` voids it, `siteId` adds one."""

    member_id: UUID | None = Field(default=None, description="The caller by default.")
    site_id: UUID | None = None
    paid_break_min: BreakMinutes = 0
    unpaid_break_min: BreakMinutes = 0
    void: bool = False
    reason: LongText


class CorrectionDuration(Schema):
    elapsed_min: int


class ShiftTimesRead(Schema):
    start_at: dt.datetime
    end_at: dt.datetime | None
    paid_break_min: int
    unpaid_break_min: int
    net_min: int | None


class CorrectionRead(RequestRead):
    action: CorrectionAction
    shift_id: UUID | None
    site_id: UUID
    site_name: str = Field(validation_alias=AliasPath("site", "name"))
    date: dt.date
    before: ShiftTimesRead | None = Field(description="Null for action `add`.")
    after: ShiftTimesRead | None = Field(description="Null for action `void`.")
    reason: str
    author_id: UUID
    author_name: str = Field(validation_alias=AliasPath("author", "name"))
    self_corrected: bool
