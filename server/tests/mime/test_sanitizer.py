import re
from pathlib import Path

import pytest

from kithmail.mime import parse_body
from tests.mime.factories import parse_designed_html, parse_html

REMOTE_ROUTES_PATH = Path(__file__).parents[3] / "test/fixtures/remote-routes.eml"


def test_removes_every_remote_route():
    html = parse_body(REMOTE_ROUTES_PATH.read_bytes()).html
    assert "Nothing here may load" in html
    assert "image-server.invalid" not in html
    assert "relative.png" not in html


def test_lists_only_images_as_loadable():
    assert {Path(url).suffix for url in parse_body(REMOTE_ROUTES_PATH.read_bytes()).remote_image_urls} == {
        ".png"
    }


def test_rewrites_content_identifier_to_part():
    assert 'src="kithmail-part:2"' in parse_body(REMOTE_ROUTES_PATH.read_bytes()).html


@pytest.mark.parametrize(
    "markup",
    [
        '<img src="https://example.net/a.png">',
        '<img src=" //example.net/a.png">',
        '<table background="https://example.net/a.png"></table>',
        "<p style=\"background: red URL( 'https://example.net/a.png' )\">x</p>",
        "<style>p { background-image: url(https://example.net/a.png) }</style>",
    ],
)
def test_rewrites_remote_image_to_placeholder(markup):
    body = parse_designed_html(markup)
    assert re.findall(r"kithmail-remote:\d+", body.html) == ["kithmail-remote:0"]
    assert body.remote_image_urls == ["https://example.net/a.png"]


def test_encodes_url_for_substitution():
    body = parse_designed_html('<img src="https://example.net/&quot;\'()<>\\ é%20?a=kithmail-part:1">')
    assert body.remote_image_urls == [
        "https://example.net/%22%27%28%29%3C%3E%5C%20%C3%A9%20?a=kithmail-part%3A1"
    ]


def test_substituted_url_contains_no_character_reference():
    body = parse_designed_html('<img src="https://example.net/?a=1&amp;b=2&amp;rpar;&amp;#41&amp;quot">')
    assert body.remote_image_urls == ["https://example.net/?a=1&b=2%26rpar;%26#41%26quot"]


@pytest.mark.parametrize(
    "markup",
    [
        '<img src="kithmail-remote:0"><img src="kithmail-part:2">',
        "kithmail-remote:0 kithmail&#45;part:2 kithmail-re<x>mote:0 kithmail-&#1;remote:0",
        '<a href="https://example.net/?kithmail-part:2" title="kithmail-remote:0">x</a>',
        '<p style="background:url(kithmail-remote:0); kithmail-remote:0">x</p>',
        '<style>p::after { content: "\\6b ithmail-remote:0" }</style>',
    ],
)
def test_sender_cannot_forge_placeholder(markup):
    assert not re.search(r"kithmail-(remote|part):", parse_designed_html(markup).html)


@pytest.mark.parametrize(
    "markup",
    [
        "<script>alert(1)</script>",
        '<p onclick="alert(1)">x</p>',
        '<a href="javascript:alert(1)">x</a><a href="data:text/html,alert(1)">x</a>',
        '<p style="width: expression(alert(1))">x</p>',
    ],
)
def test_removes_scripts(markup):
    assert "alert" not in parse_designed_html(markup).html


def test_style_sheet_cannot_close_its_element():
    html = parse_designed_html('<style>p::after { content: "\\3c/style>\\3cimg src=x>" }</style>').html
    assert (html.count("</style"), html.count("<img")) == (1, 0)


def test_keeps_media_queries():
    html = parse_designed_html(
        "<style>@media (max-width: 600px) { td > p { width: 100% !important } }</style>"
    ).html
    assert "@media (max-width: 600px){td > p{width:100% !important}}" in html


def test_keeps_body_background():
    html = parse_html('<body bgcolor="#eeeeee"><table><tr><td>Offer</td></tr></table></body>').html
    assert html.startswith('<div style="background-color:#eeeeee">')


def test_keeps_embedded_bitmap():
    assert (
        'src="data:image/png;base64,AAAA"'
        in parse_html('<p>Look</p><img src="data:image/png;base64,AAAA">').html
    )


@pytest.mark.parametrize(
    "markup",
    [
        '<p style="background:url&#1;(https://remote.invalid/a)">x</p>',
        r'<style>p{x:a\1 ";background:url(https://remote.invalid/a);"}</style>',
        r'<style>p{x:a\ };background:image-set("https://remote.invalid/a" 1x);b{color:red}</style>',
    ],
    ids=["control_character_in_function_name", "escaped_control_character", "escaped_final_space"],
)
def test_serialization_does_not_turn_inert_css_into_remote_source(markup):
    assert "remote.invalid" not in parse_designed_html(markup).html


@pytest.mark.filterwarnings("error::pytest.PytestUnraisableExceptionWarning")
@pytest.mark.parametrize("value", [r"\d800", "1" * 5000, "(" * 5000], ids=["surrogate", "number", "depth"])
def test_drops_css_that_cannot_be_tokenized_without_printing_it(value):
    assert (
        "<p>Kept</p>"
        in parse_designed_html(f'<style>p{{a:{value}}}</style><p style="a:{value}">Kept</p>').html
    )
