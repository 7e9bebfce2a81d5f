"""Runs the production processes of server/: the API, the Celery worker and the LMTP listener."""

import json
import os
import secrets
import subprocess
import sys
from collections.abc import Iterator
from contextlib import ExitStack, contextmanager
from typing import Any

import click
import requests

from dev.servers.certificates import Certificates
from dev.servers.databases import REDIS_URL, SERVER_DIRECTORY
from dev.servers.ports import LOOPBACK_HOST, STARTUP_TIMEOUT_SECONDS, is_port_listening, wait_until
from dev.servers.processes import run_process
from dev.servers.stack.config import StackConfig, format_url
from dev.servers.stack.logins import PASSWORD, RELAY_USERNAME

LOG_TAIL_LINE_COUNT = 30


def load_secret_key(config: StackConfig) -> str:
    """Return the key of the state directory, so that sessions stay valid across restarts."""
    path = config.state_directory / "secret-key"
    if not path.exists():
        path.write_text(secrets.token_hex())
    return path.read_text()


def build_settings(config: StackConfig, certificates: Certificates) -> dict[str, Any]:
    ports = config.ports
    app_hosts = ("localhost", LOOPBACK_HOST, config.network_host)
    return {
        "database_url": config.database_url,
        "redis_url": REDIS_URL,
        "redis_prefix": config.redis_prefix,
        "secret_key": load_secret_key(config),
        "cors_origins": [format_url(ports.app, host) for host in app_hosts if host],
        "blob_storage_url": (config.state_directory / "blobs").as_uri(),
        "bcrypt_cost": 4,
        "outbound_allowed_networks": [f"{LOOPBACK_HOST}/32"],
        "outbound_allowed_ports": [(ports.imap_tls, ports.autoconfig), (ports.closed, ports.smtp_proxy)],
        "outbound_ca_file": str(certificates.ca_path),
        "smtp_relay_host": LOOPBACK_HOST,
        "smtp_relay_port": ports.smtp_starttls,
        "smtp_relay_ca_file": str(certificates.ca_path),
        "smtp_relay_username": RELAY_USERNAME,
        "smtp_relay_password": PASSWORD,
    }


def build_environment(config: StackConfig, settings: dict[str, Any]) -> dict[str, str]:
    return {
        "WEB_CONCURRENCY": "1",
        **os.environ,
        **{
            name.upper(): value if isinstance(value, str) else json.dumps(value)
            for name, value in settings.items()
        },
        "AUTOCONFIG_PORT": str(config.ports.autoconfig),
        "PYTHONPATH": str(SERVER_DIRECTORY.parent),
    }


def list_commands(config: StackConfig) -> list[list[str]]:
    api = ["gunicorn", f"--bind={config.bind_host}:{config.ports.api}", "--graceful-timeout=1"]
    if config.reloads_api:
        api.append("--reload")
    api.append("dev.servers.stack.wsgi:create_dev_app()")
    schedule_path = config.state_directory / "celerybeat"
    worker = [
        "celery",
        "--app=kithmail.worker",
        "worker",
        "--concurrency=1",
        "--beat",
        f"--schedule={schedule_path}",
    ]
    lmtp = ["flask", "--app=kithmail.app", "lmtp", f"--host={LOOPBACK_HOST}", f"--port={config.ports.lmtp}"]
    return [api] if config.gateway_only else [api, worker, lmtp]


@contextmanager
def run_server_processes(
    config: StackConfig, settings: dict[str, Any]
) -> Iterator[dict[str, subprocess.Popen]]:
    """Yield the processes by program name. They write their output to `config.log_path`."""
    environment = build_environment(config, settings)
    with ExitStack() as exit_stack, config.log_path.open("w") as log_file:
        options = {"cwd": SERVER_DIRECTORY, "env": environment, "stdout": log_file, "stderr": log_file}
        yield {
            command[0]: exit_stack.enter_context(run_process([sys.executable, "-m", *command], **options))
            for command in list_commands(config)
        }


def check_processes(config: StackConfig, processes: dict[str, subprocess.Popen]) -> None:
    for name, process in processes.items():
        if process.poll() is not None:
            log_tail = "\n".join(config.log_path.read_text().splitlines()[-LOG_TAIL_LINE_COUNT:])
            raise click.ClickException(f"{name} exited with status {process.returncode}:\n{log_tail}")


def is_api_ready(config: StackConfig) -> bool:
    try:
        return requests.get(
            f"{format_url(config.ports.api)}/health/ready", timeout=STARTUP_TIMEOUT_SECONDS
        ).ok
    except requests.ConnectionError:
        return False


def wait_until_ready(config: StackConfig, processes: dict[str, subprocess.Popen]) -> None:
    def are_processes_ready() -> bool:
        check_processes(config, processes)
        return is_api_ready(config) and (config.gateway_only or is_port_listening(config.ports.lmtp))

    wait_until(are_processes_ready, "the API and the LMTP listener")
