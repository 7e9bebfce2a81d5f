import base64
from datetime import timedelta

import pytest
from pydantic import SecretStr

from dev.servers.certificates import create_certificates
from kithmail.rate_limits import FAILURES_PER_CLIENT_AND_ACCOUNT
from tests.contract.mail.mail_account import read_json
from tests.gateway.fault_proxy import FaultProxy

PROTOCOLS = ["imap", "smtp"]


@pytest.fixture
def servers(imap_server, smtp_server):
    return {"imap": imap_server, "smtp": smtp_server}


def request_token(client, login):
    return read_json(client.post("/gateway/session", json=login))["token"]


def request_error(client, login):
    error = client.post("/gateway/session", json=login).json
    return error["code"], error["details"].get("protocol")


def get_mailboxes(client, token):
    return client.get("/mailboxes", headers={"Authorization": f"Bearer {token}"})


def test_logs_in_with_starttls(client, create_mail_login, servers):
    settings = {
        name: {"security": "starttls", "port": server.starttls_port} for name, server in servers.items()
    }

    assert get_mailboxes(client, request_token(client, create_mail_login(**settings))).status_code == 200


@pytest.mark.parametrize("hidden_text", [None, " SASL-IR", " (AUTH=)?PLAIN"])
def test_logs_in_with_a_non_ascii_password(
    client, create_mail_login, imap_proxy, smtp_proxy, proxy_settings, hidden_text
):
    imap_proxy.replacements = smtp_proxy.replacements = {hidden_text: ""} if hidden_text else {}

    token = request_token(client, create_mail_login(password='пä "ss" \\ wörd', **proxy_settings))

    assert get_mailboxes(client, token).status_code == 200


def test_ignores_spaces_around_the_host_and_user_name(client, create_mail_login):
    login = create_mail_login(imap={"host": " LocalHost "})
    login["mail"]["imap"]["username"] += " "

    assert get_mailboxes(client, request_token(client, login)).status_code == 200


@pytest.mark.parametrize("protocol", PROTOCOLS)
def test_wrong_password_names_the_protocol(client, create_mail_login, protocol):
    login = create_mail_login(**{protocol: {"username": "unknown@test.example"}})

    assert request_error(client, login) == ("wrong_password", protocol)


def test_renewal_logs_in_to_imap_only(client, create_mail_login, proxy_settings, smtp_proxy):
    login = create_mail_login(**proxy_settings)
    login["mail"]["shouldTestSmtp"] = False

    request_token(client, login)

    assert smtp_proxy.connection_count == 0


def test_renewal_fails_after_a_password_change(client, create_mail_login, imap_proxy, proxy_settings):
    login = create_mail_login(**proxy_settings)
    request_token(client, login)
    imap_proxy.reply_once("AUTHENTICATE", "TAG NO [AUTHENTICATIONFAILED] Invalid credentials")

    assert request_error(client, login) == ("wrong_password", "imap")


@pytest.mark.parametrize(
    "reply",
    [
        "[ALERT] Too many simultaneous connections. (Failure)",
        "Maximum number of connections from user+IP exceeded",
        "[AUTHENTICATIONFAILED] Too many connections",
        "[UNAVAILABLE] Backend down",
    ],
)
def test_transient_refusal_is_not_a_wrong_password(
    client, create_mail_login, imap_proxy, proxy_settings, reply
):
    imap_proxy.reply_once("AUTHENTICATE", f"TAG NO {reply}")

    assert request_error(client, create_mail_login(**proxy_settings)) == ("server_unreachable", "imap")


def test_transient_smtp_refusal_is_not_a_wrong_password(
    client, create_mail_login, smtp_proxy, proxy_settings
):
    smtp_proxy.reply_once("^AUTH", "454 4.7.0 Temporary authentication failure")

    assert request_error(client, create_mail_login(**proxy_settings)) == ("server_unreachable", "smtp")


