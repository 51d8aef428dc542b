"""One row per approved leave request that overlaps the range."""

from collections.abc import Iterable, Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, select
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.exports.csv_format import Row
from shiftmark.exports.report import ExportScope, Report, build_approved_request_filter
from shiftmark.exports.reports.requests import (
    RequestValues,
    build_request_header,
    build_request_row,
    fetch_requests,
)
from shiftmark.leave.models import LeaveRequest
from shiftmark.leave.working_days import count_working_days

COLUMNS = (
    LeaveRequest.type,
    LeaveRequest.start_date,
    LeaveRequest.end_date,
    LeaveRequest.days,
    LeaveRequest.note,
)


async def fetch_approved_leave(
    session: AsyncSession, scope: ExportScope, member_ids: list[UUID]
) -> Sequence[RequestValues]:
    statement = select(*COLUMNS).select_from(LeaveRequest).where(_build_filter(scope))
    return await fetch_requests(session, statement, member_ids, order_by=LeaveRequest.start_date)


def count_days_in_range(leave: RequestValues, scope: ExportScope) -> float:
    # The stored count is the one on screen, even if the working days have changed since.
    if scope.start_date <= leave.start_date and leave.end_date <= scope.end_date:
        return float(leave.days)
    return count_working_days(
        max(leave.start_date, scope.start_date),
        min(leave.end_date, scope.end_date),
        working_days=scope.organisation.working_days,
        holidays=scope.organisation.holidays,
    )


def _build_filter(scope: ExportScope) -> ColumnElement[bool]:
    return and_(
        build_approved_request_filter(scope),
        LeaveRequest.end_date >= scope.start_date,
        LeaveRequest.start_date <= scope.end_date,
    )


def _select_member_ids(scope: ExportScope) -> Select[UUID]:
    return select(LeaveRequest.member_id).where(_build_filter(scope))


async def _fetch_rows(
    session: AsyncSession, scope: ExportScope, member_ids: list[UUID]
) -> Iterable[Row]:
    return (
        build_request_row(
            scope,
            leave,
            leave.type,
            leave.start_date,
            leave.end_date,
            f"{leave.days:g}",
            f"{count_days_in_range(leave, scope):g}",
            leave.note,
        )
        for leave in await fetch_approved_leave(session, scope, member_ids)
    )


LEAVE_REPORT = Report(
    header=build_request_header("type", "start_date", "end_date", "days", "days_in_range", "note"),
    select_member_ids=_select_member_ids,
    fetch_rows=_fetch_rows,
)
