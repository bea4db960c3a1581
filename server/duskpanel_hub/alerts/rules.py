"""Pure functions that decide when an alert starts and ends."""

from datetime import datetime, timedelta

from duskpanel_hub.alerts.models import AlertKind
from duskpanel_hub.panels.models import Panel

OFFLINE_DELAY = timedelta(minutes=2)
PAGE_FAILING_DELAY = timedelta(minutes=5)
BATTERY_LOW_PERCENT = 20
# Above BATTERY_LOW_PERCENT, so that a reading that oscillates around it causes one alert.
BATTERY_RECOVERED_PERCENT = 25


def find_due_alerts(panel: Panel, now: datetime) -> dict[AlertKind, datetime]:
    """Return each condition that warrants an alert, with the time at which it began."""
    if not panel.is_online:
        # The status of an offline panel is stale, so it starts no other alert.
        is_due = now - panel.last_seen_at >= OFFLINE_DELAY
        return {AlertKind.OFFLINE: panel.last_seen_at} if is_due else {}

    due_alerts = {}
    if panel.page_failing_since and now - panel.page_failing_since >= PAGE_FAILING_DELAY:
        due_alerts[AlertKind.PAGE_FAILING] = panel.page_failing_since
    if _is_battery_below(panel, BATTERY_LOW_PERCENT):
        due_alerts[AlertKind.BATTERY_LOW] = now
    return due_alerts


def has_recovered(panel: Panel, kind: AlertKind) -> bool:
    match kind:
        case AlertKind.OFFLINE:
            return panel.is_online
        case AlertKind.PAGE_FAILING:
            return panel.page_failing_since is None
        case AlertKind.BATTERY_LOW:
            return _is_battery_below(panel, BATTERY_RECOVERED_PERCENT) is False


def _is_battery_below(panel: Panel, threshold_percent: int) -> bool | None:
    """Return whether the battery is under the threshold and not charging, or None if unknown."""
    status = panel.status or {}
    if status.get("is_charging"):
        return False
    battery_percent: int | None = status.get("battery_percent")
    return None if battery_percent is None else battery_percent < threshold_percent
