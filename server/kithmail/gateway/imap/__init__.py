"""The IMAP client: connections, their pool, and one module per group of operations."""
