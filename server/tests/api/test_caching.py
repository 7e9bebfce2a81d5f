import pytest


@pytest.mark.parametrize(("method", "path"), [("GET", "/health/ready"), ("POST", "/session")])
def test_response_forbids_caching(client, method, path):
    response = client.open(path, method=method)

    assert response.headers["Cache-Control"] == "no-store"
