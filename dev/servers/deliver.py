"""Delivers a new message to the running `npm run dev`."""

import base64
from email import policy
from email.message import EmailMessage
from email.utils import localtime, make_msgid
from typing import BinaryIO

import click
import requests

from dev.servers.ports import LOOPBACK_HOST
from dev.servers.stack.config import Ports

TIMEOUT_SECONDS = 30


def build_message(sender: str, recipient: str, subject: str, text: str) -> bytes:
    message = EmailMessage(policy.SMTP)
    message["Message-ID"] = make_msgid(domain="demo.example")
    message["Date"] = localtime()
    message["From"] = sender
    message["To"] = recipient
    message["Subject"] = subject
    message.set_content(text)
    return message.as_bytes()


@click.command(help=__doc__, context_settings={"show_default": True})
@click.option("--to", "recipient", default="sam@work.example", help="An IMAP or vendor account.")
@click.option("--from", "sender", default="Theo Brandt <theo@work.example>")
@click.option("--subject", default="Quick one")
@click.option("--text", default="Have you seen the other half of the squid?")
@click.option("--file", type=click.File("rb"), help="An .eml file to deliver unchanged.")
@click.option("--mailbox", default="INBOX")
@click.option("--port", envvar="KITHMAIL_PORT", default=8081, show_envvar=True)
def deliver_message(
    recipient: str, sender: str, subject: str, text: str, file: BinaryIO | None, mailbox: str, port: int
) -> None:
    raw = file.read() if file else build_message(sender, recipient, subject, text)
    url = f"http://{LOOPBACK_HOST}:{Ports.from_first(port).control}/accounts/{recipient.lower()}/messages"
    messages = [{"raw": base64.b64encode(raw).decode(), "mailbox": mailbox}]
    try:
        response = requests.post(url, json={"messages": messages}, timeout=TIMEOUT_SECONDS)
    except requests.ConnectionError:
        raise click.ClickException(f"`npm run dev` is not running with KITHMAIL_PORT={port}") from None
    if not response.ok:
        raise click.ClickException(response.json()["message"])
    click.echo(f"Delivered to {mailbox} of {recipient}")


if __name__ == "__main__":
    deliver_message()
