"""Signs tokens with the current secret key, and verifies those of the previous keys too."""

import hmac

from flask import Flask
from flask_jwt_extended import JWTManager
from jwt import Key
from pydantic import SecretStr

from kithmail.settings import Settings


def derive_signing_key(secret_key: SecretStr) -> tuple[str, Key]:
    """Return a key id (RFC 7515 section 4.1.4) and a key that is independent of the gateway's."""
    digest = hmac.digest(secret_key.get_secret_value().encode(), b"vendor session", "sha512").hex()
    return digest[:8], Key.load(digest[64:], "HS256")


def init_signing_keys(app: Flask, settings: Settings) -> None:
    current_key_id, current_key = derive_signing_key(settings.secret_key)
    previous_keys = dict(map(derive_signing_key, settings.previous_secret_keys))
    app.config.update(
        JWT_SECRET_KEY=current_key,
        JWT_ACCESS_TOKEN_EXPIRES=settings.session_lifetime,
        JWT_COOKIE_CSRF_PROTECT=False,
    )
    manager = JWTManager(app)
    manager.additional_headers_loader(lambda _identity: {"kid": current_key_id})
    manager.decode_key_loader(lambda header, _claims: previous_keys.get(header.get("kid"), current_key))
