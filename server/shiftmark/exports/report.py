"""What a report consists of, and the row filters that reports share."""

from collections.abc import Awaitable, Callable, Iterable, Sequence
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, CompoundSelect, Select, Uuid, and_, any_, literal
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.exports.csv_format import Row
from shiftmark.members.models import Member
from shiftmark.organisations.models import Organisation
from shiftmark.requests.models import ApprovalStatus, Request
from shiftmark.shifts.models import IS_SHIFT_OPEN, Shift

MEMBER_HEADER = ("employee_number", "name", "email")
MEMBER_COLUMNS = (Member.employee_number, Member.name, Member.email)
MEMBER_ORDER = (Member.name, Member.id)


@dataclass(frozen=True)
class ExportScope:
    """An organisation's days from `start_date` to `end_date`, both included."""

    organisation: Organisation
    start_date: date
    end_date: date


@dataclass(frozen=True, kw_only=True)
class Report:
    header: Sequence[str]
    # Selects the member id of each source row, from which the batches are sized.
    select_member_ids: Callable[[ExportScope], Select[UUID] | CompoundSelect[UUID]]
    # Returns the rows of one batch of members, in MEMBER_ORDER.
    fetch_rows: Callable[[AsyncSession, ExportScope, list[UUID]], Awaitable[Iterable[Row]]]


def build_member_filter(member_ids: list[UUID]) -> ColumnElement[bool]:
    # Unlike IN, an array parameter gives every batch the same prepared statement.
    return Member.id == any_(literal(member_ids, ARRAY(Uuid)))


def build_closed_shift_filter(scope: ExportScope) -> ColumnElement[bool]:
    return and_(
        Shift.organisation_id == scope.organisation.id,
        Shift.date.between(scope.start_date, scope.end_date),
        ~IS_SHIFT_OPEN,
        ~Shift.voided,
    )


def build_approved_request_filter(scope: ExportScope) -> ColumnElement[bool]:
    return and_(
        Request.organisation_id == scope.organisation.id, Request.status == ApprovalStatus.APPROVED
    )
