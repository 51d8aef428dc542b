"""One row per member and day with a closed shift."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.exports.csv_format import Row, format_hours
from shiftmark.exports.report import (
    MEMBER_COLUMNS,
    MEMBER_HEADER,
    MEMBER_ORDER,
    ExportScope,
    Report,
    build_closed_shift_filter,
    build_member_filter,
)
from shiftmark.exports.reports.shifts import SHIFTS_REPORT
from shiftmark.members.models import Member
from shiftmark.shifts.models import Shift


async def _fetch_rows(
    session: AsyncSession, scope: ExportScope, member_ids: list[UUID]
) -> list[Row]:
    result = await session.execute(
        select(*MEMBER_COLUMNS, Shift.date, func.count(), func.coalesce(func.sum(Shift.net_min), 0))
        .join(Shift.member)
        .where(build_member_filter(member_ids), build_closed_shift_filter(scope))
        .group_by(Member.id, Shift.date)
        .order_by(*MEMBER_ORDER, Shift.date)
    )
    return [(*cells, net_min, format_hours(net_min)) for *cells, net_min in result.all()]


DAYS_REPORT = Report(
    header=(*MEMBER_HEADER, "date", "shift_count", "net_min", "net_hours"),
    select_member_ids=SHIFTS_REPORT.select_member_ids,
    fetch_rows=_fetch_rows,
)
