from fastapi import APIRouter

from shiftmark.auth.dependencies import CurrentManager, CurrentMember
from shiftmark.core.dependencies import SessionDep
from shiftmark.core.pagination import Page, PageParamsDep
from shiftmark.live_positions import deletion, service
from shiftmark.live_positions.schemas import LivePositionInput, LivePositionRead
from shiftmark.members.queries import lock_member

router = APIRouter(tags=["live-positions"])


@router.put("/live-position", status_code=204)
async def update_live_position(
    session: SessionDep, member: CurrentMember, body: LivePositionInput
) -> None:
    """409 `not_sharing` or `not_working` tells the device to stop reading its location."""
    await service.store_live_position(session, member_id=member.id, lat=body.lat, lon=body.lon)


@router.delete("/live-position", status_code=204)
async def delete_live_position(session: SessionDep, member: CurrentMember) -> None:
    await lock_member(session, member.id)
    await deletion.delete_live_position(session, member_id=member.id)


@router.get("/live-positions")
async def list_live_positions(
    session: SessionDep, manager: CurrentManager, page_params: PageParamsDep
) -> Page[LivePositionRead]:
    page = await service.list_live_positions(
        session, organisation_id=manager.organisation_id, page_params=page_params
    )
    return Page[LivePositionRead].model_validate(page)
