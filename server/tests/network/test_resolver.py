import dns.rdata
import dns.resolver
import pytest

from kithmail.gateway.network.resolver import DnsResolver, ServiceRecord

ZONE = {
    ("test.example", "A"): ["192.0.2.1"],
    ("test.example", "AAAA"): ["2001:db8::1"],
    ("test.example", "MX"): ["20 backup.test.example.", "10 MX.test.example."],
    ("_imaps._tcp.test.example", "SRV"): ["10 0 993 backup.test.example.", "0 0 1993 IMAP.test.example."],
    ("_imap._tcp.test.example", "SRV"): ["0 0 0 ."],
}


class ZoneResolver:
    """Answers from `ZONE` in place of a name server."""

    def resolve(self, name, record_type, search):
        if (name, record_type) not in ZONE:
            raise dns.resolver.NXDOMAIN
        return [dns.rdata.from_text("IN", record_type, text) for text in ZONE[name, record_type]]


@pytest.fixture
def resolver(monkeypatch):
    monkeypatch.setattr(dns.resolver, "Resolver", ZoneResolver)
    return DnsResolver()


def test_returns_ipv4_before_ipv6_addresses(resolver):
    assert resolver.resolve_addresses("test.example", 993) == [("192.0.2.1", 993), ("2001:db8::1", 993)]


def test_returns_no_address_for_an_unknown_host(resolver):
    assert resolver.resolve_addresses("unknown.example", 993) == []


def test_orders_mx_hosts_by_preference(resolver):
    assert resolver.resolve_mx("test.example") == ["mx.test.example", "backup.test.example"]


def test_orders_srv_records_by_priority(resolver):
    assert resolver.resolve_srv("_imaps._tcp.test.example") == [
        ServiceRecord("imap.test.example", 1993),
        ServiceRecord("backup.test.example", 993),
    ]


def test_omits_an_srv_record_that_denies_the_service(resolver):
    assert resolver.resolve_srv("_imap._tcp.test.example") == []
