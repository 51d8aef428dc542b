import asyncio

import pytest

from tests.requests.builders import (
    approve_request,
    create_leave_request,
    post_leave_request,
    reject_request,
)
from tests.support.responses import get_refusal

TUESDAY_TO_THURSDAY = {"startDate": "2027-03-09", "endDate": "2027-03-11"}


@pytest.fixture
async def first_leave(worker_client):
    return await create_leave_request(worker_client, **TUESDAY_TO_THURSDAY)


@pytest.fixture
async def overlapping_leave(worker_client):
    return await create_leave_request(worker_client, startDate="2027-03-11", endDate="2027-03-12")


@pytest.fixture
async def approved_leave(manager_client, first_leave):
    await approve_request(manager_client, first_leave)


@pytest.mark.usefixtures("approved_leave")
@pytest.mark.parametrize(
    ("start_date", "end_date"),
    [
        ("2027-03-08", "2027-03-09"),
        ("2027-03-11", "2027-03-12"),
        ("2027-03-10", "2027-03-10"),
        ("2027-03-08", "2027-03-12"),
    ],
)
async def test_leave_that_shares_a_day_with_approved_leave_is_refused(
    worker_client, start_date, end_date
):
    response = await post_leave_request(worker_client, startDate=start_date, endDate=end_date)

    assert get_refusal(response) == (409, "leave_overlap")


@pytest.mark.usefixtures("approved_leave")
async def test_refusal_names_the_approved_dates(worker_client):
    response = await post_leave_request(worker_client, startDate="2027-03-10", endDate="2027-03-10")

    assert response.json()["message"].split()[-4:] == ["Mar", "9", "–", "11."]


@pytest.mark.usefixtures("approved_leave")
@pytest.mark.parametrize("day", ["2027-03-08", "2027-03-12"])
async def test_leave_next_to_approved_leave_is_accepted(worker_client, day):
    assert (await post_leave_request(worker_client, startDate=day, endDate=day)).status_code == 201


@pytest.mark.usefixtures("approved_leave")
async def test_colleague_can_ask_for_the_same_days(colleague_client):
    assert (await post_leave_request(colleague_client, **TUESDAY_TO_THURSDAY)).status_code == 201


async def test_rejected_days_can_be_requested_again(worker_client, manager_client, first_leave):
    await reject_request(manager_client, first_leave)

    assert (await post_leave_request(worker_client, **TUESDAY_TO_THURSDAY)).status_code == 201


@pytest.mark.usefixtures("approved_leave")
async def test_edit_into_approved_leave_is_refused(worker_client):
    leave = await create_leave_request(worker_client, startDate="2027-03-12", endDate="2027-03-12")

    response = await worker_client.patch(f"/leave/{leave['id']}", json={"startDate": "2027-03-11"})

    assert get_refusal(response) == (409, "leave_overlap")


async def test_approval_of_overlapping_leave_is_refused_and_leaves_it_pending(
    manager_client, first_leave, overlapping_leave
):
    await approve_request(manager_client, first_leave)

    response = await approve_request(manager_client, overlapping_leave)

    assert get_refusal(response) == (409, "leave_overlap")
    stored_leave = (await manager_client.get(f"/leave/{overlapping_leave['id']}")).json()
    assert stored_leave["status"] == "pending"


async def test_overlapping_leave_can_be_rejected(manager_client, first_leave, overlapping_leave):
    await approve_request(manager_client, first_leave)

    assert (await reject_request(manager_client, overlapping_leave)).status_code == 204


async def test_one_of_two_overlapping_leaves_approved_at_once_wins(
    manager_client, admin_client, first_leave, overlapping_leave
):
    responses = await asyncio.gather(
        approve_request(manager_client, first_leave),
        approve_request(admin_client, overlapping_leave),
    )

    assert sorted(response.status_code for response in responses) == [204, 409]
