"""Dataclasses that the API and the stores exchange. `kithmail.api.schemas` derives the schemas from them."""
