from datetime import UTC, datetime

from tests.punches.builders import Phone


async def punch_now(client, site, kind):
    body = Phone(client, site).build_punch(kind, datetime.now(UTC))
    (await client.post("/punches", json=body)).raise_for_status()


async def set_sharing(client, is_on):
    (await client.patch("/me", json={"shareLiveLocation": is_on})).raise_for_status()


async def clock_in_with_sharing(client, site):
    await set_sharing(client, True)
    await punch_now(client, site, "in")


async def send_position(client, lat=40.4171, lon=-3.7042):
    return await client.put("/live-position", json={"lat": lat, "lon": lon})
