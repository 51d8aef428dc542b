from tests.requests.builders import post_decision
from tests.support.clock import format_time, freeze_time
from tests.support.responses import read_json

# After every shift that the tests record.
NOW = "2027-03-10 12:00"


def build_times(start_at, end_at):
    return {"startAt": format_time(start_at), "endAt": format_time(end_at)}


async def send_correction(client, *, now=NOW, **fields):
    with freeze_time(now):
        return await client.post("/corrections", json={"reason": "Phone battery died"} | fields)


async def create_correction(client, **fields):
    return read_json(await send_correction(client, **fields))


async def send_decision(client, item_id, decision="approve", *, now=NOW, comment=None):
    item = {"id": item_id, "version": 1}
    with freeze_time(now):
        return await post_decision(client, item, decision=decision, comment=comment)
