"""Corrections that a member requests for their own time."""

from uuid import uuid4

import pytest

from tests.corrections.builders import build_times, create_correction, send_decision
from tests.notifications.builders import list_notification_kinds
from tests.shifts.builders import run_shift_jobs
from tests.support.clock import format_time
from tests.support.responses import get_refusal, read_json


@pytest.fixture
async def correction(worker_client, shift):
    times = build_times("Mon 08:00", "Mon 17:00")
    return await create_correction(worker_client, shiftId=shift["id"], unpaidBreakMin=30, **times)


async def test_request_is_pending_with_the_values_before_and_after(correction):
    assert correction["status"] == "pending"
    assert (correction["before"]["netMin"], correction["after"]["netMin"]) == (480, 510)


@pytest.mark.usefixtures("correction")
async def test_pending_request_is_marked_on_the_timesheet(phone, shift):
    assert (await phone.get_timesheet())["pendingCorrectionShiftIds"] == [shift["id"]]


@pytest.mark.usefixtures("correction")
async def test_pending_request_changes_no_minutes(phone):
    assert (await phone.get_timesheet())["netMin"] == 480


async def test_request_notifies_the_managers(session, manager, worker_client, shift):
    await create_correction(worker_client, shiftId=shift["id"], void=True)

    assert await list_notification_kinds(session, manager) == ["request_submitted"]


async def test_approval_sets_the_times_of_the_shift(phone, manager_client, correction):
    await send_decision(manager_client, correction["id"])

    shift = await phone.get_only_shift()
    assert (shift["startAt"], shift["netMin"]) == (format_time("Mon 08:00"), 510)
    assert shift["corrected"] is True


async def test_approval_leaves_the_punches_as_they_were(phone, manager_client, correction):
    punches = (await phone.get_only_shift())["punches"]

    await send_decision(manager_client, correction["id"])

    assert (await phone.get_only_shift())["punches"] == punches


async def test_shift_history_names_author_reviewer_and_earlier_values(
    phone, manager_client, correction
):
    await send_decision(manager_client, correction["id"])

    [entry] = (await phone.get_only_shift())["corrections"]
    assert (entry["authorName"], entry["reviewerName"]) == ("Maya Lindqvist", "Daniel Okafor")
    assert (entry["reason"], entry["before"]["netMin"]) == ("Phone battery died", 480)


async def test_rejection_changes_no_minutes(phone, manager_client, correction):
    await send_decision(manager_client, correction["id"], "reject", comment="Gate log says nine")

    shift = await phone.get_only_shift()
    assert (shift["netMin"], shift["corrections"][0]["status"]) == (480, "rejected")


async def test_withdrawn_request_stays_in_the_list(worker_client, correction):
    await worker_client.post(f"/requests/{correction['id']}/withdrawal")

    [item] = read_json(await worker_client.get("/corrections"))["items"]
    assert item["status"] == "withdrawn"


async def test_approval_adds_a_missing_shift(phone, manager_client, site):
    times = build_times("Tue 09:00", "Tue 13:00")
    correction = await create_correction(phone.client, siteId=str(site.id), **times)

    await send_decision(manager_client, correction["id"])

    shift = await phone.get_only_shift()
    assert (shift["date"], shift["netMin"], shift["punches"]) == ("2027-03-02", 240, [])
    assert [entry["id"] for entry in shift["corrections"]] == [correction["id"]]


async def test_overlap_is_checked_again_on_approval(worker_client, manager_client, site):
    fields = {"siteId": str(site.id), **build_times("Tue 09:00", "Tue 13:00")}
    first, second = [await create_correction(worker_client, **fields) for _ in range(2)]
    await send_decision(manager_client, first["id"])

    response = await send_decision(manager_client, second["id"])

    assert get_refusal(response) == (409, "shift_overlap")
    assert read_json(await worker_client.get(f"/corrections/{second['id']}"))["status"] == "pending"


async def test_pending_request_shows_the_current_values_as_before(phone, services):
    punch = await phone.record_punch("in", "Mon 09:00")
    times = build_times("Mon 09:00", "Mon 17:00")
    await create_correction(phone.client, now="Tue 08:55", shiftId=punch["shiftId"], **times)

    await run_shift_jobs(services, "Tue 09:00")

    [entry] = (await phone.get_only_shift())["corrections"]
    assert entry["before"]["netMin"] == 0


async def test_repeated_local_id_stores_one_request(worker_client, shift):
    fields = {"localId": str(uuid4()), "shiftId": shift["id"], "void": True}

    first, second = [await create_correction(worker_client, **fields) for _ in range(2)]

    assert first == second


async def test_others_cannot_see_a_correction(correction, colleague_client, other_admin_client):
    paths = (f"/corrections/{correction['id']}", f"/corrections?memberId={correction['memberId']}")

    status_codes = {
        (await client.get(path)).status_code
        for client in (colleague_client, other_admin_client)
        for path in paths
    }

    assert status_codes == {404}
