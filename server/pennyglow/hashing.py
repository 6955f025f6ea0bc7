"""Hashes for passwords and PINs (slow) and for generated tokens and codes (keyed, fast)."""

import base64
import hashlib
import hmac
import secrets
import unicodedata

import bcrypt
import gevent

from pennyglow.services import get_service
from pennyglow.settings import Settings


def hash_password(password: str) -> str:
    salt = bcrypt.gensalt(get_service(Settings).bcrypt_rounds)
    # The thread pool keeps bcrypt from blocking the other greenlets of this process.
    arguments = (_digest_password(password), salt)
    password_hash: bytes = gevent.get_hub().threadpool.apply(bcrypt.hashpw, arguments)
    return password_hash.decode()


def verify_password(password: str, password_hash: str | None) -> bool:
    """Compare password with password_hash. None never matches, and takes as long to compare."""
    if password_hash is None:
        hash_password(password)
        return False
    arguments = (_digest_password(password), password_hash.encode())
    return bool(gevent.get_hub().threadpool.apply(bcrypt.checkpw, arguments))


def hash_token(token: str) -> str:
    key = get_service(Settings).secret_key.get_secret_value().encode()
    return hmac.new(key, token.encode(), hashlib.sha256).hexdigest()


def generate_six_digit_code() -> str:
    return f"{secrets.randbelow(1_000_000):06d}"


def _digest_password(password: str) -> bytes:
    """bcrypt accepts at most 72 bytes, so it receives a digest of the password."""
    normalized_password = unicodedata.normalize("NFKC", password)
    return base64.b64encode(hashlib.sha256(normalized_password.encode()).digest())
