"""The gateway token: the user's credentials, encrypted so that only the app has to keep them."""

import base64
import json
from dataclasses import asdict
from datetime import UTC, datetime, timedelta

from cryptography.fernet import Fernet, InvalidToken, MultiFernet
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.kdf.hkdf import HKDF
from pydantic import SecretStr

from kithmail.errors import InvalidTokenError
from kithmail.records.gateway import GatewayLogin, MailLogin, ServerSettings, VerifiedDavLogin
from kithmail.records.sessions import Session

TOKEN_PREFIX = "gateway"


def derive_fernet(secret_key: SecretStr) -> Fernet:
    derivation = HKDF(SHA256(), length=32, salt=None, info=b"kithmail gateway token")
    return Fernet(base64.urlsafe_b64encode(derivation.derive(secret_key.get_secret_value().encode())))


class TokenCipher:
    """Encrypts with the first of `secret_keys`, and decrypts with any of them."""

    def __init__(self, secret_keys: list[SecretStr], lifetime: timedelta) -> None:
        self._fernet = MultiFernet(map(derive_fernet, secret_keys))
        self._lifetime = lifetime

    def issue_token(self, login: GatewayLogin) -> Session:
        expires_at = datetime.now(UTC) + self._lifetime
        payload = json.dumps(asdict(login) | {"expires_at": expires_at.isoformat()})
        return Session(f"{TOKEN_PREFIX}.{self._fernet.encrypt(payload.encode()).decode()}", expires_at)

    def read_token(self, token: str) -> tuple[GatewayLogin, datetime]:
        """Return the login that `token` contains, and the time at which it expires."""
        ciphertext = token.removeprefix(f"{TOKEN_PREFIX}.").encode("ascii", "replace")
        try:
            payload = json.loads(self._fernet.decrypt(ciphertext))
        except InvalidToken as error:
            raise InvalidTokenError("The gateway token is invalid.") from error
        expires_at = datetime.fromisoformat(payload["expires_at"])
        if expires_at <= datetime.now(UTC):
            raise InvalidTokenError("The gateway token has expired.")

        mail, dav = payload["mail"], payload["dav"]
        if mail:
            mail = MailLogin(**mail | {name: ServerSettings(**mail[name]) for name in ("imap", "smtp")})
        return GatewayLogin(payload["password"], mail, VerifiedDavLogin(**dav) if dav else None), expires_at
