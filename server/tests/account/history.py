"""A member who has used every feature. Each text by or about them contains PERSONAL_MARKER."""

from tests.corrections.builders import build_times, create_correction, send_decision
from tests.files.builders import upload_pdf
from tests.period_lock.builders import lock_period, send_period_lock
from tests.punches.builders import Phone, build_fix
from tests.requests.builders import (
    create_expense,
    create_leave_request,
    create_offsite_request,
    reject_request,
)

PERSONAL_MARKER = "Zephyrine"


async def record_own_history(client, manager_client, site):
    phone = Phone(client, site)
    flagged_punch = await phone.record_punch("in", "Mon 09:00", fix=build_fix(site, 400))
    await phone.record_punch("out", "Mon 17:00")
    comment = f"{PERSONAL_MARKER} was elsewhere"
    (
        await send_decision(manager_client, flagged_punch["id"], "reject", comment=comment)
    ).raise_for_status()

    times = build_times("Tue 09:00", "Tue 12:00")
    correction = await create_correction(
        client, siteId=str(site.id), reason=f"{PERSONAL_MARKER} forgot", **times
    )
    (await send_decision(manager_client, correction["id"], comment=comment)).raise_for_status()

    offsite = await create_offsite_request(client, place=f"{PERSONAL_MARKER}'s flat")
    (await reject_request(manager_client, offsite, comment)).raise_for_status()
    document = await upload_pdf(client, f"{PERSONAL_MARKER}.pdf")
    await create_leave_request(
        client, note=f"{PERSONAL_MARKER} is ill", documentKey=document["key"]
    )
    expense = await create_expense(client, merchant=f"Chez {PERSONAL_MARKER}")
    await client.post("/receipt-readings", json={"receiptKey": expense["receiptKey"]})
    await client.put("/device-token", json={"platform": "ios", "token": PERSONAL_MARKER})


async def record_manager_history(client, worker, worker_phone):
    comment = f"Ask {PERSONAL_MARKER}"
    await lock_period(client, "2027-02-28")
    (await send_period_lock(client, None, reason=comment)).raise_for_status()

    leave = await create_leave_request(worker_phone.client)
    (await reject_request(client, leave, comment)).raise_for_status()

    flagged_punch = await worker_phone.record_punch("in", "Mon 09:00", mocked=True)
    await worker_phone.record_punch("out", "Mon 10:00")
    (await send_decision(client, flagged_punch["id"], "reject", comment=comment)).raise_for_status()

    times = build_times("Tue 09:00", "Tue 10:00")
    await create_correction(
        client, memberId=str(worker.id), siteId=str(worker_phone.site.id), reason=comment, **times
    )
