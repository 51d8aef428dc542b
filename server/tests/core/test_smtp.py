from dataclasses import replace

import pytest

from shiftmark.core.services import Mail
from shiftmark.core.smtp import SmtpMailSender
from tests.auth.builders import post_code, post_code_request
from tests.support.responses import get_refusal
from tests.support.smtp_server import UNKNOWN_MAILBOX, run_smtp_server


@pytest.fixture
def settings(settings, unused_tcp_port):
    return settings.model_copy(
        update={"smtp_host": "127.0.0.1", "smtp_port": unused_tcp_port, "smtp_security": "none"}
    )


@pytest.fixture
def services(services, settings):
    return replace(services, mail_sender=SmtpMailSender(settings))


@pytest.fixture
def smtp_server(settings):
    with run_smtp_server(settings.smtp_port) as server:
        yield server


async def test_code_from_the_delivered_subject_signs_in(anonymous_client, smtp_server):
    await post_code_request(anonymous_client)
    [message] = smtp_server.messages

    response = await post_code(anonymous_client, message["Subject"][:6], message["To"])

    assert response.status_code == 200


async def test_line_break_in_a_subject_adds_no_header(services, smtp_server):
    mail = Mail("ana@example.com", "Join\r\nBcc: eve@example.com", "text", "<p>html</p>")

    await services.mail_sender.send(mail)

    assert smtp_server.messages[0]["Subject"] == "Join Bcc: eve@example.com"


@pytest.mark.parametrize("security", ["starttls", "tls"])
async def test_server_without_tls_receives_nothing(
    anonymous_client, settings, smtp_server, security
):
    settings.smtp_security = security

    response = await post_code_request(anonymous_client)

    assert (response.status_code, smtp_server.messages) == (503, [])


async def test_refused_recipient_is_invalid_input(anonymous_client, smtp_server):
    response = await post_code_request(anonymous_client, UNKNOWN_MAILBOX)

    assert get_refusal(response) == (422, "recipient_refused")


async def test_outage_answers_503_without_using_up_the_code_limit(anonymous_client):
    refusals = {get_refusal(await post_code_request(anonymous_client)) for _ in range(6)}

    assert refusals == {(503, "mail_unavailable")}
