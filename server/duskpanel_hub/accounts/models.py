from datetime import datetime, timedelta
from enum import StrEnum, auto

from flask_login import UserMixin
from sqlalchemy import Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from duskpanel_hub.database import DefaultNow, Model, UserId, UuidPrimaryKey
from duskpanel_hub.jobs import Job

SESSION_IDLE_LIFETIME = timedelta(days=90)


class User(Model):
    __tablename__ = "users"

    id: Mapped[UuidPrimaryKey]
    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str]
    reset_code_hash: Mapped[str | None]
    reset_code_expires_at: Mapped[datetime | None]
    created_at: Mapped[DefaultNow]


class TokenKind(StrEnum):
    SESSION = auto()
    PANEL = auto()
    API = auto()

    @property
    def security_scheme(self) -> str:
        return f"{self}Token"


class AccessToken(UserMixin, Model):
    """A bearer token. It is Flask-Login's `current_user`, because its kind sets the permissions."""

    __tablename__ = "access_tokens"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserId]
    kind: Mapped[TokenKind]
    secret_hash: Mapped[str] = mapped_column(unique=True)
    name: Mapped[str | None]
    # Lets any process close this token's sockets on revocation. A crash can leave stale ids.
    socket_ids: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list, deferred=True)
    created_at: Mapped[DefaultNow]
    last_used_at: Mapped[datetime | None]

    user: Mapped[User] = relationship()


class ResetMail(Job):
    """A requested reset mail.

    The worker looks up the account and generates the code, so the request takes the same time for
    every address and the code is never stored in clear text.
    """

    __tablename__ = "reset_mails"

    email: Mapped[str] = mapped_column(unique=True)
