from datetime import date

from shiftmark.receipts.extraction.fields import extract_fields
from shiftmark.receipts.extraction.layout import TextBox

TODAY = date(2027, 6, 20)


def build_boxes(*lines):
    """Lay out `lines`. " | " separates columns, and a leading "# " doubles the text size."""
    boxes = []
    for line_index, line in enumerate(lines):
        height = 40 if line.startswith("# ") else 20
        for column_index, text in enumerate(line.removeprefix("# ").split(" | ")):
            start = complex(column_index * 400, line_index * 44)
            boxes.append(TextBox(text, start, start + 10 * len(text), height))
    return boxes


def read_boxes(boxes, home_country="ES"):
    return extract_fields(boxes, home_country=home_country, today=TODAY)


def read_lines(*lines, home_country="ES"):
    return read_boxes(build_boxes(*lines), home_country)
