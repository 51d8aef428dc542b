from datetime import datetime

from shiftmark.account.purge import purge_next_account
from shiftmark.core.jobs import run_job
from tests.support.clock import freeze_time
from tests.support.responses import read_json


async def request_deletion(client):
    return datetime.fromisoformat(read_json(await client.delete("/me"))["purgeAt"])


async def run_purge(services, now):
    with freeze_time(now):
        await run_job(services, purge_next_account)
