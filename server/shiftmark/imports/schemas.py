from pydantic import Field

from shiftmark.core.schemas import Schema

MAX_LISTED_ROW_COUNT = 100


class RowError(Schema):
    row: int = Field(description="The row number that a spreadsheet shows")
    message: str


class RowChange(Schema):
    row: int
    is_new: bool
    name: str
    detail: str = Field(description="A member's e-mail address or a site's address")


class ImportResult(Schema):
    """If there is any error, nothing is applied and the other counts are 0."""

    created_count: int
    updated_count: int
    unchanged_count: int
    error_count: int
    errors: list[RowError] = Field(description=f"The first {MAX_LISTED_ROW_COUNT}")
    changes: list[RowChange] = Field(description=f"The first {MAX_LISTED_ROW_COUNT}")
    ignored_columns: list[str]
