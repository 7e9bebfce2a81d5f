import pytest
from werkzeug import Response

from kithmail.errors import NotFoundError, ServerUnreachableError
from kithmail.records.collections import CollectionChangeQuery, CollectionChanges, ObjectVersion
from tests.contract.collections.factories import build_text
from tests.dav.accounts import CALENDAR_ID, HOME_PATH, USERNAME
from tests.dav.responses import build_multistatus, build_resource, build_status, override_method


def fetch_changes(store, sync_token=None):
    return store.fetch_changes(CollectionChangeQuery(CALENDAR_ID, sync_token))


@pytest.mark.parametrize("status", [403, 501])
def test_lists_etags_when_the_server_has_no_sync_report(store, serve_dav, dav_server, status):
    serve_dav(override_method("REPORT", Response(status=status)))
    sync_token = fetch_changes(store).sync_token
    dav_server.put_object(USERNAME, "calendar", "first.ics", build_text("event"))

    changes = fetch_changes(store, sync_token)

    assert (changes.is_full_listing, [version.name for version in changes.versions]) == (True, ["first.ics"])


def test_an_unchanged_ctag_skips_the_listing(store, serve_dav, dav_server):
    serve_dav(override_method("REPORT", Response(status=501)))
    dav_server.put_object(USERNAME, "calendar", "first.ics", build_text("event"))
    sync_token = fetch_changes(store).sync_token

    assert fetch_changes(store, sync_token) == CollectionChanges(sync_token, False, [], [])


def test_continues_a_truncated_report(store, serve_https):
    first_page = build_multistatus(
        build_resource("kept.ics", "<getetag>1</getetag>"),
        build_resource("deleted.ics", "<getetag>2</getetag>"),
        build_status(CALENDAR_ID, "507 Insufficient Storage"),
        "<sync-token>urn:partial</sync-token>",
    )
    last_page = build_multistatus(
        build_status("deleted.ics", "404 Not Found"), "<sync-token>urn:final</sync-token>"
    )
    serve_https(lambda request: last_page if b"urn:partial" in request.data else first_page)

    assert fetch_changes(store, "urn:initial") == CollectionChanges(
        "urn:final", False, [ObjectVersion("kept.ics", "1")], ["deleted.ics"]
    )


def test_does_not_list_the_collection_as_its_own_object(store, serve_https):
    serve_https(
        lambda request: build_multistatus(build_resource(f"/{USERNAME}/calendar", "<getetag>1</getetag>"))
    )

    assert fetch_changes(store).versions == []


@pytest.mark.parametrize("status", [429, 500, 503])
def test_a_server_failure_is_transient(store, serve_https, status):
    serve_https(lambda request: Response(status=status))

    with pytest.raises(ServerUnreachableError):
        fetch_changes(store, "urn:initial")


@pytest.mark.parametrize(
    "collection_id",
    [
        f"https://home.example{CALENDAR_ID}",
        f"//home.example{CALENDAR_ID}",
        f"@home.example{CALENDAR_ID}",
        "/bob/calendar/",
        f"{HOME_PATH}../bob/",
        f"{HOME_PATH}%2e%2e/bob/",
        f"{CALENDAR_ID}?export",
    ],
)
def test_sends_no_request_for_a_collection_id_outside_the_home_set(store, serve_https, collection_id):
    requests = serve_https(lambda request: build_multistatus())

    with pytest.raises(NotFoundError):
        store.fetch_changes(CollectionChangeQuery(collection_id, None))
    assert requests == []
