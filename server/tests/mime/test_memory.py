import base64
import tracemalloc

from kithmail.mime import extract_attachment_chunks, parse_body

ATTACHMENT_BYTES = 4 * 1024 * 1024
HEADER = b"Content-Type: application/pdf; name=scan.pdf\nContent-Transfer-Encoding: base64\n\n"
RAW = HEADER + base64.encodebytes(bytes(ATTACHMENT_BYTES))


def trace_peak_memory(function):
    tracemalloc.start()
    try:
        return function(), tracemalloc.get_traced_memory()[1]
    finally:
        tracemalloc.stop()


def test_size_of_an_attachment_is_counted_without_holding_its_content():
    body, peak_bytes = trace_peak_memory(lambda: parse_body(RAW))

    assert body.attachments[0].size == ATTACHMENT_BYTES
    assert peak_bytes < ATTACHMENT_BYTES / 2


def test_attachment_is_streamed_without_holding_its_content():
    byte_count, peak_bytes = trace_peak_memory(lambda: sum(map(len, extract_attachment_chunks(RAW, "1"))))

    assert byte_count == ATTACHMENT_BYTES
    assert peak_bytes < ATTACHMENT_BYTES / 2
