from functools import partial

import pytest

from dev.servers.ports import wait_until
from tests.contract.mail.factories import build_outgoing_message, build_raw_message
from tests.operation.blocked_delivery import block_deliveries
from tests.operation.server_processes import TIMEOUT_SECONDS, build_environment, run_api_server
from tests.vendor_server.fixtures import put_contact


@pytest.fixture(scope="module")
def other_server(settings, tmp_path_factory):
    with run_api_server(build_environment(settings), tmp_path_factory.mktemp("logs")) as server:
        yield server


def test_message_sent_through_one_process_notifies_a_socket_of_the_other(
    server, other_server, account, recipient
):
    with other_server.connect_socket(recipient) as socket:
        server.send_message(account, build_outgoing_message(account.email, recipient.email))

        assert socket.receive(TIMEOUT_SECONDS) == ["changed", {"scope": "mail"}]


def test_socket_receives_no_event_of_another_user(server, account, recipient):
    with server.connect_socket(account) as socket, server.connect_socket(recipient) as recipient_socket:
        recipient.deliver_message(build_raw_message())
        recipient_socket.receive(TIMEOUT_SECONDS)
        put_contact(account)

        assert socket.receive(TIMEOUT_SECONDS) == ["changed", {"scope": "collections"}]


def test_sign_out_through_one_process_closes_a_socket_of_the_other(server, other_server, account):
    with other_server.connect_socket(account) as socket:
        assert socket.connected

        server.request("DELETE", "/session", account.token)

        wait_until(lambda: not socket.connected, "the socket to close")


def test_concurrent_retries_through_both_processes_deliver_once(
    app, server, other_server, account, recipient
):
    message = build_outgoing_message(account.email, recipient.email)
    sends = [partial(process.send_message, account, message) for process in (server, other_server)]

    with block_deliveries(app, recipient, *sends) as futures:
        assert not any(future.done() for future in futures)

    assert [future.result().json()["status"] for future in futures] == ["sent", "sent"]
    assert recipient.list_subjects() == account.list_subjects("sent") == ["Plans"]
