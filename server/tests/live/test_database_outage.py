import requests

from tests.helpers import build_status, wait_until
from tests.live.helpers import post_command, simulate_database_outage


def test_health_reports_outage(hub, database_url):
    with simulate_database_outage(database_url):
        response = requests.get(f"{hub.url}/api/v1/health")
    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


def test_first_command_after_outage_succeeds(hub, database_url, owner, panel, open_socket):
    open_socket(hub, panel.token)
    with simulate_database_outage(database_url):
        pass
    assert post_command(hub, owner, panel).status_code == 204


def test_connection_is_refused_as_temporary(hub, database_url, panel, open_socket):
    with simulate_database_outage(database_url):
        assert open_socket(hub, panel.token).refusal["message"] == "service_unavailable"


def test_unstored_status_is_recovered_through_reconnect(
    hub, database_url, owner, panel, open_socket
):
    status = build_status(batteryPercent=5)
    socket = open_socket(hub, panel.token)
    with simulate_database_outage(database_url):
        socket.emit("status", status)
        wait_until(lambda: not socket.is_connected())
    open_socket(hub, panel.token).call("status", status)
    assert owner.list_alert_kinds(panel) == ["battery_low"]
