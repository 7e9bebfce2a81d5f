"""The Celery application: its tasks and their schedule."""

from collections.abc import Callable
from datetime import timedelta

from celery import Celery
from flask import Flask

from kithmail.redis_client import REDIS_TIMEOUT_SECONDS
from kithmail.settings import Settings
from kithmail.vendor_server.accounts.sessions import delete_expired_sessions
from kithmail.vendor_server.mail.contents import delete_unreferenced_contents
from kithmail.vendor_server.outbound.queue import enqueue_due_messages, relay_outbound_message


def register_task(app: Flask, function: Callable[..., None], interval: timedelta | None = None) -> None:
    """Register `function` under its name. With `interval`, Celery beat runs it periodically."""

    def run_in_app_context(*arguments: object) -> None:
        with app.app_context():
            function(*arguments)

    celery = app.extensions["celery"]
    name = function.__name__
    celery.task(run_in_app_context, name=name, shared=False)
    if interval:
        options = {"expires": interval.total_seconds()}
        celery.conf.beat_schedule[name] = {"task": name, "schedule": interval, "options": options}


def init_tasks(app: Flask, settings: Settings) -> None:
    celery = app.extensions["celery"] = Celery("kithmail", broker=settings.redis_url)
    celery.conf.update(
        beat_schedule={},
        broker_transport_options={
            "global_keyprefix": f"{settings.redis_prefix}:",
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
            "socket_timeout": REDIS_TIMEOUT_SECONDS,
            # A request that enqueues a task does not wait for an unreachable Redis.
            "max_retries": 0,
        },
        # A worker does wait for it, without a limit.
        broker_connection_max_retries=None,
        broker_connection_retry_on_startup=True,
        task_ignore_result=True,
        worker_prefetch_multiplier=1,
        worker_enable_remote_control=False,
    )
    register_task(app, relay_outbound_message)
    register_task(app, enqueue_due_messages, timedelta(seconds=30))
    register_task(app, delete_expired_sessions, timedelta(hours=1))
    register_task(app, delete_unreferenced_contents, timedelta(hours=1))
