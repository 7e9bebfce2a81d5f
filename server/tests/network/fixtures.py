"""An outbound network that reaches only the servers that the test has started."""

import socket
from contextlib import ExitStack

import pytest
from werkzeug import Request

from dev.servers.certificates import create_certificates
from dev.servers.http_server import run_http_server
from dev.servers.ports import LOOPBACK_HOST
from dev.servers.resolver import LocalResolver
from kithmail.gateway.network import OutboundNetwork
from kithmail.settings import OutboundSettings


@pytest.fixture(scope="session")
def untrusted_certificates(tmp_path_factory):
    return create_certificates(tmp_path_factory.mktemp("untrusted"))


@pytest.fixture
def resolver():
    return LocalResolver()


@pytest.fixture
def network(certificates, resolver):
    def open_connection(address, timeout):
        assert address in [(LOOPBACK_HOST, port) for port in resolver.port_map.values()]
        return socket.create_connection(address, timeout)

    settings = OutboundSettings(
        outbound_allowed_networks=[LOOPBACK_HOST], outbound_ca_file=certificates.ca_path
    )
    return OutboundNetwork(settings, resolver, open_connection)


@pytest.fixture
def network_client(app, network, monkeypatch):
    """An HTTP client of the application, which connects through `network`."""
    monkeypatch.setitem(app.extensions, "outbound_network", network)
    return app.test_client()


@pytest.fixture
def serve_https(certificates, resolver):
    """Return a function that serves a handler on `port` of each local host and returns its request log."""

    def start_server(handle_request, port=443, certificates=certificates):
        requests = []

        @Request.application
        def application(request):
            request.get_data()
            requests.append(request)
            return handle_request(request)

        resolver.port_map[port] = servers.enter_context(
            run_http_server(application, ssl_context=certificates.create_server_context())
        )
        return requests

    with ExitStack() as servers:
        yield start_server
