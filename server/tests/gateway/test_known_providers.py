"""The local servers under the host names of a known provider."""

import pytest

from dev.servers.ports import LOOPBACK_HOST
from kithmail.app import create_app
from tests.contract.mail.factories import build_outgoing_message
from tests.contract.mail.mail_account import MailAccount, read_json


class LoopbackResolver:
    def resolve_addresses(self, _host, port):
        return [(LOOPBACK_HOST, port)]


@pytest.fixture(scope="module")
def loopback_client(settings):
    return create_app(settings, LoopbackResolver()).test_client()


@pytest.fixture
def gmail_login(create_mail_login, certificates):
    pin = {"certificateFingerprint": certificates.compute_fingerprint()}
    return create_mail_login(imap={"host": "imap.gmail.com", **pin}, smtp={"host": "smtp.gmail.com", **pin})


def test_wrong_password_says_that_an_app_password_is_required(loopback_client, gmail_login):
    error = loopback_client.post("/gateway/session", json=gmail_login | {"password": "wrong"}).json

    assert (error["code"], error["details"]["provider"]["requirement"]) == ("wrong_password", "app_password")


@pytest.mark.parametrize(
    ("imap_host", "expected_subjects"), [("imap.gmail.com", []), ("localhost", ["Plans"])]
)
def test_leaves_the_sent_copy_to_gmail_only_for_a_gmail_mailbox(
    loopback_client, gmail_login, imap_host, expected_subjects
):
    gmail_login["mail"]["imap"]["host"] = imap_host
    token = read_json(loopback_client.post("/gateway/session", json=gmail_login))["token"]
    account = MailAccount(loopback_client, gmail_login["mail"]["email"], token, deliver_message=None)

    result = read_json(account.send_message(build_outgoing_message(account.email, "mara@home.example")))

    assert (result["isSentCopySaved"], account.list_subjects("sent")) == (True, expected_subjects)
