"""Writes fixtures/REVISION.sql: a database of the current schema that the server's own code has filled."""

import re
import secrets
import subprocess
from pathlib import Path
from tempfile import TemporaryDirectory

from sqlalchemy import make_url, text

from dev.servers.databases import REDIS_URL, create_temporary_database
from dev.servers.resolver import LocalResolver
from kithmail.app import create_app
from kithmail.database import db
from kithmail.gateway.sending.attempts import claim_attempt
from kithmail.schema_revision import SCHEMA_REVISION
from kithmail.settings import Settings
from kithmail.vendor_server.accounts.users import create_user
from kithmail.vendor_server.outbound.models import OutboundRow, SubmissionRow
from tests.migrations.schema_fixtures import FIXTURE_DIRECTORY, FIXTURE_EMAIL, FIXTURE_TEXT, read_tables
from tests.vendor_server.fixtures import PASSWORD, put_contact, run_in_app, sign_in

# Comments, psql commands and settings differ between PostgreSQL versions.
NONPORTABLE_LINES = re.compile(rb"^(--.*|\\.*|SET .*|)\n", re.MULTILINE)


def add_sending_rows():
    """Insert the rows of a submission directly, because the API would also queue a Celery task."""
    claim_attempt("sam@work.example", "key").save_state("sent")
    user_id = db.session.scalar(text("SELECT id FROM users"))
    content_id = db.session.scalar(text("SELECT id FROM message_contents"))
    db.session.add(SubmissionRow(user_id=user_id, key_hash=bytes(32), refused_addresses=[]))
    db.session.add(
        OutboundRow(
            user_id=user_id, content_id=content_id, sender=FIXTURE_EMAIL, recipients=["ada@studio.example"]
        )
    )
    db.session.commit()


def fill_database(app):
    run_in_app(app, create_user, FIXTURE_EMAIL, "Vera Novak", PASSWORD)
    account = sign_in(app, FIXTURE_EMAIL)
    raw = (
        f"From: ada@studio.example\r\nContent-Type: text/plain; charset=utf-8\r\n\r\n{FIXTURE_TEXT}".encode()
    )
    archived_uid, flagged_uid = account.add_messages(raw, raw)
    account.move_messages([archived_uid], "archive")
    account.set_flag([flagged_uid], "flagged")
    put_contact(account)
    run_in_app(app, add_sending_rows)


def generate_fixture():
    with create_temporary_database() as database_url, TemporaryDirectory() as blob_directory:
        settings = Settings(
            database_url=database_url,
            redis_url=REDIS_URL,
            redis_prefix=f"kithmail-fixture-{secrets.token_hex(8)}",
            secret_key=secrets.token_hex(),
            blob_storage_url=Path(blob_directory).as_uri(),
            bcrypt_cost=4,
        )
        fill_database(create_app(settings, LocalResolver()))
        if empty_tables := [table for table, rows in read_tables(database_url).items() if not rows]:
            raise SystemExit(f"{__file__} must add rows to: {', '.join(empty_tables)}.")
        libpq_url = make_url(database_url).set(drivername="postgresql").render_as_string(hide_password=False)
        options = ["--inserts", "--no-owner", "--no-privileges", "--no-comments", "--encoding=UTF8"]
        dump = subprocess.check_output(["pg_dump", *options, libpq_url])
    (FIXTURE_DIRECTORY / f"{SCHEMA_REVISION}.sql").write_bytes(NONPORTABLE_LINES.sub(b"", dump))


if __name__ == "__main__":
    generate_fixture()
