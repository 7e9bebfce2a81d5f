import random

import pytest

from tests.contract.mail.factories import build_raw_message
from tests.contract.mail.mail_account import read_json
from tests.mime.factories import build_opaque_signed_part


def test_returns_a_body_for_each_existing_uid(account):
    uids = account.add_messages(build_raw_message(text="Grüße"), build_raw_message(text="Second"))

    entries = read_json(account.post_to_mailbox("bodies", uids=[*uids, uids[-1] + 9]))

    assert {entry["uid"]: entry["body"]["visibleText"] for entry in entries} == {
        uids[0]: "Grüße",
        uids[1]: "Second",
    }


@pytest.mark.parametrize("size", [0, 1000, 1_700_000])
def test_lists_and_downloads_an_attachment(account, size):
    content = random.Random(size).randbytes(size)
    [uid] = account.add_messages(build_raw_message(text="Attached.", attachments=[("Plän.bin", content)]))

    body = account.fetch_body(uid)

    [attachment] = body["attachments"]
    assert (body["visibleText"], attachment["filename"]) == ("Attached.", "Plän.bin")
    assert account.download_content("attachment", uid=uid, partId=attachment["partId"]).data == content


def test_downloads_the_source(account):
    raw = build_raw_message()
    [uid] = account.add_messages(raw)

    # Delivery may prepend trace fields.
    assert account.download_content("source", uid=uid).data.endswith(raw)


@pytest.mark.parametrize("part_id", ["7", "2#0", "1] FLAGS BODY[1"])
def test_reports_a_missing_part(account, part_id):
    [uid] = account.add_messages(build_raw_message(attachments=[("a.bin", bytes(300_000))]))

    assert account.download_content("attachment", uid=uid, partId=part_id).json["code"] == "not_found"


def test_reports_a_missing_message(account):
    assert account.download_content("source", uid=9999).json["code"] == "not_found"


def test_fetching_never_sets_the_seen_flag(account):
    [uid] = account.add_messages(build_raw_message(attachments=[("a.bin", bytes(300_000))]))

    account.fetch_body(uid)
    account.download_content("attachment", uid=uid, partId="2")
    account.download_content("source", uid=uid)

    assert account.fetch_changes()["seenUids"] == []


def test_full_page_omits_the_remaining_bodies(account, monkeypatch):
    for module_name in ("gateway.imap.bodies", "vendor_server.mail.reading"):
        monkeypatch.setattr(f"kithmail.{module_name}.MAX_BODY_PAGE_BYTES", 1)
    uids = account.add_messages(build_raw_message(), build_raw_message())

    assert [entry["uid"] for entry in read_json(account.post_to_mailbox("bodies", uids=uids))] == uids[:1]


@pytest.mark.parametrize("size", [10, 300_000])
def test_downloads_the_attachment_of_opaque_signed_mail(account, size):
    [uid] = account.add_messages(
        build_opaque_signed_part(build_raw_message(attachments=[("a.bin", bytes(size))]))
    )

    [attachment] = account.fetch_body(uid)["attachments"]

    assert account.download_content("attachment", uid=uid, partId=attachment["partId"]).data == bytes(size)


def test_browser_does_not_render_an_attachment(account):
    [uid] = account.add_messages(build_raw_message(attachments=[("page.html", b"<p>Page</p>")]))

    response = account.download_content("attachment", uid=uid, partId="2")

    assert (response.mimetype, response.headers["Content-Disposition"]) == (
        "application/octet-stream",
        "attachment",
    )
