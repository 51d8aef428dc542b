from datetime import UTC, datetime
from typing import Annotated

from fastapi import APIRouter, Depends

from shiftmark.auth.dependencies import CurrentLockedMemberId
from shiftmark.core.dependencies import ClientIpDep, SessionDep
from shiftmark.punches import service
from shiftmark.punches.schemas import PunchCreate
from shiftmark.shifts.schemas import PunchResult

router = APIRouter(tags=["punches"])


async def get_arrival_time() -> datetime:
    return datetime.now(UTC)


@router.post("/punches")
async def create_punch(
    # Resolved first, so that waiting for a connection or the lock does not move the punch.
    received_at: Annotated[datetime, Depends(get_arrival_time)],
    session: SessionDep,
    member_id: CurrentLockedMemberId,
    client_ip: ClientIpDep,
    body: PunchCreate,
) -> PunchResult:
    """Verify and record a punch. Safe to repeat with the same `localId`."""
    recorded_punch = await service.record_punch(
        session, body, member_id=member_id, received_at=received_at, client_ip=client_ip
    )
    return PunchResult.model_validate(recorded_punch)
