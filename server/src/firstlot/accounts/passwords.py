import unicodedata
from threading import Semaphore

from passlib.context import CryptContext

# Each Argon2 hash allocates 64 MB.
MAX_CONCURRENT_HASHES = 4

_context = CryptContext(schemes=["argon2"])
_semaphore = Semaphore(MAX_CONCURRENT_HASHES)


def _normalize_password(password: str) -> str:
    """Keyboards encode an accented letter in different ways."""
    return unicodedata.normalize("NFKC", password)


def hash_password(password: str) -> str:
    with _semaphore:
        return _context.hash(_normalize_password(password))


def verify_password(password: str, password_hash: str | None) -> bool:
    """Take the same time when `password_hash` is `None`, so timing reveals no account."""
    with _semaphore:
        if password_hash is None:
            _context.dummy_verify()
            return False
        return _context.verify(_normalize_password(password), password_hash)
