"""Tracks which panels are online.

A panel is online while its row has a `socket_id`. A process that dies cannot clear that column, so
it is a lease: the process that holds the socket renews `last_seen_at`, and any process expires it.
"""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select, update

from duskpanel_hub.accounts.tokens import detach_socket
from duskpanel_hub.alerts.service import update_alerts
from duskpanel_hub.clock import get_current_time
from duskpanel_hub.extensions import db
from duskpanel_hub.panels.models import Panel
from duskpanel_hub.panels.service import lock_available_panels, lock_panel_by_token, publish_panel
from duskpanel_hub.realtime import PANEL_NAMESPACE, close_socket, get_local_socket_ids

LEASE_DURATION = timedelta(seconds=60)


def connect_panel(token_id: UUID, socket_id: str) -> None:
    """Make `socket_id` the panel's only socket."""
    panel = lock_panel_by_token(token_id)
    replaced_socket_id = panel.socket_id
    panel.socket_id = socket_id
    now = get_current_time()
    if panel.page_failing_since:
        # Time spent offline does not count toward the page alert's delay.
        panel.page_failing_since += now - panel.last_seen_at
    panel.last_seen_at = now
    update_alerts(panel)
    publish_panel(panel)
    if replaced_socket_id:
        detach_socket(token_id, replaced_socket_id)
    db.session.commit()
    # After the commit, because the disconnect handler locks the same rows.
    if replaced_socket_id:
        close_socket(replaced_socket_id, PANEL_NAMESPACE)


def disconnect_panel(token_id: UUID, socket_id: str) -> None:
    """Mark the panel offline, unless it was unpaired or a newer socket replaced `socket_id`."""
    panel = db.session.scalar(
        select(Panel).filter_by(token_id=token_id, socket_id=socket_id).with_for_update()
    )
    if panel:
        panel.last_seen_at = get_current_time()
        _mark_offline(panel)


def renew_leases() -> None:
    """Renew the leases of this process's sockets. A socket without one must reconnect."""
    local_socket_ids = get_local_socket_ids(PANEL_NAMESPACE)
    renewed_socket_ids = db.session.scalars(
        update(Panel)
        .where(Panel.socket_id.in_(local_socket_ids))
        .values(last_seen_at=get_current_time())
        .returning(Panel.socket_id)
    ).all()
    db.session.commit()
    for socket_id in local_socket_ids.difference(renewed_socket_ids):
        close_socket(socket_id, PANEL_NAMESPACE)


def expire_leases() -> None:
    is_expired = Panel.last_seen_at < get_current_time() - LEASE_DURATION
    for panel in lock_available_panels(Panel.socket_id.is_not(None), is_expired):
        _mark_offline(panel)
    db.session.commit()


def _mark_offline(panel: Panel) -> None:
    panel.socket_id = None
    if panel.status:
        # Display state is live data only. Next to `last_seen_at` it would be history.
        panel.status = {**panel.status, "display_state": None}
    publish_panel(panel)
