"""The LMTP listener (RFC 2033) through which the MTA hands in mail."""

import asyncio
import logging
import signal
import socket
from collections.abc import Callable
from typing import AnyStr, TypeVar

from aiosmtpd.lmtp import LMTP
from aiosmtpd.smtp import Envelope, Session
from flask import Flask

from kithmail.mime import MAX_MESSAGE_BYTES
from kithmail.vendor_server.accounts.addresses import find_recipient_id
from kithmail.vendor_server.mail.delivery import deliver_to_recipients

Result = TypeVar("Result")

logger = logging.getLogger(__name__)


class LmtpConnection(LMTP):
    # Real mail exceeds the 1,000 bytes per line of RFC 5321 section 4.5.3.1.6.
    line_length_limit = MAX_MESSAGE_BYTES
    _reply_count = 1

    async def push(self, status: AnyStr) -> None:
        # RFC 2033 section 4.2: message data gets one reply per recipient, and aiosmtpd sends only one.
        for _ in range(self._reply_count):
            await super().push(status)
        is_data_prompt = isinstance(status, str) and status.startswith("354")
        self._reply_count = len(self.envelope.rcpt_tos) if is_data_prompt and self.envelope else 1


class DeliveryHandler:
    """aiosmtpd defines the names and the parameters of the `handle_` methods."""

    def __init__(self, app: Flask) -> None:
        self._app = app
        self._delivery_count = 0
        self._is_stopping = False

    async def handle_RCPT(  # noqa: N802
        self, _server: LMTP, _session: Session, envelope: Envelope, address: str, _options: list[str]
    ) -> str:
        if not address.isprintable() or not await self._run_in_thread(lambda: find_recipient_id(address)):
            return "550 5.1.1 No such user"
        envelope.rcpt_tos.append(address)
        return "250 2.1.5 OK"

    async def handle_DATA(self, _server: LMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        if self._is_stopping:
            return "451 4.3.2 Shutting down"
        raw = envelope.original_content or b""
        self._delivery_count += 1
        try:
            await self._run_in_thread(lambda: deliver_to_recipients(envelope.rcpt_tos, raw))
        except Exception as error:  # noqa: BLE001 - aiosmtpd ends the transaction only if this returns
            return await self.handle_exception(error)
        finally:
            self._delivery_count -= 1
        logger.info("Delivered %d bytes to %d recipients.", len(raw), len(envelope.rcpt_tos))
        return "250 2.0.0 Delivered"

    async def handle_exception(self, error: Exception) -> str:
        # aiosmtpd's own reply is 500, which would make the MTA bounce the message instead of keeping it.
        logger.error("An LMTP command failed.", exc_info=error)
        return "451 4.3.0 Temporary failure"

    async def finish_deliveries(self) -> None:
        self._is_stopping = True
        while self._delivery_count:
            await asyncio.sleep(0.05)

    async def _run_in_thread(self, function: Callable[[], Result]) -> Result:
        def run_in_app_context() -> Result:
            with self._app.app_context():
                return function()

        return await asyncio.to_thread(run_in_app_context)


async def start_lmtp_server(handler: DeliveryHandler, host: str, port: int) -> asyncio.Server:
    def create_connection() -> LmtpConnection:
        return LmtpConnection(
            handler, hostname=socket.gethostname(), data_size_limit=MAX_MESSAGE_BYTES, enable_SMTPUTF8=True
        )

    return await asyncio.get_running_loop().create_server(create_connection, host, port)


async def serve_lmtp(app: Flask, host: str, port: int) -> None:
    """Serve until SIGTERM or SIGINT, then acknowledge the deliveries that are in progress."""
    stop_event = asyncio.Event()
    for signal_number in (signal.SIGTERM, signal.SIGINT):
        asyncio.get_running_loop().add_signal_handler(signal_number, stop_event.set)
    handler = DeliveryHandler(app)
    server = await start_lmtp_server(handler, host, port)
    logger.info("Listening for LMTP on %s:%d.", host, port)
    await stop_event.wait()
    server.close()
    await handler.finish_deliveries()
