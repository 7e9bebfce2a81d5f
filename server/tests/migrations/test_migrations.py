import os
from contextlib import contextmanager
from subprocess import CalledProcessError

import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import text

from dev.servers.databases import SERVER_DIRECTORY, create_empty_database, run_alembic
from dev.servers.ports import wait_until
from kithmail.database import Model, db
from kithmail.schema_revision import SCHEMA_REVISION
from kithmail.settings import DatabaseSettings
from tests.migrations.schema_fixtures import (
    FIXTURE_DIRECTORY,
    FIXTURE_EMAIL,
    FIXTURE_TEXT,
    connect_database,
    read_tables,
)
from tests.operation.server_processes import run_module
from tests.vendor_server.fixtures import post_login, sign_in

FIXTURE_REVISIONS = sorted(path.stem for path in FIXTURE_DIRECTORY.glob("*.sql"))


@contextmanager
def load_fixture(revision):
    with create_empty_database() as url:
        with connect_database(url) as connection:
            script = (FIXTURE_DIRECTORY / f"{revision}.sql").read_bytes().decode()
            connection.execution_options(no_parameters=True).exec_driver_sql(script)
            connection.commit()
        yield DatabaseSettings(database_url=url).database_url


@pytest.fixture(scope="module", params=FIXTURE_REVISIONS)
def migrated_fixture(request):
    """Yield the URL of the migrated database, and its tables before the migration."""
    with load_fixture(request.param) as url:
        original_tables = read_tables(url)
        run_alembic(url, "upgrade", "head")
        yield url, original_tables


@pytest.fixture(scope="module")
def newer_database_url():
    with load_fixture(SCHEMA_REVISION) as url:
        with connect_database(url) as connection:
            connection.execute(text("UPDATE alembic_version SET version_num = '9999'"))
            connection.commit()
        yield url


def test_migrations_create_the_schema_of_the_models(app):
    with app.app_context():
        assert compare_metadata(MigrationContext.configure(db.session.connection()), Model.metadata) == []


def test_the_latest_migration_has_a_fixture():
    head = ScriptDirectory(str(SERVER_DIRECTORY / "migrations")).get_current_head()

    assert head in FIXTURE_REVISIONS, "Run `npm run generate:fixture:server`."


def test_a_migrated_fixture_keeps_every_value(migrated_fixture):
    url, original_tables = migrated_fixture
    tables = read_tables(url)

    lost_rows = [
        (table, original_row)
        for table in original_tables.keys() - {"alembic_version"}
        for original_row in original_tables[table]
        if not any(row == row | original_row for row in tables[table])
    ]
    assert lost_rows == []


def test_a_migrated_fixture_has_the_schema_of_the_models(migrated_fixture):
    with connect_database(migrated_fixture[0]) as connection:
        assert compare_metadata(MigrationContext.configure(connection), Model.metadata) == []


def test_the_user_of_a_migrated_fixture_reads_their_mail(migrated_fixture, create_configured_app):
    account = sign_in(create_configured_app(database_url=migrated_fixture[0]), FIXTURE_EMAIL)
    [summary] = account.list_summaries()

    assert account.fetch_body(summary["uid"])["visibleText"] == FIXTURE_TEXT


def test_a_killed_migration_leaves_the_old_schema_and_data():
    is_blocking = text("SELECT 1 FROM pg_locks WHERE pg_backend_pid() = ANY (pg_blocking_pids(pid))")
    with load_fixture(SCHEMA_REVISION) as url:
        run_alembic(url, "downgrade", "-1")
        expected_tables = read_tables(url)

        with connect_database(url) as connection:
            # Alembic updates this row after the statements of the migration.
            connection.execute(text("SELECT 1 FROM alembic_version FOR UPDATE"))
            with run_module(["alembic", "upgrade", "head"], os.environ | {"DATABASE_URL": url}) as process:
                wait_until(lambda: connection.scalar(is_blocking), "the migration to block")
                process.kill()
                process.wait()

        assert read_tables(url) == expected_tables


def test_the_server_is_not_ready_on_a_newer_database(newer_database_url, create_configured_app):
    client = create_configured_app(database_url=newer_database_url).test_client()

    assert client.get("/health/ready").status_code == 503


def test_the_server_does_not_write_to_a_newer_database(newer_database_url, create_configured_app):
    expected_tables = read_tables(newer_database_url)

    post_login(create_configured_app(database_url=newer_database_url).test_client(), FIXTURE_EMAIL)

    assert read_tables(newer_database_url) == expected_tables


def test_alembic_refuses_a_newer_database_and_keeps_it(newer_database_url):
    expected_tables = read_tables(newer_database_url)

    with pytest.raises(CalledProcessError):
        run_alembic(newer_database_url, "upgrade", "head")

    assert read_tables(newer_database_url) == expected_tables
