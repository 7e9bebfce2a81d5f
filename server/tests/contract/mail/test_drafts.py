from tests.contract.mail.factories import build_addresses, build_outgoing_message


def test_saves_a_draft_with_its_bcc_recipients(account):
    draft = account.save_draft(build_outgoing_message(account.email, bcc=build_addresses("b@home.example")))

    [summary] = account.list_summaries("drafts")
    assert draft == account.get_reference("drafts") | {"uid": summary["uid"]}
    assert (summary["isDraft"], summary["headers"]["bcc"]) == (True, build_addresses("b@home.example"))


def test_replaces_only_the_draft_with_the_same_message_id(account):
    account.save_draft(build_outgoing_message(account.email, messageId="11@test.example", subject="Other"))
    account.save_draft(build_outgoing_message(account.email, messageId="1@test.example", subject="First"))

    account.save_draft(build_outgoing_message(account.email, messageId="1@test.example", subject="Second"))

    assert account.list_subjects("drafts") == ["Other", "Second"]


def test_draft_keeps_its_attachments(account):
    message = build_outgoing_message(
        account.email, attachments=[{"filename": "a.pdf", "mime": "application/pdf"}]
    )

    uid = account.save_draft(message, [b"%PDF"])["uid"]

    [attachment] = account.fetch_body(uid, "drafts")["attachments"]
    assert (
        account.download_content("attachment", "drafts", uid=uid, partId=attachment["partId"]).data == b"%PDF"
    )
