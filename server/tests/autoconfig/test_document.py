import codecs

import pytest

from kithmail.errors import InvalidRequestError
from kithmail.gateway.autoconfig.document import MAX_DOCUMENT_BYTES, parse_document
from kithmail.gateway.autoconfig.templates import EmailAddress
from kithmail.records.autoconfig import ProviderHint
from kithmail.records.gateway import ServerSettings
from tests.autoconfig.factories import build_document, build_server

ADDRESS = EmailAddress("ann", "test.example")

EQUIVALENT_DOCUMENTS = {
    "byte order mark": codecs.BOM_UTF8 + build_document(),
    "UTF-16": build_document().decode().encode("utf-16"),
    "leading empty line": b"\r\n" + build_document(),
    "namespace": build_document().replace(b"<clientConfig>", b'<clientConfig xmlns="urn:example">'),
    "padded lower-case value": build_document().replace(b">SSL<", b">\n  ssl\n<"),
}
DOCUMENTS_BY_CAUSE = {
    "not well-formed": build_document()[:-10],
    "no emailProvider": b"<html><body>Parked domain</body></html>",
    "no IMAP server with TLS": build_document(build_server("pop3"), build_server("imap", socketType="plain")),
    "port '99999'": build_document(build_server("imap", port=99999)),
    "not a valid host name": build_document(build_server("imap", hostname="")),
    "entities": b'<!DOCTYPE clientConfig [<!ENTITY name "value">]><clientConfig>&name;</clientConfig>',
    "exceeds": build_document() + b" " * MAX_DOCUMENT_BYTES,
}


def test_reads_security_and_username_per_protocol():
    document = build_document(
        build_server("imap", hostname="mail.%EMAILDOMAIN%", username="%EMAILLOCALPART%"),
        build_server("smtp", port=587, socketType="STARTTLS"),
    )

    settings = parse_document(document, ADDRESS)

    assert settings.imap == ServerSettings("mail.test.example", 993, "ssl", "ann", None)
    assert settings.smtp == ServerSettings("smtp.provider.example", 587, "starttls", "ann@test.example", None)


@pytest.mark.parametrize("fields", [{"socketType": "plain"}, {"authentication": "OAuth2"}])
def test_skips_a_server_that_cannot_receive_the_password(fields):
    document = build_document(
        build_server("imap", hostname="skipped.example", **fields), build_server("imap")
    )

    settings = parse_document(document, ADDRESS)

    assert (settings.imap.host, settings.provider) == ("imap.provider.example", None)


def test_reports_a_provider_that_accepts_only_oauth():
    document = build_document(build_server("imap", authentication="OAuth2"))

    assert parse_document(document, ADDRESS).provider == ProviderHint("Provider", "oauth")


@pytest.mark.parametrize("variant", EQUIVALENT_DOCUMENTS)
def test_reads_the_same_settings_from_a_variant(variant):
    assert parse_document(EQUIVALENT_DOCUMENTS[variant], ADDRESS) == parse_document(build_document(), ADDRESS)


@pytest.mark.parametrize("cause", DOCUMENTS_BY_CAUSE)
def test_names_the_cause_of_an_unusable_document(cause):
    with pytest.raises(InvalidRequestError, match=cause):
        parse_document(DOCUMENTS_BY_CAUSE[cause], ADDRESS)
