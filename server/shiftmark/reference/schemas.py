from functools import cache
from typing import Annotated
from zoneinfo import available_timezones

from babel import Locale
from babel.numbers import is_currency
from pydantic import AfterValidator, Field

from shiftmark.core.field_messages import FieldError
from shiftmark.core.schemas import Schema
from shiftmark.core.translation import translate


class ReferenceItemRead(Schema):
    code: str
    name: str


class TimeZoneRead(ReferenceItemRead):
    utc_offset_min: int


@cache
def _load_time_zone_codes() -> set[str]:
    # Includes the aliases that some phones report, such as Asia/Calcutta.
    return available_timezones() - {"Factory", "localtime"}


def _check_time_zone(code: str) -> str:
    if code not in _load_time_zone_codes():
        raise FieldError(translate("Choose a time zone from the list."))
    return code


def _check_country(code: str) -> str:
    if code not in Locale("en").territories:
        raise FieldError(translate("Choose a country from the list."))
    return code


def _check_currency(code: str) -> str:
    if not is_currency(code):
        raise FieldError(translate("Choose a currency from the list."))
    return code


TimeZoneCode = Annotated[str, Field(max_length=64), AfterValidator(_check_time_zone)]
CountryCode = Annotated[str, Field(pattern="^[A-Z]{2}$"), AfterValidator(_check_country)]
CurrencyCode = Annotated[str, Field(pattern="^[A-Z]{3}$"), AfterValidator(_check_currency)]
