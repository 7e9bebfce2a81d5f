"""Kithmail server: the IMAP, SMTP and DAV gateway and the vendor mail store behind one HTTP API."""
