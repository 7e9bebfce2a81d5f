import asyncio
from functools import partial
from operator import attrgetter

import pytest
from sqlalchemy import NullPool, create_engine, make_url

from dev.servers.ports import LOOPBACK_HOST
from kithmail.errors import ServerUnreachableError
from kithmail.vendor_server.watching import watch_changes
from tests.contract.mail.factories import build_outgoing_message, build_raw_message
from tests.operation.tcp_proxy import run_tcp_proxy
from tests.vendor_server.fixtures import post_login, run_in_app
from tests.vendor_server.lmtp_client import SENDER, run_lmtp_session
from tests.vendor_server.scripted_relay import expire_retry_delays


def redirect_url(url, proxy):
    proxy_url = (
        make_url(url).set(host=LOOPBACK_HOST, port=proxy.port).difference_update_query(["host", "port"])
    )
    return proxy_url.render_as_string(hide_password=False)


@pytest.fixture(scope="module")
def postgresql_proxy(settings):
    with create_engine(settings.database_url, poolclass=NullPool).connect() as connection:
        host, port = attrgetter("host", "port")(connection.connection.driver_connection.info)
    if host.startswith("/"):
        open_upstream = partial(asyncio.open_unix_connection, f"{host}/.s.PGSQL.{port}")
    else:
        open_upstream = partial(asyncio.open_connection, host, port)
    with run_tcp_proxy(open_upstream) as proxy:
        yield proxy


@pytest.fixture(scope="module")
def redis_proxy(settings):
    url = make_url(settings.redis_url)
    with run_tcp_proxy(partial(asyncio.open_connection, url.host, url.port or 6379)) as proxy:
        yield proxy


@pytest.fixture
def app(create_configured_app, settings, postgresql_proxy, redis_proxy, relay):
    yield create_configured_app(
        database_url=redirect_url(settings.database_url, postgresql_proxy),
        redis_url=redirect_url(settings.redis_url, redis_proxy),
        **relay.get_settings(),
    )
    # The limiter is global and keeps the Redis connection of the latest application.
    create_configured_app()


@pytest.fixture(params=["postgresql_proxy", "redis_proxy"])
def proxy(request):
    return request.getfixturevalue(request.param)


def test_server_is_live_but_not_ready_during_an_outage(client, proxy):
    with proxy.simulate_outage():
        assert [client.get(path).status_code for path in ("/health/live", "/health/ready")] == [200, 503]


def test_first_request_after_an_outage_succeeds(client, proxy):
    client.get("/health/ready")

    with proxy.simulate_outage():
        client.get("/health/live")

    assert client.get("/health/ready").status_code == 200


def test_login_during_an_outage_is_a_transient_failure(client, account, proxy):
    with proxy.simulate_outage():
        assert post_login(client, account.email).json["code"] == "server_unreachable"


def test_send_retried_after_a_postgresql_outage_delivers_once(postgresql_proxy, account, recipient):
    send = partial(
        account.send_message, build_outgoing_message(account.email, recipient.email), idempotency_key="key"
    )

    with postgresql_proxy.simulate_outage():
        assert send().json["code"] == "server_unreachable"

    assert send().json["status"] == "sent"
    assert recipient.list_subjects() == ["Plans"]


def test_lmtp_defers_a_recipient_during_a_postgresql_outage(app, postgresql_proxy, account):
    with run_lmtp_session(app) as lmtp, postgresql_proxy.simulate_outage():
        lmtp.mail(SENDER)

        assert lmtp.rcpt(account.email)[0] == 451


def test_lmtp_session_continues_after_deferred_data(app, postgresql_proxy, account, recipient):
    with run_lmtp_session(app) as lmtp:
        lmtp.mail(SENDER)
        lmtp.rcpt(account.email)
        lmtp.rcpt(recipient.email)
        with postgresql_proxy.simulate_outage():
            assert [lmtp.data(build_raw_message())[0], lmtp.getreply()[0]] == [451, 451]

        lmtp.sendmail(SENDER, account.email, build_raw_message("Next"))

    assert (account.list_subjects(), recipient.list_subjects()) == (["Next"], [])


def test_mail_is_delivered_and_queued_during_a_redis_outage(app, redis_proxy, account, recipient):
    with redis_proxy.simulate_outage():
        response = account.send_message(
            build_outgoing_message(account.email, recipient.email, "anna@elsewhere.example")
        )

        assert response.json["status"] == "sent"
        assert recipient.list_subjects() == ["Plans"]
    assert len(expire_retry_delays(app, account)) == 1


def test_watch_ends_after_a_redis_outage_because_notices_may_be_lost(app, redis_proxy, account):
    notices = run_in_app(app, watch_changes, account.token)

    with redis_proxy.simulate_outage():
        account.deliver_message(build_raw_message())

    with pytest.raises(ServerUnreachableError):
        next(notices)
