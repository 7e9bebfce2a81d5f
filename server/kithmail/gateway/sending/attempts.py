"""One row per idempotency key, which all workers share. It contains no address and no content."""

import hashlib
import json
import uuid
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Any, Literal

from sqlalchemy import JSON, Text, delete, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Mapped, mapped_column

from kithmail.database import Model, db

# After this time without progress, the request that holds the lease is assumed to have crashed.
LEASE_DURATION = timedelta(minutes=5)
RETENTION_PERIOD = timedelta(days=365)

# pending: the SMTP server has certainly not accepted the message. unconfirmed: it may have.
AttemptState = Literal["pending", "unconfirmed", "sent"]


class SendAttempt(Model):
    __tablename__ = "send_attempts"

    key_hash: Mapped[bytes] = mapped_column(primary_key=True)
    claim_id: Mapped[uuid.UUID]
    state: Mapped[AttemptState] = mapped_column(Text, default="pending")
    # The index and the SMTP reply code of each refused recipient.
    refusal_codes: Mapped[list[tuple[int, int]]] = mapped_column(JSON, default=list)
    is_sent_copy_saved: Mapped[bool] = mapped_column(default=False)
    # The Date field of the message. It is fixed once the message may have been accepted.
    submitted_at: Mapped[datetime] = mapped_column(default=func.now())
    lease_expires_at: Mapped[datetime] = mapped_column(index=True)


@dataclass
class AttemptClaim:
    """One request's view of a `SendAttempt`. It holds no database connection between calls."""

    key_hash: bytes
    claim_id: uuid.UUID
    has_lease: bool
    state: AttemptState
    refusal_codes: list[tuple[int, int]]
    is_sent_copy_saved: bool
    submitted_at: datetime

    def save_state(self, state: AttemptState) -> bool:
        """Commit `state` and extend the lease. Return False when another request has taken the lease."""
        has_lease = self._update_row(state, lease_expires_at=func.now() + LEASE_DURATION)
        self.state = state
        return has_lease

    def release_lease(self) -> None:
        self._update_row(self.state, lease_expires_at=func.now())

    def _update_row(self, state: AttemptState, lease_expires_at: Any) -> bool:
        statement = (
            update(SendAttempt)
            .filter_by(key_hash=self.key_hash, claim_id=self.claim_id)
            .values(
                state=state,
                refusal_codes=self.refusal_codes,
                is_sent_copy_saved=self.is_sent_copy_saved,
                submitted_at=self.submitted_at,
                lease_expires_at=lease_expires_at,
            )
        )
        with db.engine.begin() as connection:
            return connection.execute(statement).rowcount == 1


def claim_attempt(account_email: str, idempotency_key: str) -> AttemptClaim:
    """Return the attempt of `idempotency_key`, with its lease unless another request holds that."""
    # The server settings are not part of the key, because the user can edit them between two retries.
    key_hash = hashlib.sha256(json.dumps([account_email.lower(), idempotency_key]).encode()).digest()
    claim_id = uuid.uuid4()
    lease = {"claim_id": claim_id, "lease_expires_at": func.now() + LEASE_DURATION}
    with db.engine.begin() as connection:
        connection.execute(
            delete(SendAttempt).where(SendAttempt.lease_expires_at < func.now() - RETENTION_PERIOD)
        )
        connection.execute(
            insert(SendAttempt)
            .values(key_hash=key_hash, **lease)
            .on_conflict_do_update(
                index_elements=[SendAttempt.key_hash],
                set_=lease,
                where=SendAttempt.lease_expires_at <= func.now(),
            )
        )
        row = connection.execute(select(SendAttempt.__table__).filter_by(key_hash=key_hash)).one()
    has_lease = row.claim_id == claim_id
    submitted_at = datetime.now(UTC) if row.state == "pending" else row.submitted_at.astimezone(UTC)
    return AttemptClaim(
        key_hash, claim_id, has_lease, row.state, row.refusal_codes, row.is_sent_copy_saved, submitted_at
    )
