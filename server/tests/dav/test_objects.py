import pytest
from werkzeug import Response

from kithmail.errors import InvalidRequestError, OperationRefusedError
from kithmail.records.collections import ObjectDeletion, ObjectQuery, ObjectWrite
from tests.contract.collections.factories import build_text
from tests.dav.accounts import CALENDAR_ID, USERNAME
from tests.dav.responses import build_multistatus, build_resource, override_method

TEXT = build_text("event")
CREATION = ObjectWrite(CALENDAR_ID, "first.ics", None, TEXT)
QUERY = ObjectQuery(CALENDAR_ID, ["missing.ics", "first.ics"])


def build_multiget_response(text):
    return build_multistatus(
        build_resource("first.ics", f"<getetag>1</getetag><C:calendar-data>{text}</C:calendar-data>")
    )


def test_uploads_the_exact_text(store, serve_dav):
    requests = serve_dav()
    text = build_text("event", title="Grüße").replace("\r\n", "\n")

    store.put_object(ObjectWrite(CALENDAR_ID, "first.ics", None, text))

    assert requests[0].data == text.encode()


@pytest.mark.parametrize("line_ending", ["\r\n", "&#13;\n"])
def test_returns_crlf_however_the_xml_encodes_it(store, serve_https, line_ending):
    text = build_text("event", title="Folded\n  line")
    serve_https(lambda request: build_multiget_response(text.replace("\r\n", line_ending)))

    assert store.fetch_objects(QUERY)[0].text == text


def test_fetches_objects_individually_when_one_corrupts_the_multiget(store, serve_dav, dav_server):
    serve_dav(override_method("REPORT", build_multiget_response("\x0b")))
    dav_server.put_object(USERNAME, "calendar", "first.ics", TEXT)

    assert [stored.text for stored in store.fetch_objects(QUERY)] == [TEXT]


@pytest.mark.parametrize("headers", [{}, {"ETag": 'W/"compressed"'}])
def test_fetches_the_etag_when_a_write_returns_no_strong_one(store, serve_https, headers):
    properties = build_multistatus(build_resource("first.ics", '<getetag>"stored"</getetag>'))
    serve_https(
        lambda request: Response(status=201, headers=headers) if request.method == "PUT" else properties
    )

    assert store.put_object(CREATION).etag == '"stored"'


def test_a_forbidden_write_is_not_a_wrong_password(store, serve_https):
    serve_https(lambda request: Response(status=403))

    with pytest.raises(OperationRefusedError):
        store.put_object(CREATION)


def test_status_412_for_a_missing_object_completes_its_deletion(store, serve_dav):
    requests = serve_dav(override_method("DELETE", Response(status=412)))

    store.delete_object(ObjectDeletion(CALENDAR_ID, "missing.ics", '"1"'))

    assert [request.method for request in requests] == ["DELETE", "PROPFIND"]


@pytest.mark.parametrize("name", [".", "..", "../contacts", "..\\contacts"])
def test_rejects_an_object_name_that_leaves_the_collection(store, name):
    with pytest.raises(InvalidRequestError):
        store.delete_object(ObjectDeletion(CALENDAR_ID, name, '"1"'))


def test_an_object_name_that_is_a_url_stays_within_the_collection(store, serve_https):
    requests = serve_https(lambda request: Response(status=204))

    store.delete_object(ObjectDeletion(CALENDAR_ID, "https://home.example/a", '"1"'))

    assert [(request.host, request.environ["RAW_URI"]) for request in requests] == [
        ("test.example", f"{CALENDAR_ID}https%3A%2F%2Fhome.example%2Fa")
    ]
