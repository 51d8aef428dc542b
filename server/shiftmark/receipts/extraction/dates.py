"""Finds the date of purchase."""

import re
from collections import Counter
from collections.abc import Iterator, Sequence
from contextlib import suppress
from datetime import date, timedelta

from babel import Locale, UnknownLocaleError
from babel.dates import get_month_names
from babel.numbers import get_territory_currencies

from shiftmark.receipts.extraction.finding import Finding
from shiftmark.receipts.extraction.keywords import compile_keywords
from shiftmark.receipts.extraction.layout import Line, normalise_text

MAX_AGE = timedelta(days=25 * 365)
# A receipt from further east can be dated tomorrow in UTC.
MAX_LEAD = timedelta(days=1)

# Where an abbreviation names different months, the later language wins.
LANGUAGES = ["tr", "ms", "ro", "cs", "pl", "da", "sv", "pt", "nl", "it", "es", "fr", "de", "en"]
MONTH_BY_NAME = {
    normalise_text(name).rstrip("."): month
    for language in LANGUAGES
    for names in (
        get_month_names("wide", locale=language),
        get_month_names("abbreviated", locale=language),
    )
    for month, name in names.items()
}

DAY = r"(?P<day>[0-3]?\d)"
MONTH = r"(?P<month>[0-3]?\d)"
MONTH_NAME = rf"(?P<month>{'|'.join(sorted(MONTH_BY_NAME, key=len, reverse=True))})"
# A date starts its number, unless its full form is joined to one, as in "#000418/03/2027".
DATE_START = r"(?:(?<!\d)(?<!\d\.)|(?=\d\d\W\d\d\W20\d\d))"
# A date ends its number, unless a time is joined to it, as in "18-03-201811:23".
DATE_END = r"(?:(?![\d:])|(?=\d\d?:\d\d))"
YEAR = rf"(?P<year>20\d\d|\d\d(?![.,/\-]\d+(?![\d:]))){DATE_END}"
GAP = r"[ .,/'\-]*"
NUMERIC_PATTERN = re.compile(
    rf"{DATE_START}{DAY} ?(?P<separator>[./\-]) ?{MONTH} ?(?P=separator) ?{YEAR}"
)
UNAMBIGUOUS_PATTERNS = [
    re.compile(rf"(?<!\d)(?P<year>20\d\d)(?:[./\-]|nian) ?{MONTH}(?:[./\-]|yue) ?{DAY}{DATE_END}"),
    re.compile(rf"(?<!\d){DAY}(?:st|nd|rd|th| de)?{GAP}{MONTH_NAME}(?: de)?{GAP}{YEAR}"),
    re.compile(rf"(?<![a-z]){MONTH_NAME}{GAP}{DAY}(?:st|nd|rd|th)?[ .,/'\-]+{YEAR}"),
]
# Without both separators, digits are a date only beside a date label or a time.
UNSEPARATED_PATTERN = re.compile(
    rf"(?<![\da-z])(?P<day>[0-3]\d)\W?(?P<month>[0-3]\d)\W?(?P<year>20\d\d){DATE_END}"
)
TIME_PATTERN = re.compile(r"\d[:h][0-5]\d")
DATE_LABEL_PATTERN = compile_keywords("date, datum, fecha, data, dato, tarih, tarikh, pvm")
OTHER_DATE_PATTERN = compile_keywords(
    """expires, expiry, exp, valid, until, due, before, return, returns, since, arrival, entry,
    check in, gültig, bis, vom, anreise, valable, jusqu, válido, hasta, entro, geldig, öppet köp"""
)


def find_date(
    lines: Sequence[Line],
    *,
    country: Finding[str] | None,
    currency: Finding[str] | None,
    today: date,
) -> Finding[date] | None:
    """Return the best-attested date. `country` and `currency` only order its day and month."""
    is_month_first = _infer_month_first(country, currency)
    scores = Counter[date]()
    for line in lines:
        score = _score_line(line.normalised_text)
        for value in dict.fromkeys(_parse_dates(line.normalised_text, is_month_first.value)):
            if today - MAX_AGE <= value <= today + MAX_LEAD:
                scores[value] += score
    if not scores:
        return None

    # Of equal scores, the first wins: the earlier line, in the country's order.
    (value, best_score), *others = scores.most_common()
    rivals = [other for other, score in others if score == best_score]
    if is_month_first.is_confirmed:
        rivals = [other for other in rivals if (other.day, other.month) != (value.month, value.day)]
    return Finding(value, is_confirmed=best_score > 0 and not rivals)


def _score_line(text: str) -> int:
    if OTHER_DATE_PATTERN.search(text):
        return 0
    return 3 if _has_date_context(text) else 1


def _has_date_context(text: str) -> bool:
    return bool(TIME_PATTERN.search(text) or DATE_LABEL_PATTERN.search(text))


def _parse_dates(text: str, is_month_first: bool) -> Iterator[date]:
    """Yield every valid reading of the dates in `text`, the preferred order first."""
    for pattern in UNAMBIGUOUS_PATTERNS:
        if matches := list(pattern.finditer(text)):
            for match in matches:
                yield from _build_date(match["year"], match["month"], match["day"])
            return
    matches = list(NUMERIC_PATTERN.finditer(text))
    if not matches and _has_date_context(text):
        matches = list(UNSEPARATED_PATTERN.finditer(text))
    for match in matches:
        orders = [(match["month"], match["day"]), (match["day"], match["month"])]
        # Dotted dates put the day first in every country.
        for month, day in reversed(orders) if is_month_first and "." not in match[0] else orders:
            yield from _build_date(match["year"], month, day)


def _build_date(year: str, month: str, day: str) -> Iterator[date]:
    with suppress(ValueError):
        yield date(2000 + int(year[-2:]), MONTH_BY_NAME.get(month) or int(month), int(day))


def _infer_month_first(
    country: Finding[str] | None, currency: Finding[str] | None
) -> Finding[bool]:
    if country and country.is_confirmed:
        return Finding(_is_month_first(country.value), is_confirmed=True)
    if currency is None:
        return Finding(False, is_confirmed=False)
    if country and currency.value in get_territory_currencies(country.value):
        return Finding(_is_month_first(country.value), currency.is_confirmed)
    # A purchase abroad, in a country known only by its currency.
    return Finding(currency.value == "USD", currency.is_confirmed)


def _is_month_first(country: str) -> bool:
    try:
        locale = Locale.parse(f"und_{country}")
    except UnknownLocaleError:
        return False
    return locale.territory == country and locale.date_formats["short"].pattern.startswith("M")
