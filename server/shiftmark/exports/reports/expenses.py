"""One row per approved expense, by the day of the purchase and in its own currency."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, select
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.expenses.models import Expense
from shiftmark.exports.csv_format import Row
from shiftmark.exports.report import ExportScope, Report, build_approved_request_filter
from shiftmark.exports.reports.requests import (
    build_request_header,
    build_request_row,
    fetch_requests,
)

COLUMNS = (Expense.merchant, Expense.spent_on, Expense.total, Expense.currency, Expense.category)


def _build_filter(scope: ExportScope) -> ColumnElement[bool]:
    return and_(
        build_approved_request_filter(scope),
        Expense.spent_on.between(scope.start_date, scope.end_date),
    )


def _select_member_ids(scope: ExportScope) -> Select[UUID]:
    return select(Expense.member_id).where(_build_filter(scope))


async def _fetch_rows(
    session: AsyncSession, scope: ExportScope, member_ids: list[UUID]
) -> Iterable[Row]:
    statement = select(*COLUMNS).select_from(Expense).where(_build_filter(scope))
    expenses = await fetch_requests(session, statement, member_ids, order_by=Expense.spent_on)
    return (
        build_request_row(
            scope,
            expense,
            expense.merchant,
            expense.spent_on,
            expense.total,
            expense.currency,
            expense.category,
        )
        for expense in expenses
    )


EXPENSES_REPORT = Report(
    header=build_request_header("merchant", "spent_on", "total", "currency", "category"),
    select_member_ids=_select_member_ids,
    fetch_rows=_fetch_rows,
)
