import email
import email.policy
from datetime import UTC, datetime
from io import BytesIO

import pytest

from kithmail.errors import InvalidRequestError
from kithmail.mime import build_message, extract_attachment, parse_body, parse_headers
from kithmail.records.outgoing import MAX_ATTACHMENT_BYTES, OutgoingAddress, OutgoingAttachment
from tests.mime.factories import build_outgoing_message, measure_peak_memory

SIGNATURE = '<div class="kithmail_signature"><p>Ada Byron</p></div>'
QUOTE = (
    '<div class="kithmail_quote">On 4 Jan 2027 at 09:05, Ivo wrote:'
    '<blockquote type="cite"><p>Which day?</p><p>Ivo</p></blockquote></div>'
)


def build_raw(contents=(), *, include_bcc=False, **overrides):
    files = [BytesIO(content) for content in contents]
    return build_message(build_outgoing_message(**overrides), files, include_bcc=include_bcc)


def build_parsed(*arguments, **overrides):
    """Read the output with the standard library's modern parser, as another client would."""
    return email.message_from_bytes(build_raw(*arguments, **overrides), policy=email.policy.default)


def build_text(html):
    return build_parsed(html=html).get_body(["plain"]).get_content().replace("\r\n", "\n")


def test_text_alternative_has_signature_delimiter_and_quote_markers():
    assert build_text(f"<p>Thursday.</p>{SIGNATURE}{QUOTE}") == (
        "Thursday.\n\n-- \nAda Byron\n\nOn 4 Jan 2027 at 09:05, Ivo wrote:\n> Which day?\n>\n> Ivo\n"
    )


def test_text_alternative_has_list_markers_and_link_targets():
    html = '<ul><li><a href="https://a.example/">Map</a></li><li><a href="https://b.example">b.example</a></li></ul>'
    assert build_text(html) == "- Map <https://a.example/>\n- b.example\n"


def test_own_reply_parses_to_clean_bubble():
    body = parse_body(build_raw(html=f"<p>Thursday.</p>{SIGNATURE}{QUOTE}"))
    assert (body.visible_text, body.html) == ("Thursday.", None)


def test_own_forward_keeps_original_visible():
    forward = '<div class="kithmail_forward">From: ivo@example.net<br>Subject: Day<p>Which day?</p></div>'
    assert "Which day?" in parse_body(build_raw(html=f"<p>For you.</p>{SIGNATURE}{forward}")).visible_text


def test_sanitizes_html():
    message = build_parsed(html='<p onclick="x()">Hi</p><script>x()</script><img src="kithmail-remote:0">')
    assert message.get_body(["html"]).get_content() == "<p>Hi</p><img>"


def test_keeps_long_thread_identifiers_unencoded():
    parent = f"{'a' * 120}@example.net"
    headers = parse_headers(build_raw(in_reply_to=parent, references=["root@example.net", "bad id", parent]))
    assert (headers.in_reply_to, headers.references) == (parent, ["root@example.net", parent])


def test_uses_given_date():
    date = datetime(2027, 1, 4, 9, tzinfo=UTC)
    assert (
        parse_headers(build_message(build_outgoing_message(), [], include_bcc=False, date=date)).date == date
    )


@pytest.mark.parametrize("name", ["Märsh, Ivo", 'Ivo "Oar" Marsh', "Иво <boss@example.org>", "a@b.org, c"])
def test_display_name_stays_one_recipient(name):
    addresses = build_parsed(to=[OutgoingAddress(name, "ivo@example.net")])["To"].addresses
    assert [(address.display_name, address.addr_spec) for address in addresses] == [(name, "ivo@example.net")]


@pytest.mark.parametrize(
    "subject", ["Привет " * 30 + "мир", "=?utf-8?q?x=0ABcc:_spy@example.net?=", "x" * 1500]
)
def test_subject_arrives_as_typed(subject):
    message = build_parsed(subject=subject)
    assert (message["Subject"], message["Bcc"]) == (subject, None)


@pytest.mark.parametrize("include_bcc", [True, False])
def test_writes_bcc_only_on_request(include_bcc):
    raw = build_raw(bcc=[OutgoingAddress("", "hidden@example.net")], include_bcc=include_bcc)
    assert (b"hidden@example.net" in raw) is include_bcc


