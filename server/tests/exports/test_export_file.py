import pytest

from shiftmark.exports import service
from shiftmark.exports.schemas import ReportName
from tests.exports.builders import export_column, export_member_row, request_export
from tests.punches.builders import Phone
from tests.requests.builders import approve_request, create_expense, create_leave_request
from tests.support.builders import create_site, update_row


async def test_file_starts_with_a_byte_order_mark_and_ends_rows_with_crlf(manager_client):
    response = await request_export(manager_client, "days")

    header = b"employee_number,name,email,date,shift_count,net_min,net_hours"
    assert response.content == b"\xef\xbb\xbf" + header + b"\r\n"


@pytest.mark.parametrize("name", ["=1+1", "+1", "-1", "@SUM(A1)"])
async def test_text_that_looks_like_a_formula_gets_an_apostrophe(
    session, manager_client, worker, name
):
    await update_row(session, worker, name=name)

    assert (await export_member_row(manager_client, "totals", worker))["name"] == f"'{name}"


async def test_text_with_csv_syntax_stays_in_its_cell(session, manager_client, worker):
    await update_row(session, worker, name='Lindqvist, "Maya"\nمايا')

    assert (await export_member_row(manager_client, "totals", worker))["name"] == worker.name


async def test_batches_keep_every_row_in_order(
    monkeypatch, session, organisation, manager_client, phone, colleague, colleague_client
):
    monkeypatch.setattr(service, "BATCH_ROW_COUNT", 1)
    colleague_site = await create_site(session, organisation, members=[colleague])
    await Phone(colleague_client, colleague_site).record_shift("Mon 09:00", "Mon 12:00")
    await phone.record_shift("Mon 09:00", "Mon 10:00")
    await phone.record_shift("Tue 09:00", "Tue 11:00")

    assert await export_column(manager_client, "shifts", "net_min") == ["60", "120", "180"]


@pytest.mark.parametrize("report", ReportName)
async def test_report_omits_another_organisation(
    manager_client, other_admin_client, worker_client, worker, phone, report
):
    await phone.record_shift("Mon 09:00", "Mon 17:00")
    await approve_request(manager_client, await create_leave_request(worker_client))
    await approve_request(manager_client, await create_expense(worker_client))

    assert worker.email in await export_column(manager_client, report, "email")
    assert worker.email not in await export_column(other_admin_client, report, "email")


async def test_worker_cannot_export(worker_client):
    assert (await request_export(worker_client, "shifts")).status_code == 403


async def test_reversed_range_is_refused(manager_client):
    response = await request_export(manager_client, "shifts", ("2027-03-02", "2027-03-01"))

    assert response.status_code == 422
    assert list(response.json()["fields"]) == ["to"]
