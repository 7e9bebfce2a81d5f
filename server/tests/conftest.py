import secrets

import pytest

from dev.servers.databases import REDIS_URL, create_temporary_database
from kithmail.app import create_app
from kithmail.settings import Settings


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture(scope="session")
def settings(database_url):
    return Settings(database_url=database_url, redis_url=REDIS_URL, secret_key=secrets.token_hex())


@pytest.fixture(scope="session")
def app(settings):
    return create_app(settings)


@pytest.fixture
def client(app):
    return app.test_client()
