"""The web process and the worker, configured by their parent process (see `processes.py`)."""

import json
import os

from flask import Flask
from flask_cors import CORS

from duskpanel_hub.app import create_app
from duskpanel_hub.worker import run_worker
from duskpanel_hub.wsgi import create_server

CONFIG_VARIABLE = "DUSKPANEL_DEV_CONFIG"


def create_dev_server() -> Flask:
    app = create_server(json.loads(os.environ[CONFIG_VARIABLE]))
    if "CORS_ORIGINS" in app.config:
        CORS(app, expose_headers=["Retry-After"])
    return app


if __name__ == "__main__":
    run_worker(create_app(json.loads(os.environ[CONFIG_VARIABLE])))
