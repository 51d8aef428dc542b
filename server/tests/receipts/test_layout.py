import cmath
import math
from dataclasses import replace

import pytest

from shiftmark.receipts.extraction.layout import group_lines
from tests.receipts.printed_text import build_boxes


@pytest.mark.parametrize("degrees", [0, 8, 90, 180, 265])
def test_lines_follow_the_direction_of_the_text(degrees):
    rotation = cmath.rect(1, math.radians(degrees))
    boxes = [
        replace(box, start=box.start * rotation, end=box.end * rotation)
        for box in reversed(build_boxes("Tea | 4.00", "Total | 9.00"))
    ]

    assert [line.text for line in group_lines(boxes)] == ["Tea  4.00", "Total  9.00"]


def test_lines_follow_a_slope_that_changes_down_the_receipt():
    def apply_perspective(point):
        return point + 1j * point.real * point.imag / 4000

    boxes = [
        replace(box, start=apply_perspective(box.start), end=apply_perspective(box.end))
        for box in build_boxes(*["Green tea | 4.00"] * 20)
    ]

    assert [line.text for line in group_lines(boxes)] == ["Green tea  4.00"] * 20


def test_box_without_height_is_ignored():
    label, price = build_boxes("Tea | 4.00")

    assert [line.text for line in group_lines([label, replace(price, height=0)])] == ["Tea"]
