"""Parses, sanitizes and builds Internet messages."""

from kithmail.mime.addresses import encode_email_address, list_recipients
from kithmail.mime.attachments import extract_attachment, extract_attachment_chunks
from kithmail.mime.body import build_placeholder_body, parse_body
from kithmail.mime.building import build_message, write_message
from kithmail.mime.content import is_content_required
from kithmail.mime.headers import SUMMARY_HEADER_FIELDS, parse_header_blocks, parse_headers
from kithmail.mime.limits import MAX_MESSAGE_BYTES

__all__ = [
    "MAX_MESSAGE_BYTES",
    "SUMMARY_HEADER_FIELDS",
    "build_message",
    "build_placeholder_body",
    "encode_email_address",
    "extract_attachment",
    "extract_attachment_chunks",
    "is_content_required",
    "list_recipients",
    "parse_body",
    "parse_header_blocks",
    "parse_headers",
    "write_message",
]
