import re
from typing import Any

from flask import Request
from marshmallow import Schema
from webargs.flaskparser import FlaskParser

from kithmail.errors import InvalidRequestError, TooLargeError

MAX_JSON_BYTES = 10 * 1024 * 1024
# Bounds the number of JSON values, each of which is parsed and validated before a list's length is checked.
MAX_JSON_VALUE_COUNT = 10_000
JSON_STRING = re.compile(rb'"(?:[^"\\]++|\\.)*+"?')


def check_json_value_count(document: bytes) -> None:
    # A value has at most two strings, itself and its name. A delimiter inside a string is only text.
    structure = JSON_STRING.sub(b"", document, count=2 * MAX_JSON_VALUE_COUNT)
    if sum(map(structure.count, (b",", b"[", b"{"))) > MAX_JSON_VALUE_COUNT:
        raise TooLargeError(f"The JSON document has more than {MAX_JSON_VALUE_COUNT} values.")


class RequestParser(FlaskParser):
    def load_json(self, req: Request, schema: Schema) -> Any:
        req.max_content_length = MAX_JSON_BYTES
        check_json_value_count(req.get_data())
        try:
            return super().load_json(req, schema)
        except (RecursionError, ValueError) as error:
            raise InvalidRequestError(
                "The JSON body is nested too deeply or has too long a number."
            ) from error
