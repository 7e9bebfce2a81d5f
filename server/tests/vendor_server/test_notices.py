from datetime import timedelta

import pytest

from kithmail.errors import InvalidTokenError
from kithmail.records.changes import ChangeNotice
from kithmail.vendor_server.accounts.users import delete_user, set_password
from kithmail.vendor_server.watching import watch_changes
from tests.contract.mail.factories import build_outgoing_message, build_raw_message
from tests.vendor_server.fixtures import put_contact, run_in_app, sign_in

MAIL_CHANGES = {
    "delivery": lambda account: account.deliver_message(build_raw_message()),
    "flag": lambda account: account.set_flag([1], "seen"),
    "move": lambda account: account.move_messages([1], "archive"),
    "expunge": lambda account: account.post_to_mailbox("expunge", uids=[1]),
    "send": lambda account: account.send_message(build_outgoing_message(account.email, account.email)),
    "draft": lambda account: account.save_draft(build_outgoing_message(account.email)),
}
REVOCATIONS = {
    "sign-out": lambda _app, account: account.request("DELETE", "/session"),
    "password change": lambda app, account: run_in_app(app, set_password, account.email, "another password"),
    "user deletion": lambda app, account: run_in_app(app, delete_user, account.email),
}


@pytest.mark.parametrize("change_name", MAIL_CHANGES)
def test_mail_change_yields_a_notice(app, account, change_name):
    account.deliver_message(build_raw_message())
    notices = run_in_app(app, watch_changes, account.token)

    MAIL_CHANGES[change_name](account)

    assert next(notices) == ChangeNotice("mail")


def test_collection_change_yields_a_notice(app, account):
    notices = run_in_app(app, watch_changes, account.token)

    put_contact(account)

    assert next(notices) == ChangeNotice("collections")


@pytest.mark.parametrize("revocation_name", REVOCATIONS)
def test_revocation_ends_the_watch(app, account, revocation_name):
    notices = run_in_app(app, watch_changes, account.token)

    REVOCATIONS[revocation_name](app, account)

    with pytest.raises(InvalidTokenError):
        next(notices)


def test_sign_out_of_another_device_keeps_the_watch(app, account):
    notices = run_in_app(app, watch_changes, account.token)

    sign_in(app, account.email).request("DELETE", "/session")
    account.deliver_message(build_raw_message())

    assert next(notices) == ChangeNotice("mail")


def test_token_expiry_ends_the_watch(create_configured_app, account):
    app = create_configured_app(session_lifetime=timedelta(seconds=2))
    token = sign_in(app, account.email).token

    with pytest.raises(InvalidTokenError):
        next(run_in_app(app, watch_changes, token))
