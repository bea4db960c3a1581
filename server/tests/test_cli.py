from datetime import timedelta

import pytest

from duskpanel_hub.monitor import run_check
from tests.helpers import NEW_PASSWORD


@pytest.fixture
def run_command(app):
    def run_command(*arguments, password=NEW_PASSWORD):
        return app.test_cli_runner().invoke(args=arguments, input=f"{password}\n{password}\n")

    return run_command


def test_create_user_enables_sign_in(anonymous, run_command):
    run_command("create-user", " New@Example.com")
    assert anonymous.sign_in("new@example.com", NEW_PASSWORD).status_code == 201


def test_create_user_rejects_existing_email(owner, run_command):
    assert "already exists" in run_command("create-user", owner.email.upper()).output


def test_create_user_rejects_invalid_email(run_command):
    assert "Not a valid email address" in run_command("create-user", "owner").output


def test_create_user_rejects_short_password(run_command):
    result = run_command("create-user", "new@example.com", password="short")
    assert "between 8 and 128" in result.output


def test_set_password_replaces_password(anonymous, owner, run_command):
    run_command("set-password", owner.email)
    assert anonymous.sign_in(owner.email, NEW_PASSWORD).status_code == 201


def test_set_password_rejects_unknown_email(run_command):
    assert "No account exists" in run_command("set-password", "unknown@example.com").output


def test_monitor_closes_socket_that_cli_cannot_reach(owner, run_command, run_in_app, monkeypatch):
    socket = owner.connect()
    with monkeypatch.context() as patch:
        patch.setattr("duskpanel_hub.accounts.tokens.close_socket", lambda *_: None)
        run_command("set-password", owner.email)
    run_in_app(run_check, uptime=timedelta(0))
    assert not socket.is_connected()
