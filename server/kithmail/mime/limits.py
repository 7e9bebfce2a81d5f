"""The limits that bound the time and memory spent on one message."""

from kithmail.records.bodies import BodyStatus

MAX_MESSAGE_BYTES = 64 * 1024 * 1024
MAX_MESSAGE_LINE_COUNT = 1_200_000
MAX_HEADER_BYTES = 256 * 1024
# The total of the text and HTML parts that the body displays.
MAX_TEXT_LENGTH = 5 * 1024 * 1024
MAX_LINE_COUNT = 100_000
MAX_QUOTE_DEPTH_CHANGE_COUNT = 10_000
MAX_MIME_DEPTH = 40
MAX_PART_COUNT = 1000
MAX_HTML_DEPTH = 1000
MAX_HTML_TAG_COUNT = 200_000
MAX_ATTRIBUTE_COUNT = 200
MAX_REPEATED_MARKUP_LENGTH = 16 * 1024 * 1024
MAX_MISPLACED_NODE_COUNT = 2000
MAX_CSS_LENGTH = 128 * 1024


class LimitExceededError(Exception):
    def __init__(self, status: BodyStatus, message: str) -> None:
        super().__init__(message)
        self.status = status
