from dataclasses import replace
from datetime import UTC, date, datetime, timedelta
from decimal import Decimal

import pytest

from shiftmark.core.jobs import run_job
from shiftmark.core.receipt_reader import ReceiptField, ReceiptFields
from shiftmark.receipts.service import read_receipt
from tests.files.builders import upload_file, upload_pdf
from tests.receipts.fake_reader import FakeReceiptReader


@pytest.fixture
def services(services):
    return replace(services, receipt_reader=FakeReceiptReader())


@pytest.fixture
async def receipt(worker_client):
    return await upload_file(worker_client)


@pytest.fixture
async def reading(worker_client, receipt):
    return (await post_reading(worker_client, receipt)).json()


async def post_reading(client, file):
    return await client.post("/receipt-readings", json={"receiptKey": file["key"]})


async def get_reading(client, reading):
    return await client.get(f"/receipt-readings/{reading['id']}")


def test_new_reading_is_pending(reading):
    assert reading["status"] == "pending"


def test_reading_is_queued_apart_from_other_jobs(reading, services):
    assert services.job_queue.jobs == [("read_receipt", (reading["id"],), "receipts")]


async def test_finished_reading_has_the_fields(worker_client, reading, services):
    services.receipt_reader.fields = ReceiptFields(
        "Café Central", date(2027, 1, 7), Decimal("42.50"), "EUR", (ReceiptField.DATE,)
    )

    await run_job(services, read_receipt, reading["id"])

    assert (await get_reading(worker_client, reading)).json() == {
        "id": reading["id"],
        "status": "done",
        "merchant": "Café Central",
        "date": "2027-01-07",
        "total": "42.50",
        "currency": "EUR",
        "confidence": 0.875,
        "unsureFields": ["date"],
    }


async def test_reader_receives_the_organisations_country(reading, services):
    await run_job(services, read_receipt, reading["id"])

    assert services.receipt_reader.home_countries == ["ES"]


async def test_redelivered_job_does_not_read_again(reading, services):
    await run_job(services, read_receipt, reading["id"])
    await run_job(services, read_receipt, reading["id"])

    assert len(services.receipt_reader.home_countries) == 1


async def test_reader_error_fails_the_reading(worker_client, reading, services):
    services.receipt_reader.error = MemoryError()

    await run_job(services, read_receipt, reading["id"])

    assert (await get_reading(worker_client, reading)).json()["status"] == "failed"


async def test_reading_whose_job_is_lost_fails(worker_client, reading, time_machine):
    time_machine.move_to(datetime.now(UTC) + timedelta(minutes=6))

    assert (await get_reading(worker_client, reading)).json()["status"] == "failed"


async def test_repeated_request_returns_the_same_reading(worker_client, receipt, reading, services):
    response = await post_reading(worker_client, receipt)

    assert response.json() == reading
    assert len(services.job_queue.jobs) == 1


async def test_failed_reading_can_be_started_again(worker_client, receipt, reading, services):
    services.receipt_reader.error = MemoryError()
    await run_job(services, read_receipt, reading["id"])

    response = await post_reading(worker_client, receipt)

    assert response.json()["status"] == "pending"
    assert len(services.job_queue.jobs) == 2


async def test_reading_of_a_pdf_fails_at_once(worker_client):
    response = await post_reading(worker_client, await upload_pdf(worker_client))

    assert response.json()["status"] == "failed"


async def test_colleagues_file_cannot_be_read(colleague_client, receipt):
    response = await post_reading(colleague_client, receipt)

    assert response.status_code == 404


async def test_reading_is_hidden_from_a_colleague(colleague_client, reading):
    assert (await get_reading(colleague_client, reading)).status_code == 404
