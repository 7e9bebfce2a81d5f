import re

import vobject
from vobject.base import Component, VObjectError

from kithmail.errors import InvalidRequestError, TooLargeError
from kithmail.records.collections import ObjectKind

COMPONENT_NAMES: dict[ObjectKind, str] = {"event": "VEVENT", "task": "VTODO", "contact": "VCARD"}
COMPONENT_DELIMITER = re.compile(r"^(?:BEGIN|END):[\w-]+", re.IGNORECASE | re.MULTILINE)
MAX_COMPONENT_COUNT = 5000
MAX_NAME_LENGTH = 255


def parse_component_tree(text: str) -> Component:
    # vobject refuses properties that iOS, Android and Lotus Notes write, so it receives none of them.
    delimiters = COMPONENT_DELIMITER.findall(text.removeprefix("\ufeff"))
    if len(delimiters) > 2 * MAX_COMPONENT_COUNT:
        raise TooLargeError(f"`text` has more than {MAX_COMPONENT_COUNT} components.")
    try:
        roots = list(vobject.readComponents("\n".join(delimiters), transform=False))
    except (VObjectError, RecursionError) as error:
        raise InvalidRequestError("The BEGIN and END lines of `text` are not properly nested.") from error
    if len(roots) != 1:
        raise InvalidRequestError(f"`text` has {len(roots)} VCALENDAR or VCARD components; expected 1.")
    return roots[0]


def validate_object(name: str, text: str, kind: ObjectKind) -> None:
    """Check the structure of `text`. The app, not the server, interprets its properties."""
    if len(name) > MAX_NAME_LENGTH:
        raise InvalidRequestError(f"`name` has {len(name)} characters; the limit is {MAX_NAME_LENGTH}.")
    root = parse_component_tree(text)
    components = [root] if kind == "contact" else root.components()
    if all(component.name != COMPONENT_NAMES[kind] for component in components):
        raise InvalidRequestError(f"`text` has no {COMPONENT_NAMES[kind]} component.")
