import flask_migrate
import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import inspect

from duskpanel_hub.config import ConfigError
from duskpanel_hub.extensions import db
from duskpanel_hub.schema_version import check_schema_version


@pytest.fixture
def downgraded_database(run_in_app):
    run_in_app(flask_migrate.downgrade, revision="base")
    yield
    run_in_app(flask_migrate.upgrade)


def test_migrations_match_models(app):
    with app.app_context():
        context = MigrationContext.configure(
            db.session.connection(),
            opts={"include_name": lambda name, *_: not str(name).startswith("kombu_")},
        )
        assert compare_metadata(context, db.metadata) == []


@pytest.mark.usefixtures("downgraded_database")
def test_downgrade_drops_every_table(run_in_app):
    table_names = run_in_app(lambda: inspect(db.engine).get_table_names())
    assert set(table_names).isdisjoint(db.metadata.tables)


@pytest.mark.usefixtures("downgraded_database")
def test_outdated_schema_is_reported(app):
    with pytest.raises(ConfigError, match="flask db upgrade"):
        check_schema_version(app)
