"""Responses of IMAP, SMTP and HTTP servers past their limits."""

import socket
import threading
from contextlib import suppress

from werkzeug import Response
from werkzeug.utils import redirect

from dev.limits.case import Case, GrowthCase, catch_error_code
from dev.limits.local_servers import (
    EMAIL,
    HOST,
    PASSWORD,
    create_endpoint,
    network,
    serve_response,
    start_imap_server,
)
from kithmail.gateway import unsubscribe
from kithmail.gateway.autoconfig.document import MAX_DOCUMENT_BYTES
from kithmail.gateway.autoconfig.lookups import fetch_document
from kithmail.gateway.autoconfig.templates import EmailAddress
from kithmail.gateway.dav.multistatus import ETAG, MAX_RESOURCE_COUNT, fetch_properties
from kithmail.gateway.dav.session import MAX_TAG_COUNT, DavSession
from kithmail.gateway.imap import transport
from kithmail.gateway.imap.bodies import MAX_CONTENT_BYTES, fetch_bodies
from kithmail.gateway.imap.connection import ImapConnection
from kithmail.gateway.imap.login import open_imap_connection
from kithmail.gateway.sending.smtp_client import MAX_RECEIVED_BYTES, SmtpClient
from kithmail.records.bodies import BodyQuery
from kithmail.records.collections import MAX_OBJECT_PAGE_BYTES
from kithmail.records.gateway import DavLogin

RESOURCE = (
    "<response><href>/{}.ics</href><propstat><prop><getetag>1</getetag></prop>"
    "<status>HTTP/1.1 200 OK</status></propstat></response>"
)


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


def connect_to_oversized_text() -> ImapConnection:
    server = start_imap_server()
    server.deliver_message(
        EMAIL, b"Subject: Log\r\n\r\n" + (b"x" * 998 + b"\r\n") * (MAX_CONTENT_BYTES // 1000 + 1)
    )
    return open_imap_connection(create_endpoint("imap", server.tls_port))


def fetch_body_status(connection: ImapConnection) -> str:
    uid_validity = connection.select_mailbox("INBOX").uid_validity
    [fetched] = fetch_bodies(connection, BodyQuery("INBOX", uid_validity, connection.search_uids("ALL")))
    return fetched.body.status


@catch_error_code
def list_dav_resources(url: str) -> None:
    fetch_properties(
        DavSession(network, DavLogin("caldav", url, EMAIL, None), PASSWORD), url, [ETAG], depth=1
    )


@catch_error_code
def fetch_autoconfig_document(url: str) -> None:
    fetch_document(network, EmailAddress("ann", HOST), url)


@catch_error_code
def post_unsubscription(url: str) -> None:
    unsubscribe.send_unsubscribe_request(network, url)


def serve_bytes(byte_count: int) -> str:
    return serve_response(Response(bytes(byte_count)))


def serve_resources(resource_count: int) -> str:
    resources = "".join(map(RESOURCE.format, range(resource_count)))
    return serve_response(Response(f'<multistatus xmlns="DAV:">{resources}</multistatus>'))


RESPONSE_CASES = [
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
    Case("Displayed parts", "too_large", fetch_body_status, connect_to_oversized_text),
    Case("SMTP replies", "disconnected", read_smtp_reply, lambda: b"220-\r\n" * (MAX_RECEIVED_BYTES // 5)),
    Case("DAV response", "too_large", list_dav_resources, lambda: serve_bytes(MAX_OBJECT_PAGE_BYTES + 1)),
    Case(
        "DAV tags",
        "too_large",
        list_dav_resources,
        lambda: serve_response(Response(b"<a/>" * (MAX_TAG_COUNT + 1))),
    ),
    Case("DAV resources", "too_large", list_dav_resources, lambda: serve_resources(MAX_RESOURCE_COUNT + 1)),
    Case(
        "Autoconfig document",
        "too_large",
        fetch_autoconfig_document,
        lambda: serve_bytes(MAX_DOCUMENT_BYTES + 1),
    ),
    Case("Redirects", "server_unreachable", fetch_autoconfig_document, lambda: serve_response(redirect("/"))),
    Case(
        "Unsubscription response",
        "too_large",
        post_unsubscription,
        lambda: serve_bytes(unsubscribe.MAX_RESPONSE_BYTES + 1),
    ),
]

RESPONSE_GROWTH_CASES = [GrowthCase("DAV resources", 2000, list_dav_resources, serve_resources)]
