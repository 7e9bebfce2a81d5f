"""Messages just past each parser limit, ordinary ones of two sizes, and costly ones within the limits."""

from dev.limits.case import Case, GrowthCase
from kithmail.mime import limits, parse_body, parse_headers
from kithmail.mime.addresses import MAX_COMMA_COUNT

HTML = b"Content-Type: text/html\n\n<table><tr><td>"
MULTIPART = b"Content-Type: multipart/mixed; boundary=%d\n\n--%d\n"
ATTACHMENT = b"Content-Type: application/pdf\nContent-Transfer-Encoding: base64\n\n"
PARAGRAPH = b"The boathouse opens early on weekdays, and the crew meets there before\nthe ferry leaves.\n\n"
ROW = b'<tr><td style="padding:8px"><a href="https://example.org/">Oars</a> are in stock again now.</td></tr>'
MEGABYTE = 1_000_000


def parse_message(raw: bytes) -> str:
    parse_headers(raw)
    return parse_body(raw).status


def build_repetitions(unit: bytes, count: int) -> bytes:
    """Each "%d" of `unit` becomes the index of the repetition."""
    if b"%d" not in unit:
        return unit * count
    return b"".join(unit.replace(b"%d", b"%d" % index) for index in range(count))


def repeat_unit(name: str, expected_outcome: str, prefix: bytes, unit: bytes, count: int) -> Case:
    return Case(name, expected_outcome, parse_message, lambda: prefix + build_repetitions(unit, count))


def scale_unit(name: str, usual_size: int, prefix: bytes, unit: bytes, unit_size: int = 1) -> GrowthCase:
    return GrowthCase(
        name, usual_size, parse_message, lambda size: prefix + build_repetitions(unit, size // unit_size)
    )


def fill_message(name: str, prefix: bytes, unit: bytes) -> Case:
    return repeat_unit(f"{name}, 1 MB", "ok", prefix, unit, MEGABYTE // len(unit))


MESSAGE_CASES = [
    repeat_unit("Message size", "too_large", b"\n", b"x", limits.MAX_MESSAGE_BYTES),
    repeat_unit("Message lines", "too_large", b"\n", b"\n", limits.MAX_MESSAGE_LINE_COUNT),
    repeat_unit("Header size", "too_large", b"", b"X: y\n", limits.MAX_HEADER_BYTES // 4),
    repeat_unit("Text length", "too_large", b"\n\n", b"x", limits.MAX_TEXT_LENGTH + 1),
    repeat_unit("Text lines", "too_large", b"\n\n", b"x\n", limits.MAX_LINE_COUNT + 1),
    repeat_unit("MIME depth", "too_complex", b"", MULTIPART, limits.MAX_MIME_DEPTH + 2),
    repeat_unit("Part count", "too_complex", MULTIPART % (0, 0), b"\nx\n--0\n", limits.MAX_PART_COUNT + 1),
    repeat_unit(
        "Quote depth changes", "too_complex", b"\n", b"> a\nb\n", limits.MAX_QUOTE_DEPTH_CHANGE_COUNT
    ),
    repeat_unit("HTML depth", "too_complex", HTML, b"<div>", limits.MAX_HTML_DEPTH),
    repeat_unit("HTML tags", "too_complex", HTML, b"<br>", limits.MAX_HTML_TAG_COUNT),
    Case(
        "Attributes",
        "too_complex",
        parse_message,
        lambda: (
            HTML + b"<p %b>" % b" ".join(b"a%d" % index for index in range(limits.MAX_ATTRIBUTE_COUNT + 1))
        ),
    ),
    repeat_unit(
        "Content outside cells",
        "too_complex",
        HTML + b"<table>",
        b"<br>",
        limits.MAX_MISPLACED_NODE_COUNT + 1,
    ),
    repeat_unit(
        "Repeated markup",
        "too_complex",
        HTML + b"<b id=%b>" % (b"x" * 1000),
        b"<br>",
        limits.MAX_REPEATED_MARKUP_LENGTH // 1000,
    ),
    repeat_unit("Address field past its comma limit", "ok", b"To: ", b"a%d@b.cc,", 2 * MAX_COMMA_COUNT),
    fill_message("Only attributions", b"\n\n", b"On 1 2027 1:11 " * 25 + b"a@b.c:\n"),
    fill_message("Only list items", b"\n\n", b"- a b c d e\n"),
    fill_message("Only links", b"\n\n", b"a@b.cc "),
    fill_message("Only distinct styles", HTML, b'<p style="%bc:%%d">x' % (b"a:b;" * 20)),
    fill_message("Only style rules", HTML + b"x<style>", b"a{b:c}"),
    fill_message("Only self-closing tags", HTML + b"x", b"<div/>"),
]

MESSAGE_GROWTH_CASES = [
    scale_unit("Bytes of plain text", 100_000, b"\n\n", PARAGRAPH, len(PARAGRAPH)),
    scale_unit("Bytes of designed HTML", 100_000, HTML, ROW, len(ROW)),
    scale_unit("Bytes of a received attachment", 2_500_000, ATTACHMENT, b"A" * 76 + b"\n", 57),
    scale_unit("Inline answers", 100, b"\n\n", b"> Question %d?\n\nAnswer %d.\n\n"),
    scale_unit("MIME parts", 50, MULTIPART % (0, 0), ATTACHMENT + b"AAAA\n--0\n"),
    scale_unit("MIME levels", 3, b"", MULTIPART),
    scale_unit("Received recipients", 100, b"To: ", b"Person %d <a%d@example.org>,\n "),
]
