"""Corrections that a manager applies at once."""

from functools import partial
from uuid import uuid4

import pytest

from tests.corrections.builders import build_times, create_correction, send_correction
from tests.members.builders import invite_member
from tests.notifications.builders import list_notification_kinds
from tests.support.responses import get_refusal, read_json


@pytest.fixture
def correct_as_manager(manager_client, worker):
    return partial(send_correction, manager_client, memberId=str(worker.id))


@pytest.fixture
def add_shift(correct_as_manager, site):
    async def add(start_at, end_at, **fields):
        times = build_times(start_at, end_at)
        return await correct_as_manager(siteId=str(site.id), **times, **fields)

    return add


async def test_correction_is_applied_at_once(phone, shift, correct_as_manager):
    times = build_times("Mon 09:00", "Mon 18:00")

    response = await correct_as_manager(
        shiftId=shift["id"], paidBreakMin=15, unpaidBreakMin=45, **times
    )

    assert read_json(response)["status"] == "approved"
    assert (await phone.get_timesheet())["netMin"] == 495


async def test_worker_is_notified_of_each_action(
    session, worker, shift, correct_as_manager, add_shift
):
    await add_shift("Tue 09:00", "Tue 17:00")
    await correct_as_manager(shiftId=shift["id"], **build_times("Mon 09:00", "Mon 18:00"))
    await correct_as_manager(shiftId=shift["id"], void=True)

    kinds = await list_notification_kinds(session, worker)

    assert sorted(kinds) == ["shift_added", "shift_corrected", "shift_voided"]


async def test_corrected_start_moves_the_shift_to_its_new_week(phone, shift, correct_as_manager):
    await correct_as_manager(shiftId=shift["id"], **build_times("2027-02-28 22:00", "Mon 06:00"))

    weeks = [await phone.get_timesheet(week) for week in ("2027-02-22", "2027-03-01")]

    assert [week["netMin"] for week in weeks] == [480, 0]


async def test_second_correction_starts_from_the_values_of_the_first(
    phone, shift, correct_as_manager
):
    for now, end_at in [("Tue 09:00", "Mon 18:00"), ("Wed 09:00", "Mon 19:00")]:
        await correct_as_manager(now=now, shiftId=shift["id"], **build_times("Mon 09:00", end_at))

    first, second = (await phone.get_only_shift())["corrections"]

    assert second["before"] == first["after"]


async def test_correction_closes_an_open_shift(phone, correct_as_manager):
    punch = await phone.record_punch("in", "Mon 09:00")

    await correct_as_manager(
        now="Mon 18:00", shiftId=punch["shiftId"], **build_times("Mon 09:00", "Mon 17:00")
    )

    assert (await phone.get_only_shift())["state"] == "closed"


async def test_correction_accepts_unreviewed_punches(phone, correct_as_manager):
    punch = await phone.record_punch("in", "Mon 09:00", mocked=True)

    await correct_as_manager(
        now="Mon 18:00", shiftId=punch["shiftId"], **build_times("Mon 09:00", "Mon 17:00")
    )

    shift = await phone.get_only_shift()
    assert [punch["reviewStatus"] for punch in shift["punches"]] == ["accepted"]
    assert shift["flagged"] is False


async def test_added_shift_is_accepted_and_not_verified(phone, add_shift):
    await add_shift("Tue 09:00", "Tue 17:00")

    assert (await phone.get_only_shift())["reviewStatus"] == "accepted"


async def test_voided_shift_leaves_the_timesheet(phone, shift, correct_as_manager):
    await correct_as_manager(shiftId=shift["id"], void=True)

    timesheet = await phone.get_timesheet()
    assert (timesheet["items"], timesheet["netMin"]) == ([], 0)


async def test_voided_shift_keeps_its_punches(phone, shift, correct_as_manager):
    await correct_as_manager(shiftId=shift["id"], void=True)

    assert len((await phone.get_shift(shift["id"]))["punches"]) == 2


async def test_voided_shift_cannot_be_corrected(shift, correct_as_manager):
    await correct_as_manager(shiftId=shift["id"], void=True)

    response = await correct_as_manager(shiftId=shift["id"], void=True)

    assert get_refusal(response) == (409, "shift_voided")


