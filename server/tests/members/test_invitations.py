from shiftmark.members.invitations import invite_members
from shiftmark.members.schemas import Invitee
from tests.members.builders import invite_member, post_acceptance, post_invitation
from tests.support.responses import get_refusal, read_json


async def test_invitee_is_no_member_before_accepting(manager_client, non_member, non_member_client):
    await invite_member(manager_client, non_member.email)

    me = read_json(await non_member_client.get("/me"))

    assert me["member"] is None
    assert [item["organisationName"] for item in me["invitations"]] == ["Brightway Services"]


async def test_invitee_joins_under_their_own_name(manager_client, non_member, non_member_client):
    invitation = await invite_member(manager_client, non_member.email.upper(), name="A. Ruiz")

    await post_acceptance(non_member_client, invitation, name="Ana Ruiz")

    member = read_json(await non_member_client.get("/me"))["member"]
    assert (member["name"], member["role"], member["status"]) == ("Ana Ruiz", "worker", "active")


async def test_invitation_to_another_address_cannot_be_accepted(manager_client, non_member_client):
    invitation = await invite_member(manager_client, "other@example.com")

    assert (await post_acceptance(non_member_client, invitation)).status_code == 404


async def test_revoked_invitation_cannot_be_accepted(manager_client, non_member, non_member_client):
    invitation = await invite_member(manager_client, non_member.email)
    await manager_client.delete(f"/members/{invitation['id']}")

    assert (await post_acceptance(non_member_client, invitation)).status_code == 404


async def test_member_cannot_join_a_second_organisation(other_admin_client, worker, worker_client):
    invitation = await invite_member(other_admin_client, worker.email)

    response = await post_acceptance(worker_client, invitation)

    assert get_refusal(response) == (409, "already_in_organisation")


async def test_active_member_cannot_be_invited(manager_client, admin):
    response = await post_invitation(manager_client, admin.email)

    assert get_refusal(response) == (409, "duplicate_member")


async def test_address_cannot_be_invited_twice(manager_client):
    await invite_member(manager_client)

    assert get_refusal(await post_invitation(manager_client)) == (409, "duplicate_member")


async def test_only_an_admin_invites_managers(manager_client):
    response = await post_invitation(manager_client, role="manager")

    assert get_refusal(response) == (403, "admin_required")


async def test_returning_member_keeps_their_record_but_not_their_role(admin_client, manager):
    await admin_client.delete(f"/members/{manager.id}")

    member = await invite_member(admin_client, manager.email)

    assert (member["id"], member["name"], member["role"]) == (
        str(manager.id),
        manager.name,
        "worker",
    )


async def test_resent_invitation_is_listed_first(
    manager_client, other_admin_client, non_member, non_member_client
):
    invitation = await invite_member(manager_client, non_member.email)
    await invite_member(other_admin_client, non_member.email)

    await manager_client.post(f"/invitations/{invitation['id']}/resend")

    assert read_json(await non_member_client.get("/me"))["invitations"][0]["id"] == invitation["id"]


async def test_invitation_can_assign_sites(manager_client, site):
    member = await invite_member(manager_client, siteIds=[str(site.id)])

    assert member["sites"] == [{"id": str(site.id), "name": site.name}]


async def test_bulk_invitation_takes_two_statements(session, manager, record_statements):
    invitees = [
        Invitee(email=f"person{index}@example.com", employee_number="7" if index % 2 else None)
        for index in range(500)
    ]

    with record_statements() as statements:
        await invite_members(session, manager=manager, invitees=invitees)

    assert len(statements) == 2
