"""Short single-use codes that people read and type, for pairing and password reset."""

import hmac
import secrets
import unicodedata

from flask import current_app
from marshmallow import validate

from duskpanel_hub.schemas import Text

# Omits 0, 1, I, L and O, which are easily confused.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"


class Code(Text):
    def __init__(self) -> None:
        super().__init__(
            required=True,
            validate=validate.Length(1, 64),
            metadata={"description": "Such as `K7QM-2XWD`. Case, spaces and dashes are ignored."},
        )


def generate_code() -> str:
    characters = "".join(secrets.choice(CODE_ALPHABET) for _ in range(8))
    return f"{characters[:4]}-{characters[4:]}"


def hash_code(code: str) -> str:
    """Hash `code` as typed. The hash is keyed, because 40 bits could be searched offline."""
    normalized_code = "".join(filter(str.isalnum, unicodedata.normalize("NFKC", code))).upper()
    secret_key = current_app.config["SECRET_KEY"]
    return hmac.new(secret_key.encode(), normalized_code.encode(), "sha256").hexdigest()
