import ssl

import pytest
import trustme
from aiosmtpd.smtp import AuthResult
from pydantic import SecretStr

from shiftmark.core.services import Mail
from shiftmark.core.smtp import MailUnavailableError, SmtpMailSender
from tests.support.smtp_server import run_smtp_server

MAIL = Mail("ana@example.com", "Your code", "text", "<p>html</p>")


def check_login(_server, _session, _envelope, _mechanism, credentials):
    return AuthResult(success=credentials == (b"shiftmark", b"secret"), handled=False)


@pytest.fixture
def settings(settings, unused_tcp_port):
    smtp_settings = {
        "smtp_host": "127.0.0.1",
        "smtp_port": unused_tcp_port,
        "smtp_username": "shiftmark",
        "smtp_password": SecretStr("secret"),
    }
    return settings.model_copy(update=smtp_settings)


@pytest.fixture
def authority(monkeypatch):
    """A certificate authority that the process trusts."""
    authority = trustme.CA()
    with authority.cert_pem.tempfile() as path:
        monkeypatch.setenv("SSL_CERT_FILE", path)
        yield authority


@pytest.fixture
def starttls_server(settings, authority):
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert(settings.smtp_host).configure_cert(context)
    with run_smtp_server(
        settings.smtp_port,
        tls_context=context,
        require_starttls=True,
        authenticator=check_login,
        auth_required=True,
    ) as server:
        yield server


async def test_mail_is_delivered_after_starttls_and_login(settings, starttls_server):
    await SmtpMailSender(settings).send(MAIL)

    assert [message["Subject"] for message in starttls_server.messages] == ["Your code"]


async def test_untrusted_certificate_fails_the_send(settings, starttls_server, monkeypatch):
    monkeypatch.delenv("SSL_CERT_FILE")

    with pytest.raises(MailUnavailableError):
        await SmtpMailSender(settings).send(MAIL)


async def test_wrong_password_fails_the_send(settings, starttls_server):
    settings.smtp_password = SecretStr("wrong")

    with pytest.raises(MailUnavailableError):
        await SmtpMailSender(settings).send(MAIL)
