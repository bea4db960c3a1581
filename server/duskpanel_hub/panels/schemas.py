from marshmallow import fields

from duskpanel_hub.accounts.codes import Code
from duskpanel_hub.alerts.schemas import AlertSchema
from duskpanel_hub.panels.socket_schemas import PanelStatusSchema
from duskpanel_hub.schemas import CamelCaseSchema, Name, Timestamp


class PanelIdentitySchema(CamelCaseSchema):
    id = fields.UUID(required=True)
    name = fields.String(required=True)


class PanelSchema(PanelIdentitySchema):
    is_online = fields.Boolean(required=True)
    last_seen_at = Timestamp(required=True)
    paired_at = Timestamp(required=True)
    status = fields.Nested(
        PanelStatusSchema,
        required=True,
        allow_none=True,
        metadata={"description": "The last report, also while offline. Null before the first."},
    )
    alerts_enabled = fields.Boolean(required=True)
    open_alerts = fields.List(fields.Nested(AlertSchema), required=True)


class PanelUpdateSchema(CamelCaseSchema):
    name = Name()
    alerts_enabled = fields.Boolean()


class PairingCodeSchema(CamelCaseSchema):
    code = Code()
    expires_in_seconds = fields.Integer(
        required=True, metadata={"description": "Relative, because the device's clock may differ."}
    )


class PairingRequestSchema(CamelCaseSchema):
    code = Code()
    name = Name(required=True)


class PairingSchema(CamelCaseSchema):
    token = fields.String(required=True)
    panel = fields.Nested(PanelIdentitySchema, required=True)
