"""An SMTP client with a limit on what it reads, and the meaning of its replies."""

import io
import smtplib
import socket
from typing import Any

from kithmail.errors import ApiError, ServerUnreachableError

ERROR_DETAILS = {"protocol": "smtp"}
# The name appears in the Received field of each message, so it must not identify the gateway's host.
CLIENT_NAME = "[127.0.0.1]"
MAX_REPLY_LENGTH = 500
MAX_RECEIVED_BYTES = 1024 * 1024

Reply = tuple[int, bytes]


class LimitedReader(io.RawIOBase):
    def __init__(self, connected_socket: socket.socket) -> None:
        self._socket = connected_socket
        self._received_byte_count = 0

    def readable(self) -> bool:
        return True

    def readinto(self, buffer: Any) -> int:
        byte_count = self._socket.recv_into(buffer)
        self._received_byte_count += byte_count
        if self._received_byte_count > MAX_RECEIVED_BYTES:
            raise OSError(f"the replies exceed {MAX_RECEIVED_BYTES} bytes")
        return byte_count


class SmtpClient(smtplib.SMTP):
    """smtplib on a socket that is already connected. By itself, it would collect an endless reply."""

    def __init__(self, connected_socket: socket.socket) -> None:
        super().__init__(local_hostname=CLIENT_NAME)
        self.sock = self.connected_socket = connected_socket
        self.file = io.BufferedReader(LimitedReader(connected_socket))


def is_permanent_failure(reply: Reply) -> bool:
    return reply[0] // 100 == 5


def format_reply(reply: Reply) -> str:
    return f"{reply[0]} {' '.join(reply[1].decode(errors='replace').split())}"[:MAX_REPLY_LENGTH]


def check_reply(reply: Reply, refusal_class: type[ApiError], expected_digit: int = 2) -> None:
    """Raise unless the first digit of the code is `expected_digit`: `refusal_class` for 5, else transient."""
    if reply[0] // 100 != expected_digit:
        error_class = refusal_class if is_permanent_failure(reply) else ServerUnreachableError
        raise error_class(f"The SMTP server replied: {format_reply(reply)}", ERROR_DETAILS)
