from datetime import timedelta

import pytest

from tests.members.builders import invite_member, patch_member, post_acceptance
from tests.notifications.builders import list_notifications
from tests.support.responses import get_refusal, read_json


@pytest.fixture
async def returning_client(worker, worker_client, create_client, frozen_clock):
    """The worker, signed in again after asking for deletion on 1 March."""
    await worker_client.delete("/me")
    return await create_client(worker)


async def test_deletion_signs_out_every_device(worker, worker_client, create_client):
    tablet_client = await create_client(worker)

    response = await worker_client.delete("/me")

    assert (response.status_code, (await tablet_client.get("/me")).status_code) == (202, 401)


async def test_managers_are_notified(worker_client, manager, services):
    await worker_client.delete("/me")

    assert [push.member_id for push in services.push_sender.pushes] == [manager.id]


async def test_managers_of_a_past_organisation_are_notified(
    worker, worker_client, manager, manager_client, services
):
    await manager_client.delete(f"/members/{worker.id}")

    await worker_client.delete("/me")

    assert [push.member_id for push in services.push_sender.pushes] == [manager.id]


async def test_purge_is_due_after_28_days(returning_client):
    assert read_json(await returning_client.get("/me"))["purgeAt"] == "2027-03-29T08:00:00Z"


@pytest.mark.usefixtures("returning_client")
async def test_manager_sees_the_purge_time(manager_client, worker):
    member = read_json(await manager_client.get(f"/members/{worker.id}"))

    assert member["purgeAt"] == "2027-03-29T08:00:00Z"


async def test_repeated_request_does_not_postpone_the_purge(returning_client, frozen_clock):
    frozen_clock.shift(timedelta(days=10))

    assert read_json(await returning_client.delete("/me"))["purgeAt"] == "2027-03-29T08:00:00Z"


async def test_pending_deletion_blocks_member_routes(returning_client):
    assert get_refusal(await returning_client.get("/clock")) == (403, "deletion_pending")


async def test_cancelling_restores_access(returning_client):
    await returning_client.delete("/me/deletion")

    assert (await returning_client.get("/clock")).status_code == 200


async def test_cancelling_retracts_the_notification_of_managers(manager_client, returning_client):
    await returning_client.delete("/me/deletion")

    assert await list_notifications(manager_client) == []


async def test_cancelling_does_not_undo_a_removal(returning_client, manager_client, worker):
    await manager_client.delete(f"/members/{worker.id}")

    assert read_json(await returning_client.delete("/me/deletion"))["member"] is None


async def test_deleting_the_only_member_revokes_invitations(
    admin_client, non_member, non_member_client
):
    invitation = await invite_member(admin_client, non_member.email)

    await admin_client.delete("/me")

    assert (await post_acceptance(non_member_client, invitation)).status_code == 404


async def test_cancelling_does_not_rejoin_an_organisation_without_an_admin(
    returning_client, admin_client, admin
):
    await admin_client.delete(f"/members/{admin.id}")

    assert read_json(await returning_client.delete("/me/deletion"))["member"] is None


async def test_admin_who_cancels_keeps_an_organisation_that_the_other_admin_left(
    returning_client, admin_client, worker
):
    await patch_member(admin_client, worker, role="admin")
    await admin_client.delete("/me")

    assert read_json(await returning_client.delete("/me/deletion"))["member"]["role"] == "admin"
