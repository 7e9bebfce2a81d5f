from tests.contract.mail.factories import build_addresses, build_outgoing_message
from tests.contract.mail.mail_account import DRAFT_TIMESTAMP


def save_version(account, subject, offset, *replaced_versions, message_id="1@test.example"):
    """Save a draft whose Date is `offset` seconds after `DRAFT_TIMESTAMP`, and return its DraftVersion."""
    timestamp = DRAFT_TIMESTAMP + offset
    message = build_outgoing_message(account.email, messageId=message_id, subject=subject)
    copy = account.save_draft(message | {"timestamp": timestamp, "replacedVersions": replaced_versions})
    return {"timestamp": timestamp, "uidValidity": copy["uidValidity"], "uid": copy["uid"]}


def test_saves_a_draft_with_its_bcc_recipients(account):
    draft = account.save_draft(build_outgoing_message(account.email, bcc=build_addresses("b@home.example")))

    [summary] = account.list_summaries("drafts")
    assert draft == account.get_reference("drafts") | {"uid": summary["uid"]}
    assert (summary["isDraft"], summary["headers"]["bcc"]) == (True, build_addresses("b@home.example"))


def test_replaces_the_named_version(account):
    save_version(account, "Second", 1, save_version(account, "First", 0))

    assert account.list_subjects("drafts") == ["Second"]


def test_replaces_a_version_of_unknown_uid_by_its_date(account):
    version = save_version(account, "First", 0) | {"uidValidity": None, "uid": None}

    save_version(account, "Second", 1, version)

    assert account.list_subjects("drafts") == ["Second"]


def test_repeated_request_leaves_one_copy(account):
    save_version(account, "First", 0)
    save_version(account, "First", 0)

    assert account.list_subjects("drafts") == ["First"]


def test_keeps_the_version_of_another_client(account):
    version = save_version(account, "First", 0)
    save_version(account, "Other client", 1)

    save_version(account, "Second", 2, version)

    assert account.list_subjects("drafts") == ["Other client", "Second"]


def test_keeps_a_draft_with_the_same_date_and_another_message_id(account):
    save_version(account, "Other", 0, message_id="11@test.example")

    save_version(account, "First", 0)

    assert account.list_subjects("drafts") == ["Other", "First"]


def test_draft_keeps_its_attachments(account):
    message = build_outgoing_message(
        account.email, attachments=[{"filename": "a.pdf", "mime": "application/pdf"}]
    )

    uid = account.save_draft(message, [b"%PDF"])["uid"]

    [attachment] = account.fetch_body(uid, "drafts")["attachments"]
    assert (
        account.download_content("attachment", "drafts", uid=uid, partId=attachment["partId"]).data == b"%PDF"
    )
