import pytest

from shiftmark.notifications.models import NotificationKind
from shiftmark.notifications.text import TEMPLATES
from tests.notifications.builders import list_notifications, notify_member


async def count_unread(client):
    return (await client.get("/notifications/unread-count")).json()["count"]


async def test_text_names_the_actor_the_day_and_the_comment(
    services, worker, manager, worker_client
):
    await notify_member(
        services, worker, "request_rejected", actor_id=manager.id, comment="Try {next} week."
    )

    [notification] = await list_notifications(worker_client)

    assert (notification["title"], notification["body"]) == (
        "Leave rejected",
        "Daniel Okafor rejected your leave from 8 March.\n“Try {next} week.”",
    )


async def test_text_is_rendered_in_the_language_of_the_request(services, worker, worker_client):
    await notify_member(services, worker)
    worker_client.headers["Accept-Language"] = "ar"

    [notification] = await list_notifications(worker_client)

    assert "8 مارس" in notification["body"]


def test_every_kind_has_a_template():
    assert {kind for kind, _ in TEMPLATES} == set(NotificationKind)


async def test_pages_run_from_newest_to_oldest(services, worker, worker_client):
    for subject_type in ["leave", "offsite", "expense"]:
        await notify_member(services, worker, subject_type=subject_type)

    first_page = (await worker_client.get("/notifications", params={"limit": 2})).json()
    other_items = await list_notifications(worker_client, cursor=first_page["nextCursor"])

    subject_types = [item["subjectType"] for item in first_page["items"] + other_items]
    assert subject_types == ["expense", "offsite", "leave"]


async def test_page_takes_two_statements_whatever_its_length(
    services, worker, manager, admin, worker_client, record_statements
):
    for actor in [manager, admin]:
        await notify_member(services, worker, actor_id=actor.id)

    with record_statements() as statements:
        await list_notifications(worker_client)

    assert len(statements) == 2


async def test_inbox_holds_no_other_members_notifications(services, worker, manager_client):
    await notify_member(services, worker)

    assert await list_notifications(manager_client) == []


@pytest.fixture
async def notifications(services, worker, worker_client):
    await notify_member(services, worker)
    await notify_member(services, worker)
    return await list_notifications(worker_client)


async def test_reading_one_notification_lowers_the_unread_count(notifications, worker_client):
    await worker_client.post(f"/notifications/{notifications[0]['id']}/read")

    assert await count_unread(worker_client) == 1


async def test_unread_filter_leaves_out_read_notifications(notifications, worker_client):
    await worker_client.post(f"/notifications/{notifications[0]['id']}/read")

    assert await list_notifications(worker_client, unread=True) == [notifications[1]]


async def test_reading_again_keeps_the_first_time(notifications, worker_client):
    await worker_client.post(f"/notifications/{notifications[0]['id']}/read")
    expected = await list_notifications(worker_client)

    await worker_client.post(f"/notifications/{notifications[0]['id']}/read")

    assert await list_notifications(worker_client) == expected


async def test_another_members_notification_cannot_be_read(notifications, manager_client):
    response = await manager_client.post(f"/notifications/{notifications[0]['id']}/read")

    assert response.status_code == 404


@pytest.mark.usefixtures("notifications")
async def test_reading_all_affects_only_the_caller(
    services, colleague, worker_client, colleague_client
):
    await notify_member(services, colleague)

    await worker_client.post("/notifications/read")

    assert (await count_unread(worker_client), await count_unread(colleague_client)) == (0, 1)
