import pytest

from dev.servers.autoconfig_server import run_autoconfig_server


@pytest.fixture
def autoconfig_server(certificates, resolver):
    with run_autoconfig_server(certificates, imap_port=1993, smtp_port=1587) as server:
        resolver.port_map[443] = server.port
        yield server


@pytest.mark.usefixtures("autoconfig_server")
@pytest.mark.parametrize("email", ["ann@test.example", " Ann@Test.Example ", "ann @ test. example"])
def test_returns_the_settings_of_a_typed_address_without_a_token(network_client, email):
    response = network_client.post("/gateway/autoconfig", json={"email": email})

    account = {"username": "ann@test.example", "certificateFingerprint": None}
    assert response.json == {
        "imap": {"host": "imap.test.example", "port": 1993, "security": "ssl", **account},
        "smtp": {"host": "smtp.test.example", "port": 1587, "security": "starttls", **account},
        "source": "autoconfig",
        "provider": None,
    }


@pytest.mark.parametrize(
    "email", ["ann", "ann@", "@test.example", "a b@test.example", "ann@test.example/path"]
)
def test_rejects_a_malformed_address(network_client, email):
    response = network_client.post("/gateway/autoconfig", json={"email": email})

    assert response.json["code"] == "invalid_request"


def test_limits_the_request_rate_of_a_client(network_client):
    network_client.environ_base["REMOTE_ADDR"] = "192.0.2.30"

    responses = [
        network_client.post("/gateway/autoconfig", json={"email": "ann@gmail.com"}) for _ in range(31)
    ]

    assert [response.status_code for response in responses] == [200] * 30 + [429]
