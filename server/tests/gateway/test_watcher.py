from datetime import UTC, datetime, timedelta

import pytest

from kithmail.errors import ServerUnreachableError
from kithmail.gateway.imap import watcher
from tests.contract.mail.factories import build_raw_message


def test_ends_when_the_token_expires(app, account):
    endpoint = app.extensions["gateway"].open_mail_store(account.token).imap
    expires_at = datetime.now(UTC) + timedelta(milliseconds=300)

    assert list(watcher.watch_mail(endpoint, expires_at)) in ([], [watcher.MAIL_NOTICE])


def test_keepalive_is_not_a_change(app, account, imap_proxy):
    imap_proxy.reply_once(" IDLE", "+ idling\r\n* OK Still here\r\n* BYE Shutting down")
    notices = app.extensions["gateway"].watch_changes(account.token)
    next(notices)

    with pytest.raises(ServerUnreachableError):
        next(notices)


def test_polls_a_server_without_idle(app, create_gateway_account, imap_proxy, proxy_settings, monkeypatch):
    monkeypatch.setattr(watcher, "POLL_INTERVAL_SECONDS", 0)
    imap_proxy.replacements[" (IDLE|NOTIFY)"] = ""
    account = create_gateway_account(**proxy_settings)
    notices = app.extensions["gateway"].watch_changes(account.token)
    next(notices)

    account.deliver_message(build_raw_message())

    assert (next(notices), imap_proxy.count_commands(" IDLE")) == (watcher.MAIL_NOTICE, 0)
