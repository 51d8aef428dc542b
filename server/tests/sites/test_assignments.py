from shiftmark.members.models import MemberStatus
from tests.support.builders import create_member, create_site


async def replace_members(client, site, members):
    member_ids = [str(member.id) for member in members]
    return await client.patch(f"/sites/{site.id}", json={"memberIds": member_ids})


async def get_member_ids(client, site):
    return (await client.get(f"/sites/{site.id}")).json()["memberIds"]


async def test_member_ids_replace_the_assigned_members(manager_client, site, colleague):
    await replace_members(manager_client, site, [colleague])

    assert await get_member_ids(manager_client, site) == [str(colleague.id)]


async def test_invited_member_can_be_assigned(session, organisation, manager_client, site):
    invitee = await create_member(session, organisation, status=MemberStatus.INVITED)

    await replace_members(manager_client, site, [invitee])

    assert await get_member_ids(manager_client, site) == [str(invitee.id)]


async def test_removed_member_is_not_assigned(session, organisation, manager_client, site):
    removed_member = await create_member(session, organisation, status=MemberStatus.REMOVED)

    await replace_members(manager_client, site, [removed_member])

    assert await get_member_ids(manager_client, site) == []


async def test_member_of_another_organisation_is_refused(manager_client, site, worker, other_admin):
    response = await replace_members(manager_client, site, [other_admin])

    assert response.status_code == 404
    assert await get_member_ids(manager_client, site) == [str(worker.id)]


async def test_assigning_twice_stores_one_assignment(session, organisation, manager_client, worker):
    site = await create_site(session, organisation)

    await manager_client.put(f"/sites/{site.id}/members/{worker.id}")
    await manager_client.put(f"/sites/{site.id}/members/{worker.id}")

    assert await get_member_ids(manager_client, site) == [str(worker.id)]


async def test_unassigning_keeps_other_members(
    session, organisation, manager_client, worker, colleague
):
    site = await create_site(session, organisation, members=[worker, colleague])

    await manager_client.delete(f"/sites/{site.id}/members/{worker.id}")

    assert await get_member_ids(manager_client, site) == [str(colleague.id)]


async def test_list_filtered_by_member_counts_all_members_of_each_site(
    session, organisation, manager_client, worker, colleague
):
    await create_site(session, organisation, name="Shared", members=[worker, colleague])
    await create_site(session, organisation, name="Other", members=[colleague])

    response = await manager_client.get("/sites", params={"memberId": str(worker.id)})

    sites = response.json()["items"]
    assert [(site["name"], site["memberCount"]) for site in sites] == [("Shared", 2)]
