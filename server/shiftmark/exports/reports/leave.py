"""One row per approved leave request that overlaps the range."""

from collections.abc import Iterable, Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, case, func, select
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
    days_in_range = _build_days_in_range(scope).label("days_in_range")
    statement = (
        select(*COLUMNS, days_in_range).select_from(LeaveRequest).where(_build_filter(scope))
    )
    return await fetch_requests(session, statement, member_ids, order_by=LeaveRequest.start_date)


def _build_days_in_range(scope: ExportScope) -> ColumnElement[int]:
    """Only leave that crosses an end of the range needs the subquery."""
    is_wholly_in_range = and_(
        LeaveRequest.start_date >= scope.start_date, LeaveRequest.end_date <= scope.end_date
    )
    working_date = func.unnest(LeaveRequest.working_dates).column_valued()
    day_count = select(func.count()).where(working_date.between(scope.start_date, scope.end_date))
    return case(
        (is_wholly_in_range, func.cardinality(LeaveRequest.working_dates)),
        else_=day_count.scalar_subquery(),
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
            leave.days_in_range,
            leave.note,
        )
        for leave in await fetch_approved_leave(session, scope, member_ids)
    )


LEAVE_REPORT = Report(
    header=build_request_header("type", "start_date", "end_date", "days", "days_in_range", "note"),
    select_member_ids=_select_member_ids,
    fetch_rows=_fetch_rows,
)
