"""The web process's entry point, loaded by gunicorn."""

import logging
from collections.abc import Iterable, Mapping
from typing import Any
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

from flask import Flask
from gunicorn.errors import AppImportError

from duskpanel_hub.app import create_app
from duskpanel_hub.config import ConfigError
from duskpanel_hub.extensions import socketio
from duskpanel_hub.monitor import run_monitor
from duskpanel_hub.schema_version import check_schema_version


def create_server(config: Mapping[str, Any] | None = None) -> Flask:
    logging.basicConfig(format="%(asctime)s %(levelname)s %(message)s")
    logging.getLogger("duskpanel_hub").setLevel(logging.INFO)
    try:
        app = create_app(config)
        check_schema_version(app)
    except ConfigError as error:
        # gunicorn prints this exception as one line and does not respawn the worker.
        raise AppImportError(error.message) from None

    app.wsgi_app = disable_websocket_compression(app.wsgi_app)  # type: ignore[method-assign,assignment]
    _start_queue_subscriber()
    socketio.start_background_task(run_monitor, app)
    return app


def disable_websocket_compression(wsgi_app: WSGIApplication) -> WSGIApplication:
    """Ignore permessage-deflate offers: compression doubles the memory of a connection."""

    def handle_request(environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        environ.pop("HTTP_SEC_WEBSOCKET_EXTENSIONS", None)
        return wsgi_app(environ, start_response)

    return handle_request


def _start_queue_subscriber() -> None:
    # python-socketio subscribes to Redis at a process's first socket connection. Until then, the
    # process would miss the acknowledgements of commands that it relays to other processes.
    socketio.server.manager_initialized = True
    socketio.server.manager.initialize()
