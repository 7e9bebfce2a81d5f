from concurrent.futures import ThreadPoolExecutor

import pytest

from kithmail.vendor_server.accounts.users import add_alias
from tests.contract.mail.factories import build_addresses, build_outgoing_message
from tests.vendor_server.fixtures import generate_email, run_in_app


def test_user_cannot_send_as_another_user(account, recipient):
    response = account.send_message(build_outgoing_message(recipient.email, recipient.email))

    assert response.json["code"] == "message_refused"
    assert recipient.list_subjects() == []


def test_user_cannot_send_as_an_external_address(account, recipient):
    response = account.send_message(build_outgoing_message("ceo@elsewhere.example", recipient.email))

    assert response.json["code"] == "message_refused"


@pytest.mark.parametrize("tag", ["", "+news"])
def test_user_can_send_as_an_alias(app, account, recipient, tag):
    alias = generate_email()
    run_in_app(app, add_alias, account.email, alias)
    sender = alias.replace("@", f"{tag}@")

    account.send_message(build_outgoing_message(sender, recipient.email))

    assert recipient.list_summaries()[0]["headers"]["sender"]["email"] == sender


def test_unknown_local_recipient_is_named_and_the_others_receive_the_message(account, recipient):
    unknown_email = generate_email()

    response = account.send_message(build_outgoing_message(account.email, unknown_email, recipient.email))

    assert response.json["refusedRecipients"] == [{"email": unknown_email, "reason": "No such user"}]
    assert recipient.list_subjects() == ["Plans"]


def test_external_recipient_is_refused_without_a_relay(account):
    response = account.send_message(build_outgoing_message(account.email, "anna@elsewhere.example"))

    assert response.json["details"]["refusedRecipients"][0]["email"] == "anna@elsewhere.example"
    assert account.list_subjects("sent") == []


def test_recipient_addressed_twice_receives_one_copy(account, recipient):
    account.send_message(
        build_outgoing_message(account.email, recipient.email, recipient.email.replace("@", "+b@"))
    )

    assert recipient.list_subjects() == ["Plans"]


def test_blind_copy_shows_its_envelope_recipient(account, recipient):
    account.send_message(build_outgoing_message(account.email, bcc=build_addresses(recipient.email)))

    assert recipient.list_summaries()[0]["headers"]["deliveredTo"] == [recipient.email]


def test_note_to_self_is_in_inbox_and_sent(account):
    account.send_message(build_outgoing_message(account.email, account.email))

    assert account.list_subjects("inbox") == account.list_subjects("sent") == ["Plans"]


def test_users_who_write_to_each_other_concurrently_get_consecutive_uids(account, recipient):
    def send_to_both(sender):
        return sender.send_message(
            build_outgoing_message(sender.email, sender.email, account.email, recipient.email)
        )

    with ThreadPoolExecutor(8) as executor:
        list(executor.map(send_to_both, [account, recipient] * 8))

    assert [summary["uid"] for summary in recipient.list_summaries()] == list(range(1, 17))
