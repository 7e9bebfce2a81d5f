"""Requests and server responses past their limits. The peers are socket pairs; the counters need Redis."""

import io
import json
import secrets
import socket
import threading
from collections.abc import Callable
from contextlib import suppress
from typing import Any

from flask.ctx import RequestContext

from dev.limits.case import Case
from dev.servers.databases import REDIS_URL
from kithmail import rate_limits
from kithmail.api.outgoing import parse_outgoing_form
from kithmail.api.request_parser import MAX_JSON_BYTES
from kithmail.app import create_app
from kithmail.errors import ApiError, WrongPasswordError
from kithmail.gateway.dav.session import MAX_TAG_COUNT, check_multistatus
from kithmail.gateway.imap import transport
from kithmail.gateway.sending.smtp_client import MAX_RECEIVED_BYTES, SmtpClient
from kithmail.records.outgoing import MAX_ATTACHMENT_BYTES, RECIPIENT_LIST_LENGTH
from kithmail.settings import Settings
from tests.contract.mail.factories import build_outgoing_message

EMAIL = "ann@example.org"

# No case reaches PostgreSQL.
app = create_app(
    Settings(
        database_url="postgresql:///unused",
        redis_url=REDIS_URL,
        redis_prefix=f"kithmail-limits-{secrets.token_hex(8)}",
        secret_key=secrets.token_hex(),
    )
)


def catch_error_code(function: Callable[[Any], object]) -> Callable[[Any], str]:
    def get_outcome(argument: Any) -> str:
        try:
            function(argument)
        except ApiError as error:
            return error.code
        except OSError:
            return "disconnected"
        return "ok"

    return get_outcome


def post_json(document: bytes) -> str:
    return (
        app.test_client()
        .post("/gateway/session", data=document, content_type="application/json")
        .json["code"]
    )


def exhaust_session_limit() -> bytes:
    for _ in range(rate_limits.FAILED_GATEWAY_SESSIONS_PER_CLIENT.amount):
        post_json(b"{}")
    return b"{}"


def build_form_request(recipient_count: int, file_size: int) -> RequestContext:
    attachments = [{"filename": "a.png", "mime": "image/png"}]
    message = build_outgoing_message(EMAIL, *[EMAIL] * recipient_count, attachments=attachments)
    form = {"message": json.dumps(message), "files": (io.BytesIO(bytes(file_size)), "file")}
    return app.test_request_context(method="POST", data=form)


@catch_error_code
def parse_form(request_context: RequestContext) -> None:
    with request_context:
        parse_outgoing_form()


@catch_error_code
def fail_login(account: str) -> None:
    with app.test_request_context(), rate_limits.limit_failed_logins(account):
        raise WrongPasswordError(account)


def exhaust_login_limit() -> str:
    for _ in range(rate_limits.FAILURES_PER_CLIENT_AND_ACCOUNT.amount):
        fail_login(EMAIL)
    return EMAIL


@catch_error_code
def count_recipients(recipient_count: int) -> None:
    with app.app_context():
        rate_limits.count_relayed_recipients(1, recipient_count)


def connect_to_sender(content: bytes) -> socket.socket:
    connection, peer = socket.socketpair()

    def send_content() -> None:
        with suppress(OSError):
            peer.sendall(content)
            peer.makefile("rb").read()

    threading.Thread(target=send_content, daemon=True).start()
    return connection


@catch_error_code
def read_imap_response(response: bytes) -> None:
    transport.ImapTransport(connect_to_sender(b"* OK Ready\r\n" + response))


@catch_error_code
def read_smtp_reply(reply: bytes) -> None:
    SmtpClient(connect_to_sender(reply)).getreply()


NETWORK_CASES = [
    Case("JSON size", "too_large", post_json, lambda: bytes(MAX_JSON_BYTES + 1)),
    Case("JSON values", "too_large", post_json, lambda: b"{}," * (MAX_JSON_BYTES // 3)),
    Case("Attachments", "too_large", parse_form, lambda: build_form_request(1, MAX_ATTACHMENT_BYTES + 1)),
    Case(
        "Recipients",
        "invalid_request",
        parse_form,
        lambda: build_form_request(RECIPIENT_LIST_LENGTH.max + 1, 1),
    ),
    Case("Failed logins", "rate_limited", fail_login, exhaust_login_limit),
    Case("Failed gateway sessions", "rate_limited", post_json, exhaust_session_limit),
    Case(
        "External recipients",
        "rate_limited",
        count_recipients,
        lambda: rate_limits.RELAYED_RECIPIENTS_PER_USER.amount + 1,
    ),
    Case(
        "IMAP literals",
        "server_unreachable",
        read_imap_response,
        lambda: b"* 1 FETCH {%d}\r\n" % (transport.MAX_LITERAL_BYTES + 1),
    ),
    Case("IMAP text", "server_unreachable", read_imap_response, lambda: b"x" * transport.MAX_TEXT_BYTES),
    Case(
        "IMAP lines", "server_unreachable", read_imap_response, lambda: b"* OK\r\n" * transport.MAX_LINE_COUNT
    ),
    Case("SMTP replies", "disconnected", read_smtp_reply, lambda: b"220-\r\n" * (MAX_RECEIVED_BYTES // 5)),
    Case("DAV tags", "too_large", catch_error_code(check_multistatus), lambda: b"<a/>" * (MAX_TAG_COUNT + 1)),
]
