"""Deletes rows that have outlived their use."""

from sqlalchemy import column, delete, inspect, table

from duskpanel_hub.accounts.models import SESSION_IDLE_LIFETIME, AccessToken, TokenKind
from duskpanel_hub.activity.models import ACTIVITY_RETENTION, ActivityEvent
from duskpanel_hub.alerts.models import Alert
from duskpanel_hub.clock import get_current_time
from duskpanel_hub.extensions import db
from duskpanel_hub.panels.models import PairingCode

# Celery's PostgreSQL broker marks a consumed message invisible and never deletes it.
broker_messages = table("kombu_message", column("visible"))


def purge_expired_rows() -> None:
    now = get_current_time()
    statements = [
        delete(ActivityEvent).where(ActivityEvent.created_at < now - ACTIVITY_RETENTION),
        delete(Alert).where(Alert.ended_at < now - ACTIVITY_RETENTION),
        delete(PairingCode).where(PairingCode.expires_at < now),
        delete(AccessToken).where(
            AccessToken.kind == TokenKind.SESSION,
            AccessToken.last_used_at < now - SESSION_IDLE_LIFETIME,
        ),
    ]
    if inspect(db.engine).has_table(broker_messages.name):
        statements.append(delete(broker_messages).where(broker_messages.c.visible.is_(False)))
    for statement in statements:
        db.session.execute(statement)
        db.session.commit()
