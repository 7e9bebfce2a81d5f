"""Parses HTML into a tree whose depth is bounded."""

import re

from lxml import etree, html

from kithmail.mime.limits import MAX_HTML_DEPTH, LimitExceededError

# Browsers display what follows these tags, such as a list's footer. libxml2 discards it.
DOCUMENT_END_TAG = re.compile(r"</(?:body|html)\s*>", re.IGNORECASE)


def parse_html(source: str) -> html.HtmlElement:
    # Without huge_tree, libxml2 silently truncates a long thread at a depth of 256.
    parser = html.HTMLParser(encoding="utf-8", remove_comments=True, remove_pis=True, huge_tree=True)
    parser.set_element_class_lookup(etree.ElementDefaultClassLookup(element=html.HtmlElement))
    root: html.HtmlElement | None = etree.fromstring(
        DOCUMENT_END_TAG.sub("", source).encode() or b" ", parser
    )
    if root is None:
        return html.Element("html")
    depth = 0
    for event, _ in etree.iterwalk(root, events=("start", "end")):
        depth += 1 if event == "start" else -1
        if depth > MAX_HTML_DEPTH:
            raise LimitExceededError("too_complex", f"The HTML depth exceeds {MAX_HTML_DEPTH}.")
    return root
