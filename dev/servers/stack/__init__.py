"""The API and all local servers as one process tree, with a control API for tests."""
