from fastapi import APIRouter

from shiftmark.account import deletion, service
from shiftmark.account.schemas import AccountDeletionRead, MeRead, MeUpdate
from shiftmark.auth.dependencies import CurrentCaller
from shiftmark.core.dependencies import SessionDep

router = APIRouter(prefix="/me", tags=["account"])


@router.get("")
async def get_me(session: SessionDep, caller: CurrentCaller) -> MeRead:
    return await service.build_me(session, caller=caller)


@router.patch("")
async def update_me(body: MeUpdate, session: SessionDep, caller: CurrentCaller) -> MeRead:
    await service.update_me(session, caller=caller, body=body)
    return await service.build_me(session, caller=caller)


@router.delete("", status_code=202)
async def delete_me(session: SessionDep, caller: CurrentCaller) -> AccountDeletionRead:
    """Signs out every device and schedules the purge."""
    return AccountDeletionRead(purge_at=await deletion.request_deletion(session, caller=caller))


@router.delete("/deletion")
async def cancel_account_deletion(session: SessionDep, caller: CurrentCaller) -> MeRead:
    deletion.cancel_deletion(caller=caller)
    return await service.build_me(session, caller=caller)
