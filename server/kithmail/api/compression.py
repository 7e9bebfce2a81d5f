"""Compresses large JSON responses. A page of summaries shrinks to about an eighth."""

import gzip

from flask import Response, request

# A smaller body fits in one TCP segment.
MIN_COMPRESSED_BYTES = 1400
# Higher levels take several times the CPU time for a few percent.
COMPRESSION_LEVEL = 1


def compress_response(response: Response) -> Response:
    if not response.is_json or (response.content_length or 0) < MIN_COMPRESSED_BYTES:
        return response
    response.vary.add("Accept-Encoding")
    if request.accept_encodings["gzip"]:
        response.set_data(gzip.compress(response.get_data(), COMPRESSION_LEVEL))
        response.content_encoding = "gzip"
    return response
