import pytest

APP_ORIGIN = "https://app.kithmail.example"


def get_allowed_origin(client, origin):
    return client.get("/health/live", headers={"Origin": origin}).access_control_allow_origin


def test_no_origin_is_allowed_by_default(client):
    assert get_allowed_origin(client, APP_ORIGIN) is None


@pytest.mark.parametrize(
    ("origin", "is_allowed"),
    [(APP_ORIGIN, True), (f"{APP_ORIGIN}.other.example", False), ("https://app-kithmail.example", False)],
)
def test_only_a_configured_origin_is_allowed(create_configured_app, origin, is_allowed):
    client = create_configured_app(cors_origins=[APP_ORIGIN]).test_client()

    assert (get_allowed_origin(client, origin) == origin) is is_allowed
