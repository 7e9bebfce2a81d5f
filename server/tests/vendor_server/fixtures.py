"""Accounts on the vendor server. tests/conftest.py loads this module as a plugin."""

import uuid

import pytest

from kithmail.vendor_server.accounts.users import create_user
from kithmail.vendor_server.mail.delivery import deliver_to_recipients
from tests.contract.mail.mail_account import MailAccount, read_json
from tests.vendor_server.scripted_relay import run_scripted_relay

PASSWORD = "correct horse battery"


def generate_email():
    return f"{uuid.uuid4().hex}@kithmail.example"


def post_login(client, email, password=PASSWORD, **options):
    return client.post("/session", json={"email": email, "password": password}, **options)


def run_in_app(app, function, *arguments, **options):
    with app.app_context():
        return function(*arguments, **options)


def sign_in(app, email):
    client = app.test_client()
    token = read_json(post_login(client, email))["token"]
    return MailAccount(client, email, token, lambda raw: run_in_app(app, deliver_to_recipients, [email], raw))


def create_signed_in_user(app):
    email = generate_email()
    run_in_app(app, create_user, email, "Vera Novak", PASSWORD)
    return sign_in(app, email)


def put_contact(account, full_name="Mara Lind", **fields):
    text = f"BEGIN:VCARD\r\nVERSION:3.0\r\nUID:mara\r\nFN:{full_name}\r\nEND:VCARD\r\n"
    write = {"collectionId": "contacts", "name": "mara.vcf", "etag": None, "text": text}
    return account.post("/collections/write", **(write | fields))


@pytest.fixture
def create_vendor_account(app):
    return lambda: create_signed_in_user(app)


@pytest.fixture
def relay():
    with run_scripted_relay() as relay:
        yield relay


@pytest.fixture
def account(create_vendor_account):
    return create_vendor_account()


@pytest.fixture
def recipient(create_vendor_account):
    return create_vendor_account()
