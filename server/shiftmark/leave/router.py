from uuid import UUID

from fastapi import APIRouter

from shiftmark.auth.dependencies import CurrentMember
from shiftmark.core.dependencies import SessionDep
from shiftmark.core.pagination import Page, PageParamsDep
from shiftmark.leave import service
from shiftmark.leave.models import LeaveRequest
from shiftmark.leave.schemas import LeaveRequestCreate, LeaveRequestRead, LeaveRequestUpdate
from shiftmark.requests.service import get_request, list_own_requests

router = APIRouter(prefix="/leave", tags=["requests"])


@router.get("")
async def list_leave_requests(
    session: SessionDep, member: CurrentMember, page_params: PageParamsDep
) -> Page[LeaveRequestRead]:
    page = await list_own_requests(session, LeaveRequest, member=member, page_params=page_params)
    return Page[LeaveRequestRead].model_validate(page)


@router.post("", status_code=201)
async def create_leave_request(
    session: SessionDep, member: CurrentMember, body: LeaveRequestCreate
) -> LeaveRequestRead:
    leave = await service.create_leave_request(session, member=member, body=body)
    return LeaveRequestRead.model_validate(leave)


@router.get("/{id}")
async def get_leave_request(
    session: SessionDep, member: CurrentMember, id: UUID
) -> LeaveRequestRead:
    leave = await get_request(session, LeaveRequest, viewer=member, request_id=id)
    return LeaveRequestRead.model_validate(leave)


@router.patch("/{id}")
async def update_leave_request(
    session: SessionDep, member: CurrentMember, id: UUID, body: LeaveRequestUpdate
) -> LeaveRequestRead:
    leave = await service.update_leave_request(session, member=member, request_id=id, body=body)
    return LeaveRequestRead.model_validate(leave)
