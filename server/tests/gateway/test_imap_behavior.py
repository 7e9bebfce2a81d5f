"""Other clients, missing extensions and unusual servers."""

import pytest

from kithmail.gateway.imap import connection
from tests.contract.mail.factories import build_outgoing_message, build_raw_message, build_raw_messages


def set_list_attributes(proxy, name, attribute):
    proxy.replacements[rf'^\* LIST \(.*\)( "/" "?{name}\b)'] = rf"* LIST (\\{attribute})\1"


def get_roles(account):
    return {mailbox["name"]: mailbox["role"] for mailbox in account.list_mailboxes()}


@pytest.fixture
def gmail_account(create_gateway_account, imap_proxy, proxy_settings):
    imap_proxy.replacements["IMAP4rev1"] = "IMAP4rev1 X-GM-EXT-1"
    for name, attribute in {"Everything": "All", "Starred": "Flagged", "Important": "Important"}.items():
        set_list_attributes(imap_proxy, name, attribute)
    return create_gateway_account(mailboxes=["Everything", "Starred", "Important"], **proxy_settings)


def test_reports_the_changes_of_another_client(account, imap_server):
    uids = account.add_messages(*build_raw_messages(*"ABC"))
    modseq = account.get_mailbox()["highestModseq"]
    with imap_server.connect_client(account.email) as other_client:
        other_client.select_folder("INBOX")
        other_client.add_flags(uids[0], [r"\Seen"])
        other_client.delete_messages(uids[1])
        other_client.expunge()
    account.deliver_message(build_raw_message("D"))

    changes = account.fetch_changes(modseq)

    assert (changes["existingUids"], changes["seenUids"]) == ([uids[0], uids[2], uids[2] + 1], [uids[0]])
    assert account.list_subjects() == ["A", "C", "D"]


def test_old_uid_touches_no_message_after_a_uid_validity_change(account, imap_server):
    uids = account.add_messages(*build_raw_messages(*"AB"))
    stale_reference = account.get_reference()
    imap_server.change_uid_validity(account.email)

    response = account.post("/messages/expunge", **stale_reference, uids=uids)

    assert response.json["code"] == "uid_validity_changed"
    assert account.list_subjects() == ["B", "A"]


def test_lists_the_new_uid_validity_of_a_selected_mailbox_that_was_replaced(account, imap_server):
    account.add_messages(build_raw_message())
    previous_uid_validity = account.get_mailbox()["uidValidity"]

    imap_server.change_uid_validity(account.email)

    [inbox] = [mailbox for mailbox in account.list_mailboxes() if mailbox["role"] == "inbox"]
    assert inbox["uidValidity"] != previous_uid_validity


@pytest.mark.parametrize(("warning", "connection_count"), [("Internal error", 2), ("[ALERT] Almost full", 1)])
def test_untagged_error_replaces_the_connection_unless_it_is_an_alert(
    account, imap_proxy, warning, connection_count
):
    account.add_messages(build_raw_message("A"))
    imap_proxy.reply_once(" NOOP", f"* NO {warning}\r\nTAG OK Done")

    assert (account.list_subjects(), imap_proxy.connection_count) == (["A"], connection_count)


def test_pages_skip_messages_that_are_flagged_as_deleted(account):
    for subject in "ABcdEfghI":
        account.deliver_message(build_raw_message(subject), flags=[r"\Deleted"] if subject.islower() else [])

    first_page = account.fetch_page(limit=2)
    second_page = account.fetch_page(max_uid=first_page["nextMaxUid"], limit=2)

    summaries = first_page["summaries"] + second_page["summaries"]
    assert [summary["headers"]["subject"] for summary in summaries] == list("IEBA")


def test_changes_span_several_search_windows(create_gateway_account, imap_proxy, proxy_settings, monkeypatch):
    monkeypatch.setattr(connection, "MAX_WINDOW_SIZE", 2)
    imap_proxy.replacements[" ESEARCH"] = ""
    account = create_gateway_account(**proxy_settings)

    uids = account.add_messages(*build_raw_messages(*"ABCDE"))

    assert account.fetch_changes()["existingUids"] == uids


def test_commands_have_a_bounded_length(account, imap_proxy):
    account.set_flag(list(range(4_000_000_000, 4_000_002_000, 2)), "seen")

    assert max(map(len, imap_proxy.commands)) < 8192


@pytest.mark.parametrize("hidden_capabilities", ["MOVE", "UIDPLUS", "MOVE|UIDPLUS"])
def test_move_keeps_a_message_that_another_client_flagged_as_deleted(
    create_gateway_account, imap_server, imap_proxy, proxy_settings, hidden_capabilities
):
    imap_proxy.replacements[f" ({hidden_capabilities})"] = ""
    account = create_gateway_account(**proxy_settings)
    flagged_raw = build_raw_message("Flagged")
    account.deliver_message(flagged_raw, flags=[r"\Deleted"])
    [uid] = account.add_messages(build_raw_message("Moved"))

    result = account.move_messages([uid], "archive")

    assert result["movedMessages"] == [
        {"sourceUid": uid, "destinationUid": account.list_summaries("archive")[0]["uid"]}
    ]
    assert (account.list_subjects(), imap_server.list_messages(account.email)[0].raw) == ([], flagged_raw)


