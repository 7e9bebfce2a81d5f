import pytest
from werkzeug import Response
from werkzeug.utils import redirect

from kithmail import errors
from kithmail.gateway.dav import DavCollectionStore, verify_dav_login
from kithmail.gateway.dav.urls import build_collection_url, is_related_host
from kithmail.gateway.network.resolver import ServiceRecord
from kithmail.records.gateway import DavLogin
from tests.dav.accounts import CALENDAR_ID, HOME_PATH, PASSWORD, USERNAME
from tests.dav.responses import build_multistatus, build_resource

HOME_URL = f"https://test.example{HOME_PATH}"


def discover_url(network, url="test.example", service="caldav", password=PASSWORD, fingerprint=None):
    return verify_dav_login(network, DavLogin(service, url, USERNAME, fingerprint), password).url


def build_home_set_response(*hrefs):
    elements = "".join(f"<href>{href}</href>" for href in hrefs)
    return build_multistatus(build_resource("/", f"<C:calendar-home-set>{elements}</C:calendar-home-set>"))


@pytest.mark.parametrize(
    "url",
    [
        " Test.Example ",
        USERNAME,
        "HTTPS://test.example:443",
        HOME_URL,
        f"test.example{CALENDAR_ID}",
        "test.example/typo/",
    ],
)
def test_finds_the_home_set_from_a_typed_address(network, serve_dav, url):
    serve_dav()

    assert discover_url(network, url) == HOME_URL


def test_finds_the_address_book_home_set(network, serve_dav):
    serve_dav()

    assert discover_url(network, service="carddav") == HOME_URL


def test_follows_the_well_known_redirect_to_a_subdomain(network, serve_dav):
    well_known_url = "https://test.example/.well-known/caldav"
    serve_dav(
        lambda request: redirect("https://dav.test.example/") if request.url == well_known_url else None
    )

    assert discover_url(network) == f"https://dav.test.example{HOME_PATH}"


def test_follows_an_srv_record_within_the_domain(network, resolver, serve_dav):
    serve_dav(port=8443)
    resolver.srv_records["_caldavs._tcp.test.example"] = [ServiceRecord("dav.test.example", 8443)]

    assert discover_url(network) == f"https://dav.test.example:8443{HOME_PATH}"


def test_ignores_an_srv_record_outside_the_domain(network, resolver, serve_dav):
    requests = serve_dav()
    resolver.srv_records["_caldavs._tcp.test.example"] = [ServiceRecord("home.example", 443)]

    discover_url(network)

    assert {request.host for request in requests} == {"test.example"}


@pytest.mark.parametrize("build_response", [redirect, build_home_set_response])
def test_names_an_unrelated_host_without_contacting_it(network, serve_https, build_response):
    requests = serve_https(lambda request: build_response("https://home.example/"))

    with pytest.raises(errors.OperationRefusedError, match=r"refers to home\.example"):
        discover_url(network)
    assert {request.host for request in requests} == {"test.example"}


@pytest.mark.parametrize(
    ("host", "login_host", "expected"),
    [
        ("p12-caldav.icloud.com", "caldav.icloud.com", True),
        ("bob.hosting.example", "ann.hosting.example", False),
        ("nottest.example", "test.example", False),
    ],
)
def test_sibling_hosts_are_related_only_at_a_known_provider(host, login_host, expected):
    assert is_related_host(host, login_host) is expected


def test_uses_a_collection_that_belongs_to_no_home_set(network, serve_https):
    serve_https(
        lambda request: build_multistatus(
            build_resource("/shared/", "<resourcetype><C:calendar/></resourcetype>")
        )
    )

    assert discover_url(network, "test.example/shared") == "https://test.example/shared/"


def test_answers_a_digest_challenge(network, serve_https):
    challenge = Response(
        status=401, headers={"WWW-Authenticate": 'Digest realm="dav", nonce="1", qop="auth"'}
    )
    serve_https(
        lambda request: (
            build_home_set_response(HOME_PATH) if "Digest" in str(request.authorization) else challenge
        )
    )

    assert discover_url(network) == HOME_URL


def test_reports_a_wrong_password(network, serve_dav):
    serve_dav()

    with pytest.raises(errors.WrongPasswordError):
        discover_url(network, password="wrong")


def test_refuses_plain_http(network):
    with pytest.raises(errors.TlsUnavailableError):
        discover_url(network, "http://test.example/")


def test_reports_a_web_site_without_logging_its_content(network, serve_https, caplog):
    serve_https(lambda request: Response("<p>Private page<br>", mimetype="text/html"))

    with pytest.raises(errors.NotFoundError, match="No caldav service"):
        discover_url(network)
    assert "Private page" not in caplog.text


def test_sends_credentials_to_an_untrusted_server_only_after_pinning(
    network, serve_dav, untrusted_certificates
):
    requests = serve_dav(certificates=untrusted_certificates)

    with pytest.raises(errors.CertificateInvalidError) as raised:
        discover_url(network)

    assert requests == []
    assert discover_url(network, fingerprint=raised.value.details["fingerprint"]) == HOME_URL


def test_lists_the_collections_of_each_readable_home_set(network, serve_https):
    def build_response(request):
        if request.path == "/withdrawn/":
            return Response(status=403)
        if request.path in ("/own/", "/shared/"):
            return build_multistatus(build_resource("work/", "<resourcetype><C:calendar/></resourcetype>"))
        return build_home_set_response("/own/", "/withdrawn/", "/shared/")

    serve_https(build_response)
    login = verify_dav_login(network, DavLogin("caldav", "test.example", USERNAME, None), PASSWORD)

    collections = DavCollectionStore(network, login, PASSWORD).list_collections()

    assert [build_collection_url(login.home_urls, collection.id) for collection in collections] == [
        "https://test.example/own/work/",
        "https://test.example/shared/work/",
    ]
