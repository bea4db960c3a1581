"""Production gunicorn settings, which development, tests and benchmarks also use.

Do not import the application here or set `preload_app`: psycopg must be imported after gevent has
patched the worker, or each database call blocks every connection.
"""

import os
import resource
import sys

from dotenv import dotenv_values
from gunicorn.arbiter import Arbiter

_environment = {**dotenv_values(".env"), **os.environ}

wsgi_app = "duskpanel_hub.wsgi:create_server()"
bind = _environment.get("BIND_ADDRESS") or "127.0.0.1:8700"
worker_class = "gevent"
workers = 1
# Each panel holds one connection. At the limit, HTTP requests hang as well.
worker_connections = 10_000
# WebSockets never drain, so a shutdown with connected panels always takes this long.
graceful_timeout = 2
# Its default path is shared by all gunicorn instances of a user.
control_socket_disable = True


def on_starting(arbiter: Arbiter) -> None:
    if arbiter.cfg.workers > 1 and not _environment.get("REDIS_URL"):
        sys.exit(f"REDIS_URL is required with workers={arbiter.cfg.workers}.")

    # The usual soft limit of 1,024 file descriptors is far below worker_connections.
    soft_limit, hard_limit = resource.getrlimit(resource.RLIMIT_NOFILE)
    required_limit = worker_connections + 200
    if hard_limit != resource.RLIM_INFINITY:
        required_limit = min(required_limit, hard_limit)
    resource.setrlimit(resource.RLIMIT_NOFILE, (max(soft_limit, required_limit), hard_limit))
