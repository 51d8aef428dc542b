from uuid import uuid4

from tests.approvals.builders import (
    get_item,
    list_items,
    record_flagged_punch,
    request_missing_shift,
)
from tests.requests.builders import approve_request, create_offsite_request, reject_request
from tests.support.responses import get_invalid_fields, get_refusal


async def test_approved_punch_is_accepted(phone, manager_client):
    punch = await record_flagged_punch(phone)

    await approve_request(manager_client, punch)

    assert (await get_item(manager_client, punch))["punch"]["reviewStatus"] == "accepted"


async def test_rejected_punch_keeps_the_comment(phone, manager_client):
    punch = await record_flagged_punch(phone)

    await reject_request(manager_client, punch, "You were not on site.")

    stored = (await get_item(manager_client, punch))["punch"]
    assert (stored["reviewStatus"], stored["reviewComment"]) == (
        "rejected",
        "You were not on site.",
    )


async def test_decided_punch_leaves_the_queue(phone, manager_client):
    await reject_request(manager_client, await record_flagged_punch(phone))

    assert await list_items(manager_client) == []


async def test_rejecting_a_punch_needs_a_comment(phone, manager_client):
    response = await reject_request(manager_client, await record_flagged_punch(phone), "  ")

    assert get_invalid_fields(response) == ["comment"]


async def test_approved_offsite_request_takes_its_punches_out_of_the_queue(phone, manager_client):
    await record_flagged_punch(phone, "in", "2027-03-01 09:00")
    offsite = await create_offsite_request(phone.client, date="2027-03-01", fromTime="09:00")

    await approve_request(manager_client, offsite)

    assert await list_items(manager_client) == []


async def test_approved_correction_is_applied(phone, manager_client):
    await approve_request(manager_client, await request_missing_shift(phone.client, phone.site))

    assert (await phone.get_timesheet("2025-03-03"))["netMin"] == 450


async def test_rejected_correction_is_not_applied(phone, manager_client):
    await reject_request(manager_client, await request_missing_shift(phone.client, phone.site))

    assert (await phone.get_timesheet("2025-03-03"))["items"] == []


async def test_unknown_item_is_not_found(manager_client):
    response = await approve_request(manager_client, {"id": uuid4(), "version": 1})

    assert get_refusal(response) == (404, "not_found")
