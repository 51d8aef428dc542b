"""One row per closed shift."""

from collections.abc import Iterable
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, Text, case, cast, func, select
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.core.translation import translate
from shiftmark.exports.csv_format import Row, format_hours, format_instant
from shiftmark.exports.report import (
    MEMBER_COLUMNS,
    MEMBER_HEADER,
    MEMBER_ORDER,
    ExportScope,
    Report,
    build_closed_shift_filter,
    build_member_filter,
)
from shiftmark.punches.enums import PunchReviewStatus
from shiftmark.punches.models import Punch
from shiftmark.punches.reason_text import render_reason
from shiftmark.punches.reasons import Reason
from shiftmark.shifts.enums import ShiftReviewStatus
from shiftmark.shifts.models import Shift
from shiftmark.sites.models import Site

HEADER = (
    "shift_id",
    *MEMBER_HEADER,
    "site",
    "date",
    "start_at",
    "end_at",
    "paid_break_min",
    "unpaid_break_min",
    "net_min",
    "net_hours",
    "review_status",
    "reasons",
    "corrected",
)

# A punch's reasons, and its manager's comment if it was rejected.
PunchOutcome = tuple[list[Reason], str | None]


def _select_member_ids(scope: ExportScope) -> Select[UUID]:
    return select(Shift.member_id).where(build_closed_shift_filter(scope))


async def _fetch_rows(
    session: AsyncSession, scope: ExportScope, member_ids: list[UUID]
) -> Iterable[Row]:
    # The connection skips the ORM's per-row work.
    connection = await session.connection()
    result = await connection.execute(
        select(
            # PostgreSQL converts a value to text much faster than Python does.
            cast(Shift.id, Text),
            *MEMBER_COLUMNS,
            Site.name,
            func.to_char(Shift.date, "YYYY-MM-DD"),
            Shift.start_at,
            Shift.end_at,
            Shift.paid_break_min,
            Shift.unpaid_break_min,
            Shift.net_min,
            cast(Shift.review_status, Text),
            _select_punch_outcomes(),
            cast(Shift.corrected, Text),
        )
        .join(Shift.member)
        .join(Shift.site)
        .where(build_member_filter(member_ids), build_closed_shift_filter(scope))
        .order_by(*MEMBER_ORDER, Shift.start_at, Shift.end_at)
    )
    zone = scope.organisation.zone_info
    return (
        (
            *leading_cells,
            format_instant(start_at, zone),
            format_instant(end_at, zone),
            paid_min,
            unpaid_min,
            net_min,
            format_hours(net_min),
            review_status,
            _describe_outcomes(outcomes) if outcomes else "",
            corrected,
        )
        for (
            *leading_cells,
            start_at,
            end_at,
            paid_min,
            unpaid_min,
            net_min,
            review_status,
            outcomes,
            corrected,
        ) in result.all()
    )


def _select_punch_outcomes() -> ColumnElement[Any]:
    rejection_comment = case(
        (Punch.review_status == PunchReviewStatus.REJECTED, Punch.review_comment)
    )
    outcome = func.jsonb_build_array(Punch.reasons, rejection_comment)
    outcomes = (
        select(func.jsonb_agg(aggregate_order_by(outcome, Punch.sequence_number)))
        .where(Punch.shift_id == Shift.id)
        .scalar_subquery()
    )
    # Most shifts have no reasons, and CASE skips the look-up of their punches.
    was_flagged = Shift.review_status != ShiftReviewStatus.VERIFIED
    return case((was_flagged | Shift.offsite_request_id.is_not(None), outcomes))


def _describe_outcomes(outcomes: Iterable[PunchOutcome]) -> str:
    texts: list[str] = []
    for reasons, rejection_comment in outcomes:
        texts += map(render_reason, reasons)
        if rejection_comment:
            texts.append(translate("Rejected: {comment}", comment=rejection_comment))
    return "; ".join(dict.fromkeys(texts))


SHIFTS_REPORT = Report(header=HEADER, select_member_ids=_select_member_ids, fetch_rows=_fetch_rows)
