from datetime import timedelta
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from duskpanel_hub.database import DefaultNow, Model, SerialPrimaryKey, UserId

ACTIVITY_RETENTION = timedelta(days=30)


class ActivityKind(StrEnum):
    """Commands are absent on purpose: their history would reveal display state and presence."""

    PANEL_PAIRED = auto()
    PANEL_UNPAIRED = auto()
    BACKUP_CREATED = auto()
    FROZEN_PAGE_RECOVERED = auto()
    CRASHED_PAGE_RECOVERED = auto()
    OFFLINE_STARTED = auto()
    OFFLINE_ENDED = auto()
    PAGE_FAILING_STARTED = auto()
    PAGE_FAILING_ENDED = auto()
    BATTERY_LOW_STARTED = auto()
    BATTERY_LOW_ENDED = auto()


class ActivityEvent(Model):
    __tablename__ = "activity_events"
    __table_args__ = (Index(None, "user_id", "id"), Index(None, "panel_id", "id"))

    id: Mapped[SerialPrimaryKey]
    user_id: Mapped[UserId] = mapped_column(index=False)
    panel_id: Mapped[UUID | None] = mapped_column(ForeignKey("panels.id", ondelete="SET NULL"))
    panel_name: Mapped[str]
    kind: Mapped[ActivityKind]
    created_at: Mapped[DefaultNow] = mapped_column(index=True)
