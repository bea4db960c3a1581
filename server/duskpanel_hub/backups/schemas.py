from marshmallow import fields, validate

from duskpanel_hub.pagination import PageQuerySchema, PageSchema
from duskpanel_hub.schemas import CamelCaseSchema, Timestamp


class ExportFileSchema(CamelCaseSchema):
    """The envelope of the app's export file. Other properties are stored without being read."""

    format = fields.String(required=True, validate=validate.OneOf(["duskpanel-config"]))
    schema_version = fields.Integer(required=True, strict=True, validate=validate.Range(min=1))


class BackupSchema(CamelCaseSchema):
    id = fields.Integer(required=True)
    panel_id = fields.UUID(required=True)
    panel_name = fields.String(required=True)
    is_panel_paired = fields.Boolean(required=True)
    size_bytes = fields.Integer(required=True)
    created_at = Timestamp(required=True)


class BackupQuerySchema(PageQuerySchema):
    panel_id = fields.UUID()
    latest_only = fields.Boolean(
        load_default=False, metadata={"description": "Only the newest backup of each panel."}
    )


class BackupPageSchema(PageSchema):
    items = fields.List(fields.Nested(BackupSchema), required=True)
