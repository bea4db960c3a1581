import pytest
import socketio

from dev.processes import run_web_server
from duskpanel_hub.realtime import PANEL_NAMESPACE
from tests.helpers import wait_until


class LiveSocket:
    """A WebSocket client that records commands and its refusal, if any."""

    def __init__(self, url, auth, namespace, handle_command):
        self.commands = []
        self.refusal = None
        self._namespace = namespace
        self._handle_command = handle_command
        self._client = socketio.Client(reconnection=False, handle_sigint=False, request_timeout=30)
        self._client.on("command", self._receive_command, namespace)
        self._client.on("connect_error", self._receive_refusal, namespace)
        self._client.connect(url, auth=auth, transports=["websocket"], wait=False)
        wait_until(lambda: self.refusal or self.is_connected())

    def is_connected(self):
        return self._namespace in self._client.namespaces

    def emit(self, event_name, payload):
        self._client.emit(event_name, payload, self._namespace)

    def call(self, event_name, payload):
        return self._client.call(event_name, payload, self._namespace)

    def disconnect(self):
        self._client.disconnect()

    def _receive_command(self, command):
        self.commands.append(command)
        return self._handle_command()

    def _receive_refusal(self, refusal):
        self.refusal = refusal


@pytest.fixture(scope="module")
def hub(config):
    with run_web_server(
        config | {"COMMAND_TIMEOUT_SECONDS": 60, "TRUSTED_PROXY_COUNT": 1}
    ) as server:
        yield server


@pytest.fixture
def open_socket():
    sockets = []

    def open_socket(server, token, namespace=PANEL_NAMESPACE, handle_command=lambda: {"ok": True}):
        auth = None if token is None else {"token": token}
        sockets.append(LiveSocket(server.url, auth, namespace, handle_command))
        return sockets[-1]

    yield open_socket
    for socket in sockets:
        socket.disconnect()
