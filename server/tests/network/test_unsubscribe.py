import pytest
from werkzeug import Response

URL = "https://news.test.example/unsubscribe?subscriber=42"


def post_unsubscribe(client, token, url=URL):
    return client.post("/unsubscribe", json={"url": url}, headers={"Authorization": f"Bearer {token}"})


@pytest.fixture
def token(create_vendor_account):
    return create_vendor_account().token


@pytest.fixture
def gateway_token(create_gateway_account):
    return create_gateway_account().token


def test_sends_the_one_click_post_without_credentials(token, network_client, serve_https):
    requests = serve_https(lambda request: Response("Confirmation page"))

    response = post_unsubscribe(network_client, token)

    assert (response.status_code, response.data) == (204, b"")
    assert [(request.method, request.url, request.data, request.authorization) for request in requests] == [
        ("POST", URL, b"List-Unsubscribe=One-Click", None)
    ]


def test_accepts_a_gateway_token(gateway_token, network_client, serve_https):
    serve_https(lambda request: Response())

    assert post_unsubscribe(network_client, gateway_token).status_code == 204


def test_sends_nothing_for_an_invalid_token(token, network_client, serve_https):
    requests = serve_https(lambda request: Response())

    response = post_unsubscribe(network_client, token[:-5])

    assert (response.status_code, requests) == (401, [])


@pytest.mark.parametrize(
    "url", ["http://news.test.example/", "https://10.1.2.3/", "https://news.test.example:25/"]
)
def test_applies_the_outbound_policy(token, network_client, url):
    assert post_unsubscribe(network_client, token, url).json["code"] == "destination_refused"


def test_does_not_follow_the_redirect_to_a_confirmation_page(token, network_client, serve_https):
    requests = serve_https(lambda request: Response(status=303, headers={"Location": "/confirmation"}))

    response = post_unsubscribe(network_client, token)

    assert (response.status_code, len(requests)) == (204, 1)


@pytest.mark.parametrize(
    ("status", "code"), [(301, "operation_refused"), (404, "operation_refused"), (503, "server_unreachable")]
)
def test_reports_a_request_that_the_sender_did_not_process(token, network_client, serve_https, status, code):
    serve_https(lambda request: Response(status=status))

    assert post_unsubscribe(network_client, token).json["code"] == code