def test_encodes_international_domain():
    assert build_parsed(to=[OutgoingAddress("", "ivo@straße.example")])["To"] == "ivo@xn--strae-oqa.example"


@pytest.mark.parametrize(
    "address", ["ivo", "ivo@", "@x.org", "a b@x.org", "a@x..org", "a@x.org>,<b@x.org", "é@x.org"]
)
def test_names_invalid_address(address):
    with pytest.raises(InvalidRequestError, match=address):
        build_raw(bcc=[OutgoingAddress("", address)])


@pytest.mark.parametrize("filename", ["plan.pdf", 'a"; b.pdf', "План.pdf", "計画" * 100 + ".pdf"])
def test_attachment_keeps_name_and_bytes(filename):
    content = bytes(range(256)) * 1000
    message = build_parsed([content], attachments=[OutgoingAttachment(filename, "application/pdf")])
    assert [(part.get_filename(), part.get_content()) for part in message.iter_attachments()] == [
        (filename, content)
    ]


def test_calendar_reply_is_alternative_of_body():
    attachment = OutgoingAttachment("reply.ics", "text/calendar; method=REPLY")
    message = build_parsed([b"METHOD:REPLY\r\n"], attachments=[attachment])
    calendar = message.get_payload(2)
    assert message.get_content_type() == "multipart/alternative"
    assert dict(calendar["Content-Type"].params) == {"charset": "utf-8", "method": "REPLY"}
    assert calendar.get_content() == "METHOD:REPLY\r\n"


def test_holds_one_copy_of_large_attachment():
    content = bytes(MAX_ATTACHMENT_BYTES)
    attachments = [OutgoingAttachment("video.mp4", "video/mp4")]
    raw, peak_bytes = measure_peak_memory(lambda: build_raw([content], attachments=attachments))
    assert peak_bytes < 1.3 * len(raw)


@pytest.mark.parametrize("mime", ["message/rfc822", "application/octet-stream"])
def test_attached_message_is_readable_as_message(mime):
    message = build_parsed([b"Subject: Plan\n\nRow.\n"], attachments=[OutgoingAttachment("Plan.eml", mime)])
    [part] = message.iter_attachments()
    assert (part.get_content_type(), part.get_content()["Subject"]) == ("message/rfc822", "Plan")


@pytest.mark.parametrize("text", ["Grüße", "x" * 999, "a\rb"], ids=["8_bit", "long_line", "bare_cr"])
def test_attached_message_that_smtp_cannot_carry_keeps_its_bytes(text):
    content = f"Subject: Plan\r\n\r\n{text}".encode()
    raw = build_raw([content], attachments=[OutgoingAttachment("Plan.eml", "message/rfc822")])
    assert (parse_body(raw).attachments[0].mime, extract_attachment(raw, "2")) == ("message/global", content)


@pytest.mark.parametrize(
    "html",
    [
        '<img src="cid:2">',
        '<table><tr><td background="cid:2" bgcolor="#eee">Map<img src="cid:2"></td></tr></table>',
    ],
)
def test_referenced_image_is_an_inline_part(html):
    raw = build_raw([b"PNG"], html=html, attachments=[OutgoingAttachment("map.png", "image/png", "2")])
    assert [(file.filename, file.is_inline) for file in parse_body(raw).attachments] == [("map.png", True)]


def test_inline_image_is_related_to_the_body_and_a_file_is_not():
    attachments = [
        OutgoingAttachment("plan.pdf", "application/pdf"),
        OutgoingAttachment("map.png", "image/png", "2"),
    ]
    message = build_parsed([b"PDF", b"PNG"], html='<img src="cid:2">', attachments=attachments)
    related, file = message.iter_parts()
    assert [part.get_content_type() for part in (related, *related.iter_parts(), file)] == [
        "multipart/related",
        "multipart/alternative",
        "image/png",
        "application/pdf",
    ]


def test_unreferenced_image_is_an_attachment():
    message = build_parsed([b"PNG"], attachments=[OutgoingAttachment("map.png", "image/png", "2")])
    assert [part.get_content_disposition() for part in message.iter_attachments()] == ["attachment"]
