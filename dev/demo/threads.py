"""Reads the threads in data/mail/. Each message of a thread replies to the one before it."""

import uuid
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import datetime
from typing import Any

from dev.demo.data_files import DATA_DIRECTORY, load_data
from dev.demo.dates import resolve_time
from dev.demo.people import Person


@dataclass(frozen=True)
class DemoMessage:
    message_id: str
    parent: "DemoMessage | None"
    sender: Person
    to: list[Person]
    cc: list[Person]
    discussion_list: Person | None
    subject: str
    date: datetime
    text: str
    newsletter: str | None
    invitation: str | None
    inline_picture: str | None
    attachments: list[str]
    mailbox: str
    flags: list[str]


def list_entries(thread: dict[str, Any]) -> list[dict[str, Any]]:
    if "messages" in thread:
        return thread["messages"]
    lines = thread["lines"].splitlines()
    first_day = thread["last_day"] - len(lines) + 1
    return [
        {
            "from": thread["participants"][index % 2],
            "at": f"{first_day + index:+}d {8 + index * 5 % 11:02}:{index * 17 % 60:02}",
            "text": line,
        }
        for index, line in enumerate(lines)
    ]


def list_flags(entry: dict[str, Any]) -> list[str]:
    conditions = {
        r"\Seen": not entry.get("unread"),
        r"\Flagged": entry.get("flagged"),
        r"\Draft": entry.get("mailbox") == "Drafts",
    }
    return [flag for flag, is_set in conditions.items() if is_set]


def read_thread(thread: dict[str, Any], people: dict[str, Person]) -> Iterator[DemoMessage]:
    participants = thread.get("participants") or [thread["list"]]
    thread_id = uuid.uuid5(uuid.NAMESPACE_URL, thread["subject"]).hex[:12]
    parent = None
    for index, entry in enumerate(list_entries(thread)):
        sender = people[entry["from"]]
        recipients = entry.get("to") or [key for key in participants if key != entry["from"]]
        default_mailbox = "Sent" if sender.is_user else thread.get("mailbox", "INBOX")
        message = DemoMessage(
            message_id=f"<{thread_id}.{index}@demo.example>",
            parent=parent,
            sender=sender,
            to=[people[key] for key in recipients],
            cc=[people[key] for key in entry.get("cc", [])],
            discussion_list=people.get(thread.get("list")),
            subject=f"Re: {thread['subject']}" if parent else thread["subject"],
            date=resolve_time(entry["at"]),
            text=entry.get("text", ""),
            newsletter=entry.get("newsletter"),
            invitation=entry.get("invitation"),
            inline_picture=entry.get("inline_picture"),
            attachments=entry.get("attachments", []),
            mailbox=entry.get("mailbox", default_mailbox),
            flags=list_flags(entry),
        )
        yield message
        parent = message


def load_messages(data_set: str, people: dict[str, Person]) -> list[DemoMessage]:
    """Return the messages of all files in data/mail/`data_set`, oldest first."""
    messages = [
        message
        for path in sorted((DATA_DIRECTORY / "mail" / data_set).glob("*.yaml"))
        for thread in load_data(f"mail/{data_set}/{path.name}")
        for message in read_thread(thread, people)
    ]
    return sorted(messages, key=lambda message: message.date)
