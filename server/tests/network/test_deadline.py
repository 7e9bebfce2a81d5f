import socket

import pytest

from kithmail.gateway.network.deadline import limit_duration


@pytest.fixture
def socket_pair():
    connection, peer = socket.socketpair()
    with connection, peer:
        yield connection, peer


def test_interrupts_a_blocked_read(socket_pair):
    connection, _peer = socket_pair

    with pytest.raises(TimeoutError), limit_duration(connection, timeout=0):
        connection.recv(1)


def test_leaves_the_connection_open_after_a_completed_exchange(socket_pair):
    connection, peer = socket_pair

    with limit_duration(connection, timeout=60):
        peer.sendall(b"x")

    assert connection.recv(1) == b"x"
