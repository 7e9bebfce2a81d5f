import base64
import hashlib
import hmac
import unicodedata

import bcrypt

from kithmail.cooperative import run_in_native_thread


def compute_hash(password: str, salt: bytes) -> bytes:
    # RFC 8265 section 4.2: keyboards differ in how they compose accented letters.
    normalized_password = unicodedata.normalize("NFC", password)
    # bcrypt accepts at most 72 bytes, so it receives a digest, as its documentation advises.
    digest = base64.b64encode(hashlib.sha256(normalized_password.encode()).digest())
    return run_in_native_thread(lambda: bcrypt.hashpw(digest, salt))


def hash_password(password: str, cost: int) -> str:
    return compute_hash(password, bcrypt.gensalt(cost)).decode()


def verify_password(password: str, password_hash: str) -> bool:
    return hmac.compare_digest(compute_hash(password, password_hash.encode()), password_hash.encode())
