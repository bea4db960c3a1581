import pytest
from hypothesis import given
from hypothesis import strategies as st

from tests.helpers import PAGE_ERROR, build_dashboard, build_status, dump_database

JSON_VALUES = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | st.text(st.characters()),
    lambda children: st.lists(children) | st.dictionaries(st.text(), children),
    max_leaves=5,
)


@pytest.mark.parametrize(
    "status",
    [
        build_status(),
        build_status(pageError=PAGE_ERROR, dashboards=[build_dashboard(name="Küche 🍳")] * 5),
        build_status(displayState=None, isKioskShowing=None, batteryPercent=None, isCharging=None),
        build_status(isKioskShowing=False, visibleDashboardId=None, dashboards=[]),
    ],
)
def test_status_is_returned_as_reported(owner, panel, status):
    assert panel.connect().emit("status", status) == {"ok": True}
    assert owner.get(panel.path).json["status"] == status


def test_status_is_published_to_owner(owner, panel):
    panel_socket, owner_socket = panel.connect(), owner.connect()
    panel_socket.send_status(displayState="dimmed")
    assert owner_socket.drain_payloads("panel_updated") == [owner.get(panel.path).json]


def test_events_reach_no_other_owner_or_panel(owner, panel, other_owner):
    sockets = [other_owner.connect(), owner.pair_panel("Hallway").connect()]
    panel_socket = panel.connect()
    panel_socket.send_status()
    panel_socket.emit("page_recovered", {"reason": "frozen"})
    owner.patch(panel.path, {"name": "Pantry"})
    owner.delete(panel.path)
    assert [socket.drain_payloads() for socket in sockets] == [[], []]


@pytest.mark.parametrize("event_name", ["status", "page_recovered"])
def test_event_cannot_address_another_panel(owner, panel, other_owner, event_name):
    payload = build_status(id=panel.id, panelId=panel.id, reason="frozen")
    assert other_owner.pair_panel("Hallway").connect().emit(event_name, payload) == {"ok": True}
    assert owner.get(panel.path).json["status"] is None
    assert owner.list_activity_kinds() == ["panel_paired"]


def test_unknown_status_fields_are_not_stored(panel, run_in_app):
    assert panel.connect().send_status(newField="unexpected-value") == {"ok": True}
    assert "unexpected-value" not in run_in_app(dump_database)


def test_display_state_leaves_no_history(panel, run_in_app):
    socket = panel.connect()
    socket.send_status(displayState="dimmed")
    socket.disconnect()
    assert "dimmed" not in run_in_app(dump_database)


@pytest.mark.parametrize(
    ("overrides", "expected_field"),
    [
        ({"displayState": "asleep"}, "displayState"),
        ({"batteryPercent": 101}, "batteryPercent"),
        ({"batteryPercent": 0.8}, "batteryPercent"),
        ({"appVersion": "1\x00"}, "appVersion"),
        ({"pageError": {"code": "network"}}, "pageError.host"),
        ({"dashboards": [build_dashboard()] * 6}, "dashboards"),
        ({"dashboards": [build_dashboard(id="x" * 65)]}, "dashboards.0.id"),
    ],
)
def test_invalid_status_names_field(panel, overrides, expected_field):
    acknowledgement = panel.connect().send_status(**overrides)
    assert list(acknowledgement["error"]["fieldErrors"]) == [expected_field]


@pytest.mark.parametrize("event_name", ["status", "page_recovered"])
@pytest.mark.parametrize("arguments", [(), ("text",), ([],), ({}, {})])
def test_malformed_payload_fails_validation(panel, event_name, arguments):
    assert panel.connect().emit(event_name, *arguments)["error"]["code"] == "validation_failed"


def test_any_status_value_is_stored_or_fails_validation(panel):
    socket = panel.connect()

    @given(field=st.sampled_from(list(build_status())), value=JSON_VALUES)
    def check_acknowledgement(field, value):
        acknowledgement = socket.send_status(**{field: value})
        assert acknowledgement["ok"] or acknowledgement["error"]["code"] == "validation_failed"

    check_acknowledgement()


@pytest.mark.parametrize("reason", ["frozen", "crashed"])
def test_page_recovery_is_recorded(owner, panel, reason):
    panel.connect().emit("page_recovered", {"reason": reason})
    assert owner.list_activity_kinds()[0] == f"{reason}_page_recovered"
