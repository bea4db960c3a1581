from duskpanel_hub.activity.models import ActivityEvent, ActivityKind
from duskpanel_hub.activity.schemas import ActivityEventSchema
from duskpanel_hub.extensions import db
from duskpanel_hub.panels.models import Panel
from duskpanel_hub.realtime import publish_on_commit

event_schema = ActivityEventSchema()


def record_activity(panel: Panel, kind: ActivityKind) -> None:
    """Add an event to the caller's transaction."""
    event = ActivityEvent(
        user_id=panel.user_id,
        panel_id=None if kind is ActivityKind.PANEL_UNPAIRED else panel.id,
        panel_name=panel.name,
        kind=kind,
    )
    db.session.add(event)
    db.session.flush()
    publish_on_commit(panel.user_id, "activity_created", event_schema.dump(event))
