"""One row per active member, and per former member with a shift or leave in the range."""

from collections import defaultdict
from dataclasses import dataclass, replace
from uuid import UUID

from sqlalchemy import CompoundSelect, Integer, Select, cast, func, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.exports.csv_format import Row, format_hours
from shiftmark.exports.overtime import compute_overtime_min
from shiftmark.exports.report import (
    MEMBER_COLUMNS,
    MEMBER_HEADER,
    MEMBER_ORDER,
    ExportScope,
    Report,
    build_closed_shift_filter,
    build_member_filter,
)
from shiftmark.exports.reports.leave import LEAVE_REPORT, fetch_approved_leave
from shiftmark.exports.reports.shifts import SHIFTS_REPORT
from shiftmark.members.models import Member, MemberStatus
from shiftmark.shifts.enums import ShiftReviewStatus
from shiftmark.shifts.models import Shift
from shiftmark.shifts.weeks import get_week_start_date

HEADER = (
    *MEMBER_HEADER,
    "net_min",
    "regular_min",
    "overtime_min",
    "net_hours",
    "leave_days",
    "unreviewed_count",
)


@dataclass
class MemberTotals:
    net_min: int = 0
    overtime_min: int = 0
    leave_days: int = 0
    unreviewed_count: int = 0

    def build_cells(self) -> Row:
        return (
            self.net_min,
            self.net_min - self.overtime_min,
            self.overtime_min,
            format_hours(self.net_min),
            self.leave_days,
            self.unreviewed_count,
        )


def _select_member_ids(scope: ExportScope) -> CompoundSelect[UUID]:
    return union_all(
        select(Member.id).where(
            Member.organisation_id == scope.organisation.id, Member.status == MemberStatus.ACTIVE
        ),
        SHIFTS_REPORT.select_member_ids(scope),
        LEAVE_REPORT.select_member_ids(scope),
    )


async def _fetch_rows(
    session: AsyncSession, scope: ExportScope, member_ids: list[UUID]
) -> list[Row]:
    totals_by_member_id: defaultdict[UUID, MemberTotals] = defaultdict(MemberTotals)
    weeks = await session.execute(_select_weeks(scope, member_ids))
    for member_id, earlier_min, net_min, unreviewed_count in weeks:
        totals = totals_by_member_id[member_id]
        totals.net_min += net_min
        totals.unreviewed_count += unreviewed_count
        totals.overtime_min += compute_overtime_min(
            earlier_min=earlier_min,
            net_min=net_min,
            threshold_min=scope.organisation.weekly_overtime_min,
        )
    for leave in await fetch_approved_leave(session, scope, member_ids):
        totals_by_member_id[leave.member_id].leave_days += leave.days_in_range
    members = await session.execute(
        select(Member.id, *MEMBER_COLUMNS)
        .where(build_member_filter(member_ids))
        .order_by(*MEMBER_ORDER)
    )
    return [
        (*cells, *totals_by_member_id[member_id].build_cells()) for member_id, *cells in members
    ]


def _select_weeks(scope: ExportScope, member_ids: list[UUID]) -> Select[UUID, int, int, int]:
    """Select per member and week: minutes before the range, minutes in it, unreviewed shifts."""
    first_date = get_week_start_date(scope.start_date, week_start=scope.organisation.week_start)
    week_index = cast(Shift.date - first_date, Integer) // 7
    is_in_range = Shift.date >= scope.start_date
    return (
        select(
            Shift.member_id,
            func.coalesce(func.sum(Shift.net_min).filter(~is_in_range), 0),
            func.coalesce(func.sum(Shift.net_min).filter(is_in_range), 0),
            func.count().filter(is_in_range, Shift.review_status == ShiftReviewStatus.UNREVIEWED),
        )
        .join(Shift.member)
        .where(build_member_filter(member_ids))
        .where(build_closed_shift_filter(replace(scope, start_date=first_date)))
        .group_by(Shift.member_id, week_index)
    )


TOTALS_REPORT = Report(header=HEADER, select_member_ids=_select_member_ids, fetch_rows=_fetch_rows)
