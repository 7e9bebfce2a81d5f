"""Messages just past each parser limit, ordinary ones of two sizes, and costly ones within the limits."""

from dev.limits.case import Case
from kithmail.mime import limits, parse_body, parse_headers

HTML = b"Content-Type: text/html\n\n<table><tr><td>"
MULTIPART = b"Content-Type: multipart/mixed; boundary=%d\n\n--%d\n"
PARAGRAPH = b"The boathouse opens early on weekdays, and the crew meets there before\nthe ferry leaves.\n\n"
ROW = b'<tr><td style="padding:8px"><a href="https://example.org/">Oars</a> are in stock again now.</td></tr>'
MEGABYTE = 1_000_000


def parse_message(raw: bytes) -> str:
    parse_headers(raw)
    return parse_body(raw).status


def repeat_unit(name: str, expected_outcome: str, prefix: bytes, unit: bytes, count: int) -> Case:
    """Each "%d" of `unit` becomes the index of the repetition."""

    def build_message() -> bytes:
        if b"%d" not in unit:
            return prefix + unit * count
        return prefix + b"".join(unit.replace(b"%d", b"%d" % index) for index in range(count))

    return Case(name, expected_outcome, parse_message, build_message)


def fill_message(name: str, prefix: bytes, unit: bytes, byte_count: int = MEGABYTE) -> Case:
    return repeat_unit(f"{name}, {byte_count // 1000} kB", "ok", prefix, unit, byte_count // len(unit))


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
    fill_message("Plain text", b"\n\n", PARAGRAPH, MEGABYTE // 10),
    fill_message("Plain text", b"\n\n", PARAGRAPH),
    fill_message("Designed HTML", HTML, ROW, MEGABYTE // 10),
    fill_message("Designed HTML", HTML, ROW),
    fill_message("Only attributions", b"\n\n", b"On 1 2027 1:11 " * 25 + b"a@b.c:\n"),
    fill_message("Only list items", b"\n\n", b"- a b c d e\n"),
    fill_message("Only links", b"\n\n", b"a@b.cc "),
    fill_message("Only distinct styles", HTML, b'<p style="%bc:%%d">x' % (b"a:b;" * 20)),
    fill_message("Only style rules", HTML + b"x<style>", b"a{b:c}"),
    fill_message("Only self-closing tags", HTML + b"x", b"<div/>"),
]
