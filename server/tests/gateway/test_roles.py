import pytest

from kithmail.gateway.imap.roles import ListEntry, assign_roles


def build_entry(name, *attributes, delimiter="/"):
    return ListEntry(name, delimiter, frozenset(attributes))


def test_attribute_takes_precedence_over_a_well_known_name():
    assert assign_roles([build_entry("Sent"), build_entry("Outgoing", r"\sent")]) == {"Outgoing": "sent"}


@pytest.mark.parametrize(
    ("name", "delimiter", "role"),
    [
        ("inbox", "/", "inbox"),
        ("SENT ITEMS", "/", "sent"),
        ("INBOX.Entwürfe", ".", "drafts"),
        ("[Gmail]/Bin", "/", "trash"),
        ("Спам", "", "spam"),
    ],
)
def test_recognizes_a_well_known_name(name, delimiter, role):
    assert assign_roles([build_entry(name, delimiter=delimiter)]) == {name: role}


def test_nested_mailbox_has_no_role():
    assert assign_roles([build_entry("Projects/Trash")]) == {}


def test_assigns_a_role_once_in_any_list_order():
    entries = [build_entry("Sent Messages", r"\sent"), build_entry("Sent", r"\sent")]

    assert assign_roles(entries) == assign_roles(entries[::-1]) == {"Sent": "sent"}
