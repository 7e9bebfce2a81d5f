"""Builds the demo calendars, task lists, address book and invitations as iCalendar and vCard text."""

import uuid
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Any

import vobject
from icalendar import Alarm, Calendar, Component, Event, Todo, vRecur

from dev.demo.data_files import load_data
from dev.demo.dates import resolve_day, resolve_time
from dev.demo.people import Person, load_people
from kithmail.records.collections import ObjectKind


@dataclass(frozen=True)
class CollectionContent:
    id: str
    kind: ObjectKind
    name: str
    color: str | None
    #: iCalendar or vCard text by object name.
    objects: dict[str, str]


def derive_uid(title: str) -> str:
    return str(uuid.uuid5(uuid.NAMESPACE_URL, title))


def add_description(component: Component, entry: dict[str, Any]) -> None:
    component.add("uid", derive_uid(entry["title"]))
    component.add("dtstamp", datetime.now(UTC))
    for key, property_name in {"title": "summary", "location": "location", "notes": "description"}.items():
        if key in entry:
            component.add(property_name, entry[key])


def add_attendees(event: Event, statuses_by_key: dict[str, str]) -> None:
    people = load_people()
    for key, status in statuses_by_key.items():
        event.add("attendee", f"mailto:{people[key].email}", {"CN": people[key].name, "PARTSTAT": status})


def build_event(entry: dict[str, Any]) -> Event:
    event = Event()
    add_description(event, entry)
    if "day" in entry:
        event.start = resolve_day(entry["day"])
        event.end = event.start + timedelta(days=entry["day_count"])
    else:
        event.start = resolve_time(entry["start"]).astimezone(UTC)
        event.end = event.start + timedelta(minutes=entry["minutes"])
    if "repeat" in entry:
        event.add("rrule", vRecur.from_ical(entry["repeat"]))
    if "attendees" in entry:
        add_attendees(event, entry["attendees"])
    if "reminder_minutes" in entry:
        alarm = Alarm(action="DISPLAY", description=entry["title"])
        alarm.add("trigger", -timedelta(minutes=entry["reminder_minutes"]))
        event.add_component(alarm)
    return event


def build_task(entry: dict[str, Any]) -> Todo:
    task = Todo(status="COMPLETED" if entry.get("done") else "NEEDS-ACTION")
    add_description(task, entry)
    if "due" in entry:
        task.add("due", resolve_day(entry["due"]))
    return task


def serialize_component(component: Component, **calendar_properties: str) -> str:
    calendar = Calendar(version="2.0", prodid="-//Kithmail//Demo//EN", **calendar_properties)
    calendar.add_component(component)
    return calendar.to_ical().decode()


def build_invitation(key: str, organizer: Person, attendees: list[Person]) -> str:
    event = build_event(load_data("invitations.yaml")[key])
    event.add("sequence", 0)
    event.add("organizer", f"mailto:{organizer.email}", {"CN": organizer.name})
    for attendee in attendees:
        parameters = {"CN": attendee.name, "PARTSTAT": "NEEDS-ACTION", "RSVP": "TRUE"}
        event.add("attendee", f"mailto:{attendee.email}", parameters)
    return serialize_component(event, method="REQUEST")


def build_contact(person: Person) -> str:
    card = vobject.vCard()
    given_name, _, family_name = person.name.rpartition(" ")
    card.add("uid").value = derive_uid(person.email)
    card.add("fn").value = person.name
    card.add("n").value = vobject.vcard.Name(family=family_name, given=given_name)
    card.add("email").value = person.email
    for phone in person.phones:
        card.add("tel").value = phone
    if person.organization:
        card.add("org").value = [person.organization]
    if person.postal_address:
        card.add("adr").value = vobject.vcard.Address(**person.postal_address)
    if person.birthday:
        card.add("bday").value = person.birthday
    if person.note:
        card.add("note").value = person.note
    return card.serialize()


def build_calendar(kind: ObjectKind, entry: dict[str, Any], components: list[Component]) -> CollectionContent:
    objects = {f"{component['uid']}.ics": serialize_component(component) for component in components}
    return CollectionContent(entry["id"], kind, entry["name"], entry["color"], objects)


def build_demo_collections() -> list[CollectionContent]:
    calendars = [
        build_calendar("event", entry, [build_event(event) for event in entry["events"]])
        for entry in load_data("calendars.yaml")
    ]
    task_lists = [
        build_calendar("task", entry, [build_task(task) for task in entry["tasks"]])
        for entry in load_data("tasks.yaml")
    ]
    people = load_people().values()
    contacts = {
        f"{derive_uid(person.email)}.vcf": build_contact(person) for person in people if person.phones
    }
    return [*calendars, *task_lists, CollectionContent("contacts", "contact", "Contacts", None, contacts)]
