import asyncio

import pytest
from sqlalchemy import func, select

from shiftmark.members.models import Member, Role
from tests.members.builders import invite_member, patch_member
from tests.support.responses import get_refusal


async def test_promotion_takes_effect_at_once(admin_client, worker, worker_client):
    await patch_member(admin_client, worker, role="manager")

    assert (await worker_client.get("/members")).status_code == 200


async def test_manager_cannot_promote(manager_client, worker):
    response = await patch_member(manager_client, worker, role="manager")

    assert get_refusal(response) == (403, "admin_required")


async def test_manager_cannot_demote(manager_client, admin):
    response = await patch_member(manager_client, admin, role="worker")

    assert get_refusal(response) == (403, "admin_required")


async def test_manager_cannot_remove_an_admin(manager_client, admin):
    response = await manager_client.delete(f"/members/{admin.id}")

    assert get_refusal(response) == (403, "admin_required")


@pytest.mark.usefixtures("worker")
@pytest.mark.parametrize(
    ("method", "path"), [("PATCH", "/members/{id}"), ("DELETE", "/members/{id}"), ("DELETE", "/me")]
)
async def test_last_admin_cannot_leave_members_behind(admin_client, admin, method, path):
    response = await admin_client.request(
        method, path.format(id=admin.id), json={"role": "manager"}
    )

    assert get_refusal(response) == (409, "last_admin")


async def test_admin_can_step_down_after_naming_another(admin_client, admin, manager):
    await patch_member(admin_client, manager, role="admin")

    assert (await patch_member(admin_client, admin, role="worker")).status_code == 200


async def test_invited_admin_does_not_count_as_an_admin(admin_client, admin):
    await invite_member(admin_client, role="admin")

    response = await patch_member(admin_client, admin, role="worker")

    assert get_refusal(response) == (409, "last_admin")


async def test_admin_with_a_pending_deletion_does_not_count(
    admin_client, admin, manager_client, manager
):
    await patch_member(admin_client, manager, role="admin")
    await manager_client.delete("/me")

    response = await patch_member(admin_client, admin, role="worker")

    assert get_refusal(response) == (409, "last_admin")


async def test_two_admins_cannot_step_down_concurrently(
    session, admin_client, admin, manager_client, manager
):
    await patch_member(admin_client, manager, role="admin")

    await asyncio.gather(
        patch_member(admin_client, admin, role="worker"),
        patch_member(manager_client, manager, role="worker"),
    )

    assert await session.scalar(select(func.count()).where(Member.role == Role.ADMIN)) == 1
