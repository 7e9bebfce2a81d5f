import logging
import socket
import subprocess

import pytest

from dev.servers.ports import LOOPBACK_HOST
from kithmail.structured_logs import JsonFormatter
from tests.contract.mail.factories import build_outgoing_message
from tests.operation.server_processes import TIMEOUT_SECONDS, build_environment, run_module
from tests.vendor_server.fixtures import PASSWORD

SECRET = "confidential"


def test_request_id_of_a_response_identifies_its_log_entry(server):
    entry = server.find_log_entry(server.request("GET", "/mailboxes"))

    assert (entry["route"], entry["status"], entry["error_code"]) == ("/mailboxes", 401, "invalid_token")


@pytest.mark.parametrize(("proxy_request_id", "is_kept"), [("0123456789abcdef" * 2, True), (SECRET, False)])
def test_only_a_well_formed_request_id_is_kept(client, proxy_request_id, is_kept):
    response = client.get("/health/live", headers={"X-Request-ID": proxy_request_id})

    assert (response.headers["X-Request-ID"] == proxy_request_id) is is_kept


def test_debug_log_has_no_password_token_subject_or_body(server, account):
    server.request("POST", "/session", json={"email": account.email, "password": PASSWORD})
    server.request("POST", "/session", json={"email": PASSWORD, "password": SECRET})
    server.send_message(
        account, build_outgoing_message(account.email, account.email, subject=SECRET, html=SECRET)
    )
    server.request("GET", f"/{SECRET}?token={account.token}")
    with server.connect_socket(account), socket.create_connection((LOOPBACK_HOST, server.port)) as connection:
        connection.sendall(f'{{"password":"{SECRET}"}}\r\n\r\n'.encode())
        assert b"400" in connection.recv(1024)

    log_text = str(server.read_log_entries())
    assert "/outbox" in log_text
    assert [secret for secret in (PASSWORD, SECRET, account.token, account.email) if secret in log_text] == []


@pytest.mark.parametrize("logger_name", ["imapclient", "celery.app.trace", "root"])
def test_message_of_a_library_is_replaced_by_its_location(logger_name):
    record = logging.LogRecord(logger_name, logging.ERROR, "library.py", 7, f"LOGIN {SECRET}", (), None)

    assert '"message": "library.py:7"' in JsonFormatter().format(record)


def test_exception_is_logged_with_its_cause_and_without_messages():
    error = RuntimeError(SECRET)
    error.__cause__ = KeyError(SECRET)
    record = logging.LogRecord(
        "kithmail.app", logging.ERROR, "app.py", 1, "Failed.", (), (type(error), error, None)
    )

    line = JsonFormatter().format(record)

    assert "builtins.KeyError" in line
    assert SECRET not in line


def test_server_refuses_to_start_with_a_short_secret_key_and_names_it(settings):
    environment = build_environment(settings, secret_key=SECRET)
    arguments = ["gunicorn", "--bind", f"{LOOPBACK_HOST}:0", "--workers", "1"]

    with run_module(arguments, environment, stderr=subprocess.PIPE, text=True) as process:
        log_text = process.communicate(timeout=TIMEOUT_SECONDS)[1]

    assert process.returncode != 0
    assert "secret_key" in log_text
    assert SECRET not in log_text
