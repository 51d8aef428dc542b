from shiftmark.punches.erasure import erase_punch_coordinates
from tests.support.database_search import find_tables_containing

FIX = {"lat": 40.41712345, "lon": -3.70354321, "accuracyM": 10}


async def share_location(session, worker):
    worker.share_live_location = True
    await session.commit()


async def test_no_coordinates_are_stored_by_default(phone, session):
    await phone.record_punch("in", "Mon 09:00", fix=FIX)

    assert await find_tables_containing(session, "40.4171") == []
    assert await find_tables_containing(session, "-3.7035") == []


async def test_coordinates_are_stored_while_sharing_is_on(phone, session, worker):
    await share_location(session, worker)

    punch = await phone.record_punch("in", "Mon 09:00", fix=FIX)

    assert (punch["lat"], punch["lon"]) == (FIX["lat"], FIX["lon"])


async def test_erasure_removes_only_the_coordinates(phone, session, worker):
    await share_location(session, worker)
    punch = await phone.record_punch("in", "Mon 09:00", fix=FIX)

    await erase_punch_coordinates(session, member_id=worker.id)
    await session.commit()

    assert (await phone.get_only_shift())["punches"] == [punch | {"lat": None, "lon": None}]


async def test_refusal_does_not_repeat_the_coordinates(phone):
    response = await phone.send_punch("in", "Mon 09:00", fix=FIX | {"lon": 181.70354321})

    assert response.status_code == 422
    assert "70354321" not in response.text
    assert "41712345" not in response.text
