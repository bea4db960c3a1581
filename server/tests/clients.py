"""In-process clients that act as an owner or a panel."""

from functools import partialmethod

from duskpanel_hub.accounts.service import create_user
from duskpanel_hub.extensions import socketio
from duskpanel_hub.realtime import OWNER_NAMESPACE, PANEL_NAMESPACE
from tests.helpers import PASSWORD, build_export_file, build_status


class ApiClient:
    def __init__(self, app, token=None):
        self.app = app
        self.token = token

    def send_request(self, method, path, json=None, headers=None, **options):
        authorization = {"Authorization": f"Bearer {self.token}"} if self.token else {}
        return self.app.test_client().open(
            f"/api/v1{path}",
            method=method,
            json=json,
            headers=authorization | (headers or {}),
            **options,
        )

    get = partialmethod(send_request, "GET")
    post = partialmethod(send_request, "POST")
    put = partialmethod(send_request, "PUT")
    patch = partialmethod(send_request, "PATCH")
    delete = partialmethod(send_request, "DELETE")

    def sign_in(self, email, password=PASSWORD, **options):
        return self.post("/session", {"email": email, "password": password}, **options)


class SocketClient:
    def __init__(self, app, namespace, token):
        self._namespace = namespace
        self._client = socketio.test_client(app, namespace=namespace, auth={"token": token})

    def emit(self, event_name, *arguments):
        return self._client.emit(event_name, *arguments, namespace=self._namespace, callback=True)

    def send_status(self, **overrides):
        return self.emit("status", build_status(**overrides))

    def drain_payloads(self, event_name=None):
        events = self._client.get_received(self._namespace)
        return [event["args"][0] for event in events if event_name in (None, event["name"])]

    def is_connected(self):
        return self._client.is_connected(self._namespace)

    def disconnect(self):
        self._client.disconnect(self._namespace)


class PanelClient(ApiClient):
    def __init__(self, app, pairing):
        super().__init__(app, pairing["token"])
        self.id = pairing["panel"]["id"]
        self.path = f"/panels/{self.id}"

    def connect(self):
        return SocketClient(self.app, PANEL_NAMESPACE, self.token)

    def upload_backup(self, **overrides):
        return self.post("/panel/backups", build_export_file(**overrides))


class OwnerClient(ApiClient):
    """A new session of an existing account."""

    def __init__(self, app, email):
        super().__init__(app, ApiClient(app).sign_in(email).json["token"])
        self.email = email

    def connect(self):
        return SocketClient(self.app, OWNER_NAMESPACE, self.token)

    def create_pairing_code(self):
        return self.post("/pairing-codes").json["code"]

    def pair_panel(self, name):
        body = {"code": self.create_pairing_code(), "name": name}
        return PanelClient(self.app, ApiClient(self.app).post("/panel", body).json)

    def create_api_client(self):
        return ApiClient(self.app, self.post("/api-tokens", {"name": "Automation"}).json["token"])

    def list_activity_kinds(self):
        return [event["kind"] for event in self.get("/activity").json["items"]]

    def list_alert_kinds(self, panel):
        return [alert["kind"] for alert in self.get(panel.path).json["openAlerts"]]


def create_owner(app, email):
    with app.app_context():
        create_user(email, PASSWORD)
    return OwnerClient(app, email)
