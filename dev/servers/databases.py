"""Creates, migrates and drops databases on the developer's PostgreSQL server."""

import os
import subprocess
import sys
import uuid
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

from sqlalchemy import Connection, NullPool, create_engine, make_url, text

SERVER_DIRECTORY = Path(__file__).parents[2] / "server"
DATABASE_URL = os.environ.get("DATABASE_URL", "postgresql:///kithmail_dev")
REDIS_URL = os.environ.get("REDIS_URL", "redis://127.0.0.1:6379/0")


@contextmanager
def connect_maintenance_database() -> Iterator[Connection]:
    url = make_url(DATABASE_URL).set(drivername="postgresql+psycopg2", database="postgres")
    with create_engine(url, isolation_level="AUTOCOMMIT", poolclass=NullPool).connect() as connection:
        yield connection


def ensure_database(database_url: str) -> None:
    name = make_url(database_url).database
    with connect_maintenance_database() as connection:
        if not connection.scalar(text("SELECT 1 FROM pg_database WHERE datname = :name"), {"name": name}):
            connection.execute(text(f'CREATE DATABASE "{name}"'))


def run_alembic(database_url: str, *arguments: str) -> None:
    subprocess.run(
        [sys.executable, "-m", "alembic", *arguments],
        cwd=SERVER_DIRECTORY,
        env={**os.environ, "DATABASE_URL": database_url},
        check=True,
    )


def prepare_database(database_url: str) -> None:
    """Create the database of `database_url` when it is missing, and apply all migrations."""
    ensure_database(database_url)
    run_alembic(database_url, "upgrade", "head")


def drop_database(name: str) -> None:
    with connect_maintenance_database() as connection:
        connection.execute(text(f'DROP DATABASE IF EXISTS "{name}" WITH (FORCE)'))


@contextmanager
def create_empty_database() -> Iterator[str]:
    """Yield the URL of a new database, and drop the database afterwards."""
    name = f"kithmail_test_{uuid.uuid4().hex}"
    database_url = make_url(DATABASE_URL).set(database=name).render_as_string(hide_password=False)
    try:
        ensure_database(database_url)
        yield database_url
    finally:
        drop_database(name)


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Like `create_empty_database`, with all migrations applied."""
    with create_empty_database() as database_url:
        prepare_database(database_url)
        yield database_url
