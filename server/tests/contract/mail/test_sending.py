import pytest

from tests.contract.mail.factories import build_addresses, build_outgoing_message
from tests.contract.mail.mail_account import read_json

SENT_RESULT = {"status": "sent", "refusedRecipients": [], "isSentCopySaved": True}


def test_reply_arrives_with_its_threading_headers(account, recipient):
    threading_fields = {"inReplyTo": "b@home.example", "references": ["a@home.example", "b@home.example"]}
    message = build_outgoing_message(account.email, recipient.email, **threading_fields)

    assert read_json(account.send_message(message)) == SENT_RESULT

    [summary] = recipient.list_summaries()
    for name in ("messageId", "inReplyTo", "references", "sender", "subject"):
        assert summary["headers"][name] == message[name]


def test_sent_has_one_seen_copy(account, recipient):
    account.send_message(build_outgoing_message(account.email, recipient.email))

    assert [summary["isSeen"] for summary in account.list_summaries("sent")] == [True]


def test_repeated_request_submits_once(account, recipient):
    message = build_outgoing_message(account.email, recipient.email)
    account.send_message(message, idempotency_key="key")

    assert read_json(account.send_message(message, idempotency_key="key")) == SENT_RESULT
    assert (recipient.list_subjects(), account.list_subjects("sent")) == (["Plans"], ["Plans"])


def test_idempotency_key_is_scoped_to_the_account(account, recipient):
    account.send_message(build_outgoing_message(account.email, recipient.email), idempotency_key="key")

    recipient.send_message(build_outgoing_message(recipient.email, account.email), idempotency_key="key")

    assert account.list_subjects() == ["Plans"]


def test_only_the_sent_copy_has_the_bcc_field(account, recipient):
    bcc = build_addresses(recipient.email)

    account.send_message(build_outgoing_message(account.email, bcc=bcc))

    assert recipient.list_summaries()[0]["headers"]["bcc"] == []
    assert account.list_summaries("sent")[0]["headers"]["bcc"] == bcc


def test_text_and_attachment_arrive_unchanged(account, recipient):
    attachments = [{"filename": "Отчёт.bin", "mime": "application/octet-stream"}]
    message = build_outgoing_message(
        account.email, recipient.email, html="One<br>.<br>.two", attachments=attachments
    )

    account.send_message(message, [bytes(range(256))])

    uid = recipient.list_summaries()[0]["uid"]
    body = recipient.fetch_body(uid)
    assert (body["visibleText"], body["attachments"][0]["filename"]) == ("One\n.\n.two", "Отчёт.bin")
    assert recipient.download_content("attachment", uid=uid, partId="2").data == bytes(range(256))


@pytest.mark.parametrize("recipient_emails", [[], ["no address"], ["a@home.example> NOTIFY=NEVER"]])
def test_refuses_missing_or_invalid_recipients(account, recipient_emails):
    response = account.send_message(build_outgoing_message(account.email, *recipient_emails))

    assert response.json["code"] == "invalid_request"
    assert account.list_subjects("sent") == []
