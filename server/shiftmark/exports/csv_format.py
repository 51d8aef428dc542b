"""The CSV dialect of the exports, and the formats of their cells."""

import csv
from collections.abc import Iterable, Sequence
from datetime import datetime
from io import StringIO
from zoneinfo import ZoneInfo

Row = Sequence[object]

# Excel also runs the full-width forms in East Asian locales.
FORMULA_PREFIXES = frozenset("=+-@\t\r\n＝＋－＠")
# These columns hold no text from users. Checking them too would slow an export by a sixth.
GENERATED_COLUMN_SUFFIXES = (
    "_id",
    "date",
    "_at",
    "_min",
    "_hours",
    "_count",
    "status",
    "corrected",
)


def encode_rows(header: Sequence[str], rows: Iterable[Row]) -> bytes:
    """Encode `rows`, whose columns `header` names, as RFC 4180.

    Text that a spreadsheet would run as a formula gets a leading apostrophe.
    """
    text_indexes = [
        index for index, name in enumerate(header) if not name.endswith(GENERATED_COLUMN_SUFFIXES)
    ]
    output = StringIO()
    csv.writer(output).writerows(_escape_formulas(row, text_indexes) for row in rows)
    return output.getvalue().encode()


def _escape_formulas(row: Row, text_indexes: Iterable[int]) -> Row:
    for index in text_indexes:
        cell = row[index]
        if isinstance(cell, str) and cell[:1] in FORMULA_PREFIXES:
            row = (*row[:index], f"'{cell}", *row[index + 1 :])
    return row


def format_hours(minutes: int) -> str:
    return f"{minutes / 60:.2f}"


def format_instant(instant: datetime | None, zone: ZoneInfo) -> str:
    return instant.astimezone(zone).isoformat(timespec="seconds") if instant else ""
