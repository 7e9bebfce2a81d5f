from kithmail.api.blueprint import ApiBlueprint
from kithmail.api.schemas import derive_list_schema, derive_schema
from kithmail.authentication import open_collection_store
from kithmail.records.collections import (
    Collection,
    CollectionChangeQuery,
    CollectionChanges,
    CollectionCreation,
    CollectionObject,
    CollectionReference,
    CollectionUpdate,
    ObjectDeletion,
    ObjectQuery,
    ObjectVersion,
    ObjectWrite,
)

blueprint = ApiBlueprint("collections", __name__, url_prefix="/collections")


@blueprint.get("")
@blueprint.response(200, derive_list_schema(Collection))
def list_collections() -> list[Collection]:
    """List the calendars, task lists and address books."""
    return open_collection_store().list_collections()


@blueprint.post("/create")
@blueprint.arguments(derive_schema(CollectionCreation))
@blueprint.response(200, derive_schema(CollectionReference))
def create_collection(creation: CollectionCreation) -> CollectionReference:
    """Create a calendar or task list."""
    return open_collection_store().create_collection(creation)


@blueprint.post("/update")
@blueprint.arguments(derive_schema(CollectionUpdate))
@blueprint.response(204)
def update_collection(update: CollectionUpdate) -> None:
    """Change the name or color of a collection."""
    open_collection_store().update_collection(update)


@blueprint.post("/remove")
@blueprint.arguments(derive_schema(CollectionReference))
@blueprint.response(204)
def delete_collection(reference: CollectionReference) -> None:
    """Delete a calendar or task list with its objects."""
    open_collection_store().delete_collection(reference)


@blueprint.post("/changes")
@blueprint.arguments(derive_schema(CollectionChangeQuery))
@blueprint.response(200, derive_schema(CollectionChanges))
def sync_collection(query: CollectionChangeQuery) -> CollectionChanges:
    """List the objects that changed since a sync token."""
    return open_collection_store().fetch_changes(query)


@blueprint.post("/objects")
@blueprint.arguments(derive_schema(ObjectQuery))
@blueprint.response(200, derive_list_schema(CollectionObject))
def fetch_objects(query: ObjectQuery) -> list[CollectionObject]:
    """Fetch the iCalendar or vCard text of objects."""
    return open_collection_store().fetch_objects(query)


@blueprint.post("/write")
@blueprint.arguments(derive_schema(ObjectWrite))
@blueprint.response(200, derive_schema(ObjectVersion))
def put_object(write: ObjectWrite) -> ObjectVersion:
    """Create an object, or replace the version that has the given ETag."""
    return open_collection_store().put_object(write)


@blueprint.post("/delete")
@blueprint.arguments(derive_schema(ObjectDeletion))
@blueprint.response(204)
def delete_object(deletion: ObjectDeletion) -> None:
    """Delete the version of an object that has the given ETag."""
    open_collection_store().delete_object(deletion)
