"""Infers where a receipt was printed, which settles its date order and an unprinted currency."""

import re
from collections import Counter
from collections.abc import Iterator, Sequence
from itertools import takewhile

from babel import Locale

from shiftmark.receipts.extraction.finding import Finding
from shiftmark.receipts.extraction.keywords import compile_keywords
from shiftmark.receipts.extraction.layout import Line
from shiftmark.receipts.extraction.towns import US_STATE, find_final_town

# Taxes, registers, legal forms, places and other local words. The likeliest country comes first.
KEYWORDS_BY_COUNTRIES = {
    "DE AT CH LI": "mwst, ust, summe, rückgeld, rechnung",
    "FR BE LU CH MA TN RO": "tva, ttc",
    "ES IT PT CH MX AR CL CO CR EC GT UY": "iva, i v a",
    "NL BE": "btw, totaal",
    "SE DK": "moms",
    "CZ SK": "dph",
    "AE": "dubai, abu dhabi, sharjah, uae",
    "AR": "c u i t",
    "AU": "abn, nsw, qld",
    "AU NZ": "eftpos",
    "BR": "cnpj",
    "CA": "hst, t v q, interac",
    "CL": "r u t, boleta",
    "DK": "cvr nr, momsnr, i alt",
    "DO": "itbis, rnc",
    "EE": "kmkr, kokku",
    "ES PT": "nif",
    "FI": "alv, yhteensä",
    "FR": "siret",
    "HR": "oib",
    "HU": "áfa, adószám, összesen",
    "IN": "gstin, gstn, fssai, bangalore, cgst, pvt ltd",
    "LT": "pvm",
    "LV": "pvn",
    "MX": "r f c, s a de c v",
    "MY": "sdn bhd, berhad",
    "MY ID SG BN": "jalan, jln, taman",
    "NO": "mva, foretaksregisteret",
    "PL": "ptu, paragon fiskalny",
    "RO": "bon fiscal",
    "SA": "riyadh, jeddah, saudi arabia",
    "SG": "pte ltd, uen, s'pore",
    "TR": "kdv, topkdv",
    "US": "sales tax, gallons, price/gal",
    "JP": "消費税, 領収書, 領収証",
}
# Postal codes, tax numbers and telephone numbers with a national format.
FORMATS_BY_COUNTRIES = {
    "US": [rf"[A-Za-z]{{4}}[, ]+{US_STATE}[.,\s]+\d{{5}}\b"],  # "Austin, TX 78701"
    "CA": [
        r"\b[A-Z]\d[A-Z] \d[A-Z]\d\b",  # "M5V 2T6"
        r", (?:AB|BC|MB|NS|ON|QC|SK)\b",  # "Toronto, ON"
        r"\d{9} ?RT ?0001",  # "123456789 RT0001"
    ],
    "CH": [r"\bCH-\d{4}\b"],  # "CH-8400"
    "SG": [
        r"(?i:singapore \d{6})",  # "Singapore 238801"
        r"(?i:GST.{0,10}\b(?:19|20)-?\d{7}-?[A-Z]\b)",  # "GST Reg 20-0412345-K"
    ],
    "NZ": [r"GST\D{0,8}\d{2,3}-\d{3}-\d{3}\b"],  # "GST No 12-345-678"
    "GB": [
        r"\b[A-Z]{1,2}\d[A-Z\d]? \d[ABD-HJLNP-UW-Z]{2}$",  # "EC1A 4JQ"
        r"VAT\D{0,16}\b\d{3} ?\d{3} ?\d ?\d\d$",  # "VAT No. 123 4567 89"
    ],
    "US CA": [
        # "(416) 555-0188", "617.555.0188"
        r"(?<![\d-])(?:\([2-9]\d\d\) ?|[2-9]\d\d[.-])[2-9]\d\d ?[.-] ?\d{4}(?![\d-])"
    ],
}
COUNTRY_BY_CALLING_CODE = {
    "20": "EG", "27": "ZA", "30": "GR", "31": "NL", "32": "BE", "33": "FR", "34": "ES", "36": "HU",
    "39": "IT", "40": "RO", "41": "CH", "43": "AT", "44": "GB", "45": "DK", "46": "SE", "47": "NO",
    "48": "PL", "49": "DE", "52": "MX", "55": "BR", "60": "MY", "61": "AU", "62": "ID", "63": "PH",
    "64": "NZ", "65": "SG", "66": "TH", "81": "JP", "82": "KR", "86": "CN", "90": "TR", "91": "IN",
    "351": "PT", "352": "LU", "353": "IE", "354": "IS", "358": "FI", "385": "HR", "420": "CZ",
    "421": "SK", "852": "HK", "962": "JO", "965": "KW", "966": "SA", "971": "AE", "974": "QA",
}  # fmt: skip
COUNTRY_BY_DOMAIN = {
    **{country.lower(): country for country in COUNTRY_BY_CALLING_CODE.values()},
    "uk": "GB",
    "ca": "CA",
}
COUNTRY_BY_NAME = {
    Locale("en").territories[country].lower().removesuffix(" sar china"): country
    for country in COUNTRY_BY_DOMAIN.values()
}

