import pytest

from tests.contract.mail.factories import build_raw_message, build_raw_messages


def test_counters_equal_a_recount_after_changes(account):
    account.add_messages(*build_raw_messages("1", "2", "3", "4", "5"))

    account.set_flag([1, 2, 3], "seen")
    account.set_flag([1, 2], "seen")
    account.set_flag([3, 4], "seen", False)
    account.move_messages([1, 4], "archive")
    account.move_messages([2], "inbox")
    account.post_to_mailbox("expunge", uids=[1, 5])

    for mailbox in account.list_mailboxes():
        seen_flags = [summary["isSeen"] for summary in account.list_summaries(mailbox["role"])]
        assert (mailbox["messageCount"], mailbox["unseenCount"]) == (len(seen_flags), seen_flags.count(False))


@pytest.mark.parametrize(
    ("text", "expected_count"),
    [("STRASSE", 1), ("会議", 1), ("50%", 1), ("budget.xlsx", 1), ("lind 50", 1), ("5_%", 0), (" ", 0)],
)
def test_search_matches_literal_substrings_in_any_case(account, text, expected_count):
    account.deliver_message(
        build_raw_message("Hauptstraße", "明日の会議です 50% off", [("Budget.xlsx", b"1")])
    )

    assert len(account.post_to_mailbox("search", text=text, limit=10).json) == expected_count


def test_incremental_changes_list_the_uids_that_remain_after_moves_and_deletions(account):
    account.add_messages(*build_raw_messages("1", "2", "3", "4", "5"))
    modseq = account.get_mailbox()["highestModseq"]

    account.move_messages([1, 3], "archive")
    account.post_to_mailbox("expunge", uids=[5, 6])
    account.post_to_mailbox("move", "archive", uids=[1], destination="INBOX")

    assert account.fetch_changes(modseq)["existingUids"] == [2, 4, 6]
