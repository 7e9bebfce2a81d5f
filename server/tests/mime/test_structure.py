import random

import pytest

from kithmail.errors import NotFoundError
from kithmail.mime import extract_attachment, is_content_required, parse_body
from kithmail.records.bodies import Attachment, UnsubscribeOptions
from tests.mime.factories import (
    build_file_part,
    build_multipart,
    build_opaque_signed_part,
    build_part,
    build_rtf_tnef,
    build_tnef,
    parse_text,
)

PDF_PART = build_file_part(b"%PDF", "application/pdf", "Content-Disposition: attachment; filename=plan.pdf")
ENCLOSED_MESSAGE = b"From: ivo@example.net\r\nSubject: Plan\r\n" + build_multipart(
    "mixed", build_part("Inner"), PDF_PART
)


@pytest.mark.parametrize(
    ("html", "expected"), [("<p>Rich</p>", "Rich"), ("<html><body> </body></html>", "Plain")]
)
def test_displays_richest_alternative_with_content(html, expected):
    raw = build_multipart("alternative", build_part("Plain"), build_part(html, "text/html"))
    assert parse_body(raw).visible_text == expected


@pytest.mark.parametrize(
    ("label", "codec", "text"),
    [
        ("iso-8859-1", "cp1252", "“Café” €"),
        ("KOI8-R", "koi8-r", "Привет"),
        ("gb2312", "gbk", "你好镕"),
        ("iso-2022-jp", "iso-2022-jp", "こんにちは"),
        ("ks_c_5601-1987", "cp949", "안녕"),
        ("windows-874", "cp874", "สวัสดี"),
        ("unicode-1-1-utf-7", "utf-7", "Grüße"),
        ("us-ascii", "utf-8", "Grüße"),
        ("x-unknown", "utf-8", "Grüße"),
    ],
)
def test_decodes_charset(label, codec, text):
    assert parse_body(build_part(text.encode(codec), f"text/plain; charset={label}")).visible_text == text


def test_uses_charset_that_html_declares():
    html = '<meta charset="windows-1251"><p>Привет</p>'.encode("cp1251")
    assert parse_body(build_part(html, "text/html")).visible_text == "Привет"


def test_only_referenced_image_is_inline():
    images = [build_file_part(b"PNG", "image/png", f"Content-ID: <{name}@x>") for name in ("used", "unused")]
    body = parse_body(
        build_multipart("related", build_part('<img src="cid:used%40x">', "text/html"), *images)
    )
    assert body.blocks[0].image.part_id == "2"
    assert [attachment.is_inline for attachment in body.attachments] == [True, False]


def test_document_referenced_as_image_stays_attachment():
    document = build_file_part(b"%PDF", "application/pdf", "Content-ID: <plan@x>")
    body = parse_body(build_multipart("related", build_part('<img src="cid:plan@x">', "text/html"), document))
    assert not body.attachments[0].is_inline


@pytest.mark.parametrize(
    ("parameter", "expected"),
    [
        ("filename*=windows-1251''%EF%EB%E0%ED.pdf", "план.pdf"),
        ("filename*0*=utf-8''Pl%C3; filename*1*=%A4ne.pdf", "Pläne.pdf"),
        ('filename="=?utf-8?Q?Pl=C3=A4ne.pdf?="', "Pläne.pdf"),
        ('filename="Pläne.pdf"', "Pläne.pdf"),
        ('filename="../../plan.pdf"', "plan.pdf"),
        ('filename="C:\\\\Users\\\\plan.pdf"', "plan.pdf"),
        ('filename=".."', "attachment-1.pdf"),
        ('filename="plan\u202efdp.exe"', "plan_fdp.exe"),
        (f'filename="{"a" * 300}.pdf"', f"{'a' * 200}.pdf"),
    ],
)
def test_decodes_safe_filename(parameter, expected):
    raw = build_file_part(b"%PDF", "application/pdf", f"Content-Disposition: attachment; {parameter}")
    assert parse_body(raw).attachments == [Attachment("1", expected, "application/pdf", 4, is_inline=False)]


def test_displays_enclosed_message_with_its_files():
    raw = build_multipart("mixed", build_part("Outer"), build_part(ENCLOSED_MESSAGE, "message/rfc822"))
    body = parse_body(raw)
    assert body.visible_text == "Outer\n\nFrom: ivo@example.net\nSubject: Plan\n\nInner"
    assert [attachment.part_id for attachment in body.attachments] == ["2.2"]
    assert extract_attachment(raw, "2.2") == b"%PDF"


def test_extracts_attached_message_unchanged():
    attached = build_part(ENCLOSED_MESSAGE, "message/rfc822", "Content-Disposition: attachment")
    raw = build_multipart("mixed", build_part("Outer"), attached)
    assert parse_body(raw).attachments[0].filename == "Plan.eml"
    assert extract_attachment(raw, "2") == ENCLOSED_MESSAGE


def test_displays_each_message_of_digest():
    raw = build_multipart("digest", b"\r\nSubject: A\r\n\r\nFirst", b"\r\nSubject: B\r\n\r\nSecond")
    assert parse_body(raw).visible_text == "Subject: A\n\nFirst\n\nSubject: B\n\nSecond"


def test_bounce_collapses_details_and_returned_message():
    status = build_part("Status: 5.1.1", "message/delivery-status")
    returned = build_part("Subject: Plan\r\n\r\nReturned", "message/rfc822")
    body = parse_body(build_multipart("report", build_part("No such user."), status, returned))
    assert (body.visible_text, body.quoted_text) == (
        "No such user.",
        "Status: 5.1.1\n\nSubject: Plan\n\nReturned",
    )


