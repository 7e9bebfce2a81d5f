"""Sends IMAP commands and translates their failures to `ApiError`.

`IMAPClient` opens its own socket, which would bypass the outbound network policy, and discards the COPYUID,
ESEARCH and LIST-STATUS responses. So imaplib frames the commands, and imapclient parses the responses.
"""

import imaplib
import logging
import re
import socket
from collections.abc import Callable, Iterator
from contextlib import contextmanager, suppress
from typing import Any

from imapclient.exceptions import ProtocolError

from kithmail.cooperative import Result, run_in_native_thread
from kithmail.errors import ApiError, NotFoundError, OperationRefusedError, ServerUnreachableError
from kithmail.gateway.spooling import SpooledMessage

ERROR_DETAILS = {"protocol": "imap"}
MAX_LITERAL_BYTES = 32 * 1024 * 1024
# The text outside literals is parsed in pure Python, so it has lower limits.
MAX_TEXT_BYTES = 4 * 1024 * 1024
MAX_LINE_COUNT = 25_000
MAX_INLINE_PARSING_BYTES = 16 * 1024
MAX_REPLY_LENGTH = 500
# The response codes of RFC 5530, and the wording of servers that send none.
TRANSIENT_REPLY = re.compile(
    r"\[(UNAVAILABLE|INUSE|SERVERBUG|EXPUNGEISSUED|THROTTLED|LIMIT)\]|try again later|temporar(y|ily) "
    r"|(too many|maximum number of) [\w ]*(connections|sessions|requests)",
    re.IGNORECASE,
)
MISSING_MAILBOX_REPLY = re.compile(r"\[(NONEXISTENT|TRYCREATE)\]", re.IGNORECASE)
# imapclient checks the syntax of a response, but not the number and the types of its fields.
RESPONSE_SHAPE_ERRORS = (AttributeError, LookupError, RecursionError, TypeError, ValueError)

# The untagged responses and response codes of one command by name, in imaplib's format.
Responses = dict[str, list[Any]]

logger = logging.getLogger(__name__)


class ConnectionLostError(ServerUnreachableError):
    """The connection is unusable, and the last command may or may not have been executed."""


class ResponseTooLargeError(ConnectionLostError):
    """The rest of the response was not read."""


class TransientRefusalError(ServerUnreachableError):
    """The server replied that it cannot execute the command at the moment."""


def classify_refusal(reply: str, default_class: type[ApiError]) -> ApiError:
    message = f"The IMAP server replied: {reply[:MAX_REPLY_LENGTH]}"
    if default_class is OperationRefusedError and MISSING_MAILBOX_REPLY.match(reply):
        return NotFoundError(message, ERROR_DETAILS)
    if default_class is not ConnectionLostError and TRANSIENT_REPLY.search(reply):
        return TransientRefusalError(message, ERROR_DETAILS)
    return default_class(message, ERROR_DETAILS)


@contextmanager
def translate_errors(refusal_class: type[ApiError] = OperationRefusedError) -> Iterator[None]:
    try:
        yield
    except (imaplib.IMAP4.abort, ProtocolError, OSError) as error:
        message = f"The IMAP connection failed: {str(error)[:MAX_REPLY_LENGTH]}"
        raise ConnectionLostError(message, ERROR_DETAILS) from error
    except imaplib.IMAP4.error as error:
        raise classify_refusal(str(error), refusal_class) from error
    except RESPONSE_SHAPE_ERRORS as error:
        logger.exception("An IMAP response has an unexpected shape.")
        raise ConnectionLostError("The IMAP server sent a malformed response.", ERROR_DETAILS) from error


def parse_lines(parse: Callable[[list[Any]], Result], lines: list[Any]) -> Result:
    """Call `parse` with one entry of `Responses`, without blocking the worker when that is long."""
    byte_count = sum(len(line[0] if isinstance(line, tuple) else line) for line in lines)
    return (
        parse(lines) if byte_count <= MAX_INLINE_PARSING_BYTES else run_in_native_thread(lambda: parse(lines))
    )


class ImapTransport(imaplib.IMAP4):
    """imaplib on a socket that is already connected, with a limit on the size of a command's responses."""

    def __init__(self, connected_socket: socket.socket) -> None:
        self.sock = connected_socket
        self._reset_counters()
        super().__init__()

    def open(self, host: str = "", port: int = 0, timeout: float | None = None) -> None:
        self.attach_socket(self.sock)

    def attach_socket(self, connected_socket: socket.socket) -> None:
        # A new reader also discards any plaintext that was injected after STARTTLS.
        self.sock = connected_socket
        self._reader = connected_socket.makefile("rb")

    def read(self, size: int) -> bytes:
        self._literal_byte_count += size
        if self._literal_byte_count > MAX_LITERAL_BYTES:
            raise ResponseTooLargeError(
                f"The IMAP response exceeds {MAX_LITERAL_BYTES} bytes.", ERROR_DETAILS
            )
        return self._reader.read(size)

    def readline(self) -> bytes:
        line = self._reader.readline(MAX_TEXT_BYTES - self._text_byte_count + 1)
        self._text_byte_count += len(line)
        self._line_count += 1
        if self._text_byte_count > MAX_TEXT_BYTES or self._line_count > MAX_LINE_COUNT:
            message = f"The IMAP response exceeds {MAX_LINE_COUNT} lines or {MAX_TEXT_BYTES} bytes of text."
            raise ResponseTooLargeError(message, ERROR_DETAILS)
        return line

    def _reset_counters(self) -> None:
        self._literal_byte_count: int = 0
        self._text_byte_count: int = 0
        self._line_count: int = 0

    def send(self, data: Any) -> None:
        for chunk in data.iterate_chunks() if isinstance(data, SpooledMessage) else [data]:
            self.sock.sendall(chunk)

    def shutdown(self) -> None:
        with suppress(OSError), self.sock:
            self._reader.close()

    def run_command(
        self,
        command: str,
        *arguments: str | bytes,
        literal: bytes | SpooledMessage | None = None,
        refusal_class: type[ApiError] = OperationRefusedError,
    ) -> Responses:
        """Run one command. `literal` is its last argument. A permanent refusal raises `refusal_class`."""
        self._reset_counters()
        self.literal = literal  # type: ignore[assignment]
        with translate_errors(refusal_class):
            status, reply = self.xatom(command, *arguments)  # type: ignore[arg-type]
            if status != "OK":
                # Only the mailbox size updates of a failed command are of use to the next one.
                for name in self.untagged_responses.keys() - {"EXISTS", "EXPUNGE"}:
                    del self.untagged_responses[name]
                raise self.error(reply[-1].decode(errors="replace"))
        responses, self.untagged_responses = self.untagged_responses, {}
        return responses
