import asyncio
from datetime import timedelta
from uuid import UUID, uuid4

import pytest
from sqlalchemy import update
from sqlalchemy.exc import IntegrityError

from shiftmark.members.queries import lock_member
from shiftmark.punches.models import Punch
from shiftmark.shifts.models import Shift
from tests.support.clock import format_time, freeze_time
from tests.support.locks import wait_for_blocked_statement
from tests.support.responses import read_json


async def send_at_once(phone, bodies, now):
    with freeze_time(now):
        return await asyncio.gather(*(phone.client.post("/punches", json=body) for body in bodies))


async def test_one_local_id_sent_at_once_stores_one_punch_and_gives_one_answer(phone):
    responses = await send_at_once(phone, [phone.build_punch("in", "Mon 09:00")] * 5, "Mon 09:00")

    assert {(response.status_code, response.text) for response in responses} == {
        (200, responses[0].text)
    }
    assert len((await phone.get_only_shift())["punches"]) == 1


async def test_repeat_with_other_values_returns_the_stored_punch(phone):
    punch = await phone.record_punch("in", "Mon 09:00")

    repeat = await phone.record_punch("out", "Mon 10:00", localId=punch["localId"], mocked=True)

    assert repeat == punch


async def test_repeat_from_an_earlier_shift_changes_nothing(phone):
    monday = await phone.record_shift("Mon 09:00", "Mon 17:00")
    await phone.record_punch("in", "Tue 09:00")
    timesheet = await phone.get_timesheet()

    response = await phone.send_punch(
        "out", "Mon 17:00", sent_at="Tue 10:00", localId=monday["punchLocalIds"][-1]
    )

    assert read_json(response)["shift"] == monday
    assert await phone.get_timesheet() == timesheet


async def test_two_clock_ins_at_once_then_a_clock_out_leave_one_closed_shift(phone):
    bodies = [phone.build_punch("in", "Mon 09:00") for _ in range(2)]

    responses = await send_at_once(phone, bodies, "Mon 09:00")
    await phone.record_punch("out", "Mon 17:00")

    assert sorted(response.status_code for response in responses) == [200, 409]
    assert (await phone.get_only_shift())["netMin"] == 480


async def test_of_several_clock_outs_at_once_one_is_stored(phone):
    await phone.record_punch("in", "Mon 09:00")
    bodies = [phone.build_punch("out", "Mon 17:00") for _ in range(4)]

    responses = await send_at_once(phone, bodies, "Mon 17:00")

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]


async def test_database_refuses_two_open_shifts_of_one_member(phone, session):
    monday = await phone.record_shift("Mon 09:00", "Mon 17:00")
    await phone.record_punch("in", "Tue 09:00")

    with pytest.raises(IntegrityError, match="uq_shifts_open_member"):
        await session.execute(
            update(Shift).filter_by(id=UUID(monday["id"])).values(state="on_break", end_at=None)
        )


async def test_database_refuses_two_punches_with_one_local_id(phone, session):
    await phone.record_shift("Mon 09:00", "Mon 17:00")

    with pytest.raises(IntegrityError, match="uq_punches_member_id_local_id"):
        await session.execute(update(Punch).values(local_id=uuid4()))


async def test_shift_read_during_punches_agrees_with_its_punches(phone):
    shift_id = (await phone.record_punch("in", "Mon 09:00"))["shiftId"]

    async def toggle_breaks():
        for kind in ["break_start", "break_end"] * 15:
            await phone.record_punch(kind, "Mon 10:00")

    shifts = []
    async with asyncio.TaskGroup() as task_group:
        punching = task_group.create_task(toggle_breaks())
        while not punching.done():
            shifts += [*(await phone.get_timesheet())["items"], await phone.get_shift(shift_id)]

    # An even number of punches ends with the start of a break.
    assert {(shift["state"], len(shift["punchLocalIds"]) % 2) for shift in shifts} <= {
        ("open", 1),
        ("on_break", 0),
    }


async def test_wait_for_the_lock_does_not_move_the_punch(phone, session, worker):
    body = phone.build_punch("in", "Mon 09:00")
    await lock_member(session, worker.id)

    with freeze_time("Mon 09:00") as clock:
        request = asyncio.create_task(phone.client.post("/punches", json=body))
        await wait_for_blocked_statement(session)
        clock.shift(timedelta(minutes=2))
        await session.commit()
        punch = read_json(await request)["punch"]

    assert punch["at"] == format_time("Mon 09:00")
