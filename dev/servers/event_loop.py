"""An asyncio event loop on a background thread, for servers that synchronous code starts."""

import asyncio
import threading
from collections.abc import Coroutine, Iterator
from contextlib import contextmanager
from typing import Any, TypeVar

Result = TypeVar("Result")


@contextmanager
def run_event_loop() -> Iterator[asyncio.AbstractEventLoop]:
    """Yield a running loop. Leaving the context cancels its tasks."""
    loop = asyncio.new_event_loop()
    stop_requested = asyncio.Event()

    def run_until_stopped() -> None:
        with asyncio.Runner(loop_factory=lambda: loop) as runner:
            runner.run(stop_requested.wait())

    thread = threading.Thread(target=run_until_stopped, daemon=True)
    thread.start()
    try:
        yield loop
    finally:
        loop.call_soon_threadsafe(stop_requested.set)
        thread.join()


def run_coroutine(loop: asyncio.AbstractEventLoop, coroutine: Coroutine[Any, Any, Result]) -> Result:
    return asyncio.run_coroutine_threadsafe(coroutine, loop).result()


def start_listener(loop: asyncio.AbstractEventLoop, coroutine: Coroutine[Any, Any, asyncio.Server]) -> int:
    """Run the server that `coroutine` creates until `loop` stops, and return its port."""
    server = run_coroutine(loop, coroutine)
    asyncio.run_coroutine_threadsafe(close_on_cancellation(server), loop)
    return server.sockets[0].getsockname()[1]


async def close_on_cancellation(server: asyncio.Server) -> None:
    # From Python 3.12, a cancelled serve_forever() waits for pooled client connections to close.
    try:
        await asyncio.sleep(float("inf"))
    finally:
        server.close()
