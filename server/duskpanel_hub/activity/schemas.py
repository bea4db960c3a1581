from marshmallow import fields

from duskpanel_hub.activity.models import ActivityKind
from duskpanel_hub.pagination import PageQuerySchema, PageSchema
from duskpanel_hub.schemas import CamelCaseSchema, Timestamp


class ActivityEventSchema(CamelCaseSchema):
    id = fields.Integer(required=True)
    kind = fields.Enum(ActivityKind, by_value=fields.String, required=True)
    panel_id = fields.UUID(
        required=True, allow_none=True, metadata={"description": "Null once it is unpaired."}
    )
    panel_name = fields.String(required=True, metadata={"description": "The name at that time."})
    created_at = Timestamp(required=True)


class ActivityQuerySchema(PageQuerySchema):
    panel_id = fields.UUID()


class ActivityPageSchema(PageSchema):
    items = fields.List(fields.Nested(ActivityEventSchema), required=True)
