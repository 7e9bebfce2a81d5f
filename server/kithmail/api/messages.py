from collections.abc import Iterator

from flask import Response, stream_with_context

from kithmail.api.blueprint import ApiBlueprint
from kithmail.api.schemas import derive_list_schema, derive_schema
from kithmail.authentication import open_mail_store
from kithmail.records.bodies import AttachmentReference, BodyQuery, FetchedBody, MessageReference
from kithmail.records.changes import ChangeQuery, MailboxChanges
from kithmail.records.operations import (
    FlagResult,
    FlagUpdate,
    MessageSelection,
    MoveRequest,
    MoveResult,
    SearchQuery,
)
from kithmail.records.summaries import MessageSummary, SummaryPage, SummaryQuery

BINARY_TYPE = "application/octet-stream"
BINARY_SCHEMA = {"type": "string", "format": "binary"}

blueprint = ApiBlueprint("messages", __name__, url_prefix="/messages")


def build_download_response(chunks: Iterator[bytes]) -> Response:
    # A browser must never render the sender's content in the server's origin.
    headers = {"Content-Disposition": "attachment", "X-Content-Type-Options": "nosniff"}
    return Response(stream_with_context(chunks), mimetype=BINARY_TYPE, headers=headers)


@blueprint.post("/summaries")
@blueprint.arguments(derive_schema(SummaryQuery))
@blueprint.response(200, derive_schema(SummaryPage))
def fetch_summaries(query: SummaryQuery) -> SummaryPage:
    """Fetch the headers and flags of a UID range, newest first."""
    return open_mail_store().fetch_summaries(query)


@blueprint.post("/changes")
@blueprint.arguments(derive_schema(ChangeQuery))
@blueprint.response(200, derive_schema(MailboxChanges))
def fetch_changes(query: ChangeQuery) -> MailboxChanges:
    """Fetch the existing UIDs and the changed flags of a mailbox."""
    return open_mail_store().fetch_changes(query)


@blueprint.post("/bodies")
@blueprint.arguments(derive_schema(BodyQuery))
@blueprint.response(200, derive_list_schema(FetchedBody))
def fetch_bodies(query: BodyQuery) -> list[FetchedBody]:
    """Fetch parsed and sanitized message bodies."""
    return open_mail_store().fetch_bodies(query)


@blueprint.get("/attachment")
@blueprint.arguments(derive_schema(AttachmentReference), location="query")
@blueprint.response(200, BINARY_SCHEMA, content_type=BINARY_TYPE)
def download_attachment(reference: AttachmentReference) -> Response:
    """Download the decoded content of an attachment."""
    return build_download_response(open_mail_store().stream_attachment(reference))


@blueprint.get("/source")
@blueprint.arguments(derive_schema(MessageReference), location="query")
@blueprint.response(200, BINARY_SCHEMA, content_type=BINARY_TYPE)
def download_source(reference: MessageReference) -> Response:
    """Download the raw message."""
    return build_download_response(open_mail_store().stream_source(reference))


@blueprint.post("/search")
@blueprint.arguments(derive_schema(SearchQuery))
@blueprint.response(200, derive_list_schema(MessageSummary))
def search_messages(query: SearchQuery) -> list[MessageSummary]:
    """Search the headers and bodies of a mailbox."""
    return open_mail_store().search_messages(query)


@blueprint.post("/flags")
@blueprint.arguments(derive_schema(FlagUpdate))
@blueprint.response(200, derive_schema(FlagResult))
def set_flags(update: FlagUpdate) -> FlagResult:
    """Set or clear a flag."""
    return open_mail_store().set_flags(update)


@blueprint.post("/move")
@blueprint.arguments(derive_schema(MoveRequest))
@blueprint.response(200, derive_schema(MoveResult))
def move_messages(request: MoveRequest) -> MoveResult:
    """Move messages to another mailbox."""
    return open_mail_store().move_messages(request)


@blueprint.post("/expunge")
@blueprint.arguments(derive_schema(MessageSelection))
@blueprint.response(204)
def expunge_messages(selection: MessageSelection) -> None:
    """Delete messages permanently."""
    open_mail_store().expunge_messages(selection)
