import datetime as dt
from typing import Annotated
from uuid import UUID

from pydantic import AliasPath, BeforeValidator, Field

from shiftmark.core.pagination import Page
from shiftmark.core.schemas import Schema
from shiftmark.corrections.schemas import CorrectionRead
from shiftmark.punches.schemas import PunchRead
from shiftmark.shifts.enums import ShiftReviewStatus, ShiftState


class RunningBreak(Schema):
    start_at: dt.datetime = Field(validation_alias="at")
    paid: bool = Field(validation_alias="break_paid")


class ShiftRead(Schema):
    id: UUID
    member_id: UUID
    site_id: UUID
    site_name: str = Field(validation_alias=AliasPath("site", "name"))
    date: dt.date = Field(description="The day of `startAt` in the organisation's time zone.")
    state: ShiftState
    start_at: dt.datetime
    end_at: dt.datetime | None
    paid_break_min: int
    unpaid_break_min: int
    net_min: int | None
    running_break: RunningBreak | None = Field(description="Not counted in the break minutes yet.")
    punch_local_ids: list[UUID]
    flagged: bool
    review_status: ShiftReviewStatus
    auto_closed: bool
    corrected: bool
    voided: bool
    locked: bool
    offsite_request_id: UUID | None


class ShiftDetail(ShiftRead):
    member_name: str
    punches: list[PunchRead]
    corrections: list[CorrectionRead] = Field(description="In every status, oldest first.")


class PunchResult(Schema):
    punch: PunchRead
    shift: ShiftRead


class DayTotals(Schema):
    """Minutes of the closed shifts that start on `date`. `shiftCount` includes an open shift."""

    date: dt.date
    shift_count: int
    net_min: int
    paid_break_min: int
    unpaid_break_min: int


class Timesheet(Page[ShiftRead]):
    """A page of a week's shifts, newest first, with the totals of the whole week."""

    week_start_date: dt.date
    net_min: int
    days: list[DayTotals]
    pending_correction_count: int = Field(description="The member's, in any week.")
    pending_correction_shift_ids: list[UUID]


class ClockSite(Schema):
    id: UUID
    name: str
    address: str
    lat: float
    lon: float
    radius_m: int
    wifi_names: list[str]
    has_network_ips: Annotated[bool, BeforeValidator(bool)] = Field(validation_alias="network_ips")


class ClockRead(Schema):
    shift: ShiftRead | None
    sites: list[ClockSite]
    week_start_date: dt.date
    week_net_min: int = Field(description="The net minutes of this week's closed shifts.")
    last_punch_local_id: UUID | None = Field(
        description="The newest stored punch. Queued punches up to this one are already counted."
    )
