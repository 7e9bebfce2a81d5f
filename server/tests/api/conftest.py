from functools import partial

import pytest

from dev.servers.resolver import LocalResolver
from kithmail.app import create_app
from kithmail.gateway import provider
from kithmail.gateway.network import OutboundNetwork


class EmptyResolver(LocalResolver):
    def resolve_addresses(self, _host, _port):
        return []


def refuse_connection(_address, _timeout):
    raise ConnectionRefusedError


@pytest.fixture(scope="module")
def offline_app(settings):
    """An application whose gateway resolves no name and connects nowhere, not even to an IP address."""
    with pytest.MonkeyPatch.context() as monkeypatch:
        monkeypatch.setattr(
            provider, "OutboundNetwork", partial(OutboundNetwork, connector=refuse_connection)
        )
        return create_app(settings.model_copy(update={"trusted_proxy_count": 1}), EmptyResolver())