# A country is named after a town, or before a postal code. Elsewhere "Turkey" is a sandwich.
COUNTRY_NAME_PATTERN = re.compile(
    r"(?:[a-z]{3}[,.] ?|^(?=.*\d))"  # "sheung wan, ", or the start of a line with a number
    rf"({'|'.join(COUNTRY_BY_NAME)})"
    r"(?:\W*$|\W+\w*\d\w{3,}$)",  # the end of the line, or a postal code: " 238801"
    re.MULTILINE,
)
KEYWORD_PATTERN_BY_COUNTRIES = {
    countries: compile_keywords(keywords) for countries, keywords in KEYWORDS_BY_COUNTRIES.items()
}
FORMAT_PATTERN_BY_COUNTRIES = {
    countries: re.compile("|".join(formats), re.MULTILINE)
    for countries, formats in FORMATS_BY_COUNTRIES.items()
}
# "+41 33 555 01 00"
CALLING_CODE_PATTERN = re.compile(rf"\+ ?({'|'.join(COUNTRY_BY_CALLING_CODE)})[\d ()\-]{{8}}")
# "www.example.co.uk", "info@example.de"
DOMAIN_PATTERN = re.compile(rf"(?:ww\.|@|//)[a-z\d.\-]+\.({'|'.join(COUNTRY_BY_DOMAIN)})\b(?!\.\w)")
# "CZ12345678", "CHE-110.061.162"
VAT_NUMBER_PATTERN = re.compile(
    r"\b(AT|BE|CH|CZ|DE|DK|FR|GB|IE|IT|NL|PL|RO|SE|SK)[UE]?[ \-]?\d[\d .]{7}"
)
# European receipts name their value-added tax. A plain "Tax" line there suggests a US receipt.
EUROPEAN_COUNTRIES = """AT BE BG CH CY CZ DE DK EE ES FI FR GB GR HR HU IE IS IT LI LT LU LV MT NL
    NO PL PT RO SE SI SK"""
# "tax 1.00", "total tax: $1.00"
PLAIN_TAX_PATTERN = re.compile(r"(?:total )?tax(?: total)?\W+\d+\.\d\d")
# The first line is the name, which may be that of a distant city.
ADDRESS_LINES = slice(1, 8)
# The names of smaller towns are often ordinary words.
MIN_CITY_POPULATION = 400_000
# The first "4.00" or "11:23" ends the address.
PRICE_OR_TIME_PATTERN = re.compile(r"\d[.,:]\d\d\b")


def find_country(lines: Sequence[Line], *, home_country: str | None) -> Finding[str] | None:
    """Return the country with the most clues, where `home_country` breaks a tie.

    Without a clue, the result is an unconfirmed guess from the address or the tax line, or else
    `home_country`.
    """
    clues = list(_find_clues(lines))
    city_countries = _find_city_countries(lines)
    if clues:
        votes = Counter(country for clue in clues for country in clue.split())
        country = max(
            votes,
            key=lambda each: (votes[each], each == home_country, each in clues + city_countries),
        )
        return Finding(country, is_confirmed=True)
    if city_countries and home_country not in city_countries:
        return Finding(city_countries[-1], is_confirmed=False)
    has_plain_tax = any(PLAIN_TAX_PATTERN.fullmatch(line.normalised_text) for line in lines)
    if has_plain_tax and home_country in EUROPEAN_COUNTRIES.split():
        return Finding("US", is_confirmed=False)
    return Finding(home_country, is_confirmed=False) if home_country else None


def _find_city_countries(lines: Sequence[Line]) -> list[str]:
    """Return the country of each large city that ends a line of the address."""
    header = takewhile(
        lambda line: not PRICE_OR_TIME_PATTERN.search(line.text), lines[ADDRESS_LINES]
    )
    towns = filter(None, (find_final_town(line.text) for line in header))
    return [town.country for town in towns if town.population >= MIN_CITY_POPULATION]


def _find_clues(lines: Sequence[Line]) -> Iterator[str]:
    """Yield the space-separated countries that each clue points to."""
    text = "\n".join(line.text for line in lines)
    normalised_text = "\n".join(line.normalised_text for line in lines)
    yield from sorted(set(VAT_NUMBER_PATTERN.findall(text)))
    for calling_code in sorted(set(CALLING_CODE_PATTERN.findall(text))):
        yield COUNTRY_BY_CALLING_CODE[calling_code]
    for domain in sorted(set(DOMAIN_PATTERN.findall(normalised_text))):
        yield COUNTRY_BY_DOMAIN[domain]
    for name in sorted(set(COUNTRY_NAME_PATTERN.findall(normalised_text))):
        yield COUNTRY_BY_NAME[name]
    for countries, pattern in FORMAT_PATTERN_BY_COUNTRIES.items():
        if pattern.search(text):
            yield countries
    for countries, pattern in KEYWORD_PATTERN_BY_COUNTRIES.items():
        if pattern.search(normalised_text):
            yield countries
