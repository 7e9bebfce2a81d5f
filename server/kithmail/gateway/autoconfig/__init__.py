"""Finds the IMAP and SMTP settings of an e-mail address."""
