from tests.support.responses import read_json


async def post_invitation(client, email="ana@example.com", **fields):
    return await client.post("/members", json={"email": email} | fields)


async def invite_member(client, email="ana@example.com", **fields):
    return read_json(await post_invitation(client, email, **fields))


async def post_acceptance(client, invitation, name="Ana Ruiz"):
    return await client.post(f"/invitations/{invitation['id']}/accept", json={"name": name})


async def patch_member(client, member, **fields):
    return await client.patch(f"/members/{member.id}", json=fields)
