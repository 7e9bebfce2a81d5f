"""Bounds the time of pattern matching, for which a pasted log makes every line a candidate."""

from kithmail.mime.quotes.attributions import MAX_ATTRIBUTION_LENGTH

MAX_MATCHED_LENGTH = 60_000
MIN_CHARGED_LENGTH = 40


class MatchingBudget:
    """Lines beyond the budget are not matched, so they stay visible."""

    def __init__(self) -> None:
        self._remaining_length = MAX_MATCHED_LENGTH

    def charge_text(self, text: str) -> bool:
        """Return whether `text` is within the budget."""
        self._remaining_length -= min(max(len(text), MIN_CHARGED_LENGTH), MAX_ATTRIBUTION_LENGTH)
        return self._remaining_length >= 0
