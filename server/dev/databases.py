"""Creates the databases of the development hub, tests and benchmarks on an existing server."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any
from uuid import uuid4

import psycopg
from flask import Flask
from flask_migrate import upgrade
from psycopg.sql import SQL, Identifier
from sqlalchemy import URL, event

from duskpanel_hub.app import create_app
from duskpanel_hub.config import load_config, parse_database_url
from duskpanel_hub.extensions import db

DEFAULT_DATABASE_URL = "postgresql://127.0.0.1/duskpanel_dev"


def get_dev_database_url() -> URL:
    return parse_database_url(os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL)


def connect_to_server(database_url: URL) -> psycopg.Connection:
    """Connect to the maintenance database on the server of `database_url`."""
    url = database_url.set(database="postgres")
    return psycopg.connect(
        url.render_as_string(hide_password=False), autocommit=True, connect_timeout=5
    )


def create_missing_database(database_url: URL) -> None:
    name = database_url.database
    with connect_to_server(database_url) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            statement = SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            connection.execute(statement.format(Identifier(name)))


@contextmanager
def create_temporary_database(purpose: str) -> Iterator[URL]:
    database_url = get_dev_database_url().set(database=f"duskpanel_{purpose}_{uuid4().hex[:12]}")
    create_missing_database(database_url)
    try:
        yield database_url
    finally:
        with connect_to_server(database_url) as connection:
            statement = SQL("DROP DATABASE {} WITH (FORCE)")
            connection.execute(statement.format(Identifier(database_url.database)))


def build_environment(database_url: URL, **variables: str) -> dict[str, str]:
    return {
        "DATABASE_URL": database_url.render_as_string(hide_password=False),
        "SECRET_KEY": "secret-key-for-development-and-tests",
        **variables,
    }


def build_config(database_url: URL, **variables: str) -> dict[str, Any]:
    """Return a configuration that ignores `.env`, which may name production services."""
    return load_config(build_environment(database_url, **variables))


def create_migrated_app(config: dict[str, Any]) -> Flask:
    app = create_app(config)
    with app.app_context():
        upgrade()
    return app


@contextmanager
def record_statements(app: Flask) -> Iterator[list[str]]:
    """Collect the SQL that `app` executes inside the context."""
    statements: list[str] = []
    with app.app_context():
        engine = db.engine

    @event.listens_for(engine, "before_cursor_execute", named=True)
    def record_statement(statement: str, **_details: Any) -> None:
        statements.append(statement)

    try:
        yield statements
    finally:
        event.remove(engine, "before_cursor_execute", record_statement)
