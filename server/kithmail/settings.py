import logging
from datetime import timedelta
from typing import Annotated, Literal

from pydantic import Field, FilePath, IPvAnyNetwork, SecretStr, ValidationError, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url

SecretKey = Annotated[SecretStr, Field(min_length=32)]

logger = logging.getLogger(__name__)


class DatabaseSettings(BaseSettings):
    database_url: str = Field(repr=False)

    @field_validator("database_url")
    @classmethod
    def select_driver(cls, database_url: str) -> str:
        # SQLAlchemy 2.1 maps "postgresql://" to psycopg 3.
        url = make_url(database_url).set(drivername="postgresql+psycopg2")
        return url.render_as_string(hide_password=False)


class VendorServerSettings(BaseSettings):
    # "s3://BUCKET/PREFIX" or "file:///DIRECTORY". A server that is only a gateway needs none.
    blob_storage_url: str | None = Field(default=None, pattern=r"^(s3://[^/]|file:///)")
    session_lifetime: timedelta = timedelta(days=30)
    bcrypt_cost: int = Field(default=12, ge=4, le=31)
    # Without a relay, users can write only to each other.
    smtp_relay_host: str | None = None
    smtp_relay_port: int = 587
    smtp_relay_security: Literal["ssl", "starttls", "none"] = "starttls"
    smtp_relay_ca_file: FilePath | None = None
    smtp_relay_username: str | None = None
    smtp_relay_password: SecretStr = SecretStr("")


class OutboundSettings(BaseSettings):
    # Networks that the gateway may reach in addition to public addresses.
    outbound_allowed_networks: list[IPvAnyNetwork] = []
    # Ports and inclusive [first, last] ranges, in addition to the standard ports of each protocol.
    outbound_allowed_ports: list[int | tuple[int, int]] = []
    # Certificate authorities in PEM format, trusted in addition to those of the system.
    outbound_ca_file: FilePath | None = None


class Settings(DatabaseSettings, OutboundSettings, VendorServerSettings):
    """Settings of the whole server. Each is read from the environment variable of the same name."""

    # A validation error would otherwise quote the secrets.
    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)

    redis_url: str = Field(repr=False)
    # Starts every Redis key, channel and queue name, so that several deployments can share one Redis.
    redis_prefix: str = "kithmail"
    # The number of reverse proxies in front of the server that append to X-Forwarded-For.
    trusted_proxy_count: int = Field(default=0, ge=0)
    secret_key: SecretKey
    # Tokens issued with these keys stay valid until they expire, so that `secret_key` can be rotated.
    previous_secret_keys: list[SecretKey] = []
    gateway_token_lifetime: timedelta = timedelta(minutes=25)
    cors_origins: list[str] = []


def load_settings() -> Settings:
    try:
        return Settings()
    except ValidationError as error:
        # The log formatter omits the message of an exception.
        logger.critical("The server cannot start: %s", error)
        raise
