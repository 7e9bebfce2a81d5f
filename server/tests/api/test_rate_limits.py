import uuid

import pytest
from limits import parse

from kithmail import rate_limits
from kithmail.errors import RateLimitedError
from kithmail.rate_limits import (
    FAILED_GATEWAY_SESSIONS_PER_CLIENT,
    FAILURES_PER_ACCOUNT,
    FAILURES_PER_CLIENT,
    FAILURES_PER_CLIENT_AND_ACCOUNT,
    limit_failed_logins,
)
from tests.contract.mail.factories import build_outgoing_message
from tests.vendor_server.fixtures import PASSWORD, create_signed_in_user, generate_email, post_login

FAILURE_LIMIT = FAILURES_PER_CLIENT_AND_ACCOUNT.amount


@pytest.fixture
def create_limited_app(create_configured_app, settings):
    return lambda **changes: create_configured_app(
        redis_prefix=f"{settings.redis_prefix}-{uuid.uuid4()}", **changes
    )


@pytest.fixture
def app(create_limited_app):
    return create_limited_app(trusted_proxy_count=1)


def get_login_status(client, email, password=PASSWORD, forwarded_for="192.0.2.1"):
    return post_login(client, email, password, headers={"X-Forwarded-For": forwarded_for}).status_code


def fail_logins(client, email, forwarded_for="192.0.2.1"):
    return {get_login_status(client, email, "wrong", forwarded_for) for _ in range(FAILURE_LIMIT)}


def test_successful_logins_do_not_count(client, account):
    assert {get_login_status(client, account.email) for _ in range(FAILURE_LIMIT + 1)} == {200}


@pytest.mark.parametrize("is_known", [True, False])
def test_login_is_limited_after_failures_whether_or_not_the_address_exists(client, account, is_known):
    email = account.email if is_known else generate_email()

    assert fail_logins(client, email.upper()) == {401}
    assert get_login_status(client, email) == 429


@pytest.mark.parametrize(
    ("failing_client", "next_client", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.2", 200),
        ("192.0.2.1", "192.0.2.2, 192.0.2.1", 429),
        ("2001:db8::1", "2001:db8::2", 429),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 200),
    ],
    ids=["other client", "forged first entry", "same IPv6 subnet", "other IPv4-mapped client"],
)
def test_limit_applies_to_the_client_that_the_proxy_reports(
    client, account, failing_client, next_client, expected_status
):
    fail_logins(client, account.email, failing_client)

    assert get_login_status(client, account.email, forwarded_for=next_client) == expected_status


def test_forwarded_header_is_ignored_without_a_trusted_proxy(create_limited_app, account):
    client = create_limited_app().test_client()
    fail_logins(client, account.email)

    assert get_login_status(client, account.email, forwarded_for="192.0.2.2") == 429


def test_one_client_is_limited_across_accounts(client, account):
    for _ in range(FAILURES_PER_CLIENT.amount // FAILURE_LIMIT):
        fail_logins(client, generate_email())

    assert get_login_status(client, account.email) == 429


def test_one_account_is_limited_across_clients(client, account):
    for index in range(FAILURES_PER_ACCOUNT.amount // FAILURE_LIMIT):
        fail_logins(client, account.email, f"198.51.100.{index}")

    assert get_login_status(client, account.email) == 429


def test_success_is_withheld_when_concurrent_attempts_reach_the_limit(app, client, account):
    with (
        app.test_request_context(environ_base={"REMOTE_ADDR": "192.0.2.1"}),
        pytest.raises(RateLimitedError),
        limit_failed_logins(f"vendor:{account.email}"),
    ):
        fail_logins(client, account.email)


def test_gateway_sessions_are_limited_after_failures_of_any_kind(client):
    # The route limits of all test applications share their counters.
    client.environ_base["REMOTE_ADDR"] = "192.0.2.120"
    request_count = FAILED_GATEWAY_SESSIONS_PER_CLIENT.amount + 1

    codes = [client.post("/gateway/session", json={}).json["code"] for _ in range(request_count)]

    assert codes[-2:] == ["invalid_request", "rate_limited"]


def test_only_accepted_external_recipients_count_toward_the_sending_limit(
    create_limited_app, relay, monkeypatch
):
    monkeypatch.setattr(rate_limits, "RELAYED_RECIPIENTS_PER_USER", parse("3 per hour"))
    account = create_signed_in_user(create_limited_app(**relay.get_settings()))
    emails = [account.email, "anna@elsewhere.example", "ben@elsewhere.example"]

    responses = [
        account.send_message(build_outgoing_message(account.email, *emails[:count])) for count in (3, 3, 2)
    ]

    assert [response.status_code for response in responses] == [200, 429, 200]
