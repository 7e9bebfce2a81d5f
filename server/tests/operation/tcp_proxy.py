"""A loopback proxy that simulates an outage without touching the service behind it."""

import asyncio
from contextlib import contextmanager

from dev.servers.event_loop import run_coroutine, run_event_loop, start_listener
from dev.servers.ports import LOOPBACK_HOST
from dev.servers.tls_proxy import copy_stream


class TcpProxy:
    def __init__(self, loop, open_upstream):
        self._loop = loop
        self._open_upstream = open_upstream
        self._is_reachable = True
        self._writers = []
        self.port = start_listener(loop, asyncio.start_server(self._forward_connection, LOOPBACK_HOST, 0))

    @contextmanager
    def simulate_outage(self):
        """Drop the open connections, and every new one until the context ends."""
        self._is_reachable = False
        run_coroutine(self._loop, self._close_connections())
        try:
            yield
        finally:
            self._is_reachable = True

    async def _close_connections(self):
        while self._writers:
            self._writers.pop().transport.abort()

    async def _forward_connection(self, reader, writer):
        if not self._is_reachable:
            writer.transport.abort()
            return
        self._writers.append(writer)
        upstream_reader, upstream_writer = await self._open_upstream()
        await asyncio.gather(copy_stream(reader, upstream_writer), copy_stream(upstream_reader, writer))


@contextmanager
def run_tcp_proxy(open_upstream):
    """`open_upstream` is a coroutine function that returns the reader and writer of a new connection."""
    with run_event_loop() as loop:
        yield TcpProxy(loop, open_upstream)
