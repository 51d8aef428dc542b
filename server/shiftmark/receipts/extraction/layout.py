"""Groups recognised text boxes into the printed lines of a receipt."""

import cmath
import math
import unicodedata
from collections.abc import Sequence
from dataclasses import dataclass, replace
from functools import cached_property
from itertools import pairwise
from statistics import median

from shiftmark.receipts.extraction.text import normalise_text

# Two boxes share a line when their centres are within this fraction of the text height.
LINE_TOLERANCE = 0.5
# The slope of a line is estimated from the boxes within about this many text heights.
SLOPE_WINDOW = 3
# Words of one phrase are at most this many text heights apart, and about equally high.
MAX_WORD_GAP = 1.5
MAX_HEIGHT_RATIO = 1.7


@dataclass(frozen=True)
class TextBox:
    """A run of text. Points are complex numbers, x + yj, with y growing down the image."""

    text: str
    # The middles of the edges at which the text starts and ends.
    start: complex
    end: complex
    height: float
    # The recogniser's confidence, from 0 to 1.
    score: float = 1.0

    @cached_property
    def centre(self) -> complex:
        return (self.start + self.end) / 2

    @cached_property
    def weighted_direction(self) -> complex:
        # Long boxes weigh more: the detector measures their angle more precisely.
        return (self.end - self.start) * abs(self.end - self.start)


@dataclass(frozen=True)
class Line:
    """The boxes of one printed line, from left to right."""

    boxes: tuple[TextBox, ...]

    @cached_property
    def text(self) -> str:
        # Two spaces, so that numbers in adjacent columns are not read as one grouped number.
        return unicodedata.normalize("NFKC", "  ".join(box.text for box in self.boxes))

    @cached_property
    def normalised_text(self) -> str:
        return normalise_text(self.text)

    @property
    def height(self) -> float:
        return median(box.height for box in self.boxes)

    @property
    def width(self) -> float:
        return (self.boxes[-1].end - self.boxes[0].start).real

    @property
    def centre(self) -> complex:
        return (self.boxes[0].start + self.boxes[-1].end) / 2

    def split_columns(self) -> list["Line"]:
        """Split the line at each wide gap and each change of text size."""
        columns = [[self.boxes[0]]]
        for left, right in pairwise(self.boxes):
            smaller_height, larger_height = sorted((left.height, right.height))
            is_apart = (right.start - left.end).real > MAX_WORD_GAP * smaller_height
            if is_apart or larger_height > MAX_HEIGHT_RATIO * smaller_height:
                columns.append([])
            columns[-1].append(right)
        return [Line(tuple(column)) for column in columns]


def group_lines(boxes: Sequence[TextBox]) -> list[Line]:
    """Return the lines from top to bottom, whatever the rotation of the photo."""
    # Distances are measured in text heights, so a box without height has no position.
    boxes = [box for box in boxes if box.height > 0]
    rows: list[list[TextBox]] = []
    for box in sorted(_straighten_lines(_rotate_upright(boxes)), key=lambda box: box.centre.imag):
        if rows and all(_is_on_same_line(box, other) for other in rows[-1]):
            rows[-1].append(box)
        else:
            rows.append([box])
    return [Line(tuple(sorted(row, key=lambda box: box.start.real))) for row in rows]


def _rotate_upright(boxes: Sequence[TextBox]) -> list[TextBox]:
    rotation = cmath.rect(1, -cmath.phase(sum(box.weighted_direction for box in boxes)))
    return [replace(box, start=box.start * rotation, end=box.end * rotation) for box in boxes]


def _straighten_lines(boxes: Sequence[TextBox]) -> list[TextBox]:
    """Undo the slope that perspective and curled paper give each part of the receipt."""
    if not boxes:
        return []
    middle_x = median(box.centre.real for box in boxes)
    shifts = (1j * _estimate_slope(box, boxes) * (middle_x - box.centre.real) for box in boxes)
    return [
        replace(box, start=box.start + shift, end=box.end + shift)
        for box, shift in zip(boxes, shifts, strict=True)
    ]


def _estimate_slope(box: TextBox, boxes: Sequence[TextBox]) -> float:
    window = SLOPE_WINDOW * box.height
    direction = sum(
        other.weighted_direction * math.exp(-(((other.centre - box.centre).imag / window) ** 2))
        for other in boxes
    )
    return math.tan(cmath.phase(direction))


def _is_on_same_line(first: TextBox, second: TextBox) -> bool:
    height = (first.height + second.height) / 2
    overlap = min(first.end.real, second.end.real) - max(first.start.real, second.start.real)
    offset = abs(first.centre.imag - second.centre.imag)
    return overlap < height and offset < height * LINE_TOLERANCE
