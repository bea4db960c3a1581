from uuid import UUID

from sqlalchemy import Index, exists
from sqlalchemy.orm import Mapped, column_property, mapped_column

from duskpanel_hub.database import DefaultNow, Model, SerialPrimaryKey, UserId
from duskpanel_hub.jobs import Job
from duskpanel_hub.panels.models import Panel


class Backup(Model):
    __tablename__ = "backups"
    __table_args__ = (Index(None, "user_id", "id"), Index(None, "panel_id", "id"))

    id: Mapped[SerialPrimaryKey]
    user_id: Mapped[UserId] = mapped_column(index=False)
    # Not a foreign key: backups outlive their panel and stay grouped by it.
    panel_id: Mapped[UUID] = mapped_column()
    panel_name: Mapped[str]
    # Text, because JSONB would reorder keys and rewrite numbers.
    content: Mapped[str] = mapped_column(deferred=True)
    size_bytes: Mapped[int]
    created_at: Mapped[DefaultNow]

    is_panel_paired: Mapped[bool] = column_property(exists().where(Panel.id == panel_id))


class BackupCopy(Job):
    """A pending upload. It holds the content, because a long outage can outlast the backup."""

    __tablename__ = "backup_copies"

    user_id: Mapped[UserId]
    object_key: Mapped[str]
    content: Mapped[str]
