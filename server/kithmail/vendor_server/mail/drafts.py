from datetime import UTC, datetime
from typing import IO

from sqlalchemy import select

from kithmail.cooperative import run_in_native_thread
from kithmail.database import db
from kithmail.mime import build_message
from kithmail.records.outgoing import DraftMessage, SavedDraft
from kithmail.vendor_server.mail.contents import load_headers, store_content
from kithmail.vendor_server.mail.mailboxes import MAILBOX_NAMES, lock_mailboxes
from kithmail.vendor_server.mail.models import ContentRow, MessageRow
from kithmail.vendor_server.mail.writing import append_message, expunge_messages
from kithmail.vendor_server.notices import commit_and_notify


def save_draft(user_id: int, message: DraftMessage, contents: list[IO[bytes]]) -> SavedDraft:
    content_id = store_content(
        run_in_native_thread(lambda: build_message(message, contents, include_bcc=True, date=message.date))
    )
    [mailbox] = lock_mailboxes([(user_id, MAILBOX_NAMES["drafts"])])
    rows = db.session.execute(
        select(MessageRow.uid, ContentRow.id, ContentRow.headers_json)
        .join(ContentRow)
        .where(MessageRow.mailbox_id == mailbox.id)
    )
    headers_by_uid = {row.uid: load_headers(row.id, row.headers_json) for row in rows}
    replaced_uids = [
        uid
        for uid, headers in headers_by_uid.items()
        if headers.message_id == message.message_id
        and message.replaces_copy(mailbox.uid_validity, uid, headers.date)
    ]
    expunge_messages(mailbox, replaced_uids)

    draft = MessageRow(content_id=content_id, received_at=datetime.now(UTC), is_seen=True, is_draft=True)
    append_message(mailbox, draft)
    saved_draft = SavedDraft(mailbox.name, mailbox.uid_validity, draft.uid)
    commit_and_notify([user_id], "mail")
    return saved_draft
