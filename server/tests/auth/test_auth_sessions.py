import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import func, select

from shiftmark.auth.models import AuthSession, SignInCode
from shiftmark.auth.tasks import delete_expired_auth_rows
from shiftmark.core.jobs import run_job
from shiftmark.rate_limits.models import RateLimitCounter
from tests.auth.builders import sign_in
from tests.support.responses import get_refusal, read_json


async def get_current_session_id(client):
    items = read_json(await client.get("/auth/sessions"))["items"]
    return next(item["id"] for item in items if item["isCurrent"])


async def test_sign_out_ends_only_that_session(worker, worker_client, create_client):
    tablet_client = await create_client(worker)

    await worker_client.post("/auth/sign-out")

    assert get_refusal(await worker_client.get("/me")) == (401, "not_signed_in")
    assert (await tablet_client.get("/me")).status_code == 200


async def test_devices_are_listed_newest_first(anonymous_client, services):
    await sign_in(anonymous_client, services, deviceName="Pixel 9")
    await sign_in(anonymous_client, services, deviceName="iPad")

    items = read_json(await anonymous_client.get("/auth/sessions"))["items"]

    assert [(item["deviceName"], item["isCurrent"]) for item in items] == [
        ("iPad", True),
        ("Pixel 9", False),
    ]


async def test_revoked_device_is_signed_out(worker, worker_client, create_client):
    tablet_client = await create_client(worker)

    await worker_client.delete(f"/auth/sessions/{await get_current_session_id(tablet_client)}")

    assert (await tablet_client.get("/me")).status_code == 401


@pytest.mark.parametrize(("idle_days", "expected_status"), [(90, 200), (91, 401)])
async def test_session_expires_after_90_idle_days(
    anonymous_client, services, frozen_clock, idle_days, expected_status
):
    await sign_in(anonymous_client, services)

    frozen_clock.shift(timedelta(days=idle_days))

    assert (await anonymous_client.get("/me")).status_code == expected_status


async def test_use_restarts_the_idle_time(anonymous_client, services, frozen_clock):
    await sign_in(anonymous_client, services)
    frozen_clock.shift(timedelta(days=60))
    await anonymous_client.get("/me")

    frozen_clock.shift(timedelta(days=60))

    assert (await anonymous_client.get("/me")).status_code == 200


async def test_authentication_takes_one_statement(
    anonymous_client, services, worker, record_statements
):
    await sign_in(anonymous_client, services, worker.email)

    with record_statements() as statements:
        await anonymous_client.get("/countries")

    assert len(statements) == 1


@pytest.mark.parametrize("model", [AuthSession, SignInCode, RateLimitCounter])
async def test_job_deletes_expired_rows(anonymous_client, services, session, frozen_clock, model):
    await sign_in(anonymous_client, services)
    frozen_clock.shift(timedelta(days=91))

    await run_job(services, delete_expired_auth_rows)

    assert await session.scalar(select(func.count()).select_from(model)) == 0


async def test_job_keeps_a_session_in_use(anonymous_client, services):
    await sign_in(anonymous_client, services)

    await run_job(services, delete_expired_auth_rows)

    assert (await anonymous_client.get("/me")).status_code == 200


async def test_job_skips_a_row_that_a_sign_in_has_locked(
    anonymous_client, services, session, frozen_clock
):
    await sign_in(anonymous_client, services)
    frozen_clock.shift(timedelta(days=1))
    locked_key = await session.scalar(select(RateLimitCounter.key).with_for_update())

    await asyncio.wait_for(run_job(services, delete_expired_auth_rows), timeout=10)

    assert await session.scalar(select(RateLimitCounter.key)) == locked_key
