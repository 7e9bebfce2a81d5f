import pytest

from kithmail.records.outgoing import MAX_ATTACHMENT_BYTES
from tests.contract.mail.factories import build_outgoing_message
from tests.vendor_server.fixtures import put_contact

REQUESTS = {
    "email": lambda account, text: account.post("/session", email=text, password="password"),
    "password": lambda account, text: account.post("/session", email=account.email, password=text),
    "search text": lambda account, text: account.post_to_mailbox("search", text=text, limit=1),
    "list item": lambda account, text: account.post(
        "/collections/objects", collectionId="tasks", names=[text]
    ),
    "object text": put_contact,
    "html": lambda account, text: account.send_message(
        build_outgoing_message(account.email, account.email, html=text)
    ),
    "nested field": lambda account, text: account.send_message(
        build_outgoing_message(account.email, to=[{"name": text, "email": account.email}])
    ),
    "field name": lambda account, text: account.request("POST", "/mailboxes", json={text: 1}),
}
MALFORMED_DOCUMENTS = {"deeply nested": "[" * 9000, "huge integer": "1" * 5000, "truncated": "{"}


@pytest.mark.parametrize("text", ["a\x00", "a\ud83d"], ids=["NUL", "lone surrogate"])
@pytest.mark.parametrize("location", REQUESTS)
def test_string_that_cannot_be_stored_is_refused(account, location, text):
    assert REQUESTS[location](account, text).json["code"] == "invalid_request"


def test_surrogate_pair_is_accepted(account):
    assert put_contact(account, "Mara \N{GRINNING FACE}").status_code == 200


@pytest.mark.parametrize("name", MALFORMED_DOCUMENTS)
def test_malformed_json_body_is_refused(client, name):
    response = client.post("/session", data=MALFORMED_DOCUMENTS[name], content_type="application/json")

    assert response.json["code"] == "invalid_request"


@pytest.mark.parametrize("name", MALFORMED_DOCUMENTS)
def test_malformed_json_form_field_is_refused(account, name):
    response = account.request("POST", "/drafts", data={"message": MALFORMED_DOCUMENTS[name]})

    assert response.json["code"] == "invalid_request"


@pytest.mark.parametrize("uids", [[1] * 100_000, "1" * 11_000_000], ids=["values", "bytes"])
def test_oversized_json_body_is_refused(account, uids):
    assert account.post_to_mailbox("expunge", uids=uids).json["code"] == "too_large"


def test_form_field_with_too_many_values_is_refused(account):
    assert (
        account.post_draft(build_outgoing_message(account.email, cc=[{}] * 100_000)).json["code"]
        == "too_large"
    )


def test_commas_in_text_do_not_count_as_values(account):
    assert put_contact(account, 'Mara ",' * 60_000).status_code == 200


@pytest.mark.parametrize(
    ("file_sizes", "expected_code"), [([], "invalid_request"), ([MAX_ATTACHMENT_BYTES + 1], "too_large")]
)
def test_missing_or_oversized_attachment_is_refused(account, file_sizes, expected_code):
    message = build_outgoing_message(account.email, attachments=[{"filename": "a.png", "mime": "image/png"}])

    assert account.post_draft(message, map(bytes, file_sizes)).json["code"] == expected_code
