"""Finds the currency from printed codes and symbols, and failing those from the country."""

import re
from collections import Counter
from collections.abc import Iterator, Sequence
from datetime import date

from babel.core import get_global
from babel.numbers import get_territory_currencies

from shiftmark.receipts.extraction.finding import Finding
from shiftmark.receipts.extraction.labels import TOTAL_ROLES, Role, classify_label
from shiftmark.receipts.extraction.layout import Line

# The likeliest currency of a shared symbol comes first.
CURRENCIES_BY_SYMBOL = {
    "$": "USD CAD AUD NZD SGD HKD MXN TWD CLP COP ARS BND",
    "£": "GBP EGP",
    "¥": "JPY CNY",
    "kr": "SEK NOK DKK ISK",
    "rs": "INR PKR LKR NPR MUR",
    "€": "EUR", "eur": "EUR", "euro": "EUR", "euros": "EUR", "us$": "USD", "a$": "AUD",
    "c$": "CAD", "s$": "SGD", "hk$": "HKD", "nz$": "NZD", "nt$": "TWD", "r$": "BRL", "zł": "PLN",
    "kč": "CZK", "ft": "HUF", "lei": "RON", "fr": "CHF", "sfr": "CHF", "₺": "TRY", "tl": "TRY",
    "rm": "MYR", "rp": "IDR",
    "₹": "INR", "円": "JPY", "元": "CNY", "₩": "KRW", "฿": "THB", "₱": "PHP", "₪": "ILS",
}  # fmt: skip
CURRENCY_CODES = frozenset(
    currency
    for territory in get_global("territory_currencies")
    for currency in get_territory_currencies(territory)
)
CONVERSION_CURRENCIES = ("EUR", "USD", "GBP", "CHF")
MISREAD_AS = {"€": ("GBP",)}
TOKEN_PATTERN = re.compile(r"\b[A-Za-z]{1,2}\$|[^\W\d_]+|[^\w\s]")
TOTAL_LINE_WEIGHT = 3
MIN_WEIGHT = 2


def find_currency(
    lines: Sequence[Line], *, country: Finding[str] | None, today: date
) -> Finding[str] | None:
    local = _find_local_currency(country, today)
    weights = Counter[tuple[str, ...]]()
    for line in lines:
        role = classify_label(line.text)
        is_total_line = role in (*TOTAL_ROLES, Role.PAYMENT)
        for currencies in dict.fromkeys(_find_markers(line, role)):
            weights[currencies] += TOTAL_LINE_WEIGHT if is_total_line else 1

    printed = max(weights, key=lambda each: _rank_marker(each, weights), default=None)
    if printed is None:
        return local
    if local and local.value in printed:
        return Finding(local.value, is_confirmed=True)
    # A receipt that also shows a converted amount was still paid in the local currency.
    other_markers = (each for each in weights if printed[0] not in each)
    if local and local.is_confirmed and any(local.value in each for each in other_markers):
        return local
    # A stray symbol may be a misread character, and many tills print "$" in every country.
    if local and local.is_confirmed and (weights[printed] < MIN_WEIGHT or len(printed) > 1):
        return Finding(local.value, is_confirmed=False)
    return Finding(printed[0], is_confirmed=len(printed) == 1 and weights[printed] >= MIN_WEIGHT)


def names_other_currency(label: str, currency: str | None) -> bool:
    """Return whether `label` ends in another currency, as that of a converted amount does."""
    token = "".join(TOKEN_PATTERN.findall(label.rstrip(" *:=)"))[-1:])
    code = "EUR" if CURRENCIES_BY_SYMBOL.get(token.lower()) == "EUR" else token
    return code in CONVERSION_CURRENCIES and currency not in (
        code,
        None,
        *MISREAD_AS.get(token, ()),
    )


def _rank_marker(currencies: tuple[str, ...], weights: Counter[tuple[str, ...]]) -> int:
    """Return a marker's weight. A well-attested code such as CAD also gets that of "$"."""
    if weights[currencies] < TOTAL_LINE_WEIGHT:
        return weights[currencies]
    dollars = tuple(CURRENCIES_BY_SYMBOL["$"].split())
    return sum(
        weight
        for other, weight in weights.items()
        if set(currencies) <= set(other) or other == dollars
    )


def _find_local_currency(country: Finding[str] | None, today: date) -> Finding[str] | None:
    if country is None:
        return None
    currencies = get_territory_currencies(country.value, today)
    return Finding(currencies[-1], country.is_confirmed) if currencies else None


def _find_markers(line: Line, role: Role) -> Iterator[tuple[str, ...]]:
    """Yield the possible currencies of each code or symbol on `line`."""
    tokens = TOKEN_PATTERN.findall(line.text)
    # Many codes are also words (CUP, PEN, TOP), so those in an item's name do not count.
    accepts_codes = role is not Role.ITEM or len(tokens) == 1
    for token in tokens:
        if accepts_codes and token in CURRENCY_CODES and _is_beside_amount(token, line.text):
            yield (token,)
        elif token.lower() in CURRENCIES_BY_SYMBOL and _is_beside_amount(token, line.text):
            yield tuple(CURRENCIES_BY_SYMBOL[token.lower()].split())


def _is_beside_amount(token: str, text: str) -> bool:
    """Return whether `token` touches a number, or heads a column as in "Amount (RM)"."""
    marker = re.escape(token)
    return bool(
        re.search(
            rf"{marker}[ .:)]*\d(?!\d{{7}})|\d[ ,\-]*{marker}(?!\d{{3}})|\({marker}\)|^{marker}$",
            text,
        )
    )
