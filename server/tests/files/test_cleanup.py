from shiftmark.core.jobs import run_job
from shiftmark.files.service import delete_member_files
from shiftmark.files.tasks import delete_unused_files
from tests.files.builders import upload_file, upload_pdf
from tests.requests.builders import approve_request, create_expense, create_leave_request
from tests.support.clock import advance_time


async def run_cleanup(services, *, after_days):
    with advance_time(days=after_days):
        await run_job(services, delete_unused_files)


def list_stored_keys(services):
    return [each["path"].split("/")[-1] for each in services.file_store.list().collect()]


async def test_unused_file_is_deleted_after_a_week(worker_client, services):
    await upload_file(worker_client)

    await run_cleanup(services, after_days=8)

    assert list_stored_keys(services) == []


async def test_unused_file_is_kept_within_the_week(worker_client, services):
    file = await upload_file(worker_client)

    await run_cleanup(services, after_days=6)

    assert list_stored_keys(services) == [file["key"]]


async def test_reading_is_deleted_with_its_file(worker_client, services):
    file = await upload_file(worker_client)
    response = await worker_client.post("/receipt-readings", json={"receiptKey": file["key"]})

    await run_cleanup(services, after_days=8)

    assert (
        await worker_client.get(f"/receipt-readings/{response.json()['id']}")
    ).status_code == 404


async def test_receipt_of_an_approved_expense_is_kept(worker_client, manager_client, services):
    expense = await create_expense(worker_client)
    await approve_request(manager_client, expense)

    await run_cleanup(services, after_days=8)

    assert list_stored_keys(services) == [expense["receiptKey"]]


async def test_document_of_a_pending_leave_is_kept(worker_client, services):
    file = await upload_pdf(worker_client)
    await create_leave_request(worker_client, documentKey=file["key"])

    await run_cleanup(services, after_days=8)

    assert list_stored_keys(services) == [file["key"]]


async def test_document_removed_by_a_late_edit_is_deleted(worker_client, services):
    file = await upload_pdf(worker_client)
    leave = await create_leave_request(worker_client, documentKey=file["key"])
    await run_cleanup(services, after_days=8)
    await worker_client.patch(f"/leave/{leave['id']}", json={"documentKey": None})

    await run_cleanup(services, after_days=16)

    assert list_stored_keys(services) == []


async def test_deleting_a_members_files_keeps_those_of_others(
    session, services, worker, worker_client, colleague_client
):
    await upload_file(worker_client)
    colleague_file = await upload_file(colleague_client)

    await delete_member_files(session, services.file_store, member_id=worker.id)

    assert list_stored_keys(services) == [colleague_file["key"]]
