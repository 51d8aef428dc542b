import datetime
from typing import Annotated, Literal

from pydantic import AfterValidator, Field, PlainSerializer, WithJsonSchema

from shiftmark.core.field_messages import FieldError
from shiftmark.core.schemas import BoundedDate, PlainText, ShortText, UpdateSchema
from shiftmark.core.translation import translate
from shiftmark.requests.models import RequestKind
from shiftmark.requests.schemas import RequestCreate, RequestRead


def _check_whole_minute(value: datetime.time) -> datetime.time:
    if value.second or value.microsecond or value.tzinfo:
        raise FieldError(translate("Enter a time in hours and minutes, like 09:30."))
    return value


TimeOfDay = Annotated[
    datetime.time,
    AfterValidator(_check_whole_minute),
    PlainSerializer(lambda value: value.isoformat("minutes"), when_used="json"),
    WithJsonSchema({"type": "string", "pattern": "^([01][0-9]|2[0-3]):[0-5][0-9]$"}),
]
OffsiteReason = Annotated[PlainText, Field(min_length=10, max_length=2000)]


class OffsiteRequestCreate(RequestCreate):
    date: BoundedDate
    from_time: TimeOfDay
    to_time: TimeOfDay
    place: ShortText
    reason: OffsiteReason


class OffsiteRequestUpdate(UpdateSchema):
    date: BoundedDate | None = None
    from_time: TimeOfDay | None = None
    to_time: TimeOfDay | None = None
    place: ShortText | None = None
    reason: OffsiteReason | None = None


class OffsiteRequestRead(RequestRead):
    kind: Literal[RequestKind.OFFSITE]
    date: datetime.date
    from_time: TimeOfDay
    to_time: TimeOfDay
    place: str
    reason: str
