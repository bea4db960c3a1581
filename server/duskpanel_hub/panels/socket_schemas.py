"""The payloads that a panel and the hub exchange over the panel's socket."""

from typing import Any

from marshmallow import ValidationError, fields, validate, validates_schema

from duskpanel_hub.errors import ErrorCode, ErrorSchema
from duskpanel_hub.schemas import MAX_NAME_LENGTH, CamelCaseSchema, Text

MAX_DASHBOARD_COUNT = 5
TEMPLATE_IDS = ("homeauto", "graphs", "dash1", "dash2", "dash3", "dash4", "dash5", "custom")
DISPLAY_STATES = ("awake", "dimming", "dimmed", "waking")
COMMAND_TYPES = ("wake_display", "dim_display", "reload_dashboard", "show_dashboard")
COMMAND_REFUSALS = {
    error.code: error
    for error in (
        ErrorCode.DASHBOARD_NOT_FOUND,
        ErrorCode.DASHBOARD_LOCKED,
        ErrorCode.KIOSK_NOT_SHOWING,
    )
}

validate_dashboard_id = validate.Length(1, 64)


class DashboardSummarySchema(CamelCaseSchema):
    id = Text(required=True, validate=validate_dashboard_id)
    name = Text(required=True, validate=validate.Length(1, MAX_NAME_LENGTH))
    template_id = fields.String(required=True, validate=validate.OneOf(TEMPLATE_IDS))
    is_locked = fields.Boolean(required=True)


class PageErrorSchema(CamelCaseSchema):
    code = Text(required=True, validate=validate.Length(1, 64))
    host = Text(required=True, validate=validate.Length(max=300))


class PanelStatusSchema(CamelCaseSchema):
    display_state = fields.String(
        required=True,
        allow_none=True,
        validate=validate.OneOf(DISPLAY_STATES),
        metadata={"description": "Null when the panel withholds it or is offline."},
    )
    is_kiosk_showing = fields.Boolean(
        required=True,
        allow_none=True,
        metadata={"description": "Null when the panel withholds it."},
    )
    visible_dashboard_id = Text(required=True, allow_none=True, validate=validate_dashboard_id)
    page_error = fields.Nested(PageErrorSchema, required=True, allow_none=True)
    is_page_stable = fields.Boolean(
        load_default=True,
        metadata={
            "description": "False shortly after a launch or a page error, when a null `pageError` "
            "does not prove a recovery. The page alert and its delay then continue."
        },
    )
    battery_percent = fields.Integer(
        required=True, allow_none=True, strict=True, validate=validate.Range(0, 100)
    )
    is_charging = fields.Boolean(required=True, allow_none=True)
    app_version = Text(required=True, validate=validate.Length(1, 64))
    dashboards = fields.List(
        fields.Nested(DashboardSummarySchema),
        required=True,
        validate=validate.Length(max=MAX_DASHBOARD_COUNT),
    )


class PageRecoverySchema(CamelCaseSchema):
    reason = fields.String(required=True, validate=validate.OneOf(["frozen", "crashed"]))


class EventAcknowledgementSchema(CamelCaseSchema):
    ok = fields.Boolean(required=True)
    error = fields.Nested(ErrorSchema, metadata={"description": "Present when `ok` is false."})


class CommandSchema(CamelCaseSchema):
    type = fields.String(required=True, validate=validate.OneOf(COMMAND_TYPES))
    dashboard_id = Text(
        validate=validate_dashboard_id, metadata={"description": "Required for `show_dashboard`."}
    )

    @validates_schema
    def require_dashboard_id(self, command: dict[str, Any], **kwargs: Any) -> None:
        if command["type"] == "show_dashboard" and "dashboard_id" not in command:
            raise ValidationError("Required when type is show_dashboard.", "dashboardId")


class CommandAcknowledgementSchema(CamelCaseSchema):
    ok = fields.Boolean(required=True)
    error = fields.String(
        validate=validate.OneOf(list(COMMAND_REFUSALS)),
        metadata={"description": "Required when `ok` is false."},
    )

    @validates_schema
    def require_error(self, acknowledgement: dict[str, Any], **kwargs: Any) -> None:
        if not acknowledgement["ok"] and "error" not in acknowledgement:
            raise ValidationError("Required when ok is false.", "error")
