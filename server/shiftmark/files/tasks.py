from contextlib import suppress
from datetime import UTC, datetime

from sqlalchemy import Result, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.core.jobs import Job
from shiftmark.core.services import Services
from shiftmark.expenses.models import Expense
from shiftmark.files.models import StoredFile
from shiftmark.files.service import UNUSED_FILE_LIFETIME
from shiftmark.leave.models import LeaveRequest
from shiftmark.requests.models import ApprovalStatus

BATCH_SIZE = 200


async def delete_unused_files(session: AsyncSession, services: Services) -> None:
    now = datetime.now(UTC)
    due_files = select(StoredFile).where(StoredFile.cleanup_at <= now).limit(BATCH_SIZE)
    files = list(await session.scalars(due_files.with_for_update(skip_locked=True)))
    if not files:
        return
    uses = await _find_uses(session, [file.key for file in files])
    used_keys = {key for key, _ in uses}
    for file in files:
        if (file.key, ApprovalStatus.PENDING) in uses:
            # An edit may still replace the file.
            file.cleanup_at = now + UNUSED_FILE_LIFETIME
        elif file.key in used_keys:
            file.cleanup_at = None
        else:
            with suppress(FileNotFoundError):
                await services.file_store.delete_async(file.storage_path)
            await session.delete(file)


async def _find_uses(session: AsyncSession, keys: list[str]) -> set[tuple[str, ApprovalStatus]]:
    """Return the file key and status of each request that uses one of `keys`."""
    rows: Result[str, ApprovalStatus] = await session.execute(
        union_all(
            select(Expense.receipt_key, Expense.status).where(Expense.receipt_key.in_(keys)),
            select(LeaveRequest.document_key, LeaveRequest.status).where(
                LeaveRequest.document_key.in_(keys)
            ),
        )
    )
    return {(key, status) for key, status in rows}


JOBS = [Job(delete_unused_files, is_periodic=True)]
