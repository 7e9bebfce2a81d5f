"""Measures what happens at each limit of docs/limits.md."""
