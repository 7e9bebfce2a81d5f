"""Runs the server's real entry points, configured through the environment as in production."""

import json
import os
import sys
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path
from subprocess import Popen

import requests
import socketio

from dev.servers.databases import SERVER_DIRECTORY
from dev.servers.ports import LOOPBACK_HOST, find_free_port, wait_for_port
from dev.servers.processes import run_process

TIMEOUT_SECONDS = 60
SHARED_SETTING_NAMES = {"database_url", "redis_url", "redis_prefix", "blob_storage_url", "bcrypt_cost"}


def build_environment(settings, **changes):
    values = settings.model_dump(include=SHARED_SETTING_NAMES)
    values |= {"secret_key": settings.secret_key.get_secret_value(), "log_level": "DEBUG", **changes}
    return os.environ | {name.upper(): str(value) for name, value in values.items()}


def run_module(arguments, environment, **popen_options):
    command = [sys.executable, "-m", *arguments]
    return run_process(command, cwd=SERVER_DIRECTORY, env=environment, **popen_options)


@dataclass
class ApiServer:
    process: Popen
    port: int
    log_path: Path

    def request(self, method, path, token="", **options):
        url = f"http://{LOOPBACK_HOST}:{self.port}{path}"
        headers = {"Authorization": f"Bearer {token}", "Connection": "close"}
        return requests.request(method, url, headers=headers, timeout=TIMEOUT_SECONDS, **options)

    def send_message(self, account, message):
        """Use the Message-ID as the idempotency key."""
        form = {"message": (None, json.dumps(message))}
        query = {"idempotencyKey": message["messageId"]}
        return self.request("POST", "/outbox", account.token, params=query, files=form)

    @contextmanager
    def connect_socket(self, account):
        with socketio.SimpleClient(reconnection=False, request_timeout=TIMEOUT_SECONDS) as client:
            url = f"http://{LOOPBACK_HOST}:{self.port}"
            client.connect(
                url, auth={"token": account.token}, transports=["websocket"], wait_timeout=TIMEOUT_SECONDS
            )
            yield client

    def read_log_entries(self):
        return [json.loads(line) for line in self.log_path.read_text().splitlines()]

    def find_log_entry(self, response):
        request_id = response.headers["X-Request-ID"]
        return next(entry for entry in self.read_log_entries() if entry.get("request_id") == request_id)


@contextmanager
def run_api_server(environment, log_directory):
    port = find_free_port()
    log_path = log_directory / "gunicorn.log"
    # On a busy machine, gunicorn would take a worker that is still importing for a blocked one.
    arguments = ["gunicorn", "--bind", f"{LOOPBACK_HOST}:{port}", "--workers", "1", "--timeout", "0"]
    with log_path.open("w") as log, run_module(arguments, environment, stdout=log, stderr=log) as process:
        wait_for_port(port, process)
        server = ApiServer(process, port, log_path)
        # The master process listens before its worker has imported the application.
        server.request("GET", "/health/ready").raise_for_status()
        yield server


@contextmanager
def run_lmtp_listener(environment):
    port = find_free_port()
    with run_module(["flask", "--app", "kithmail.app", "lmtp", "--port", str(port)], environment) as process:
        wait_for_port(port, process)
        yield process, port


def run_celery_worker(environment):
    # The solo pool runs tasks in the main process, so that killing it leaves no child process.
    return run_module(["celery", "--app", "kithmail.worker", "worker", "--pool", "solo"], environment)
