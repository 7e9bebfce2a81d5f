"""Reaches the IMAP, SMTP and DAV servers of a user, and stores neither their password nor their data."""
