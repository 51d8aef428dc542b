from typing import Annotated

from pydantic import Field

from shiftmark.core.schemas import PlainText, Schema

FileKey = Annotated[PlainText, Field(min_length=1, max_length=100)]


class FileRead(Schema):
    key: str
    name: str
    content_type: str
    size_bytes: int
