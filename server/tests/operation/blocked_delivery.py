from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager

from sqlalchemy import text

from dev.servers.ports import wait_until
from kithmail.database import db
from kithmail.vendor_server.accounts.users import get_user_id
from kithmail.vendor_server.mail.mailboxes import lock_mailboxes


def count_blocked_transactions():
    query = """
        SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'
    """
    with db.engine.connect() as connection:
        return connection.scalar(text(query))


@contextmanager
def block_deliveries(app, recipient, *functions):
    """Call `functions` in threads, and yield their futures while each waits for the recipient's Inbox."""
    with ThreadPoolExecutor() as executor, app.app_context():
        lock_mailboxes([(get_user_id(recipient.email), "INBOX")])
        futures = [executor.submit(function) for function in functions]
        wait_until(lambda: count_blocked_transactions() == len(functions), "the deliveries to block")
        yield futures
