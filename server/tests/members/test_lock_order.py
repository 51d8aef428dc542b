import asyncio
from uuid import UUID

from shiftmark.members.queries import lock_member
from tests.members.builders import patch_member
from tests.support.builders import create_member
from tests.support.locks import wait_for_blocked_statement


async def test_edit_does_not_deadlock_with_locks_taken_in_id_order(
    session, organisation, admin, admin_client
):
    first_member = await create_member(session, organisation, id=UUID(int=1))
    await lock_member(session, first_member.id)
    edit = asyncio.create_task(patch_member(admin_client, first_member, name="Ana Ruiz"))
    await wait_for_blocked_statement(session)

    await lock_member(session, admin.id)
    await session.commit()

    assert (await edit).status_code == 200
