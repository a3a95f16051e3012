"""Hashes of passwords, codes and addresses."""

import hmac
import unicodedata
from threading import BoundedSemaphore

from flask import current_app
from werkzeug.security import check_password_hash, generate_password_hash

# scrypt allocates 32 MB per call, so this bounds a worker's memory.
scrypt_semaphore = BoundedSemaphore(2)


def hash_password(password: str) -> str:
    with scrypt_semaphore:
        return generate_password_hash(normalize_password(password))


def check_password(password_hash: str | None, password: str) -> bool:
    """Take the same time without `password_hash`, so that timing reveals no account."""
    if password_hash is None:
        hash_password(password)
        return False
    with scrypt_semaphore:
        return check_password_hash(password_hash, normalize_password(password))


def normalize_password(password: str) -> str:
    """Keyboards differ in whether they compose an accented letter into one code point."""
    return unicodedata.normalize("NFKC", password)


def hash_secret(value: str) -> str:
    """Return a keyed hash. An unkeyed hash of a code or an address can be reversed by search."""
    return hmac.new(current_app.config["SECRET_KEY"].encode(), value.encode(), "sha256").hexdigest()
