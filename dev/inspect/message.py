"""Prints what the production parser makes of each message file, as one JSON object per line."""

import json
import sys
from dataclasses import asdict
from html import escape
from pathlib import Path
from typing import Any

from kithmail.mime import MAX_MESSAGE_BYTES, parse_body, parse_headers
from kithmail.records.bodies import Block, MessageBody, TextSpan

CONTENT_TYPES_BY_SUFFIX = {
    ".txt": b"text/plain; charset=utf-8",
    ".html": b"text/html; charset=utf-8",
    ".tnef": b"application/ms-tnef; name=winmail.dat",
}
ERRORS_BY_STATUS = {
    "unparseable": "The message cannot be parsed.",
    "too_large": "The message exceeds the size limit.",
    "too_complex": "The message exceeds the nesting or part count limit.",
}
TAGS_BY_STYLE = {"bold": "b", "italic": "i", "underline": "u", "strikethrough": "s", "code": "code"}
TAGS_BY_KIND = {"paragraph": "p", "heading": "h2", "list_item": "li", "preformatted": "pre"}


def read_message(path: Path) -> bytes:
    """Return the file as a message, with a header added to a bare body."""
    with path.open("rb") as stream:
        raw = stream.read(MAX_MESSAGE_BYTES + 1)
    content_type = CONTENT_TYPES_BY_SUFFIX.get(path.suffix)
    is_bare_body = content_type and parse_headers(raw).message_id is None
    return b"Content-Type: %s\r\n\r\n%s" % (content_type, raw) if is_bare_body else raw


def inspect_message(file: str) -> dict[str, Any]:
    try:
        raw = read_message(Path(file))
    except OSError as error:
        return {"file": file, "error": error.strerror}
    headers, body = parse_headers(raw), parse_body(raw)
    if body.status in ERRORS_BY_STATUS:
        return {"file": file, "error": ERRORS_BY_STATUS[body.status]}
    return {
        "file": file,
        "status": body.status,
        "subject": headers.subject,
        "from": headers.sender and asdict(headers.sender),
        "date": headers.date and headers.date.isoformat().replace("+00:00", "Z"),
        "visibleText": body.visible_text,
        "quotedText": body.quoted_text,
        "html": body.html or "".join(render_block(block, body) for block in body.blocks),
        "hasRemoteImages": bool(body.remote_image_urls),
        "attachments": [
            {"filename": attachment.filename, "mime": attachment.mime, "size": attachment.size}
            for attachment in body.attachments
        ],
    }


def render_block(block: Block, body: MessageBody) -> str:
    """Return the markup that corresponds to the app's native rendering of `block`."""
    if block.image and block.image.remote_url:
        markup = f'<img src="kithmail-remote:{body.remote_image_urls.index(block.image.remote_url)}">'
    elif block.image:
        markup = f'<img src="kithmail-part:{block.image.part_id}">'
    elif block.kind == "rule":
        markup = "<hr>"
    else:
        tag = TAGS_BY_KIND[block.kind]
        markup = f"<{tag}>{''.join(map(render_span, block.spans))}</{tag}>"
    return "<blockquote>" * block.quote_depth + markup + "</blockquote>" * block.quote_depth


def render_span(span: TextSpan) -> str:
    markup = escape(span.text).replace("\n", "<br>")
    for style in span.styles:
        markup = f"<{TAGS_BY_STYLE[style]}>{markup}</{TAGS_BY_STYLE[style]}>"
    return f'<a href="{escape(span.href)}">{markup}</a>' if span.href else markup


if __name__ == "__main__":
    if len(sys.argv) < 2:
        sys.exit("usage: inspect message FILE...")
    for argument in sys.argv[1:]:
        print(json.dumps(inspect_message(argument), ensure_ascii=False))
