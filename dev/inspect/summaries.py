"""Prints the API's summary of each .eml file in the subdirectories of a directory."""

import json
import sys
from datetime import UTC, datetime
from pathlib import Path

from kithmail.api.schemas import derive_schema
from kithmail.mime import parse_headers
from kithmail.records.summaries import MessageSummary

SUMMARY_SCHEMA = derive_schema(MessageSummary)()


def print_summaries(directory: Path) -> None:
    # A file has no arrival time, so only a Date after the present counts as a future one.
    received_at = datetime.now(UTC)
    for uid, path in enumerate(sorted(directory.glob("*/*.eml")), start=1):
        try:
            raw = path.read_bytes()
        except OSError as error:
            print(json.dumps({"file": str(path), "error": error.strerror}))
            continue
        summary = MessageSummary(
            uid, parse_headers(raw), received_at, len(raw), is_seen=False, is_flagged=False, is_draft=False
        )
        print(
            json.dumps(
                {"mailbox": path.parent.name, "summary": json.loads(SUMMARY_SCHEMA.dump(summary).text)}
            )
        )


if __name__ == "__main__":
    print_summaries(Path(sys.argv[1]))
