import asyncio
import threading
from contextlib import contextmanager
from dataclasses import dataclass, field

from aiosmtpd.smtp import SMTP
from sqlalchemy import func, update

from dev.servers.event_loop import run_event_loop, start_listener
from dev.servers.ports import LOOPBACK_HOST
from kithmail.database import db
from kithmail.vendor_server.outbound.models import OutboundRow

DISCONNECT = "disconnect"
HANG = "hang"


@dataclass
class ScriptedRelay:
    """An SMTP relay that delivers nothing. A reply is an SMTP reply line, `DISCONNECT` or `HANG`."""

    port: int = 0
    recipient_replies: dict[str, str] = field(default_factory=dict)
    data_reply: str = "250 OK"
    envelopes: list = field(default_factory=list)
    hang_started: threading.Event = field(default_factory=threading.Event)

    def get_settings(self):
        return {"smtp_relay_host": LOOPBACK_HOST, "smtp_relay_port": self.port, "smtp_relay_security": "none"}

    async def handle_RCPT(self, server, _session, envelope, address, _options):  # noqa: N802
        if address in self.recipient_replies:
            return await self._perform_reply(server, self.recipient_replies[address])
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, server, _session, envelope):  # noqa: N802
        if not self.data_reply.startswith(("4", "5")):
            self.envelopes.append(envelope)
        return await self._perform_reply(server, self.data_reply)

    async def _perform_reply(self, server, reply):
        if reply == DISCONNECT:
            server.transport.abort()
        if reply == HANG:
            self.hang_started.set()
            await asyncio.Event().wait()
        return reply


@contextmanager
def run_scripted_relay():
    relay = ScriptedRelay()
    with run_event_loop() as loop:
        server = loop.create_server(lambda: SMTP(relay, hostname="localhost"), LOOPBACK_HOST, 0)
        relay.port = start_listener(loop, server)
        yield relay


def expire_retry_delays(app, account, **columns):
    """Make the queued messages of `account` due now, and return their ids."""
    statement = (
        update(OutboundRow).filter_by(sender=account.email).values(next_attempt_at=func.now(), **columns)
    )
    with app.app_context():
        outbound_ids = db.session.scalars(statement.returning(OutboundRow.id)).all()
        db.session.commit()
    return outbound_ids
