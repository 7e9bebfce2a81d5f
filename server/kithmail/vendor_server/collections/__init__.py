"""The calendar, task list and address book of each user."""
