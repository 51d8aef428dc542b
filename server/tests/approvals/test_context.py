import pytest

from tests.approvals.builders import get_item, record_flagged_punch
from tests.punches.builders import build_fix
from tests.requests.builders import (
    approve_request,
    create_expense,
    create_leave_request,
    create_offsite_request,
    reject_request,
)


async def test_flagged_punch_has_its_worker_and_reason(phone, worker, manager_client):
    item = await get_item(manager_client, await record_flagged_punch(phone))

    assert item["memberName"] == worker.name
    assert item["punch"]["reasons"] == ["300 m outside site zone"]


@pytest.mark.parametrize(
    ("time", "is_covered"), [("08:59", False), ("09:00", True), ("13:00", True), ("13:01", False)]
)
async def test_flagged_punch_names_the_pending_request_that_would_cover_it(
    phone, worker_client, manager_client, time, is_covered
):
    offsite = await create_offsite_request(
        worker_client, date="2027-03-01", fromTime="09:00", toTime="13:00"
    )

    item = await get_item(manager_client, await record_flagged_punch(phone, at=f"Mon {time}"))

    assert item["pendingOffsiteId"] == (offsite["id"] if is_covered else None)


async def test_flagged_punch_ignores_a_rejected_request(phone, worker_client, manager_client):
    offsite = await create_offsite_request(worker_client, date="2027-03-01")
    await reject_request(manager_client, offsite)

    item = await get_item(manager_client, await record_flagged_punch(phone))

    assert item["pendingOffsiteId"] is None


async def test_expense_has_its_receipt(worker_client, manager_client):
    expense = await create_expense(worker_client)

    item = await get_item(manager_client, expense)

    assert item["request"]["receipt"]["key"] == expense["receiptKey"]


async def test_recent_shifts_are_the_last_three(phone, manager_client):
    for day, end_time in [("Mon", "10:00"), ("Tue", "11:00"), ("Wed", "12:00")]:
        await phone.record_shift(f"{day} 09:00", f"{day} {end_time}")
    punch = await record_flagged_punch(phone, "in", "Thu 09:00")

    item = await get_item(manager_client, punch)

    assert [shift["netMin"] for shift in item["recentShifts"]] == [120, 180, None]


async def test_distances_of_a_flagged_punch_end_with_that_punch(phone, manager_client):
    await phone.record_punch("in", "Mon 09:00")
    punch = await record_flagged_punch(phone, "out", "Mon 17:00")
    await phone.record_punch("in", "Tue 09:00")

    item = await get_item(manager_client, punch)

    assert [each["distanceM"] for each in item["recentPunches"]] == [40, 400]


async def test_distances_of_a_request_are_the_last_ten(phone, manager_client):
    for index in range(12):
        kind = "out" if index % 2 else "in"
        await phone.record_punch(kind, f"Mon {index + 10}:00", fix=build_fix(phone.site, index))

    item = await get_item(manager_client, await create_leave_request(phone.client))

    assert [each["distanceM"] for each in item["recentPunches"]] == list(range(2, 12))


async def test_context_holds_nothing_of_another_member(phone, colleague_client, manager_client):
    await phone.record_shift("Mon 09:00", "Mon 17:00")

    item = await get_item(manager_client, await create_leave_request(colleague_client))

    assert (item["recentShifts"], item["recentPunches"]) == ([], [])


async def test_leave_shows_who_else_is_off(
    worker_client, colleague, colleague_client, manager_client
):
    other = await create_leave_request(
        colleague_client, startDate="2027-03-01", endDate="2027-03-08"
    )
    await approve_request(manager_client, other)
    leave = await create_leave_request(worker_client, startDate="2027-03-08")

    assert (await get_item(manager_client, leave))["concurrentLeaves"] == [
        {
            "id": other["id"],
            "memberName": colleague.name,
            "startDate": "2027-03-01",
            "endDate": "2027-03-08",
            "isPending": False,
        }
    ]


async def test_leave_on_other_days_is_not_concurrent(
    worker_client, colleague_client, manager_client
):
    await create_leave_request(colleague_client, startDate="2027-03-01", endDate="2027-03-07")
    leave = await create_leave_request(worker_client, startDate="2027-03-08")

    assert (await get_item(manager_client, leave))["concurrentLeaves"] == []


async def test_rejected_leave_is_not_concurrent(worker_client, colleague_client, manager_client):
    await reject_request(manager_client, await create_leave_request(colleague_client))
    leave = await create_leave_request(worker_client)

    assert (await get_item(manager_client, leave))["concurrentLeaves"] == []


async def test_leave_in_another_organisation_is_not_concurrent(
    worker_client, other_admin_client, manager_client
):
    await create_leave_request(other_admin_client)
    leave = await create_leave_request(worker_client)

    assert (await get_item(manager_client, leave))["concurrentLeaves"] == []


async def test_concurrent_leaves_past_the_third_are_only_counted(
    worker_client, colleague_client, manager_client
):
    for _ in range(5):
        await create_leave_request(colleague_client)

    item = await get_item(manager_client, await create_leave_request(worker_client))

    assert (len(item["concurrentLeaves"]), item["concurrentLeaveCount"]) == (3, 5)
