"""Seeds the development login and the sample panels that `dev/hub/` simulates."""

import json
from datetime import timedelta
from typing import Any

import time_machine
from sqlalchemy import select

from duskpanel_hub.accounts.models import AccessToken, User
from duskpanel_hub.accounts.service import create_user
from duskpanel_hub.accounts.tokens import hash_secret
from duskpanel_hub.activity.models import ActivityKind
from duskpanel_hub.activity.service import record_activity
from duskpanel_hub.alerts.service import update_alerts
from duskpanel_hub.alerts.tasks import send_alert_mails
from duskpanel_hub.backups.service import store_backup
from duskpanel_hub.clock import get_current_time
from duskpanel_hub.config import SERVER_DIRECTORY
from duskpanel_hub.extensions import db
from duskpanel_hub.panels.models import Panel
from duskpanel_hub.panels.pairing import add_panel
from duskpanel_hub.panels.socket_schemas import PanelStatusSchema

ROOT_DEV_DIRECTORY = SERVER_DIRECTORY.parent / "dev"


def seed_sample_data() -> None:
    """Seed an empty database. One with an account, which may be a real one, is left unchanged."""
    if db.session.scalar(select(User).limit(1)):
        return
    user = create_user(**_read_json("testLogins.json")["hub"])
    panels = {}
    for index, sample in enumerate(read_sample_panels()):
        with _set_clock_back(days=12 - 3 * index, minutes=47 * index + 30):
            panel = panels[sample["name"]] = _add_sample_panel(user, sample)
        with _set_clock_back(days=12 - 3 * index, minutes=47 * index):
            _store_sample_backup(panel, idle_seconds=120)

    with _set_clock_back(days=1, hours=5):
        _store_sample_backup(panels["Kitchen wall"], idle_seconds=60)
    with _set_clock_back(hours=15, minutes=52):
        record_activity(panels["Hallway"], ActivityKind.FROZEN_PAGE_RECOVERED)
    with _set_clock_back(minutes=33):
        _store_sample_backup(panels["Office"], idle_seconds=300)
    with _set_clock_back(minutes=14):
        panels["Garage"].last_seen_at = get_current_time()
    with _set_clock_back(minutes=12):
        update_alerts(panels["Garage"])
        db.session.commit()
        send_alert_mails()


def read_sample_panels() -> list[dict[str, Any]]:
    return _read_json("hub/samplePanels.json")


def _read_json(relative_path: str) -> Any:
    return json.loads((ROOT_DEV_DIRECTORY / relative_path).read_bytes())


def _set_clock_back(**duration: float) -> time_machine.travel:
    return time_machine.travel((get_current_time() - timedelta(**duration)).timestamp())


def _add_sample_panel(user: User, sample: dict[str, Any]) -> Panel:
    panel, _ = add_panel(user.id, sample["name"])
    panel.status = PanelStatusSchema().load(sample["status"])
    db.session.get_one(AccessToken, panel.token_id).secret_hash = hash_secret(sample["token"])
    record_activity(panel, ActivityKind.PANEL_PAIRED)
    return panel


def _store_sample_backup(panel: Panel, idle_seconds: int) -> None:
    """Store the sample export file, reduced to the dashboards that `panel` reports."""
    export_file = _read_json("hub/sampleExport.json")
    dashboard_ids = [dashboard["id"] for dashboard in panel.status["dashboards"]]
    export_file["dashboards"] = [
        dashboard for dashboard in export_file["dashboards"] if dashboard["id"] in dashboard_ids
    ]
    export_file["settings"] |= {"activeDashboardId": dashboard_ids[0], "idleSec": idle_seconds}
    store_backup(panel, json.dumps(export_file, indent=2))
