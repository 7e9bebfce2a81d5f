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
from kithmail.records.gateway import DavLogin, VerifiedDavLogin

PRINCIPAL = "{DAV:}current-user-principal"


def find_home_urls(session: DavSession, url: str, dialect: Dialect) -> list[str]:
    """Return the user's home sets, or `url` when it has collections that no home set lists."""
    resource = fetch_resource(session, url, [RESOURCE_TYPE, PRINCIPAL, dialect.home_set_tag])
    home_urls = resource.find_urls(dialect.home_set_tag)
    if not home_urls and (principal_urls := resource.find_urls(PRINCIPAL)):
        principal = fetch_resource(session, principal_urls[0], [dialect.home_set_tag])
        home_urls = principal.find_urls(dialect.home_set_tag)
    if resource.has_type(dialect.collection_tag):
        is_listed = any(is_within_url(resource.url, home_url) for home_url in home_urls)
        return home_urls if is_listed else [resource.url]
    # The listing also tests the password at a server that answers the requests above for anyone.
    listing = fetch_properties(session, home_urls[0] if home_urls else resource.url, [RESOURCE_TYPE], depth=1)
    if not home_urls and not any(member.has_type(dialect.collection_tag) for member in listing.resources):
        raise NotFoundError("The resource has neither a home set nor a collection.")
    return [listing.url, *home_urls[1:]]


def search_server(session: DavSession, url: str, login: DavLogin) -> VerifiedDavLogin:
    """Try the path of `url`, the well-known path and the root, in that order."""
    typed_urls = [url] if urlsplit(url).path != "/" else []
    failures = []
    for candidate_url in [*typed_urls, urljoin(url, f"/.well-known/{login.type}"), urljoin(url, "/")]:
        try:
            home_url, *other_urls = find_home_urls(session, candidate_url, DIALECTS[login.type])
            return VerifiedDavLogin(
                login.type, home_url, login.username, login.certificate_fingerprint, other_urls
            )
        except (NotFoundError, OperationRefusedError) as error:
            failures.append(error)
    raise next(
        (failure for failure in failures if isinstance(failure, UnrelatedHostError)),
        NotFoundError(f"No {login.type} service was found at {get_host(url)}. {failures[0]}"),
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


def verify_dav_login(network: OutboundNetwork, login: DavLogin, password: str) -> VerifiedDavLogin:
    """Test the credentials, and return `login` with the URLs that list the account's collections."""
    login = replace(login, url=normalize_url(login.url), username=login.username.strip())
    with DavSession(network, login, password) as session:
        if service_url := resolve_service_url(network.resolver, login):
            with suppress(NotFoundError, ServerUnreachableError):
                return search_server(session, service_url, login)
        return search_server(session, login.url, login)
