"""Celery's broker settings: Redis when it is configured, otherwise PostgreSQL."""

from collections.abc import Mapping
from typing import Any

from kombu.transport.sqlalchemy import Transport
from sqlalchemy import select
from sqlalchemy.exc import OperationalError, PendingRollbackError


class PostgresTransport(Transport):
    """Makes Celery treat a database outage as a lost connection and reconnect with a backoff."""

    # kombu commits after a failed poll. The resulting PendingRollbackError would end the worker.
    connection_errors: tuple[Any, ...] = (OperationalError, PendingRollbackError)

    def establish_connection(self) -> Any:
        # The base class succeeds without a query, so Celery would reconnect in a tight loop.
        channel: Any = self.create_channel(self)  # type: ignore[arg-type]
        with channel, channel.session:
            channel.session.execute(select(1))
        return super().establish_connection()


def build_broker_settings(config: Mapping[str, Any]) -> dict[str, Any]:
    if config["REDIS_URL"]:
        return {
            "broker_url": config["REDIS_URL"],
            "broker_transport_options": {"global_keyprefix": config["REDIS_KEY_PREFIX"]},
        }
    return {
        "broker_url": config["SQLALCHEMY_DATABASE_URI"],
        "broker_transport": f"{__name__}:PostgresTransport",
        "broker_transport_options": config["SQLALCHEMY_ENGINE_OPTIONS"],
    }
