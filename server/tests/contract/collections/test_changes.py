def test_the_first_sync_lists_every_existing_object(collection):
    version = collection.create_object("first")
    collection.delete_object(collection.create_object("second"))

    changes = collection.fetch_changes()

    assert (changes["isFullListing"], changes["versions"], changes["deletedNames"]) == (True, [version], [])


def test_reports_nothing_for_an_unchanged_collection(calendar):
    calendar.create_object("first.ics")

    changes = calendar.fetch_changes(calendar.fetch_changes()["syncToken"])

    assert (changes["isFullListing"], changes["versions"], changes["deletedNames"]) == (False, [], [])


def test_reports_only_the_created_object(calendar):
    calendar.create_object("first.ics")
    sync_token = calendar.fetch_changes()["syncToken"]
    created = calendar.create_object("second.ics")

    assert calendar.fetch_changes(sync_token)["versions"] == [created]


def test_reports_the_new_etag_of_an_edited_object(calendar):
    original = calendar.create_object("first.ics")
    sync_token = calendar.fetch_changes()["syncToken"]
    edited = calendar.put_object("first.ics", "Edited", original["etag"]).json

    assert calendar.fetch_changes(sync_token)["versions"] == [edited]


def test_reports_a_deleted_object(calendar):
    version = calendar.create_object("first.ics")
    sync_token = calendar.fetch_changes()["syncToken"]
    calendar.delete_object(version)

    changes = calendar.fetch_changes(sync_token)

    assert (changes["versions"], changes["deletedNames"]) == ([], ["first.ics"])


def test_an_expired_sync_token_gives_a_full_listing(calendar):
    version = calendar.create_object("first.ics")

    changes = calendar.fetch_changes("urn:expired")

    assert (changes["isFullListing"], changes["versions"]) == (True, [version])


def test_a_missing_collection_is_an_error_and_not_an_empty_listing(calendar):
    response = calendar.post("changes", collectionId=f"{calendar.id.rstrip('/')}-missing", syncToken=None)

    assert (response.status_code, response.json["code"]) == (404, "not_found")
