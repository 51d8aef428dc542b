from typing import Annotated

from fastapi import APIRouter, Depends, Query, Request

from shiftmark.auth.dependencies import CurrentManager
from shiftmark.core.dependencies import SessionDep
from shiftmark.files.uploads import BYTES_PER_MB, UPLOAD_OPENAPI, read_upload
from shiftmark.imports.members import MEMBER_IMPORTER
from shiftmark.imports.schemas import ImportResult
from shiftmark.imports.service import import_file
from shiftmark.imports.sites import SITE_IMPORTER

MAX_FILE_MB = 5
MAX_BODY_BYTES = (MAX_FILE_MB + 1) * BYTES_PER_MB

router = APIRouter(tags=["imports"])


async def read_file_content(
    request: Request, session: SessionDep, _manager: CurrentManager
) -> bytes:
    # End the authentication's transaction, so that a slow upload holds no database connection.
    await session.commit()
    return (await read_upload(request, limit_mb=MAX_FILE_MB)).content


FileContent = Annotated[bytes, Depends(read_file_content)]
DryRun = Annotated[bool, Query(alias="dryRun", description="Report the result and store nothing")]


@router.post("/imports/members", max_body_size=MAX_BODY_BYTES, openapi_extra=UPLOAD_OPENAPI)
async def import_members(
    session: SessionDep, manager: CurrentManager, content: FileContent, dry_run: DryRun = False
) -> ImportResult:
    """Invite or update the members in a CSV file of up to 5 MB and 10,000 rows."""
    return await import_file(
        session, MEMBER_IMPORTER, manager=manager, content=content, dry_run=dry_run
    )


@router.post("/imports/sites", max_body_size=MAX_BODY_BYTES, openapi_extra=UPLOAD_OPENAPI)
async def import_sites(
    session: SessionDep, manager: CurrentManager, content: FileContent, dry_run: DryRun = False
) -> ImportResult:
    """Create or update the sites in a CSV file of up to 5 MB and 10,000 rows."""
    return await import_file(
        session, SITE_IMPORTER, manager=manager, content=content, dry_run=dry_run
    )
