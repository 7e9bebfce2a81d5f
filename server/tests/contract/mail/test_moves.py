from tests.contract.mail.factories import build_raw_message, build_raw_messages


def test_moves_only_the_selected_messages(account):
    uids = account.add_messages(*build_raw_messages(*"ABC"))

    account.move_messages([uids[0], uids[2]], "archive")

    assert (account.list_subjects(), account.list_subjects("archive")) == (["B"], ["A", "C"])


def test_reports_the_new_uid_of_each_message(account):
    uids = account.add_messages(*build_raw_messages(*"ABC"))
    account.move_messages([uids[1]], "trash")

    result = account.move_messages([uids[2], uids[0]], "trash")

    subjects = {summary["uid"]: summary["headers"]["subject"] for summary in account.list_summaries("trash")}
    moved_subjects = {
        moved["sourceUid"]: subjects[moved["destinationUid"]] for moved in result["movedMessages"]
    }
    assert moved_subjects == {uids[0]: "A", uids[2]: "C"}
    assert result["destinationUidValidity"] == account.get_mailbox("trash")["uidValidity"]


def test_moved_message_keeps_its_flags(account):
    uids = account.add_messages(build_raw_message())
    account.set_flag(uids, "flagged")

    account.move_messages(uids, "archive")

    [summary] = account.list_summaries("archive")
    assert (summary["isFlagged"], summary["isSeen"]) == (True, False)


def test_repeated_move_makes_no_second_copy(account):
    uids = account.add_messages(build_raw_message("Once"))
    account.move_messages(uids, "archive")

    assert account.move_messages(uids, "archive")["movedMessages"] == []
    assert account.list_subjects("archive") == ["Once"]


def test_move_to_the_same_mailbox_keeps_one_copy(account):
    result = account.move_messages(account.add_messages(build_raw_message()), "inbox")

    assert account.fetch_changes()["existingUids"] == [result["movedMessages"][0]["destinationUid"]]


def test_move_to_a_missing_mailbox_keeps_the_message(account):
    uids = account.add_messages(build_raw_message("Kept"))

    assert account.post_to_mailbox("move", uids=uids, destination="Missing").json["code"] == "not_found"
    assert account.list_subjects() == ["Kept"]
