"""Runs every test of this directory against each implementation of `CollectionStore`."""

import secrets

import pytest

from dev.servers.dav_server import run_dav_server
from tests.contract.collections.collection_client import CollectionClient

# Each names a fixture that returns a function. The function takes an object kind and returns the bearer
# token of a new account that has one empty collection of that kind.
TOKEN_FACTORIES = {"gateway": "create_dav_token", "vendor": "create_vendor_token"}


@pytest.fixture(scope="package")
def dav_server(certificates):
    with run_dav_server(certificates) as server:
        yield server


@pytest.fixture
def create_dav_token(client, dav_server):
    def create_token(kind):
        username, password = f"{secrets.token_hex(4)}@test.example", secrets.token_hex()
        dav_server.set_password(username, password)
        dav_server.create_collection(username, "default", kind, "Default")
        login = {
            "type": "carddav" if kind == "contact" else "caldav",
            "url": dav_server.url,
            "username": username,
        }
        return client.post("/gateway/session", json={"password": password, "dav": login}).json["token"]

    return create_token


@pytest.fixture
def create_vendor_token(create_vendor_account):
    return lambda kind: create_vendor_account().token


@pytest.fixture(params=TOKEN_FACTORIES)
def create_collection(request, client):
    create_token = request.getfixturevalue(TOKEN_FACTORIES[request.param])
    return lambda kind: CollectionClient(client, create_token(kind), kind)


@pytest.fixture(params=["event", "task", "contact"])
def collection(request, create_collection):
    return create_collection(request.param)


@pytest.fixture
def calendar(create_collection):
    return create_collection("event")