@pytest.mark.parametrize(
    ("protocol", "replacements"),
    [("imap", {"STARTTLS": "X"}), ("imap", {r"^\* OK": "* PREAUTH"}), ("smtp", {"STARTTLS": "X"})],
)
def test_sends_no_credentials_without_tls(
    client, create_mail_login, proxy_loop, servers, protocol, replacements
):
    proxy = FaultProxy(proxy_loop, servers[protocol].starttls_port)
    proxy.replacements = replacements
    login = create_mail_login(**{protocol: {"security": "starttls", "port": proxy.port}})

    assert request_error(client, login) == ("tls_unavailable", protocol)
    assert proxy.count_commands(r"\b(AUTH|AUTHENTICATE|LOGIN)\b") == 0


@pytest.mark.parametrize("protocol", PROTOCOLS)
def test_untrusted_certificate_is_refused_until_it_is_pinned(
    client, create_mail_login, proxy_loop, servers, tls_contexts, tmp_path, protocol
):
    untrusted_context = create_certificates(tmp_path).create_server_context()
    proxy = FaultProxy(proxy_loop, servers[protocol].tls_port, untrusted_context, tls_contexts[1])
    login = create_mail_login(**{protocol: {"port": proxy.port, "certificateFingerprint": "0" * 64}})

    error = client.post("/gateway/session", json=login).json
    assert (error["code"], error["details"]["protocol"], proxy.commands) == (
        "certificate_invalid",
        protocol,
        [],
    )

    login["mail"][protocol]["certificateFingerprint"] = error["details"]["fingerprint"]
    assert get_mailboxes(client, request_token(client, login)).status_code == 200


def test_default_policy_refuses_the_loopback_server(
    create_configured_app, create_mail_login, imap_proxy, proxy_settings
):
    client = create_configured_app(outbound_allowed_networks=[]).test_client()

    assert request_error(client, create_mail_login(**proxy_settings)) == ("destination_refused", "imap")
    assert imap_proxy.connection_count == 0


def test_sends_id_when_it_is_advertised(account, imap_proxy):
    assert imap_proxy.count_commands(" ID ") == 1


def test_limits_failed_logins(client, create_mail_login):
    login = create_mail_login() | {"password": "wrong"}

    codes = [request_error(client, login)[0] for _ in range(FAILURES_PER_CLIENT_AND_ACCOUNT.amount + 1)]

    assert codes[-2:] == ["wrong_password", "rate_limited"]


def test_does_not_limit_successful_renewals(client, create_mail_login):
    login = create_mail_login()
    login["mail"]["shouldTestSmtp"] = False
    renewal_count = FAILURES_PER_CLIENT_AND_ACCOUNT.amount + 1

    assert len({request_token(client, login) for _ in range(renewal_count)}) == renewal_count


def test_requires_a_mail_or_dav_login(client):
    assert request_error(client, {"password": "x", "mail": None, "dav": None}) == ("invalid_request", None)


def test_token_does_not_reveal_the_password(client, create_mail_login):
    login = create_mail_login()

    ciphertext = request_token(client, login).removeprefix("gateway.")

    assert login["password"].encode() not in base64.urlsafe_b64decode(ciphertext)


@pytest.mark.parametrize("token", ["gateway.", "gateway.é", "gateway.gAAAAABk"])
def test_refuses_a_malformed_token(client, token):
    assert get_mailboxes(client, token).json["code"] == "invalid_token"


def test_refuses_an_expired_token(create_configured_app, create_mail_login):
    client = create_configured_app(gateway_token_lifetime=timedelta(0)).test_client()

    assert get_mailboxes(client, request_token(client, create_mail_login())).json["code"] == "invalid_token"


@pytest.mark.parametrize(("keeps_previous_key", "expected_status"), [(True, 200), (False, 401)])
def test_token_outlives_a_key_rotation_only_through_the_previous_key(
    account, settings, create_configured_app, keeps_previous_key, expected_status
):
    previous_keys = [settings.secret_key] if keeps_previous_key else []
    app = create_configured_app(secret_key=SecretStr("n" * 32), previous_secret_keys=previous_keys)

    assert get_mailboxes(app.test_client(), account.token).status_code == expected_status


def test_mail_token_opens_no_collection_store(account):
    assert account.request("GET", "/collections").json["code"] == "operation_refused"
