from marshmallow import fields

from duskpanel_hub.alerts.models import AlertKind
from duskpanel_hub.schemas import CamelCaseSchema, Timestamp


class AlertSchema(CamelCaseSchema):
    id = fields.UUID(required=True)
    kind = fields.Enum(AlertKind, by_value=fields.String, required=True)
    started_at = Timestamp(
        required=True, metadata={"description": "When the condition began, before any delay."}
    )
    mailed_at = Timestamp(
        required=True,
        allow_none=True,
        metadata={"description": "Null until a mail server has accepted the mail."},
    )
