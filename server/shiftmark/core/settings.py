from typing import Annotated, Literal, Self

from pydantic import BeforeValidator, Field, PositiveFloat, PositiveInt, SecretStr, ValidationError
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

Sha256Fingerprint = Annotated[str, Field(pattern=r"^([0-9A-F]{2}:){31}[0-9A-F]{2}$")]


def _split_at_commas(value: object) -> object:
    return [item.strip() for item in value.split(",")] if isinstance(value, str) else value


class DatabaseSettings(BaseSettings):
    """The subset of the settings that migrations and CLI commands need."""

    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_url: str = Field(pattern=r"^postgres(ql)?(\+psycopg)?://")
    database_pool_size: PositiveInt = 10

    @classmethod
    def load(cls) -> Self:
        """Read the environment, or exit with one line per missing or invalid variable."""
        try:
            return cls()
        except ValidationError as error:
            lines = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
            raise SystemExit("\n".join(["Invalid environment variables:", *lines])) from None


class Settings(DatabaseSettings):
    redis_url: str = Field(pattern=r"^rediss?://")
    redis_key_prefix: str = "shiftmark:"
    secret_key: SecretStr
    file_storage_url: str = Field(pattern=r"^(file|s3)://")
    job_interval_seconds: PositiveFloat = 60

    smtp_host: str
    smtp_port: PositiveInt
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_from: str

    sign_in_limit_per_client: PositiveInt = 1500

    passkey_domain: str | None = None
    # The web origin of passkey ceremonies, when it is not https://PASSKEY_DOMAIN.
    passkey_origin: str | None = None
    ios_app_id: str | None = None
    android_package_name: str | None = None
    android_certificate_fingerprints: Annotated[
        list[Sha256Fingerprint], NoDecode, BeforeValidator(_split_at_commas)
    ] = Field(default_factory=list)
