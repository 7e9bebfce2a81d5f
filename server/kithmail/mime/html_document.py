"""Parses HTML into a tree."""

import re

from lxml import etree, html

# Browsers display what follows these tags, such as a list's footer. libxml2 discards it.
DOCUMENT_END_TAG = re.compile(r"</(?:body|html)\s*>", re.IGNORECASE)


def parse_html(source: str) -> html.HtmlElement:
    # Without huge_tree, libxml2 silently truncates a long thread at a depth of 256.
    parser = html.HTMLParser(encoding="utf-8", remove_comments=True, remove_pis=True, huge_tree=True)
    parser.set_element_class_lookup(etree.ElementDefaultClassLookup(element=html.HtmlElement))
    root: html.HtmlElement | None = etree.fromstring(
        DOCUMENT_END_TAG.sub("", source).encode() or b" ", parser
    )
    return html.Element("html") if root is None else root


def collect_style_sheets(root: html.HtmlElement) -> str:
    sheets = []
    for element in root.iter("style"):
        css = (element.text or "").strip().removeprefix("<!--").removesuffix("-->")
        media = element.get("media", "all")
        sheets.append(css if media in ("", "all", "screen") else f"@media {media}{{{css}}}")
    return "\n".join(sheets)
