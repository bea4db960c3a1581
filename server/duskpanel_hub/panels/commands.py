"""Relays a command to a panel and waits for its acknowledgement."""

from queue import Empty, Queue
from typing import Any
from uuid import UUID

from flask import current_app
from marshmallow import ValidationError
from sqlalchemy import bindparam, select

from duskpanel_hub.errors import ApiError, ErrorCode
from duskpanel_hub.extensions import db, socketio
from duskpanel_hub.panels.models import Panel
from duskpanel_hub.panels.socket_schemas import (
    COMMAND_REFUSALS,
    CommandAcknowledgementSchema,
    CommandSchema,
)
from duskpanel_hub.realtime import PANEL_NAMESPACE

SOCKET_QUERY = select(Panel.socket_id).filter_by(
    id=bindparam("panel_id"), user_id=bindparam("user_id")
)

command_schema = CommandSchema()
acknowledgement_schema = CommandAcknowledgementSchema()


def relay_command(user_id: UUID, panel_id: UUID, command: dict[str, str]) -> None:
    """Return once the panel has carried out `command`. Raise ApiError otherwise."""
    socket_id = _get_socket_id(user_id, panel_id)
    # Unresponsive panels would otherwise exhaust the connection pool.
    db.session.close()
    try:
        acknowledgement = acknowledgement_schema.load(
            _call_panel(socket_id, command_schema.dump(command))
        )
    except ValidationError:
        raise ApiError(ErrorCode.INVALID_ACKNOWLEDGEMENT) from None
    if not acknowledgement["ok"]:
        raise ApiError(COMMAND_REFUSALS[acknowledgement["error"]])


def _get_socket_id(user_id: UUID, panel_id: UUID) -> str:
    row = db.session.execute(SOCKET_QUERY, {"panel_id": panel_id, "user_id": user_id}).first()
    if row is None:
        raise ApiError(ErrorCode.NOT_FOUND)
    socket_id: str | None = row.socket_id
    if socket_id is None:
        raise ApiError(ErrorCode.PANEL_OFFLINE)
    return socket_id


def _call_panel(socket_id: str, payload: Any) -> Any:
    """Like `socketio.call`, which leaks its callback after a timeout."""
    replies: Queue[Any] = Queue()

    def receive_reply(reply: Any = None, *_extra_arguments: Any) -> None:
        replies.put(reply)

    socketio.emit(
        "command", payload, namespace=PANEL_NAMESPACE, to=socket_id, callback=receive_reply
    )
    try:
        return replies.get(timeout=current_app.config["COMMAND_TIMEOUT_SECONDS"])
    except Empty:
        callbacks = socketio.server.manager.callbacks.get(socket_id, {})
        for callback_id in [key for key, value in callbacks.items() if value is receive_reply]:
            del callbacks[callback_id]
        raise ApiError(ErrorCode.COMMAND_TIMEOUT) from None
