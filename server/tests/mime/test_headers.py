from datetime import UTC, datetime

import pytest

from kithmail.mime import parse_header_blocks, parse_headers
from kithmail.records.summaries import Address
from tests.mime.factories import build_multipart, build_part


def parse_fields(*fields):
    return parse_headers("\r\n".join(fields).encode() + b"\r\n\r\n")


@pytest.mark.parametrize(
    ("value", "expected_name"),
    [
        ("Ivo@Example.NET", ""),
        ('"Marsh, Ivo" <ivo@example.net>', "Marsh, Ivo"),
        ("Marsh, Ivo <ivo@example.net>", "Marsh, Ivo"),
        ("ivo@example.net (Ivo Marsh)", "Ivo Marsh"),
        ("Ivo Marsh ivo@example.net", "Ivo Marsh"),
        ("\"'Ivo Marsh'\" <ivo@example.net>", "Ivo Marsh"),
        ("Иво Марш <ivo@example.net>", "Иво Марш"),
        ("=?koi8-r?B?6dfP?= <ivo@example.net>", "Иво"),
        ("=?utf-8?Q?M=C3=A4rsh,_Ivo?= <ivo@example.net>", "Märsh, Ivo"),
        ("=?utf-8?Q?Ivo=0AMarsh=00?= <ivo@example.net>", "Ivo Marsh"),
        ("=?utf-8?Q?=3Cboss=40example.org=3E?= <ivo@example.net>", "<boss@example.org>"),
        ("=?utf-8?Q?Shop:_news_[EU]?= <ivo@example.net>", "Shop: news [EU]"),
        ("boss@example.org <ivo@example.net>", "boss@example.org"),
    ],
)
def test_parses_sender(value, expected_name):
    assert parse_fields(f"From: {value}").sender == Address(expected_name, "ivo@example.net")


@pytest.mark.parametrize(
    "value",
    [
        "Team: a@example.org, b@example.org;",
        "a@example.org; b@example.org",
        "a@example.org,, broken@, b@example.org, A@example.org",
        "a@example.org,\r\n\tb@example.org",
        "a@example.org\r\nTo: b@example.org",
    ],
)
def test_parses_recipient_list(value):
    assert [address.email for address in parse_fields(f"To: {value}").to] == [
        "a@example.org",
        "b@example.org",
    ]


@pytest.mark.parametrize("value", ["undisclosed-recipients:;", "<>", "a@", ""])
def test_field_without_address_yields_no_recipients(value):
    assert parse_fields(f"To: {value}").to == []


def test_keeps_sender_without_domain():
    assert parse_fields("From: MAILER-DAEMON (Mail System)").sender == Address("Mail System", "mailer-daemon")


@pytest.mark.parametrize(
    ("value", "expected"),
    [
        ("=?utf-8?B?0A==?=\r\n =?utf-8?B?rw==?=", "Я"),
        ("Re: =?iso-8859-1?Q?caf=E9?= und Tee", "Re: café und Tee"),
        ("=?windows-874?Q?=A1?=", "ก"),
        ("=?iso-8859-8-i?Q?=E0?=", "א"),
        ("=?utf-8*en?Q?Hello?=", "Hello"),
        ("=?unknown?Q?Hello?=", "Hello"),
    ],
)
def test_decodes_subject(value, expected):
    assert parse_fields(f"Subject: {value}").subject == expected


@pytest.mark.parametrize(
    "value",
    [
        "<Parent@example.org>",
        "Parent@example.org",
        "<Parent@\r\n example.org>",
        '<Parent@example.org> (Ivo\'s message of "4 Jan 2027")',
        "(sent by <ivo@example.net>) <Parent@example.org>",
        'Message from Ivo <ivo@example.net> of "4 Jan 2027" <Parent@example.org>',
    ],
)
def test_parses_parent_identifier(value):
    assert parse_fields(f"In-Reply-To: {value}").in_reply_to == "Parent@example.org"


