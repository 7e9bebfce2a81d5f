import pytest

from tests.contract.mail.factories import build_raw_message, build_raw_messages
from tests.contract.mail.mail_account import read_json


def search_subjects(account, text, limit=10):
    summaries = read_json(account.post_to_mailbox("search", text=text, limit=limit))
    return [summary["headers"]["subject"] for summary in summaries]


def test_requires_every_word_in_the_headers_or_the_body(account):
    account.add_messages(
        build_raw_message("Budget", "For the harbour"), build_raw_message("Trip", "To the harbour")
    )

    assert search_subjects(account, " HARBOUR  budget ") == ["Budget"]


def test_finds_non_ascii_words(account):
    account.add_messages(
        build_raw_message("One", "встреча завтра"), build_raw_message("Two", "встреча сегодня")
    )

    assert search_subjects(account, "завтра встреча") == ["One"]


def test_returns_the_newest_matches_up_to_the_limit(account):
    account.add_messages(*build_raw_messages(*"ABC"))

    assert search_subjects(account, "lunch", limit=2) == ["C", "B"]


@pytest.mark.parametrize("text", ['zebra" OR "lunch', "zebra\\", "zebra) ALL", "{5} zebra", " "])
def test_query_syntax_is_plain_text(account, text):
    account.deliver_message(build_raw_message())

    assert search_subjects(account, text) == []
