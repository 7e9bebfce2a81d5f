"""Prints the settings that automatic setup reads from each autoconfig file, as one JSON object per line."""

import argparse
import json
from pathlib import Path
from typing import Any

from kithmail.errors import InvalidRequestError
from kithmail.gateway.autoconfig.document import MAX_DOCUMENT_BYTES, parse_document
from kithmail.gateway.autoconfig.templates import EmailAddress, parse_address
from kithmail.records.gateway import ServerSettings


def describe_server(server: ServerSettings) -> dict[str, Any]:
    return {
        "host": server.host,
        "port": server.port,
        "security": server.security,
        "username": server.username,
    }


def inspect_document(file: str, address: EmailAddress) -> dict[str, Any]:
    try:
        with Path(file).open("rb") as stream:
            settings = parse_document(stream.read(MAX_DOCUMENT_BYTES + 1), address)
    except OSError as error:
        return {"file": file, "error": error.strerror}
    except InvalidRequestError as error:
        return {"file": file, "error": str(error)}
    if settings.provider:
        return {"file": file, "error": f"{settings.provider.name} accepts only OAuth, which Kithmail lacks."}
    if settings.smtp is None:
        return {"file": file, "error": "The document lists no SMTP server with TLS or STARTTLS."}
    return {"file": file, "imap": describe_server(settings.imap), "smtp": describe_server(settings.smtp)}


def main() -> None:
    parser = argparse.ArgumentParser(prog="inspect autoconfig", description=__doc__)
    parser.add_argument("--email", required=True, metavar="ADDRESS")
    parser.add_argument("files", nargs="+", metavar="FILE")
    arguments = parser.parse_args()
    try:
        address = parse_address(arguments.email)
    except InvalidRequestError as error:
        parser.error(str(error))
    for file in arguments.files:
        print(json.dumps(inspect_document(file, address), ensure_ascii=False))


if __name__ == "__main__":
    main()
