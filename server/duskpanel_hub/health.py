from typing import Any

from marshmallow import fields, validate
from sqlalchemy import select

from duskpanel_hub.blueprint import Blueprint
from duskpanel_hub.extensions import db
from duskpanel_hub.mail import is_mail_configured
from duskpanel_hub.schemas import CamelCaseSchema

API_VERSION = 1
SERVICE_NAME = "duskpanel-hub"

blueprint = Blueprint("health", __name__, description="Identification and readiness.")


class HealthSchema(CamelCaseSchema):
    service = fields.String(required=True, validate=validate.OneOf([SERVICE_NAME]))
    api_version = fields.Integer(required=True)
    is_mail_configured = fields.Boolean(
        required=True, metadata={"description": "Whether alerts and reset codes are mailed."}
    )


@blueprint.route("/health")
@blueprint.response(200, HealthSchema)
def get_health() -> dict[str, Any]:
    """Confirm that this address is a hub and that it reaches its database."""
    db.session.execute(select(1))
    return {
        "service": SERVICE_NAME,
        "api_version": API_VERSION,
        "is_mail_configured": is_mail_configured(),
    }
