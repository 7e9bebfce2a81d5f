"""API requests past their limits. The counters need Redis."""

import io
import json
import secrets
from functools import partial

from flask.ctx import RequestContext
from limits import RateLimitItem

from dev.limits.case import Case, GrowthCase, catch_error_code
from dev.servers.databases import REDIS_URL
from kithmail import rate_limits
from kithmail.api.outgoing import parse_outgoing_form
from kithmail.api.request_parser import MAX_JSON_BYTES, RequestParser
from kithmail.api.schemas import derive_schema
from kithmail.app import create_app
from kithmail.errors import WrongPasswordError
from kithmail.mime import build_message
from kithmail.records.collections import ObjectWrite
from kithmail.records.outgoing import MAX_ATTACHMENT_BYTES, RECIPIENT_LIST_LENGTH, OutgoingMessage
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


def post_json(path: str, document: bytes) -> str:
    return app.test_client().post(path, data=document, content_type="application/json").json["code"]


def build_route_limit_case(name: str, path: str, limit: RateLimitItem) -> Case:
    """The route refuses an empty document before it opens any connection."""

    def exhaust_limit() -> bytes:
        for _ in range(limit.amount):
            post_json(path, b"{}")
        return b"{}"

    return Case(name, "rate_limited", partial(post_json, path), exhaust_limit)


def build_json_request(text_length: int) -> RequestContext:
    line = "DESCRIPTION:The boathouse opens early.\r\n"
    write = {
        "collectionId": "calendar",
        "name": "a.ics",
        "etag": None,
        "text": line * (text_length // len(line)),
    }
    return app.test_request_context(method="POST", json=write)


@catch_error_code
def parse_json(request_context: RequestContext) -> None:
    with request_context:
        RequestParser().parse(derive_schema(ObjectWrite)())


def build_form_request(recipient_count: int, file_size: int) -> RequestContext:
    attachments = [{"filename": "a.png", "mime": "image/png"}]
    message = build_outgoing_message(
        EMAIL, *(f"a{index}@example.org" for index in range(recipient_count)), attachments=attachments
    )
    form = {"message": json.dumps(message), "files": (io.BytesIO(bytes(file_size)), "file")}
    return app.test_request_context(method="POST", data=form)


@catch_error_code
def build_submission(request_context: RequestContext) -> None:
    with request_context:
        build_message(*parse_outgoing_form(OutgoingMessage), include_bcc=False)


@catch_error_code
def fail_login(login: tuple[str, str]) -> None:
    client, account = login
    with (
        app.test_request_context(environ_base={"REMOTE_ADDR": client}),
        rate_limits.limit_failed_logins(account),
    ):
        raise WrongPasswordError(account)


def build_login_limit_case(name: str, limit: RateLimitItem, client: str, account: str) -> Case:
    """A "{}" in `client` or `account` makes it differ between the attempts."""

    def exhaust_limit() -> tuple[str, str]:
        *logins, last_login = [
            (client.format(index), account.format(index)) for index in range(limit.amount + 1)
        ]
        if (outcomes := set(map(fail_login, logins))) != {"wrong_password"}:
            raise RuntimeError(f"Attempts within the limit had the outcomes {outcomes}.")
        return last_login

    return Case(name, "rate_limited", fail_login, exhaust_limit)


@catch_error_code
def count_recipients(recipient_count: int) -> None:
    with app.app_context():
        rate_limits.count_relayed_recipients(1, recipient_count)


post_login = partial(post_json, "/gateway/session")

REQUEST_CASES = [
    Case("JSON size", "too_large", post_login, lambda: bytes(MAX_JSON_BYTES + 1)),
    Case("JSON values", "too_large", post_login, lambda: b"{}," * (MAX_JSON_BYTES // 3)),
    Case(
        "Attachments", "too_large", build_submission, lambda: build_form_request(1, MAX_ATTACHMENT_BYTES + 1)
    ),
    Case(
        "Recipients",
        "invalid_request",
        build_submission,
        lambda: build_form_request(RECIPIENT_LIST_LENGTH.max + 1, 1),
    ),
    build_login_limit_case(
        "Failed logins of a client for an account", rate_limits.FAILURES_PER_CLIENT_AND_ACCOUNT, "a", "a"
    ),
    build_login_limit_case("Failed logins of a client", rate_limits.FAILURES_PER_CLIENT, "b", "b{}"),
    build_login_limit_case("Failed logins for an account", rate_limits.FAILURES_PER_ACCOUNT, "c{}", "c"),
    build_route_limit_case(
        "Failed gateway sessions", "/gateway/session", rate_limits.FAILED_GATEWAY_SESSIONS_PER_CLIENT
    ),
    build_route_limit_case("Automatic setups", "/gateway/autoconfig", rate_limits.DISCOVERIES_PER_CLIENT),
    build_route_limit_case("Unsubscriptions", "/unsubscribe", rate_limits.UNSUBSCRIPTIONS_PER_CLIENT),
    Case(
        "External recipients",
        "rate_limited",
        count_recipients,
        lambda: rate_limits.RELAYED_RECIPIENTS_PER_USER.amount + 1,
    ),
]

REQUEST_GROWTH_CASES = [
    GrowthCase("Bytes of a JSON document", 500_000, parse_json, build_json_request),
    GrowthCase("Bytes of a sent attachment", 2_500_000, build_submission, partial(build_form_request, 1)),
    GrowthCase(
        "Recipients of a sent message", 50, build_submission, partial(build_form_request, file_size=1)
    ),
]
