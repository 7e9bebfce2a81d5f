"""Derives the marshmallow schemas, and through them openapi.json, from the record dataclasses."""

from functools import cache

from marshmallow import Schema, fields
from marshmallow_dataclass import class_schema
from pydantic.alias_generators import to_camel


class CamelCaseSchema(Schema):
    def on_bind_field(self, field_name: str, field_obj: fields.Field[object]) -> None:
        field_obj.data_key = to_camel(field_name)


@cache
def derive_schema(record_class: type) -> type[Schema]:
    return class_schema(record_class, base_schema=CamelCaseSchema)


def derive_list_schema(record_class: type) -> Schema:
    return derive_schema(record_class)(many=True)
