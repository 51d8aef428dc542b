"""Streams a report in batches of whole members.

Each batch has its own short transaction, so a slow download holds no database connection, and all
rows of one member come from the same moment.
"""

import asyncio
from codecs import BOM_UTF8
from collections import deque
from collections.abc import AsyncIterator, Iterable
from itertools import islice
from typing import cast
from uuid import UUID

from sqlalchemy import QueuePool, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.core.services import Services
from shiftmark.core.transactions import open_transaction
from shiftmark.exports.csv_format import Row, encode_rows
from shiftmark.exports.errors import ReversedRangeError
from shiftmark.exports.report import MEMBER_ORDER, ExportScope, Report
from shiftmark.exports.reports.days import DAYS_REPORT
from shiftmark.exports.reports.expenses import EXPENSES_REPORT
from shiftmark.exports.reports.leave import LEAVE_REPORT
from shiftmark.exports.reports.shifts import SHIFTS_REPORT
from shiftmark.exports.reports.totals import TOTALS_REPORT
from shiftmark.exports.schemas import ReportName
from shiftmark.members.models import Member

BATCH_ROW_COUNT = 1000
# Formatting blocks the event loop, so other requests get a turn after each slice.
SLICE_ROW_COUNT = 25
# A request needs many turns, so the export pauses while another one holds a connection.
BUSY_PAUSE_S = 0.005
# PostgreSQL reads one batch while Python formats another.
CONCURRENT_BATCH_COUNT = 2

REPORTS = {
    ReportName.SHIFTS: SHIFTS_REPORT,
    ReportName.DAYS: DAYS_REPORT,
    ReportName.TOTALS: TOTALS_REPORT,
    ReportName.LEAVE: LEAVE_REPORT,
    ReportName.EXPENSES: EXPENSES_REPORT,
}


async def start_export(
    session: AsyncSession, services: Services, *, report_name: ReportName, scope: ExportScope
) -> AsyncIterator[bytes]:
    """Return the chunks of a CSV file. Iterating over them does not use `session`."""
    if scope.end_date < scope.start_date:
        raise ReversedRangeError
    report = REPORTS[report_name]
    return _stream_batches(services, report, scope, await _plan_batches(session, report, scope))


async def _plan_batches(
    session: AsyncSession, report: Report, scope: ExportScope
) -> list[list[UUID]]:
    [source_member_id] = report.select_member_ids(scope).subquery().columns
    row_counts = await session.execute(
        select(Member.id, func.count())
        .where(Member.id == source_member_id)
        .group_by(Member.id)
        .order_by(*MEMBER_ORDER)
    )
    batches: list[list[UUID]] = []
    free_row_count = 0
    for member_id, row_count in row_counts:
        if free_row_count <= 0:
            batches.append([])
            free_row_count = BATCH_ROW_COUNT
        batches[-1].append(member_id)
        free_row_count -= row_count
    return batches


async def _stream_batches(
    services: Services, report: Report, scope: ExportScope, batches: list[list[UUID]]
) -> AsyncIterator[bytes]:
    pool = cast(QueuePool, services.engine.pool)
    tasks: deque[asyncio.Task[Iterable[Row]]] = deque()

    async def fetch_batch(member_ids: list[UUID]) -> Iterable[Row]:
        async with open_transaction(services) as session:
            return await report.fetch_rows(session, scope, member_ids)

    async def encode_batch(rows: Iterable[Row]) -> bytes:
        remaining_rows, chunks = iter(rows), []
        while row_slice := list(islice(remaining_rows, SLICE_ROW_COUNT)):
            chunks.append(encode_rows(report.header, row_slice))
            own_connection_count = sum(not task.done() for task in tasks)
            await asyncio.sleep(BUSY_PAUSE_S if pool.checkedout() > own_connection_count else 0)
        return b"".join(chunks)

    yield BOM_UTF8 + encode_rows(report.header, [report.header])
    try:
        for member_ids in batches:
            tasks.append(asyncio.create_task(fetch_batch(member_ids)))
            if len(tasks) == CONCURRENT_BATCH_COUNT:
                yield await encode_batch(await tasks.popleft())
        while tasks:
            yield await encode_batch(await tasks.popleft())
    finally:
        for task in tasks:
            task.cancel()
