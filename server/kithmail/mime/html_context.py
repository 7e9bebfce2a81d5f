"""Derives what an HTML element means for the text inside it."""

import re
from typing import Any, NamedTuple

from lxml.html import HtmlElement

from kithmail.mime.decoding import remove_unprintable
from kithmail.mime.lines import Region
from kithmail.mime.sanitizer import REMOVED_TAGS
from kithmail.mime.urls import normalize_link_url
from kithmail.records.bodies import BlockKind, TextStyle

HEADING_TAGS = frozenset({"h1", "h2", "h3", "h4", "h5", "h6"})
STYLES_BY_TAG: dict[str, TextStyle] = {
    "b": "bold", "strong": "bold", "th": "bold", "i": "italic", "em": "italic", "cite": "italic",
    "u": "underline", "ins": "underline", "s": "strikethrough", "strike": "strikethrough",
    "del": "strikethrough", "code": "code", "tt": "code", "kbd": "code", "samp": "code",
}  # fmt: skip
# The CSS patterns match a style attribute in lower case and without white space.
STYLE_PATTERNS: dict[TextStyle, re.Pattern[str]] = {
    "bold": re.compile(r"(?<!-)font-weight:(?:bold|[6-9]00)"),
    "italic": re.compile(r"(?<!-)font-style:italic"),
    "underline": re.compile(r"text-decoration(?:-line)?:underline"),
    "strikethrough": re.compile(r"text-decoration(?:-line)?:line-through"),
}
HIDDEN_STYLE = re.compile(r"(?:^|;)(?:display:none|visibility:hidden|(?:opacity|max-height):0(?![.\d]))")
FONT_SIZE = re.compile(r"(?<!-)font-size:([^;!]*)")
UNREADABLE_FONT_SIZES = frozenset({"0", "0px", "0pt", "0em", "1px"})
LAYOUT_STYLE = re.compile(
    r"max-width:\d+px|display:(?:flex|grid|table)|url\("
    r"|background(?:-color)?:(?!white|#fff(?:fff)?\b|rgba?\(255,255,255|transparent|none|inherit|initial)"
)
LAYOUT_TAGS = frozenset({"div", "section", "main", "article", "center"})
# The keys are class names and ids.
REGIONS_BY_NAME: dict[str, Region] = {
    "gmail_attr": "attribution",
    "kithmail_quote": "attribution",
    "divrplyfwdmsg": "reply_header",
    "yahoo_quoted": "reply_header",
    "gmail_signature": "signature",
    "moz-signature": "signature",
    "moz-txt-sig": "signature",
    "protonmail_signature_block": "signature",
    "ms-outlook-mobile-signature": "signature",
    "kithmail_signature": "signature",
    "moz-forward-container": "forward",
    "kithmail_forward": "forward",
}
CITATION_NAMES = frozenset({"gmail_quote", "protonmail_quote", "mail-app-auto-quote", "replyblockquote"})


class Context(NamedTuple):
    kind: BlockKind = "paragraph"
    styles: tuple[TextStyle, ...] = ()
    href: str | None = None
    quote_depth: int = 0
    list_depth: int = 0
    region: Region | None = None
    is_designed: bool = False
    requires_html: bool = False
    is_text_hidden: bool = False
    preserves_line_breaks: bool = False


def get_compact_style(element: HtmlElement) -> str:
    return "".join(element.get("style", "").lower().split())


def is_hidden(element: HtmlElement, style: str, hidden_selectors: set[str]) -> bool:
    if element.tag in REMOVED_TAGS or element.get("hidden") is not None or HIDDEN_STYLE.search(style):
        return True
    if not hidden_selectors or "display:" in style:
        return False
    selectors = [f".{name}" for name in element.get("class", "").split()] + [f"#{element.get('id', '')}"]
    return any(
        selector in hidden_selectors or f"{element.tag!s}{selector}" in hidden_selectors
        for selector in selectors
    )


def derive_context(parent: Context, element: HtmlElement, style: str) -> Context:
    tag = str(element.tag)
    changes = _read_style(parent, tag, style) if style else {}
    # Google Docs wraps pasted text in a b element of normal weight.
    if tag in STYLES_BY_TAG and not (tag == "b" and "font-weight:normal" in style):
        changes["styles"] = tuple(sorted({*changes.get("styles", parent.styles), STYLES_BY_TAG[tag]}))
    elif tag == "a":
        changes["href"] = normalize_link_url(remove_unprintable(element.get("href", "")))
    elif tag == "blockquote":
        changes |= _read_blockquote(parent, element, style)
    elif tag in ("ul", "ol"):
        changes["list_depth"] = parent.list_depth + 1
    elif tag == "li":
        changes |= {"kind": "list_item", "list_depth": max(parent.list_depth, 1)}
    elif tag in HEADING_TAGS:
        changes["kind"] = "heading"
    elif tag == "pre":
        # Thunderbird wraps quoted prose and signatures in pre elements.
        is_prose = element.get("class", "").startswith("moz-")
        changes |= {"kind": "paragraph" if is_prose else "preformatted", "preserves_line_breaks": True}
    elif tag == "table":
        changes |= {"is_designed": True, "requires_html": parent.requires_html or _is_data_table(element)}

    for name in _get_names(element):
        if name in REGIONS_BY_NAME and parent.region != "history":
            changes["region"] = REGIONS_BY_NAME[name]
    if parent.region == "forward":
        changes.pop("region", None)
    return parent._replace(**changes) if changes else parent


def _get_names(element: HtmlElement) -> list[str]:
    return f"{element.get('class', '')} {element.get('id', '')}".lower().split()


def _is_data_table(table: HtmlElement) -> bool:
    """A grid with visible borders or column headings holds data. A signature's table has neither."""
    rows = [row for row in table.findall("tr") + table.findall("*/tr") if len(row) >= 2]
    if len(rows) < 2:
        return False
    has_cell_borders = all("solid" in cell.get("style", "") for cell in rows[0])
    has_headings = all(cell.tag == "th" for cell in rows[0])
    return table.get("border", "0") != "0" or has_cell_borders or has_headings


def _read_blockquote(parent: Context, element: HtmlElement, style: str) -> dict[str, Any]:
    if element.get("type") == "cite" or not CITATION_NAMES.isdisjoint(_get_names(element)):
        return {"quote_depth": parent.quote_depth + 1, "region": "history"}
    # The indent command of webmail editors creates a blockquote without a border.
    is_indentation = "border:none" in style and "border-left" not in style
    return {} if is_indentation else {"quote_depth": parent.quote_depth + 1}


def _read_style(parent: Context, tag: str, style: str) -> dict[str, Any]:
    changes: dict[str, Any] = {}
    if styles := [name for name, pattern in STYLE_PATTERNS.items() if pattern.search(style)]:
        changes["styles"] = tuple(sorted({*parent.styles, *styles}))
    if font_size := FONT_SIZE.search(style):
        changes["is_text_hidden"] = font_size[1] in UNREADABLE_FONT_SIZES
    if "white-space:pre" in style:
        changes["preserves_line_breaks"] = True
    if tag in LAYOUT_TAGS and LAYOUT_STYLE.search(style):
        changes["is_designed"] = True
    return changes
