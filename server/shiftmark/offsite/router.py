from uuid import UUID

from fastapi import APIRouter

from shiftmark.auth.dependencies import CurrentMember
from shiftmark.core.dependencies import SessionDep
from shiftmark.core.pagination import Page, PageParamsDep
from shiftmark.offsite import service
from shiftmark.offsite.models import OffsiteRequest
from shiftmark.offsite.schemas import OffsiteRequestCreate, OffsiteRequestRead, OffsiteRequestUpdate
from shiftmark.requests.service import get_request, list_own_requests

router = APIRouter(prefix="/offsite", tags=["requests"])


@router.get("")
async def list_offsite_requests(
    session: SessionDep, member: CurrentMember, page_params: PageParamsDep
) -> Page[OffsiteRequestRead]:
    page = await list_own_requests(session, OffsiteRequest, member=member, page_params=page_params)
    return Page[OffsiteRequestRead].model_validate(page)


@router.post("", status_code=201)
async def create_offsite_request(
    session: SessionDep, member: CurrentMember, body: OffsiteRequestCreate
) -> OffsiteRequestRead:
    offsite = await service.create_offsite_request(session, member=member, body=body)
    return OffsiteRequestRead.model_validate(offsite)


@router.get("/{id}")
async def get_offsite_request(
    session: SessionDep, member: CurrentMember, id: UUID
) -> OffsiteRequestRead:
    offsite = await get_request(session, OffsiteRequest, viewer=member, request_id=id)
    return OffsiteRequestRead.model_validate(offsite)


@router.patch("/{id}")
async def update_offsite_request(
    session: SessionDep, member: CurrentMember, id: UUID, body: OffsiteRequestUpdate
) -> OffsiteRequestRead:
    offsite = await service.update_offsite_request(session, member=member, request_id=id, body=body)
    return OffsiteRequestRead.model_validate(offsite)
