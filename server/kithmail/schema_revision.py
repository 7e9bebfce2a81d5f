"""Keeps every process away from a database that belongs to another version of the server."""

from flask import Flask
from sqlalchemy import event
from sqlalchemy.engine.interfaces import DBAPIConnection

from kithmail.database import db

# The latest revision in migrations/versions/.
SCHEMA_REVISION = "0004"


class SchemaRevisionError(Exception):
    pass


def check_schema_revision(connection: DBAPIConnection, _pool_entry: object) -> None:
    cursor = connection.cursor()
    cursor.execute("SELECT version_num FROM alembic_version")
    revisions = [revision for (revision,) in cursor.fetchall()]
    connection.rollback()
    if revisions != [SCHEMA_REVISION]:
        connection.close()
        raise SchemaRevisionError(
            f"The database has revision {revisions}, but this server needs {SCHEMA_REVISION!r}."
        )


def init_schema_check(app: Flask) -> None:
    """Check each new connection, because a process must be able to start while PostgreSQL is down."""
    with app.app_context():
        event.listen(db.engine, "connect", check_schema_revision)
