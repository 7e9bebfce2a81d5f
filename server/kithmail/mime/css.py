"""Sanitizes style sheets and style attributes."""

import re
from collections.abc import Callable, Iterable
from functools import lru_cache

import tinycss2
from tinycss2.ast import Node

from kithmail.mime.decoding import UNPRINTABLE_CHARACTERS

# Maps an image source to the URL to emit, or to None to remove it.
ImageRewriter = Callable[[str], str | None]

# CSS can load a resource only through a function or an at-rule, so both have an allowlist.
ALLOWED_FUNCTIONS = frozenset({
    "rgb", "rgba", "hsl", "hsla", "oklch", "calc", "min", "max", "clamp", "var", "rect", "minmax", "repeat",
    "linear-gradient", "radial-gradient", "repeating-linear-gradient", "-webkit-linear-gradient",
    "rotate", "scale", "translate", "translatex", "translatey",
})  # fmt: skip
IMAGE_PROPERTIES = frozenset({"background", "background-image", "list-style", "list-style-image"})
REMOVED_PROPERTY_PREFIXES = ("behavior", "-moz-binding", "mso-", "animation")
MAX_CACHED_STYLE_LENGTH = 1000
MAX_CACHED_SHEET_LENGTH = 32 * 1024
DISPLAY_NONE = re.compile(r"display\s*:\s*none", re.IGNORECASE)
BLOCK_TYPES = frozenset({"() block", "[] block", "{} block"})
# tinycss2 raises these for deep nesting, an escaped surrogate and a number of thousands of digits.
TOKENIZER_ERRORS = (RecursionError, ValueError)


def sanitize_style_sheet(css: str, rewrite_image: ImageRewriter) -> str:
    try:
        # An unescaped "<" could close the style element.
        return _sanitize_rules(_parse_style_sheet(css), rewrite_image).replace("<", "\\3c ")
    except TOKENIZER_ERRORS:
        return ""


def sanitize_style_attribute(css: str, rewrite_image: ImageRewriter) -> str:
    try:
        if len(css) <= MAX_CACHED_STYLE_LENGTH and "url" not in css.lower():
            return _sanitize_style_without_images(css)
        return _sanitize_declarations(css, rewrite_image)
    except TOKENIZER_ERRORS:
        # nh3 would print the attribute, which is mail content, to standard error.
        return ""


# Mail from one template repeats its style attributes, and tokenizing them dominates the sanitizer's time.
@lru_cache(maxsize=4096)
def _sanitize_style_without_images(css: str) -> str:
    return _sanitize_declarations(css, lambda source: None)


def find_hidden_selectors(css: str) -> set[str]:
    """Return the selectors that have "display: none" outside any media query."""
    if not DISPLAY_NONE.search(css):
        return set()
    try:
        return {
            selector.strip()
            for rule in _parse_style_sheet(css)
            if rule.type == "qualified-rule" and DISPLAY_NONE.search(tinycss2.serialize(rule.content))
            for selector in tinycss2.serialize(rule.prelude).split(",")
        }
    except TOKENIZER_ERRORS:
        return set()


def _parse_style_sheet(css: str) -> list[Node]:
    parse_rules = _parse_cached_rules if len(css) <= MAX_CACHED_SHEET_LENGTH else tinycss2.parse_stylesheet
    return list(parse_rules(css, skip_comments=True, skip_whitespace=True))


# Text extraction and sanitizing read the same style sheet.
_parse_cached_rules = lru_cache(maxsize=8)(tinycss2.parse_stylesheet)


def _sanitize_rules(rules: Iterable[Node], rewrite_image: ImageRewriter) -> str:
    output = []
    for rule in rules:
        if rule.type == "error" or rule.content is None:
            continue
        prelude = _serialize_tokens(rule.prelude)
        if prelude is None or any(text in prelude.lower() for text in ("url(", "@", ";")):
            continue
        if rule.type == "qualified-rule":
            output.append(f"{prelude}{{{_sanitize_declarations(rule.content, rewrite_image)}}}")
        elif rule.lower_at_keyword == "media":
            nested_rules = tinycss2.parse_rule_list(rule.content, skip_comments=True, skip_whitespace=True)
            output.append(f"@media {prelude}{{{_sanitize_rules(nested_rules, rewrite_image)}}}")
    return "".join(output)


def _sanitize_declarations(css: str | list[Node], rewrite_image: ImageRewriter) -> str:
    output = []
    for declaration in tinycss2.parse_blocks_contents(css, skip_comments=True, skip_whitespace=True):
        if declaration.type != "declaration" or declaration.lower_name.startswith(REMOVED_PROPERTY_PREFIXES):
            continue
        if declaration.name.isprintable() and (value := _sanitize_value(declaration, rewrite_image)):
            name = tinycss2.serialize_identifier(declaration.name)
            output.append(f"{name}:{value}{' !important' if declaration.important else ''}")
    return ";".join(output)


def _sanitize_value(declaration: Node, rewrite_image: ImageRewriter) -> str | None:
    tokens = []
    for token in declaration.value:
        source = _get_url(token)
        if source is not None and declaration.lower_name in IMAGE_PROPERTIES:
            url = rewrite_image(source)
            tokens.append(tinycss2.parse_one_component_value(f"url({url})" if url else "none"))
        elif _is_inert(token):
            tokens.append(token)
        else:
            return None
    return _serialize_tokens(tokens)


def _serialize_tokens(tokens: list[Node]) -> str | None:
    """Return None when a browser could read the output as other tokens than those that were checked."""
    css: str = tinycss2.serialize(tokens).strip()
    # A final backslash escapes the next delimiter. Removing a control character joins its neighbors.
    is_unstable = css.endswith("\\") or UNPRINTABLE_CHARACTERS.search(css)
    return None if is_unstable or any(token.type == "error" for token in tokens) else css


def _get_url(token: Node) -> str | None:
    if token.type == "url":
        return str(token.value)
    if token.type == "function" and token.lower_name == "url":
        return next((argument.value for argument in token.arguments if argument.type == "string"), "")
    return None


def _is_inert(token: Node) -> bool:
    if token.type == "function":
        return token.lower_name in ALLOWED_FUNCTIONS and all(map(_is_inert, token.arguments))
    if token.type in BLOCK_TYPES:
        return all(map(_is_inert, token.content))
    return token.type not in ("url", "error", "at-keyword") and token != "\\"
