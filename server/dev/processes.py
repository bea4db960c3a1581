"""Runs gunicorn and the worker as child processes."""

import json
import os
import socket
import subprocess
import sys
from collections.abc import Iterator
from contextlib import AbstractContextManager, contextmanager, suppress
from dataclasses import dataclass
from http.client import HTTPConnection
from typing import Any

import psutil

from dev.entry_points import CONFIG_VARIABLE
from duskpanel_hub.config import SERVER_DIRECTORY

STARTUP_TIMEOUT_SECONDS = 90


@dataclass
class WebServer:
    port: int
    url: str
    process: psutil.Popen


def kill_process_tree(process: psutil.Process) -> None:
    # The parent goes first, so that it cannot respawn a child.
    for member in [process, *process.children(recursive=True)]:
        with suppress(psutil.NoSuchProcess):
            member.kill()
    process.wait()


@contextmanager
def run_module(
    arguments: list[str], config: dict[str, Any], **popen_options: Any
) -> Iterator[psutil.Popen]:
    """Run `python -m` until the context exits. The hub is crash-safe, so it is simply killed."""
    process = psutil.Popen(
        [sys.executable, "-m", *arguments],
        cwd=SERVER_DIRECTORY,
        env=os.environ | {CONFIG_VARIABLE: json.dumps(config)},
        stdin=subprocess.DEVNULL,
        **popen_options,
    )
    try:
        yield process
    finally:
        if process.poll() is None:
            kill_process_tree(process)


@contextmanager
def run_web_server(
    config: dict[str, Any],
    host: str = "127.0.0.1",
    port: int = 0,
    factory: str = "dev.entry_points:create_dev_server()",
    **popen_options: Any,
) -> Iterator[WebServer]:
    """Run gunicorn with its production settings and wait until it serves. Port 0 picks one."""
    listener = socket.create_server((host, port))
    port = listener.getsockname()[1]
    client_host = "127.0.0.1" if host == "0.0.0.0" else host
    arguments = ["gunicorn", f"--bind=fd://{listener.fileno()}", "--log-level=warning", factory]
    with run_module(arguments, config, pass_fds=[listener.fileno()], **popen_options) as process:
        listener.close()
        # The request waits in the listen queue until the worker has loaded the application.
        connection = HTTPConnection(client_host, port, timeout=STARTUP_TIMEOUT_SECONDS)
        connection.request("GET", "/api/v1/health")
        connection.getresponse()
        connection.close()
        yield WebServer(port, f"http://{client_host}:{port}", process)


def run_job_worker(config: dict[str, Any]) -> AbstractContextManager[psutil.Popen]:
    return run_module(["dev.entry_points"], config)
