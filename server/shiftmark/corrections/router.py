from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from shiftmark.auth.dependencies import CurrentMember
from shiftmark.core.dependencies import SessionDep
from shiftmark.core.pagination import Page, PageParamsDep
from shiftmark.corrections import service
from shiftmark.corrections.models import Correction
from shiftmark.corrections.schemas import (
    CorrectionCreate,
    CorrectionDuration,
    CorrectionRead,
    CorrectionSpan,
)
from shiftmark.requests.service import get_request, list_own_requests
from shiftmark.shifts.dependencies import ViewedMember

router = APIRouter(tags=["corrections"])


@router.get("/corrections")
async def list_corrections(
    session: SessionDep, member: ViewedMember, page_params: PageParamsDep
) -> Page[CorrectionRead]:
    """A member's corrections: the pending ones first, then the newest."""
    corrections = await list_own_requests(
        session, Correction, member=member, page_params=page_params
    )
    return Page[CorrectionRead].model_validate(corrections)


@router.post("/corrections", status_code=201)
async def create_correction(
    session: SessionDep, author: CurrentMember, body: CorrectionCreate
) -> CorrectionRead:
    """Pending for oneself. Applied at once for another member, or for the only manager."""
    correction = await service.create_correction(session, body, author=author)
    return CorrectionRead.model_validate(correction)


@router.get("/corrections/duration")
async def get_correction_duration(
    session: SessionDep, viewer: CurrentMember, span: Annotated[CorrectionSpan, Query()]
) -> CorrectionDuration:
    """The minutes from a correction's start to its end, across any clock change."""
    elapsed_min = await service.count_span_minutes(session, span, viewer=viewer)
    return CorrectionDuration(elapsed_min=elapsed_min)


@router.get("/corrections/{id}")
async def get_correction(session: SessionDep, viewer: CurrentMember, id: UUID) -> CorrectionRead:
    correction = await get_request(session, Correction, viewer=viewer, request_id=id)
    return CorrectionRead.model_validate(correction)
