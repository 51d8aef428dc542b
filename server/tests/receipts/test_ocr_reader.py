from datetime import date
from decimal import Decimal
from io import BytesIO

import numpy as np
import pytest
from PIL import Image, ImageDraw, ImageOps

from dev.receipt_images import draw_receipt
from shiftmark.core.receipt_reader import ReceiptFields
from shiftmark.receipts.ocr_reader import OcrReceiptReader
from shiftmark.receipts.text_recogniser import TextRecogniser
from tests.files.builders import build_image

EXPECTED_FIELDS = ReceiptFields("Cafe Central", date(2025, 3, 18), Decimal("42.50"), "EUR")


@pytest.fixture(scope="module")
def reader():
    return OcrReceiptReader()


@pytest.fixture(scope="module")
def photo():
    items = [("Lunch menu", Decimal("38.00")), ("Coffee", Decimal("4.50"))]
    image = draw_receipt(merchant="Cafe Central", spent_on=date(2025, 3, 18), items=items)
    return Image.open(BytesIO(image))


def encode_image(image):
    output = BytesIO()
    image.save(output, "JPEG")
    return output.getvalue()


@pytest.mark.parametrize("degrees", [0, 90, 180, 270])
def test_photographed_receipt_is_read_at_any_rotation(reader, photo, degrees):
    image = encode_image(photo.rotate(degrees, expand=True))

    assert reader.read_receipt(image, home_country="GB") == EXPECTED_FIELDS


def test_distant_receipt_is_enlarged(photo):
    receipt = photo.reduce(2)
    image = encode_image(ImageOps.expand(receipt, border=800, fill="grey"))

    boxes = TextRecogniser().recognise_text(image)

    assert boxes[-1].centre.imag - boxes[0].centre.imag > receipt.height


@pytest.mark.parametrize("degrees", [0, 90])
def test_narrow_strip_of_a_receipt_is_read(reader, degrees):
    strip = Image.new("RGB", (3000, 70), "white")
    ImageDraw.Draw(strip).text((20, 5), "Total 9.00 EUR", fill="black", font_size=48)
    image = encode_image(strip.rotate(degrees, expand=True))

    assert reader.read_receipt(image, home_country="ES").total == Decimal("9.00")


def test_receipt_is_read_when_the_classifier_inverts_it(reader, photo, monkeypatch):
    monkeypatch.setattr(
        TextRecogniser, "_orient_boxes", lambda _self, _pixels, boxes: np.roll(boxes, 2, axis=1)
    )

    assert reader.read_receipt(encode_image(photo), home_country="GB") == EXPECTED_FIELDS


@pytest.mark.parametrize("size", [(600, 800), (1, 1), (3000, 1), (1, 3000), (3000, 20)])
def test_blank_photo_gives_empty_fields(reader, size):
    assert reader.read_receipt(build_image(size=size), home_country="ES") == ReceiptFields()
