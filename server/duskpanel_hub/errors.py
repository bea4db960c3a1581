"""Error codes and the one JSON shape that HTTP responses and socket events share."""

import logging
from collections.abc import Iterator
from enum import Enum
from typing import Any

from flask import Flask
from flask.typing import ResponseReturnValue
from marshmallow import Schema, fields, validate
from werkzeug.exceptions import HTTPException

from duskpanel_hub.database import DATABASE_OUTAGE_ERRORS, summarize_error

logger = logging.getLogger(__name__)


class ErrorCode(Enum):
    """Clients branch on the lower-case member names, so a rename is a breaking change."""

    MALFORMED_REQUEST = 400, "The request body is not valid UTF-8 JSON."
    INVALID_PAIRING_CODE = 400, "The pairing code is wrong, expired or already used."
    INVALID_RESET_CODE = 400, "The reset code is wrong, expired or already used."
    INVALID_CREDENTIALS = 401, "The email or password is wrong."
    INVALID_TOKEN = 401, "The bearer token is missing, expired or revoked."
    WRONG_TOKEN_KIND = 403, "This kind of token does not permit the operation."
    WRONG_PASSWORD = 403, "The current password is wrong."
    NOT_FOUND = 404, "The resource does not exist."
    METHOD_NOT_ALLOWED = 405, "The resource does not support this HTTP method."
    MAIL_NOT_CONFIGURED = 409, "The hub has no mail server. Run `flask set-password` on the hub."
    PANEL_OFFLINE = 409, "The panel is offline. The command was not queued."
    DASHBOARD_NOT_FOUND = 409, "The panel has no dashboard with this dashboardId."
    DASHBOARD_LOCKED = 409, "The dashboard is locked on the panel's subscription tier."
    KIOSK_NOT_SHOWING = 409, "The panel is showing a setup screen or has no dashboard."
    PAYLOAD_TOO_LARGE = 413, "The request body exceeds 512 kB, or 256 kB for a backup."
    UNSUPPORTED_MEDIA_TYPE = 415, "The Content-Type header must be application/json."
    VALIDATION_FAILED = 422, "One or more fields are invalid."
    RATE_LIMITED = 429, "Too many attempts. Retry after the Retry-After header's seconds."
    INTERNAL_ERROR = 500, "The hub failed unexpectedly. See its log."
    INVALID_ACKNOWLEDGEMENT = 502, "The panel's acknowledgement does not match the schema."
    SERVICE_UNAVAILABLE = 503, "The hub cannot reach its database. Retry later."
    COMMAND_TIMEOUT = 504, "The panel did not acknowledge the command before the timeout."

    def __init__(self, http_status: int, message: str) -> None:
        self.code = self.name.lower()
        self.http_status = http_status
        self.message = message


# Codes for the exceptions that Flask and its extensions raise.
CODES_BY_HTTP_STATUS: dict[int | None, ErrorCode] = {
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.PAYLOAD_TOO_LARGE,
    429: ErrorCode.RATE_LIMITED,
    500: ErrorCode.INTERNAL_ERROR,
}


class ErrorSchema(Schema):
    code = fields.String(
        required=True,
        validate=validate.OneOf([error.code for error in ErrorCode]),
        metadata={
            "description": "\n".join(
                f"- `{error.code}` ({error.http_status}): {error.message}" for error in ErrorCode
            )
        },
    )
    message = fields.String(required=True, metadata={"description": "For logs; may change."})
    field_errors = fields.Dict(
        keys=fields.String(),
        values=fields.List(fields.String()),
        data_key="fieldErrors",
        metadata={"description": "With `validation_failed`: messages by dotted field path."},
    )


class ApiError(Exception):
    def __init__(self, error_code: ErrorCode, validation_messages: Any = None) -> None:
        super().__init__(error_code.message)
        self.error_code = error_code
        self.body: dict[str, Any] = {"code": error_code.code, "message": error_code.message}
        if validation_messages:
            self.body["fieldErrors"] = dict(_flatten_messages(validation_messages))


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, _handle_api_error)
    app.register_error_handler(HTTPException, _handle_http_exception)
    for error_class in DATABASE_OUTAGE_ERRORS:
        app.register_error_handler(error_class, _handle_database_outage)


def _handle_api_error(error: ApiError) -> ResponseReturnValue:
    http_status = error.error_code.http_status
    return error.body, http_status, {"WWW-Authenticate": "Bearer"} if http_status == 401 else {}


def _handle_http_exception(error: HTTPException) -> ResponseReturnValue:
    error_code = CODES_BY_HTTP_STATUS.get(error.code, ErrorCode.MALFORMED_REQUEST)
    headers = [(name, value) for name, value in error.get_headers() if name != "Content-Type"]
    return ApiError(error_code).body, error_code.http_status, headers


def _handle_database_outage(error: Exception) -> ResponseReturnValue:
    logger.error("Database unavailable: %s", summarize_error(error))
    return _handle_api_error(ApiError(ErrorCode.SERVICE_UNAVAILABLE))


def _flatten_messages(messages: Any, path: tuple[str, ...] = ()) -> Iterator[tuple[str, list[str]]]:
    if isinstance(messages, dict):
        for key, nested_messages in messages.items():
            yield from _flatten_messages(nested_messages, (*path, str(key)))
    else:
        yield ".".join(path), messages