async def test_voided_shift_does_not_overlap(shift, correct_as_manager, add_shift):
    await correct_as_manager(shiftId=shift["id"], void=True)

    assert (await add_shift("Mon 10:00", "Mon 12:00")).status_code == 201


@pytest.mark.usefixtures("shift")
@pytest.mark.parametrize(
    ("start_at", "end_at"),
    [("Mon 08:00", "Mon 09:01"), ("Mon 16:59", "Mon 18:00"), ("Mon 08:00", "Mon 18:00")],
)
async def test_overlapping_shift_is_refused(add_shift, start_at, end_at):
    assert get_refusal(await add_shift(start_at, end_at)) == (409, "shift_overlap")


async def test_shift_may_start_in_the_minute_in_which_another_ends(phone, add_shift):
    await phone.record_shift("Mon 09:00", "Mon 12:00:40")

    await add_shift("Mon 12:00", "Mon 15:00")

    assert (await phone.get_timesheet())["netMin"] == 360


async def test_shift_after_the_start_of_an_open_shift_overlaps_it(phone, add_shift):
    await phone.record_punch("in", "Mon 09:00")

    response = await add_shift("Mon 10:00", "Mon 11:00", now="Mon 12:00")

    assert get_refusal(response) == (409, "shift_overlap")


async def test_late_clock_in_inside_an_added_shift_is_refused(phone, add_shift):
    await add_shift("Mon 09:00", "Mon 17:00", now="Tue 08:00")

    response = await phone.send_punch("in", "Mon 09:00:20", sent_at="Tue 09:00")

    assert get_refusal(response) == (409, "out_of_order")


async def test_late_shift_before_an_added_shift_is_recorded(phone, add_shift):
    await add_shift("Tue 08:00", "Tue 12:00", now="Wed 08:00")

    await phone.record_punch("in", "Mon 09:00", sent_at="Wed 09:00")
    await phone.record_punch("out", "Mon 17:00", sent_at="Wed 09:00")

    assert (await phone.get_timesheet())["netMin"] == 720


async def test_late_shift_that_runs_into_an_added_shift_is_auto_closed(phone, add_shift):
    await add_shift("Mon 10:00", "Mon 12:00", now="Mon 13:00")
    punch = await phone.record_punch("in", "Mon 09:00", sent_at="Mon 18:00")

    response = await phone.send_punch("out", "Mon 17:00", sent_at="Mon 18:00")

    assert get_refusal(response) == (409, "out_of_order")
    assert (await phone.get_shift(punch["shiftId"]))["autoClosed"] is True


async def test_repeated_local_id_adds_one_shift(add_shift):
    local_id = str(uuid4())

    first, second = [await add_shift("Mon 09:00", "Mon 17:00", localId=local_id) for _ in range(2)]

    assert read_json(first) == read_json(second)


async def test_only_manager_corrects_their_own_time(manager_client, site):
    times = build_times("Mon 09:00", "Mon 17:00")

    correction = await create_correction(manager_client, siteId=str(site.id), **times)

    assert (correction["status"], correction["selfCorrected"]) == ("approved", True)


@pytest.mark.usefixtures("admin")
async def test_one_of_two_managers_can_only_request(manager_client, manager, site):
    times = build_times("Mon 09:00", "Mon 17:00")

    correction = await create_correction(
        manager_client, memberId=str(manager.id), siteId=str(site.id), **times
    )

    assert (correction["status"], correction["selfCorrected"]) == ("pending", False)


async def test_manager_with_a_pending_deletion_is_no_second_manager(
    admin_client, manager_client, site
):
    await manager_client.delete("/me")

    times = build_times("Mon 09:00", "Mon 17:00")
    correction = await create_correction(admin_client, siteId=str(site.id), **times)

    assert correction["selfCorrected"] is True


async def test_shift_of_a_member_who_is_invited_again_can_be_corrected(
    manager_client, worker, shift, correct_as_manager
):
    await manager_client.delete(f"/members/{worker.id}")
    await invite_member(manager_client, worker.email)

    response = await correct_as_manager(shiftId=shift["id"], void=True)

    assert read_json(response)["status"] == "approved"
