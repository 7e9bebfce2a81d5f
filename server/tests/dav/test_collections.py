import pytest
from werkzeug import Response

from kithmail.errors import OperationRefusedError, TooLargeError
from kithmail.gateway.dav.multistatus import MAX_RESOURCE_COUNT
from kithmail.gateway.dav.session import MAX_TAG_COUNT
from kithmail.records.collections import Collection
from tests.dav.accounts import CALENDAR_ID
from tests.dav.responses import build_multistatus, build_resource, override_method


def override_calendar(properties, prolog=""):
    resource = build_resource(CALENDAR_ID, f"<resourcetype><C:calendar/></resourcetype>{properties}")
    return override_method("PROPFIND", build_multistatus(resource, prolog=prolog))


def test_describes_a_calendar(store, serve_dav):
    serve_dav()

    assert store.list_collections() == [
        Collection(
            CALENDAR_ID, "Work & life", ["event"], "#3366CC", is_read_only=False, has_server_scheduling=False
        )
    ]


def test_a_calendar_without_properties_accepts_events_and_tasks(store, serve_dav):
    serve_dav(override_calendar(""))

    [calendar] = store.list_collections()

    assert (calendar.name, calendar.kinds, calendar.is_read_only) == ("calendar", ["event", "task"], False)


def test_a_calendar_without_a_write_privilege_is_read_only(store, serve_dav):
    serve_dav(
        override_calendar(
            "<current-user-privilege-set><privilege><read/></privilege></current-user-privilege-set>"
        )
    )

    assert store.list_collections()[0].is_read_only


def test_detects_server_scheduling(store, serve_dav):
    serve_dav(
        override_method("OPTIONS", Response(headers={"DAV": "1, calendar-access, calendar-auto-schedule"}))
    )

    assert store.list_collections()[0].has_server_scheduling


def test_refuses_a_response_that_declares_entities(store, serve_dav):
    serve_dav(
        override_calendar("<displayname>&name;</displayname>", '<!DOCTYPE multistatus [<!ENTITY name "x">]>')
    )

    with pytest.raises(OperationRefusedError, match="DTD"):
        store.list_collections()


@pytest.mark.parametrize(("element", "limit"), [("<a/>", MAX_TAG_COUNT), ("<response/>", MAX_RESOURCE_COUNT)])
def test_refuses_a_response_with_too_many_elements(store, serve_https, element, limit):
    serve_https(lambda request: build_multistatus(element * (limit + 1)))

    with pytest.raises(TooLargeError):
        store.list_collections()
