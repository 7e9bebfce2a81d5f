from pydantic import Field, SecretStr, field_validator
from pydantic_settings import BaseSettings
from sqlalchemy import make_url


class DatabaseSettings(BaseSettings):
    database_url: str = Field(repr=False)

    @field_validator("database_url")
    @classmethod
    def select_driver(cls, database_url: str) -> str:
        # SQLAlchemy 2.1 maps "postgresql://" to psycopg 3.
        url = make_url(database_url).set(drivername="postgresql+psycopg2")
        return url.render_as_string(hide_password=False)


class Settings(DatabaseSettings):
    """Settings of the whole server. Each is read from the environment variable of the same name."""

    redis_url: str = Field(repr=False)
    secret_key: SecretStr = Field(min_length=32)
    cors_origins: list[str] = []
