import asyncio

import pytest

from tests.corrections.builders import (
    NOW,
    build_times,
    create_correction,
    send_correction,
    send_decision,
)
from tests.period_lock.builders import lock_period, send_period_lock
from tests.support.clock import freeze_time
from tests.support.responses import get_refusal


@pytest.fixture
async def locked_shift(phone, manager_client):
    shift = await phone.record_shift("Mon 09:00", "Mon 17:00")
    await lock_period(manager_client, "2027-03-01")
    return shift


@pytest.mark.usefixtures("locked_shift")
async def test_late_clock_in_is_refused(phone):
    response = await phone.send_punch("in", "Mon 23:59", sent_at=NOW)

    assert get_refusal(response) == (409, "period_locked")


@pytest.mark.usefixtures("locked_shift")
async def test_late_clock_in_on_the_next_day_is_recorded(phone):
    assert (await phone.send_punch("in", "Tue 00:00", sent_at=NOW)).status_code == 200


@pytest.mark.parametrize(
    "fields",
    [
        build_times("Mon 09:00", "Mon 18:00"),
        build_times("Tue 09:00", "Tue 17:00"),
        {"void": True},
        {"shiftId": None, **build_times("Mon 18:00", "Mon 20:00")},
    ],
    ids=["edit", "move out", "void", "add"],
)
async def test_correction_is_not_applied(manager_client, locked_shift, fields):
    target = {key: locked_shift[key] for key in ("memberId", "siteId")}

    response = await send_correction(
        manager_client, **target, **{"shiftId": locked_shift["id"]} | fields
    )

    assert get_refusal(response) == (409, "period_locked")


@pytest.mark.usefixtures("locked_shift")
async def test_shift_cannot_be_moved_into_the_period(phone, manager_client):
    shift = await phone.record_shift("Tue 00:30", "Tue 06:00")

    response = await send_correction(
        manager_client,
        memberId=shift["memberId"],
        shiftId=shift["id"],
        **build_times("Mon 23:30", "Tue 06:00"),
    )

    assert get_refusal(response) == (409, "period_locked")


async def test_requested_correction_is_applied_only_after_an_unlock(
    phone, manager_client, locked_shift
):
    times = build_times("Mon 09:00", "Mon 18:00")
    correction = await create_correction(phone.client, shiftId=locked_shift["id"], **times)

    response_while_locked = await send_decision(manager_client, correction["id"])
    await send_period_lock(manager_client, None, reason="Missed overtime")
    await send_decision(manager_client, correction["id"])

    assert get_refusal(response_while_locked) == (409, "period_locked")
    assert (await phone.get_only_shift())["netMin"] == 540


async def test_of_a_lock_and_a_late_clock_in_at_once_one_is_refused(phone, manager_client):
    with freeze_time(NOW):
        responses = await asyncio.gather(
            phone.client.post("/punches", json=phone.build_punch("in", "Mon 09:00", sent_at=NOW)),
            manager_client.put("/period-lock", json={"lockedThrough": "2027-03-01"}),
        )

    assert [response.status_code for response in responses] in ([200, 409], [409, 204])
