"""Constrained field types that several records use."""

from typing import Annotated, Any

from marshmallow import fields, validate

MAX_UID = 2**32 - 1

# A control character could end a protocol command or a header line. "$" would accept a final line feed.
SINGLE_LINE = validate.Regexp(r"^[^\x00-\x1f\x7f]*$(?!\n)", error="Must not contain control characters.")


class UidField(fields.Integer):
    def __init__(self, **options: Any) -> None:
        super().__init__(validate=validate.Range(1, MAX_UID), **options)


class LineField(fields.String):
    def __init__(self, **options: Any) -> None:
        super().__init__(validate=[validate.Length(1, 1000), SINGLE_LINE], **options)


Uid = Annotated[int, UidField]
Line = Annotated[str, LineField]
