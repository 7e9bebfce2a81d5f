"""Demo mail, calendars, tasks and contacts. The content is in data/ and templates/."""
