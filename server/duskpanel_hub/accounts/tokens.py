"""Issues, looks up and revokes session, panel and API tokens."""

import hashlib
import secrets
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, delete, func, select, update

from duskpanel_hub.accounts.models import SESSION_IDLE_LIFETIME, AccessToken, TokenKind
from duskpanel_hub.clock import get_current_time
from duskpanel_hub.extensions import db
from duskpanel_hub.realtime import (
    OWNER_NAMESPACE,
    PANEL_NAMESPACE,
    close_socket,
    get_local_socket_ids,
)

# Spares most requests a write.
LAST_USED_RESOLUTION = timedelta(minutes=1)
TOKEN_QUERY = select(AccessToken).where(AccessToken.secret_hash == bindparam("secret_hash"))


def issue_token(user_id: UUID, kind: TokenKind, name: str | None = None) -> tuple[AccessToken, str]:
    """Add a token to the transaction. Return it with its secret, which is not stored."""
    secret = f"dusk_{kind}_{secrets.token_urlsafe(32)}"
    token = AccessToken(user_id=user_id, kind=kind, name=name, secret_hash=hash_secret(secret))
    if kind is TokenKind.SESSION:
        token.last_used_at = get_current_time()
    db.session.add(token)
    db.session.flush()
    return token, secret


def hash_secret(secret: str) -> str:
    return hashlib.sha256(secret.encode()).hexdigest()


def authenticate_token(secret: str) -> AccessToken | None:
    """Return the unexpired token for `secret` and record its use."""
    token = db.session.scalar(TOKEN_QUERY, {"secret_hash": hash_secret(secret)})
    if token is None:
        return None
    now = get_current_time()
    idle_time = now - token.last_used_at if token.last_used_at else timedelta.max
    if token.kind is TokenKind.SESSION and idle_time > SESSION_IDLE_LIFETIME:
        return None
    if idle_time > LAST_USED_RESOLUTION:
        db.session.execute(update(AccessToken).filter_by(id=token.id).values(last_used_at=now))
        db.session.commit()
    return token


def revoke_tokens(*conditions: ColumnElement[bool]) -> int:
    """Delete the matching tokens, commit, close their sockets and return the token count."""
    revoked_tokens = db.session.execute(
        delete(AccessToken).where(*conditions).returning(AccessToken.kind, AccessToken.socket_ids)
    ).all()
    db.session.commit()
    for kind, socket_ids in revoked_tokens:
        for socket_id in socket_ids:
            close_socket(socket_id, PANEL_NAMESPACE if kind is TokenKind.PANEL else OWNER_NAMESPACE)
    return len(revoked_tokens)


def attach_socket(token_id: UUID, socket_id: str) -> bool:
    """Register `socket_id` and lock the token's row. Return False if it was revoked meanwhile."""
    socket_ids = func.array_append(AccessToken.socket_ids, socket_id)
    statement = update(AccessToken).filter_by(id=token_id).values(socket_ids=socket_ids)
    return db.session.scalar(statement.returning(AccessToken.id)) is not None


def detach_socket(token_id: UUID, socket_id: str) -> None:
    socket_ids = func.array_remove(AccessToken.socket_ids, socket_id)
    db.session.execute(update(AccessToken).filter_by(id=token_id).values(socket_ids=socket_ids))


def close_revoked_owner_sockets() -> None:
    """Close sockets whose session was ended by the CLI or worker, which cannot reach them."""
    local_socket_ids = get_local_socket_ids(OWNER_NAMESPACE)
    valid_socket_ids = db.session.scalars(
        select(func.unnest(AccessToken.socket_ids)).where(AccessToken.kind == TokenKind.SESSION)
    )
    for socket_id in local_socket_ids.difference(valid_socket_ids):
        close_socket(socket_id, OWNER_NAMESPACE)
