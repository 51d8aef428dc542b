from tests.punches.builders import build_fix
from tests.support.responses import read_json


async def list_items(client, **params):
    return read_json(await client.get("/approvals", params=params))["items"]


async def list_item_ids(client, **params):
    return [item["id"] for item in await list_items(client, **params)]


async def get_item(client, item):
    return read_json(await client.get(f"/approvals/{item['id']}"))


async def get_count(client):
    return read_json(await client.get("/approvals/count"))["count"]


async def record_flagged_punch(phone, kind="in", at="Mon 09:00"):
    punch = await phone.record_punch(kind, at, fix=build_fix(phone.site, 400))
    return punch | {"version": 1}


async def request_missing_shift(client, site):
    body = {
        "siteId": str(site.id),
        "startAt": "2025-03-03T08:00:00Z",
        "endAt": "2025-03-03T16:00:00Z",
        "paidBreakMin": 0,
        "unpaidBreakMin": 30,
        "reason": "My phone was out of battery",
    }
    return read_json(await client.post("/corrections", json=body))
