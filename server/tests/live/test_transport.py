import json
from contextlib import closing

import pytest
import requests
import websocket

from dev.processes import run_web_server
from duskpanel_hub.realtime import OWNER_NAMESPACE, PANEL_NAMESPACE
from tests.helpers import build_status, wait_until


def open_websocket(hub, **options):
    url = f"ws://127.0.0.1:{hub.port}/socket.io/?EIO=4&transport=websocket"
    return websocket.create_connection(url, timeout=30, **options)


def encode_connect(namespace, token):
    return f"40{namespace},{json.dumps({'token': token})}"


def encode_event(event_name):
    return f"42{PANEL_NAMESPACE},1{json.dumps([event_name, build_status(reason='frozen')])}"


def exchange_packets(hub, packets, reply_count):
    """Send raw Socket.IO packets, in sequences that the Python client cannot produce."""
    with closing(open_websocket(hub)) as connection:
        connection.recv()  # The Engine.IO handshake.
        for packet in packets:
            connection.send(packet)
        return [connection.recv() for _ in range(reply_count)]


@pytest.fixture
def tokens(owner, panel):
    valid_tokens = {"session": owner, "panel": panel, "api": owner.create_api_client()}
    invalid_tokens = {"missing": None, "unknown": "unknown", "malformed": ["\ud83d"]}
    return {kind: client.token for kind, client in valid_tokens.items()} | invalid_tokens


@pytest.mark.parametrize("namespace", [OWNER_NAMESPACE, PANEL_NAMESPACE])
@pytest.mark.parametrize("kind", ["missing", "unknown", "malformed"])
def test_invalid_token_is_refused(hub, open_socket, tokens, namespace, kind):
    assert open_socket(hub, tokens[kind], namespace).refusal["message"] == "invalid_token"


@pytest.mark.parametrize(
    ("namespace", "kind"),
    [
        (OWNER_NAMESPACE, "panel"),
        (OWNER_NAMESPACE, "api"),
        (PANEL_NAMESPACE, "session"),
        (PANEL_NAMESPACE, "api"),
    ],
)
def test_wrong_token_kind_is_refused(hub, open_socket, tokens, namespace, kind):
    assert open_socket(hub, tokens[kind], namespace).refusal["data"]["code"] == "wrong_token_kind"


def test_revoked_token_is_refused(hub, owner, panel, open_socket):
    owner.delete(panel.path)
    assert open_socket(hub, panel.token).refusal["message"] == "invalid_token"


@pytest.mark.parametrize("kind", ["missing", "session", "api"])
@pytest.mark.parametrize("event_name", ["status", "page_recovered"])
def test_event_after_refusal_is_ignored(hub, owner, panel, tokens, kind, event_name):
    connect_packet = encode_connect(PANEL_NAMESPACE, tokens[kind])
    packets = [connect_packet, encode_event(event_name), connect_packet]
    replies = exchange_packets(hub, packets, reply_count=2)
    # Packets are handled in order, so an acknowledgement (43) would precede the second refusal.
    assert [reply[:2] for reply in replies] == ["44", "44"]
    assert owner.get(panel.path).json["status"] is None


def test_panel_and_owner_can_share_one_connection(hub, owner, panel):
    packets = [
        encode_connect(PANEL_NAMESPACE, panel.token),
        encode_connect(OWNER_NAMESPACE, owner.token),
        encode_event("status"),
    ]
    assert '43/panel,1[{"ok":true}]' in exchange_packets(hub, packets, reply_count=4)


def test_burst_of_status_events_is_stored_in_order(hub, owner, panel, open_socket):
    socket = open_socket(hub, panel.token)
    for battery_percent in range(70, 100):
        socket.emit("status", build_status(batteryPercent=battery_percent))
    socket.call("status", build_status(batteryPercent=100))
    socket.disconnect()
    wait_until(lambda: not owner.get(panel.path).json["isOnline"])
    assert owner.get(panel.path).json["status"]["batteryPercent"] == 100


def test_oversized_event_closes_socket(hub, panel, open_socket):
    socket = open_socket(hub, panel.token)
    socket.emit("status", build_status(padding="x" * 512 * 1024))
    wait_until(lambda: not socket.is_connected())


def test_cross_origin_websocket_is_rejected(hub):
    with pytest.raises(websocket.WebSocketBadStatusException):
        open_websocket(hub, origin="https://other.example")


def test_websocket_origin_behind_remote_tls_proxy_is_accepted(config, monkeypatch):
    # By default gunicorn itself honours X-Forwarded-Proto, but only from loopback.
    monkeypatch.setenv("FORWARDED_ALLOW_IPS", "")
    options = {"host": "hub.example", "header": ["X-Forwarded-Proto: https"]}
    with run_web_server(config | {"TRUSTED_PROXY_COUNT": 1}) as hub:
        assert open_websocket(hub, origin="https://hub.example", **options).status == 101


def test_websocket_compression_is_declined(hub):
    connection = open_websocket(hub, header=["Sec-WebSocket-Extensions: permessage-deflate"])
    assert "sec-websocket-extensions" not in connection.headers


def test_polling_transport_is_rejected(hub):
    assert requests.get(f"{hub.url}/socket.io/?EIO=4&transport=polling").status_code == 400


@pytest.mark.parametrize(("padding_bytes", "expected"), [(10, 422), (512 * 1024, 413)])
def test_size_limit_applies_to_chunked_body(hub, padding_bytes, expected):
    response = requests.post(
        f"{hub.url}/api/v1/session",
        data=iter([b"{}" + b" " * padding_bytes]),
        headers={"Content-Type": "application/json"},
    )
    assert response.status_code == expected


def test_clients_behind_trusted_proxy_are_limited_separately(hub):
    status_codes = {
        requests.post(
            f"{hub.url}/api/v1/panel", json={}, headers={"X-Forwarded-For": f"127.0.1.{index}"}
        ).status_code
        for index in range(11)
    }
    assert status_codes == {422}
