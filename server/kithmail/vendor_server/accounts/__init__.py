"""Users, their addresses and passwords, and sessions."""
