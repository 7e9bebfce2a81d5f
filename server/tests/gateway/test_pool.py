from concurrent.futures import ThreadPoolExecutor

import pytest

from kithmail.gateway.imap import mailboxes, pool
from tests.contract.mail.factories import build_raw_message


def count_mailboxes(app, account):
    return len(app.extensions["gateway"].open_mail_store(account.token).list_mailboxes())


def test_reuses_the_connection_and_its_selected_mailbox(account, imap_proxy):
    [uid] = account.add_messages(build_raw_message())
    account.fetch_body(uid)
    account.fetch_changes()

    assert (imap_proxy.connection_count, imap_proxy.count_commands(" SELECT ")) == (1, 1)


def test_keeps_a_large_mailbox_selected(account, imap_proxy, monkeypatch):
    monkeypatch.setattr(pool, "LARGE_MAILBOX_SIZE", 1)
    account.add_messages(build_raw_message())

    account.list_summaries("sent")
    account.list_summaries("inbox")

    assert imap_proxy.count_commands(' SELECT "INBOX"') == 1


def test_repeated_listing_selects_a_large_inbox_and_stays_current(account, imap_proxy, monkeypatch):
    monkeypatch.setattr(mailboxes, "LARGE_MAILBOX_SIZE", 1)
    message_counts = []

    for _ in range(3):
        account.deliver_message(build_raw_message())
        message_counts.append(sum(mailbox["messageCount"] for mailbox in account.list_mailboxes()))

    assert (message_counts, imap_proxy.count_commands(" SELECT ")) == ([1, 2, 3], 1)


def test_replaces_a_connection_that_the_server_closed(account, imap_proxy):
    expected = account.list_mailboxes()

    imap_proxy.disconnect_clients()

    assert account.list_mailboxes() == expected


def test_does_not_repeat_an_operation_that_may_have_been_executed(account, imap_proxy):
    uids = account.add_messages(build_raw_message())
    imap_proxy.dropped_response = "COPYUID"

    response = account.post_to_mailbox("move", uids=uids, destination="Archive")

    assert (response.json["code"], imap_proxy.count_commands("UID (MOVE|COPY)")) == ("server_unreachable", 1)


@pytest.mark.parametrize(("min_idle_seconds", "expected_count"), [(pool.IDLE_TIMEOUT_SECONDS, 1), (0, 2)])
def test_closes_only_expired_connections(app, account, imap_proxy, min_idle_seconds, expected_count):
    app.extensions["gateway"].pool.close_idle_connections(min_idle_seconds)

    account.list_mailboxes()

    assert imap_proxy.connection_count == expected_count


def test_closes_the_least_recently_used_connection_above_the_limit(
    account, create_gateway_account, imap_proxy, monkeypatch
):
    monkeypatch.setattr(pool, "MAX_IDLE_CONNECTION_COUNT", 1)
    create_gateway_account()

    account.list_mailboxes()

    assert imap_proxy.connection_count == 2


def test_limits_the_connections_of_an_account(app, account, imap_proxy):
    with ThreadPoolExecutor(12) as executor:
        counts = list(executor.map(lambda _index: count_mailboxes(app, account), range(24)))

    assert counts == [6] * 24
    assert imap_proxy.connection_count <= pool.MAX_ACCOUNT_CONNECTION_COUNT


def test_shares_the_open_connection_when_the_server_refuses_another(app, account, imap_proxy):
    imap_proxy.replacements = {
        r"^(\w+) OK .*(Logged in|Authentication successful).*\r": "\\1 NO Too many connections\r"
    }

    with ThreadPoolExecutor(4) as executor:
        counts = list(executor.map(lambda _index: count_mailboxes(app, account), range(24)))

    assert counts == [6] * 24
    assert imap_proxy.count_commands(" ID ") == 1


def test_blocked_account_does_not_delay_another(app, account, create_gateway_account, imap_proxy):
    other_account = create_gateway_account()
    counts = []
    imap_proxy.call_once(" LIST ", lambda: counts.append(count_mailboxes(app, other_account)))

    account.list_mailboxes()

    assert counts == [6]