def test_empty_message_identifier_is_missing():
    assert parse_fields("Message-ID: <>").message_id is None


def test_long_reference_list_keeps_root_and_nearest_ancestors():
    references = parse_fields("References: " + " ".join(f"<{index}@x>" for index in range(300))).references
    assert references == ["0@x", *(f"{index}@x" for index in range(201, 300))]


@pytest.mark.parametrize(
    "value", ["Mon, 4 Jan 2027 12:30:00 +0330", "4 Jan 27 04:00 EST", "4 Jan 2027 09:00:00 -0000 (UTC)"]
)
def test_parses_date_with_time_zone(value):
    assert parse_fields(f"Date: {value}").date == datetime(2027, 1, 4, 9, tzinfo=UTC)


@pytest.mark.parametrize("value", ["", "yesterday", "32 Jan 2027 09:00 +0000", "31 Dec 9999 23:59 -2300"])
def test_invalid_date_is_missing(value):
    assert parse_fields(f"Date: {value}").date is None


def test_parses_discussion_list():
    headers = parse_fields(
        'List-Id: "Rowing" <Row.Example.org>', "List-Post: <mailto:Row@example.org?subject=x>"
    )
    assert (headers.list_id, headers.list_name, headers.list_post) == (
        "row.example.org",
        "Rowing",
        "row@example.org",
    )


def test_announcement_list_has_no_post_address():
    assert parse_fields("List-Post: NO (write to mailto:owner@example.org)").list_post is None


@pytest.mark.parametrize(
    ("field", "expected"),
    [
        ("List-Unsubscribe: <mailto:a@example.org>", True),
        ("Precedence: Bulk", True),
        ("Subject: bulk", False),
    ],
)
def test_recognizes_bulk_mail(field, expected):
    assert parse_fields(field).is_bulk is expected


def test_original_recipient_precedes_delivered_to():
    headers = parse_fields("Delivered-To: box@example.org", "X-Original-To: alias@example.org")
    assert headers.delivered_to == ["alias@example.org", "box@example.org"]


@pytest.mark.parametrize(
    "field", ["X-Broken: one\r\nunindented rest", "X-Obsolete : one", "\ufeffX-Mark: one"]
)
def test_malformed_line_does_not_end_header(field):
    assert parse_fields(field, "Subject: Kept").subject == "Kept"


@pytest.mark.parametrize("first_line", ["From ivo@example.net", "From ivo Mon Jan 4 09:00:00 2027", " rest"])
def test_skips_leading_line_that_is_not_a_field(first_line):
    assert parse_fields(first_line, "Subject: Kept").subject == "Kept"


def test_subject_does_not_depend_on_folding():
    assert parse_fields("Subject: One \r\n\ttwo").subject == parse_fields("Subject: One  two").subject


def test_unparsable_block_keeps_its_index_in_a_batch():
    blocks = [b"Subject: First\r\n", b" \xff", b"Subject: Third\r\n"]
    assert [headers.subject for headers in parse_header_blocks(blocks)] == ["First", "", "Third"]


def test_ignores_fields_in_body():
    assert parse_headers(b"From: a@example.org\n\nSubject: Body text").subject == ""


@pytest.mark.parametrize(("charset", "text"), [("iso-8859-1", "Jörg"), ("windows-1251", "Иво")])
@pytest.mark.parametrize("is_multipart", [False, True])
def test_decodes_8_bit_fields_in_declared_charset(charset, text, is_multipart):
    part = build_part("", f'text/plain;\r\n charset="{charset}"')
    fields = f"From: {text} <ivo@example.net>\r\nSubject: {text}\r\n".encode(charset)
    headers = parse_headers(fields + (build_multipart("mixed", part) if is_multipart else part))
    assert (headers.sender.name, headers.subject) == (text, text)


def test_utf_8_field_does_not_depend_on_declared_charset():
    assert parse_fields("Subject: Grüße", "Content-Type: text/plain; charset=iso-8859-1").subject == "Grüße"
