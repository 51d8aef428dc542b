from dataclasses import replace

import pytest

from shiftmark.app_factory import MAX_BODY_BYTES
from shiftmark.core.database import create_database_engine
from shiftmark.core.settings import DatabaseSettings
from tests.support.responses import get_invalid_fields, get_refusal

JSON_HEADERS = {"Content-Type": "application/json"}


async def test_each_invalid_field_gets_a_message_without_its_value(admin_client):
    response = await admin_client.post("/members", json={"name": " ", "employeeNumber": "7" * 51})

    assert response.json() == {
        "code": "invalid_input",
        "message": "Check what you entered and try again.",
        "fields": {
            "email": "This is required.",
            "name": "This is required.",
            "employeeNumber": "Use at most 50 characters.",
        },
    }


@pytest.mark.parametrize("content", [rb'{"name": "a\u0000"}', rb'{"name": "\ud800"}'])
async def test_text_that_postgresql_cannot_store_is_refused(worker_client, content):
    response = await worker_client.patch("/me", content=content, headers=JSON_HEADERS)

    assert get_invalid_fields(response) == ["name"]


@pytest.mark.parametrize("content", [b"{", b"[]", b"\xff", b""])
async def test_body_that_is_no_json_object_is_refused(worker_client, content):
    response = await worker_client.patch("/me", content=content, headers=JSON_HEADERS)

    assert get_refusal(response) == (422, "invalid_input")


async def test_declared_body_over_the_limit_is_refused(worker_client):
    response = await worker_client.patch("/me", json={"name": "a" * MAX_BODY_BYTES})

    assert get_refusal(response) == (413, "too_large")


async def test_chunked_body_over_the_limit_is_refused(worker_client):
    async def generate_chunks():
        yield b" " * MAX_BODY_BYTES
        yield b"{}"

    response = await worker_client.patch("/me", content=generate_chunks(), headers=JSON_HEADERS)

    assert get_refusal(response) == (413, "too_large")


async def test_unknown_path_has_the_error_shape(anonymous_client):
    assert get_refusal(await anonymous_client.get("/unknown")) == (404, "not_found")


async def test_message_follows_accept_language(anonymous_client):
    response = await anonymous_client.get("/me", headers={"Accept-Language": "ar-EG"})

    assert response.json()["message"] == "سجّل الدخول للمتابعة."


async def test_unreachable_database_answers_503(app, anonymous_client, services, unused_tcp_port):
    settings = DatabaseSettings(database_url=f"postgresql://127.0.0.1:{unused_tcp_port}/shiftmark")
    app.state.services = replace(services, engine=create_database_engine(settings))

    assert get_refusal(await anonymous_client.get("/health")) == (503, "unavailable")


async def test_timeout_in_the_connection_queue_answers_503(anonymous_client, services, monkeypatch):
    monkeypatch.setattr("shiftmark.core.dependencies.CHECKOUT_TIMEOUT_S", 0.01)

    async with services.checkout_lock:
        assert get_refusal(await anonymous_client.get("/health")) == (503, "unavailable")
