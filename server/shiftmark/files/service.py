import asyncio
import secrets
from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta
from uuid import UUID

from obstore.store import ObjectStore
from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.core.errors import ApiError, NotFoundError
from shiftmark.files.errors import TooManyUploadsError
from shiftmark.files.models import StoredFile
from shiftmark.files.sanitising import sanitise_upload
from shiftmark.files.uploads import Upload
from shiftmark.members.models import Member
from shiftmark.rate_limits.service import RateLimit, enforce_rate_limit

# Long enough for a draft that waits for a connection over a weekend.
UNUSED_FILE_LIFETIME = timedelta(days=7)
MAX_DAILY_UPLOAD_COUNT = 200

# A decoded image takes up to 100 MB, so a process decodes one at a time.
_image_executor = ThreadPoolExecutor(max_workers=1)


async def store_file(
    session: AsyncSession, file_store: ObjectStore, *, member: Member, upload: Upload
) -> StoredFile:
    sanitised = await asyncio.wrap_future(_image_executor.submit(sanitise_upload, upload))
    await _enforce_upload_limit(session, member.id)
    file = StoredFile(
        key=f"{secrets.token_hex(16)}.{sanitised.extension}",
        organisation_id=member.organisation_id,
        member_id=member.id,
        name=f"{sanitised.stem}.{sanitised.extension}",
        content_type=sanitised.content_type,
        size_bytes=len(sanitised.content),
        cleanup_at=datetime.now(UTC) + UNUSED_FILE_LIFETIME,
    )
    session.add(file)
    await session.flush()
    await file_store.put_async(file.storage_path, sanitised.content)
    return file


async def get_readable_file(session: AsyncSession, *, reader: Member, key: str) -> StoredFile:
    file = await session.get(StoredFile, key)
    if file is None or not reader.can_view(file):
        raise NotFoundError
    return file


async def lock_own_file(
    session: AsyncSession, *, member_id: UUID, key: str, error_class: type[ApiError]
) -> StoredFile:
    """Return a file that the member may attach. The lock keeps the cleanup job away from it."""
    file = await session.scalar(
        select(StoredFile).filter_by(key=key, member_id=member_id).with_for_update()
    )
    if file is None:
        raise error_class
    return file


async def list_member_files(session: AsyncSession, *, member_id: UUID) -> list[StoredFile]:
    statement = select(StoredFile).filter_by(member_id=member_id).order_by(StoredFile.created_at)
    return list(await session.scalars(statement))


async def read_file_content(file_store: ObjectStore, file: StoredFile) -> bytes:
    result = await file_store.get_async(file.storage_path)
    return bytes(await result.bytes_async())


async def delete_member_files(
    session: AsyncSession, file_store: ObjectStore, *, member_id: UUID
) -> None:
    """Delete a member's files with their receipt readings. No request may still use them."""
    await session.execute(delete(StoredFile).filter_by(member_id=member_id))
    # Listing the prefix also finds an object whose upload failed to commit.
    async for objects in file_store.list(str(member_id)):
        await file_store.delete_async([each["path"] for each in objects])


async def _enforce_upload_limit(session: AsyncSession, member_id: UUID) -> None:
    upload_limit = RateLimit(
        key=f"uploads:{member_id}",
        max_count=MAX_DAILY_UPLOAD_COUNT,
        window=timedelta(days=1),
        error_class=TooManyUploadsError,
    )
    await enforce_rate_limit(session, upload_limit)
