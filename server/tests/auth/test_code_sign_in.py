import asyncio
from datetime import timedelta

import pytest

from tests.auth.builders import EMAIL, post_code, post_code_request, request_code, sign_in
from tests.support.database_search import find_tables_containing
from tests.support.responses import get_refusal, read_json


async def test_new_address_signs_in_without_an_organisation(anonymous_client, services):
    await sign_in(anonymous_client, services)

    me = read_json(await anonymous_client.get("/me"))

    assert (me["email"], me["member"], me["invitations"]) == (EMAIL, None, [])


async def test_address_is_trimmed_and_compared_without_case(anonymous_client, services, worker):
    await sign_in(anonymous_client, services, f"  {worker.email.upper()} ")

    assert read_json(await anonymous_client.get("/me"))["member"]["id"] == str(worker.id)


async def test_known_and_unknown_addresses_get_the_same_answer(anonymous_client, worker):
    responses = [
        await post_code_request(anonymous_client, email) for email in (worker.email, EMAIL)
    ]

    assert {(response.status_code, response.text) for response in responses} == {(204, "")}


@pytest.mark.parametrize("email", ["ana", "ana@", "a@example.com\nBcc: b@example.com"])
async def test_malformed_address_is_refused(anonymous_client, email):
    response = await post_code_request(anonymous_client, email)

    assert response.json()["fields"] == {"email": "Enter a valid e-mail address."}


async def test_code_works_once_even_when_sent_concurrently(anonymous_client, services):
    code = await request_code(anonymous_client, services)

    responses = await asyncio.gather(*(post_code(anonymous_client, code) for _ in range(2)))

    assert sorted(response.status_code for response in responses) == [200, 422]


@pytest.mark.parametrize(("age_s", "expected_status"), [(599, 200), (600, 422)])
async def test_code_expires_after_ten_minutes(
    anonymous_client, services, frozen_clock, age_s, expected_status
):
    code = await request_code(anonymous_client, services)

    frozen_clock.shift(timedelta(seconds=age_s))

    assert (await post_code(anonymous_client, code)).status_code == expected_status


async def test_new_code_replaces_the_previous_one(anonymous_client, services):
    previous_code = await request_code(anonymous_client, services)
    await request_code(anonymous_client, services)

    assert get_refusal(await post_code(anonymous_client, previous_code)) == (422, "invalid_code")


async def test_code_does_not_work_for_another_address(anonymous_client, services, worker):
    code = await request_code(anonymous_client, services)

    response = await post_code(anonymous_client, code, worker.email)

    assert get_refusal(response) == (422, "invalid_code")


async def test_code_request_stores_neither_code_nor_address(anonymous_client, services, session):
    code = await request_code(anonymous_client, services)

    assert await find_tables_containing(session, code) == []
    assert await find_tables_containing(session, EMAIL) == []


async def test_token_is_not_stored(anonymous_client, services, session):
    token = await sign_in(anonymous_client, services)

    assert await find_tables_containing(session, token) == []
    assert await find_tables_containing(session, token.encode().hex()) == []


async def test_arabic_mail_is_right_to_left(anonymous_client, services):
    await post_code_request(anonymous_client, headers={"Accept-Language": "ar"})

    assert '<html lang="ar" dir="rtl">' in services.mail_sender.mails[0].html


async def test_sign_in_stores_the_language_for_pushes(anonymous_client, services):
    anonymous_client.headers["Accept-Language"] = "ar"

    await sign_in(anonymous_client, services)

    assert read_json(await anonymous_client.get("/me"))["language"] == "ar"
