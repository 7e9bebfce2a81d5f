"""Relays each `OutboundRow` at most once. Every step is committed, so a worker can die at any point."""

import logging
from datetime import UTC, datetime, timedelta

from flask import current_app
from kombu.exceptions import OperationalError as BrokerError
from redis import RedisError
from sqlalchemy import func, select

from kithmail.database import db
from kithmail.vendor_server.mail.contents import read_content, store_content
from kithmail.vendor_server.mail.delivery import build_recipient_messages, commit_messages
from kithmail.vendor_server.outbound.bounces import build_bounce
from kithmail.vendor_server.outbound.models import OutboundRow
from kithmail.vendor_server.outbound.relay import UNCONFIRMED, RelayOutcome, relay_message

RETRY_DELAYS = [timedelta(minutes=minutes) for minutes in (1, 5, 15, 30, 60)]
# The relay is the operator's own MTA, which does the days of retries of RFC 5321 section 4.5.4.1.
MAX_QUEUE_AGE = timedelta(days=1)
# A worker that has not committed the outcome of DATA after this time is taken to be dead.
DATA_TIMEOUT = timedelta(minutes=10)

logger = logging.getLogger(__name__)


def enqueue_relay_task(outbound_id: int) -> None:
    try:
        current_app.extensions["celery"].send_task(
            relay_outbound_message.__name__, [outbound_id], retry=False
        )
    except (BrokerError, RedisError):
        logger.warning("Redis is unreachable; the schedule will relay outbound message %d.", outbound_id)


def enqueue_due_messages() -> None:
    statement = select(OutboundRow.id).where(OutboundRow.next_attempt_at <= func.now())
    for outbound_id in db.session.scalars(statement.order_by(OutboundRow.id)).all():
        enqueue_relay_task(outbound_id)


def claim_attempt(outbound_id: int) -> OutboundRow | None:
    """Schedule the retry of a due message in advance, and return a detached copy of its row."""
    statement = select(OutboundRow).filter_by(id=outbound_id).where(OutboundRow.next_attempt_at <= func.now())
    row = db.session.scalar(statement.with_for_update(skip_locked=True))
    if row is None:
        return None
    row.next_attempt_at = datetime.now(UTC) + RETRY_DELAYS[min(row.attempt_count, len(RETRY_DELAYS) - 1)]
    row.attempt_count += 1
    db.session.flush()
    db.session.expunge(row)
    db.session.commit()
    return row


def lock_attempt(attempt: OutboundRow) -> OutboundRow | None:
    """Return the locked row, or None when a later attempt has claimed it."""
    statement = select(OutboundRow).filter_by(id=attempt.id, attempt_count=attempt.attempt_count)
    return db.session.scalar(statement.with_for_update())


def start_data(attempt: OutboundRow) -> bool:
    row = lock_attempt(attempt)
    if row is None:
        return False
    row.is_data_started = True
    row.next_attempt_at = datetime.now(UTC) + DATA_TIMEOUT
    db.session.commit()
    return True


def finish_attempt(attempt: OutboundRow, raw: bytes, outcomes: dict[str, RelayOutcome]) -> None:
    can_retry = datetime.now(UTC) - attempt.created_at < MAX_QUEUE_AGE
    deferred_recipients = []
    failures = {}
    for recipient, outcome in outcomes.items():
        if outcome.status == "deferred" and can_retry:
            deferred_recipients.append(recipient)
        elif outcome.status != "accepted":
            failures[recipient] = outcome
    bounces = {}
    if failures:
        content_id = store_content(build_bounce(attempt.sender, raw, failures))
        bounces = build_recipient_messages(content_id, {attempt.user_id: attempt.sender})

    row = lock_attempt(attempt)
    if row is None:
        return
    if deferred_recipients:
        row.recipients = deferred_recipients
        row.is_data_started = False
        row.next_attempt_at = attempt.next_attempt_at
    else:
        db.session.delete(row)
    commit_messages(bounces)
    logger.info(
        "Outbound message %d has %d deferred and %d failed recipients.",
        attempt.id,
        len(deferred_recipients),
        len(failures),
    )


def relay_outbound_message(outbound_id: int) -> None:
    attempt = claim_attempt(outbound_id)
    if attempt is None:
        return
    raw = read_content(attempt.content_id)
    if attempt.is_data_started:
        # The previous worker died during DATA, and the relay may have accepted the message (RFC 1047).
        outcomes = dict.fromkeys(attempt.recipients, UNCONFIRMED)
    else:
        outcomes = relay_message(attempt.sender, attempt.recipients, raw, lambda: start_data(attempt))
    finish_attempt(attempt, raw, outcomes)
