"""Socket.IO namespaces and the events that owners receive."""

from typing import Any
from uuid import UUID

from sqlalchemy import event
from sqlalchemy.orm import Session

from duskpanel_hub.extensions import db, socketio

OWNER_NAMESPACE = "/owner"
PANEL_NAMESPACE = "/panel"
PENDING_EVENTS_KEY = "pending_owner_events"


def publish_on_commit(user_id: UUID, event_name: str, payload: Any) -> None:
    """Emit an event to the owner's sockets if and when the current transaction commits."""
    db.session.info.setdefault(PENDING_EVENTS_KEY, []).append((user_id, event_name, payload))


def get_local_socket_ids(namespace: str) -> set[str]:
    """Return the authenticated sockets of `namespace` that this process holds."""
    manager = socketio.server.manager
    return {
        socket_id
        for socket_id, _ in manager.get_participants(namespace, None)
        if manager.is_connected(socket_id, namespace)
    }


def close_socket(socket_id: str, namespace: str) -> None:
    """Disconnect a socket on whichever process holds it. An unknown `socket_id` is ignored."""
    socketio.server.disconnect(socket_id, namespace=namespace)


@event.listens_for(db.session, "after_commit")
def _emit_pending_events(session: Session) -> None:
    for user_id, event_name, payload in session.info.pop(PENDING_EVENTS_KEY, []):
        socketio.emit(event_name, payload, namespace=OWNER_NAMESPACE, to=str(user_id))


@event.listens_for(db.session, "after_rollback")
def _discard_pending_events(session: Session) -> None:
    session.info.pop(PENDING_EVENTS_KEY, None)
