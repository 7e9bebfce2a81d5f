import base64
import binascii
from email import message_from_bytes
from email.message import EmailMessage
from email.policy import SMTP

import pytest
from hypothesis import given, strategies
from imapclient.response_parser import parse_fetch_response

from kithmail.gateway.imap import bodies, downloads
from kithmail.gateway.imap.skeleton import Skeleton
from kithmail.gateway.imap.structure import parse_structure
from kithmail.mime import parse_body
from kithmail.mime.transfer_encodings import decode_base64, decode_quoted_printable
from tests.contract.mail.factories import build_raw_message

LARGE_CONTENT = bytes(range(256)) * 1200


def split_bytes(data, size):
    return (data[offset : offset + size] for offset in range(0, len(data), size))


def build_forward():
    original = build_raw_message("Plan", "Original text", [("plan.bin", LARGE_CONTENT)])
    message = EmailMessage(policy=SMTP)
    message.set_content("See below.")
    message.add_alternative("<p>See <b>below</b>.</p>", "html")
    message.add_attachment(message_from_bytes(original, policy=SMTP), disposition="inline")
    return message.as_bytes()


def test_body_does_not_download_the_attachment(account, imap_proxy):
    [uid] = account.add_messages(build_raw_message(attachments=[("plan.bin", LARGE_CONTENT)]))

    [attachment] = account.fetch_body(uid)["attachments"]

    assert attachment["size"] == pytest.approx(len(LARGE_CONTENT), rel=0.01)
    assert imap_proxy.response_byte_count < len(LARGE_CONTENT) / 20


def test_forwarded_message_has_the_text_of_a_full_parse(account):
    raw = build_forward()
    [uid] = account.add_messages(raw)

    body = account.fetch_body(uid)

    assert body["visibleText"] == parse_body(raw).visible_text
    assert [(item["partId"], item["filename"]) for item in body["attachments"]] == [("2.2", "plan.bin")]


def test_skeleton_omits_the_attachment_of_a_forwarded_message():
    text = b'("text" "plain" NIL NIL NIL "7bit" 10 1 NIL NIL)'
    log_file = b'("text" "plain" NIL NIL NIL "base64" 7800 100 NIL ("attachment" ("filename" "a.log")))'
    enclosed = b'("message" "rfc822" NIL NIL NIL "7bit" 9000 (NIL) (%b%b "mixed" ("boundary" "b")) 120)'
    response = b'1 (BODYSTRUCTURE (%b%b "mixed" ("boundary" "a")))' % (text, enclosed % (text, log_file))

    skeleton = Skeleton(parse_structure(parse_fetch_response([response])[1][b"BODYSTRUCTURE"]))

    assert skeleton.sections == ["HEADER", "1.MIME", "1", "2.MIME", "2.HEADER", "2.1.MIME", "2.1", "2.2.MIME"]
    assert skeleton.omitted_part_sizes == {"2.2": 5700}


@pytest.mark.parametrize(
    "replacements", [{'(?i)"octet-stream"': "NIL"}, {'(?i)"boundary" "=': '"boundary" "'}]
)
def test_incorrect_structure_falls_back_to_the_whole_message(account, imap_proxy, replacements):
    [uid] = account.add_messages(build_raw_message(text="Readable", attachments=[("a.bin", LARGE_CONTENT)]))
    imap_proxy.replacements = replacements

    assert account.fetch_body(uid)["visibleText"] == "Readable"


def test_unreadable_message_does_not_fail_the_other_bodies(account, imap_proxy):
    uids = account.add_messages(build_raw_message(), build_raw_message())
    for uid_set in (f"{uids[0]}:{uids[1]}", uids[0]):
        imap_proxy.reply_once(rf"FETCH {uid_set} .*BODY\.PEEK", "TAG NO The message cannot be converted")

    entries = account.post_to_mailbox("bodies", uids=uids).json

    assert [entry["body"]["status"] for entry in entries] == ["unparseable", "ok"]


def test_downloads_the_attachment_of_a_forwarded_message(account):
    [uid] = account.add_messages(build_forward())

    assert account.download_content("attachment", uid=uid, partId="2.2").data == LARGE_CONTENT


def test_text_above_the_limit_gets_a_placeholder_without_a_download(account, imap_proxy, monkeypatch):
    monkeypatch.setattr(bodies, "MAX_CONTENT_BYTES", bodies.SMALL_MESSAGE_BYTES)
    [uid] = account.add_messages(build_raw_message(text=("word " * 14 + "\n") * 4000))

    assert account.fetch_body(uid)["status"] == "too_large"
    assert imap_proxy.response_byte_count < bodies.SMALL_MESSAGE_BYTES / 10


def test_attachment_is_fetched_in_chunks(account, imap_proxy, monkeypatch):
    monkeypatch.setattr(downloads, "CHUNK_BYTES", 100_001)
    [uid] = account.add_messages(build_raw_message(attachments=[("plan.bin", LARGE_CONTENT)]))

    assert account.download_content("attachment", uid=uid, partId="2").data == LARGE_CONTENT
    assert imap_proxy.count_commands(r"BODY\.PEEK\[2\]<") == 5


@given(content=strategies.binary(max_size=300), chunk_size=strategies.integers(1, 90))
def test_base64_decoding_does_not_depend_on_the_chunk_size(content, chunk_size):
    assert b"".join(decode_base64(split_bytes(base64.encodebytes(content), chunk_size))) == content


@given(content=strategies.binary(min_size=30, max_size=300), chunk_size=strategies.integers(1, 90))
def test_quoted_printable_decoding_does_not_depend_on_the_chunk_size(content, chunk_size):
    encoded = binascii.b2a_qp(content, istext=False).replace(b"=\n", b"=\r\n")

    assert b"".join(decode_quoted_printable(split_bytes(encoded, chunk_size))) == content
