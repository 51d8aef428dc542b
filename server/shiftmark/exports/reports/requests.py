"""The query and the cells that the reports of approved requests share."""

from collections.abc import Sequence
from datetime import date
from typing import TypeVar
from uuid import UUID

from sqlalchemy import Select, SQLColumnExpression
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager

from shiftmark.exports.csv_format import Row, format_instant
from shiftmark.exports.report import MEMBER_HEADER, MEMBER_ORDER, ExportScope, build_member_filter
from shiftmark.requests.models import Request

RequestT = TypeVar("RequestT", bound=Request)


async def fetch_requests(
    session: AsyncSession,
    statement: Select[RequestT],
    member_ids: list[UUID],
    *,
    order_by: SQLColumnExpression[date],
) -> Sequence[RequestT]:
    result = await session.scalars(
        statement.join(Request.member)
        .options(contains_eager(Request.member))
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


def build_request_row(scope: ExportScope, request: Request, *cells: object) -> Row:
    member = request.member
    return (
        member.employee_number,
        member.name,
        member.email,
        *cells,
        request.status,
        request.reviewer_name,
        request.review_comment,
        format_instant(request.decided_at, scope.organisation.zone_info),
        request.id,
    )
