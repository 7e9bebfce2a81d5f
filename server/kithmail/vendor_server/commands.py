"""The `flask` commands that run or maintain the mail store."""

import asyncio
import time

import click
from flask.cli import ScriptInfo, pass_script_info, with_appcontext
from sqlalchemy import delete, func, update

from kithmail.database import db
from kithmail.structured_logs import configure_logging
from kithmail.vendor_server.accounts.models import SessionRow
from kithmail.vendor_server.collections.models import CollectionRow
from kithmail.vendor_server.collections.store import generate_epoch
from kithmail.vendor_server.mail.contents import reparse_contents
from kithmail.vendor_server.mail.lmtp import serve_lmtp
from kithmail.vendor_server.mail.models import MailboxRow
from kithmail.vendor_server.outbound.models import OutboundRow


@click.command("lmtp")
@click.option("--host", default="127.0.0.1", show_default=True, help="Only the MTA may reach this address.")
@click.option("--port", default=2424, show_default=True)
@pass_script_info
def run_lmtp(script_info: ScriptInfo, host: str, port: int) -> None:
    """Accept mail from the MTA over LMTP."""
    app = script_info.load_app()
    if "blob_storage" not in app.extensions:
        raise click.ClickException("BLOB_STORAGE_URL is not set.")
    configure_logging()
    asyncio.run(serve_lmtp(app, host, port))


@click.command("reparse-messages")
@with_appcontext
def reparse_messages() -> None:
    """Apply the current parser and sanitizer to all stored messages."""
    click.echo(f"Parsed {reparse_contents()} messages.")


@click.command("finish-restore")
@with_appcontext
def finish_restore() -> None:
    """Make every app sign in and synchronize again after the database was restored from a backup."""
    # RFC 3501 section 2.3.1.1: the UIDs that were assigned after the backup will be assigned again.
    uid_validity = func.greatest(MailboxRow.uid_validity + 1, int(time.time()))
    db.session.execute(update(MailboxRow).values(uid_validity=uid_validity))
    db.session.execute(update(CollectionRow).values(epoch=generate_epoch()))
    # After the backup, these sessions may have been revoked and these messages relayed.
    db.session.execute(delete(SessionRow))
    db.session.execute(update(OutboundRow).values(is_data_started=True))
    db.session.commit()
