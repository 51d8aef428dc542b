from tests.corrections.builders import NOW
from tests.support.clock import freeze_time


async def send_period_lock(client, locked_through, *, now=NOW, reason=None):
    body = {"lockedThrough": locked_through, "reason": reason}
    with freeze_time(now):
        return await client.put("/period-lock", json=body)


async def lock_period(client, locked_through):
    response = await send_period_lock(client, locked_through)
    assert response.status_code == 204, response.text
