"""Runs the production commands, configured through the environment."""

import os
import subprocess
import sys

import pytest

from dev.databases import build_environment
from dev.fake_services import find_free_port
from dev.processes import run_web_server
from duskpanel_hub.config import SERVER_DIRECTORY
from tests.live.helpers import post_command

GUNICORN_COMMAND = "gunicorn --bind=127.0.0.1:0"


def run_failing_command(command, environment):
    result = subprocess.run(
        [sys.executable, "-m", *command.split()],
        cwd=SERVER_DIRECTORY,
        env=os.environ | environment,
        capture_output=True,
        text=True,
        timeout=90,
    )
    assert result.returncode != 0
    assert "Traceback" not in result.stderr
    return result.stderr


@pytest.mark.parametrize("command", [GUNICORN_COMMAND, "duskpanel_hub.worker", "flask db upgrade"])
def test_unreachable_database_is_reported_without_traceback(database_url, command):
    url = database_url.set(host="127.0.0.1", port=find_free_port(), password="database-password")
    output = run_failing_command(command, build_environment(url))
    assert output.count("Cannot connect to DATABASE_URL") == 1
    assert "database-password" not in output


def test_multiple_workers_require_redis(database_url):
    environment = build_environment(database_url, REDIS_URL="")
    output = run_failing_command(f"{GUNICORN_COMMAND} --workers=2", environment)
    assert "REDIS_URL is required" in output


def test_panel_resumes_after_hub_is_killed(config, owner, panel, open_socket):
    with run_web_server(config) as killed_hub:
        open_socket(killed_hub, panel.token)
    with run_web_server(config) as hub:
        open_socket(hub, panel.token)
        assert post_command(hub, owner, panel).status_code == 204
    assert owner.list_activity_kinds() == ["panel_paired"]
