"""Reads a provider's autoconfig XML document (draft-ietf-mailmaint-autoconfig)."""

from xml.etree.ElementTree import Element, ParseError

from defusedxml import DefusedXmlException, ElementTree

from kithmail.errors import InvalidRequestError
from kithmail.gateway.autoconfig.templates import EmailAddress, Security, ServerTemplate
from kithmail.records.autoconfig import DiscoveredSettings, ProviderHint
from kithmail.records.gateway import ServerSettings

MAX_DOCUMENT_BYTES = 256 * 1024
SECURITY_BY_SOCKET_TYPE: dict[str, Security] = {"SSL": "ssl", "TLS": "ssl", "STARTTLS": "starttls"}


class UnusableDocumentError(InvalidRequestError):
    """The document is malformed or describes no server that Kithmail can use."""


def parse_xml(document: bytes) -> Element:
    if len(document) > MAX_DOCUMENT_BYTES:
        raise UnusableDocumentError(f"The document exceeds {MAX_DOCUMENT_BYTES} bytes.")
    try:
        # Server-side templates often emit an empty line before the XML declaration.
        return ElementTree.fromstring(document.lstrip())
    except DefusedXmlException as error:
        raise UnusableDocumentError("The document declares XML entities, which are not allowed.") from error
    except (ParseError, LookupError, ValueError) as error:
        raise UnusableDocumentError(f"The document is not well-formed XML: {error}.") from error


def get_child_text(element: Element, name: str) -> str:
    return element.findtext(f"{{*}}{name}", "").strip()


def get_socket_type(server: Element) -> str:
    return get_child_text(server, "socketType").upper()


def requires_oauth(server: Element) -> bool:
    return {(method.text or "").strip().lower() for method in server.iterfind("{*}authentication")} == {
        "oauth2"
    }


def select_server(provider: Element, tag: str, server_type: str) -> Element | None:
    """Return the first encrypted server, preferring one that accepts a password."""
    servers = [
        server
        for server in provider.iterfind(f"{{*}}{tag}")
        if server.get("type", "").lower() == server_type
        and get_socket_type(server) in SECURITY_BY_SOCKET_TYPE
    ]
    return min(servers, key=requires_oauth, default=None)


def read_server(server: Element, address: EmailAddress) -> ServerSettings:
    port = get_child_text(server, "port")
    if not (port.isdecimal() and len(port) <= 5 and 1 <= int(port) <= 65535):
        raise UnusableDocumentError(f"The port {port!r} is not a number from 1 to 65535.")
    security = SECURITY_BY_SOCKET_TYPE[get_socket_type(server)]
    username = get_child_text(server, "username") or str(address)
    return ServerTemplate(get_child_text(server, "hostname"), int(port), security, username).build_settings(
        address
    )


def parse_document(document: bytes, address: EmailAddress) -> DiscoveredSettings:
    """Return the settings of `address`, or raise an `InvalidRequestError` that names the cause."""
    provider = parse_xml(document).find("{*}emailProvider")
    if provider is None:
        raise UnusableDocumentError("The document has no emailProvider element.")
    imap = select_server(provider, "incomingServer", "imap")
    smtp = select_server(provider, "outgoingServer", "smtp")
    if imap is None:
        raise UnusableDocumentError("The document lists no IMAP server with TLS or STARTTLS.")
    name = get_child_text(provider, "displayName") or address.domain
    return DiscoveredSettings(
        imap=read_server(imap, address),
        smtp=None if smtp is None else read_server(smtp, address),
        source="autoconfig",
        provider=ProviderHint(name, "oauth") if requires_oauth(imap) else None,
    )
