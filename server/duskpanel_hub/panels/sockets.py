"""The Socket.IO namespace that panels connect to."""

import logging
from collections.abc import Callable
from typing import Any
from uuid import UUID

from flask import session
from marshmallow import Schema, ValidationError

from duskpanel_hub.accounts.models import AccessToken, TokenKind
from duskpanel_hub.accounts.sockets import AuthenticatedNamespace, get_socket_id
from duskpanel_hub.activity.models import ActivityKind
from duskpanel_hub.activity.service import record_activity
from duskpanel_hub.database import DATABASE_OUTAGE_ERRORS, summarize_error
from duskpanel_hub.errors import ApiError, ErrorCode
from duskpanel_hub.extensions import db
from duskpanel_hub.panels.connections import connect_panel, disconnect_panel
from duskpanel_hub.panels.models import Panel
from duskpanel_hub.panels.service import apply_status, lock_panel_by_token
from duskpanel_hub.panels.socket_schemas import PageRecoverySchema, PanelStatusSchema
from duskpanel_hub.realtime import PANEL_NAMESPACE, close_socket

Acknowledgement = dict[str, Any]

logger = logging.getLogger(__name__)
status_schema = PanelStatusSchema()
recovery_schema = PageRecoverySchema()


class PanelNamespace(AuthenticatedNamespace):
    token_kind = TokenKind.PANEL

    def register_connection(self, token: AccessToken) -> None:
        connect_panel(token.id, get_socket_id())

    def unregister_connection(self, token_id: UUID) -> None:
        disconnect_panel(token_id, get_socket_id())

    def on_status(self, payload: Any = None, *_extra_arguments: Any) -> Acknowledgement:
        return _handle_event(status_schema, payload, apply_status)

    def on_page_recovered(self, payload: Any = None, *_extra_arguments: Any) -> Acknowledgement:
        return _handle_event(recovery_schema, payload, _record_recovery)


def _record_recovery(panel: Panel, recovery: dict[str, Any]) -> None:
    record_activity(panel, ActivityKind(f"{recovery['reason']}_page_recovered"))


def _handle_event(
    schema: Schema, payload: Any, apply_event: Callable[[Panel, dict[str, Any]], None]
) -> Acknowledgement:
    """Validate `payload` and apply it to this socket's panel in one transaction."""
    try:
        event = schema.load(payload)
        apply_event(lock_panel_by_token(session[TokenKind.PANEL]), event)
        db.session.commit()
    except ValidationError as error:
        return {"ok": False, "error": ApiError(ErrorCode.VALIDATION_FAILED, error.messages).body}
    except ApiError as error:
        return {"ok": False, "error": error.body}
    except DATABASE_OUTAGE_ERRORS as error:
        logger.error("Panel event not stored: %s", summarize_error(error))
        db.session.close()
        # A panel sends its status after each connect, so disconnecting it recovers a lost status.
        close_socket(get_socket_id(), PANEL_NAMESPACE)
        return {"ok": False, "error": ApiError(ErrorCode.SERVICE_UNAVAILABLE).body}
    return {"ok": True}
