"""The CSV dialect of the exports, and the formats of their cells."""

import csv
from collections.abc import Iterable, Sequence
from datetime import datetime
from io import StringIO
from zoneinfo import ZoneInfo

Row = Sequence[object]

# Excel also runs the full-width forms in East Asian locales.
FORMULA_PREFIXES = frozenset("=+-@\t\r\n＝＋－＠")


def encode_rows(rows: Iterable[Row]) -> bytes:
    """Encode `rows` as RFC 4180. Text that a spreadsheet would run gets a leading apostrophe."""
    output = StringIO()
    csv.writer(output).writerows(
        [
            f"'{cell}" if isinstance(cell, str) and cell[:1] in FORMULA_PREFIXES else cell
            for cell in row
        ]
        for row in rows
    )
    return output.getvalue().encode()


def format_hours(minutes: int) -> str:
    return f"{minutes / 60:.2f}"


def format_instant(instant: datetime | None, zone: ZoneInfo) -> str:
    return instant.astimezone(zone).isoformat(timespec="seconds") if instant else ""
