from uuid import UUID

from fastapi import APIRouter

from shiftmark.auth.dependencies import CurrentMember
from shiftmark.core.dependencies import SessionDep
from shiftmark.requests import service

router = APIRouter(tags=["requests"])


@router.post("/requests/{id}/withdrawal", status_code=204)
async def withdraw_request(session: SessionDep, member: CurrentMember, id: UUID) -> None:
    """Withdraw the caller's pending request, of any kind."""
    await service.withdraw_request(session, member=member, request_id=id)
