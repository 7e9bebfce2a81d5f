"""Cuts or refuses a send at each step. The recipient never gets a second copy."""

from datetime import timedelta

import pytest
from sqlalchemy import event, exc, text

from dev.servers.smtp_server import SmtpBehavior
from kithmail.database import db
from kithmail.gateway.sending import attempts
from tests.contract.mail.factories import build_addresses, build_outgoing_message
from tests.contract.mail.mail_account import MailAccount

FINAL_DOT = r"^\.\r\n"
REFUSED_EMAIL = "gone@home.example"


@pytest.fixture
def send(account, app):
    """Return a function that repeats one request and returns the response body."""
    message = build_outgoing_message(account.email, "mara@home.example")

    def send_message(**fields):
        sender = MailAccount(app.test_client(), account.email, account.token, account.deliver_message)
        return sender.send_message(message | fields, idempotency_key="key").json

    return send_message


@pytest.fixture
def set_behavior(account, smtp_server):
    return lambda **options: smtp_server.behaviors.update({account.email: SmtpBehavior(**options)})


@pytest.fixture
def count_copies(account, smtp_server):
    """Return a function that counts the accepted submissions and the copies in Sent."""
    return lambda: (
        sum(message.user == account.email for message in smtp_server.accepted),
        len(account.list_summaries("sent")),
    )


@pytest.mark.parametrize("command", ["^AUTH", "^mail ", "^rcpt ", "^DATA"])
def test_disconnect_before_data_can_be_retried(send, smtp_proxy, count_copies, command):
    smtp_proxy.disconnect_once(command)

    assert (send()["code"], send()["status"]) == ("server_unreachable", "sent")
    assert count_copies() == (1, 1)


def test_disconnect_after_data_is_never_submitted_again(send, set_behavior, count_copies):
    set_behavior(disconnect="after_data")
    assert send()["status"] == "delivery_unknown"

    set_behavior()

    assert send()["status"] == "delivery_unknown"
    assert count_copies() == (1, 0)


def test_provider_copy_confirms_a_delivery_after_a_disconnect(send, set_behavior, count_copies):
    set_behavior(disconnect="after_data", saves_sent_copy=True)

    assert send()["status"] == "sent"
    assert count_copies() == (1, 1)


@pytest.mark.parametrize(
    ("reply", "code"), [("451 4.3.0 Later", "server_unreachable"), ("554 5.7.1 Spam", "message_refused")]
)
def test_refused_data_is_reported_and_leaves_the_key_usable(send, set_behavior, count_copies, reply, code):
    set_behavior(data_reply=reply)
    error = send()
    assert (error["code"], count_copies()) == (code, (0, 0))
    assert reply in error["message"]

    set_behavior()

    assert (send()["status"], count_copies()) == ("sent", (1, 1))


def test_deferred_recipient_defers_the_whole_message(send, smtp_proxy, count_copies):
    smtp_proxy.reply_once("^rcpt .*busy@", "450 4.2.0 Greylisted")

    assert send(cc=build_addresses("busy@home.example"))["code"] == "server_unreachable"
    assert count_copies() == (0, 0)


def test_names_a_refused_recipient_also_in_a_repeated_response(send, set_behavior, count_copies):
    set_behavior(refused_recipients=[REFUSED_EMAIL])

    first, second = (send(cc=build_addresses(REFUSED_EMAIL))["refusedRecipients"] for _ in range(2))

    assert first == [
        {"email": REFUSED_EMAIL, "reason": f"550 5.1.1 <{REFUSED_EMAIL}>: Recipient address rejected"}
    ]
    assert second == [{"email": REFUSED_EMAIL, "reason": "550"}]
    assert count_copies() == (1, 1)


def test_names_the_recipients_when_all_are_refused(send, set_behavior):
    set_behavior(refused_recipients=[REFUSED_EMAIL])

    error = send(to=build_addresses(REFUSED_EMAIL))

    assert (error["code"], error["details"]["refusedRecipients"][0]["email"]) == (
        "message_refused",
        REFUSED_EMAIL,
    )


