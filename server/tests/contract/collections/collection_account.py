"""A client of the collection routes, and the texts that the tests store through it."""

COMPONENT_LINES = {
    "event": ["BEGIN:VEVENT", "UID:{uid}", "DTSTART:20300105T090000Z", "DTSTAMP:20300101T000000Z"],
    "task": ["BEGIN:VTODO", "DTSTAMP:20300101T000000Z"],
}
