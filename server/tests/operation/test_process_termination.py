import os
import signal
from functools import partial

import pytest
from sqlalchemy import select

from dev.servers.ports import wait_until
from kithmail.database import db
from kithmail.vendor_server.outbound.models import OutboundRow
from kithmail.vendor_server.outbound.queue import enqueue_due_messages
from tests.contract.mail.factories import build_outgoing_message, build_raw_message
from tests.operation.blocked_delivery import block_deliveries
from tests.operation.server_processes import (
    TIMEOUT_SECONDS,
    build_environment,
    run_api_server,
    run_celery_worker,
    run_lmtp_listener,
)
from tests.vendor_server.fixtures import create_signed_in_user, run_in_app
from tests.vendor_server.lmtp_client import SENDER, connect_lmtp
from tests.vendor_server.scripted_relay import HANG, expire_retry_delays


def is_queue_empty(app, account):
    with app.app_context():
        return db.session.scalar(select(OutboundRow).filter_by(sender=account.email)) is None


def test_send_retried_after_its_gunicorn_worker_was_killed_delivers_once(app, server, account, recipient):
    send = partial(server.send_message, account, build_outgoing_message(account.email, recipient.email))

    with block_deliveries(app, recipient, send) as [interrupted_send]:
        # The only worker answers this while its other request waits inside psycopg2.
        worker_id = server.find_log_entry(server.request("GET", "/health/live"))["process_id"]
        os.kill(worker_id, signal.SIGKILL)
        assert interrupted_send.exception()

    assert send().json()["status"] == "sent"
    assert recipient.list_subjects() == account.list_subjects("sent") == ["Plans"]


def test_stopping_gunicorn_closes_sockets_and_finishes_requests(app, settings, tmp_path, account, recipient):
    message = build_outgoing_message(account.email, recipient.email)
    with (
        run_api_server(build_environment(settings), tmp_path) as server,
        server.connect_socket(account) as socket,
    ):
        with block_deliveries(app, recipient, partial(server.send_message, account, message)) as [send]:
            server.process.terminate()
            wait_until(lambda: not socket.connected, "the socket to close")

        assert send.result().json()["status"] == "sent"
        assert server.process.wait(TIMEOUT_SECONDS) == 0
        assert "graceful timeout" not in server.log_path.read_text()


def test_stopping_lmtp_acknowledges_the_delivery_in_progress_after_its_commit(app, settings, recipient):
    with run_lmtp_listener(build_environment(settings)) as (process, port), connect_lmtp(port) as lmtp:
        deliver = partial(lmtp.sendmail, SENDER, recipient.email, build_raw_message())
        with block_deliveries(app, recipient, deliver) as [delivery]:
            process.terminate()
            assert not delivery.done()

        assert delivery.result() == {}
        assert process.wait(TIMEOUT_SECONDS) == 0
    assert recipient.list_subjects() == ["Hello"]


@pytest.mark.parametrize(
    ("hanging_command", "expected_subjects"), [("RCPT", []), ("DATA", ["Delivery unknown: Plans"])]
)
def test_message_of_a_killed_celery_worker_is_relayed_once(
    create_configured_app, settings, relay, hanging_command, expected_subjects
):
    changes = {"redis_prefix": f"{settings.redis_prefix}-{hanging_command}", **relay.get_settings()}
    app = create_configured_app(**changes)
    account = create_signed_in_user(app)
    if hanging_command == "RCPT":
        relay.recipient_replies["anna@elsewhere.example"] = HANG
    else:
        relay.data_reply = HANG

    with run_celery_worker(build_environment(settings, **changes)) as worker:
        account.send_message(build_outgoing_message(account.email, "anna@elsewhere.example"))
        assert relay.hang_started.wait(TIMEOUT_SECONDS)
        worker.kill()
    relay.recipient_replies, relay.data_reply = {}, "250 OK"
    expire_retry_delays(app, account)
    run_in_app(app, enqueue_due_messages)
    with run_celery_worker(build_environment(settings, **changes)):
        wait_until(lambda: is_queue_empty(app, account), "an empty relay queue")

    assert [envelope.mail_from for envelope in relay.envelopes].count(account.email) == 1
    assert account.list_subjects() == expected_subjects
