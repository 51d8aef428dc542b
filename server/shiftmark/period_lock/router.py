from fastapi import APIRouter

from shiftmark.auth.dependencies import CurrentManager
from shiftmark.core.dependencies import SessionDep
from shiftmark.core.pagination import Page, PageParamsDep
from shiftmark.core.schemas import BoundedDate
from shiftmark.period_lock import service, unresolved
from shiftmark.period_lock.schemas import PeriodLockChangeRead, PeriodLockUpdate, UnresolvedPage

router = APIRouter(tags=["period-lock"])


@router.put("/period-lock", status_code=204)
async def set_period_lock(
    session: SessionDep, manager: CurrentManager, body: PeriodLockUpdate
) -> None:
    """Make the shifts that start on or before `lockedThrough` final."""
    await service.set_period_lock(session, body, manager=manager)


@router.get("/period-lock/changes")
async def list_period_lock_changes(
    session: SessionDep, manager: CurrentManager, page_params: PageParamsDep
) -> Page[PeriodLockChangeRead]:
    """Every lock and unlock, newest first."""
    changes = await service.list_period_lock_changes(
        session, organisation_id=manager.organisation_id, page_params=page_params
    )
    return Page[PeriodLockChangeRead].model_validate(changes)


@router.get("/period-lock/unresolved")
async def list_unresolved_items(
    session: SessionDep, manager: CurrentManager, page_params: PageParamsDep, through: BoundedDate
) -> UnresolvedPage:
    """What prevents a lock up to and including `through`, oldest first."""
    return await unresolved.list_unresolved_items(
        session, organisation_id=manager.organisation_id, through=through, page_params=page_params
    )
