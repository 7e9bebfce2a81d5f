"""The HTTPS site of every local domain: its autoconfig document and its unsubscribe endpoint."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass

from flask import Flask, Response, request

from dev.servers.certificates import Certificates
from dev.servers.http_server import run_http_server

DOCUMENT_TEMPLATE = """<?xml version="1.0" encoding="UTF-8"?>
<clientConfig version="1.1">
  <emailProvider id="example">
    <incomingServer type="imap">
      <hostname>imap.%EMAILDOMAIN%</hostname>
      <port>{imap_port}</port>
      <socketType>SSL</socketType>
      <username>%EMAILADDRESS%</username>
      <authentication>password-cleartext</authentication>
    </incomingServer>
    <outgoingServer type="smtp">
      <hostname>smtp.%EMAILDOMAIN%</hostname>
      <port>{smtp_port}</port>
      <socketType>STARTTLS</socketType>
      <username>%EMAILADDRESS%</username>
      <authentication>password-cleartext</authentication>
    </outgoingServer>
  </emailProvider>
</clientConfig>
"""


@dataclass(frozen=True)
class UnsubscribeRequest:
    url: str
    body: str
    headers: dict[str, str]


@dataclass(frozen=True)
class AutoconfigServer:
    port: int
    unsubscribe_requests: list[UnsubscribeRequest]


@contextmanager
def run_autoconfig_server(
    certificates: Certificates, imap_port: int, smtp_port: int, port: int = 0
) -> Iterator[AutoconfigServer]:
    """Advertise IMAP with implicit TLS on `imap_port` and SMTP with STARTTLS on `smtp_port`."""
    app = Flask(__name__)
    unsubscribe_requests = []

    @app.get("/mail/config-v1.1.xml")
    def get_document() -> Response:
        return Response(
            DOCUMENT_TEMPLATE.format(imap_port=imap_port, smtp_port=smtp_port), mimetype="text/xml"
        )

    @app.post("/unsubscribe")
    @app.post("/unsubscribe/<path:subscription>")
    def record_unsubscribe_request(subscription: str = "") -> str:
        body = request.get_data(as_text=True)
        unsubscribe_requests.append(UnsubscribeRequest(request.url, body, dict(request.headers)))
        return "Unsubscribed."

    with run_http_server(app, port, ssl_context=certificates.create_server_context()) as bound_port:
        yield AutoconfigServer(bound_port, unsubscribe_requests)
