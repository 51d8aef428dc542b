from enum import StrEnum

from shiftmark.core.schemas import Schema


class SuggestionKind(StrEnum):
    COORDINATES = "coordinates"
    SITE = "site"
    TOWN = "town"
    STREET = "street"
    ADDRESS = "address"


class AddressSuggestion(Schema):
    """A client must show `credit`, the attribution of the data, beside the suggestion."""

    kind: SuggestionKind
    label: str
    lat: float
    lon: float
    credit: str | None
