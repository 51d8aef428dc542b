from collections.abc import Iterator
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Annotated

from fastapi import APIRouter, Depends
from fastapi.responses import FileResponse

from shiftmark.account import deletion, service
from shiftmark.account.data_export import write_data_archive
from shiftmark.account.schemas import AccountDeletionRead, MeRead, MeUpdate
from shiftmark.auth.dependencies import CurrentCaller
from shiftmark.core.dependencies import ServicesDep, SessionDep

ZIP_CONTENT = {"application/zip": {"schema": {"type": "string", "format": "binary"}}}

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
    await deletion.cancel_deletion(session, user=caller.user)
    return await service.build_me(session, caller=caller)


def create_temporary_directory() -> Iterator[Path]:
    """Yield a directory that is deleted after the response has been sent."""
    with TemporaryDirectory() as directory:
        yield Path(directory)


@router.get("/data", response_class=FileResponse, responses={200: {"content": ZIP_CONTENT}})
async def download_my_data(
    session: SessionDep,
    services: ServicesDep,
    caller: CurrentCaller,
    directory: Annotated[Path, Depends(create_temporary_directory)],
) -> FileResponse:
    """Everything held about the caller: data.json, and their uploads under files/."""
    path = directory / "shiftmark-my-data.zip"
    await write_data_archive(session, services, user=caller.user, path=path)
    return FileResponse(path, filename=path.name, media_type="application/zip")
