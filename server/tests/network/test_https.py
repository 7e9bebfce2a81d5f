import gzip
import itertools
import sys

import pytest
from werkzeug import Response
from werkzeug.utils import redirect

from kithmail.errors import (
    DestinationRefusedError,
    InvalidRequestError,
    ServerUnreachableError,
    TooLargeError,
)
from kithmail.gateway.network.https import PolicySession

URL = "https://test.example/"
MAX_RESPONSE_BYTES = 1000


@pytest.fixture
def session(network):
    with PolicySession(network, "https", timeout=30, max_response_bytes=MAX_RESPONSE_BYTES) as session:
        yield session


def build_gzip_response(body):
    return Response(gzip.compress(body), headers={"Content-Encoding": "gzip"})


def test_decodes_a_compressed_response(session, serve_https):
    serve_https(lambda request: build_gzip_response(b"content"))

    assert session.get(URL).content == b"content"


@pytest.mark.parametrize("build_response", [Response, build_gzip_response])
def test_limits_the_decoded_size_of_a_response(session, serve_https, build_response):
    serve_https(lambda request: build_response(bytes(MAX_RESPONSE_BYTES + 1)))

    with pytest.raises(TooLargeError):
        session.get(URL)


def test_aborts_a_response_that_never_ends(network, serve_https):
    serve_https(lambda request: Response(itertools.repeat(b"x")))
    session = PolicySession(network, "https", timeout=0.2, max_response_bytes=sys.maxsize)

    with session, pytest.raises(ServerUnreachableError):
        session.get(URL)


@pytest.mark.parametrize(
    "location", ["https://10.1.2.3/", "https://test.example:8080/", "http://test.example/"]
)
def test_applies_the_policy_to_a_redirect(session, serve_https, location):
    serve_https(lambda request: redirect(location))

    with pytest.raises(DestinationRefusedError):
        session.get(URL)


def test_drops_credentials_at_a_redirect_to_another_host(session, serve_https):
    requests = serve_https(
        lambda request: redirect("https://home.example/") if request.url == URL else Response()
    )

    session.get(URL, auth=("ann", "password"))

    assert [(request.host, "Authorization" in request.headers) for request in requests] == [
        ("test.example", True),
        ("home.example", False),
    ]


def test_ends_a_redirect_loop(session, serve_https):
    serve_https(lambda request: redirect(URL))

    with pytest.raises(ServerUnreachableError, match="TooManyRedirects"):
        session.get(URL)


def test_ignores_proxy_variables(session, serve_https, monkeypatch):
    requests = serve_https(lambda request: Response())
    monkeypatch.setenv("https_proxy", "http://proxy.invalid")

    session.get(URL)

    assert [request.url for request in requests] == [URL]


def test_ignores_the_netrc_file_of_the_operator(session, serve_https, monkeypatch, tmp_path):
    requests = serve_https(lambda request: Response())
    (tmp_path / "netrc").write_text("default login operator password secret")
    monkeypatch.setenv("NETRC", str(tmp_path / "netrc"))

    session.get(URL)

    assert requests[0].authorization is None


@pytest.mark.parametrize("url", ["test.example", "https://", "https://[", "https://test.example:port/"])
def test_rejects_a_malformed_url(session, url):
    with pytest.raises(InvalidRequestError):
        session.get(url)
