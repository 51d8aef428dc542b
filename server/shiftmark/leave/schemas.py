from datetime import date
from typing import Literal

from shiftmark.core.schemas import BoundedDate, OptionalText, UpdateSchema
from shiftmark.files.schemas import FileKey, FileRead
from shiftmark.leave.models import LeaveType
from shiftmark.requests.models import RequestKind
from shiftmark.requests.schemas import RequestCreate, RequestRead


class LeaveRequestCreate(RequestCreate):
    type: LeaveType
    start_date: BoundedDate
    end_date: BoundedDate
    note: OptionalText = None
    document_key: FileKey | None = None


class LeaveRequestUpdate(UpdateSchema):
    nullable_fields = frozenset({"note", "document_key"})

    type: LeaveType | None = None
    start_date: BoundedDate | None = None
    end_date: BoundedDate | None = None
    note: OptionalText = None
    document_key: FileKey | None = None


class LeaveRequestRead(RequestRead):
    kind: Literal[RequestKind.LEAVE]
    type: LeaveType
    start_date: date
    end_date: date
    days: float
    note: str | None
    document_key: str | None
    document: FileRead | None
