"""Derives the marshmallow schemas, and through them openapi.json, from the record dataclasses."""

import re
from functools import cache
from types import GenericAlias
from typing import Any

from marshmallow import Schema, ValidationError, fields, validates_schema
from marshmallow_dataclass import class_schema
from pydantic import ConfigDict, TypeAdapter
from pydantic.alias_generators import to_camel

# JSON can escape these, but UTF-8 cannot encode a surrogate and PostgreSQL cannot store NUL.
INVALID_CHARACTER = re.compile(r"[\x00\ud800-\udfff]")


@cache
def derive_list_serializer(record_class: type) -> TypeAdapter[Any]:
    list_type: Any = GenericAlias(list, record_class)
    return TypeAdapter(list_type, config=ConfigDict(alias_generator=to_camel))


class CamelCaseSchema(Schema):
    def dump(self, obj: Any, *, many: bool | None = None) -> Any:
        """Serialize with pydantic, because marshmallow takes most of the time of a page of summaries."""
        if many or self.many:
            return self._dump_records(obj) if obj else []
        return self._dump_records([obj])[0]

    def _dump_records(self, records: list[Any]) -> Any:
        return derive_list_serializer(records[0].__class__).dump_python(records, mode="json", by_alias=True)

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
