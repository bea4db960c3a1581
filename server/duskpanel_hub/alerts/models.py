from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from duskpanel_hub.database import Model, UuidPrimaryKey
from duskpanel_hub.jobs import Job


class AlertKind(StrEnum):
    OFFLINE = auto()
    PAGE_FAILING = auto()
    BATTERY_LOW = auto()


class AlertTransition(StrEnum):
    STARTED = auto()
    ENDED = auto()


class Alert(Model):
    __tablename__ = "alerts"
    __table_args__ = (
        Index(None, "panel_id", "kind", unique=True, postgresql_where="ended_at IS NULL"),
    )

    id: Mapped[UuidPrimaryKey]
    panel_id: Mapped[UUID] = mapped_column(ForeignKey("panels.id", ondelete="CASCADE"), index=True)
    kind: Mapped[AlertKind]
    started_at: Mapped[datetime]
    mailed_at: Mapped[datetime | None]
    ended_at: Mapped[datetime | None]


class AlertMail(Job):
    __tablename__ = "alert_mails"

    alert_id: Mapped[UUID] = mapped_column(ForeignKey("alerts.id", ondelete="CASCADE"), index=True)
    recipient: Mapped[str]
    subject: Mapped[str]
    body: Mapped[str]

    alert: Mapped[Alert] = relationship()
