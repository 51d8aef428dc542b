from urllib.parse import quote

from fastapi import APIRouter, Request
from fastapi.responses import StreamingResponse

from shiftmark.auth.dependencies import CurrentMember
from shiftmark.core.dependencies import ServicesDep, SessionDep
from shiftmark.core.errors import NotFoundError
from shiftmark.files import service
from shiftmark.files.schemas import FileKey, FileRead
from shiftmark.files.uploads import BYTES_PER_MB, UPLOAD_OPENAPI, read_upload

MAX_FILE_MB = 10
BINARY_CONTENT = {"schema": {"type": "string", "format": "binary"}}
FILE_CONTENT = dict.fromkeys(("image/jpeg", "image/png", "application/pdf"), BINARY_CONTENT)

router = APIRouter(tags=["files"])


@router.post(
    "/files",
    status_code=201,
    max_body_size=(MAX_FILE_MB + 1) * BYTES_PER_MB,
    openapi_extra=UPLOAD_OPENAPI,
)
async def upload_file(
    request: Request, session: SessionDep, services: ServicesDep, member: CurrentMember
) -> FileRead:
    """Store a PDF, or a JPEG, PNG or WebP image, of up to 10 MB. Images lose their metadata."""
    # End the authentication's transaction, so that a slow upload holds no database connection.
    await session.commit()
    upload = await read_upload(request, limit_mb=MAX_FILE_MB)
    file = await service.store_file(session, services.file_store, member=member, upload=upload)
    return FileRead.model_validate(file)


@router.get(
    "/files/{key}", response_class=StreamingResponse, responses={200: {"content": FILE_CONTENT}}
)
async def download_file(
    key: FileKey, session: SessionDep, services: ServicesDep, member: CurrentMember
) -> StreamingResponse:
    """Return a file to its owner, or to a manager of the owner's organisation."""
    file = await service.get_readable_file(session, reader=member, key=key)
    try:
        content = await services.file_store.get_async(file.storage_path)
    except FileNotFoundError:
        raise NotFoundError from None
    return StreamingResponse(
        (memoryview(chunk) async for chunk in content.stream(min_chunk_size=BYTES_PER_MB)),
        media_type=file.content_type,
        headers={
            "Content-Disposition": f"attachment; filename*=UTF-8''{quote(file.name, safe='')}",
            "Content-Length": str(file.size_bytes),
            "X-Content-Type-Options": "nosniff",
        },
    )
