"""Runs the production worker and scheduler in a process of their own, on real Redis."""

import asyncio
import os
import subprocess
import sys
from datetime import UTC, datetime, timedelta

import pytest

from tests.notifications.builders import list_notification_kinds
from tests.punches.builders import Phone
from tests.support.builders import create_site
from tests.support.redis import delete_redis_keys

TIMEOUT_S = 90
POLL_INTERVAL_S = 0.2


@pytest.fixture
def celery_worker(settings, engine, tmp_path, pytestconfig):
    variables = settings.model_dump(exclude_unset=True) | {
        "secret_key": settings.secret_key.get_secret_value(),
        "job_interval_seconds": 0.5,
    }
    command = [sys.executable, "-m", "celery", "-A", "shiftmark.worker", "worker"]
    options = ["--concurrency=1", "--beat", f"--schedule={tmp_path / 'schedule'}"]
    with subprocess.Popen(
        [*command, *options],
        cwd=pytestconfig.rootpath,
        env=os.environ | {name.upper(): str(value) for name, value in variables.items()},
    ) as process:
        yield process
        process.terminate()
    delete_redis_keys(settings)


async def wait_for_notification_kinds(session, member, process):
    async with asyncio.timeout(TIMEOUT_S):
        while not (kinds := await list_notification_kinds(session, member)):
            assert process.poll() is None, f"the worker exited with {process.returncode}"
            await asyncio.sleep(POLL_INTERVAL_S)
    return kinds


async def test_worker_sends_the_reminder_and_auto_closes(
    celery_worker, phone, session, organisation, worker, colleague, colleague_client
):
    now = datetime.now(UTC)
    site = await create_site(session, organisation, members=[colleague])
    await Phone(colleague_client, site).record_punch("in", now - timedelta(hours=17))
    punch = await phone.record_punch("in", now - timedelta(hours=25))

    assert await wait_for_notification_kinds(session, colleague, celery_worker) == ["long_shift"]
    assert await wait_for_notification_kinds(session, worker, celery_worker) == ["auto_closed"]
    assert (await phone.get_shift(punch["shiftId"]))["autoClosed"] is True
