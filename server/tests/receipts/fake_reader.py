from shiftmark.core.receipt_reader import ReceiptFields


class FakeReceiptReader:
    """Returns `fields`, or raises `error` when it is set."""

    def __init__(self):
        self.fields = ReceiptFields()
        self.error = None
        self.home_countries = []

    def read_receipt(self, image, *, home_country):
        self.home_countries.append(home_country)
        if self.error:
            raise self.error
        return self.fields
