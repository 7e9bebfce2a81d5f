"""Socket.IO through gunicorn's gevent worker, as in production."""

import json
import queue
from contextlib import closing, contextmanager

import pytest
import socketio
import websocket

from dev.servers.ports import LOOPBACK_HOST, wait_until
from tests.contract.mail.factories import build_raw_message
from tests.operation.server_processes import TIMEOUT_SECONDS, build_environment, run_api_server

MAIL_EVENT = ("changed", {"scope": "mail"})


@pytest.fixture(scope="module")
def api_server(settings, tmp_path_factory):
    environment = build_environment(
        settings,
        outbound_allowed_networks=json.dumps([f"{LOOPBACK_HOST}/32"]),
        outbound_allowed_ports=json.dumps(settings.outbound_allowed_ports),
        outbound_ca_file=settings.outbound_ca_file,
    )
    with run_api_server(environment, tmp_path_factory.mktemp("logs")) as server:
        yield server


@pytest.fixture
def account(create_gateway_account, imap_proxy):
    # An IP address keeps the production resolver from sending a DNS query.
    return create_gateway_account(imap={"host": LOOPBACK_HOST, "port": imap_proxy.port})


@contextmanager
def connect_socket(api_server, auth):
    """Yield a function that waits for the next event and returns its name and argument."""
    events = queue.Queue()
    client = socketio.Client(reconnection=False, request_timeout=TIMEOUT_SECONDS)
    for name in ("changed", "connect_error", "disconnect"):
        client.on(name, lambda argument, name=name: events.put((name, argument)))
    client.connect(
        f"http://{LOOPBACK_HOST}:{api_server.port}", auth=auth, transports=["websocket"], wait=False
    )
    try:
        yield lambda: events.get(timeout=TIMEOUT_SECONDS)
    finally:
        client.disconnect()


@pytest.mark.parametrize("auth", [None, {"token": 5}, {"token": "unknown"}, {"token": "gateway.abc"}])
def test_refuses_an_invalid_token(api_server, auth):
    with connect_socket(api_server, auth) as receive_event:
        assert receive_event() == ("connect_error", {"message": "invalid_token"})


def test_declines_websocket_compression(api_server):
    url = f"ws://{LOOPBACK_HOST}:{api_server.port}/socket.io/?EIO=4&transport=websocket"
    header = {"Sec-WebSocket-Extensions": "permessage-deflate"}
    with closing(websocket.create_connection(url, TIMEOUT_SECONDS, header=header)) as connection:
        assert "sec-websocket-extensions" not in connection.getheaders()


def test_reports_new_mail_after_the_initial_event(api_server, account):
    with connect_socket(api_server, {"token": account.token}) as receive_event:
        assert receive_event() == MAIL_EVENT

        account.deliver_message(build_raw_message())

        assert receive_event() == MAIL_EVENT


def test_closes_the_imap_connection_when_the_app_disconnects(api_server, account, imap_proxy):
    with connect_socket(api_server, {"token": account.token}) as receive_event:
        receive_event()
        assert imap_proxy.closed_connection_count == 0

    wait_until(lambda: imap_proxy.closed_connection_count == 1, "the IDLE connection to close")


def test_disconnects_when_the_imap_connection_ends(api_server, account, imap_proxy):
    with connect_socket(api_server, {"token": account.token}) as receive_event:
        receive_event()

        imap_proxy.disconnect_clients()

        assert receive_event() == ("disconnect", "server disconnect")
