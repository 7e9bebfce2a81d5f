"""Scores the MIME parser on a directory of sample mail."""
