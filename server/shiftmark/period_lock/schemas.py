import datetime as dt
from enum import StrEnum
from uuid import UUID

from pydantic import AliasPath, Field

from shiftmark.core.pagination import Page
from shiftmark.core.schemas import BoundedDate, OptionalText, Schema


class PeriodLockUpdate(Schema):
    locked_through: BoundedDate | None
    reason: OptionalText = Field(
        default=None, description="Required to remove the lock or move it to an earlier day."
    )


class PeriodLockChangeRead(Schema):
    id: UUID
    previous_locked_through: dt.date | None
    locked_through: dt.date | None
    is_unlock: bool
    reason: str | None
    author_name: str = Field(validation_alias=AliasPath("author", "name"))
    created_at: dt.datetime


class UnresolvedType(StrEnum):
    OPEN_SHIFT = "open_shift"
    FLAGGED_SHIFT = "flagged_shift"
    PENDING_CORRECTION = "pending_correction"


class UnresolvedItem(Schema):
    id: UUID = Field(description="The id of the shift or of the correction, as `type` says.")
    type: UnresolvedType
    date: dt.date
    member_name: str
    site_name: str


class UnresolvedPage(Page[UnresolvedItem]):
    total_count: int
