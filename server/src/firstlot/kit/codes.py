"""Random identifiers, and the single-use codes that are sent by e-mail."""

import hmac
import secrets
import string
from typing import Annotated

from pydantic import AfterValidator, SecretStr, StringConstraints

ID_ALPHABET = string.ascii_letters + string.digits + "_-"
ID_LENGTH = 21
# Omits 0, 1, I, L and O, which are easily misread.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
CODE_LENGTH = 8


def generate_id() -> str:
    return "".join(secrets.choice(ID_ALPHABET) for _ in range(ID_LENGTH))


def generate_code() -> str:
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH))


def format_code(code: str) -> str:
    midpoint = CODE_LENGTH // 2
    return f"{code[:midpoint]}-{code[midpoint:]}"


def normalize_code(text: str) -> str:
    return "".join(character for character in text.upper() if character.isalnum())


def compute_digest(secret: SecretStr, value: str) -> str:
    """Return a keyed hash of `value`, which is too short to resist an unkeyed search."""
    return hmac.digest(secret.get_secret_value().encode(), value.encode(), "sha256").hex()


Code = Annotated[
    str, StringConstraints(min_length=1, max_length=40), AfterValidator(normalize_code)
]
