from concurrent.futures import Future

import pytest
from werkzeug import Response

from kithmail.gateway.autoconfig.discovery import combine_results, discover_settings
from kithmail.gateway.network.resolver import ServiceRecord
from kithmail.records.autoconfig import DiscoveredSettings, ProviderHint
from kithmail.records.gateway import ServerSettings
from tests.autoconfig.factories import build_document, build_server

EMAIL = "ann@test.example"


@pytest.fixture
def srv_records(resolver):
    resolver.srv_records["_imaps._tcp.test.example"] = [ServiceRecord("in.test.example", 993)]
    resolver.srv_records["_submission._tcp.test.example"] = [ServiceRecord("out.test.example", 587)]


@pytest.mark.usefixtures("srv_records")
@pytest.mark.parametrize(
    "url",
    [
        "https://autoconfig.test.example/.well-known/client-autoconfig.xml",
        "https://autoconfig.test.example/mail/config-v1.1.xml",
        "https://test.example/.well-known/autoconfig/mail/config-v1.1.xml",
    ],
)
def test_prefers_a_document_to_srv_records(network, serve_https, url):
    serve_https(lambda request: Response(build_document(), 200 if request.base_url == url else 404))

    settings = discover_settings(network, EMAIL)

    assert (settings.source, settings.imap.host) == ("autoconfig", "imap.provider.example")


def test_ignores_a_document_behind_an_untrusted_certificate(network, serve_https, untrusted_certificates):
    serve_https(lambda request: Response(build_document()), certificates=untrusted_certificates)

    assert discover_settings(network, EMAIL).imap is None


@pytest.mark.usefixtures("srv_records")
def test_prefers_srv_records_to_guesses(network, resolver, imap_server):
    resolver.port_map[993] = imap_server.tls_port

    assert discover_settings(network, EMAIL) == DiscoveredSettings(
        imap=ServerSettings("in.test.example", 993, "ssl", EMAIL, None),
        smtp=ServerSettings("out.test.example", 587, "starttls", EMAIL, None),
        source="srv",
        provider=None,
    )


@pytest.mark.usefixtures("srv_records")
def test_completes_a_document_that_has_no_smtp_server(network, serve_https):
    serve_https(lambda request: Response(build_document(build_server("imap"))))

    settings = discover_settings(network, EMAIL)

    assert (settings.imap.host, settings.smtp.host) == ("imap.provider.example", "out.test.example")


def test_guesses_the_hosts_that_accept_connections(network, resolver, imap_server, smtp_server):
    resolver.port_map = {993: imap_server.tls_port, 587: smtp_server.starttls_port}

    assert discover_settings(network, EMAIL) == DiscoveredSettings(
        imap=ServerSettings("imap.test.example", 993, "ssl", EMAIL, None),
        smtp=ServerSettings("smtp.test.example", 587, "starttls", EMAIL, None),
        source="guess",
        provider=None,
    )


def test_prefers_the_guess_that_has_a_valid_certificate(network, resolver, imap_server):
    resolver.port_map[993] = imap_server.tls_port

    # The certificate for *.test.example covers neither imap.team.test.example nor mail.team.test.example.
    assert discover_settings(network, "ann@team.test.example").imap.host == "team.test.example"


def test_finds_nothing_for_a_domain_without_mail(network):
    assert discover_settings(network, EMAIL) == DiscoveredSettings(None, None, None, None)


def test_answers_at_the_deadline_while_a_preferred_lookup_is_blocked():
    expected = DiscoveredSettings(
        ServerSettings("in.test.example", 993, "ssl", EMAIL, None), None, "srv", None
    )
    blocked_lookup, finished_lookup = Future(), Future()
    finished_lookup.set_result(expected)

    assert combine_results([blocked_lookup, finished_lookup], deadline=0) == expected


@pytest.mark.parametrize(
    ("domain", "name", "requirement"),
    [
        ("gmail.com", "Gmail", "app_password"),
        ("icloud.com", "iCloud", "app_password"),
        ("yahoo.com", "Yahoo", "app_password"),
        ("fastmail.com", "Fastmail", "app_password"),
        ("yandex.ru", "Yandex", "app_password"),
        ("mail.ru", "Mail.ru", "app_password"),
        ("hotmail.com", "Outlook.com", "oauth"),
    ],
)
def test_recognizes_a_provider_by_its_domain(network, domain, name, requirement):
    assert discover_settings(network, f"ann@{domain}").provider == ProviderHint(name, requirement)


def test_icloud_has_its_own_security_and_username_per_protocol(network):
    settings = discover_settings(network, "ann@icloud.com")

    assert settings.imap == ServerSettings("imap.mail.me.com", 993, "ssl", "ann", None)
    assert settings.smtp == ServerSettings("smtp.mail.me.com", 587, "starttls", "ann@icloud.com", None)


@pytest.mark.parametrize(
    ("mx_hosts", "expected"),
    [
        (["aspmx.l.google.com"], ProviderHint("Gmail", "app_password")),
        (["test-example.mail.protection.outlook.com"], ProviderHint("Microsoft 365", "oauth")),
        (["mx.notgoogle.com"], None),
        (["mx.test.example", "aspmx.l.google.com"], None),
    ],
)
def test_recognizes_the_provider_of_a_custom_domain_by_its_preferred_mx(
    network, resolver, mx_hosts, expected
):
    resolver.mx_records["test.example"] = mx_hosts

    assert discover_settings(network, EMAIL).provider == expected


def test_recognizes_the_provider_that_a_document_names(network, serve_https):
    serve_https(lambda request: Response(build_document(build_server("imap", hostname="imap.fastmail.com"))))

    assert discover_settings(network, EMAIL).provider == ProviderHint("Fastmail", "app_password")