def test_send_attempts_contain_no_address_and_no_content(send, set_behavior, app):
    set_behavior(refused_recipients=[REFUSED_EMAIL])
    send(cc=build_addresses(REFUSED_EMAIL))

    with app.app_context():
        table_text = db.session.scalar(text("SELECT string_agg(send_attempts::text, '') FROM send_attempts"))

    assert "example" not in table_text
    assert "Plans" not in table_text


def test_refused_append_is_repeated_without_a_submission(send, imap_proxy, count_copies):
    imap_proxy.reply_once(" APPEND ", "TAG NO [OVERQUOTA] Mailbox is full")

    assert (send()["isSentCopySaved"], send()["isSentCopySaved"]) == (False, True)
    assert count_copies() == (1, 1)


def test_disconnect_during_append_is_repeated_without_a_submission(send, imap_proxy, count_copies):
    imap_proxy.disconnect_once("^Subject: Plans")

    assert (send()["isSentCopySaved"], send()["isSentCopySaved"]) == (False, True)
    assert count_copies() == (1, 1)


def test_lost_append_response_makes_no_second_sent_copy(send, imap_proxy, count_copies):
    imap_proxy.dropped_response = "APPENDUID"

    assert (send()["isSentCopySaved"], send()["isSentCopySaved"]) == (False, True)
    assert count_copies() == (1, 1)


def test_sent_copy_of_a_repeated_request_has_the_date_of_the_submission(send, account, app, imap_proxy):
    imap_proxy.reply_once(" APPEND ", "TAG NO [OVERQUOTA] Mailbox is full")
    send()
    with app.app_context(), db.engine.begin() as connection:
        connection.execute(text("UPDATE send_attempts SET submitted_at = '2027-01-02T03:04:05Z'"))

    send()

    assert account.list_summaries("sent")[0]["headers"]["date"] == "2027-01-02T03:04:05Z"


def test_does_not_append_when_the_provider_saved_a_copy(send, set_behavior, count_copies):
    set_behavior(saves_sent_copy=True)

    assert send()["isSentCopySaved"]
    assert count_copies() == (1, 1)


def test_deletes_a_copy_that_the_provider_saves_late(
    send, account, smtp_server, scheduled_calls, count_copies
):
    send()
    account.deliver_message(smtp_server.accepted[-1].raw, "Sent")

    scheduled_calls[0]()

    assert count_copies() == (1, 1)


@pytest.mark.parametrize("command", ["^DATA", FINAL_DOT])
def test_concurrent_request_is_in_progress(send, smtp_proxy, count_copies, command):
    concurrent_results = []
    smtp_proxy.call_once(command, lambda: concurrent_results.append(send()))

    assert (send()["status"], concurrent_results[0]["status"]) == ("sent", "in_progress")
    assert count_copies() == (1, 1)


@pytest.mark.parametrize(("command", "expected_status"), [("^DATA", "sent"), (FINAL_DOT, "delivery_unknown")])
def test_request_that_takes_an_expired_lease_causes_no_second_submission(
    send, smtp_proxy, count_copies, monkeypatch, command, expected_status
):
    monkeypatch.setattr(attempts, "LEASE_DURATION", timedelta(0))
    concurrent_results = []
    smtp_proxy.call_once(command, lambda: concurrent_results.append(send()))

    send()

    assert concurrent_results[0]["status"] == expected_status
    assert count_copies() == (1, 1)


def test_database_failure_before_the_final_dot_can_be_retried(send, app, smtp_proxy, count_copies):
    def raise_timeout(_connection):
        raise exc.TimeoutError

    with app.app_context():
        engine = db.engine
    smtp_proxy.call_once("^DATA", lambda: event.listen(engine, "begin", raise_timeout, once=True))

    assert (send()["code"], send()["status"]) == ("server_unreachable", "sent")
    assert count_copies() == (1, 1)
