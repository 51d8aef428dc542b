from datetime import date
from decimal import Decimal
from io import BytesIO

import pytest
from PIL import Image

from dev.receipt_images import draw_receipt
from shiftmark.core.receipt_reader import ReceiptFields
from shiftmark.receipts.ocr_reader import OcrReceiptReader
from tests.files.builders import build_image


@pytest.fixture(scope="module")
def reader():
    return OcrReceiptReader()


def rotate_image(image, degrees):
    output = BytesIO()
    Image.open(BytesIO(image)).rotate(degrees, expand=True).save(output, "JPEG")
    return output.getvalue()


@pytest.mark.parametrize("degrees", [0, 90, 180, 270])
def test_photographed_receipt_is_read_at_any_rotation(reader, degrees):
    items = [("Lunch menu", Decimal("38.00")), ("Coffee", Decimal("4.50"))]
    image = draw_receipt(merchant="Cafe Central", spent_on=date(2025, 3, 18), items=items)

    fields = reader.read_receipt(rotate_image(image, degrees), home_country="GB")

    assert fields == ReceiptFields("Cafe Central", date(2025, 3, 18), Decimal("42.50"), "EUR")


@pytest.mark.parametrize("size", [(600, 800), (1, 1), (3000, 1)])
def test_blank_photo_gives_empty_fields(reader, size):
    assert reader.read_receipt(build_image(size=size), home_country="ES") == ReceiptFields()
