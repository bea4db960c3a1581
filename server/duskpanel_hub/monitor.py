"""The periodic check that each web process runs on its sockets and on time-based alerts.

It runs here, not in the worker, because only a web process knows its sockets and for how long
panels have been able to reach it. Alerts therefore also start while the worker is down.
"""

import logging
from datetime import timedelta
from time import monotonic

from flask import Flask

from duskpanel_hub.accounts.tokens import close_revoked_owner_sockets
from duskpanel_hub.alerts.rules import OFFLINE_DELAY
from duskpanel_hub.database import DATABASE_OUTAGE_ERRORS, summarize_error
from duskpanel_hub.extensions import socketio
from duskpanel_hub.panels.connections import LEASE_DURATION, expire_leases, renew_leases
from duskpanel_hub.panels.service import publish_mailed_alerts, start_due_alerts

CHECK_INTERVAL_SECONDS = 15

logger = logging.getLogger(__name__)


def run_monitor(app: Flask) -> None:
    available_since = monotonic()
    while True:
        socketio.sleep(CHECK_INTERVAL_SECONDS)
        try:
            with app.app_context():
                run_check(uptime=timedelta(seconds=monotonic() - available_since))
        except DATABASE_OUTAGE_ERRORS as error:
            logger.error("Monitor check skipped: %s", summarize_error(error))
            available_since = monotonic()
        except Exception:
            logger.exception("Monitor check failed")


def run_check(uptime: timedelta) -> None:
    """Run one check. `uptime` is the time since this process started or last lost its database.

    Panels cannot connect while the hub is down, so only `uptime` counts against them.
    """
    renew_leases()
    close_revoked_owner_sockets()
    publish_mailed_alerts(max_age=timedelta(seconds=2 * CHECK_INTERVAL_SECONDS))
    if uptime >= LEASE_DURATION:
        expire_leases()
    if uptime >= OFFLINE_DELAY:
        start_due_alerts()
