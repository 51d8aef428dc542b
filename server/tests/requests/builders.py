"""Builders that go through the API. Keyword arguments override the JSON fields."""

from tests.files.builders import upload_file

OFFSITE_FIELDS = {
    "date": "2027-03-08",
    "fromTime": "09:00",
    "toTime": "13:00",
    "place": "Harbour warehouse",
    "reason": "Collecting equipment for the depot",
}
LEAVE_FIELDS = {"type": "annual", "startDate": "2027-03-08", "endDate": "2027-03-12"}
EXPENSE_FIELDS = {
    "merchant": "Café Central",
    "spentOn": "2027-01-07",
    "total": "42.50",
    "currency": "EUR",
    "category": "meals",
}


async def create_file_key(client):
    return (await upload_file(client))["key"]


async def post_offsite_request(client, **fields):
    return await client.post("/offsite", json=OFFSITE_FIELDS | fields)


async def post_leave_request(client, **fields):
    return await client.post("/leave", json=LEAVE_FIELDS | fields)


async def post_expense(client, **fields):
    receipt = {} if "receiptKey" in fields else {"receiptKey": await create_file_key(client)}
    return await client.post("/expenses", json=EXPENSE_FIELDS | receipt | fields)


async def create_offsite_request(client, **fields):
    return (await post_offsite_request(client, **fields)).raise_for_status().json()


async def create_leave_request(client, **fields):
    return (await post_leave_request(client, **fields)).raise_for_status().json()


async def create_expense(client, **fields):
    return (await post_expense(client, **fields)).raise_for_status().json()


async def post_decision(client, request, **fields):
    body = {"version": request["version"]} | fields
    return await client.post(f"/requests/{request['id']}/decision", json=body)


async def approve_request(client, request):
    return await post_decision(client, request, decision="approve")


async def reject_request(client, request, comment="Stocktake that week."):
    return await post_decision(client, request, decision="reject", comment=comment)


async def withdraw_request(client, request):
    return await client.post(f"/requests/{request['id']}/withdrawal")
