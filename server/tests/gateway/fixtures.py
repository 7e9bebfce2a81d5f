"""Local IMAP and SMTP servers, and gateway accounts on them. IMAP_SERVER selects the IMAP server."""

import uuid
from functools import partial

import pytest

from dev.servers.imap_backends import run_imap_server
from dev.servers.imap_server import DEFAULT_MAILBOXES
from dev.servers.smtp_server import run_smtp_server
from tests.contract.mail.mail_account import MailAccount, read_json

PASSWORD = "correct horse"


@pytest.fixture(scope="session")
def imap_server(certificates):
    with run_imap_server(certificates) as server:
        yield server


@pytest.fixture(scope="session")
def smtp_server(certificates, imap_server):
    with run_smtp_server(certificates, imap_server) as server:
        yield server


@pytest.fixture
def create_mail_login(imap_server, smtp_server):
    """Return a function that adds a user and returns the request body of POST /gateway/session."""

    def create_login(password=PASSWORD, mailboxes=DEFAULT_MAILBOXES, imap=None, smtp=None):
        email = f"{uuid.uuid4().hex}@test.example"
        imap_server.add_user(email, password, mailboxes)
        defaults = {"host": "localhost", "security": "ssl", "username": email, "certificateFingerprint": None}
        mail = {
            "email": email,
            "imap": defaults | {"port": imap_server.tls_port} | (imap or {}),
            "smtp": defaults | {"port": smtp_server.tls_port} | (smtp or {}),
            "shouldTestSmtp": True,
        }
        return {"password": password, "mail": mail, "dav": None}

    return create_login


@pytest.fixture
def create_gateway_account(app, client, imap_server, create_mail_login):
    def create_account(**options):
        login = create_mail_login(**options)
        login["mail"]["shouldTestSmtp"] = False
        email = login["mail"]["email"]
        token = read_json(client.post("/gateway/session", json=login))["token"]
        return MailAccount(client, email, token, partial(imap_server.deliver_message, email))

    yield create_account
    app.extensions["gateway"].pool.close_idle_connections(0)
