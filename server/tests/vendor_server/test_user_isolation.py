"""Sends each request that works for the owner of some data with the token of another user."""

import pytest
from sqlalchemy import update

from kithmail.database import db
from kithmail.vendor_server.accounts.users import get_user_id
from kithmail.vendor_server.mail.models import MailboxRow
from tests.contract.mail.factories import build_addresses, build_outgoing_message, build_raw_message
from tests.vendor_server.fixtures import put_contact

SECRET = "confidential"
OUTGOING_ID = "shared-id@kithmail.example"


def list_contacts(account):
    return account.post("/collections/objects", collectionId="contacts", names=["mara.vcf"])


def get_etag(owner):
    return list_contacts(owner).json[0]["etag"]


def build_message(account, subject="Other"):
    return build_outgoing_message(account.email, account.email, messageId=OUTGOING_ID, subject=subject)


def build_mailbox_request(operation, **body):
    return lambda caller, owner: caller.post(f"/messages/{operation}", **owner.get_reference(), **body)


def build_download_request(resource, **query):
    return lambda caller, owner: caller.request(
        "GET", f"/messages/{resource}", query_string=owner.get_reference() | {"uid": 1} | query
    )


REQUESTS = {
    "get_profile": lambda caller, _: caller.request("GET", "/profile"),
    "renew_session": lambda caller, _: caller.request("POST", "/session/renewal"),
    "delete_session": lambda caller, _: caller.request("DELETE", "/session"),
    "list_mailboxes": lambda caller, _: caller.request("GET", "/mailboxes"),
    "ensure_mailbox": lambda caller, _: caller.post("/mailboxes", role="inbox"),
    "fetch_summaries": build_mailbox_request("summaries", minUid=1, maxUid=9, limit=9),
    "fetch_changes": build_mailbox_request("changes", sinceModseq="1"),
    "fetch_bodies": build_mailbox_request("bodies", uids=[1]),
    "search_messages": build_mailbox_request("search", text=SECRET, limit=9),
    "set_flags": build_mailbox_request("flags", uids=[1], flag="seen", value=True),
    "move_messages": build_mailbox_request("move", uids=[1], destination="Trash"),
    "expunge_messages": build_mailbox_request("expunge", uids=[1]),
    "download_attachment": build_download_request("attachment", partId="2"),
    "download_source": build_download_request("source"),
    "send_message": lambda caller, _: caller.send_message(build_message(caller), idempotency_key=OUTGOING_ID),
    "save_draft": lambda caller, _: caller.post_draft(build_message(caller)),
    "list_collections": lambda caller, _: caller.request("GET", "/collections"),
    "create_collection": lambda caller, _: caller.post(
        "/collections/create", key="garden", kind="task", name="Garden", color="#2FBF8F"
    ),
    "update_collection": lambda caller, _: caller.post(
        "/collections/update", collectionId="tasks", name="Other", color=None
    ),
    "delete_collection": lambda caller, _: caller.post("/collections/remove", collectionId="tasks"),
    "sync_collection": lambda caller, _: caller.post(
        "/collections/changes", collectionId="contacts", syncToken=None
    ),
    "fetch_objects": lambda caller, _: list_contacts(caller),
    "put_object": lambda caller, owner: put_contact(caller, etag=get_etag(owner)),
    "delete_object": lambda caller, owner: caller.post(
        "/collections/delete", collectionId="contacts", name="mara.vcf", etag=get_etag(owner)
    ),
}
# Their responses contain no text of the user, so a search for `SECRET` would not detect a leak.
METADATA_ROUTES = ["list_mailboxes", "ensure_mailbox", "fetch_changes", "sync_collection"]
BLUEPRINTS_WITHOUT_USER_DATA = {"autoconfig", "gateway_sessions", "health", "unsubscribe"}


@pytest.fixture
def owner(app, create_vendor_account, account):
    owner = create_vendor_account()
    owner.deliver_message(build_raw_message(SECRET, SECRET, [(SECRET, SECRET.encode())]))
    owner.save_draft(build_message(owner, SECRET))
    refused_recipients = {"cc": build_addresses(f"{SECRET}@kithmail.example")}
    owner.send_message(build_message(owner, SECRET) | refused_recipients, idempotency_key=OUTGOING_ID)
    put_contact(owner, SECRET)
    with app.app_context():
        # With different values, the UIDVALIDITY check would refuse the requests before they read anything.
        user_ids = [get_user_id(user.email) for user in (owner, account)]
        db.session.execute(update(MailboxRow).where(MailboxRow.user_id.in_(user_ids)).values(uid_validity=1))
        db.session.commit()
    return owner


def read_state(account):
    mailboxes = account.list_mailboxes()
    return (
        mailboxes,
        [account.list_summaries(mailbox["role"]) for mailbox in mailboxes],
        list_contacts(account).json,
        account.request("GET", "/collections").json,
    )


def test_every_route_with_user_data_has_a_request(app):
    endpoints = [endpoint.split(".") for endpoint in app.view_functions]

    route_names = {name for blueprint, name in endpoints if blueprint not in BLUEPRINTS_WITHOUT_USER_DATA}

    assert route_names == {*REQUESTS, "create_session"}


@pytest.mark.parametrize("route_name", REQUESTS)
def test_request_neither_reveals_nor_changes_the_data_of_another_user(owner, account, route_name):
    expected_state = read_state(owner)

    response = REQUESTS[route_name](account, owner)

    assert SECRET not in response.text
    assert owner.email not in response.text
    assert read_state(owner) == expected_state
    assert REQUESTS[route_name](owner, owner).status_code in (200, 204)


@pytest.mark.parametrize("route_name", METADATA_ROUTES)
def test_metadata_is_independent_of_the_changes_of_another_user(owner, account, route_name):
    expected_response = REQUESTS[route_name](account, owner)

    owner.deliver_message(build_raw_message())
    put_contact(owner, name="second.vcf")

    assert REQUESTS[route_name](account, owner).json == expected_response.json


@pytest.mark.parametrize("route_name", REQUESTS)
def test_revoked_token_is_unauthorized(owner, account, route_name):
    account.request("DELETE", "/session")

    assert REQUESTS[route_name](account, owner).status_code == 401
