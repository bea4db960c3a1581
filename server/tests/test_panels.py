from uuid import uuid4

import pytest
from sqlalchemy import insert

from dev.databases import record_statements
from duskpanel_hub.accounts.models import AccessToken, TokenKind
from duskpanel_hub.accounts.service import find_user
from duskpanel_hub.extensions import db, socketio
from duskpanel_hub.panels.models import Panel
from tests.helpers import get_error


def insert_panels(email, panel_count):
    row = {"user_id": find_user(email).id, "name": "Panel"}
    tokens = [
        row | {"id": uuid4(), "kind": TokenKind.PANEL, "secret_hash": uuid4().hex}
        for _ in range(panel_count)
    ]
    db.session.execute(insert(AccessToken), tokens)
    db.session.execute(insert(Panel), [row | {"token_id": token["id"]} for token in tokens])
    db.session.commit()


def test_list_is_in_pairing_order(owner):
    names = ["Office", "Garage", "Hallway"]
    for name in names:
        owner.pair_panel(name)
    assert [panel["name"] for panel in owner.get("/panels").json] == names


@pytest.mark.parametrize("panel_count", [2, 2000])
def test_list_takes_two_queries(app, owner, run_in_app, panel_count):
    run_in_app(insert_panels, owner.email, panel_count)
    with record_statements(app) as statements:
        assert len(owner.get("/panels").json) == panel_count
    assert len(statements) == 2


def test_rename_normalizes_white_space(owner, panel):
    owner.patch(panel.path, {"name": "  Kitchen\r\nwall "})
    assert owner.get(panel.path).json["name"] == "Kitchen wall"


@pytest.mark.parametrize("name", ["", " ", "x" * 41, "a\x00b", "\ud83d", None, 7])
def test_invalid_name_is_field_error(owner, panel, name):
    assert list(owner.patch(panel.path, {"name": name}).json["fieldErrors"]) == ["name"]


def test_rename_is_sent_to_panel(owner, panel):
    socket = panel.connect()
    owner.patch(panel.path, {"name": "Pantry"})
    assert socket.drain_payloads("panel_renamed") == [{"id": panel.id, "name": "Pantry"}]


def test_rename_of_offline_panel_is_not_broadcast(owner, panel):
    socket = owner.pair_panel("Hallway").connect()
    owner.patch(panel.path, {"name": "Pantry"})
    assert socket.drain_payloads() == []


def test_update_keeps_omitted_fields(owner, panel):
    owner.patch(panel.path, {"alertsEnabled": False})
    assert owner.patch(panel.path, {"name": "Pantry"}).json["alertsEnabled"] is False


def test_command_to_offline_panel_is_refused(owner, panel):
    response = owner.post(f"{panel.path}/commands", {"type": "wake_display"})
    assert get_error(response) == (409, "panel_offline")


def test_command_to_offline_panel_is_not_queued(owner, panel):
    owner.post(f"{panel.path}/commands", {"type": "wake_display"})
    assert panel.connect().drain_payloads() == []


def test_show_dashboard_requires_dashboard_id(owner, panel):
    response = owner.post(f"{panel.path}/commands", {"type": "show_dashboard"})
    assert list(response.json["fieldErrors"]) == ["dashboardId"]


@pytest.fixture
def unacknowledged_response(app, owner, panel, monkeypatch):
    monkeypatch.setitem(app.config, "COMMAND_TIMEOUT_SECONDS", 0.01)
    panel.connect()
    return owner.post(f"{panel.path}/commands", {"type": "wake_display"})


def test_unacknowledged_command_times_out(unacknowledged_response):
    assert get_error(unacknowledged_response) == (504, "command_timeout")


@pytest.mark.usefixtures("unacknowledged_response")
def test_timeout_releases_callback():
    (callbacks,) = socketio.server.manager.callbacks.values()
    assert not any(map(callable, callbacks.values()))
