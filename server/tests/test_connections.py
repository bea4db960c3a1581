from datetime import timedelta

import pytest
from sqlalchemy import update

from duskpanel_hub.extensions import db, socketio
from duskpanel_hub.monitor import run_check
from duskpanel_hub.panels.models import Panel
from duskpanel_hub.realtime import OWNER_NAMESPACE, get_local_socket_ids
from tests.helpers import dump_database


def set_socket_id(socket_id):
    db.session.execute(update(Panel).values(socket_id=socket_id))
    db.session.commit()


@pytest.fixture
def hub_restarted_after_one_hour(panel, run_in_app, advance_clock):
    run_in_app(set_socket_id, "socket-of-killed-process")
    advance_clock(hours=1)


def test_connection_changes_are_published_to_owner(owner, panel):
    socket = owner.connect()
    panel.connect().disconnect()
    assert [payload["isOnline"] for payload in socket.drain_payloads()] == [True, False]


def test_offline_panel_keeps_last_status(owner, panel):
    socket = panel.connect()
    socket.send_status(batteryPercent=42)
    socket.disconnect()
    assert owner.get(panel.path).json["status"]["batteryPercent"] == 42


def test_new_connection_replaces_previous_one(owner, panel):
    sockets = [panel.connect(), panel.connect()]
    assert [socket.is_connected() for socket in sockets] == [False, True]
    assert owner.get(panel.path).json["isOnline"]


def test_disconnect_during_publication_is_stored(owner, panel, run_in_app, monkeypatch):
    # Engine.IO closes a socket with an overdue ping from inside `emit`.
    socket = owner.connect()
    (socket_id,) = get_local_socket_ids(OWNER_NAMESPACE)
    monkeypatch.setattr(socketio, "emit", lambda *args, **kwargs: socket.disconnect())
    assert owner.patch(panel.path, {"name": "Pantry"}).status_code == 200
    assert socket_id not in run_in_app(dump_database)


def test_idle_connected_panel_stays_online(owner, panel, run_in_app, advance_clock):
    panel.connect()
    advance_clock(hours=1)
    run_in_app(run_check, uptime=timedelta(hours=1))
    assert owner.get(panel.path).json["isOnline"]


def test_check_keeps_valid_sockets_open(owner, panel, run_in_app):
    sockets = [owner.connect(), panel.connect()]
    run_in_app(run_check, uptime=timedelta(hours=1))
    assert [socket.is_connected() for socket in sockets] == [True, True]


def test_check_closes_socket_whose_lease_expired(panel, run_in_app):
    socket = panel.connect()
    run_in_app(set_socket_id, None)
    run_in_app(run_check, uptime=timedelta(hours=1))
    assert not socket.is_connected()


@pytest.mark.usefixtures("hub_restarted_after_one_hour")
@pytest.mark.parametrize(
    ("uptime_seconds", "expected_online", "expected_alerts"),
    [(15, True, []), (60, False, []), (120, False, ["offline"])],
)
def test_only_uptime_counts_against_panel_after_restart(
    owner, panel, run_in_app, uptime_seconds, expected_online, expected_alerts
):
    run_in_app(run_check, uptime=timedelta(seconds=uptime_seconds))
    assert owner.get(panel.path).json["isOnline"] is expected_online
    assert owner.list_alert_kinds(panel) == expected_alerts


@pytest.mark.usefixtures("hub_restarted_after_one_hour")
def test_panel_that_reconnects_after_restart_causes_no_alert(owner, panel, run_in_app):
    run_in_app(run_check, uptime=timedelta(seconds=90))
    panel.connect()
    run_in_app(run_check, uptime=timedelta(seconds=120))
    assert owner.list_activity_kinds() == ["panel_paired"]
