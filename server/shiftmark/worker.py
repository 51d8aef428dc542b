"""The production jobs: `celery -A shiftmark.worker worker` and `… beat`."""

from dataclasses import replace

from shiftmark.core.logs import configure_logging
from shiftmark.core.settings import Settings
from shiftmark.receipts.ocr_reader import OcrReceiptReader
from shiftmark.services_factory import create_services
from shiftmark.worker_factory import create_worker

configure_logging()
settings = Settings.load()
services = replace(create_services(settings), receipt_reader=OcrReceiptReader())
app = create_worker(settings, services)
