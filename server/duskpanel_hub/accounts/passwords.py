"""Argon2 hashing, run on gevent's thread pool so that a sign-in stalls no socket."""

import secrets
from functools import cache

import gevent
from argon2 import PasswordHasher
from argon2.exceptions import VerifyMismatchError

password_hasher = PasswordHasher()


def hash_password(password: str) -> str:
    return str(gevent.get_hub().threadpool.apply(password_hasher.hash, (password,)))


def verify_password(password_hash: str | None, password: str) -> bool:
    """Check `password`. A `password_hash` of None (no such account) takes as long and fails."""
    decoy_hash = _get_decoy_hash()
    arguments = (password_hash or decoy_hash, password)
    return bool(gevent.get_hub().threadpool.apply(_is_matching_hash, arguments))


def _is_matching_hash(password_hash: str, password: str) -> bool:
    try:
        return password_hasher.verify(password_hash, password)
    except VerifyMismatchError:
        return False


@cache
def _get_decoy_hash() -> str:
    return hash_password(secrets.token_urlsafe())
