from typing import Any

from flask import Request
from marshmallow import Schema
from webargs.flaskparser import FlaskParser

from kithmail.errors import InvalidRequestError, TooLargeError

MAX_JSON_BYTES = 10 * 1024 * 1024
# Bounds the number of JSON values, each of which is parsed and validated before the token is checked.
MAX_JSON_DELIMITER_COUNT = 50_000


class RequestParser(FlaskParser):
    def load_json(self, req: Request, schema: Schema) -> Any:
        req.max_content_length = MAX_JSON_BYTES
        if sum(map(req.get_data().count, (b",", b"[", b"{"))) > MAX_JSON_DELIMITER_COUNT:
            raise TooLargeError(
                f"The JSON body has more than {MAX_JSON_DELIMITER_COUNT} commas and brackets."
            )
        try:
            return super().load_json(req, schema)
        except (RecursionError, ValueError) as error:
            raise InvalidRequestError(
                "The JSON body is nested too deeply or has too long a number."
            ) from error
