import vobject
from vobject.base import VObjectError

from kithmail.errors import InvalidRequestError
from kithmail.records.collections import ObjectKind

COMPONENT_NAMES: dict[ObjectKind, str] = {"event": "VEVENT", "task": "VTODO", "contact": "VCARD"}
MAX_NAME_LENGTH = 255


def validate_object(name: str, text: str, kind: ObjectKind) -> None:
    """Check the structure of `text`. The app, not the server, interprets its property values."""
    if len(name) > MAX_NAME_LENGTH:
        raise InvalidRequestError(f"`name` has {len(name)} characters; the limit is {MAX_NAME_LENGTH}.")
    try:
        roots = list(vobject.readComponents(text.removeprefix("\ufeff"), transform=False, allowQP=True))
    except (VObjectError, LookupError, ValueError) as error:
        # vobject does not wrap the errors of a quoted-printable value's charset.
        raise InvalidRequestError(f"`text` is not valid iCalendar or vCard text: {error}") from error
    if len(roots) != 1:
        raise InvalidRequestError(f"`text` has {len(roots)} top-level components; expected 1.")
    components = roots[0].components() if roots[0].name == "VCALENDAR" else roots if kind == "contact" else []
    if all(component.name != COMPONENT_NAMES[kind] for component in components):
        raise InvalidRequestError(f"`text` has no {COMPONENT_NAMES[kind]} component.")
