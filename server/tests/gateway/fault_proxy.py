"""A line-based proxy in front of a local IMAP or SMTP server. It records traffic and injects faults."""

import asyncio
import re
from contextlib import suppress

from dev.servers.event_loop import run_coroutine, start_listener
from dev.servers.ports import LOOPBACK_HOST


class FaultProxy:
    def __init__(self, loop, upstream_port, server_context=None, client_context=None):
        self.commands = []
        self.response_byte_count = 0
        self.closed_connection_count = 0
        # Pattern -> replacement, applied to each line of the server.
        self.replacements = {}
        # When set, the connection is cut in place of the next line of the server that matches.
        self.dropped_response = None
        self._handlers = {}
        self._client_writers = []
        self._loop = loop
        self._upstream_port = upstream_port
        self._client_context = client_context
        self.port = start_listener(
            loop, asyncio.start_server(self._serve_client, LOOPBACK_HOST, 0, ssl=server_context)
        )

    @property
    def connection_count(self):
        return len(self._client_writers)

    def count_commands(self, pattern):
        return sum(bool(re.search(pattern, command)) for command in self.commands)

    def reply_once(self, pattern, reply):
        """Answer the next command that matches with `reply`, in which "TAG" stands for the IMAP tag."""
        self._handlers[pattern] = lambda line: reply.replace("TAG", line.split()[0])

    def call_once(self, pattern, function):
        """Call `function` before the next command that matches is forwarded."""

        def call_and_forward(_line):
            function()

        self._handlers[pattern] = call_and_forward

    def disconnect_once(self, pattern):
        def raise_reset():
            raise ConnectionResetError

        self.call_once(pattern, raise_reset)

    def disconnect_clients(self):
        async def abort_transports():
            for writer in self._client_writers:
                writer.transport.abort()

        run_coroutine(self._loop, abort_transports())

    async def _serve_client(self, client_reader, client_writer):
        self._client_writers.append(client_writer)
        server_reader, server_writer = await asyncio.open_connection(
            LOOPBACK_HOST, self._upstream_port, ssl=self._client_context
        )
        tasks = [
            asyncio.create_task(self._forward_commands(client_reader, client_writer, server_writer)),
            asyncio.create_task(self._forward_responses(server_reader, client_writer)),
        ]
        with suppress(asyncio.CancelledError):
            await asyncio.wait(tasks, return_when=asyncio.FIRST_COMPLETED)
        for task in tasks:
            task.cancel()
        client_writer.transport.abort()
        server_writer.transport.abort()
        self.closed_connection_count += 1

    async def _forward_commands(self, reader, client_writer, server_writer):
        with suppress(OSError):
            while line := (await reader.readline()).decode("latin-1"):
                self.commands.append(line)
                pattern = next((pattern for pattern in self._handlers if re.search(pattern, line)), None)
                if pattern and (reply := await asyncio.to_thread(self._handlers.pop(pattern), line)):
                    client_writer.write(f"{reply}\r\n".encode())
                else:
                    server_writer.write(line.encode("latin-1"))

    async def _forward_responses(self, reader, client_writer):
        with suppress(OSError):
            while line := (await reader.readline()).decode("latin-1"):
                if self.dropped_response and re.search(self.dropped_response, line):
                    self.dropped_response = None
                    return
                for pattern, replacement in self.replacements.items():
                    line = re.sub(pattern, replacement, line)
                self.response_byte_count += len(line)
                client_writer.write(line.encode("latin-1"))
