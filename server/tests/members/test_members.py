import pytest
from sqlalchemy import select

from shiftmark.members.models import MemberStatus
from shiftmark.sites.models import SiteAssignment
from tests.members.builders import patch_member
from tests.support.builders import create_member, create_site
from tests.support.responses import get_invalid_fields, get_refusal, read_json


async def list_names(client, **params):
    return [
        item["name"] for item in read_json(await client.get("/members", params=params))["items"]
    ]


@pytest.mark.usefixtures("worker", "other_admin")
async def test_list_holds_the_own_organisation_by_name(manager_client):
    assert await list_names(manager_client) == ["Daniel Okafor", "Maya Lindqvist"]


@pytest.mark.parametrize("query", ["RUIZ", "nurse@", "X-007"])
async def test_search_matches_name_address_and_number(session, organisation, manager_client, query):
    await create_member(
        session, organisation, name="Ana Ruiz", email="nurse@example.com", employee_number="X-007"
    )

    assert await list_names(manager_client, query=query) == ["Ana Ruiz"]


async def test_search_treats_wildcards_as_text(manager_client):
    assert await list_names(manager_client, query="%") == []


@pytest.mark.parametrize(
    ("params", "expected_names"), [({}, ["Daniel Okafor"]), ({"status": "removed"}, ["Ana Ruiz"])]
)
async def test_removed_members_are_listed_only_on_request(
    session, organisation, manager_client, params, expected_names
):
    await create_member(session, organisation, name="Ana Ruiz", status=MemberStatus.REMOVED)

    assert await list_names(manager_client, **params) == expected_names


async def test_revoked_invitation_is_not_listed_as_a_removed_member(manager_client):
    invitation = read_json(await manager_client.post("/members", json={"email": "jon@example.com"}))

    await manager_client.delete(f"/members/{invitation['id']}")

    assert await list_names(manager_client, status="removed") == []


async def test_null_clears_the_employee_number(manager_client, worker):
    await patch_member(manager_client, worker, employeeNumber="007")

    member = read_json(await patch_member(manager_client, worker, employeeNumber=None))

    assert member["employeeNumber"] is None


@pytest.mark.usefixtures("site")
async def test_site_ids_replace_the_assignments(session, organisation, manager_client, worker):
    clinic = await create_site(session, organisation, name="North Clinic")

    member = read_json(await patch_member(manager_client, worker, siteIds=[str(clinic.id)]))

    assert [site["name"] for site in member["sites"]] == ["North Clinic"]


async def test_assignment_to_an_archived_site_stays(session, organisation, manager_client, worker):
    archived_site = await create_site(session, organisation, archived=True, members=[worker])

    await patch_member(manager_client, worker, siteIds=[])

    assert list(await session.scalars(select(SiteAssignment.site_id))) == [archived_site.id]


async def test_site_of_another_organisation_is_refused(
    session, other_organisation, manager_client, worker
):
    other_site = await create_site(session, other_organisation)

    response = await patch_member(manager_client, worker, siteIds=[str(other_site.id)])

    assert get_invalid_fields(response) == ["siteIds"]


async def test_removed_member_cannot_be_edited(manager_client, worker):
    await manager_client.delete(f"/members/{worker.id}")

    response = await patch_member(manager_client, worker, name="Ana")

    assert get_refusal(response) == (409, "member_removed")


async def test_removed_member_loses_access(manager_client, worker, worker_client):
    await manager_client.delete(f"/members/{worker.id}")

    assert get_refusal(await worker_client.get("/clock")) == (403, "not_a_member")
