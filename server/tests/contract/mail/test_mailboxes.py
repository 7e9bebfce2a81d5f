import pytest

from tests.contract.mail.factories import build_raw_message, build_raw_messages
from tests.contract.mail.mail_account import read_json


def get_listed_inbox(account):
    [inbox] = [mailbox for mailbox in account.list_mailboxes() if mailbox["role"] == "inbox"]
    return inbox


def test_profile_starts_with_the_primary_address(account):
    assert read_json(account.request("GET", "/profile"))["addresses"][0] == account.email


def test_counts_messages_and_unseen_messages(account):
    uids = account.add_messages(*build_raw_messages("One", "Two", "Three"))
    account.set_flag(uids[:1], "seen")

    inbox = get_listed_inbox(account)

    assert (inbox["messageCount"], inbox["unseenCount"], inbox["uidNext"]) == (3, 2, uids[-1] + 1)


def test_counters_include_a_message_that_arrived_after_a_fetch(account):
    account.add_messages(build_raw_message())
    before = get_listed_inbox(account)

    account.deliver_message(build_raw_message())

    after = get_listed_inbox(account)
    assert (after["messageCount"], after["uidNext"]) == (2, before["uidNext"] + 1)


def test_reading_changes_no_counter(account):
    [uid] = account.add_messages(build_raw_message())
    before = account.list_mailboxes()

    account.fetch_changes()
    account.fetch_body(uid)
    account.download_content("source", uid=uid)

    assert account.list_mailboxes() == before


@pytest.mark.parametrize("role", ["inbox", "sent", "drafts", "trash", "spam", "archive"])
def test_ensuring_a_role_twice_gives_one_mailbox(account, role):
    names = {account.get_mailbox(role)["name"], account.get_mailbox(role)["name"]}

    assert [mailbox["name"] for mailbox in account.list_mailboxes() if mailbox["role"] == role] == list(names)


def test_refuses_to_ensure_the_role_other(account):
    assert account.post("/mailboxes", role="other").json["code"] == "invalid_request"


def test_reports_a_missing_mailbox(account):
    assert account.post_to_mailbox("changes", mailbox="Missing", sinceModseq=None).json["code"] == "not_found"


@pytest.mark.parametrize(
    "operation", ["summaries", "changes", "bodies", "search", "flags", "move", "expunge"]
)
def test_stale_uid_validity_is_refused_and_changes_nothing(account, operation):
    uids = account.add_messages(build_raw_message())
    before = account.list_summaries()
    body = {
        "summaries": {"minUid": 1, "maxUid": uids[0], "limit": 10},
        "changes": {"sinceModseq": None},
        "search": {"text": "lunch", "limit": 10},
        "flags": {"uids": uids, "flag": "seen", "value": True},
        "move": {"uids": uids, "destination": account.get_mailbox("trash")["name"]},
    }.get(operation, {"uids": uids})

    response = account.post_to_mailbox(
        operation, uidValidity=account.get_mailbox()["uidValidity"] + 1, **body
    )

    assert response.json["code"] == "uid_validity_changed"
    assert account.list_summaries() == before
