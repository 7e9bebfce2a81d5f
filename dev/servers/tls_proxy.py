"""Presents another certificate in front of a local implicit TLS server."""

import asyncio
import ssl
from collections.abc import Iterator
from contextlib import closing, contextmanager, suppress

from dev.servers.event_loop import run_event_loop, start_listener
from dev.servers.ports import LOOPBACK_HOST

CHUNK_BYTES = 64 * 1024


async def copy_stream(reader: asyncio.StreamReader, writer: asyncio.StreamWriter) -> None:
    with closing(writer), suppress(ConnectionError, ssl.SSLError):
        while chunk := await reader.read(CHUNK_BYTES):
            writer.write(chunk)
            await writer.drain()


@contextmanager
def run_tls_proxy(
    server_context: ssl.SSLContext, target_context: ssl.SSLContext, target_port: int, port: int = 0
) -> Iterator[int]:
    """Yield a port that accepts TLS with `server_context` and forwards the data to `target_port`."""

    async def forward_connection(reader: asyncio.StreamReader, writer: asyncio.StreamWriter) -> None:
        target_reader, target_writer = await asyncio.open_connection(
            LOOPBACK_HOST, target_port, ssl=target_context
        )
        # Python 3.11 logs a traceback for a connection handler that ends by cancellation.
        with suppress(asyncio.CancelledError):
            await asyncio.gather(copy_stream(reader, target_writer), copy_stream(target_reader, writer))

    with run_event_loop() as loop:
        yield start_listener(
            loop, asyncio.start_server(forward_connection, LOOPBACK_HOST, port, ssl=server_context)
        )
