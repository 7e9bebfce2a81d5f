"""Reads winmail.dat, the container in which Outlook wraps a message's body and files."""

import logging
from dataclasses import dataclass

from striprtf.striprtf import rtf_to_text
from tnefparse import TNEF, TNEFAttachment, properties

from kithmail.mime.decoding import decode_text, remove_unprintable
from kithmail.mime.limits import MAX_PART_COUNT

logger = logging.getLogger(__name__)
# The library logs attribute values, which are message content.
logging.getLogger("tnefparse").setLevel(logging.CRITICAL)

TNEF_TYPES = frozenset({"application/ms-tnef", "application/vnd.ms-tnef"})
# Decompression and conversion run in pure Python, and the RTF can expand eightfold.
MAX_COMPRESSED_RTF_BYTES = 192 * 1024


@dataclass(frozen=True)
class TnefFile:
    filename: str
    content_id: str
    content: bytes


@dataclass(frozen=True)
class TnefContent:
    text: str
    html: str
    files: list[TnefFile]


def parse_tnef(content: bytes) -> TnefContent | None:
    """Return None when `content` is corrupt or holds nothing that can be displayed."""
    try:
        container = TNEF(content, do_checksum=False)
        text = _decode_property(container.body, container.codepage)
        html = _decode_property(container.htmlbody, container.codepage)
        files = [_read_file(attachment) for attachment in container.attachments]
        body_size = len(content) - sum(len(file.content) for file in files)
        if not text and not html and body_size <= MAX_COMPRESSED_RTF_BYTES:
            text = _read_rtf_text(container)
    except Exception as error:  # noqa: BLE001 - tnefparse has no exception type for corrupt input.
        logger.info("TNEF parsing failed with %s.", type(error).__name__)
        return None
    is_displayable = (text or html or files) and len(files) <= MAX_PART_COUNT
    return TnefContent(text, html, files) if is_displayable else None


def _read_rtf_text(container: TNEF) -> str:
    try:
        return remove_unprintable(rtf_to_text((container.rtfbody or b"").decode("latin-1"), errors="replace"))
    except Exception as error:  # noqa: BLE001 - A corrupt body must not hide the files of the container.
        logger.info("RTF conversion failed with %s.", type(error).__name__)
        return ""


def _read_file(attachment: TNEFAttachment) -> TnefFile:
    values = {attribute.name: attribute for attribute in attachment.mapi_attrs}
    content_id = values.get(properties.MAPI_ATTACH_CONTENT_ID)
    return TnefFile(
        filename=_decode_property(attachment.long_filename(), attachment.codepage),
        content_id=_decode_property(content_id and content_id.data, attachment.codepage),
        content=bytes(attachment.data),
    )


def _decode_property(value: str | bytes | None, codepage: str | None) -> str:
    return decode_text(value, codepage) if isinstance(value, bytes) else remove_unprintable(value or "")
