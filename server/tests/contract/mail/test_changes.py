import pytest

from tests.contract.mail.factories import build_raw_message, build_raw_messages


def test_empty_mailbox_has_no_uids(account):
    assert account.fetch_changes() == {
        "existingUids": [],
        "changedUids": [],
        "seenUids": [],
        "flaggedUids": [],
    }


def test_reports_the_full_state_without_a_modseq(account):
    uids = account.add_messages(*build_raw_messages(*"ABC"))
    account.set_flag(uids[:2], "seen")
    account.set_flag(uids[1:], "flagged")

    expected = {"existingUids": uids, "changedUids": uids, "seenUids": uids[:2], "flaggedUids": uids[1:]}
    assert account.fetch_changes() == expected


def test_reports_only_the_changes_since_a_modseq(account):
    uids = account.add_messages(*build_raw_messages(*"ABC"))
    modseq = account.get_mailbox()["highestModseq"]
    account.set_flag([uids[1]], "seen")

    changes = account.fetch_changes(modseq)

    assert changes["changedUids"] == ([uids[1]] if modseq else uids)
    assert (changes["existingUids"], changes["seenUids"]) == (uids, [uids[1]])


@pytest.mark.parametrize("flag", ["seen", "flagged"])
def test_reports_a_cleared_flag(account, flag):
    uids = account.add_messages(build_raw_message())
    account.set_flag(uids, flag)
    modseq = account.get_mailbox()["highestModseq"]
    account.set_flag(uids, flag, False)

    changes = account.fetch_changes(modseq)

    assert (changes["changedUids"], changes[f"{flag}Uids"]) == (uids, [])


def test_expunge_removes_only_the_selected_messages(account):
    uids = account.add_messages(*build_raw_messages(*"ABC"))
    modseq = account.get_mailbox()["highestModseq"]

    account.post_to_mailbox("expunge", uids=[uids[1]])

    assert account.fetch_changes(modseq)["existingUids"] == [uids[0], uids[2]]


def test_flag_update_reports_the_uid_of_a_moved_message(account):
    uids = account.add_messages(build_raw_message(), build_raw_message())
    account.move_messages(uids[:1], "archive")

    assert account.set_flag(uids, "flagged") == {"missingUids": uids[:1]}


def test_flag_update_ignores_a_missing_uid(account):
    [uid] = account.add_messages(build_raw_message())

    account.set_flag([uid, uid + 50], "flagged")

    assert account.fetch_changes()["flaggedUids"] == [uid]
