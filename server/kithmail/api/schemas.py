"""Derives the marshmallow schemas, and through them openapi.json, from the record dataclasses."""

import re
from functools import cache
from typing import Any

from marshmallow import Schema, ValidationError, fields, validates_schema
from marshmallow_dataclass import class_schema
from pydantic.alias_generators import to_camel

# JSON can escape these, but UTF-8 cannot encode a surrogate and PostgreSQL cannot store NUL.
INVALID_CHARACTER = re.compile(r"[\x00\ud800-\udfff]")


class CamelCaseSchema(Schema):
    def on_bind_field(self, field_name: str, field_obj: fields.Field[object]) -> None:
        field_obj.data_key = to_camel(field_name)

    @validates_schema
    def validate_strings(self, values: dict[str, Any], **_options: Any) -> None:
        for field_name, value in values.items():
            items = value if isinstance(value, list) else [value]
            if any(isinstance(item, str) and INVALID_CHARACTER.search(item) for item in items):
                raise ValidationError("Must not contain NUL or an unpaired surrogate.", field_name)


@cache
def derive_schema(record_class: type) -> type[Schema]:
    return class_schema(record_class, base_schema=CamelCaseSchema)


def derive_list_schema(record_class: type) -> Schema:
    return derive_schema(record_class)(many=True)
