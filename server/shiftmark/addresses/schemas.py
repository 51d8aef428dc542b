from enum import StrEnum

from pydantic import Field

from shiftmark.core.schemas import Schema


class SuggestionKind(StrEnum):
    COORDINATES = "coordinates"
    SITE = "site"
    TOWN = "town"
    STREET = "street"
    ADDRESS = "address"


class AddressSuggestion(Schema):
    kind: SuggestionKind
    label: str
    lat: float
    lon: float
    credit: str | None = Field(description="The attribution that a client must show with it")
    is_partial: bool = Field(description="Whether the query has a word that it does not match")