def test_signature_part_is_not_attachment():
    body = parse_body(
        build_multipart("signed", build_part("Signed"), build_part("x", "application/pgp-signature"))
    )
    assert (body.visible_text, body.attachments) == ("Signed", [])


def test_removes_cleartext_signature_armor():
    text = "-----BEGIN PGP SIGNED MESSAGE-----\nHash: SHA256\n\nSigned\n"
    assert (
        parse_text(f"{text}-----BEGIN PGP SIGNATURE-----\nAA\n-----END PGP SIGNATURE-----").visible_text
        == "Signed"
    )


@pytest.mark.parametrize(
    "raw",
    [
        build_multipart("encrypted", build_part("Version: 1", "application/pgp-encrypted")),
        build_file_part(b"x", "application/pkcs7-mime; smime-type=enveloped-data"),
        build_part("-----BEGIN PGP MESSAGE-----\nAA\n-----END PGP MESSAGE-----\n"),
    ],
    ids=["pgp_mime", "smime", "inline_pgp"],
)
def test_reports_encrypted_mail(raw):
    assert parse_body(raw).status == "encrypted"


def test_unpacks_winmail():
    container = build_file_part(build_tnef(b"plan.pdf", b"%PDF"), "application/ms-tnef")
    raw = build_multipart("mixed", build_part("Hello"), container)
    assert parse_body(raw).attachments == [
        Attachment("2#0", "plan.pdf", "application/pdf", 4, is_inline=False)
    ]
    assert extract_attachment(raw, "2#0") == b"%PDF"


def test_displays_rtf_body_of_winmail():
    container = build_rtf_tnef(rb"{\rtf1\ansi\ansicpg1251 \'c8\'e2\'ee,\par {\b row} \u-10179?\u-8704?}")
    assert parse_body(build_file_part(container, "application/ms-tnef")).visible_text == "Иво,\nrow 😀"


def test_displays_opaque_signed_mail():
    body = parse_body(build_opaque_signed_part(ENCLOSED_MESSAGE))
    assert (body.visible_text, [item.part_id for item in body.attachments]) == ("Inner", ["1#0.2"])


def test_decodes_8_bit_filename_in_declared_charset():
    file_part = PDF_PART.replace(b"plan", "план".encode("cp1251"))
    raw = build_multipart("mixed", build_part("Hello", "text/plain; charset=windows-1251"), file_part)
    assert parse_body(raw).attachments[0].filename == "план.pdf"


def test_lists_corrupt_winmail_as_file():
    raw = build_file_part(b"corrupt", "application/ms-tnef; name=winmail.dat")
    assert [attachment.filename for attachment in parse_body(raw).attachments] == ["winmail.dat"]


def test_returns_calendar_text():
    raw = build_multipart(
        "alternative", build_part("Join us"), build_part("BEGIN:VCALENDAR", "text/calendar")
    )
    body = parse_body(raw)
    assert (body.visible_text, body.calendar_text) == ("Join us", "BEGIN:VCALENDAR")


def test_displays_html_document_without_content_type():
    assert parse_body(b"Subject: Report\r\n\r\n<html><p>Done</p></html>").visible_text == "Done"


@pytest.mark.parametrize("line_end", [b"\n", b"\r\n"])
@pytest.mark.parametrize("size", [57 * 5000, 57 * 5000 + 1])
def test_extracts_large_file(size, line_end):
    content = random.Random(0).randbytes(size)
    raw = build_multipart("mixed", build_file_part(content, "image/png"), PDF_PART)
    assert extract_attachment(line_end.join(raw.splitlines()), "1") == content


def test_extracts_truncated_large_file():
    raw = build_file_part(bytes(57 * 1000), "image/png") + b"A"
    assert extract_attachment(raw, "1").startswith(bytes(57 * 1000))


def test_keeps_base64_lines_of_attached_message():
    enclosed = build_file_part(bytes(57 * 1000), "image/png", "Subject: Grüße").rstrip()
    assert (
        extract_attachment(build_multipart("mixed", build_part(enclosed, "message/rfc822")), "1") == enclosed
    )


def test_displays_multipart_without_its_boundary():
    assert (
        parse_body(build_part("Still here", "multipart/mixed; boundary=absent")).visible_text == "Still here"
    )


def test_skeleton_yields_same_body_as_whole_message():
    empty_part = PDF_PART.partition(b"\r\n\r\n")[0] + b"\r\n\r\n"
    skeleton = build_multipart("mixed", build_part("Hello"), empty_part)
    assert parse_body(skeleton, {"2": 4}) == parse_body(
        build_multipart("mixed", build_part("Hello"), PDF_PART)
    )


@pytest.mark.parametrize(
    ("mime_type", "is_attachment", "expected"),
    [
        ("TEXT/HTML", False, True),
        ("text/plain", True, False),
        ("text/calendar", True, True),
        ("image/png", False, False),
    ],
)
def test_reports_which_content_is_required(mime_type, is_attachment, expected):
    assert is_content_required(mime_type, is_attachment) is expected


@pytest.mark.parametrize("part_id", ["", "0", "3", "2.1", "2#0", "x"])
def test_unknown_part_is_not_found(part_id):
    with pytest.raises(NotFoundError):
        extract_attachment(build_multipart("mixed", build_part("Hello"), PDF_PART), part_id)


@pytest.mark.parametrize(
    ("url", "one_click_url"), [("https://x.example/u", "https://x.example/u"), ("http://x.example/u", None)]
)
def test_one_click_unsubscribe_requires_https(url, one_click_url):
    fields = [
        f"List-Unsubscribe: <mailto:u@x.example>, <{url}>",
        "List-Unsubscribe-Post: List-Unsubscribe=One-Click",
    ]
    assert parse_text("News", *fields).unsubscribe == UnsubscribeOptions(
        one_click_url, "mailto:u@x.example", url
    )
