import pytest

from tests.corrections.builders import build_times, create_correction
from tests.period_lock.builders import lock_period, send_period_lock
from tests.support.responses import get_invalid_fields, get_refusal, read_json


async def list_unresolved(client, through, **params):
    params["through"] = through
    return read_json(await client.get("/period-lock/unresolved", params=params))


async def test_lock_covers_shifts_that_start_on_or_before_its_date(phone, manager_client):
    await phone.record_shift("Mon 22:00", "Tue 00:00")
    await phone.record_shift("Tue 00:00", "Tue 06:00")

    await lock_period(manager_client, "2027-03-01")

    assert [shift["locked"] for shift in (await phone.get_timesheet())["items"]] == [False, True]


@pytest.mark.parametrize(("now", "expected"), [("Mon 23:59", 422), ("Tue 00:00", 204)])
async def test_lock_date_must_be_past_in_the_organisation(manager_client, now, expected):
    assert (await send_period_lock(manager_client, "2027-03-01", now=now)).status_code == expected


async def test_worker_cannot_lock(worker_client):
    assert (await send_period_lock(worker_client, "2027-03-01")).status_code == 403


async def test_open_shift_prevents_the_lock(phone, manager_client):
    await phone.record_punch("in", "Mon 22:00")

    response = await send_period_lock(manager_client, "2027-03-01", now="Tue 05:00")

    assert get_refusal(response) == (409, "unresolved_shifts")


async def test_flagged_shift_prevents_the_lock(phone, manager_client):
    await phone.record_shift("Mon 09:00", "Mon 17:00", mocked=True)

    response = await send_period_lock(manager_client, "2027-03-01")

    assert get_refusal(response) == (409, "unresolved_shifts")


async def test_pending_move_out_of_the_period_prevents_the_lock(phone, manager_client):
    shift = await phone.record_shift("Mon 09:00", "Mon 17:00")
    times = build_times("Tue 09:00", "Tue 17:00")
    await create_correction(phone.client, shiftId=shift["id"], **times)

    response = await send_period_lock(manager_client, "2027-03-01")

    assert get_refusal(response) == (409, "unresolved_shifts")


async def test_unresolved_shift_after_the_date_does_not_prevent_the_lock(phone, manager_client):
    await phone.record_punch("in", "Tue 00:00", mocked=True)

    assert (await send_period_lock(manager_client, "2027-03-01")).status_code == 204


async def test_shift_of_another_organisation_is_not_unresolved(phone, other_admin_client):
    await phone.record_punch("in", "Mon 09:00", mocked=True)

    assert (await list_unresolved(other_admin_client, "2027-03-07"))["totalCount"] == 0


async def test_unresolved_items_are_paged_oldest_first(phone, manager_client, site):
    await phone.record_shift("Mon 09:00", "Mon 17:00", mocked=True)
    times = build_times("Tue 09:00", "Tue 17:00")
    await create_correction(phone.client, siteId=str(site.id), **times)
    await phone.record_shift("Wed 09:00", "Wed 17:00")
    await phone.record_punch("in", "Thu 09:00", mocked=True)

    first = await list_unresolved(manager_client, "2027-03-07", limit=2)
    last = await list_unresolved(manager_client, "2027-03-07", cursor=first["nextCursor"])

    assert first["totalCount"] == 3
    assert [item["type"] for item in first["items"] + last["items"]] == [
        "flagged_shift",
        "pending_correction",
        "open_shift",
    ]


@pytest.mark.parametrize("locked_through", [None, "2027-03-06"])
async def test_unlocking_needs_a_reason(manager_client, locked_through):
    await lock_period(manager_client, "2027-03-07")

    response = await send_period_lock(manager_client, locked_through, reason=" ")

    assert get_invalid_fields(response) == ["reason"]


async def test_lock_and_unlock_are_recorded(manager_client, admin_client):
    await send_period_lock(manager_client, "2027-03-01", now="Tue 09:00")
    await send_period_lock(admin_client, None, now="Wed 09:00", reason="Missed overtime")

    changes = read_json(await manager_client.get("/period-lock/changes"))["items"]

    assert [(change["authorName"], change["isUnlock"], change["reason"]) for change in changes] == [
        ("Elena Navarro", True, "Missed overtime"),
        ("Daniel Okafor", False, None),
    ]


async def test_repeated_lock_is_recorded_once(manager_client):
    await lock_period(manager_client, "2027-03-01")
    await lock_period(manager_client, "2027-03-01")

    assert len(read_json(await manager_client.get("/period-lock/changes"))["items"]) == 1
