"""Finds an account's collections from a host name or any URL of its server (RFC 6764)."""

from contextlib import suppress
from dataclasses import replace
from urllib.parse import urljoin, urlsplit

from kithmail.errors import NotFoundError, OperationRefusedError, ServerUnreachableError
from kithmail.gateway.dav.dialects import DIALECTS, Dialect
from kithmail.gateway.dav.multistatus import RESOURCE_TYPE, fetch_properties, fetch_resource
from kithmail.gateway.dav.session import DavSession, UnrelatedHostError
from kithmail.gateway.dav.urls import get_host, is_related_host, is_within_url, normalize_url
from kithmail.gateway.network import OutboundNetwork, Resolver
from kithmail.gateway.network.hosts import parse_ip_address
from kithmail.records.gateway import DavLogin

PRINCIPAL = "{DAV:}current-user-principal"


def find_home_url(session: DavSession, url: str, dialect: Dialect) -> str:
    """Return the user's home set, or `url` when it has collections that the home set does not list."""
    resource = fetch_resource(session, url, [RESOURCE_TYPE, PRINCIPAL, dialect.home_set_tag])
    home_url = resource.find_url(dialect.home_set_tag)
    if not home_url and (principal_url := resource.find_url(PRINCIPAL)):
        home_url = fetch_resource(session, principal_url, [dialect.home_set_tag]).find_url(
            dialect.home_set_tag
        )
    if resource.has_type(dialect.collection_tag):
        return home_url if home_url and is_within_url(resource.url, home_url) else resource.url
    # The listing also tests the password at a server that answers the requests above for anyone.
    listing = fetch_properties(session, home_url or resource.url, [RESOURCE_TYPE], depth=1)
    if not home_url and not any(member.has_type(dialect.collection_tag) for member in listing.resources):
        raise NotFoundError("The resource has neither a home set nor a collection.")
    return listing.url


def search_server(session: DavSession, url: str, service: str) -> str:
    """Try the path of `url`, the well-known path and the root, in that order."""
    typed_urls = [url] if urlsplit(url).path != "/" else []
    failures = []
    for candidate_url in [*typed_urls, urljoin(url, f"/.well-known/{service}"), urljoin(url, "/")]:
        try:
            return find_home_url(session, candidate_url, DIALECTS[service])
        except (NotFoundError, OperationRefusedError) as error:
            failures.append(error)
    raise next(
        (failure for failure in failures if isinstance(failure, UnrelatedHostError)),
        NotFoundError(f"No {service} service was found at {get_host(url)}. {failures[0]}"),
    )


def resolve_service_url(resolver: Resolver, login: DavLogin) -> str | None:
    """Return the server that the SRV record of a bare domain names."""
    domain = get_host(login.url)
    if login.url != f"https://{domain}/" or parse_ip_address(domain):
        return None
    for record in resolver.resolve_srv(f"_{login.type}s._tcp.{domain}"):
        # RFC 6764 section 8: DNS answers can be forged, so the target must be within the queried domain.
        if is_related_host(record.host, domain):
            return normalize_url(f"{record.host}:{record.port}")
    return None


def verify_dav_login(network: OutboundNetwork, login: DavLogin, password: str) -> DavLogin:
    """Test the credentials, and return `login` with the URL that lists the account's collections."""
    login = replace(login, url=normalize_url(login.url), username=login.username.strip())
    with DavSession(network, login, password) as session:
        if service_url := resolve_service_url(network.resolver, login):
            with suppress(NotFoundError, ServerUnreachableError):
                return replace(login, url=search_server(session, service_url, login.type))
        return replace(login, url=search_server(session, login.url, login.type))
