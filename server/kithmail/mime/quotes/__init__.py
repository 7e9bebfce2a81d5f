"""Separates the new text of a message from its quoted history and its signature."""
