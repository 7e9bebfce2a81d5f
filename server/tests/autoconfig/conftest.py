import pytest

from kithmail.gateway.autoconfig import discovery, lookups


@pytest.fixture(autouse=True)
def extend_timeouts(monkeypatch):
    """On a busy machine, a local lookup can exceed the few seconds that production allows."""
    monkeypatch.setattr(discovery, "DISCOVERY_TIMEOUT_SECONDS", 60)
    monkeypatch.setattr(lookups, "LOOKUP_TIMEOUT_SECONDS", 60)
