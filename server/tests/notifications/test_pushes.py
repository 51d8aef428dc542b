import asyncio
from dataclasses import replace
from unittest.mock import AsyncMock

import pytest

from shiftmark.core.jobs import run_job
from shiftmark.core.transactions import open_transaction
from shiftmark.core.translation import Language
from shiftmark.notifications.models import NotificationKind
from shiftmark.notifications.service import create_notification
from shiftmark.notifications.tasks import retry_pushes
from tests.notifications.builders import build_subject, list_notifications, notify_member
from tests.support.builders import create_member
from tests.support.clock import advance_time


@pytest.fixture
def failing_services(services):
    return replace(services, push_sender=AsyncMock(**{"send.side_effect": ConnectionError}))


async def test_push_identifies_the_notification_and_its_subject(services, worker, worker_client):
    await notify_member(services, worker)

    [push] = services.push_sender.pushes
    [notification] = await list_notifications(worker_client)
    field_names = ["id", "kind", "subjectType", "subjectId", "createdAt"]
    assert push.data == {name: notification[name] for name in field_names}


async def test_push_is_in_the_recipients_language(session, services, organisation):
    recipient = await create_member(session, organisation, language=Language.ARABIC)

    await notify_member(services, recipient)

    assert "8 مارس" in services.push_sender.pushes[0].body


async def test_rolled_back_notification_is_not_pushed(services, worker):
    async with open_transaction(services) as session:
        kind = NotificationKind.REQUEST_APPROVED
        await create_notification(session, member_id=worker.id, kind=kind, subject=build_subject())
        await session.rollback()

    assert services.push_sender.pushes == []


async def test_job_does_not_repeat_a_sent_push(services, worker):
    await notify_member(services, worker)

    with advance_time(minutes=1):
        await run_job(services, retry_pushes)

    assert len(services.push_sender.pushes) == 1


async def test_job_retries_a_failed_push_until_it_is_sent(services, failing_services, worker):
    await notify_member(failing_services, worker)

    for minutes, job_services in enumerate([failing_services, services, services], start=1):
        with advance_time(minutes=minutes):
            await run_job(job_services, retry_pushes)

    assert [push.title for push in services.push_sender.pushes] == ["Leave approved"]


async def test_simultaneous_jobs_send_a_push_once(services, failing_services, worker):
    await notify_member(failing_services, worker)

    with advance_time(minutes=1):
        await asyncio.gather(*(run_job(services, retry_pushes) for _ in range(4)))

    assert len(services.push_sender.pushes) == 1


async def test_failed_push_is_dropped_once_read(services, failing_services, worker, worker_client):
    await notify_member(failing_services, worker)
    await worker_client.post("/notifications/read")

    with advance_time(minutes=1):
        await run_job(services, retry_pushes)

    assert services.push_sender.pushes == []


async def test_failed_push_is_dropped_after_a_day(services, failing_services, worker):
    await notify_member(failing_services, worker)

    with advance_time(hours=25):
        await run_job(services, retry_pushes)

    assert services.push_sender.pushes == []
