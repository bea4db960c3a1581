"""The application factory."""

import os
from collections.abc import Mapping
from typing import Any

from dotenv import load_dotenv
from flask import Flask
from werkzeug.middleware.proxy_fix import ProxyFix

from duskpanel_hub.accounts.cli import create_user_command, set_password_command
from duskpanel_hub.accounts.sockets import OwnerNamespace
from duskpanel_hub.api import register_api
from duskpanel_hub.config import SERVER_DIRECTORY, load_config
from duskpanel_hub.database import check_database_connection
from duskpanel_hub.extensions import db, limiter, login_manager, mail, migrate, socketio
from duskpanel_hub.panels.sockets import PanelNamespace
from duskpanel_hub.realtime import OWNER_NAMESPACE, PANEL_NAMESPACE
from duskpanel_hub.request_log import register_request_log


def create_app(config: Mapping[str, Any] | None = None) -> Flask:
    """Build the application from `config`, or from the environment and `.env` when it is None."""
    if config is None:
        load_dotenv(SERVER_DIRECTORY / ".env")
        config = load_config(os.environ)

    app = Flask("duskpanel_hub", static_folder=None)
    app.config.from_mapping(config)

    register_request_log(app)
    db.init_app(app)
    migrate.init_app(app, db, directory=str(SERVER_DIRECTORY / "migrations"), render_as_batch=False)
    limiter.init_app(app)
    login_manager.init_app(app)
    mail.init_app(app)
    register_api(app)
    _register_sockets(app)
    # Wraps the Socket.IO middleware, whose same-origin check needs the forwarded scheme.
    proxy_count = app.config["TRUSTED_PROXY_COUNT"]
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=proxy_count, x_proto=proxy_count)  # type: ignore[method-assign]
    app.cli.add_command(create_user_command)
    app.cli.add_command(set_password_command)

    with app.app_context():
        check_database_connection(db.engine)
    return app


def _register_sockets(app: Flask) -> None:
    socketio.init_app(
        app,
        async_mode="gevent",
        transports=["websocket"],
        # Concurrent handlers could commit one panel's status events out of order.
        async_handlers=False,
        max_http_buffer_size=app.config["MAX_CONTENT_LENGTH"],
        cors_allowed_origins=app.config.get("CORS_ORIGINS"),
        message_queue=app.config["REDIS_URL"],
        channel=app.config["REDIS_KEY_PREFIX"],
    )
    socketio.on_namespace(OwnerNamespace(OWNER_NAMESPACE))
    socketio.on_namespace(PanelNamespace(PANEL_NAMESPACE))
