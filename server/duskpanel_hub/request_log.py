"""One log line per request. Headers, query strings and bodies can hold secrets and are omitted."""

import logging
from time import perf_counter
from urllib.parse import quote

from flask import Flask, Response, g, request

logger = logging.getLogger(__name__)


def register_request_log(app: Flask) -> None:
    app.before_request(_record_start_time)
    app.after_request(_log_request)


def _record_start_time() -> None:
    g.request_start_time = perf_counter()


def _log_request(response: Response) -> Response:
    logger.info(
        "%s %s %s %d %.1f ms",
        request.remote_addr,
        request.method,
        quote(request.path),
        response.status_code,
        (perf_counter() - g.request_start_time) * 1000,
    )
    return response
