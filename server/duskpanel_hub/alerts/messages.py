"""The wording of alert mails."""

from duskpanel_hub.alerts.models import Alert, AlertKind, AlertTransition
from duskpanel_hub.alerts.rules import BATTERY_LOW_PERCENT

TEMPLATES = {
    (AlertKind.OFFLINE, AlertTransition.STARTED): (
        "{name} is offline",
        "Your hub last heard from {name} on {time}. "
        "Check that it has power and Wi-Fi, and that Duskpanel is open.",
    ),
    (AlertKind.OFFLINE, AlertTransition.ENDED): (
        "{name} is back online",
        "{name} reconnected on {time}.",
    ),
    (AlertKind.PAGE_FAILING, AlertTransition.STARTED): (
        "{name} can't load its dashboard",
        "{name} hasn't been able to load its dashboard since {time}. "
        "It keeps trying. Check that the dashboard's server is running.",
    ),
    (AlertKind.PAGE_FAILING, AlertTransition.ENDED): (
        "{name} is showing its dashboard again",
        "{name} loaded its dashboard on {time}.",
    ),
    (AlertKind.BATTERY_LOW, AlertTransition.STARTED): (
        "{name} is low on battery",
        "{name} was under {percent}% and not charging on {time}. Check its charger and cable.",
    ),
    (AlertKind.BATTERY_LOW, AlertTransition.ENDED): (
        "{name} has power again",
        "{name} was charging or recharged on {time}.",
    ),
}
FOOTER = "\n\nTo stop these emails, turn off this panel's alerts in Duskpanel's Hub tab.\n"


def render_alert_mail(
    panel_name: str, alert: Alert, transition: AlertTransition
) -> tuple[str, str]:
    """Return the subject and body, with times in the hub's time zone."""
    subject, body = TEMPLATES[alert.kind, transition]
    local_time = (alert.ended_at or alert.started_at).astimezone()
    values = {
        "name": panel_name,
        "time": f"{local_time.day} {local_time:%B at %H:%M %Z}",
        "percent": BATTERY_LOW_PERCENT,
    }
    return subject.format_map(values), body.format_map(values) + FOOTER
