"""Selects the store implementation by the prefix of the bearer token, which has the form "PREFIX.SECRET"."""

from flask import Flask, current_app, request

from kithmail.errors import InvalidTokenError
from kithmail.stores import CollectionStore, MailStore, StoreProvider


def register_store_provider(app: Flask, token_prefix: str, provider: StoreProvider) -> None:
    app.extensions.setdefault("store_providers", {})[token_prefix] = provider


def find_store_provider(token: str) -> StoreProvider:
    providers: dict[str, StoreProvider] = current_app.extensions.get("store_providers", {})
    token_prefix = token.partition(".")[0]
    if token_prefix not in providers:
        raise InvalidTokenError("The bearer token is malformed.")
    return providers[token_prefix]


def get_bearer_token() -> str:
    authorization = request.authorization
    if authorization is None or authorization.type != "bearer" or not authorization.token:
        raise InvalidTokenError("The request has no bearer token.")
    return authorization.token


def open_mail_store() -> MailStore:
    token = get_bearer_token()
    return find_store_provider(token).open_mail_store(token)


def open_collection_store() -> CollectionStore:
    token = get_bearer_token()
    return find_store_provider(token).open_collection_store(token)
