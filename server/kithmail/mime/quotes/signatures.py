"""Finds the signature that follows the delimiter of RFC 3676 section 4.3."""

import re

from kithmail.mime.lines import SIGNATURE_DELIMITER, Line

# More text than this below a delimiter is content, as in a digest.
MAX_SIGNATURE_LINE_COUNT = 20
POSTSCRIPT = re.compile(r"\s*P\.? ?(?:P\.? ?)?S\b", re.IGNORECASE)


def annotate_signatures(lines: list[Line]) -> None:
    """Set the region of each signature's lines. A quote, a postscript or a wide gap ends a signature."""
    signatures: list[list[Line]] = []
    is_open = is_in_postscript = False
    blank_line_count = 0
    for line in lines:
        # In HTML, the margins of two adjacent paragraphs are two blank lines.
        blank_line_count = blank_line_count + 1 if line.is_blank and line.spans is None else 0
        if line.quote_depth or line.region in ("attribution", "fenced_code") or blank_line_count >= 2:
            is_open = False
        elif line.text == SIGNATURE_DELIMITER:
            is_open, is_in_postscript = True, False
            signatures.append([])
        elif (is_open or line.region == "signature") and POSTSCRIPT.match(line.text):
            is_open, is_in_postscript = False, True
        if is_open:
            signatures[-1].append(line)
        elif is_in_postscript and line.region == "signature":
            line.region = None

    # An earlier delimiter can be content, such as the removed line "- " in a patch.
    for signature in signatures:
        line_count = sum(line.has_text for line in signature)
        is_patch = signature is not signatures[-1] and any(
            line.text.startswith(("+", "@@")) for line in signature
        )
        if line_count <= MAX_SIGNATURE_LINE_COUNT and not is_patch:
            for line in signature:
                line.region = "signature"
