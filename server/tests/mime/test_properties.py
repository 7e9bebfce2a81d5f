"""Properties that hold for generated input. `derandomize` makes every run use the same examples."""

import json
import re
from dataclasses import asdict

from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from lxml import html

from kithmail.mime import build_message, extract_attachment, parse_body, parse_headers
from kithmail.mime.sanitizer import ALLOWED_TAGS
from kithmail.records.outgoing import OutgoingAddress
from tests.mime.factories import (
    build_multipart,
    build_outgoing_message,
    build_part,
    parse_designed_html,
    parse_text,
)

seeded = settings(
    derandomize=True,
    database=None,
    deadline=None,
    max_examples=200,
    suppress_health_check=[HealthCheck.too_slow],
)


def join_fragments(fragments, separator=""):
    return st.lists(st.sampled_from(fragments), max_size=25).map(separator.join)


FIELD_NAMES = [
    "From", "To", "Subject", "Date", "References", "List-Id", "List-Post", "List-Unsubscribe", "Content-Type",
    "Content-Disposition", "Content-Transfer-Encoding", "Content-ID",
]  # fmt: skip
FIELD_FRAGMENTS = [
    *"<>@,;:\"'()\\ \t\x00\x1b\x85\xff*=", "a@b.org", "=?utf-8?q?=0A=00?=", "=?utf-7?q?+2AA-?=", "=?x?b?A?=",
    "mailto:", "%00%0A", "4 Jan 2027 09:00 ", "+9999", "text/html", "multipart/mixed", "; boundary=",
    "; boundary*=", "; charset=", "; name*=", "; name*0=", "; filename*1*=", "base64", "uuencode", "\n ",
]  # fmt: skip
HTML_FRAGMENTS = [
    *"<>\"'(){};\\ ", "<style>", "</style>", "<svg>", "<math>", "<noscript>", "</noscript>", "<textarea>",
    "<script>", "<!--", "-->", "<table>", "<td ", "<img ", "<a ", "<p ", "<li>", "</ol>", "<pre>", "<br>",
    "<blockquote>", "<body ", "src=", "srcset=", "background=", "onload=", 'style="', "p{", "background:",
    "content:", "url(", "\\75rl(", "image-set(", "@import ", "@media ", "/*", "*/", "&#0;", "&#xd800;",
    "http://remote.invalid/x", "kithmail-remote:7", "text", "url", "&#1;", "\\1 ", "\\d800 ",
]  # fmt: skip
QUOTE_LINES = [
    "",
    "> Old text",
    ">> Older text",
    ">",
    "-----",
    "On 4 Jan 2027 at 09:05, Ivo wrote:\n> Old text",
]
CONTENT_TYPES = [
    "text/plain",
    "text/html",
    "text/calendar",
    "image/png",
    "application/ms-tnef",
    "message/rfc822",
]

header_blocks = st.lists(st.tuples(st.sampled_from(FIELD_NAMES), join_fragments(FIELD_FRAGMENTS))).map(
    lambda fields: "".join(f"{name}: {value}\n" for name, value in fields).encode("latin-1")
)
mime_trees = st.recursive(
    st.builds(build_part, st.binary(max_size=40), st.sampled_from(CONTENT_TYPES)),
    lambda children: (
        st.builds(
            lambda subtype, parts: build_multipart(subtype, *parts),
            st.sampled_from(["mixed", "alternative", "related", "digest", "report", "signed"]),
            st.lists(children, min_size=1, max_size=3),
        )
        | st.builds(build_part, children, st.just("message/rfc822"))
    ),
    max_leaves=8,
)


def assert_storable(record):
    """Encoding fails on a lone surrogate."""
    serialized = json.dumps(asdict(record), ensure_ascii=False, default=str).encode()
    assert b"\\u0000" not in serialized.replace(b"\\\\", b"")


@seeded
@given(header_blocks)
def test_header_values_have_no_control_characters(raw):
    serialized = json.dumps(asdict(parse_headers(raw)), ensure_ascii=False, default=str).replace("\\\\", "")
    assert not re.search(r"\\[bfnrtu]|[\x7f-\x9f\ud800-\udfff]", serialized)


@seeded
@given(header_blocks, st.binary(max_size=40))
def test_malformed_header_does_not_prevent_body(header, content):
    body = parse_body(header + b"\n" + content)
    assert body.status == "ok"
    assert_storable(body)


@seeded
@given(mime_trees)
def test_every_listed_attachment_can_be_extracted(raw):
    body = parse_body(raw)
    assert body.status == "ok"
    assert all(len(extract_attachment(raw, item.part_id)) == item.size for item in body.attachments)


@seeded
@given(join_fragments([*QUOTE_LINES, "New text."], "\n"))
def test_new_text_is_never_hidden(text):
    assert parse_text(text).visible_text.count("New text.") == text.count("New text.")


@seeded
@given(join_fragments([*QUOTE_LINES, "New text.", "-- ", "Hi,", "From: a@b.org\nSubject: text"], "\n"))
def test_separation_loses_no_text_and_leaves_no_empty_bubble(text):
    body = parse_text(text)
    assert (body.visible_text + body.quoted_text).count("text") == text.count("text")
    assert body.blocks or "text" not in text


@seeded
@given(join_fragments(HTML_FRAGMENTS))
def test_sanitized_html_has_no_remote_source_or_script(markup):
    body = parse_designed_html(f'<img src="data:image/png;base64,AAAA">{markup}')
    assert_storable(body)
    assert all(
        int(index) < len(body.remote_image_urls) for index in re.findall(r"kithmail-remote:(\d+)", body.html)
    )
    for element in html.fragment_fromstring(body.html, create_parent="div").iter():
        assert element.tag in ALLOWED_TAGS | {"style"}
        assert not {"onload", "srcset"} & set(element.attrib)
        assert "remote.invalid" not in element.get("src", "") + element.get("background", "")
        css = element.text if element.tag == "style" else element.get("style", "")
        assert not re.search(
            r"url\((?!kithmail-)|image-set\(|@import", re.sub(r'"(?:\\.|[^"\\])*"|\\.', "", css)
        )


@seeded
@given(st.text(max_size=300), st.text(max_size=300), st.text(max_size=1500))
def test_typed_text_yields_valid_message_with_fixed_fields(subject, name, text):
    message = build_outgoing_message(
        subject=f"Re: {subject}", to=[OutgoingAddress(name, "ivo@example.net")], html=text
    )
    raw = build_message(message, [], include_bcc=False)
    assert all(re.fullmatch(rb"[\t -~]{0,998}", line) for line in raw.split(b"\r\n"))
    field_names = re.findall(rb"(?m)^([^\s:]+):", raw.partition(b"\r\n\r\n")[0])
    assert field_names == [
        b"Content-Type",
        b"MIME-Version",
        b"Date",
        b"From",
        b"To",
        b"Subject",
        b"Message-ID",
    ]
    assert [address.email for address in parse_headers(raw).to] == ["ivo@example.net"]
