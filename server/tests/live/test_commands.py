from concurrent.futures import ThreadPoolExecutor
from threading import Event

import pytest

from tests.helpers import build_status, wait_until
from tests.live.helpers import WAKE_COMMAND, post_command


@pytest.mark.parametrize(
    "command",
    [
        WAKE_COMMAND,
        {"type": "dim_display"},
        {"type": "reload_dashboard"},
        {"type": "show_dashboard", "dashboardId": "energy"},
    ],
)
def test_command_reaches_panel(hub, owner, panel, open_socket, command):
    socket = open_socket(hub, panel.token)
    assert post_command(hub, owner, panel, command).status_code == 204
    assert socket.commands == [command]


def test_command_reaches_no_other_panel(hub, owner, panel, open_socket):
    open_socket(hub, panel.token)
    other_socket = open_socket(hub, owner.pair_panel("Hallway").token)
    post_command(hub, owner, panel)
    other_socket.call("status", build_status())
    assert other_socket.commands == []


def test_api_token_sends_command(hub, owner, panel, open_socket):
    open_socket(hub, panel.token)
    assert post_command(hub, owner.create_api_client(), panel).status_code == 204


def test_command_is_not_recorded_as_activity(hub, owner, panel, open_socket):
    open_socket(hub, panel.token)
    post_command(hub, owner, panel)
    assert owner.list_activity_kinds() == ["panel_paired"]


@pytest.mark.parametrize("code", ["dashboard_not_found", "dashboard_locked", "kiosk_not_showing"])
def test_panel_refusal_is_returned(hub, owner, panel, open_socket, code):
    open_socket(hub, panel.token, handle_command=lambda: {"ok": False, "error": code})
    response = post_command(hub, owner, panel)
    assert (response.status_code, response.json()["code"]) == (409, code)


@pytest.mark.parametrize("reply", [None, (1, 2), {"ok": False}, {"ok": False, "error": "other"}])
def test_invalid_acknowledgement_is_bad_gateway(hub, owner, panel, open_socket, reply):
    open_socket(hub, panel.token, handle_command=lambda: reply)
    response = post_command(hub, owner, panel)
    assert (response.status_code, response.json()["code"]) == (502, "invalid_acknowledgement")


def test_pending_commands_can_outnumber_database_pool(hub, owner, panel, open_socket):
    command_count = 20
    reply_allowed_event = Event()
    socket = open_socket(
        hub, panel.token, handle_command=lambda: {"ok": reply_allowed_event.wait(60)}
    )
    with ThreadPoolExecutor(command_count) as executor:
        futures = [executor.submit(post_command, hub, owner, panel) for _ in range(command_count)]
        wait_until(lambda: len(socket.commands) == command_count, timeout_seconds=25)
        reply_allowed_event.set()
    assert {future.result().status_code for future in futures} == {204}
