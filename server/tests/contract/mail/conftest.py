"""Runs every test of this directory against each implementation of `MailStore`."""

import pytest

# Each names a fixture that returns a function, which creates a `MailAccount` with an empty Inbox.
ACCOUNT_FACTORIES = {"gateway": "create_gateway_account", "vendor": "create_vendor_account"}


@pytest.fixture(params=ACCOUNT_FACTORIES)
def create_account(request):
    return request.getfixturevalue(ACCOUNT_FACTORIES[request.param])


@pytest.fixture
def account(create_account):
    return create_account()


@pytest.fixture
def recipient(create_account):
    return create_account()
