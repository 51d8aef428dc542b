import asyncio
from uuid import UUID

from sqlalchemy import text

from shiftmark.members.queries import lock_member
from tests.members.builders import patch_member
from tests.support.builders import create_member

TIMEOUT_S = 20
SELECT_BLOCKED_PROCESS = text(
    "SELECT pid FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid))"
)


async def wait_for_blocked_transaction(session):
    async with asyncio.timeout(TIMEOUT_S):
        while await session.scalar(SELECT_BLOCKED_PROCESS) is None:  # noqa: ASYNC110
            await asyncio.sleep(0.02)


async def test_edit_does_not_deadlock_with_locks_taken_in_id_order(
    session, organisation, admin, admin_client
):
    first_member = await create_member(session, organisation, id=UUID(int=1))
    await lock_member(session, first_member.id)
    edit = asyncio.create_task(patch_member(admin_client, first_member, name="Ana Ruiz"))
    await wait_for_blocked_transaction(session)

    await lock_member(session, admin.id)
    await session.commit()

    assert (await edit).status_code == 200
