"""Submits a message over SMTP at most once, and keeps one copy in Sent."""
