import datetime as dt
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field
from typing_extensions import TypeAliasType

from shiftmark.core.schemas import Schema
from shiftmark.corrections.schemas import CorrectionRead
from shiftmark.expenses.schemas import ExpenseRead
from shiftmark.leave.schemas import LeaveRequestRead
from shiftmark.offsite.schemas import OffsiteRequestRead
from shiftmark.punches.enums import Verdict
from shiftmark.punches.schemas import PunchRead


class ApprovalType(StrEnum):
    PUNCH = "punch"
    OFFSITE = "offsite"
    LEAVE = "leave"
    EXPENSE = "expense"
    CORRECTION = "correction"


class RecentShift(Schema):
    id: UUID
    date: dt.date
    net_min: int | None = Field(description="Null while the shift is open.")


class RecentPunch(Schema):
    id: UUID
    distance_m: int | None
    radius_m: int
    verdict: Verdict


class ConcurrentLeave(Schema):
    id: UUID
    member_name: str
    start_date: dt.date
    end_date: dt.date
    is_pending: bool


class ApprovalBase(Schema):
    id: UUID
    version: int
    submitted_at: dt.datetime
    member_id: UUID
    member_name: str
    is_pending: bool
    is_own: bool = Field(description="True for the caller's own item, which another must decide.")
    recent_shifts: list[RecentShift] = Field(description="The member's latest, oldest first.")
    recent_punches: list[RecentPunch] = Field(
        description="Oldest first. For a flagged punch, they end with that punch."
    )


class PunchApproval(ApprovalBase):
    type: Literal[ApprovalType.PUNCH]
    punch: PunchRead
    pending_offsite_id: UUID | None = Field(
        description="A pending off-site request whose approval would cover the punch."
    )


class OffsiteApproval(ApprovalBase):
    type: Literal[ApprovalType.OFFSITE]
    request: OffsiteRequestRead


class LeaveApproval(ApprovalBase):
    type: Literal[ApprovalType.LEAVE]
    request: LeaveRequestRead
    concurrent_leaves: list[ConcurrentLeave] = Field(
        description="The first few approved or pending leaves of colleagues on the same days."
    )
    concurrent_leave_count: int


class ExpenseApproval(ApprovalBase):
    type: Literal[ApprovalType.EXPENSE]
    request: ExpenseRead


class CorrectionApproval(ApprovalBase):
    type: Literal[ApprovalType.CORRECTION]
    request: CorrectionRead


ApprovalRead = TypeAliasType(
    "ApprovalRead",
    Annotated[
        PunchApproval | OffsiteApproval | LeaveApproval | ExpenseApproval | CorrectionApproval,
        Field(discriminator="type"),
    ],
)


class ApprovalCount(Schema):
    count: int = Field(description="The pending items that the caller can decide.")
