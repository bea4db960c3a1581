"""Two web processes and a worker that share Redis."""

import os

import pytest
import redis
import requests

from dev.databases import build_config
from dev.processes import run_job_worker, run_web_server
from tests.helpers import wait_until
from tests.live.helpers import WAKE_COMMAND, post_command

REDIS_URL = os.environ.get("REDIS_URL") or "redis://127.0.0.1:6379/0"


@pytest.fixture(scope="module")
def redis_config(database_url, outbox):
    client = redis.from_url(REDIS_URL)
    try:
        client.ping()
    except redis.ConnectionError:
        if os.environ.get("CI") == "true":
            raise
        pytest.skip("Redis is not reachable at REDIS_URL")
    config = build_config(database_url, REDIS_URL=REDIS_URL, **outbox.environment)
    yield config
    for key in client.scan_iter(f"*{config['REDIS_KEY_PREFIX']}*"):
        client.delete(key)


@pytest.fixture(scope="module")
def socket_hub(redis_config):
    with run_web_server(redis_config) as server:
        yield server


@pytest.fixture(scope="module")
def http_hub(redis_config):
    """A process that never has a socket client."""
    with run_web_server(redis_config) as server:
        yield server


def test_command_reaches_panel_on_other_process(socket_hub, http_hub, owner, panel, open_socket):
    socket = open_socket(socket_hub, panel.token)
    assert post_command(http_hub, owner, panel).status_code == 204
    assert socket.commands == [WAKE_COMMAND]


def test_revocation_closes_socket_on_other_process(socket_hub, http_hub, panel, open_socket):
    socket = open_socket(socket_hub, panel.token)
    headers = {"Authorization": f"Bearer {panel.token}"}
    requests.delete(f"{http_hub.url}/api/v1/panel", headers=headers)
    wait_until(lambda: not socket.is_connected())


def test_rate_limit_is_shared(socket_hub, http_hub):
    status_codes = [
        requests.post(f"{server.url}/api/v1/panel", json={}).status_code
        for server in [socket_hub] * 10 + [http_hub]
    ]
    assert status_codes[-2:] == [422, 429]


def test_worker_runs_jobs_through_redis(redis_config, panel, sent_mails):
    panel.connect().send_status(batteryPercent=5)
    with run_job_worker(redis_config | {"JOB_INTERVAL_SECONDS": 0.5}):
        wait_until(lambda: sent_mails)
    assert redis.from_url(REDIS_URL).keys(f"{redis_config['REDIS_KEY_PREFIX']}_kombu*")
