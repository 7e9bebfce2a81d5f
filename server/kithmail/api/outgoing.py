"""Routes that take a multipart form: the JSON field `message`, and one `files` part per attachment."""

import io
from dataclasses import dataclass
from typing import IO

from flask import request
from flask_smorest.fields import Upload
from marshmallow import Schema, ValidationError, fields

from kithmail.api.blueprint import ApiBlueprint
from kithmail.api.request_parser import check_json_value_count
from kithmail.api.schemas import derive_schema
from kithmail.authentication import open_mail_store
from kithmail.errors import InvalidRequestError, TooLargeError
from kithmail.records.fields import Line
from kithmail.records.outgoing import MAX_ATTACHMENT_BYTES, OutgoingMessage, SavedDraft, SendResult

blueprint = ApiBlueprint("outgoing", __name__)


@dataclass(frozen=True)
class SendOptions:
    idempotency_key: Line


class OutgoingFormSchema(Schema):
    message = fields.Nested(derive_schema(OutgoingMessage), required=True)
    files = fields.List(Upload())


FORM_BODY = {"required": True, "content": {"multipart/form-data": {"schema": OutgoingFormSchema}}}


def parse_outgoing_form() -> tuple[OutgoingMessage, list[IO[bytes]]]:
    document = request.form.get("message", "")
    check_json_value_count(document.encode())
    try:
        message: OutgoingMessage = derive_schema(OutgoingMessage)().loads(document)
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
@blueprint.doc(requestBody=FORM_BODY)
@blueprint.arguments(derive_schema(SendOptions), location="query")
@blueprint.response(200, derive_schema(SendResult))
def send_message(options: SendOptions) -> SendResult:
    """Submit a message at most once per idempotency key, and save one copy in Sent."""
    return open_mail_store().send_message(options.idempotency_key, *parse_outgoing_form())


@blueprint.post("/drafts")
@blueprint.doc(requestBody=FORM_BODY)
@blueprint.response(200, derive_schema(SavedDraft))
def save_draft() -> SavedDraft:
    """Save a draft in place of any draft with the same Message-ID."""
    return open_mail_store().save_draft(*parse_outgoing_form())
