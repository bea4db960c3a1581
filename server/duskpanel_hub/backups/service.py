import re

from flask import current_app
from sqlalchemy import delete, select

from duskpanel_hub.activity.models import ActivityKind
from duskpanel_hub.activity.service import record_activity
from duskpanel_hub.backups.models import Backup, BackupCopy
from duskpanel_hub.extensions import db
from duskpanel_hub.panels.models import Panel

MAX_BACKUPS_PER_PANEL = 20


def store_backup(panel: Panel, content: str) -> tuple[Backup, bool]:
    """Store `content` for a locked `panel`, unless it equals the panel's newest backup.

    Return the newest backup and whether this call created it.
    """
    newest_first = select(Backup).filter_by(panel_id=panel.id).order_by(Backup.id.desc())
    newest_backup = db.session.scalar(newest_first.limit(1))
    if newest_backup and newest_backup.content == content:
        return newest_backup, False

    backup = Backup(
        user_id=panel.user_id,
        panel_id=panel.id,
        panel_name=panel.name,
        content=content,
        size_bytes=len(content.encode()),
    )
    db.session.add(backup)
    record_activity(panel, ActivityKind.BACKUP_CREATED)
    surplus_ids = newest_first.with_only_columns(Backup.id).offset(MAX_BACKUPS_PER_PANEL)
    db.session.execute(delete(Backup).where(Backup.id.in_(surplus_ids)))
    if current_app.config["S3_BUCKET"]:
        db.session.add(
            BackupCopy(user_id=panel.user_id, object_key=build_object_key(backup), content=content)
        )
    db.session.commit()
    return backup, True


def build_object_key(backup: Backup) -> str:
    """Return a key in which the panel's name is recognizable but adds no path segment."""
    slug = "-".join(re.findall(r"\w+", backup.panel_name.lower())) or "panel"
    file_name = f"{backup.created_at:%Y%m%dT%H%M%SZ}-{backup.id}.json"
    return f"{backup.user_id}/{slug}-{backup.panel_id}/{file_name}"
