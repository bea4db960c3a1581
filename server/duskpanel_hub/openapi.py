"""Writes openapi.json: `python -m duskpanel_hub.openapi`. Needs no configuration or database."""

import json
from typing import Any

from flask import Flask
from marshmallow import Schema

from duskpanel_hub.accounts.models import TokenKind
from duskpanel_hub.accounts.schemas import SocketAuthSchema
from duskpanel_hub.activity.schemas import ActivityEventSchema
from duskpanel_hub.api import HubApi, register_api
from duskpanel_hub.config import SERVER_DIRECTORY
from duskpanel_hub.errors import ErrorCode
from duskpanel_hub.panels import schemas as panel_schemas
from duskpanel_hub.panels import socket_schemas

DESCRIPTION = """\
Every error has the `Error` shape. An operation's `x-error-codes` lists the codes it can return.

`x-socketio` describes the Socket.IO namespaces. Connect to the default path `/socket.io` with
`transports: ['websocket']` and `auth: { token }`.

A refused connection raises `connect_error` with an error code as `message` and an `Error` as
`data`. `invalid_token` and `wrong_token_kind` are final; `service_unavailable` is temporary.

The hub disconnects a socket when its token is revoked, when a newer connection of the same panel
replaces it, or when it cannot store an event. Socket.IO clients do not reconnect by themselves
after that or after a refusal, so call `connect()` again with a backoff of at most 30 seconds until
it succeeds or the refusal is final. Events are not replayed: after each `connect`, a panel sends
`status` and an owner refetches its lists.
"""

TOKEN_DESCRIPTIONS = {
    TokenKind.SESSION: "From `signIn`. Expires after 90 days without use.",
    TokenKind.PANEL: "From `pairPanel`. Reaches only that panel's own resources.",
    TokenKind.API: "From `createApiToken`. Reads panel status and sends commands.",
}
REFUSALS = (ErrorCode.INVALID_TOKEN, ErrorCode.WRONG_TOKEN_KIND, ErrorCode.SERVICE_UNAVAILABLE)
OPENAPI_PATH = SERVER_DIRECTORY / "openapi.json"


def render_document() -> str:
    api = register_api(Flask(__name__))
    for kind, description in TOKEN_DESCRIPTIONS.items():
        api.spec.components.security_scheme(
            kind.security_scheme, {"type": "http", "scheme": "bearer", "description": description}
        )
    namespaces = _describe_namespaces(api)
    document = {**api.spec.to_dict(), "x-socketio": namespaces}
    document["info"]["description"] = DESCRIPTION
    # The schema validates only the envelope, and the hub keeps every other property.
    document["components"]["schemas"]["ExportFile"]["additionalProperties"] = True
    del document["components"]["schemas"]["PaginationMetadata"]  # Flask-Smorest's; unused.
    return json.dumps(document, indent=2) + "\n"


def _describe_namespaces(api: HubApi) -> dict[str, Any]:
    def describe_event(description: str, **schemas: type[Schema]) -> dict[str, Any]:
        resolve_schema = api.ma_plugin.converter.resolve_nested_schema
        references = {role: resolve_schema(schema) for role, schema in schemas.items()}
        return {"description": description, **references}

    def describe_connection(kind: TokenKind) -> dict[str, Any]:
        return {
            **describe_event(f"Requires a {kind} token.", auth=SocketAuthSchema),
            "refusalCodes": [error.code for error in REFUSALS],
        }

    return {
        "/panel": {
            **describe_connection(TokenKind.PANEL),
            "clientEvents": {
                "status": describe_event(
                    "The complete status, after each connect and each change.",
                    payload=socket_schemas.PanelStatusSchema,
                    acknowledgement=socket_schemas.EventAcknowledgementSchema,
                ),
                "page_recovered": describe_event(
                    "The panel reloaded a frozen or crashed page.",
                    payload=socket_schemas.PageRecoverySchema,
                    acknowledgement=socket_schemas.EventAcknowledgementSchema,
                ),
            },
            "serverEvents": {
                "command": describe_event(
                    "Must be acknowledged within 5 seconds.",
                    payload=socket_schemas.CommandSchema,
                    acknowledgement=socket_schemas.CommandAcknowledgementSchema,
                ),
                "panel_renamed": describe_event(
                    "The owner renamed this panel.", payload=panel_schemas.PanelIdentitySchema
                ),
            },
        },
        "/owner": {
            **describe_connection(TokenKind.SESSION),
            "clientEvents": {},
            "serverEvents": {
                "panel_updated": describe_event(
                    "A panel was paired, or its connection, status, settings or alerts changed.",
                    payload=panel_schemas.PanelSchema,
                ),
                "panel_removed": describe_event(
                    "A panel was unpaired.", payload=panel_schemas.PanelIdentitySchema
                ),
                "activity_created": describe_event(
                    "An event was added to the activity list.", payload=ActivityEventSchema
                ),
            },
        },
    }


if __name__ == "__main__":
    OPENAPI_PATH.write_text(render_document())
