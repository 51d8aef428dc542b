from datetime import UTC, datetime, timedelta
from functools import cache
from importlib.resources import files
from unicodedata import combining, normalize
from zoneinfo import ZoneInfo

from babel import Locale
from babel.core import get_global
from babel.dates import get_timezone_location
from babel.numbers import get_currency_name, get_territory_currencies

from shiftmark.core.translation import Language, translate
from shiftmark.reference.schemas import ReferenceItemRead, TimeZoneRead

UTC_ZONES = {"Etc/UTC", "Etc/GMT"}


def list_time_zones(language: Language) -> list[TimeZoneRead]:
    now = datetime.now(UTC)
    locale = Locale(language)
    items = [TimeZoneRead(code="UTC", name="UTC", utc_offset_min=0)]
    for code, country in _load_countries_by_zone().items():
        zone = _load_zone(code)
        name = translate(
            "{city}, {country}",
            city=get_timezone_location(zone, locale, return_city=True).rpartition("/")[2],
            country=locale.territories[country],
        )
        offset = now.astimezone(zone).utcoffset() or timedelta()
        offset_min = offset // timedelta(minutes=1)
        items.append(TimeZoneRead(code=code, name=name, utc_offset_min=offset_min))
    return sorted(items, key=_get_sort_key)


def list_countries(language: Language) -> list[ReferenceItemRead]:
    names = Locale(language).territories
    codes = set(_load_countries_by_zone().values())
    items = [ReferenceItemRead(code=code, name=names[code]) for code in codes]
    return sorted(items, key=_get_sort_key)


def list_currencies(language: Language) -> list[ReferenceItemRead]:
    """Return the currencies that are legal tender in some country today."""
    countries = set(_load_countries_by_zone().values())
    codes = {code for country in countries for code in get_territory_currencies(country)}
    return [
        ReferenceItemRead(code=code, name=get_currency_name(code, locale=language))
        for code in sorted(codes)
    ]


def resolve_time_zone(code: str) -> str:
    """Return the listed zone that `code` is an alias of, or else `code`.

    CLDR's aliases stay within a country, whereas tzdata links Africa/Asmera to Africa/Nairobi.
    """
    listed_codes = _load_countries_by_zone().keys()
    if code in listed_codes:
        return code
    target: str = get_global("zone_aliases").get(code, code)
    if target in UTC_ZONES:
        return "UTC"
    return target if target in listed_codes else code


def find_country(time_zone: str) -> str | None:
    """Return the country of a listed `time_zone`. A zone such as UTC has none."""
    return _load_countries_by_zone().get(time_zone)


def find_currency(country: str) -> str | None:
    return next(iter(get_territory_currencies(country)), None)


def _get_sort_key(item: ReferenceItemRead) -> str:
    # Without its combining marks, an accented letter sorts as its base letter.
    return "".join(char for char in normalize("NFD", item.name) if not combining(char))


@cache
def _load_zone(code: str) -> ZoneInfo:
    # ZoneInfo itself keeps only eight unreferenced zones.
    return ZoneInfo(code)


@cache
def _load_countries_by_zone() -> dict[str, str]:
    """Read IANA's zone.tab, which lists each country's zones without their aliases."""
    lines = (files("tzdata.zoneinfo") / "zone.tab").read_text(encoding="utf-8").splitlines()
    rows = (line.split("\t") for line in lines if not line.startswith("#"))
    return {code: country for country, _coordinates, code, *_ in rows}
