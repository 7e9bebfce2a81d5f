import smtplib

import pytest

from kithmail.mime import MAX_MESSAGE_BYTES
from tests.contract.mail.factories import build_raw_message
from tests.vendor_server.fixtures import generate_email
from tests.vendor_server.lmtp_client import SENDER, run_lmtp_session


@pytest.fixture
def lmtp(app):
    with run_lmtp_session(app) as client:
        yield client


def test_acknowledged_message_is_stored_byte_for_byte(lmtp, account):
    raw = b"Subject: Hello\r\n\r\n.leading dot \xff\r\n" + b"long line " * 1000 + b"\r\n"

    lmtp.sendmail(SENDER, account.email, raw)

    assert account.download_content("source", uid=1).data == raw


def test_unknown_recipient_is_refused_permanently(lmtp):
    lmtp.mail(SENDER)

    assert lmtp.rcpt(generate_email())[0] == 550


def test_recipient_may_have_capitals_and_a_tag(lmtp, account):
    address = account.email.replace("@", "+shop@")

    lmtp.sendmail(SENDER, address.upper(), build_raw_message())

    assert account.list_summaries()[0]["headers"]["deliveredTo"] == [address]


def test_each_accepted_recipient_gets_one_reply_and_one_copy(lmtp, account, recipient):
    lmtp.sendmail(SENDER, [account.email, generate_email(), recipient.email], build_raw_message())

    assert lmtp.getreply() == (250, b"2.0.0 Delivered")
    assert lmtp.noop() == (250, b"OK")
    assert account.list_subjects() == recipient.list_subjects() == ["Hello"]


@pytest.mark.parametrize(
    ("field", "expected_role"),
    [
        (b"X-Spam-Flag: YES", "spam"),
        (b"X-Spam: Yes", "spam"),
        (b"x-spam-status: Yes, score=9.1", "spam"),
        (b"X-Spam-Flag: NO\r\nX-Spam-Flag: YES", "spam"),
        (b"X-Spam-Status: No, tests=BAYES_00", "inbox"),
    ],
)
def test_verdict_of_the_mta_selects_the_mailbox(lmtp, account, field, expected_role):
    lmtp.sendmail(SENDER, account.email, field + b"\r\n" + build_raw_message(text="X-Spam-Flag: YES"))

    assert account.list_subjects(expected_role) == ["Hello"]


@pytest.mark.parametrize(
    "raw",
    [
        b"\r\n",
        b"Subject: =?utf-8?q?a=00b?=\r\nFrom: \xff\x00 <a@>\r\n\r\nNUL \x00\r\n",
        b"Subject: =?utf-7?q?+2AA-?=\r\nContent-Type: text/plain; charset=utf-7\r\n\r\n+2AA-\r\n",
        b"Date: Mon, 01 Jan 0001 00:00:00 +2359\r\nContent-Type: multipart/mixed\r\n\r\nNo boundary\r\n",
    ],
    ids=["empty", "NUL", "surrogate", "malformed"],
)
def test_malformed_message_is_stored_and_readable(lmtp, account, raw):
    lmtp.sendmail(SENDER, account.email, raw)

    [summary] = account.list_summaries()
    assert "status" in account.fetch_body(summary["uid"])


def test_oversized_message_is_refused_before_its_transfer(lmtp):
    assert lmtp.mail(SENDER, [f"SIZE={MAX_MESSAGE_BYTES + 1}"])[0] == 552


def test_blob_storage_failure_is_temporary_and_stores_nothing(create_configured_app, account, tmp_path):
    app = create_configured_app(blob_storage_url=tmp_path.as_uri())
    tmp_path.rmdir()

    with run_lmtp_session(app) as lmtp, pytest.raises(smtplib.SMTPDataError, match="451"):
        lmtp.sendmail(SENDER, account.email, build_raw_message())

    assert account.list_subjects() == []
