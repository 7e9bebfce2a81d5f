import pytest

from tests.contract.collections.factories import build_text


def test_lists_a_named_writable_collection(collection):
    assert collection.description["name"]
    assert collection.description["kinds"] == [collection.kind]
    assert collection.description["isReadOnly"] is False


def test_returns_the_written_text_unchanged(collection):
    title = "Zoë & 東京 <b>"
    version = collection.put_object("first", title).json

    assert collection.fetch_objects("first") == [
        {**version, "text": build_text(collection.kind, "first", title)}
    ]


@pytest.mark.parametrize("name", ["a b.ics", "ann@test.example.ics", "100%25.ics", "ü#+.ics"])
def test_preserves_an_object_name(calendar, name):
    calendar.create_object(name)

    assert [version["name"] for version in calendar.fetch_changes()["versions"]] == [name]
    assert [stored["name"] for stored in calendar.fetch_objects(name)] == [name]


def test_omits_a_missing_object(calendar):
    calendar.create_object("first.ics")

    assert [stored["name"] for stored in calendar.fetch_objects("missing.ics", "first.ics")] == ["first.ics"]


def test_replaces_the_version_that_has_the_etag(calendar):
    original = calendar.create_object("first.ics")

    edited = calendar.put_object("first.ics", "Edited", original["etag"]).json

    assert edited["etag"] != original["etag"]
    assert "SUMMARY:Edited" in calendar.fetch_objects("first.ics")[0]["text"]


def test_keeps_the_server_copy_when_the_etag_is_stale(calendar):
    original = calendar.create_object("first.ics")
    calendar.put_object("first.ics", "Remote", original["etag"])

    response = calendar.put_object("first.ics", "Local", original["etag"])

    assert (response.status_code, response.json["code"]) == (412, "conflict")
    assert "SUMMARY:Remote" in calendar.fetch_objects("first.ics")[0]["text"]


def test_creation_does_not_overwrite_an_object(calendar):
    calendar.create_object("first.ics")

    assert calendar.put_object("first.ics", "Other").status_code == 412


def test_a_repeated_write_is_not_a_conflict(calendar):
    version = calendar.create_object("first.ics")

    assert calendar.put_object("first.ics").json == version


def test_an_edit_of_a_deleted_object_is_a_conflict(calendar):
    version = calendar.create_object("first.ics")
    calendar.delete_object(version)

    assert calendar.put_object("first.ics", "Edited", version["etag"]).status_code == 412


def test_refuses_malformed_text_permanently(calendar):
    response = calendar.post("write", name="first.ics", etag=None, text="not a calendar")

    assert response.json["code"] in ("invalid_request", "operation_refused")


def test_deletes_an_object(collection):
    response = collection.delete_object(collection.create_object("first"))

    assert response.status_code == 204
    assert collection.fetch_objects("first") == []


def test_a_repeated_deletion_succeeds(calendar):
    version = calendar.create_object("first.ics")
    calendar.delete_object(version)

    assert calendar.delete_object(version).status_code == 204


def test_does_not_delete_an_object_that_changed(calendar):
    original = calendar.create_object("first.ics")
    calendar.put_object("first.ics", "Remote", original["etag"])

    assert calendar.delete_object(original).status_code == 412
    assert len(calendar.fetch_objects("first.ics")) == 1


def test_does_not_return_the_objects_of_another_account(calendar, create_collection):
    calendar.put_object("first.ics", "Private")

    response = create_collection("event").post("objects", collectionId=calendar.id, names=["first.ics"])

    assert response.status_code == 404 or response.json == []


def test_objects_above_the_page_limit_are_too_large(calendar, monkeypatch):
    calendar.create_object("first.ics")
    for module_name in ("gateway.dav.session", "vendor_server.collections.store"):
        monkeypatch.setattr(f"kithmail.{module_name}.MAX_OBJECT_PAGE_BYTES", 100)

    assert calendar.fetch_objects("first.ics")["code"] == "too_large"
