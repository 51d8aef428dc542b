import asyncio

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.imports.importer import EntryT, Importer
from shiftmark.imports.schemas import MAX_LISTED_ROW_COUNT, ImportResult
from shiftmark.imports.table import read_table
from shiftmark.members.models import Member


async def import_file(
    session: AsyncSession,
    importer: Importer[EntryT],
    *,
    manager: Member,
    content: bytes,
    dry_run: bool,
) -> ImportResult:
    """Apply every row of the CSV file in `content`, or none if any is invalid or in a dry run."""
    table = await asyncio.to_thread(read_table, content, importer.layout)
    if not dry_run:
        await _lock_imports(session, manager)
    plan = await importer.plan_import(session, manager, table.rows)
    changes = [] if plan.errors else plan.changes
    if changes and not dry_run:
        await importer.apply_entries(session, manager, plan.entries)
    created_count = sum(change.is_new for change in changes)
    return ImportResult(
        created_count=created_count,
        updated_count=len(changes) - created_count,
        unchanged_count=0 if plan.errors else len(table.rows) - len(changes),
        error_count=len(plan.errors),
        errors=plan.errors[:MAX_LISTED_ROW_COUNT],
        changes=changes[:MAX_LISTED_ROW_COUNT],
        ignored_columns=table.ignored_headers,
    )


async def _lock_imports(session: AsyncSession, manager: Member) -> None:
    """Serialise the organisation's imports, so that a file sent twice at once adds its rows once.

    The lock is advisory because a lock on the organisation's row would hold up other requests.
    """
    lock_key = func.hashtextextended(f"import:{manager.organisation_id}", 0)
    await session.execute(select(func.pg_advisory_xact_lock(lock_key)))
