"""The application's Redis client. Every key, channel and queue name starts with `Settings.redis_prefix`."""

from typing import Any

from flask import Flask, current_app
from redis import Redis

from kithmail.settings import Settings

REDIS_TIMEOUT_SECONDS = 3
REDIS_OPTIONS: dict[str, Any] = {
    "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
    "socket_timeout": REDIS_TIMEOUT_SECONDS,
    "socket_keepalive": True,
    # Each watched vendor account holds a connection, and redis-py allows 100 by default.
    "max_connections": 10_000,
}


def init_redis(app: Flask, settings: Settings) -> None:
    app.config["REDIS_PREFIX"] = settings.redis_prefix
    app.extensions["redis"] = Redis.from_url(settings.redis_url, **REDIS_OPTIONS)


def get_redis() -> Redis:
    client: Redis = current_app.extensions["redis"]
    return client


def build_redis_name(name: str) -> str:
    return f"{current_app.config['REDIS_PREFIX']}:{name}"
