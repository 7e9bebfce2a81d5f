"""Builds raw messages for the MIME tests."""

import base64
import struct
import tracemalloc

import compressed_rtf
from asn1crypto.cms import ContentInfo

from kithmail.mime import parse_body
from kithmail.records.outgoing import OutgoingAddress, OutgoingMessage


def build_part(content, content_type="text/plain; charset=utf-8", *fields):
    header = "\r\n".join([f"Content-Type: {content_type}", *fields]).encode()
    return header + b"\r\n\r\n" + (content.encode() if isinstance(content, str) else content)


def build_file_part(content, content_type, *fields):
    return build_part(base64.encodebytes(content), content_type, "Content-Transfer-Encoding: base64", *fields)


def build_multipart(subtype, *parts):
    boundary = b"boundary-%d-" % sum(map(len, parts))
    content = b"".join(b"--%s\r\n%s\r\n" % (boundary, part) for part in parts) + b"--%s--\r\n" % boundary
    return build_part(content, f'multipart/{subtype}; boundary="{boundary.decode()}"')


def pack_tnef(level, attributes):
    """MS-OXTNEF section 2.1.3. `level` is 1 for attributes of the message and 2 for those of a file."""
    return struct.pack("<IH", 0x223E9F78, 1) + b"".join(
        struct.pack("<BII", level, name, len(value)) + value + struct.pack("<H", sum(value) & 0xFFFF)
        for name, value in attributes.items()
    )


def build_tnef(filename, content):
    return pack_tnef(2, {0x00069002: bytes(14), 0x00018010: filename + b"\0", 0x0006800F: content})


def build_rtf_tnef(rtf):
    body = compressed_rtf.compress(rtf)
    properties = struct.pack("<IHHII", 1, 0x0102, 0x1009, 1, len(body)) + body + bytes(-len(body) % 4)
    return pack_tnef(1, {0x00069003: properties})


def build_opaque_signed_part(entity):
    signed_data = {
        "version": "v1",
        "digest_algorithms": [],
        "encap_content_info": {"content_type": "data", "content": entity},
        "signer_infos": [],
    }
    content = ContentInfo({"content_type": "signed_data", "content": signed_data}).dump()
    return build_file_part(content, "application/pkcs7-mime; name=smime.p7m")


def build_outgoing_message(**overrides):
    defaults = {
        "message_id": "new@example.org",
        "sender": OutgoingAddress("Ada Byron", "ada@example.org"),
        "to": [OutgoingAddress("Ivo Marsh", "ivo@example.net")],
        "cc": [],
        "bcc": [],
        "subject": "Plans",
        "html": "<p>Hello</p>",
        "in_reply_to": None,
        "references": [],
        "attachments": [],
    }
    return OutgoingMessage(**defaults | overrides)


def parse_text(text, *fields):
    return parse_body(build_part(text, "text/plain; charset=utf-8", *fields))


def parse_html(html, *fields):
    return parse_body(build_part(html, "text/html; charset=utf-8", *fields))


def parse_designed_html(html):
    return parse_html(f'<table width="600"><tr><td><p>Spring catalog</p>{html}</td></tr></table>')


def measure_peak_memory(function):
    """Return the result of `function` and the most bytes that it had allocated at once."""
    tracemalloc.start()
    try:
        return function(), tracemalloc.get_traced_memory()[1]
    finally:
        tracemalloc.stop()


def get_block_texts(blocks):
    return ["".join(span.text for span in block.spans) for block in blocks]
