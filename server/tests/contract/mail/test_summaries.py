from datetime import UTC, datetime

from tests.contract.mail.factories import build_raw_message, build_raw_messages
from tests.mime.factories import build_multipart, build_part


def get_uids(page):
    return [summary["uid"] for summary in page["summaries"]]


def test_empty_mailbox_has_an_empty_last_page(account):
    assert account.fetch_page() == {"summaries": [], "nextMaxUid": None}


def test_summary_has_decoded_headers_and_flags(account):
    account.deliver_message(build_raw_message("Привет, 世界"))

    [summary] = account.list_summaries()

    assert summary["headers"]["subject"] == "Привет, 世界"
    assert summary["headers"]["sender"] == {"name": "Mara Lind", "email": "mara@home.example"}
    assert datetime.fromisoformat(summary["headers"]["date"]) == datetime(2027, 1, 5, 9, tzinfo=UTC)
    assert datetime.fromisoformat(summary["receivedAt"]).tzinfo is not None
    assert (summary["isSeen"], summary["isFlagged"], summary["isDraft"]) == (False, False, False)


def test_pages_cover_every_message_once_newest_first(account):
    uids = account.add_messages(*build_raw_messages(*"ABCDE"))[::-1]

    pages = [account.fetch_page(limit=2)]
    while pages[-1]["nextMaxUid"] is not None:
        pages.append(account.fetch_page(max_uid=pages[-1]["nextMaxUid"], limit=2))

    assert [get_uids(page) for page in pages] == [uids[:2], uids[2:4], uids[4:]]


def test_range_includes_both_bounds(account):
    uids = account.add_messages(*build_raw_messages(*"ABCD"))

    page = account.fetch_page(min_uid=uids[1], max_uid=uids[2])

    assert (get_uids(page), page["nextMaxUid"]) == ([uids[2], uids[1]], None)


def test_range_above_the_highest_uid_is_empty(account):
    [uid] = account.add_messages(build_raw_message())

    assert account.fetch_page(min_uid=uid + 1) == {"summaries": [], "nextMaxUid": None}


def test_inverted_range_is_empty(account):
    [uid] = account.add_messages(build_raw_message())

    assert get_uids(account.fetch_page(min_uid=uid + 1, max_uid=uid)) == []


def test_page_is_full_despite_deleted_messages(account):
    uids = account.add_messages(*build_raw_messages(*"ABCDEF"))
    account.post_to_mailbox("expunge", uids=uids[1:5])

    assert get_uids(account.fetch_page(limit=2)) == [uids[5], uids[0]]


def test_8_bit_subject_has_the_charset_of_the_first_part(account):
    body = build_multipart("mixed", build_part("Text", "text/plain; charset=windows-1251"))
    account.deliver_message("Subject: Привет\r\n".encode("cp1251") + body)

    assert account.list_subjects() == ["Привет"]
