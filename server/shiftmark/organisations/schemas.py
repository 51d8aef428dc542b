from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from shiftmark.core.schemas import BoundedDate, Schema, ShortText, UpdateSchema
from shiftmark.reference.schemas import CountryCode, CurrencyCode, TimeZoneCode

MINUTES_PER_WEEK = 7 * 24 * 60
SORT_AND_DEDUPLICATE = AfterValidator(lambda values: sorted(set(values)))

Weekday = Annotated[int, Field(ge=1, le=7, description="1 is Monday and 7 is Sunday")]
WorkingDays = Annotated[list[Weekday], Field(min_length=1, max_length=7), SORT_AND_DEDUPLICATE]
Holidays = Annotated[list[BoundedDate], Field(max_length=1000), SORT_AND_DEDUPLICATE]


class OrganisationCreate(Schema):
    name: ShortText
    time_zone: TimeZoneCode
    week_start: Weekday
    member_name: ShortText
    country: CountryCode | None = None
    currency: CurrencyCode | None = None


class OrganisationUpdate(UpdateSchema):
    nullable_fields = frozenset({"country", "currency", "weekly_overtime_min"})

    name: ShortText | None = None
    working_days: WorkingDays | None = None
    holidays: Holidays | None = None
    country: CountryCode | None = None
    currency: CurrencyCode | None = None
    weekly_overtime_min: Annotated[int, Field(ge=1, le=MINUTES_PER_WEEK)] | None = None


class OrganisationRead(Schema):
    id: UUID
    name: str
    time_zone: str
    week_start: Weekday
    working_days: list[Weekday]
    holidays: list[date]
    country: str | None
    currency: str | None
    weekly_overtime_min: int | None
    locked_through: date | None
    created_at: datetime
