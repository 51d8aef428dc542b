from tests.support.responses import read_json


async def post_passkey(client, authenticator, **fields):
    credential = authenticator.create_credential(read_json(await client.post("/passkeys/options")))
    return await client.post("/passkeys", json={"credential": credential} | fields)


async def sign_challenge(client, authenticator):
    return authenticator.get_credential(read_json(await client.post("/auth/passkey/options")))


async def post_credential(client, credential):
    return await client.post("/auth/passkey/verify", json={"credential": credential})


async def sign_in_with_passkey(client, authenticator):
    return await post_credential(client, await sign_challenge(client, authenticator))
