import asyncio
from datetime import timedelta

from tests.auth.builders import post_code, post_code_request, request_code, sign_in
from tests.support.responses import get_refusal

WRONG_CODE = "wrong"


async def send_wrong_codes(client, count):
    responses = await asyncio.gather(*(post_code(client, WRONG_CODE) for _ in range(count)))
    return sorted(response.status_code for response in responses)


async def test_five_wrong_codes_lock_out_the_right_one(anonymous_client, services, frozen_clock):
    code = await request_code(anonymous_client, services)
    await send_wrong_codes(anonymous_client, 5)

    response = await post_code(anonymous_client, code)

    assert get_refusal(response) == (429, "too_many_wrong_codes")
    assert response.headers["Retry-After"] == "900"


async def test_concurrent_guesses_cannot_exceed_five(anonymous_client):
    assert await send_wrong_codes(anonymous_client, 7) == [422] * 5 + [429] * 2


async def test_new_code_does_not_reset_the_count(anonymous_client, services):
    await send_wrong_codes(anonymous_client, 4)
    await request_code(anonymous_client, services)

    assert await send_wrong_codes(anonymous_client, 2) == [422, 429]


async def test_sign_in_resets_the_count(anonymous_client, services):
    await send_wrong_codes(anonymous_client, 4)
    await sign_in(anonymous_client, services)

    assert await send_wrong_codes(anonymous_client, 5) == [422] * 5


async def test_wait_is_measured_from_the_fifth_wrong_code(anonymous_client, frozen_clock):
    await send_wrong_codes(anonymous_client, 4)
    frozen_clock.shift(timedelta(minutes=10))
    await send_wrong_codes(anonymous_client, 1)
    frozen_clock.shift(timedelta(minutes=14))

    assert (await post_code(anonymous_client, WRONG_CODE)).headers["Retry-After"] == "60"


async def test_attempt_during_the_lock_does_not_extend_it(anonymous_client, frozen_clock):
    await send_wrong_codes(anonymous_client, 5)
    frozen_clock.shift(timedelta(minutes=14))
    await send_wrong_codes(anonymous_client, 1)
    frozen_clock.shift(timedelta(minutes=1))

    assert await send_wrong_codes(anonymous_client, 1) == [422]


async def test_address_may_request_five_codes(anonymous_client):
    statuses = [(await post_code_request(anonymous_client)).status_code for _ in range(6)]

    assert statuses == [204] * 5 + [429]


async def test_client_limit_spans_addresses(anonymous_client, settings):
    settings.sign_in_limit_per_client = 1
    await post_code_request(anonymous_client, "first@example.com")

    response = await post_code_request(anonymous_client, "second@example.com")

    assert get_refusal(response) == (429, "too_many_requests")


async def test_office_of_300_signs_in_from_one_network_address(anonymous_client, services):
    emails = [f"person{index}@example.com" for index in range(300)]

    tokens = {await sign_in(anonymous_client, services, email) for email in emails}

    assert len(tokens) == 300
