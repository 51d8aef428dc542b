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
from shiftmark.receipts.extraction.layout import Line
from shiftmark.receipts.extraction.text import normalise_text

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
}
# French tills shorten "août", which the locale data leaves whole.
MONTH_BY_NAME["aou"] = 8

DAY = r"(?P<day>[0-3]?\d)"
# As wide as DAY, because the two may be printed in either order.
MONTH = r"(?P<month>[0-3]?\d)"
MONTH_NAME = rf"(?P<month>{'|'.join(sorted(MONTH_BY_NAME, key=len, reverse=True))})"
ORDINAL_SUFFIX = "(?:st|nd|rd|th)"
SEPARATOR = r"[./\-]"
GAP = r"[ _.,:/'\-]*"
TIME = r"\d\d?:\d\d"
DATE_START = r"""(?x:
    (?<!\d) (?<!\d\.)               # the start of a number
    | (?=\d\d \W \d\d \W 20\d\d)    # a full date joined to a number: "000418/03/2027"
)"""
DATE_END = rf"""(?x:
    (?![\d:])                               # the end of a number
    | (?={TIME})                            # joined to a time: "18-03-2711:23"
    | (?<=\d\d {SEPARATOR} 20\d\d) (?!:)    # a full date joined to a number: "18/03/2027771916"
)"""
# The "11" of the telephone number "01.12.11.20.15" is no year.
SHORT_YEAR = r"\d\d(?![.,/\-]\d+(?![\d:]))"
YEAR = rf"(?P<year>20\d\d|{SHORT_YEAR}){DATE_END}"
FULL_YEAR = r"(?P<year>20\d\d)"

UNAMBIGUOUS_PATTERNS = [
    # "2027-03-18", and "2027年3月18日" once it is normalised
    re.compile(
        rf"(?<!\d){FULL_YEAR}(?:{SEPARATOR}|nian) ?{MONTH}(?:{SEPARATOR}|yue) ?{DAY}{DATE_END}"
    ),
    # "18-mar-27", "18 de marzo de 2027"
    re.compile(rf"(?<!\d){DAY}(?:{ORDINAL_SUFFIX}| de)?{GAP}{MONTH_NAME}(?: de)?{GAP}{YEAR}"),
    # "march 18th, 2027"
    re.compile(rf"(?<![a-z]){MONTH_NAME}{GAP}{DAY}{ORDINAL_SUFFIX}?[ .,/'\-]+{YEAR}"),
    # "mar 18 12:47:59 2027"
    re.compile(rf"(?<![a-z]){MONTH_NAME} {DAY} \d\d?:[\d:]+ {FULL_YEAR}\b"),
    # "mar18'27 11:23", whose apostrophe OCR may lose. The time tells it from "mar 2027".
    re.compile(rf"(?<![a-z]){MONTH_NAME} ?(?P<day>\d\d)\W?(?P<year>\d\d)(?= ?{TIME})"),
    # "20270318 11:23", "2027 03 18 142810"
    re.compile(rf"(?<!\d){FULL_YEAR} ?(?P<month>[01]\d) ?(?P<day>[0-3]\d)(?= \d\d?:?\d\d)"),
]
# "18/03/2027", "3/18/27"
NUMERIC_PATTERN = re.compile(
    rf"{DATE_START}{DAY} ?(?P<separator>{SEPARATOR}) ?{MONTH} ?(?P=separator) ?{YEAR}"
)
# With a separator missing or misread, digits are a date only beside a date label or a time.
LOOSE_NUMERIC_PATTERN = re.compile(
    rf"""
    (?<![\da-z]) (?P<day>[0-3]\d) \W? (?P<month>[0-3]\d) \W?
    (?P<year>
        20\d\d                                                # "1803/2027"
        | (?<=[.,/\-] \d\d [.,/\-]) \d\d (?!{SEPARATOR}\d)    # "18-03/27"
        | (?<=\d\d [ ] \d\d [ ]) \d\d (?=[ ]{TIME})           # "18 03 27 16:46"
    )
    {DATE_END}
    """,
    re.VERBOSE,
)
# "27-03-18"
SHORT_DATE_PATTERN = re.compile(rf"(?<!\d)(\d\d)[/\-](\d\d)[/\-](\d\d){DATE_END}")
FULL_YEAR_PATTERN = re.compile(rf"\b{FULL_YEAR}\b")
CORRECTION_BY_PATTERN = {
    re.compile(r"(?<=[\d/])o(?=[\d/])"): "0",  # "18/o3/2o27"
    re.compile(rf"\bo(?=\d{SEPARATOR})"): "0",  # "o8.03.27"
    re.compile(r"(?<!\d)0(?=[ck]t)"): "o",  # "0ct"
    re.compile(r"(?<=\d )d(?=ct\b)"): "o",  # "18 dct"
    re.compile(r"(?<=n)0(?=v)"): "o",  # "n0v"
    re.compile(r"(?<=\dag)0(?=\d\d\b)"): "o",  # "18ag027"
    re.compile(r"(?<=ju)[1i](?![nl])"): "l",  # "ju1", but not "juin"
}
# A month name that may be misread: "marzc 2027", "marcn 18, 2027"
WORD_BEFORE_YEAR_PATTERN = re.compile(r"[a-z]{5,}(?=(?: \d\d?,)? 20\d\d)")
# "11:23", "11h23"
TIME_PATTERN = re.compile(r"\d[:h][0-5]\d")
DATE_LABEL_PATTERN = compile_keywords(
    "date, datum, fecha, data, dato, tarih, tarikh, pvm, departure, check out, abreise"
)
# The labels of a deadline, or of the start of a stay.
OTHER_DATE_LABEL_PATTERN = compile_keywords(
    """expires, expiry, exp, valid, until, due, before, return, returns, since, arrival, entry,
    check in, gültig, bis, vom, anreise, valable, jusqu, válido, hasta, entro, geldig, öppet köp,
    indtil, ważny, platí do, till"""
)

