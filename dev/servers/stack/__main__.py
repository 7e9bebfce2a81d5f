"""Runs the API and the local servers, and prints their addresses as one line of JSON when they are ready."""

import json
import os
import signal
import sys
import threading
from contextlib import ExitStack
from dataclasses import astuple
from pathlib import Path

import click

from dev.servers.http_server import run_http_server
from dev.servers.ports import is_port_free
from dev.servers.stack import storage
from dev.servers.stack.config import Ports, StackConfig
from dev.servers.stack.control_api import create_control_app
from dev.servers.stack.demo_accounts import create_demo_accounts
from dev.servers.stack.server_processes import check_processes
from dev.servers.stack.startup import run_stack

PROCESS_CHECK_INTERVAL_SECONDS = 1


def select_ports(first_port: int | None) -> Ports:
    if first_port is None:
        return Ports.find_free()
    ports = Ports.from_first(first_port)
    for port in astuple(ports):
        if not is_port_free(port):
            raise click.ClickException(
                f"Port {port} is in use. Set KITHMAIL_PORT to the first of 16 free ports."
            )
    return ports


def create_stop_event(*, watches_stdin: bool) -> threading.Event:
    stop_event = threading.Event()

    def wait_for_stdin_end() -> None:
        while os.read(sys.stdin.fileno(), 1024):
            pass
        stop_event.set()

    for signal_number in (signal.SIGINT, signal.SIGTERM):
        signal.signal(signal_number, lambda *_: stop_event.set())
    if watches_stdin:
        threading.Thread(target=wait_for_stdin_end, daemon=True).start()
    return stop_event


@click.command(help=__doc__)
@click.option("--port", type=click.IntRange(1024, 65500), help="The first port. Default: any free range.")
@click.option("--dev", is_flag=True, help="Keep state, create the demo accounts, reload the API on changes.")
@click.option("--network-host", help="This machine's address, to serve the API and images to the network.")
@click.option("--web-directory", type=click.Path(exists=True, path_type=Path), help="A web build to serve.")
@click.option("--gateway-only", is_flag=True, help="Omit the Celery worker and the LMTP listener.")
@click.option("--exit-with-stdin", is_flag=True, help="Stop when the parent process closes standard input.")
def run_until_stopped(
    port: int | None,
    dev: bool,
    network_host: str | None,
    web_directory: Path | None,
    gateway_only: bool,
    exit_with_stdin: bool,
) -> None:
    stop_event = create_stop_event(watches_stdin=exit_with_stdin)
    storage.check_services()
    ports = select_ports(port)
    with ExitStack() as exit_stack:
        state_directory, database_url = exit_stack.enter_context(
            storage.open_persistent_storage(ports.app) if dev else storage.open_temporary_storage()
        )
        config = StackConfig(
            ports=ports,
            state_directory=state_directory,
            database_url=database_url,
            redis_prefix=exit_stack.enter_context(storage.create_redis_prefix()),
            network_host=network_host,
            web_directory=web_directory,
            gateway_only=gateway_only,
            reloads_api=dev,
        )
        stack = exit_stack.enter_context(run_stack(config))
        logins = create_demo_accounts(stack) if dev else None
        exit_stack.enter_context(run_http_server(create_control_app(stack), ports.control))
        click.echo(json.dumps({**stack.describe_servers(), "logins": logins}))
        while not stop_event.wait(PROCESS_CHECK_INTERVAL_SECONDS):
            check_processes(config, stack.processes)


run_until_stopped()
