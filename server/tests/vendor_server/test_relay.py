from datetime import UTC, datetime

import pytest
from pydantic import SecretStr

from dev.servers.certificates import create_certificates
from dev.servers.ports import LOOPBACK_HOST
from dev.servers.pymap_server import run_pymap_server
from dev.servers.smtp_server import run_smtp_server
from kithmail.vendor_server.outbound import queue
from tests.contract.mail.factories import build_addresses, build_outgoing_message
from tests.contract.mail.mail_account import read_json
from tests.vendor_server.fixtures import PASSWORD, create_signed_in_user, run_in_app
from tests.vendor_server.scripted_relay import DISCONNECT, expire_retry_delays

ANNA = "anna@elsewhere.example"
BORIS = "boris@elsewhere.example"


@pytest.fixture
def app(create_configured_app, relay):
    return create_configured_app(**relay.get_settings())


def run_due_attempts(app, account, **columns):
    for outbound_id in expire_retry_delays(app, account, **columns):
        run_in_app(app, queue.relay_outbound_message, outbound_id)


def send_and_relay(app, account, *emails, **fields):
    read_json(account.send_message(build_outgoing_message(account.email, *emails, **fields)))
    run_due_attempts(app, account)


def get_bounce_text(account):
    [summary] = account.list_summaries()
    return account.fetch_body(summary["uid"])["visibleText"]


def test_message_is_relayed_once_to_the_external_recipients(app, relay, account, recipient):
    send_and_relay(app, account, ANNA, recipient.email)
    run_due_attempts(app, account)

    assert [(envelope.mail_from, envelope.rcpt_tos) for envelope in relay.envelopes] == [
        (account.email, [ANNA])
    ]


def test_bcc_recipient_is_only_in_the_envelope(app, relay, account):
    send_and_relay(app, account, ANNA, bcc=build_addresses(BORIS))

    assert relay.envelopes[0].rcpt_tos == [ANNA, BORIS]
    assert BORIS.encode() not in relay.envelopes[0].content


def test_only_the_deferred_recipient_is_retried(app, relay, account):
    relay.recipient_replies[BORIS] = "450 4.2.0 Greylisted"
    send_and_relay(app, account, ANNA, BORIS)
    relay.recipient_replies.clear()

    run_due_attempts(app, account)

    assert [envelope.rcpt_tos for envelope in relay.envelopes] == [[ANNA], [BORIS]]
    assert account.list_subjects() == []


def test_deferred_data_is_retried(app, relay, account):
    relay.data_reply = "451 4.3.0 Try later"
    send_and_relay(app, account, ANNA)
    relay.data_reply = "250 OK"

    run_due_attempts(app, account)

    assert len(relay.envelopes) == 1


def test_duplicate_task_does_not_shorten_the_retry_delay(app, relay, account):
    account.send_message(build_outgoing_message(account.email, ANNA))
    [outbound_id] = expire_retry_delays(app, account)
    run_in_app(app, queue.claim_attempt, outbound_id)

    run_in_app(app, queue.relay_outbound_message, outbound_id)

    assert relay.envelopes == []


def test_superseded_attempt_cannot_start_data(app, account):
    account.send_message(build_outgoing_message(account.email, ANNA))
    slow_attempt = run_in_app(app, queue.claim_attempt, *expire_retry_delays(app, account))
    run_in_app(app, queue.claim_attempt, *expire_retry_delays(app, account))

    assert run_in_app(app, queue.start_data, slow_attempt) is False


def test_bounce_names_only_the_refused_recipient_and_the_reason(app, relay, account):
    relay.recipient_replies[BORIS] = "550 5.1.1 Mailbox unknown"

    send_and_relay(app, account, ANNA, BORIS)

    assert (
        get_bounce_text(account)
        == f"Your message could not be delivered to {BORIS}.\n\n550 5.1.1 Mailbox unknown"
    )


def test_bounce_answers_the_undelivered_message(app, relay, account):
    relay.data_reply = "554 5.7.1 Rejected"

    send_and_relay(app, account, ANNA, messageId="original@kithmail.example", subject="Grüße")

    [summary] = account.list_summaries()
    assert summary["headers"]["inReplyTo"] == "original@kithmail.example"
    assert summary["headers"]["subject"] == "Not delivered: Grüße"


def test_deferred_message_bounces_after_the_maximum_queue_age(app, relay, account):
    relay.recipient_replies[ANNA] = DISCONNECT
    send_and_relay(app, account, ANNA)

    run_due_attempts(app, account, created_at=datetime.now(UTC) - queue.MAX_QUEUE_AGE)

    assert "was unreachable" in get_bounce_text(account)


def test_connection_lost_after_data_is_reported_and_not_retried(app, relay, account):
    relay.data_reply = DISCONNECT

    send_and_relay(app, account, ANNA)
    run_due_attempts(app, account)

    assert len(relay.envelopes) == 1
    assert account.list_subjects() == ["Delivery unknown: Plans"]


@pytest.mark.parametrize("security", ["ssl", "starttls"])
@pytest.mark.parametrize(("is_trusted", "expected_count"), [(True, 1), (False, 0)])
def test_authenticated_relay_needs_a_trusted_certificate(
    create_configured_app, tmp_path, security, is_trusted, expected_count
):
    certificates = create_certificates(tmp_path)
    with run_pymap_server(certificates) as imap, run_smtp_server(certificates, imap) as smtp:
        imap.add_user("relay@test.example", PASSWORD)
        app = create_configured_app(
            smtp_relay_host=LOOPBACK_HOST,
            smtp_relay_port=smtp.tls_port if security == "ssl" else smtp.starttls_port,
            smtp_relay_security=security,
            smtp_relay_ca_file=certificates.ca_path if is_trusted else None,
            smtp_relay_username="relay@test.example",
            smtp_relay_password=SecretStr(PASSWORD),
        )

        send_and_relay(app, create_signed_in_user(app), ANNA)

    assert len(smtp.accepted) == expected_count
