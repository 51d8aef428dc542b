from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from shiftmark.auth.dependencies import CurrentMember
from shiftmark.core.dependencies import SessionDep
from shiftmark.core.pagination import PageParamsDep
from shiftmark.core.schemas import BoundedDate
from shiftmark.shifts import service
from shiftmark.shifts.dependencies import ViewedMember
from shiftmark.shifts.schemas import ClockRead, ShiftDetail, Timesheet

router = APIRouter(tags=["shifts"])


@router.get("/clock")
async def get_clock(session: SessionDep, member: CurrentMember) -> ClockRead:
    """The caller's open shift and assigned sites: all that the app needs to punch offline."""
    return await service.get_clock(session, member=member)


@router.get("/shifts")
async def list_shifts(
    session: SessionDep,
    member: ViewedMember,
    page_params: PageParamsDep,
    week: Annotated[BoundedDate | None, Query(description="Any date in the week.")] = None,
) -> Timesheet:
    """A week of shifts: by default the caller's own, in the current week."""
    return await service.get_timesheet(session, member=member, day=week, page_params=page_params)


@router.get("/shifts/{id}")
async def get_shift(session: SessionDep, viewer: CurrentMember, id: UUID) -> ShiftDetail:
    return await service.get_shift_detail(session, viewer=viewer, shift_id=id)
