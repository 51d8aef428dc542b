import asyncio
from datetime import UTC, datetime, timedelta
from uuid import UUID

import structlog
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.core.errors import NotFoundError
from shiftmark.core.jobs import RECEIPTS_QUEUE, enqueue_job
from shiftmark.core.receipt_reader import ReceiptFields
from shiftmark.core.services import Services
from shiftmark.files.models import StoredFile
from shiftmark.files.service import lock_own_file, read_file_content
from shiftmark.members.models import Member
from shiftmark.organisations.models import Organisation
from shiftmark.receipts.models import ReadingStatus, ReceiptReading

READING_TIMEOUT = timedelta(minutes=5)

logger = structlog.get_logger()


async def start_reading(
    session: AsyncSession, *, member: Member, receipt_key: str
) -> ReceiptReading:
    """Return the reading of a file. Only a first or a failed reading is queued."""
    file = await lock_own_file(
        session, member_id=member.id, key=receipt_key, error_class=NotFoundError
    )
    reading = await session.scalar(select(ReceiptReading).filter_by(receipt_key=file.key))
    if reading is None:
        reading = ReceiptReading(receipt_key=file.key)
        session.add(reading)
    elif reading.current_status is not ReadingStatus.FAILED:
        return reading
    reading.status = ReadingStatus.PENDING if file.is_image else ReadingStatus.FAILED
    reading.deadline_at = datetime.now(UTC) + READING_TIMEOUT
    await session.flush()
    if reading.status is ReadingStatus.PENDING:
        enqueue_job(session, read_receipt, str(reading.id), queue=RECEIPTS_QUEUE)
    return reading


async def get_reading(session: AsyncSession, *, member: Member, reading_id: UUID) -> ReceiptReading:
    reading = await session.scalar(
        select(ReceiptReading)
        .join(StoredFile)
        .where(ReceiptReading.id == reading_id, StoredFile.member_id == member.id)
    )
    if reading is None:
        raise NotFoundError
    return reading


async def read_receipt(session: AsyncSession, services: Services, reading_id: str) -> None:
    reader = services.receipt_reader
    if reader is None:
        raise RuntimeError("services.receipt_reader is None in a worker of the receipts queue")
    result = await session.execute(
        select(ReceiptReading, StoredFile, Organisation.country)
        .join_from(ReceiptReading, StoredFile)
        .join(Organisation)
        .where(ReceiptReading.id == UUID(reading_id))
        .with_for_update(of=ReceiptReading, skip_locked=True)
    )
    row = result.one_or_none()
    if row is None:
        return
    reading, file, home_country = row
    if reading.current_status is not ReadingStatus.PENDING:
        return
    try:
        image = await read_file_content(services.file_store, file)
        fields = await asyncio.to_thread(reader.read_receipt, image, home_country=home_country)
    except Exception as error:
        # The message is left out of the log: it could quote the receipt.
        logger.error("receipt_reading_failed", error_type=type(error).__name__)
        reading.status = ReadingStatus.FAILED
    else:
        _complete_reading(reading, fields)


def _complete_reading(reading: ReceiptReading, fields: ReceiptFields) -> None:
    reading.status = ReadingStatus.DONE
    reading.merchant = fields.merchant
    reading.date = fields.date
    reading.total = fields.total
    reading.currency = fields.currency
    reading.confidence = fields.confidence
    reading.unsure_fields = [field.value for field in fields.unsure_fields]
