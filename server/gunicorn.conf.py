"""gunicorn reads this file from the working directory. Command-line options override it.

The master process must not import the application: each worker imports it after gevent's monkey patching.
"""

import gc
import os
import time

from gunicorn.workers.base import Worker

from kithmail.structured_logs import build_logging_config

# Above the object count of a page of summaries, which reference counting frees anyway. The default is 700.
GC_ALLOCATION_THRESHOLD = 20_000

wsgi_app = "kithmail.app:create_app()"
worker_class = "gevent"
workers = int(os.environ.get("WEB_CONCURRENCY", os.cpu_count() or 1))
# Each connected account holds a WebSocket connection.
worker_connections = 4000
graceful_timeout = 30
# An idle connection delays a graceful shutdown by this many seconds.
keepalive = 5
control_socket_disable = True
logconfig_dict = build_logging_config()


def close_websockets_on_shutdown(worker: Worker) -> None:
    """Make the apps reconnect to another worker, instead of holding this one until `graceful_timeout`."""
    while worker.alive:
        time.sleep(1)
    # The worker keeps accepting connections for up to a second after the signal.
    while True:
        worker.wsgi.extensions["socketio"].server.eio.disconnect()
        time.sleep(1)


def post_worker_init(worker: Worker) -> None:
    import gevent

    from kithmail.cooperative import make_psycopg2_cooperative

    make_psycopg2_cooperative()
    # This debugging aid stores a call stack for each of the five greenlets of a connected account.
    gevent.config.track_greenlet_tree = False
    # A large response would otherwise trigger collections that traverse every imported module.
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    gevent.spawn(close_websockets_on_shutdown, worker)
