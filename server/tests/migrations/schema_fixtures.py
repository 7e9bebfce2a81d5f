from pathlib import Path

from sqlalchemy import NullPool, create_engine, inspect, make_url, text

FIXTURE_DIRECTORY = Path(__file__).parent / "fixtures"
FIXTURE_EMAIL = "vera@kithmail.example"
FIXTURE_TEXT = "Grüße, привет: it's 100% 'quoted'"


def connect_database(database_url):
    url = make_url(database_url).set(drivername="postgresql+psycopg2")
    return create_engine(url, poolclass=NullPool, client_encoding="utf8").connect()


def read_tables(database_url):
    """Return the rows of each table, as dictionaries."""
    with connect_database(database_url) as connection:
        return {
            table: connection.scalars(text(f"SELECT to_jsonb(entry) FROM {table} AS entry ORDER BY 1")).all()
            for table in inspect(connection).get_table_names()
        }
