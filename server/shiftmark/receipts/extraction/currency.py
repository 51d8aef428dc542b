"""Finds the currency from marker codes and symbols, and failing those from the country."""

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
    "rm": "MYR", "rp": "IDR", "₹": "INR", "円": "JPY", "元": "CNY", "₩": "KRW", "฿": "THB",
    "₱": "PHP", "₪": "ILS",
}  # fmt: skip
CURRENCY_CODES = frozenset(
    currency
    for territory in get_global("territory_currencies")
    for currency in get_territory_currencies(territory)
)
# The currencies into which tills convert a total.
CONVERSION_CURRENCIES = ("EUR", "USD", "GBP", "CHF")
TOKEN_PATTERN = re.compile(
    r"""
    \b [A-Za-z]{1,2} \$   # a national dollar: "HK$"
    | [^\W\d_]+           # a word or a code: "zł", "CHF"
    | [^\w\s]             # a symbol: "€"
    """,
    re.VERBOSE,
)
TOTAL_LINE_WEIGHT = 3
MIN_CONFIRMED_WEIGHT = 2

# A marker code or symbol, as the currencies that it can stand for.
Marker = tuple[str, ...]
DOLLAR_MARKER = tuple(CURRENCIES_BY_SYMBOL["$"].split())


def find_currency(
    lines: Sequence[Line], *, country: Finding[str] | None, today: date
) -> Finding[str] | None:
    local = _find_local_currency(country, today)
    weights = _weigh_markers(lines)
    marker = max(weights, key=lambda each: _sum_supporting_weights(each, weights), default=None)
    if marker is None:
        return local
    if local and local.value in marker:
        return Finding(local.value, is_confirmed=True)
    # A receipt that also shows a converted amount was still paid in the local currency.
    other_markers = (each for each in weights if marker[0] not in each)
    if local and local.is_confirmed and any(local.value in each for each in other_markers):
        return local
    # A stray symbol may be a misread character, and many tills print "$" in every country.
    if local and local.is_confirmed and (weights[marker] < MIN_CONFIRMED_WEIGHT or len(marker) > 1):
        return Finding(local.value, is_confirmed=False)
    return Finding(
        marker[0], is_confirmed=len(marker) == 1 and weights[marker] >= MIN_CONFIRMED_WEIGHT
    )


def ends_with_other_currency(label: str, currency: str | None) -> bool:
    """Return whether `label` is that of an amount converted from `currency`: "Total in Euro"."""
    tokens = TOKEN_PATTERN.findall(label.rstrip(" *:=)"))
    if currency is None or not tokens:
        return False
    token = tokens[-1]
    if token == "€" and currency == "GBP":
        # OCR reads "£" as "€".
        return False
    code = "EUR" if CURRENCIES_BY_SYMBOL.get(token.lower()) == "EUR" else token
    return code in CONVERSION_CURRENCIES and code != currency


def _weigh_markers(lines: Sequence[Line]) -> Counter[Marker]:
    weights = Counter[Marker]()
    for line in lines:
        role = classify_label(line.text)
        is_total_line = role in (*TOTAL_ROLES, Role.PAYMENT)
        for marker in dict.fromkeys(_find_markers(line, role)):
            weights[marker] += TOTAL_LINE_WEIGHT if is_total_line else 1
    return weights


def _sum_supporting_weights(marker: Marker, weights: Counter[Marker]) -> int:
    """Return the weight of `marker`. A well-attested one also gets that of vaguer symbols.

    Those are the symbols that include it, as "kr" includes SEK, and "$", which tills print for
    any currency.
    """
    if weights[marker] < TOTAL_LINE_WEIGHT:
        return weights[marker]
    return sum(
        weight
        for other, weight in weights.items()
        if set(marker) <= set(other) or other == DOLLAR_MARKER
    )


def _find_local_currency(country: Finding[str] | None, today: date) -> Finding[str] | None:
    if country is None:
        return None
    currencies = get_territory_currencies(country.value, today)
    return Finding(currencies[-1], country.is_confirmed) if currencies else None


def _find_markers(line: Line, role: Role) -> Iterator[Marker]:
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
    """Return whether `token` touches a number or heads a column of them."""
    escaped = re.escape(token)
    patterns = (
        rf"{escaped}[ .:)]*\d(?!\d{{7}})",  # "Fr. 9.00", but not the telephone "TL986417000"
        rf"\d[ ,\-]*{escaped}(?!\d{{3}})",  # "245,- Kč"
        rf"\({escaped}\)",  # "Amount (RM)"
        rf"^{escaped}$",  # "EUR"
    )
    return any(re.search(pattern, text) for pattern in patterns)
