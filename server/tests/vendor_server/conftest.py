import pytest


@pytest.fixture
def account(create_vendor_account):
    return create_vendor_account()


@pytest.fixture
def recipient(create_vendor_account):
    return create_vendor_account()
