from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from duskpanel_hub.accounts.models import User
from duskpanel_hub.alerts.models import Alert
from duskpanel_hub.database import DefaultNow, Model, UserId, UuidPrimaryKey


class Panel(Model):
    """A paired device. Revoking its token deletes it."""

    __tablename__ = "panels"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserId]
    token_id: Mapped[UUID] = mapped_column(
        ForeignKey("access_tokens.id", ondelete="CASCADE"), unique=True
    )
    name: Mapped[str]
    alerts_enabled: Mapped[bool] = mapped_column(default=True)
    paired_at: Mapped[DefaultNow]
    socket_id: Mapped[str | None]
    last_seen_at: Mapped[DefaultNow]
    # The latest PanelStatusSchema payload. Earlier ones are not kept.
    status: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    page_failing_since: Mapped[datetime | None]

    user: Mapped[User] = relationship()
    open_alerts: Mapped[list[Alert]] = relationship(
        primaryjoin="and_(Alert.panel_id == Panel.id, Alert.ended_at.is_(None))",
        order_by=Alert.started_at,
        viewonly=True,
    )

    @property
    def is_online(self) -> bool:
        return self.socket_id is not None


class PairingCode(Model):
    __tablename__ = "pairing_codes"

    code_hash: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UserId]
    expires_at: Mapped[datetime]
