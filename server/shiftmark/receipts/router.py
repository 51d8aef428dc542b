from uuid import UUID

from fastapi import APIRouter

from shiftmark.auth.dependencies import CurrentMember
from shiftmark.core.dependencies import SessionDep
from shiftmark.receipts import service
from shiftmark.receipts.schemas import ReceiptReadingCreate, ReceiptReadingRead

router = APIRouter(tags=["receipts"])


@router.post("/receipt-readings", status_code=201)
async def create_receipt_reading(
    body: ReceiptReadingCreate, session: SessionDep, member: CurrentMember
) -> ReceiptReadingRead:
    """Start reading one of the caller's uploads. Poll the reading until it is not `pending`."""
    reading = await service.start_reading(session, member=member, receipt_key=body.receipt_key)
    return ReceiptReadingRead.model_validate(reading)


@router.get("/receipt-readings/{id}")
async def get_receipt_reading(
    id: UUID, session: SessionDep, member: CurrentMember
) -> ReceiptReadingRead:
    reading = await service.get_reading(session, member=member, reading_id=id)
    return ReceiptReadingRead.model_validate(reading)
