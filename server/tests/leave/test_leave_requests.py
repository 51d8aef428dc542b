from datetime import date

from tests.files.builders import upload_pdf
from tests.requests.builders import create_file_key, create_leave_request, post_leave_request
from tests.support.responses import get_invalid_fields, get_refusal


async def test_weekend_is_not_counted(worker_client):
    leave = await create_leave_request(worker_client, startDate="2027-03-04", endDate="2027-03-09")

    assert leave["days"] == 4


async def test_days_follow_the_organisations_working_week(session, organisation, worker_client):
    organisation.working_days = [7, 1, 2, 3, 4]
    await session.commit()

    leave = await create_leave_request(worker_client, startDate="2027-03-07", endDate="2027-03-07")

    assert leave["days"] == 1


async def test_organisations_holiday_is_not_counted(session, organisation, worker_client):
    organisation.holidays = [date(2027, 3, 10)]
    await session.commit()

    leave = await create_leave_request(worker_client, startDate="2027-03-08", endDate="2027-03-12")

    assert leave["days"] == 4


async def test_clients_day_count_is_ignored(worker_client):
    leave = await create_leave_request(
        worker_client, startDate="2027-03-08", endDate="2027-03-12", days=1
    )

    assert leave["days"] == 5


async def test_edit_recounts_the_days(worker_client):
    leave = await create_leave_request(worker_client, startDate="2027-03-08")

    response = await worker_client.patch(f"/leave/{leave['id']}", json={"endDate": "2027-03-09"})

    assert response.json()["days"] == 2


async def test_end_before_start_is_refused(worker_client):
    response = await post_leave_request(worker_client, startDate="2027-03-09", endDate="2027-03-08")

    assert response.json()["fields"] == {"endDate": "The last day can't be before the first day."}


async def test_leave_without_a_working_day_is_refused(worker_client):
    response = await post_leave_request(worker_client, startDate="2027-03-06", endDate="2027-03-07")

    assert get_refusal(response) == (422, "no_working_days")


async def test_leave_over_366_days_is_refused(worker_client):
    response = await post_leave_request(worker_client, startDate="2027-01-01", endDate="2028-01-02")

    assert get_invalid_fields(response) == ["endDate"]


async def test_unknown_type_is_refused(worker_client):
    assert get_invalid_fields(await post_leave_request(worker_client, type="study")) == ["type"]


async def test_blank_note_is_stored_as_none(worker_client):
    assert (await create_leave_request(worker_client, note="  "))["note"] is None


async def test_leave_names_its_document(worker_client):
    document = await upload_pdf(worker_client)

    leave = await create_leave_request(worker_client, documentKey=document["key"])

    assert leave["document"] == document


async def test_edit_can_remove_the_document(worker_client):
    leave = await create_leave_request(
        worker_client, documentKey=await create_file_key(worker_client)
    )

    response = await worker_client.patch(f"/leave/{leave['id']}", json={"documentKey": None})

    assert response.json()["document"] is None


async def test_colleagues_file_cannot_be_attached(worker_client, colleague_client):
    key = await create_file_key(colleague_client)

    response = await post_leave_request(worker_client, documentKey=key)

    assert get_invalid_fields(response) == ["documentKey"]
