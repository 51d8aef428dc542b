"""The query and the cells that the reports of approved requests share."""

from collections.abc import Sequence
from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import Row as ResultRow
from sqlalchemy import Select, SQLColumnExpression
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from shiftmark.exports.csv_format import Row, format_instant
from shiftmark.exports.report import (
    MEMBER_COLUMNS,
    MEMBER_HEADER,
    MEMBER_ORDER,
    ExportScope,
    build_member_filter,
)
from shiftmark.members.models import Member
from shiftmark.requests.models import Request

# Selected as columns: ORM instances would halve the rate.
RequestValues = ResultRow[*tuple[Any, ...]]
REVIEWER = aliased(Member)


async def fetch_requests(
    session: AsyncSession,
    statement: Select[*tuple[Any, ...]],
    member_ids: list[UUID],
    *,
    order_by: SQLColumnExpression[date],
) -> Sequence[RequestValues]:
    """Return the columns of `statement`, which selects from one kind, and those of every kind."""
    result = await session.execute(
        statement.add_columns(Request.id, Request.member_id, *MEMBER_COLUMNS, Request.status)
        .add_columns(
            REVIEWER.name.label("reviewer_name"), Request.review_comment, Request.decided_at
        )
        .join(Member, Member.id == Request.member_id)
        .outerjoin(REVIEWER, REVIEWER.id == Request.reviewer_id)
        .where(build_member_filter(member_ids))
        .order_by(*MEMBER_ORDER, order_by, Request.created_at)
    )
    return result.all()


def build_request_header(*columns: str) -> Sequence[str]:
    return (
        *MEMBER_HEADER,
        *columns,
        "status",
        "reviewer",
        "review_comment",
        "decided_at",
        "request_id",
    )


def build_request_row(scope: ExportScope, request: RequestValues, *cells: object) -> Row:
    return (
        request.employee_number,
        request.name,
        request.email,
        *cells,
        request.status,
        request.reviewer_name,
        request.review_comment,
        format_instant(request.decided_at, scope.organisation.zone_info),
        request.id,
    )
