"""Finds the date of purchase."""

import re
from collections import Counter
from collections.abc import Iterator, Sequence
from contextlib import suppress
from datetime import date, timedelta

from babel.dates import get_month_names
from babel.numbers import get_territory_currencies

from shiftmark.receipts.extraction.finding import Finding
from shiftmark.receipts.extraction.keywords import compile_keywords, correct_word
from shiftmark.receipts.extraction.layout import Line, normalise_text

MAX_AGE = timedelta(days=25 * 365)
# A receipt from further east can be dated tomorrow in UTC.
MAX_LEAD = timedelta(days=1)

# Locale data gives one order a country, but tills in Canada and Sweden print several.
MONTH_FIRST_COUNTRIES = ("US", "CA", "PH", "PA", "PR", "GU", "VI")
YEAR_FIRST_COUNTRIES = ("CA", "CN", "HU", "JP", "KR", "LT", "SE", "TW", "ZA")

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
} | {"aou": 8}

DAY = r"(?P<day>[0-3]?\d)"
MONTH = r"(?P<month>[0-3]?\d)"
MONTH_NAME = rf"(?P<month>{'|'.join(sorted(MONTH_BY_NAME, key=len, reverse=True))})"
# A date starts its number, unless its full form is joined to one, as in "#000418/03/2027".
DATE_START = r"(?:(?<!\d)(?<!\d\.)|(?=\d\d\W\d\d\W20\d\d))"
# A date ends its number, unless it is in full form or joined to a time, as in "18-03-2711:23".
DATE_END = r"(?:(?![\d:])|(?=\d\d?:\d\d)|(?<=\d\d[./\-]20\d\d)(?!:))"
YEAR = rf"(?P<year>20\d\d|\d\d(?![.,/\-]\d+(?![\d:]))){DATE_END}"
GAP = r"[ _.,:/'\-]*"
NUMERIC_PATTERN = re.compile(
    rf"{DATE_START}{DAY} ?(?P<separator>[./\-]) ?{MONTH} ?(?P=separator) ?{YEAR}"
)
SHORT_DATE_PATTERN = re.compile(rf"(?<!\d)(\d\d)[/\-](\d\d)[/\-](\d\d){DATE_END}")
FULL_YEAR_PATTERN = re.compile(r"\b20\d\d\b")
UNAMBIGUOUS_PATTERNS = [
    re.compile(rf"(?<!\d)(?P<year>20\d\d)(?:[./\-]|nian) ?{MONTH}(?:[./\-]|yue) ?{DAY}{DATE_END}"),
    re.compile(rf"(?<!\d){DAY}(?:st|nd|rd|th| de)?{GAP}{MONTH_NAME}(?: de)?{GAP}{YEAR}"),
    re.compile(rf"(?<![a-z]){MONTH_NAME}{GAP}{DAY}(?:st|nd|rd|th)?[ .,/'\-]+{YEAR}"),
    re.compile(rf"(?<![a-z]){MONTH_NAME} {DAY} \d\d?:[\d:]+ (?P<year>20\d\d)\b"),
    # OCR loses the apostrophe of "Mar18'27 11:23". The time tells it from "Mar 2027".
    re.compile(rf"(?<![a-z]){MONTH_NAME} ?(?P<day>\d\d)\W?(?P<year>\d\d)(?= ?\d\d?:\d\d)"),
    re.compile(r"(?<!\d)(?P<year>20\d\d) ?(?P<month>[01]\d) ?(?P<day>[0-3]\d)(?= \d\d?:?\d\d)"),
]
SPACED_YEAR = r"(?<=\d\d \d\d )\d\d(?= \d\d?:\d\d)"
# With a separator missing or misread, digits are a date only beside a date label or a time.
LOOSE_PATTERN = re.compile(
    rf"(?<![\da-z])(?P<day>[0-3]\d)\W?(?P<month>[0-3]\d)\W?"
    rf"(?P<year>20\d\d|(?<=[.,/\-]\d\d[.,/\-])\d\d(?![./\-]\d)|{SPACED_YEAR}){DATE_END}"
)
MISREAD_TEXT_REPLACEMENTS = {
    re.compile(r"(?<=[\d/])o(?=[\d/])|\bo(?=\d[./\-])"): "0",
    re.compile(r"(?<!\d)0(?=[ck]t)|(?<=n)0(?=v)|(?<=\dag)0(?=\d\d\b)|(?<=\d )d(?=ct\b)"): "o",
    re.compile(r"(?<=ju)[1i](?!n|l)"): "l",
}
WORD_BEFORE_YEAR_PATTERN = re.compile(r"[a-z]{5,}(?=(?: \d\d?,)? 20\d\d)")
TIME_PATTERN = re.compile(r"\d[:h][0-5]\d")
DATE_LABEL_PATTERN = compile_keywords(
    "date, datum, fecha, data, dato, tarih, tarikh, pvm, departure, check out, abreise"
)
OTHER_DATE_PATTERN = compile_keywords(
    """expires, expiry, exp, valid, until, due, before, return, returns, since, arrival, entry,
    check in, gültig, bis, vom, anreise, valable, jusqu, válido, hasta, entro, geldig, öppet köp,
    indtil, ważny, platí do, till"""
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
        text = _correct_misread_text(line.normalised_text)
        values = _parse_dates(text, is_month_first.value)
        if country and country.value in YEAR_FIRST_COUNTRIES:
            values = _prefer_year_first(text, values, today)
        for value in dict.fromkeys(values):
            if _is_plausible(value, today):
                scores[value] += _score_line(text)
    if not scores:
        return None

    # Of equal scores, the first wins: the earlier line, in the country's order.
    (value, best_score), *others = scores.most_common()
    rivals = [other for other, score in others if score == best_score]
    if is_month_first.is_confirmed:
        rivals = [other for other in rivals if (other.day, other.month) != (value.month, value.day)]
    return Finding(value, is_confirmed=best_score > 0 and not rivals)


def _correct_misread_text(text: str) -> str:
    for pattern, replacement in MISREAD_TEXT_REPLACEMENTS.items():
        text = pattern.sub(replacement, text)
    return WORD_BEFORE_YEAR_PATTERN.sub(lambda match: correct_word(match[0], MONTH_BY_NAME), text)


def _is_plausible(value: date, today: date) -> bool:
    return today - MAX_AGE <= value <= today + MAX_LEAD


def _prefer_year_first(text: str, values: Iterator[date], today: date) -> Iterator[date]:
    """Yield "27-03-18" as 18 March 2027 instead of `values`, if that is the latest reading."""
    plausible_values = [value for value in values if _is_plausible(value, today)]
    for year, month, day in SHORT_DATE_PATTERN.findall(text):
        for value in _build_date(year, month, day):
            if _is_plausible(value, today) and all(value > other for other in plausible_values):
                plausible_values = [value]
    yield from plausible_values


def _score_line(text: str) -> int:
    if OTHER_DATE_PATTERN.search(text):
        return 0
    # A full year tells a date from a unit number such as "12-1-15".
    return 1 + 2 * _has_date_context(text) + bool(FULL_YEAR_PATTERN.search(text))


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
        matches = list(LOOSE_PATTERN.finditer(text))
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
        return Finding(country.value in MONTH_FIRST_COUNTRIES, is_confirmed=True)
    if currency is None:
        return Finding(False, is_confirmed=False)
    if country and currency.value in get_territory_currencies(country.value):
        return Finding(country.value in MONTH_FIRST_COUNTRIES, currency.is_confirmed)
    # A purchase abroad, in a country known only by its currency.
    return Finding(currency.value == "USD", currency.is_confirmed)
