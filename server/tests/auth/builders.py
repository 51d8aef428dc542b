import re

EMAIL = "ana@example.com"


async def post_code_request(client, email=EMAIL, **options):
    return await client.post("/auth/code/request", json={"email": email}, **options)


async def post_code(client, code, email=EMAIL, **fields):
    return await client.post("/auth/code/verify", json={"email": email, "code": code} | fields)


async def request_code(client, services, email=EMAIL):
    (await post_code_request(client, email)).raise_for_status()
    return re.search(r"\d{6}", services.mail_sender.mails[-1].subject)[0]


async def sign_in(client, services, email=EMAIL, **fields):
    """Sign `client` in with an e-mailed code, and return its token."""
    response = await post_code(client, await request_code(client, services, email), email, **fields)
    token = response.raise_for_status().json()["token"]
    client.headers["Authorization"] = f"Bearer {token}"
    return token
