"""Separates the new text of a message from its quoted history and its signature."""

from kithmail.mime.lines import Line


def separate_quotes(lines: list[Line], subject: str) -> tuple[list[Line], list[Line]]:
    """Return the visible lines and the collapsed lines."""
    end = max(
        (index + 1 for index, line in enumerate(lines) if not line.is_blank and not line.quote_depth),
        default=len(lines),
    )
    return lines[:end], lines[end:]


def select_own_lines(lines: list[Line]) -> list[Line]:
    return [line for line in lines if line.has_text and not line.quote_depth]
