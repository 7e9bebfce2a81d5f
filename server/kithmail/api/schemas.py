"""Derives the marshmallow schemas, and through them openapi.json, from the record dataclasses."""

import re
from dataclasses import dataclass
from functools import cache
from types import GenericAlias
from typing import Any

from flask.json.provider import DefaultJSONProvider
from marshmallow import Schema, ValidationError, fields, validates_schema
from marshmallow_dataclass import class_schema
from pydantic import ConfigDict, TypeAdapter
from pydantic.alias_generators import to_camel

# JSON can escape these, but UTF-8 cannot encode a surrogate and PostgreSQL cannot store NUL.
INVALID_CHARACTER = re.compile(r"[\x00\ud800-\udfff]")


@dataclass(frozen=True)
class EncodedJson:
    text: str


class RecordJsonProvider(DefaultJSONProvider):
    """Lets `jsonify` accept the result of `CamelCaseSchema.dump`."""

    def dumps(self, obj: Any, **options: Any) -> str:
        return obj.text if isinstance(obj, EncodedJson) else super().dumps(obj, **options)


@cache
def derive_list_serializer(record_class: type) -> TypeAdapter[Any]:
    list_type: Any = GenericAlias(list, record_class)
    return TypeAdapter(list_type, config=ConfigDict(alias_generator=to_camel))


def encode_records(records: list[Any]) -> str:
    if not records:
        return "[]"
    return derive_list_serializer(records[0].__class__).dump_json(records, by_alias=True).decode()


class CamelCaseSchema(Schema):
    def dump(self, obj: Any, *, many: bool | None = None) -> EncodedJson:
        """Encode with pydantic, because intermediate dictionaries dominate the cost of a large response."""
        return EncodedJson(encode_records(obj) if many or self.many else encode_records([obj])[1:-1])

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
