import pytest

from tests.vendor_server.fixtures import put_contact

CONTACT = "BEGIN:VCARD\r\nVERSION:3.0\r\nFN:Mara\r\nEND:VCARD\r\n"
TASK = "BEGIN:VCALENDAR\r\nVERSION:2.0\r\nBEGIN:VTODO\r\nUID:1\r\nEND:VTODO\r\nEND:VCALENDAR\r\n"


def test_new_user_has_a_calendar_a_task_list_and_an_address_book(account):
    collections = account.request("GET", "/collections").json

    assert [collection["kinds"] for collection in collections] == [["event"], ["task"], ["contact"]]


@pytest.mark.parametrize(
    "text",
    [
        "\ufeffbegin:vcard\nVERSION:3.0\nFN:Jörg\nitem1.X-ABLabel:folded\n  line\nend:vcard",
        "BEGIN:VCARD\r\nVERSION:2.1\r\nFN;ENCODING=QUOTED-PRINTABLE:J=C3=B6=\r\nrg\r\nTEL;CELL:1\r\nEND:VCARD\r\n",
        CONTACT.replace("FN", "PROFILE:VCARD\r\nFN;ENCODING=QUOTED-PRINTABLE;CHARSET=unknown"),
    ],
    ids=["byte order mark and line feeds", "version 2.1", "properties that vobject refuses"],
)
def test_text_is_stored_unchanged(account, text):
    put_contact(account, text=text)

    [stored] = account.post("/collections/objects", collectionId="contacts", names=["mara.vcf"]).json

    assert stored["text"] == text


@pytest.mark.parametrize(
    "fields",
    [
        {"text": "Not a vCard"},
        {"text": " "},
        {"text": "FN:Mara"},
        {"text": CONTACT.removesuffix("END:VCARD\r\n")},
        {"text": CONTACT * 2},
        {"text": TASK},
        {"text": TASK, "collectionId": "calendar"},
        {"name": "名" * 1000},
    ],
    ids=[
        "prose",
        "blank",
        "no component",
        "truncated",
        "two cards",
        "task as contact",
        "task as event",
        "long name",
    ],
)
def test_invalid_object_is_refused(account, fields):
    assert put_contact(account, **fields).json["code"] == "invalid_request"


def test_repeated_write_after_a_lost_response_is_no_conflict(account):
    first_response = put_contact(account)

    assert put_contact(account).json == first_response.json


def test_deleted_name_can_be_created_again(account):
    account.post("/collections/delete", collectionId="contacts", **put_contact(account).json)

    assert put_contact(account, "Mara Berg").status_code == 200


def test_a_collection_beyond_the_limit_is_refused(account, monkeypatch):
    monkeypatch.setattr("kithmail.vendor_server.collections.store.MAX_COLLECTION_COUNT", 3)

    response = account.post("/collections/create", key="garden", kind="task", name="Garden", color="#2FBF8F")

    assert response.json["code"] == "operation_refused"
