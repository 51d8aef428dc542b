"""Reading of CSV files as spreadsheets save them."""

import csv
import re
import unicodedata
from collections.abc import Iterator, Mapping, Sequence
from dataclasses import dataclass
from io import StringIO
from itertools import islice, zip_longest

from shiftmark.imports.errors import (
    DuplicateColumnError,
    MissingColumnsError,
    TooManyRowsError,
    UnbalancedQuoteError,
    UndecodableFileError,
)

DELIMITERS = ",;\t"
MAX_ROW_COUNT = 10_000
MAX_HEADER_ROW_NUMBER = 50
MAX_COLUMN_COUNT = 200


@dataclass(frozen=True, kw_only=True)
class TableLayout:
    required_columns: Sequence[str]
    optional_columns: Sequence[str]
    # Maps another header that people write to its column.
    aliases: Mapping[str, str]
    # Columns whose cells are only trimmed, because their inner white space is significant.
    verbatim_columns: Sequence[str] = ()

    def match_columns(self, headers: Sequence[str]) -> list[str | None]:
        """Return the column that each header names, whatever its case and punctuation."""
        names = {column: column for column in (*self.required_columns, *self.optional_columns)}
        columns = {
            _normalise_header(name): column for name, column in {**names, **self.aliases}.items()
        }
        return [columns.get(_normalise_header(header)) for header in headers[:MAX_COLUMN_COUNT]]


@dataclass(frozen=True)
class TableRow:
    number: int
    # The cells that are not empty, by column.
    cells: dict[str, str]
    has_extra_cells: bool


@dataclass(frozen=True)
class Table:
    rows: list[TableRow]
    ignored_headers: list[str]


def read_table(content: bytes, layout: TableLayout) -> Table:
    text = _decode_text(content)
    records = _read_records(text, _choose_delimiter(text, layout))
    headers = _read_headers(records, layout)
    columns = layout.match_columns(headers)
    rows = [
        _build_row(number, cells, columns, layout)
        for number, cells in islice(records, MAX_ROW_COUNT + 1)
    ]
    if len(rows) > MAX_ROW_COUNT:
        raise TooManyRowsError(limit=f"{MAX_ROW_COUNT:,}")
    ignored_headers = [
        header for header, column in zip(headers, columns, strict=False) if header and not column
    ]
    return Table(rows, ignored_headers)


def _decode_text(content: bytes) -> str:
    try:
        return content.decode("utf-8-sig")
    except UnicodeDecodeError:
        raise UndecodableFileError from None


def _choose_delimiter(text: str, layout: TableLayout) -> str:
    """Return the delimiter that splits one of the first lines into the most known columns."""
    lines = list(islice(StringIO(text, newline=""), MAX_HEADER_ROW_NUMBER))

    def score_line(line: str, delimiter: str) -> tuple[int, int]:
        columns = layout.match_columns(line.split(delimiter, MAX_COLUMN_COUNT))
        return len(columns) - columns.count(None), len(columns)

    return max(
        DELIMITERS,
        key=lambda delimiter: max((score_line(line, delimiter) for line in lines), default=(0, 0)),
    )


def _read_records(text: str, delimiter: str) -> Iterator[tuple[int, list[str]]]:
    """Yield the row number and the trimmed cells of each row that is not empty."""
    # Without `strict`, an unclosed quote would turn all later rows into one cell. With it, a
    # space after a closing quote is an error too.
    text = re.sub(rf'" +(?={delimiter}|[\r\n]|$)', '"', text)
    reader = csv.reader(
        StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=True
    )
    row_number = 0
    try:
        for row_number, cells in enumerate(reader, 1):
            if "".join(cells).strip():
                yield row_number, [cell.strip() for cell in cells[:MAX_COLUMN_COUNT]]
    except csv.Error:
        raise UnbalancedQuoteError(row=row_number + 1) from None


def _read_headers(records: Iterator[tuple[int, list[str]]], layout: TableLayout) -> list[str]:
    """Consume `records` through the header row, which may follow a title."""
    for _, headers in islice(records, MAX_HEADER_ROW_NUMBER):
        columns = layout.match_columns(headers)
        if set(layout.required_columns) <= set(columns):
            for column in filter(None, columns):
                if columns.count(column) > 1:
                    raise DuplicateColumnError(column=column)
            return headers
    raise MissingColumnsError(columns=", ".join(layout.required_columns))


def _build_row(
    number: int, cells: list[str], columns: list[str | None], layout: TableLayout
) -> TableRow:
    return TableRow(
        number,
        cells={
            column: cell if column in layout.verbatim_columns else _clean_cell(cell)
            for column, cell in zip_longest(columns, cells)
            if column and cell
        },
        has_extra_cells=any(cells[len(columns) :]),
    )


def build_match_key(text: str) -> str:
    """Return a key that ignores case, spacing and the curly apostrophe that phones type."""
    return _clean_cell(text).casefold().replace("’", "'")


def _clean_cell(cell: str) -> str:
    return " ".join(unicodedata.normalize("NFC", cell).split())


def _normalise_header(header: str) -> str:
    return "".join(filter(str.isalnum, header.casefold()))
