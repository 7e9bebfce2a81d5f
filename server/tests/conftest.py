import secrets

import pytest

from dev.servers.certificates import create_certificates
from dev.servers.databases import REDIS_URL, create_temporary_database
from dev.servers.resolver import LocalResolver
from dev.servers.stack.storage import create_redis_prefix
from kithmail.app import create_app
from kithmail.settings import Settings

pytest_plugins = ["tests.gateway.fixtures", "tests.network.fixtures", "tests.vendor_server.fixtures"]


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture(scope="session")
def redis_prefix():
    with create_redis_prefix() as prefix:
        yield prefix


@pytest.fixture(scope="session")
def certificates(tmp_path_factory):
    return create_certificates(tmp_path_factory.mktemp("certificates"))


@pytest.fixture(scope="session")
def settings(database_url, certificates, redis_prefix, tmp_path_factory):
    return Settings(
        database_url=database_url,
        redis_url=REDIS_URL,
        redis_prefix=redis_prefix,
        secret_key=secrets.token_hex(),
        blob_storage_url=tmp_path_factory.mktemp("blobs").as_uri(),
        bcrypt_cost=4,
        outbound_allowed_networks=["127.0.0.1/32"],
        outbound_allowed_ports=[(1024, 65535)],
        outbound_ca_file=certificates.ca_path,
    )


@pytest.fixture(scope="session")
def app(settings):
    return create_app(settings, LocalResolver())


@pytest.fixture(scope="session")
def create_configured_app(settings):
    """Return a function that creates another application on the same database, with changed settings."""
    return lambda **changes: create_app(settings.model_copy(update=changes), LocalResolver())


@pytest.fixture
def client(app):
    return app.test_client()
