from datetime import timedelta
from functools import partial

import pytest
from argon2 import PasswordHasher, profiles
from hypothesis import HealthCheck, settings

from dev import databases
from dev.fake_services import FakeBucket, MailOutbox
from duskpanel_hub.accounts import passwords
from duskpanel_hub.clock import get_current_time
from duskpanel_hub.extensions import db, limiter
from duskpanel_hub.realtime import (
    OWNER_NAMESPACE,
    PANEL_NAMESPACE,
    close_socket,
    get_local_socket_ids,
)
from tests.clients import ApiClient, create_owner

settings.register_profile(
    "seeded", derandomize=True, deadline=None, suppress_health_check=list(HealthCheck)
)
settings.load_profile("seeded")


@pytest.fixture(scope="session")
def database_url():
    with databases.create_temporary_database("test") as url:
        yield url


@pytest.fixture(scope="session")
def sent_mails():
    return []


@pytest.fixture(scope="session")
def outbox(sent_mails):
    outbox = MailOutbox(sent_mails.append)
    outbox.start()
    yield outbox
    outbox.stop()


@pytest.fixture(scope="session")
def config(database_url, outbox):
    return databases.build_config(database_url, **outbox.environment)


@pytest.fixture(scope="session")
def app(config):
    return databases.create_migrated_app(config)


@pytest.fixture
def bucket(app, monkeypatch):
    bucket = FakeBucket()
    for name, value in bucket.environment.items():
        monkeypatch.setitem(app.config, name, value)
    bucket.start()
    yield bucket
    bucket.stop()


@pytest.fixture(autouse=True)
def use_fast_password_hasher(monkeypatch):
    hasher = PasswordHasher.from_parameters(profiles.CHEAPEST)
    monkeypatch.setattr(passwords, "password_hasher", hasher)


@pytest.fixture(autouse=True)
def reset_state(app, sent_mails):
    for namespace in (OWNER_NAMESPACE, PANEL_NAMESPACE):
        for socket_id in get_local_socket_ids(namespace):
            close_socket(socket_id, namespace)
    with app.app_context():
        for table in db.metadata.sorted_tables:
            db.session.execute(table.delete())
        db.session.commit()
    limiter.reset()
    sent_mails.clear()


@pytest.fixture
def run_in_app(app):
    """Call a function in its own application context, as the worker and the monitor do."""

    def run_function(function, *args, **kwargs):
        with app.app_context():
            return function(*args, **kwargs)

    return run_function


@pytest.fixture
def advance_clock(time_machine):
    def advance_clock(**duration):
        time_machine.move_to(get_current_time() + timedelta(**duration))

    return advance_clock


@pytest.fixture
def count_rows(run_in_app):
    return partial(run_in_app, lambda model: db.session.query(model).count())


@pytest.fixture
def anonymous(app):
    return ApiClient(app)


@pytest.fixture
def owner(app):
    return create_owner(app, "owner@example.com")


@pytest.fixture
def other_owner(app):
    return create_owner(app, "other@example.com")


@pytest.fixture
def panel(owner):
    return owner.pair_panel("Kitchen")


@pytest.fixture
def resource_ids(owner, panel):
    """Create one resource of each type for `owner`, and map path parameters to their ids."""
    socket = panel.connect()
    socket.send_status(batteryPercent=5)
    socket.disconnect()
    return {
        "panel_id": panel.id,
        "backup_id": panel.upload_backup().json["id"],
        "token_id": owner.post("/api-tokens", {"name": "Script"}).json["apiToken"]["id"],
    }
