import pytest

from shiftmark.members.models import MemberStatus
from tests.live_positions.builders import clock_in_with_sharing, punch_now, send_position
from tests.members.builders import invite_member
from tests.requests.builders import approve_request, create_leave_request
from tests.support.builders import create_member, create_site
from tests.support.clock import freeze_time

LEAVE_DATES = {"startDate": "2027-03-08", "endDate": "2027-03-12"}


async def list_rows(client, **params):
    return (await client.get("/team", params=params)).raise_for_status().json()["items"]


async def list_names(client, **params):
    return [row["name"] for row in await list_rows(client, **params)]


async def get_worker_row(client):
    [row] = await list_rows(client, query="Maya")
    return row


async def get_counts(client, **params):
    return (await client.get("/team/counts", params=params)).raise_for_status().json()


@pytest.mark.parametrize(
    ("punch_kinds", "expected"),
    [
        ([], "off"),
        (["in"], "on_clock"),
        (["in", "break_start"], "on_break"),
        (["in", "out"], "off"),
        (["in", "out", "in"], "on_clock"),
    ],
)
async def test_presence_follows_the_punches(
    worker_client, manager_client, site, punch_kinds, expected
):
    for kind in punch_kinds:
        await punch_now(worker_client, site, kind)

    assert (await get_worker_row(manager_client))["presence"] == expected


async def test_working_member_has_the_site_and_start_of_the_shift(
    worker_client, manager_client, site
):
    with freeze_time("2027-03-08T08:00Z"):
        await punch_now(worker_client, site, "in")
        row = await get_worker_row(manager_client)

    assert (row["shiftSiteName"], row["shiftStartAt"]) == (site.name, "2027-03-08T08:00:00Z")


@pytest.mark.parametrize(
    ("local_time", "expected"),
    [
        ("2027-03-07T23:30", "off"),
        ("2027-03-08T00:30", "on_leave"),
        ("2027-03-12T23:30", "on_leave"),
        ("2027-03-13T00:30", "off"),
    ],
)
async def test_leave_covers_its_days_in_the_organisations_time_zone(
    worker_client, manager_client, local_time, expected
):
    await approve_request(manager_client, await create_leave_request(worker_client, **LEAVE_DATES))

    with freeze_time(local_time):
        assert (await get_worker_row(manager_client))["presence"] == expected


async def test_pending_leave_does_not_count(worker_client, manager_client):
    await create_leave_request(worker_client, **LEAVE_DATES)

    with freeze_time("2027-03-09T12:00"):
        assert (await get_worker_row(manager_client))["presence"] == "off"


async def test_member_who_works_during_leave_is_on_the_clock(worker_client, manager_client, site):
    await approve_request(manager_client, await create_leave_request(worker_client, **LEAVE_DATES))

    with freeze_time("2027-03-09T12:00"):
        await punch_now(worker_client, site, "in")

        assert (await get_worker_row(manager_client))["presence"] == "on_clock"


@pytest.mark.usefixtures("other_admin")
async def test_board_lists_the_organisations_active_and_invited_members_by_name(
    session, organisation, manager_client
):
    await create_member(session, organisation, name="Ana", status=MemberStatus.INVITED)
    await create_member(session, organisation, name="Ben", status=MemberStatus.REMOVED)

    rows = await list_rows(manager_client)

    assert [(row["name"], row["presence"]) for row in rows] == [
        ("Ana", "invited"),
        ("Daniel Okafor", "off"),
    ]


@pytest.mark.usefixtures("worker", "colleague")
async def test_cursor_continues_after_the_last_name(manager_client):
    cursor = (await manager_client.get("/team", params={"limit": 2})).json()["nextCursor"]

    assert await list_names(manager_client, cursor=cursor) == ["Tomas Novak"]


@pytest.mark.parametrize("query", ["ruiz", "ANA@", "N-007"])
async def test_search_matches_name_address_or_employee_number(
    session, organisation, manager_client, query
):
    columns = {"name": "Ana Ruiz", "email": "ana@example.com", "employee_number": "N-007"}
    await create_member(session, organisation, **columns)

    assert await list_names(manager_client, query=query) == ["Ana Ruiz"]


async def test_presence_filter_keeps_matching_members(worker_client, manager_client, site):
    await punch_now(worker_client, site, "in")

    assert await list_names(manager_client, presence="on_clock") == ["Maya Lindqvist"]


async def test_site_filter_keeps_assigned_members(manager_client, site):
    assert await list_names(manager_client, siteId=str(site.id)) == ["Maya Lindqvist"]


async def test_site_filter_lists_a_working_member_only_where_they_work(
    session, organisation, worker, worker_client, manager_client, site
):
    clinic = await create_site(session, organisation, members=[worker])

    await punch_now(worker_client, clinic, "in")

    assert await list_names(manager_client, siteId=str(clinic.id)) == ["Maya Lindqvist"]
    assert await list_names(manager_client, siteId=str(site.id)) == []


@pytest.mark.usefixtures("colleague", "other_admin")
async def test_counts_cover_the_whole_organisation(
    session, organisation, worker_client, manager_client, site
):
    await create_member(session, organisation, status=MemberStatus.INVITED)
    await clock_in_with_sharing(worker_client, site)
    await send_position(worker_client)

    assert await get_counts(manager_client) == {
        "onClock": 1,
        "onBreak": 0,
        "onLeave": 0,
        "off": 2,
        "invited": 1,
        "sharing": 1,
    }


@pytest.mark.usefixtures("colleague")
async def test_counts_follow_the_site_filter(manager_client, site):
    assert (await get_counts(manager_client, siteId=str(site.id)))["off"] == 1


async def test_page_takes_two_statements_whatever_its_length(
    worker_client, manager_client, site, record_statements
):
    await punch_now(worker_client, site, "in")

    with record_statements() as statements:
        await list_rows(manager_client)

    assert len(statements) == 2


@pytest.mark.parametrize("path", ["/team", "/team/counts"])
async def test_worker_cannot_see_the_board(worker_client, path):
    assert (await worker_client.get(path)).status_code == 403


async def test_returning_member_has_the_time_of_the_latest_invitation(manager_client, worker):
    await manager_client.delete(f"/members/{worker.id}")

    with freeze_time("2027-03-08T08:00Z"):
        await invite_member(manager_client, worker.email)

    assert (await get_worker_row(manager_client))["invitedAt"] == "2027-03-08T08:00:00Z"


@pytest.mark.parametrize(("archived", "expected"), [(False, True), (True, False)])
async def test_member_has_a_site_unless_it_is_archived(
    session, organisation, worker, manager_client, archived, expected
):
    await create_site(session, organisation, members=[worker], archived=archived)

    assert (await get_worker_row(manager_client))["hasSite"] is expected


@pytest.mark.usefixtures("worker")
async def test_unassigned_member_has_no_site(session, organisation, manager, manager_client):
    await create_site(session, organisation, members=[manager])

    assert (await get_worker_row(manager_client))["hasSite"] is False
