import base64
import tracemalloc

from kithmail.mime import parse_body

ATTACHMENT_BYTES = 4 * 1024 * 1024


def test_size_of_an_attachment_is_counted_without_holding_its_content():
    header = b"Content-Type: application/pdf; name=scan.pdf\nContent-Transfer-Encoding: base64\n\n"
    raw = header + base64.encodebytes(bytes(ATTACHMENT_BYTES))

    tracemalloc.start()
    try:
        body = parse_body(raw)
        _current_bytes, peak_bytes = tracemalloc.get_traced_memory()
    finally:
        tracemalloc.stop()

    assert body.attachments[0].size == ATTACHMENT_BYTES
    assert peak_bytes < ATTACHMENT_BYTES / 2
