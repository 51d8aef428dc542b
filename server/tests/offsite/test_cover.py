"""The organisation is in Europe/Madrid: UTC+1 in winter and UTC+2 in summer."""

from datetime import datetime

import pytest

from shiftmark.offsite.cover import find_offsite_cover
from tests.requests.builders import approve_request, create_offsite_request, reject_request

MORNING_WINDOW = {"date": "2027-03-08", "fromTime": "09:00", "toTime": "13:00"}


async def is_covered(session, member, at):
    cover_id = await find_offsite_cover(
        session, member_id=member.id, at=datetime.fromisoformat(at), time_zone="Europe/Madrid"
    )
    return cover_id is not None


@pytest.fixture
def approve_window(worker_client, manager_client):
    async def approve(**window):
        await approve_request(manager_client, await create_offsite_request(worker_client, **window))

    return approve


@pytest.mark.parametrize(
    ("at", "expected"),
    [
        ("2027-03-08T07:59:59Z", False),
        ("2027-03-08T08:00:00Z", True),
        ("2027-03-08T12:00:59Z", True),
        ("2027-03-08T12:01:00Z", False),
        ("2027-03-09T10:00:00Z", False),
    ],
)
async def test_window_runs_from_the_start_through_the_whole_last_minute(
    session, worker, approve_window, at, expected
):
    await approve_window(**MORNING_WINDOW)

    assert await is_covered(session, worker, at) is expected


async def test_window_is_on_the_organisations_date(session, worker, approve_window):
    await approve_window(date="2027-03-08", fromTime="00:00", toTime="01:00")

    assert await is_covered(session, worker, "2027-03-07T23:30:00Z")


async def test_window_includes_the_repeated_hour_of_a_clock_change(session, worker, approve_window):
    await approve_window(date="2026-10-25", fromTime="01:00", toTime="02:30")

    assert await is_covered(session, worker, "2026-10-25T02:15:00+01:00")


async def test_pending_request_covers_nothing(session, worker, worker_client):
    await create_offsite_request(worker_client, **MORNING_WINDOW)

    assert not await is_covered(session, worker, "2027-03-08T10:00:00Z")


async def test_rejected_request_covers_nothing(session, worker, worker_client, manager_client):
    offsite = await create_offsite_request(worker_client, **MORNING_WINDOW)
    await reject_request(manager_client, offsite)

    assert not await is_covered(session, worker, "2027-03-08T10:00:00Z")


async def test_request_does_not_cover_a_colleague(session, colleague, approve_window):
    await approve_window(**MORNING_WINDOW)

    assert not await is_covered(session, colleague, "2027-03-08T10:00:00Z")
