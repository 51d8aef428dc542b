"""Requests of each kind in every status. An offset counts working days from today."""

from typing import NamedTuple

from dev.seed.people import COLLEAGUES, MANAGER, WORKER
from shiftmark.expenses.models import ExpenseCategory
from shiftmark.leave.models import LeaveType
from shiftmark.members.schemas import Invitee
from shiftmark.requests.models import ApprovalStatus


class OffsiteSample(NamedTuple):
    day_offset: int
    from_hour: int
    to_hour: int
    place: str
    reason: str


class LeaveSample(NamedTuple):
    type: LeaveType
    start_offset: int
    end_offset: int
    note: str | None = None


class ExpenseSample(NamedTuple):
    category: ExpenseCategory
    merchant: str
    prices: dict[str, str]
    currency: str = "EUR"


class Sample(NamedTuple):
    person: Invitee
    sent_offset: int
    content: OffsiteSample | LeaveSample | ExpenseSample
    status: ApprovalStatus = ApprovalStatus.PENDING
    comment: str | None = None


SAMPLES = [
    Sample(
        WORKER,
        -1,
        OffsiteSample(3, 9, 13, "Vallecas Trade Centre", "Collecting the new floor polisher."),
    ),
    Sample(
        WORKER,
        -8,
        OffsiteSample(-6, 13, 17, "Red Cross, Atocha", "First aid refresher course."),
        ApprovalStatus.APPROVED,
    ),
    Sample(
        WORKER,
        -15,
        OffsiteSample(-13, 9, 17, "Home", "Writing up the quarterly stock report."),
        ApprovalStatus.REJECTED,
        "We need you at the depot for the audit.",
    ),
    Sample(WORKER, -2, LeaveSample(LeaveType.ANNUAL, 26, 30, "Visiting family in Malmö.")),
    Sample(WORKER, -27, LeaveSample(LeaveType.SICK, -27, -27), ApprovalStatus.APPROVED),
    Sample(
        WORKER,
        -42,
        LeaveSample(LeaveType.ANNUAL, -32, -31),
        ApprovalStatus.REJECTED,
        "Stocktake that week. Try the next one.",
    ),
    Sample(WORKER, -75, LeaveSample(LeaveType.UNPAID, -71, -71), ApprovalStatus.WITHDRAWN),
    Sample(WORKER, -1, ExpenseSample(ExpenseCategory.TRAVEL, "Radio Taxi", {"Fare": "18.40"})),
    Sample(
        WORKER,
        -3,
        ExpenseSample(
            ExpenseCategory.SUPPLIES, "Ferretería Luna", {"Gloves": "12.90", "Tape": "14.25"}
        ),
        ApprovalStatus.APPROVED,
    ),
    Sample(
        WORKER,
        -12,
        ExpenseSample(ExpenseCategory.MEALS, "The Anchor", {"Dinner": "31.00"}, "GBP"),
        ApprovalStatus.REJECTED,
        "Dinner was included in the course fee.",
    ),
    Sample(
        COLLEAGUES[0],
        -1,
        ExpenseSample(
            ExpenseCategory.MEALS, "Café Central", {"2 Lunch menu": "34.90", "2 Coffee": "7.60"}
        ),
    ),
    Sample(COLLEAGUES[1], -18, LeaveSample(LeaveType.ANNUAL, 25, 28), ApprovalStatus.APPROVED),
    Sample(COLLEAGUES[2], -1, LeaveSample(LeaveType.SICK, 2, 4, "Knee operation.")),
    Sample(COLLEAGUES[-1], -25, LeaveSample(LeaveType.ANNUAL, 0, 4), ApprovalStatus.APPROVED),
    Sample(MANAGER, -1, LeaveSample(LeaveType.ANNUAL, 40, 44)),
]
