from pydantic import PositiveInt, SecretStr

from dev.databases import DEFAULT_DATABASE_URL, SERVER_DIRECTORY
from shiftmark.core.settings import Settings

DEFAULT_REDIS_URL = "redis://127.0.0.1:6379"


class DevSettings(Settings):
    """A default for every setting. The environment overrides each."""

    api_port: PositiveInt = 8000
    preview_port: PositiveInt = 8081

    database_url: str = DEFAULT_DATABASE_URL
    database_pool_size: PositiveInt = 4
    redis_url: str = DEFAULT_REDIS_URL
    redis_key_prefix: str = "shiftmark-dev:"
    secret_key: SecretStr = SecretStr("development-only")
    file_storage_url: str = (SERVER_DIRECTORY / ".data" / "files").as_uri()
    passkey_domain: str | None = "localhost"

    # LoggingMailSender replaces the SMTP client, so these three are never used.
    smtp_host: str = "smtp.invalid"
    smtp_port: PositiveInt = 587
    mail_from: str = "Shiftmark <no-reply@example.com>"

    @property
    def preview_origin(self) -> str:
        return f"http://localhost:{self.preview_port}"

    def model_post_init(self, _context: object, /) -> None:
        if self.passkey_domain == "localhost":
            self.passkey_origin = self.preview_origin
