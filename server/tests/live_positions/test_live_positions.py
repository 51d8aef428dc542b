import asyncio

import pytest

from shiftmark.members.queries import lock_member
from shiftmark.shifts.auto_close import auto_close_open_shift
from tests.live_positions.builders import (
    clock_in_with_sharing,
    punch_now,
    send_position,
    set_sharing,
)
from tests.support.clock import advance_time
from tests.support.responses import get_refusal


async def list_positions(client):
    return (await client.get("/live-positions")).raise_for_status().json()["items"]


@pytest.fixture
async def sharing_client(worker_client, site):
    """A worker who is on the clock, is sharing and has sent one position."""
    await clock_in_with_sharing(worker_client, site)
    (await send_position(worker_client)).raise_for_status()
    return worker_client


async def test_manager_sees_only_the_latest_position(sharing_client, manager_client):
    await send_position(sharing_client, lat=41.0, lon=-4.0)

    [position] = await list_positions(manager_client)

    assert (position["memberName"], position["lat"], position["lon"]) == ("Maya Lindqvist", 41, -4)


@pytest.mark.usefixtures("sharing_client")
async def test_another_organisation_sees_no_position(other_admin_client):
    assert await list_positions(other_admin_client) == []


async def test_worker_cannot_list_positions(colleague_client):
    assert (await colleague_client.get("/live-positions")).status_code == 403


async def test_position_is_refused_while_sharing_is_off(worker_client, site):
    await punch_now(worker_client, site, "in")

    assert get_refusal(await send_position(worker_client)) == (409, "not_sharing")


@pytest.mark.parametrize("kind", ["break_start", "out"])
async def test_position_is_refused_once_work_stops(sharing_client, site, kind):
    await punch_now(sharing_client, site, kind)

    assert get_refusal(await send_position(sharing_client)) == (409, "not_working")


async def test_position_is_accepted_again_after_a_break(sharing_client, site):
    await punch_now(sharing_client, site, "break_start")
    await punch_now(sharing_client, site, "break_end")

    assert (await send_position(sharing_client)).status_code == 204


async def test_position_is_refused_24_hours_after_clock_in(sharing_client):
    with advance_time(hours=24):
        response = await send_position(sharing_client)

    assert get_refusal(response) == (409, "not_working")


@pytest.mark.parametrize("kind", ["break_start", "out"])
async def test_position_is_deleted_once_work_stops(sharing_client, manager_client, site, kind):
    await punch_now(sharing_client, site, kind)

    assert await list_positions(manager_client) == []


async def test_deletion_is_published_to_the_managers(sharing_client, services, organisation):
    services.event_publisher.events.clear()

    await sharing_client.delete("/live-position")

    [(channel, event)] = services.event_publisher.events
    assert (channel, event["topic"]) == (f"managers:{organisation.id}", "live_positions")


async def test_turning_sharing_off_deletes_the_position(sharing_client, manager_client):
    await set_sharing(sharing_client, False)

    assert await list_positions(manager_client) == []


@pytest.mark.parametrize("path", ["/live-position", "/me"])
async def test_worker_can_delete_the_position(sharing_client, manager_client, path):
    await sharing_client.delete(path)

    assert await list_positions(manager_client) == []


@pytest.mark.usefixtures("sharing_client")
async def test_removal_deletes_the_position(worker, manager_client):
    await manager_client.delete(f"/members/{worker.id}")

    assert await list_positions(manager_client) == []


async def test_upload_that_waits_for_a_closing_shift_is_refused(session, worker, sharing_client):
    await auto_close_open_shift(session, member=await lock_member(session, worker.id))
    upload = asyncio.create_task(send_position(sharing_client))
    await asyncio.wait([upload], timeout=0.3)

    await session.commit()

    assert get_refusal(await upload) == (409, "not_working")


async def test_uploads_during_a_clock_out_leave_no_position(sharing_client, manager_client, site):
    uploads = [send_position(sharing_client) for _ in range(6)]

    await asyncio.gather(*uploads[:3], punch_now(sharing_client, site, "out"), *uploads[3:])

    assert await list_positions(manager_client) == []


async def test_invalid_coordinates_are_refused_without_being_quoted(sharing_client):
    response = await send_position(sharing_client, lat=91.2345)

    assert response.status_code == 422
    assert "2345" not in response.text
