"""Token authentication for Socket.IO namespaces, and the owner's namespace."""

import logging
from typing import Any, ClassVar
from uuid import UUID

import flask_socketio
from flask import current_app, request, session
from marshmallow import ValidationError

from duskpanel_hub.accounts.models import AccessToken, TokenKind
from duskpanel_hub.accounts.schemas import SocketAuthSchema
from duskpanel_hub.accounts.tokens import attach_socket, authenticate_token, detach_socket
from duskpanel_hub.database import DATABASE_OUTAGE_ERRORS, summarize_error
from duskpanel_hub.errors import ApiError, ErrorCode
from duskpanel_hub.extensions import db

logger = logging.getLogger(__name__)
auth_schema = SocketAuthSchema()


class SocketRefusedError(flask_socketio.ConnectionRefusedError):
    def __init__(self, error_code: ErrorCode) -> None:
        super().__init__(error_code.code, ApiError(error_code).body)


def get_socket_id() -> str:
    return str(request.sid)  # type: ignore[attr-defined]


class AuthenticatedNamespace(flask_socketio.Namespace):
    """Accepts tokens of `token_kind` and keeps the token's id in `session[token_kind]`.

    A device that is both panel and remote can join both namespaces over one connection, and they
    then share one session.
    """

    token_kind: ClassVar[TokenKind]

    def register_connection(self, token: AccessToken) -> None:
        """Hook that runs in the transaction that accepts the socket."""

    def unregister_connection(self, token_id: UUID) -> None:
        """Hook that runs in the transaction that releases the socket."""

    def on_connect(self, auth: Any = None) -> None:
        try:
            token = self._authenticate_socket(auth)
            session[self.token_kind] = token.id
            self.register_connection(token)
            db.session.commit()
        except DATABASE_OUTAGE_ERRORS:
            raise SocketRefusedError(ErrorCode.SERVICE_UNAVAILABLE) from None

    def on_disconnect(self, reason: str | None = None) -> None:
        token_id = session.get(self.token_kind)
        if token_id is None:
            return
        try:
            # A new context has its own database session. An `emit` to a dead socket runs this
            # handler inside the emitting request, possibly while that one is committing.
            with current_app.app_context():
                detach_socket(token_id, get_socket_id())
                self.unregister_connection(token_id)
                db.session.commit()
        except DATABASE_OUTAGE_ERRORS as error:
            # A panel's lease expires instead.
            logger.error("Disconnect not stored: %s", summarize_error(error))

    def _authenticate_socket(self, auth: Any) -> AccessToken:
        try:
            token = authenticate_token(auth_schema.load(auth)["token"])
        except ValidationError:
            token = None
        if token and token.kind is not self.token_kind:
            raise SocketRefusedError(ErrorCode.WRONG_TOKEN_KIND)
        if token is None or not attach_socket(token.id, get_socket_id()):
            raise SocketRefusedError(ErrorCode.INVALID_TOKEN)
        return token


class OwnerNamespace(AuthenticatedNamespace):
    token_kind = TokenKind.SESSION

    def register_connection(self, token: AccessToken) -> None:
        flask_socketio.join_room(str(token.user_id))
