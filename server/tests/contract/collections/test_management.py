import pytest

from tests.contract.collections.factories import build_text

CREATION = {"key": "0f3a-garden", "kind": "task", "name": "Garten & Höfe <2>", "color": "#2FBF8F"}


@pytest.mark.parametrize("kind", ["event", "task"])
def test_a_created_collection_is_listed(calendar, kind):
    collection_id = calendar.create_collection(CREATION | {"kind": kind}).json["collectionId"]

    created = calendar.list_collections()[collection_id]

    assert (created["name"], created["color"], created["kinds"]) == (CREATION["name"], "#2FBF8F", [kind])


def test_a_created_collection_accepts_objects(calendar):
    reference = calendar.create_collection(CREATION).json

    response = calendar.post("write", **reference, name="first.ics", etag=None, text=build_text("task"))

    assert response.status_code == 200


def test_a_repeated_creation_returns_the_same_collection(calendar):
    expected_reference = calendar.create_collection(CREATION).json

    assert calendar.create_collection(CREATION).json == expected_reference


@pytest.mark.parametrize("fields", [{"key": "../other"}, {"name": ""}, {"color": "red"}, {"kind": "contact"}])
def test_an_invalid_creation_is_refused(calendar, fields):
    assert calendar.create_collection(CREATION | fields).json["code"] == "invalid_request"


@pytest.mark.parametrize("change", [{"name": "Büro"}, {"color": "#F0607A"}])
def test_an_update_changes_only_the_given_property(calendar, change):
    calendar.post("update", **{"name": None, "color": None} | change)

    assert calendar.list_collections()[calendar.id] == calendar.description | change


def test_updating_a_deleted_collection_is_not_found(calendar):
    calendar.post("remove")

    assert calendar.post("update", name="Other", color=None).json["code"] == "not_found"


def test_a_deleted_collection_is_not_listed(calendar):
    calendar.create_object("first.ics")

    calendar.post("remove")

    assert calendar.id not in calendar.list_collections()


def test_a_repeated_deletion_succeeds(calendar):
    calendar.post("remove")

    assert calendar.post("remove").status_code == 204


def test_an_address_book_cannot_be_deleted(create_collection):
    assert create_collection("contact").post("remove").json["code"] == "operation_refused"
