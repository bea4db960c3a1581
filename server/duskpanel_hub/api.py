"""Registers the HTTP API's blueprints and error handlers."""

from flask import Flask, Response
from flask_smorest import Api

from duskpanel_hub import health
from duskpanel_hub.accounts import api_token_routes
from duskpanel_hub.accounts import routes as account_routes
from duskpanel_hub.activity import routes as activity_routes
from duskpanel_hub.backups import routes as backup_routes
from duskpanel_hub.blueprint import ERROR_RESPONSE_NAME
from duskpanel_hub.errors import ErrorSchema, register_error_handlers
from duskpanel_hub.panels import pairing_routes
from duskpanel_hub.panels import routes as panel_routes

BLUEPRINTS = (
    health.blueprint,
    account_routes.blueprint,
    api_token_routes.blueprint,
    pairing_routes.blueprint,
    panel_routes.blueprint,
    backup_routes.blueprint,
    activity_routes.blueprint,
)


class HubApi(Api):
    ERROR_SCHEMA = ErrorSchema
    # Each operation lists its own error statuses.
    DEFAULT_ERROR_RESPONSE_NAME = None


def register_api(app: Flask) -> HubApi:
    api = HubApi(
        app,
        spec_kwargs={
            "title": "Duskpanel Hub",
            "version": str(health.API_VERSION),
            "openapi_version": "3.1.0",
        },
    )
    api.spec.components.response(
        ERROR_RESPONSE_NAME,
        {"description": "See `code`.", "content": {"application/json": {"schema": ErrorSchema}}},
    )
    for blueprint in BLUEPRINTS:
        api.register_blueprint(blueprint, url_prefix=f"/api/v{health.API_VERSION}")
    register_error_handlers(app)
    app.after_request(_disable_caching)
    return api


def _disable_caching(response: Response) -> Response:
    # iOS would otherwise write tokens and backups to its on-disk URL cache.
    response.headers["Cache-Control"] = "no-store"
    return response
