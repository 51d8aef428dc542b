from datetime import UTC, datetime

from shiftmark.core.receipt_reader import ReceiptFields
from shiftmark.receipts.extraction.fields import extract_fields
from shiftmark.receipts.text_recogniser import TextRecogniser


class OcrReceiptReader:
    """Reads receipts on the CPU. The models load at the first reading, after a worker forks."""

    def __init__(self) -> None:
        self._recogniser = TextRecogniser()

    def read_receipt(self, image: bytes, *, home_country: str | None) -> ReceiptFields:
        return extract_fields(
            self._recogniser.recognise_text(image),
            home_country=home_country,
            today=datetime.now(UTC).date(),
        )
