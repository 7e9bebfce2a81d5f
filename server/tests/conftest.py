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
def settings(database_url, tmp_path_factory):
    return Settings(
        database_url=database_url,
        redis_url=REDIS_URL,
        redis_prefix=f"kithmail-test-{secrets.token_hex(8)}",
        secret_key=secrets.token_hex(),
        blob_storage_url=tmp_path_factory.mktemp("blobs").as_uri(),
        bcrypt_cost=4,
    )


@pytest.fixture(scope="session")
def app(settings):
    return create_app(settings)


@pytest.fixture
def client(app):
    return app.test_client()
