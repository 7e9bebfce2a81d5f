import gzip
import json

import pytest

from kithmail.app import create_app

LARGE_TEXT = "text " * 1000


@pytest.fixture(scope="module")
def api_client(settings):
    app = create_app(settings)
    app.add_url_rule("/large", "large", lambda: {"text": LARGE_TEXT})
    app.add_url_rule("/download", "download", lambda: iter([LARGE_TEXT]))
    return app.test_client()


def test_large_json_response_is_compressed(api_client):
    response = api_client.get("/large", headers={"Accept-Encoding": "gzip, br"})

    assert response.headers["Content-Encoding"] == "gzip"
    assert json.loads(gzip.decompress(response.data)) == {"text": LARGE_TEXT}


@pytest.mark.parametrize("accepted_encodings", ["", "br", "gzip;q=0"])
def test_response_is_plain_for_a_client_without_gzip(api_client, accepted_encodings):
    response = api_client.get("/large", headers={"Accept-Encoding": accepted_encodings})

    assert response.json == {"text": LARGE_TEXT}


def test_streamed_response_is_not_compressed(api_client):
    response = api_client.get("/download", headers={"Accept-Encoding": "gzip"})

    assert response.text == LARGE_TEXT
