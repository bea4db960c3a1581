"""Alembic's entry point, run by `flask db` inside the application context."""

from logging.config import fileConfig

from alembic import context
from flask import current_app

from duskpanel_hub.extensions import db

fileConfig(context.config.config_file_name, disable_existing_loggers=False)


def is_managed_name(name: str | None, *_details: object) -> bool:
    """Keep `flask db migrate` from dropping the tables that Celery's broker creates."""
    return not (name or "").startswith("kombu_")


with db.engine.connect() as connection:
    context.configure(
        connection=connection,
        target_metadata=db.metadata,
        include_name=is_managed_name,
        **current_app.extensions["migrate"].configure_args,
    )
    with context.begin_transaction():
        context.run_migrations()
