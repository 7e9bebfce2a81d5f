import pytest

from dev.servers.dav_server import run_dav_server
from kithmail.gateway.dav import DavCollectionStore
from kithmail.records.gateway import VerifiedDavLogin
from tests.dav.accounts import HOME_PATH, PASSWORD, USERNAME, forward_request


@pytest.fixture
def dav_server(certificates):
    with run_dav_server(certificates) as server:
        server.set_password(USERNAME, PASSWORD)
        server.create_collection(USERNAME, "calendar", "event", "Work & life", "#3366ccff")
        yield server


@pytest.fixture
def serve_dav(serve_https, dav_server):
    """Return a function that serves Radicale, except for the requests to which `override` responds."""

    def start_proxy(override=lambda request: None, **options):
        return serve_https(
            lambda request: override(request) or forward_request(dav_server, request), **options
        )

    return start_proxy


@pytest.fixture
def store(network):
    return DavCollectionStore(
        network, VerifiedDavLogin("caldav", f"https://test.example{HOME_PATH}", USERNAME, None), PASSWORD
    )
