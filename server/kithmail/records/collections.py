from dataclasses import dataclass, field
from typing import Literal

from marshmallow import validate

from kithmail.records.fields import Line

MAX_OBJECT_PAGE_BYTES = 32 * 1024 * 1024

COLOR_FORMAT = validate.Regexp(r"^#[0-9A-F]{6}$(?!\n)")
KEY_FORMAT = validate.Regexp(r"^[0-9a-z-]{1,64}$(?!\n)")

ObjectKind = Literal["event", "task", "contact"]


@dataclass(frozen=True)
class Collection:
    """A calendar, task list or address book. `id` is opaque."""

    id: str
    name: str
    kinds: list[ObjectKind]
    # "#RRGGBB".
    color: str | None
    is_read_only: bool
    # True when the server sends iTIP messages itself (RFC 6638).
    has_server_scheduling: bool


@dataclass(frozen=True)
class CollectionCreation:
    """The client chooses a random `key`, so that a repeated request creates no second collection."""

    key: str = field(metadata={"validate": KEY_FORMAT})
    kind: Literal["event", "task"]
    name: Line
    color: str = field(metadata={"validate": COLOR_FORMAT})


@dataclass(frozen=True)
class CollectionReference:
    collection_id: Line


@dataclass(frozen=True)
class CollectionUpdate(CollectionReference):
    """None leaves a property unchanged."""

    name: Line | None
    color: str | None = field(metadata={"validate": COLOR_FORMAT})


@dataclass(frozen=True)
class CollectionChangeQuery:
    collection_id: Line
    sync_token: Line | None


@dataclass(frozen=True)
class ObjectVersion:
    """`name` is the object's file name in its collection, such as "1234.ics"."""

    name: str
    etag: str


@dataclass(frozen=True)
class CollectionChanges:
    sync_token: str | None
    # When True, `versions` lists every object, and an object that it omits was deleted.
    is_full_listing: bool
    versions: list[ObjectVersion]
    deleted_names: list[str]


@dataclass(frozen=True)
class ObjectQuery:
    collection_id: Line
    names: list[Line] = field(metadata={"validate": validate.Length(1, 500)})


@dataclass(frozen=True)
class CollectionObject(ObjectVersion):
    # The iCalendar or vCard text, unchanged.
    text: str


@dataclass(frozen=True)
class ObjectWrite:
    """Creates the object when `etag` is None, otherwise replaces the version that has `etag`."""

    collection_id: Line
    name: Line
    etag: Line | None
    text: str = field(metadata={"validate": validate.Length(1, 5_000_000)})


@dataclass(frozen=True)
class ObjectDeletion:
    collection_id: Line
    name: Line
    etag: Line
