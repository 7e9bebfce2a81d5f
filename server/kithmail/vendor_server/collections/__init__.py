"""The calendars, task lists and address book of each user."""
