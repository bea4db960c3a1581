"""Changes to a panel. Each one locks the panel's row, which also serializes its alerts."""

from collections.abc import Sequence
from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, select, update
from sqlalchemy.orm import selectinload

from duskpanel_hub.alerts.models import Alert, AlertKind
from duskpanel_hub.alerts.service import update_alerts
from duskpanel_hub.backups.models import Backup
from duskpanel_hub.clock import get_current_time
from duskpanel_hub.errors import ApiError, ErrorCode
from duskpanel_hub.extensions import db, socketio
from duskpanel_hub.panels.models import Panel
from duskpanel_hub.panels.schemas import PanelIdentitySchema, PanelSchema
from duskpanel_hub.realtime import PANEL_NAMESPACE, publish_on_commit

panel_schema = PanelSchema()
identity_schema = PanelIdentitySchema()


def lock_panel_by_token(token_id: UUID) -> Panel:
    panel = db.session.scalar(select(Panel).filter_by(token_id=token_id).with_for_update())
    if panel is None:
        raise ApiError(ErrorCode.INVALID_TOKEN)
    return panel


def lock_available_panels(*conditions: ColumnElement[bool]) -> Sequence[Panel]:
    """Lock the matching panels, skipping those that another transaction holds."""
    query = select(Panel).where(*conditions).options(selectinload(Panel.open_alerts))
    # Commits do not expire instances, so one from an earlier transaction could be stale.
    query = query.execution_options(populate_existing=True)
    return db.session.scalars(query.with_for_update(skip_locked=True)).all()


def publish_panel(panel: Panel) -> None:
    publish_on_commit(panel.user_id, "panel_updated", panel_schema.dump(panel))


def update_settings(panel: Panel, name: str | None, alerts_enabled: bool | None) -> None:
    if name is not None:
        panel.name = name
        db.session.execute(update(Backup).filter_by(panel_id=panel.id).values(panel_name=name))
    if alerts_enabled is not None:
        panel.alerts_enabled = alerts_enabled
        update_alerts(panel)
    publish_panel(panel)
    db.session.commit()
    if name is not None and panel.is_online:
        identity = identity_schema.dump(panel)
        socketio.emit("panel_renamed", identity, namespace=PANEL_NAMESPACE, to=panel.socket_id)


def apply_status(panel: Panel, status: dict[str, Any]) -> None:
    """Replace the status in the caller's transaction."""
    panel.status = status
    panel.last_seen_at = get_current_time()
    if status["page_error"] is not None:
        panel.page_failing_since = panel.page_failing_since or panel.last_seen_at
    elif status["is_page_stable"]:
        panel.page_failing_since = None
    update_alerts(panel)
    publish_panel(panel)


def start_due_alerts() -> None:
    """Start the alerts that become due through elapsed time, without an event from the panel."""
    is_offline = Panel.socket_id.is_(None)
    is_page_failing = ~is_offline & Panel.page_failing_since.is_not(None)
    candidates = lock_available_panels(
        Panel.alerts_enabled.is_(True),
        (is_offline & ~Panel.open_alerts.any(Alert.kind == AlertKind.OFFLINE))
        | (is_page_failing & ~Panel.open_alerts.any(Alert.kind == AlertKind.PAGE_FAILING)),
    )
    for panel in candidates:
        if update_alerts(panel):
            publish_panel(panel)
    db.session.commit()


def publish_mailed_alerts(max_age: timedelta) -> None:
    """Publish a recent `mailed_at` on behalf of the worker, which holds no sockets."""
    is_recently_mailed = Alert.mailed_at > get_current_time() - max_age
    for panel in lock_available_panels(Panel.open_alerts.any(is_recently_mailed)):
        publish_panel(panel)
    db.session.commit()
