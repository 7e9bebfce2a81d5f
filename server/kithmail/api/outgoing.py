"""Routes that take a multipart form: the JSON field `message`, and one `files` part per attachment."""

import io
from dataclasses import dataclass
from typing import IO, TypeVar

from flask import request
from flask_smorest.fields import Upload
from marshmallow import Schema, ValidationError, fields

from kithmail.api.blueprint import ApiBlueprint
from kithmail.api.request_parser import check_json_value_count
from kithmail.api.schemas import derive_schema
from kithmail.authentication import open_mail_store
from kithmail.errors import InvalidRequestError, TooLargeError
from kithmail.records.fields import Line
from kithmail.records.outgoing import (
    MAX_ATTACHMENT_BYTES,
    DraftMessage,
    OutgoingMessage,
    SavedDraft,
    SendResult,
)

Message = TypeVar("Message", bound=OutgoingMessage)

blueprint = ApiBlueprint("outgoing", __name__)


@dataclass(frozen=True)
class SendOptions:
    idempotency_key: Line


class OutgoingFormSchema(Schema):
    message = fields.Nested(derive_schema(OutgoingMessage), required=True)
    files = fields.List(Upload())


class DraftFormSchema(OutgoingFormSchema):
    message = fields.Nested(derive_schema(DraftMessage), required=True)


def describe_form(schema: type[Schema]) -> dict[str, object]:
    return {"required": True, "content": {"multipart/form-data": {"schema": schema}}}


def parse_outgoing_form(message_class: type[Message]) -> tuple[Message, list[IO[bytes]]]:
    document = request.form.get("message", "")
    check_json_value_count(document.encode())
    record_class: type = message_class
    try:
        message: Message = derive_schema(record_class)().loads(document)
    except (RecursionError, ValidationError, ValueError) as error:
        raise InvalidRequestError(f"The form field `message` is invalid: {error}") from error

    contents = [file.stream for file in request.files.getlist("files")]
    if len(contents) != len(message.attachments):
        raise InvalidRequestError(f"Expected {len(message.attachments)} files, received {len(contents)}.")
    total_size = sum(content.seek(0, io.SEEK_END) for content in contents)
    if total_size > MAX_ATTACHMENT_BYTES:
        raise TooLargeError(f"The attachments have {total_size} bytes; the limit is {MAX_ATTACHMENT_BYTES}.")
    for content in contents:
        content.seek(0)
    return message, contents


@blueprint.post("/outbox")
@blueprint.doc(requestBody=describe_form(OutgoingFormSchema))
@blueprint.arguments(derive_schema(SendOptions), location="query")
@blueprint.response(200, derive_schema(SendResult))
def send_message(options: SendOptions) -> SendResult:
    """Submit a message at most once per idempotency key, and save one copy in Sent."""
    return open_mail_store().send_message(options.idempotency_key, *parse_outgoing_form(OutgoingMessage))


@blueprint.post("/drafts")
@blueprint.doc(requestBody=describe_form(DraftFormSchema))
@blueprint.response(200, derive_schema(SavedDraft))
def save_draft() -> SavedDraft:
    """Save a draft in place of its `replacedVersions`. Other versions with its Message-ID remain."""
    return open_mail_store().save_draft(*parse_outgoing_form(DraftMessage))
