"""Mailboxes and messages, and inbound delivery."""
