import pytest

from shiftmark.core.settings import Settings

ENVIRONMENT = {
    "DATABASE_URL": "postgresql://database.invalid/shiftmark",
    "REDIS_URL": "redis://redis.invalid",
    "SECRET_KEY": "test-secret-key",
    "SMTP_HOST": "smtp.invalid",
    "SMTP_PORT": "587",
    "MAIL_FROM": "no-reply@example.com",
    "FILE_STORAGE_URL": "s3://bucket",
}


@pytest.fixture(autouse=True)
def set_environment(monkeypatch):
    for name, value in ENVIRONMENT.items():
        monkeypatch.setenv(name, value)


def test_smtp_requires_starttls_by_default():
    assert Settings.load().smtp_security == "starttls"


@pytest.mark.parametrize("name", ENVIRONMENT)
def test_missing_variable_is_named(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(SystemExit, match=f"{name}: Field required"):
        Settings.load()


def test_fingerprints_are_separated_by_commas(monkeypatch):
    fingerprints = [":".join([byte] * 32) for byte in ("AB", "0C")]
    monkeypatch.setenv("ANDROID_CERTIFICATE_FINGERPRINTS", ", ".join(fingerprints))

    assert Settings.load().android_certificate_fingerprints == fingerprints
