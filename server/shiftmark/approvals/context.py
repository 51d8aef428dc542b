"""What a manager sees beside an item. Each function serves a whole page with one statement."""

from collections import defaultdict
from collections.abc import Collection
from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import Date, RowMapping, ScalarSelect, Select, Time, and_, func, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.approvals.queue import ENTRIES
from shiftmark.leave.models import LeaveRequest
from shiftmark.members.models import Member, MemberStatus
from shiftmark.offsite.models import OffsiteRequest
from shiftmark.punches.models import Punch
from shiftmark.punches.reasons import ReasonCode
from shiftmark.requests.models import IS_PENDING, ApprovalStatus
from shiftmark.shifts.models import Shift

RECENT_SHIFT_COUNT = 3
RECENT_PUNCH_COUNT = 10
CONCURRENT_LEAVE_COUNT = 3
MAX_SEQUENCE_NUMBER = 2**31 - 1

RowsById = defaultdict[UUID, list[RowMapping]]


async def load_recent_shifts(session: AsyncSession, member_ids: Collection[UUID]) -> RowsById:
    shifts = (
        select(Shift.id, Shift.date, Shift.start_at, Shift.net_min)
        .where(Shift.member_id == Member.id, ~Shift.voided)
        .order_by(Shift.date.desc(), Shift.start_at.desc())
        .limit(RECENT_SHIFT_COUNT)
        .lateral()
    )
    return await _group_rows(
        session,
        select(Member.id.label("group_id"), shifts)
        .join_from(Member, shifts, true())
        .where(Member.id.in_(member_ids))
        .order_by(shifts.c.start_at),
    )


async def load_recent_punches(session: AsyncSession, entry_ids: Collection[UUID]) -> RowsById:
    """Return the punches that lead up to each flagged punch, and the latest for each request."""
    punches = (
        select(
            Punch.id,
            Punch.sequence_number,
            Punch.distance_m,
            Punch.site_radius_m.label("radius_m"),
            Punch.verdict,
        )
        .where(
            Punch.member_id == ENTRIES.c.member_id,
            Punch.sequence_number <= func.coalesce(ENTRIES.c.sequence_number, MAX_SEQUENCE_NUMBER),
        )
        .order_by(Punch.sequence_number.desc())
        .limit(RECENT_PUNCH_COUNT)
        .lateral()
    )
    return await _group_rows(
        session,
        select(ENTRIES.c.id.label("group_id"), punches)
        .join_from(ENTRIES, punches, true())
        .where(ENTRIES.c.id.in_(entry_ids))
        .order_by(punches.c.sequence_number),
    )


def select_pending_offsite_id(time_zone: str) -> ScalarSelect[UUID]:
    """Select a pending off-site request that would cover the enclosing statement's `Punch`."""
    local_minute = func.date_trunc("minute", func.timezone(time_zone, Punch.at))
    return (
        select(OffsiteRequest.id)
        .where(
            Punch.reasons.contains([{"code": ReasonCode.OUTSIDE_ZONE}]),
            OffsiteRequest.member_id == Punch.member_id,
            IS_PENDING,
            OffsiteRequest.date == local_minute.cast(Date),
            local_minute.cast(Time).between(OffsiteRequest.from_time, OffsiteRequest.to_time),
        )
        .order_by(OffsiteRequest.created_at)
        .limit(1)
        .scalar_subquery()
    )


async def load_concurrent_leaves(
    session: AsyncSession, leaves: Collection[LeaveRequest], *, organisation_id: UUID
) -> RowsById:
    """Return colleagues' leaves that share a day with each leave. Rows carry `total_count`."""
    # Materialised, or PostgreSQL repeats the joins for each of `leaves`.
    candidates = (
        select(
            LeaveRequest.id,
            LeaveRequest.member_id,
            LeaveRequest.start_date,
            LeaveRequest.end_date,
            IS_PENDING.label("is_pending"),
            Member.name.label("member_name"),
        )
        .join(LeaveRequest.member)
        .where(
            LeaveRequest.organisation_id == organisation_id,
            LeaveRequest.status.in_((ApprovalStatus.APPROVED, ApprovalStatus.PENDING)),
            LeaveRequest.start_date <= max((each.end_date for each in leaves), default=date.min),
            LeaveRequest.end_date >= min((each.start_date for each in leaves), default=date.max),
            Member.status == MemberStatus.ACTIVE,
        )
        .cte("candidates")
        .prefix_with("MATERIALIZED")
    )
    is_concurrent = and_(
        candidates.c.member_id != LeaveRequest.member_id,
        candidates.c.start_date <= LeaveRequest.end_date,
        candidates.c.end_date >= LeaveRequest.start_date,
    )
    totals = select(func.count().label("total_count")).where(is_concurrent).lateral()
    others = (
        select(candidates)
        .where(is_concurrent)
        .order_by(candidates.c.is_pending, candidates.c.start_date, candidates.c.id)
        .limit(CONCURRENT_LEAVE_COUNT)
        .lateral()
    )
    return await _group_rows(
        session,
        select(LeaveRequest.id.label("group_id"), totals, others)
        .join_from(LeaveRequest, totals, true())
        .join(others, true())
        .where(LeaveRequest.id.in_([each.id for each in leaves]))
        .order_by(others.c.is_pending, others.c.start_date),
    )


async def _group_rows(session: AsyncSession, statement: Select[*tuple[Any, ...]]) -> RowsById:
    rows_by_id: RowsById = defaultdict(list)
    for row in (await session.execute(statement)).mappings():
        rows_by_id[row["group_id"]].append(row)
    return rows_by_id
