"""The vendor's own mail store: users, sessions, mail and collections in PostgreSQL and blob storage."""
