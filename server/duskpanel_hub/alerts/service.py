from duskpanel_hub.activity.models import ActivityKind
from duskpanel_hub.activity.service import record_activity
from duskpanel_hub.alerts.messages import render_alert_mail
from duskpanel_hub.alerts.models import Alert, AlertMail, AlertTransition
from duskpanel_hub.alerts.rules import find_due_alerts, has_recovered
from duskpanel_hub.clock import get_current_time
from duskpanel_hub.extensions import db
from duskpanel_hub.mail import is_mail_configured
from duskpanel_hub.panels.models import Panel


def update_alerts(panel: Panel) -> bool:
    """Start and end alerts of a locked `panel` in the caller's transaction.

    Return whether any changed. Disabled alerts end silently, since nothing has recovered.
    """
    now = get_current_time()
    open_kinds = {alert.kind for alert in panel.open_alerts}
    ended_alerts = [
        alert
        for alert in panel.open_alerts
        if not panel.alerts_enabled or has_recovered(panel, alert.kind)
    ]
    started_alerts = [
        Alert(panel_id=panel.id, kind=kind, started_at=started_at)
        for kind, started_at in find_due_alerts(panel, now).items()
        if panel.alerts_enabled and kind not in open_kinds
    ]
    if not ended_alerts and not started_alerts:
        return False

    for alert in ended_alerts:
        alert.ended_at = now
        if panel.alerts_enabled:
            _notify_owner(panel, alert, AlertTransition.ENDED)
    for alert in started_alerts:
        db.session.add(alert)
        _notify_owner(panel, alert, AlertTransition.STARTED)
    db.session.expire(panel, ["open_alerts"])
    return True


def _notify_owner(panel: Panel, alert: Alert, transition: AlertTransition) -> None:
    record_activity(panel, ActivityKind(f"{alert.kind}_{transition}"))
    if is_mail_configured():
        subject, body = render_alert_mail(panel.name, alert, transition)
        db.session.add(
            AlertMail(alert=alert, recipient=panel.user.email, subject=subject, body=body)
        )