DATE_WEIGHT = 1
CONTEXT_WEIGHT = 2
# A full year tells a date from a unit number such as "12-1-15".
FULL_YEAR_WEIGHT = 1


def find_date(
    lines: Sequence[Line],
    *,
    country: Finding[str] | None,
    currency: Finding[str] | None,
    today: date,
) -> Finding[date] | None:
    """Return the best-attested date. `country` and `currency` only order its parts."""
    is_month_first = _infer_month_first(country, currency)
    weights = Counter[date]()
    for line in lines:
        text = _correct_misread_text(line.normalised_text)
        values = _parse_dates(text, is_month_first.value)
        if country and country.value in YEAR_FIRST_COUNTRIES:
            values = _prefer_year_first(text, values, today)
        for value in dict.fromkeys(values):
            if _is_plausible(value, today):
                weights[value] += _weigh_line(text)
    if not weights:
        return None

    # Of equal weights, the first wins: the earlier line, in the country's order.
    (value, best_weight), *others = weights.most_common()
    tied_dates = [other for other, weight in others if weight == best_weight]
    if is_month_first.is_confirmed:
        tied_dates = [
            other for other in tied_dates if (other.day, other.month) != (value.month, value.day)
        ]
    return Finding(value, is_confirmed=best_weight > 0 and not tied_dates)


def _correct_misread_text(text: str) -> str:
    for pattern, replacement in CORRECTION_BY_PATTERN.items():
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


def _weigh_line(text: str) -> int:
    if OTHER_DATE_LABEL_PATTERN.search(text):
        return 0
    has_full_year = FULL_YEAR_PATTERN.search(text) is not None
    return DATE_WEIGHT + CONTEXT_WEIGHT * _has_date_context(text) + FULL_YEAR_WEIGHT * has_full_year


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
        matches = list(LOOSE_NUMERIC_PATTERN.finditer(text))
    for match in matches:
        orders = [(match["month"], match["day"]), (match["day"], match["month"])]
        # Dotted dates put the day first in every country.
        for month, day in reversed(orders) if is_month_first and "." not in match[0] else orders:
            yield from _build_date(match["year"], month, day)


def _build_date(year: str, month: str, day: str) -> Iterator[date]:
    """Yield the date, or nothing if the calendar has no such day."""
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
