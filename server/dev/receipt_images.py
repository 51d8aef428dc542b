"""Draws photographs of receipts for the demo data and the tests."""

from collections.abc import Sequence
from datetime import date
from decimal import Decimal
from io import BytesIO

from anyascii import anyascii
from PIL import Image, ImageDraw, ImageOps

PAPER_WIDTH_PX = 640
MARGIN_PX = 48
LINE_HEIGHT_PX = 48
HEADER_HEIGHT_PX = 200
TILT_DEGREES = 2.5
PAPER_COLOUR = "#fbfaf6"
INK_COLOUR = "#26262b"
TABLE_COLOUR = "#57534e"
ADDRESS = "Calle Mayor 14, Madrid"
VAT_RATE = Decimal("0.10")


def draw_receipt(
    *, merchant: str, spent_on: date, items: Sequence[tuple[str, Decimal]], currency: str = "EUR"
) -> bytes:
    """Return a JPEG of a till receipt that lies slightly askew on a table."""
    total = sum((price for _, price in items), Decimal())
    vat = total * VAT_RATE / (1 + VAT_RATE)
    paper = _draw_paper(
        merchant,
        [
            [(f"{spent_on:%d.%m.%Y}", "13:42")],
            [(name, f"{price:.2f}") for name, price in items],
            [("Subtotal", f"{total - vat:.2f}"), (f"VAT {VAT_RATE:.0%}", f"{vat:.2f}")],
            [("TOTAL", f"{total:.2f} {currency}"), ("Card", f"{total:.2f}")],
            [("Thank you for your visit", "")],
        ],
    )
    tilted = paper.rotate(
        TILT_DEGREES, Image.Resampling.BICUBIC, expand=True, fillcolor=TABLE_COLOUR
    )
    output = BytesIO()
    ImageOps.expand(tilted, border=2 * MARGIN_PX, fill=TABLE_COLOUR).save(output, "JPEG")
    return output.getvalue()


def _draw_paper(title: str, sections: Sequence[Sequence[tuple[str, str]]]) -> Image.Image:
    line_count = sum(len(section) + 1 for section in sections)
    height_px = HEADER_HEIGHT_PX + line_count * LINE_HEIGHT_PX + MARGIN_PX
    paper = Image.new("RGB", (PAPER_WIDTH_PX, height_px), PAPER_COLOUR)
    canvas = ImageDraw.Draw(paper)
    right_px = PAPER_WIDTH_PX - MARGIN_PX

    def draw_text(text: str, x: int, y: int, anchor: str, font_size: int = 30) -> None:
        # Pillow's built-in font has ASCII characters only.
        canvas.text((x, y), anyascii(text), INK_COLOUR, anchor=anchor, font_size=font_size)

    draw_text(title, PAPER_WIDTH_PX // 2, HEADER_HEIGHT_PX // 2, "mm", font_size=46)
    draw_text(ADDRESS, PAPER_WIDTH_PX // 2, HEADER_HEIGHT_PX - LINE_HEIGHT_PX, "mm", font_size=26)
    y = HEADER_HEIGHT_PX
    for section in sections:
        canvas.line((MARGIN_PX, y, right_px, y), INK_COLOUR)
        for label, value in section:
            y += LINE_HEIGHT_PX
            draw_text(label, MARGIN_PX, y, "lm")
            draw_text(value, right_px, y, "rm")
        y += LINE_HEIGHT_PX
    return paper
