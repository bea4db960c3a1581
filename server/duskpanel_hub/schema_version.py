from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory
from flask import Flask

from duskpanel_hub.config import ConfigError
from duskpanel_hub.extensions import db, migrate


def check_schema_version(app: Flask) -> None:
    """Raise ConfigError unless the database is at the newest migration."""
    with app.app_context(), db.engine.connect() as connection:
        current_revision = MigrationContext.configure(connection).get_current_revision()
    expected_revision = ScriptDirectory(migrate.directory).get_current_head()
    if current_revision != expected_revision:
        raise ConfigError(
            f"The database is at revision {current_revision}, expected {expected_revision}. "
            "Run `flask db upgrade`."
        )
