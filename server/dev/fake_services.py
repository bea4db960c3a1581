"""A mail outbox and an S3 fake, both real servers on a free loopback port."""

import logging
import socket
from collections.abc import Callable
from email import message_from_bytes, policy
from email.message import EmailMessage
from uuid import uuid4

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session
from moto.server import ThreadedMotoServer

from duskpanel_hub.backups.tasks import create_s3_client

LOOPBACK_HOST = "127.0.0.1"


def find_free_port() -> int:
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        return listener.getsockname()[1]


class MailOutbox:
    def __init__(self, on_message: Callable[[EmailMessage], None]) -> None:
        self._on_message = on_message
        self._port = find_free_port()
        self.environment = {
            "MAIL_SERVER": LOOPBACK_HOST,
            "MAIL_PORT": str(self._port),
            "MAIL_SECURITY": "none",
            "MAIL_SENDER": "Duskpanel <hub@example.com>",
        }

    def start(self, **smtp_options: object) -> None:
        self._controller = Controller(self, LOOPBACK_HOST, self._port, **smtp_options)
        self._controller.start()

    def stop(self) -> None:
        self._controller.stop()

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        self._on_message(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


class FakeBucket:
    def __init__(self) -> None:
        self._port = find_free_port()
        self._name = f"backups-{uuid4()}"
        self.environment = {
            "S3_BUCKET": self._name,
            "S3_ENDPOINT_URL": f"http://{LOOPBACK_HOST}:{self._port}",
            "S3_REGION": "us-east-1",
            "S3_ACCESS_KEY_ID": "fake",
            "S3_SECRET_ACCESS_KEY": "fake",
        }
        self._client = create_s3_client(self.environment)

    def start(self) -> None:
        logging.getLogger("werkzeug").setLevel(logging.ERROR)
        self._server = ThreadedMotoServer(LOOPBACK_HOST, self._port, verbose=False)
        self._server.start()
        self._client.create_bucket(Bucket=self._name)

    def stop(self) -> None:
        self._server.stop()

    def read_objects(self) -> dict[str, bytes]:
        entries = self._client.list_objects_v2(Bucket=self._name).get("Contents", [])
        keys = [entry["Key"] for entry in entries]
        return {
            key: self._client.get_object(Bucket=self._name, Key=key)["Body"].read() for key in keys
        }
