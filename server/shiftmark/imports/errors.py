"""Faults of a whole file. The fault of one row is a RowError in the import's result."""

from shiftmark.core.errors import InvalidInputError, TooLargeError
from shiftmark.core.translation import mark_translatable


class UndecodableFileError(InvalidInputError):
    code = "undecodable_file"
    message = mark_translatable(
        "This file isn't UTF-8 text. In your spreadsheet, save it as “CSV UTF-8” and try again."
    )
    field = "file"


class MissingColumnsError(InvalidInputError):
    code = "missing_columns"
    message = mark_translatable("This file needs a header row with these columns: {columns}.")
    field = "file"


class DuplicateColumnError(InvalidInputError):
    code = "duplicate_column"
    message = mark_translatable("This file has more than one {column} column. Keep only one.")
    field = "file"


class UnbalancedQuoteError(InvalidInputError):
    code = "unbalanced_quote"
    message = mark_translatable("Row {row} has a quotation mark that is misplaced or never closed.")
    field = "file"


class TooManyRowsError(TooLargeError):
    code = "too_many_rows"
    message = mark_translatable(
        "A file can have up to {limit} rows. Split it and import each part."
    )
    field = "file"
