from datetime import UTC, datetime

from fastapi import APIRouter

from shiftmark.auth.dependencies import CurrentLockedMemberId
from shiftmark.core.dependencies import ClientIpDep, SessionDep
from shiftmark.punches import service
from shiftmark.punches.schemas import PunchCreate
from shiftmark.shifts.schemas import PunchResult

router = APIRouter(tags=["punches"])


@router.post("/punches")
async def create_punch(
    session: SessionDep, member_id: CurrentLockedMemberId, client_ip: ClientIpDep, body: PunchCreate
) -> PunchResult:
    """Verify and record a punch. Safe to repeat with the same `localId`."""
    recorded_punch = await service.record_punch(
        session, body, member_id=member_id, received_at=datetime.now(UTC), client_ip=client_ip
    )
    return PunchResult.model_validate(recorded_punch)
