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


def list_time_zones(language: Language) -> list[TimeZoneRead]:
    now = datetime.now(UTC)
    locale = Locale(language)
    items = [TimeZoneRead(code="UTC", name="UTC", utc_offset_min=0)]
    for zone, country in _load_countries_by_zone().items():
        name = translate(
            "{city}, {country}",
            city=get_timezone_location(zone, locale, return_city=True).rpartition("/")[2],
            country=locale.territories[country],
        )
        offset = now.astimezone(zone).utcoffset() or timedelta()
        offset_min = offset // timedelta(minutes=1)
        items.append(TimeZoneRead(code=zone.key, name=name, utc_offset_min=offset_min))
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


def find_country(time_zone: str) -> str | None:
    """Return the country of `time_zone`, which may be an alias. A zone such as UTC has none."""
    canonical_zone = get_global("zone_aliases").get(time_zone, time_zone)
    country = get_global("zone_territories").get(canonical_zone)
    return country if country in _load_countries_by_zone().values() else None


def find_currency(country: str) -> str | None:
    return next(iter(get_territory_currencies(country)), None)


def _get_sort_key(item: ReferenceItemRead) -> str:
    # Without its combining marks, an accented letter sorts as its base letter.
    return "".join(char for char in normalize("NFD", item.name) if not combining(char))


@cache
def _load_countries_by_zone() -> dict[ZoneInfo, str]:
    """Read IANA's zone.tab, which lists each country's zones without their aliases."""
    lines = (files("tzdata.zoneinfo") / "zone.tab").read_text(encoding="utf-8").splitlines()
    rows = (line.split("\t") for line in lines if not line.startswith("#"))
    return {ZoneInfo(code): country for country, _coordinates, code, *_ in rows}
