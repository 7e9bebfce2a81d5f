"""The state directory, database and Redis keys of one stack."""

import hashlib
import secrets
import tempfile
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

import click
import redis
from sqlalchemy import make_url
from sqlalchemy.exc import OperationalError

from dev.servers import databases
from dev.servers.databases import DATABASE_URL, REDIS_URL

PERSISTENT_STATE_DIRECTORY = Path(__file__).parents[2] / ".state"


def check_services() -> None:
    try:
        with databases.connect_maintenance_database(), redis.Redis.from_url(REDIS_URL) as client:
            client.ping()
    except OperationalError as error:
        reason = str(error.orig).splitlines()[0]
        raise click.ClickException(
            f"PostgreSQL is required. Start it or set DATABASE_URL ({reason})"
        ) from None
    except redis.RedisError as error:
        raise click.ClickException(f"Redis is required. Start it or set REDIS_URL ({error})") from None


@contextmanager
def open_temporary_storage() -> Iterator[tuple[Path, str]]:
    """Yield a state directory and a database URL, and delete both afterwards."""
    with (
        tempfile.TemporaryDirectory(prefix="kithmail-stack-") as state_directory,
        databases.create_temporary_database() as database_url,
    ):
        yield Path(state_directory), database_url


@contextmanager
def open_persistent_storage(first_port: int) -> Iterator[tuple[Path, str]]:
    """Yield the state directory and the database URL that belong to this checkout and `first_port`."""
    state_directory = PERSISTENT_STATE_DIRECTORY / str(first_port)
    url = make_url(DATABASE_URL)
    name = f"{url.database}_{hashlib.sha256(bytes(state_directory)).hexdigest()[:8]}"
    if not state_directory.exists():
        # Its rows refer to blobs that were deleted with the state directory.
        databases.drop_database(name)
        state_directory.mkdir(parents=True)
    database_url = url.set(database=name).render_as_string(hide_password=False)
    databases.prepare_database(database_url)
    yield state_directory, database_url


@contextmanager
def create_redis_prefix() -> Iterator[str]:
    """Yield a unique key prefix, and delete the keys that contain it afterwards."""
    prefix = f"kithmail-stack-{secrets.token_hex(8)}"
    try:
        yield prefix
    finally:
        with redis.Redis.from_url(REDIS_URL) as client:
            for key in client.scan_iter(f"*{prefix}*", count=1000):
                client.delete(key)
