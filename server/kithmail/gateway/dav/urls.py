"""Builds the URLs that receive a user's DAV credentials."""

import re
from http.client import HTTPS_PORT
from urllib.parse import quote, unquote, urljoin, urlsplit

from urllib3.util import Url, parse_url

from kithmail.errors import InvalidRequestError, NotFoundError, OperationRefusedError, TlsUnavailableError
from kithmail.gateway.network.hosts import is_within_domain, normalize_host

# These providers move an account to a sibling host, such as from caldav.icloud.com to p12-caldav.icloud.com.
# Siblings in general are unrelated: those under a dynamic DNS domain have different owners.
SINGLE_OWNER_DOMAINS = ("icloud.com", "icloud.com.cn", "fastmail.com", "yahoo.com", "zoho.com")


def normalize_url(text: str) -> str:
    """Return the HTTPS URL, without user information, of a host name or URL as a user typed it."""
    text = text.strip()
    try:
        url = parse_url(text if "://" in text else f"https://{text}")
    except ValueError:
        raise InvalidRequestError("The server address is not a valid host name or URL.") from None
    if url.scheme != "https":
        raise TlsUnavailableError("The server address must start with https://.")
    host = normalize_host(url.host or "")
    port = None if url.port == HTTPS_PORT else url.port
    return Url("https", host=f"[{host}]" if ":" in host else host, port=port, path=url.path or "/").url


def resolve_reference(base_url: str, reference: str) -> str:
    """Return the absolute URL of an href or Location that the server sent."""
    try:
        return normalize_url(urljoin(base_url, reference.strip()))
    except (ValueError, InvalidRequestError, TlsUnavailableError):
        raise OperationRefusedError("The server refers to a URL that is not a valid HTTPS URL.") from None


def get_host(url: str) -> str:
    return urlsplit(url).hostname or ""


def is_related_host(host: str, login_host: str) -> bool:
    owner_domains = [domain for domain in SINGLE_OWNER_DOMAINS if is_within_domain(login_host, domain)]
    return any(is_within_domain(host, domain) for domain in (login_host, *owner_domains))


def get_decoded_path(url: str) -> str:
    """Return a path for comparisons: servers differ in percent-encoding and in the final slash."""
    return unquote(urlsplit(url).path).rstrip("/") + "/"


def is_within_url(url: str, parent_url: str) -> bool:
    has_same_origin = urlsplit(url).netloc == urlsplit(parent_url).netloc
    return has_same_origin and get_decoded_path(url).startswith(get_decoded_path(parent_url))


def has_dot_segment(path: str) -> bool:
    return not {".", ".."}.isdisjoint(re.split(r"[/\\]", path))


def build_collection_url(home_urls: list[str], collection_id: str) -> str:
    """Return the URL of `collection_id`, which is an absolute path within one of `home_urls`."""
    is_plain_path = re.fullmatch(r"/[^?#]*", collection_id) and not has_dot_segment(unquote(collection_id))
    for home_url in home_urls:
        url = f"https://{urlsplit(home_url).netloc}{collection_id.rstrip('/')}/"
        if is_plain_path and is_within_url(url, home_url):
            return url
    raise NotFoundError(f"The account has no collection {collection_id!r}.")


def build_object_url(collection_url: str, name: str) -> str:
    if has_dot_segment(name):
        raise InvalidRequestError(f"{name!r} is not a valid object name.")
    return collection_url + quote(name, safe="@")


def get_object_name(object_url: str) -> str:
    return unquote(object_url.rpartition("/")[2])
