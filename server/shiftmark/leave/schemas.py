from datetime import date
from typing import Literal

from pydantic import MISSING

from shiftmark.core.schemas import BoundedDate, Schema
from shiftmark.files.schemas import FileKey, FileRead
from shiftmark.leave.models import LeaveType
from shiftmark.requests.models import RequestKind
from shiftmark.requests.schemas import OptionalText, RequestCreate, RequestRead


class LeaveRequestCreate(RequestCreate):
    type: LeaveType
    start_date: BoundedDate
    end_date: BoundedDate
    note: OptionalText = None
    document_key: FileKey | None = None


class LeaveRequestUpdate(Schema):
    type: LeaveType | MISSING = MISSING
    start_date: BoundedDate | MISSING = MISSING
    end_date: BoundedDate | MISSING = MISSING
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
