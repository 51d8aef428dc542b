import pytest

from shiftmark.core.transactions import open_transaction
from shiftmark.members.models import MemberStatus, Role
from shiftmark.notifications.models import NotificationKind
from shiftmark.notifications.service import notify_managers, purge_notifications
from tests.notifications.builders import build_subject, list_notifications, notify_member
from tests.requests.builders import (
    approve_request,
    create_leave_request,
    create_offsite_request,
    withdraw_request,
)
from tests.support.builders import create_member

ALL_SETTINGS_OFF = {"notifyDecisions": False, "notifyReminders": False, "notifyNewRequests": False}
parametrize_settings = pytest.mark.parametrize(
    ("setting", "kind", "subject_type"),
    [
        ("notifyDecisions", "request_approved", "leave"),
        ("notifyDecisions", "punch_rejected", "shift"),
        ("notifyDecisions", "shift_corrected", "shift"),
        ("notifyReminders", "long_shift", "shift"),
        ("notifyReminders", "auto_closed", "shift"),
        ("notifyNewRequests", "request_submitted", "expense"),
    ],
)


def get_pushed_member_ids(services):
    return [push.member_id for push in services.push_sender.pushes]


@pytest.mark.usefixtures("worker", "other_admin")
async def test_only_the_other_active_managers_of_the_organisation_are_notified(
    session, services, organisation, admin, manager
):
    for status in [MemberStatus.INVITED, MemberStatus.REMOVED]:
        await create_member(session, organisation, role=Role.MANAGER, status=status)

    async with open_transaction(services) as transaction:
        kind = NotificationKind.REQUEST_SUBMITTED
        await notify_managers(transaction, actor=manager, kind=kind, subject=build_subject())

    assert get_pushed_member_ids(services) == [admin.id]


async def test_removed_member_is_not_notified(session, services, organisation):
    removed_member = await create_member(session, organisation, status=MemberStatus.REMOVED)

    await notify_member(services, removed_member)

    assert get_pushed_member_ids(services) == []


@parametrize_settings
async def test_setting_that_is_off_lists_the_notification_without_a_push(
    services, manager, manager_client, setting, kind, subject_type
):
    await manager_client.patch("/me", json={setting: False})

    await notify_member(services, manager, kind, subject_type)

    assert [item["muted"] for item in await list_notifications(manager_client)] == [True]
    assert get_pushed_member_ids(services) == []


@parametrize_settings
async def test_setting_that_is_on_pushes_while_the_others_are_off(
    services, manager, manager_client, setting, kind, subject_type
):
    await manager_client.patch("/me", json=ALL_SETTINGS_OFF | {setting: True})

    await notify_member(services, manager, kind, subject_type)

    assert get_pushed_member_ids(services) == [manager.id]


async def test_account_deletion_is_pushed_whatever_the_settings(services, manager, manager_client):
    await manager_client.patch("/me", json=ALL_SETTINGS_OFF)

    await notify_member(services, manager, "account_deleted", "member")

    assert get_pushed_member_ids(services) == [manager.id]


async def test_decided_request_is_no_longer_unread_for_any_manager(
    worker_client, manager_client, admin_client
):
    pending_request = await create_offsite_request(worker_client)

    await approve_request(manager_client, await create_leave_request(worker_client))

    unread_items = await list_notifications(admin_client, unread=True)
    assert [item["subjectId"] for item in unread_items] == [pending_request["id"]]


async def test_withdrawn_request_is_no_longer_unread(worker_client, manager_client):
    await withdraw_request(worker_client, await create_leave_request(worker_client))

    assert await list_notifications(manager_client, unread=True) == []


async def test_purge_deletes_what_a_member_received_and_what_names_them(
    session, services, worker, manager, admin, worker_client, manager_client
):
    await notify_member(services, manager, actor_id=admin.id)
    await notify_member(services, worker, subject_type="leave", actor_id=manager.id)
    await notify_member(services, worker, subject_type="expense", actor_id=admin.id)

    await purge_notifications(session, member_id=manager.id)
    await session.commit()

    assert await list_notifications(manager_client) == []
    assert [item["subjectType"] for item in await list_notifications(worker_client)] == ["expense"]
