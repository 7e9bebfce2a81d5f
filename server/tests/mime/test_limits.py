import pytest

from kithmail.mime import addresses, limits, parse_body, parse_headers
from tests.mime.factories import (
    build_file_part,
    build_multipart,
    build_part,
    measure_peak_memory,
    parse_designed_html,
    parse_html,
    parse_text,
)


def build_nested_multipart(depth):
    raw = build_part("Innermost")
    for _ in range(depth):
        raw = build_multipart("mixed", raw)
    return raw


def test_refuses_oversized_message():
    assert parse_body(build_part(bytes(limits.MAX_MESSAGE_BYTES), "image/png")).status == "too_large"


def test_large_attachment_needs_less_than_two_copies_of_message():
    raw = build_multipart("mixed", build_file_part(bytes(5_000_000), "video/mp4"))
    body, peak_bytes = measure_peak_memory(lambda: parse_body(raw))
    assert body.attachments[0].size == 5_000_000
    assert peak_bytes < 2 * len(raw)


def test_refuses_oversized_header():
    assert parse_body(b"X: y\n" * limits.MAX_HEADER_BYTES + b"\nText").status == "too_large"


def test_refuses_too_many_lines():
    assert parse_text("x\n" * (limits.MAX_LINE_COUNT + 1)).status == "too_large"


def test_oversized_text_keeps_attachments_available():
    raw = build_multipart(
        "mixed", build_part("x" * (limits.MAX_TEXT_LENGTH + 1)), build_file_part(b"x", "image/png")
    )
    body = parse_body(raw)
    assert (body.status, len(body.attachments)) == ("too_large", 1)


@pytest.mark.parametrize(("excess", "expected"), [(0, "ok"), (1, "too_complex")])
def test_limits_mime_depth(excess, expected):
    assert parse_body(build_nested_multipart(limits.MAX_MIME_DEPTH + excess)).status == expected


def test_limits_depth_of_enclosed_messages():
    raw = b"Content-Type: message/rfc822\n\n" * (limits.MAX_MIME_DEPTH + 1) + b"\nText"
    assert parse_body(raw).status == "too_complex"


@pytest.mark.parametrize(("excess", "expected"), [(0, "ok"), (1, "too_complex")])
def test_limits_part_count(excess, expected):
    parts = [build_part("Text")] * (limits.MAX_PART_COUNT + excess)
    assert parse_body(build_multipart("mixed", *parts)).status == expected


def test_keeps_innermost_text_of_long_thread():
    body = parse_html("Answer" + '<div><blockquote type="cite">' * 300 + "First message")
    assert "First message" in body.quoted_text


@pytest.mark.parametrize(
    "html",
    [
        "<div>" * (limits.MAX_HTML_DEPTH + 1),
        "<br>" * (limits.MAX_HTML_TAG_COUNT + 1),
        "<p " + " ".join(f"a{index}=1" for index in range(limits.MAX_ATTRIBUTE_COUNT + 1)) + ">",
        "<p>" + "".join(f"<b id={index}>" for index in range(500)) + "</p>" + "<p>x</p>" * 5000,
        "<table>" + "<br>" * (limits.MAX_MISPLACED_NODE_COUNT + 1),
    ],
    ids=["depth", "tag_count", "attribute_count", "unclosed_formatting", "content_outside_cells"],
)
def test_refuses_complex_html(html):
    assert parse_html(html).status == "too_complex"


def test_refuses_too_many_changes_of_quote_depth():
    assert parse_text("> a\nb\n" * limits.MAX_QUOTE_DEPTH_CHANGE_COUNT).status == "too_complex"


def test_self_closing_tags_do_not_evade_depth_limit():
    assert "<div><div>" not in parse_designed_html("<div/>" * 3 * limits.MAX_HTML_DEPTH).html


def test_drops_styles_beyond_css_limit():
    markup = "".join(f'<p style="font-family:{"a" * 10_000}{index}">Text</p>' for index in range(20))
    assert parse_designed_html(markup).html.count("<p>Text</p>") == 20 - limits.MAX_CSS_LENGTH // 10_000


def test_parts_share_css_limit():
    html = f'<table><tr><td style="font-family:{"a" * (limits.MAX_CSS_LENGTH // 2)}">Text'
    assert (
        "font-family" not in parse_body(build_multipart("mixed", *[build_part(html, "text/html")] * 2)).html
    )


def test_limits_addresses_of_field():
    field = ",".join(f"{index}@x.org" for index in range(addresses.MAX_COMMA_COUNT + 1))
    assert len(parse_headers(f"To: {field}\r\n\r\n".encode()).to) == addresses.MAX_COMMA_COUNT
