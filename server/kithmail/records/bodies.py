from dataclasses import dataclass, field
from typing import Literal

from marshmallow import validate

from kithmail.records.fields import Line, Uid
from kithmail.records.mailboxes import MailboxReference

# A response ends with the body that reaches this size.
MAX_BODY_PAGE_BYTES = 8 * 1024 * 1024

# Any value but "ok" names the reason why the body has no content.
BodyStatus = Literal["ok", "encrypted", "unparseable", "too_large", "too_complex"]


TextStyle = Literal["bold", "italic", "underline", "strikethrough", "code"]


BlockKind = Literal["paragraph", "heading", "list_item", "preformatted", "image", "rule"]


@dataclass(frozen=True)
class TextSpan:
    text: str
    styles: list[TextStyle]
    # An http, https, mailto or tel URL.
    href: str | None


@dataclass(frozen=True)
class BlockImage:
    """Exactly one of `remote_url` and `part_id` is set. `part_id` names an inline attachment."""

    remote_url: str | None
    part_id: str | None
    alt_text: str
    width: int | None
    height: int | None


@dataclass(frozen=True)
class Block:
    """One unit of the flat content model that the app renders as native text."""

    kind: BlockKind
    spans: list[TextSpan]
    quote_depth: int
    list_depth: int
    list_marker: str | None
    image: BlockImage | None


@dataclass(frozen=True)
class Attachment:
    part_id: str
    filename: str
    mime: str
    size: int
    # True when the body displays the part as an image.
    is_inline: bool


@dataclass(frozen=True)
class UnsubscribeOptions:
    # The RFC 8058 URL that accepts a POST request.
    one_click_url: str | None
    mailto_url: str | None
    web_url: str | None


@dataclass(frozen=True)
class MessageBody:
    status: BodyStatus
    snippet: str
    visible_text: str
    quoted_text: str
    # The content of personal mail. Both lists are empty for designed mail.
    blocks: list[Block]
    quoted_blocks: list[Block]
    # The sanitized markup of designed mail, otherwise None. In it, "kithmail-remote:N" stands for
    # `remote_image_urls[N]`, and "kithmail-part:PART_ID" for an inline attachment.
    html: str | None
    remote_image_urls: list[str]
    attachments: list[Attachment]
    unsubscribe: UnsubscribeOptions | None
    # The text of the first text/calendar part.
    calendar_text: str | None


@dataclass(frozen=True)
class FetchedBody:
    uid: int
    body: MessageBody


@dataclass(frozen=True)
class BodyQuery(MailboxReference):
    uids: list[Uid] = field(metadata={"validate": validate.Length(1, 200)})


@dataclass(frozen=True)
class MessageReference(MailboxReference):
    uid: Uid


@dataclass(frozen=True)
class AttachmentReference(MessageReference):
    part_id: Line
