"""The Celery worker and its schedule: `python -m duskpanel_hub.worker`."""

import logging
import sys
import time
from collections.abc import Callable
from threading import Thread

from celery import Celery
from flask import Flask
from sqlalchemy import func, select

from duskpanel_hub.accounts.tasks import send_reset_mails
from duskpanel_hub.alerts.tasks import send_alert_mails
from duskpanel_hub.app import create_app
from duskpanel_hub.backups.tasks import copy_backups
from duskpanel_hub.broker import build_broker_settings
from duskpanel_hub.config import ConfigError
from duskpanel_hub.database import summarize_error
from duskpanel_hub.extensions import db
from duskpanel_hub.retention import purge_expired_rows
from duskpanel_hub.schema_version import check_schema_version

JOB_FUNCTIONS = (send_reset_mails, send_alert_mails, copy_backups)
PURGE_INTERVAL_SECONDS = 600
QUEUE_NAME = "duskpanel"
QUEUE_DECLARATION_LOCK_ID = 1

logger = logging.getLogger(__name__)


def create_celery(app: Flask) -> Celery:
    celery = Celery(app.name)
    celery.conf.update(
        **build_broker_settings(app.config),
        broker_connection_max_retries=None,
        task_default_queue=QUEUE_NAME,
        task_ignore_result=True,
        worker_cancel_long_running_tasks_on_connection_loss=True,
        worker_enable_remote_control=False,
    )
    for function in (*JOB_FUNCTIONS, purge_expired_rows):
        _register_task(celery, app, function)
    return celery


def run_worker(app: Flask) -> None:
    check_schema_version(app)
    celery = create_celery(app)
    _declare_queue(celery, app)
    for function in JOB_FUNCTIONS:
        _schedule_task(celery, function.__name__, app.config["JOB_INTERVAL_SECONDS"])
    _schedule_task(celery, purge_expired_rows.__name__, PURGE_INTERVAL_SECONDS)
    celery.worker_main(["--quiet", "worker", "--pool=threads", "--concurrency=8"])


def _register_task(celery: Celery, app: Flask, function: Callable[[], None]) -> None:
    @celery.task(name=function.__name__, shared=False)
    def run_task() -> None:
        with app.app_context():
            function()


def _declare_queue(celery: Celery, app: Flask) -> None:
    """Create the broker's tables and queue row under a lock, because kombu races to create them."""
    with app.app_context(), celery.connection_for_write() as connection:
        db.session.execute(select(func.pg_advisory_xact_lock(QUEUE_DECLARATION_LOCK_ID)))
        # Publishing declares the queue and commits. A bare declaration leaves a transaction open.
        celery.send_task(purge_expired_rows.__name__, connection=connection)


def _schedule_task(celery: Celery, task_name: str, interval_seconds: float) -> None:
    """Publish a task periodically, each time on a new broker connection.

    Celery beat is unsuitable: it keeps one producer, which never recovers from a database outage.
    """

    def publish_periodically() -> None:
        while True:
            time.sleep(interval_seconds)
            try:
                with celery.connection_for_write() as connection:
                    celery.send_task(task_name, connection=connection, retry=False)
            except Exception as error:
                logger.warning("Task %s not published: %s", task_name, summarize_error(error))

    Thread(target=publish_periodically, daemon=True).start()


if __name__ == "__main__":
    try:
        run_worker(create_app())
    except ConfigError as config_error:
        sys.exit(config_error.message)
