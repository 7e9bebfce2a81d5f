import pytest
from werkzeug import Response

from kithmail.errors import OperationRefusedError
from kithmail.records.collections import CollectionCreation, CollectionReference, CollectionUpdate
from tests.dav.accounts import CALENDAR_ID, HOME_PATH
from tests.dav.responses import build_multistatus, build_resource, override_method


def test_the_home_set_cannot_be_deleted(store, serve_dav):
    serve_dav()

    with pytest.raises(OperationRefusedError, match="not a calendar"):
        store.delete_collection(CollectionReference(HOME_PATH))


def test_a_forbidden_property_is_a_refusal(store, serve_dav):
    resource = build_resource(CALENDAR_ID, "<displayname/>").replace("200 OK", "403 Forbidden")
    serve_dav(override_method("PROPPATCH", build_multistatus(resource)))

    with pytest.raises(OperationRefusedError, match="displayname"):
        store.update_collection(CollectionUpdate(CALENDAR_ID, "Other", None))


def test_a_server_without_mkcalendar_refuses_a_creation(store, serve_dav):
    serve_dav(override_method("MKCALENDAR", Response(status=405)))

    with pytest.raises(OperationRefusedError, match="MKCALENDAR"):
        store.create_collection(CollectionCreation("garden", "event", "Garden", "#2FBF8F"))
