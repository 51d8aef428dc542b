"""Reads a multipart upload inside a route.

FastAPI parses an `UploadFile` parameter before it runs any dependency, which would let anonymous
clients upload. A route that calls `read_upload` authenticates first, and documents its body with
`openapi_extra=UPLOAD_OPENAPI`.
"""

from dataclasses import dataclass

from fastapi import Request
from starlette.datastructures import UploadFile

from shiftmark.files.errors import FileTooLargeError, MissingFileError

BYTES_PER_MB = 1024 * 1024
UPLOAD_SCHEMA = {
    "type": "object",
    "required": ["file"],
    "properties": {"file": {"type": "string", "format": "binary"}},
}
UPLOAD_OPENAPI = {
    "requestBody": {"required": True, "content": {"multipart/form-data": {"schema": UPLOAD_SCHEMA}}}
}


@dataclass(frozen=True)
class Upload:
    name: str
    content: bytes


async def read_upload(request: Request, *, limit_mb: int) -> Upload:
    async with request.form(max_files=1, max_fields=10) as form:
        file = form.get("file")
        if not isinstance(file, UploadFile):
            raise MissingFileError
        if (file.size or 0) > limit_mb * BYTES_PER_MB:
            raise FileTooLargeError(limit_mb=limit_mb)
        return Upload(name=file.filename or "", content=await file.read())
