"""iCalendar and vCard texts, with their properties in the order in which Radicale stores them."""

CALENDAR_TEMPLATE = "BEGIN:VCALENDAR\nVERSION:2.0\nPRODID:-//Kithmail//Tests//EN\n{}END:VCALENDAR\n"
TEMPLATES_BY_KIND = {
    "event": CALENDAR_TEMPLATE.format(
        "BEGIN:VEVENT\nUID:{uid}\nDTSTART:20300105T090000Z\nDTSTAMP:20300101T000000Z\nSUMMARY:{title}\n"
        "X-OTHER-CLIENT;X-LEVEL=2:kept\nEND:VEVENT\n"
    ),
    "task": CALENDAR_TEMPLATE.format(
        "BEGIN:VTODO\nDTSTAMP:20300101T000000Z\nSUMMARY:{title}\nUID:{uid}\nEND:VTODO\n"
    ),
    "contact": "BEGIN:VCARD\nVERSION:3.0\nUID:{uid}\nFN:{title}\nN:{title};;;;\nEND:VCARD\n",
}


def build_text(kind, uid="first", title="Original"):
    return TEMPLATES_BY_KIND[kind].format(uid=uid, title=title).replace("\n", "\r\n")
