"""Formatting of street addresses."""

from functools import cache

from babel import Locale

NUMBER_FIRST_COUNTRIES = {
    *("AE", "AU", "BH", "CA", "DZ", "EG", "FR", "GB", "HK", "IE", "IN", "KE", "KW", "LU", "MA"),
    *("MC", "MY", "NG", "NZ", "OM", "PH", "PK", "QA", "SA", "SG", "TH", "TN", "US", "VN", "ZA"),
}


def format_address(
    *, house_number: str, street: str, postcode: str, locality: str, country: str
) -> str:
    """Return the address in the order that is usual in `country`."""
    if country in NUMBER_FIRST_COUNTRIES:
        lines = [[house_number, street], [locality, postcode]]
    else:
        lines = [[street, house_number], [postcode, locality]]
    return ", ".join(" ".join(filter(None, line)) for line in lines)


@cache
def get_country_name(country: str) -> str:
    """Return the English name of `country`, the language of the gazetteer's town names."""
    return str(Locale("en").territories.get(country, country))
