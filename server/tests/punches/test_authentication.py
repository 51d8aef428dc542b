"""A punch authenticates and locks its member in a statement of its own."""

import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import select, update

from shiftmark.auth.models import AuthSession, User
from shiftmark.members.models import MemberStatus
from tests.support.clock import parse_time
from tests.support.locks import wait_for_blocked_statement
from tests.support.responses import get_refusal

NOW = parse_time("Mon 09:00")


async def set_idle_time(session, idle_time):
    await session.execute(update(AuthSession).values(last_seen_at=NOW - idle_time))
    await session.commit()


@pytest.mark.parametrize(("idle_days", "expected_status"), [(90, 200), (91, 401)])
async def test_session_expires_after_90_idle_days(phone, session, idle_days, expected_status):
    await set_idle_time(session, timedelta(days=idle_days))

    assert (await phone.send_punch("in", NOW)).status_code == expected_status


async def test_punch_is_refused_while_a_deletion_is_pending(phone, session):
    await session.execute(update(User).values(purge_at=NOW + timedelta(days=28)))
    await session.commit()

    assert get_refusal(await phone.send_punch("in", NOW)) == (403, "deletion_pending")


async def test_punch_that_waited_for_a_removal_is_refused(phone, session, worker):
    worker.status = MemberStatus.REMOVED
    await session.flush()
    response = asyncio.create_task(phone.send_punch("in", NOW))
    await wait_for_blocked_statement(session)

    await session.commit()

    assert get_refusal(await response) == (403, "not_a_member")


async def test_punch_does_not_wait_for_the_lock_of_its_auth_session(phone, session):
    await set_idle_time(session, timedelta(days=2))
    await session.execute(select(AuthSession.id).with_for_update())

    async with asyncio.timeout(30):
        assert (await phone.send_punch("in", NOW)).status_code == 200
