"""Sends valid and invalid requests that schemathesis generates from openapi.json."""

import os
import uuid

import hypothesis
import pytest
import schemathesis

from dev.servers.databases import SERVER_DIRECTORY
from tests.contract.mail.factories import build_raw_message
from tests.vendor_server.fixtures import create_signed_in_user

EXAMPLE_COUNT = int(os.environ.get("API_EXAMPLE_COUNT", 15))

config = schemathesis.Config.from_dict({"seed": 1, "generation": {"database": "none"}})
schema = schemathesis.openapi.from_path(SERVER_DIRECTORY / "openapi.json", config=config)


@pytest.fixture
def account(offline_app):
    account = create_signed_in_user(offline_app)
    account.deliver_message(build_raw_message())
    return account


@pytest.fixture
def resource_ids(account):
    return account.get_reference() | {"collectionId": "contacts"}


def use_existing_resources(values, resource_ids):
    """Without this, nearly every request would end at a missing mailbox or collection."""
    if isinstance(values, dict):
        for name, value in resource_ids.items():
            if type(values.get(name)) is type(value):
                values[name] = value


@schema.parametrize()
@hypothesis.settings(
    max_examples=EXAMPLE_COUNT, deadline=None, suppress_health_check=list(hypothesis.HealthCheck)
)
def test_generated_request_causes_no_server_error(case, offline_app, account, resource_ids):
    use_existing_resources(case.body, resource_ids)
    use_existing_resources(case.query, resource_ids)
    # A new client address keeps each request below the rate limits.
    headers = {"Authorization": f"Bearer {account.token}", "X-Forwarded-For": uuid.uuid4().hex}

    response = case.call(app=offline_app, headers=headers, base_url="http://localhost")

    # These routes contact the host in the request, and 502 reports that it is unreachable.
    is_gateway_route = case.path.startswith(("/gateway/", "/unsubscribe"))
    assert response.status_code < 500 or (is_gateway_route and response.status_code == 502), response.text
