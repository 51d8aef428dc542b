from datetime import UTC, datetime
from typing import Annotated
from uuid import UUID

from pydantic import (
    AfterValidator,
    AliasPath,
    AwareDatetime,
    BeforeValidator,
    Field,
    ValidationInfo,
    field_validator,
)

from shiftmark.core.field_messages import REQUIRED_MESSAGE, FieldError
from shiftmark.core.schemas import Latitude, Longitude, PlainText, Schema
from shiftmark.core.translation import translate
from shiftmark.punches.enums import PunchKind, PunchMethod, PunchReviewStatus, Verdict
from shiftmark.punches.reason_text import render_reason
from shiftmark.punches.reasons import ReasonCode

MAX_ACCURACY_M = 100_000_000
# Wide, because a wrong device clock must flag a punch and not refuse it.
DEVICE_YEARS = range(1900, 9000)


def _convert_device_time(value: datetime) -> datetime:
    if value.year not in DEVICE_YEARS:
        raise ValueError(f"year is outside {DEVICE_YEARS}")
    return value.astimezone(UTC)


DeviceTime = Annotated[AwareDatetime, AfterValidator(_convert_device_time)]
# The name of a related row, or None without one.
RelatedName = Annotated[str | None, BeforeValidator(lambda row: row and row.name)]


class PunchFix(Schema):
    lat: Latitude
    lon: Longitude
    accuracy_m: float | None = Field(
        default=None,
        ge=-MAX_ACCURACY_M,
        le=MAX_ACCURACY_M,
        description="Null, zero or negative when the accuracy is unknown.",
    )


class PunchCreate(Schema):
    local_id: UUID = Field(description="Sending one id again returns the stored punch.")
    kind: PunchKind
    site_id: UUID | None = Field(
        default=None, validate_default=True, description="Required for kind `in`."
    )
    break_paid: bool | None = Field(
        default=None, validate_default=True, description="Required for kind `break_start`."
    )
    device_at: DeviceTime = Field(description="The device clock at the tap.")
    device_sent_at: DeviceTime = Field(description="The device clock at this send attempt.")
    check_send_time: bool = Field(
        default=False,
        description="Refuses a request received over 60 s from `deviceSentAt` with 409 "
        "`send_time_mismatch`. Send the punch again at once with `resendBy`.",
    )
    resend_by: AwareDatetime | None = Field(
        default=None,
        description="The `details.resendBy` of a `send_time_mismatch`, in place of "
        "`checkSendTime`. A request received after it is refused in the same way.",
    )
    clock_changed: bool = False
    fix: PunchFix | None = None
    mocked: bool = False
    wifi_name: Annotated[PlainText, Field(max_length=200)] | None = None
    on_wifi: bool = False

    @field_validator("site_id")
    @classmethod
    def require_site_for_clock_in(cls, value: UUID | None, info: ValidationInfo) -> UUID | None:
        if value is None and info.data.get("kind") == PunchKind.IN:
            raise FieldError(translate(REQUIRED_MESSAGE))
        return value

    @field_validator("break_paid")
    @classmethod
    def keep_for_break_start_only(cls, value: bool | None, info: ValidationInfo) -> bool | None:
        if info.data.get("kind") != PunchKind.BREAK_START:
            return None
        if value is None:
            raise FieldError(translate(REQUIRED_MESSAGE))
        return value


class PunchRead(Schema):
    id: UUID
    shift_id: UUID
    local_id: UUID | None
    kind: PunchKind
    break_paid: bool | None
    at: datetime
    device_at: datetime
    sync_delay_min: int
    site_id: UUID
    site_name: str = Field(validation_alias=AliasPath("site", "name"))
    radius_m: int = Field(validation_alias="site_radius_m")
    method: PunchMethod
    distance_m: int | None
    accuracy_m: int | None
    wifi_name: str | None = Field(
        description="Null with method `wifi` when the punch was matched by network address."
    )
    mocked: bool
    lat: float | None
    lon: float | None
    verdict: Verdict
    reasons: list[Annotated[str, BeforeValidator(render_reason)]]
    reason_codes: list[ReasonCode]
    review_status: PunchReviewStatus
    reviewer_name: RelatedName = Field(validation_alias="reviewer")
    review_comment: str | None
    reviewed_at: datetime | None
