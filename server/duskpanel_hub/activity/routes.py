from uuid import UUID

from sqlalchemy import select

from duskpanel_hub.accounts.authentication import current_token, require_token
from duskpanel_hub.accounts.models import TokenKind
from duskpanel_hub.activity.models import ACTIVITY_RETENTION, ActivityEvent
from duskpanel_hub.activity.schemas import ActivityPageSchema, ActivityQuerySchema
from duskpanel_hub.blueprint import Blueprint
from duskpanel_hub.clock import get_current_time
from duskpanel_hub.pagination import Page, fetch_page

blueprint = Blueprint("activity", __name__, description="What happened to the owner's panels.")


@blueprint.route("/activity")
@require_token(TokenKind.SESSION)
@blueprint.arguments(ActivityQuerySchema, location="query")
@blueprint.response(200, ActivityPageSchema)
def list_activity(limit: int, cursor: int | None = None, panel_id: UUID | None = None) -> Page:
    """List the events of the last 30 days, newest first."""
    query = select(ActivityEvent).where(
        ActivityEvent.user_id == current_token.user_id,
        ActivityEvent.created_at >= get_current_time() - ACTIVITY_RETENTION,
    )
    if panel_id:
        query = query.filter_by(panel_id=panel_id)
    return fetch_page(query, ActivityEvent.id, limit, cursor)
