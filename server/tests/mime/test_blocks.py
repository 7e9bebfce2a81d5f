import textwrap

import pytest

from kithmail.mime import parse_body
from kithmail.records.bodies import BlockImage, TextSpan
from tests.mime.factories import build_part, get_block_texts, parse_html, parse_text

PROSE = "The boathouse opens early on weekdays, and the crew meets there before the first ferry leaves. " * 3


@pytest.mark.parametrize("width", [66, 72, 78])
def test_joins_hard_wrapped_prose(width):
    assert get_block_texts(parse_text(textwrap.fill(PROSE, width)).blocks) == [PROSE.strip()]


def test_keeps_deliberate_line_breaks():
    assert get_block_texts(parse_text("Ada Byron\n4 Quay Road\n\nLeeds").blocks) == [
        "Ada Byron\n4 Quay Road",
        "Leeds",
    ]


@pytest.mark.parametrize(
    ("parameters", "text", "expected"),
    [
        ("", "One \r\ntwo\r\n From three", "One two\nFrom three"),
        ("; delsp=yes", "Boat \r\nhouse", "Boathouse"),
    ],
)
def test_joins_flowed_text(parameters, text, expected):
    assert parse_body(build_part(text, f"text/plain; format=flowed{parameters}")).visible_text == expected


@pytest.mark.parametrize(
    "text",
    [
        "diff --git a/x b/x\n--- a/x\n+++ b/x\n@@ -1,3 +1,3 @@\n- old\n\n+ new",
        "Boat      Seats\nHeron     4\nSwift     2",
        "if (ready) {\n    launch();\n}",
        "+---+---+\n| a | b |\n+---+---+",
    ],
)
def test_keeps_patches_code_and_tables_preformatted(text):
    blocks = parse_text(text).blocks
    assert ([block.kind for block in blocks], get_block_texts(blocks)) == (["preformatted"], [text])


def test_recognizes_plain_text_lists():
    blocks = parse_text("Bring:\n- oars\n- water\n\n1. Meet\n2. Row").blocks
    assert [block.list_marker for block in blocks] == [None, "•", "•", "1.", "2."]


def test_sign_off_with_dash_is_not_list():
    assert get_block_texts(parse_text("See you.\n\n- Ada").blocks) == ["See you.", "- Ada"]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("See https://example.org/a?b=1.", "https://example.org/a?b=1"),
        ("(see https://example.org/Oar_(sport))", "https://example.org/Oar_(sport)"),
        ("<https://example.org/>", "https://example.org/"),
        ("Сайт https://пример.example/путь, да", "https://пример.example/путь"),
        ("At www.example.org, today", "https://www.example.org"),
        ("Ask ivo@example.net.", "mailto:ivo@example.net"),
    ],
)
def test_links_bare_url(text, expected):
    [block] = parse_text(text).blocks
    assert [span.href for span in block.spans if span.href] == [expected]
    assert get_block_texts([block]) == [text]


def test_converts_emphasis_and_links():
    [block] = parse_html(
        '<b>Row <span style="font-style: italic">now</span></b>\n <a href="tel:12">call</a>'
    ).blocks
    assert block.spans == [
        TextSpan("Row ", ["bold"], None),
        TextSpan("now", ["bold", "italic"], None),
        TextSpan(" ", [], None),
        TextSpan("call", [], "tel:12"),
    ]


def test_normal_font_weight_overrides_bold_tag():
    assert parse_html('<b style="font-weight:normal">Pasted</b>').blocks[0].spans[0].styles == []


@pytest.mark.parametrize(
    "href", ["javascript:alert(1)", "java\nscript:alert(1)", "data:text/html,x", "/path"]
)
def test_removes_unsafe_link_target(href):
    assert parse_html(f'<a href="{href}">Open</a>').blocks[0].spans == [TextSpan("Open", [], None)]


def test_converts_nested_lists():
    blocks = parse_html('<ol start="3"><li><p>Pack</p><ul><li>Oars</li></ul></li><li>Row</li></ol>').blocks
    assert [(block.list_depth, block.list_marker) for block in blocks] == [(1, "3."), (2, "•"), (1, "4.")]


def test_lists_remote_image_of_block():
    body = parse_html('<p>Look</p><img src="https://example.net/a b.png" alt="Boat" width="40">')
    assert body.blocks[1].image == BlockImage("https://example.net/a%20b.png", None, "Boat", 40, None)
    assert body.remote_image_urls == ["https://example.net/a%20b.png"]


def test_keeps_text_after_end_of_document():
    assert parse_html("<html><body><div>One</div></body></html>Two").visible_text == "One\nTwo"


@pytest.mark.parametrize(
    "markup",
    [
        "<style>p { color: red }</style><title>Title</title>",
        '<div style="DISPLAY: none">Preview</div>',
        '<div style="max-height:0; overflow:hidden">Preview</div>',
        '<span style="font-size:0px">Preview</span>',
        '<style>.preview { display: none }</style><div class="preview">Preview</div>',
        "<div hidden>Preview</div><!-- Comment --><div>&zwnj;&nbsp;&#847;</div>",
    ],
)
def test_snippet_omits_invisible_text(markup):
    assert parse_html(f"{markup}<p>Visible</p>").snippet == "Visible"


def test_signature_table_does_not_make_mail_designed():
    assert (
        parse_html("<p>Yes.</p><table><tr><td>Ada Byron</td><td>Head of Boats</td></tr></table>").html is None
    )


def test_data_table_keeps_its_markup():
    table = '<table border="1"><tr><td>Boat</td><td>Seats</td></tr><tr><td>Heron</td><td>4</td></tr></table>'
    assert "<td>Heron</td>" in parse_html(f"<p>{PROSE}</p>{table}").html
