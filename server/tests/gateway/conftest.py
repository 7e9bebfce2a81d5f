import pytest

from dev.servers.event_loop import run_event_loop
from kithmail.gateway.sending import sent_copies
from tests.gateway.fault_proxy import FaultProxy


@pytest.fixture
def proxy_loop():
    with run_event_loop() as loop:
        yield loop


@pytest.fixture(scope="session")
def tls_contexts(certificates):
    return certificates.create_server_context(), certificates.create_client_context()


@pytest.fixture
def imap_proxy(proxy_loop, imap_server, tls_contexts):
    return FaultProxy(proxy_loop, imap_server.tls_port, *tls_contexts)


@pytest.fixture
def smtp_proxy(proxy_loop, smtp_server, tls_contexts):
    return FaultProxy(proxy_loop, smtp_server.tls_port, *tls_contexts)


@pytest.fixture
def proxy_settings(imap_proxy, smtp_proxy):
    return {"imap": {"port": imap_proxy.port}, "smtp": {"port": smtp_proxy.port}}


@pytest.fixture
def account(create_gateway_account, proxy_settings):
    return create_gateway_account(**proxy_settings)


@pytest.fixture(autouse=True)
def scheduled_calls(monkeypatch):
    """Replace the timer of the check for a late Sent copy, so that a test decides when it runs."""
    calls = []
    monkeypatch.setattr(sent_copies, "schedule_call", lambda _delay_seconds, function: calls.append(function))
    return calls