def test_repeated_move_without_the_move_extension_makes_one_copy(
    create_gateway_account, imap_proxy, proxy_settings
):
    imap_proxy.replacements[" MOVE"] = ""
    account = create_gateway_account(**proxy_settings)
    uids = account.add_messages(build_raw_message("Moved"))
    imap_proxy.disconnect_once("UID STORE")
    account.post_to_mailbox("move", uids=uids, destination="Archive")

    account.move_messages(uids, "archive")

    assert (account.list_subjects(), account.list_subjects("archive")) == ([], ["Moved"])


def test_expunge_keeps_a_message_that_another_client_flagged_as_deleted(account, imap_server):
    flagged_raw = build_raw_message("Flagged")
    account.deliver_message(flagged_raw, flags=[r"\Deleted"])

    account.post_to_mailbox("expunge", uids=account.add_messages(build_raw_message()))

    assert imap_server.list_messages(account.email)[0].raw == flagged_raw


@pytest.mark.parametrize(
    ("reply", "code"), [("[OVERQUOTA] Full", "operation_refused"), ("[INUSE] Locked", "server_unreachable")]
)
def test_refused_move_keeps_the_message(account, imap_proxy, reply, code):
    uids = account.add_messages(build_raw_message("Kept"))
    imap_proxy.reply_once("UID (MOVE|COPY)", f"TAG NO {reply}")

    assert account.post_to_mailbox("move", uids=uids, destination="Archive").json["code"] == code
    assert account.list_subjects() == ["Kept"]


def test_refused_append_keeps_the_previous_draft(account, imap_proxy):
    message = build_outgoing_message(account.email, subject="First")
    account.save_draft(message)
    imap_proxy.reply_once(" APPEND ", "TAG NO [OVERQUOTA] Full")

    assert account.post_draft(message | {"subject": "Second"}).json["code"] == "operation_refused"
    assert account.list_subjects("drafts") == ["First"]


def test_read_only_mailbox_refuses_a_flag_update(account, imap_proxy):
    imap_proxy.replacements["READ-WRITE"] = "READ-ONLY"
    uids = account.add_messages(build_raw_message())

    assert (
        account.post_to_mailbox("flags", uids=uids, flag="seen", value=True).json["code"]
        == "operation_refused"
    )


@pytest.mark.parametrize("name", ["Счета/Büro & Co", '2024 "best"', "2024", "NIL"])
def test_lists_and_selects_a_mailbox_with_an_unusual_name(account, name):
    account.deliver_message(build_raw_message(), name)

    [mailbox] = [mailbox for mailbox in account.list_mailboxes() if mailbox["name"] == name]

    response = account.post(
        "/messages/changes", mailbox=name, uidValidity=mailbox["uidValidity"], sinceModseq=None
    )
    assert (mailbox["messageCount"], len(response.json["existingUids"])) == (1, 1)


def test_lists_a_mailbox_whose_name_is_a_literal(account, imap_proxy):
    imap_proxy.replacements[r' "?Trash"?(?=\r| \()'] = " {5}\r\nTrash"

    assert get_roles(account)["Trash"] == "trash"


def test_undecodable_mailbox_name_does_not_hide_the_other_mailboxes(account, imap_proxy):
    imap_proxy.replacements[r' "?Trash"?(?=\r| \()'] = ' "R&D"'

    assert get_roles(account)["INBOX"] == "inbox"


def test_creates_a_mailbox_only_when_no_name_matches(create_gateway_account):
    account = create_gateway_account(mailboxes=["Gelöschte Elemente"])

    account.get_mailbox("trash")
    account.get_mailbox("archive")

    assert get_roles(account) == {"INBOX": "inbox", "Gelöschte Elemente": "trash", "Archive": "archive"}


def test_transient_status_failure_does_not_hide_a_mailbox(create_gateway_account, imap_proxy, proxy_settings):
    imap_proxy.replacements[" LIST-STATUS"] = ""
    account = create_gateway_account(**proxy_settings)
    imap_proxy.reply_once(" STATUS ", "TAG NO [UNAVAILABLE] Storage offline")

    assert account.request("GET", "/mailboxes").json["code"] == "server_unreachable"


def test_gmail_lists_all_mail_as_the_archive_and_no_virtual_mailbox(gmail_account):
    assert get_roles(gmail_account) == {"INBOX": "inbox", "Everything": "archive"}


def test_gmail_keeps_the_all_mail_copy_of_a_restored_message(gmail_account):
    [moved] = gmail_account.move_messages(gmail_account.add_messages(build_raw_message("A")), "archive")[
        "movedMessages"
    ]
    assert gmail_account.list_subjects() == []

    gmail_account.post_to_mailbox("move", "archive", uids=[moved["destinationUid"]], destination="INBOX")

    assert (gmail_account.list_subjects(), gmail_account.list_subjects("archive")) == (["A"], ["A"])


@pytest.mark.parametrize(
    "response", ['* LIST () "/" {999999999}', "* LIST (", "* LIST ()", "* STATUS INBOX 5", "garbage"]
)
def test_oversized_or_malformed_response_is_a_server_failure(account, imap_proxy, response):
    imap_proxy.replacements[r"^\* LIST .*INBOX.*\r"] = f"{response}\r"

    assert account.request("GET", "/mailboxes").json["code"] == "server_unreachable"
