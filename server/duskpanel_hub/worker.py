"""The Celery worker and its scheduler: `python -m duskpanel_hub.worker`."""

import sys
from collections.abc import Callable

from celery import Celery
from flask import Flask
from sqlalchemy import func, select

from duskpanel_hub.accounts.tasks import send_reset_mails
from duskpanel_hub.alerts.tasks import send_alert_mails
from duskpanel_hub.app import create_app
from duskpanel_hub.backups.tasks import copy_backups
from duskpanel_hub.config import ConfigError
from duskpanel_hub.extensions import db
from duskpanel_hub.retention import purge_expired_rows

PURGE_INTERVAL_SECONDS = 600
QUEUE_NAME = "duskpanel"
QUEUE_DECLARATION_LOCK_ID = 1


def create_celery(app: Flask) -> Celery:
    celery = Celery(app.name)
    celery.conf.update(
        task_default_queue=QUEUE_NAME,
        task_ignore_result=True,
        broker_connection_max_retries=None,
        broker_channel_error_retry=True,
        # The in-memory scheduler needs no writable directory.
        beat_scheduler="celery.beat:Scheduler",
        worker_enable_remote_control=False,
    )
    if app.config["REDIS_URL"]:
        celery.conf.update(
            broker_url=app.config["REDIS_URL"],
            broker_transport_options={"global_keyprefix": app.config["REDIS_KEY_PREFIX"]},
        )
    else:
        celery.conf.update(broker_url=f"sqla+{app.config['SQLALCHEMY_DATABASE_URI']}")

    for function in (send_reset_mails, send_alert_mails, copy_backups):
        _schedule_task(celery, app, function, app.config["JOB_INTERVAL_SECONDS"])
    _schedule_task(celery, app, purge_expired_rows, PURGE_INTERVAL_SECONDS)
    return celery


def run_worker(app: Flask) -> None:
    celery = create_celery(app)
    _declare_queue(celery, app)
    celery.worker_main(["--quiet", "worker", "--beat", "--pool=threads", "--concurrency=8"])


def _schedule_task(
    celery: Celery, app: Flask, function: Callable[[], None], interval_seconds: float
) -> None:
    @celery.task(name=function.__name__, shared=False)
    def run_task() -> None:
        with app.app_context():
            function()

    celery.add_periodic_task(interval_seconds, run_task.s(), name=function.__name__)


def _declare_queue(celery: Celery, app: Flask) -> None:
    """Create the broker's tables and queue row under a lock, because kombu races to create them."""
    with app.app_context(), celery.connection_for_write() as connection:
        db.session.execute(select(func.pg_advisory_xact_lock(QUEUE_DECLARATION_LOCK_ID)))
        celery.amqp.queues[QUEUE_NAME].bind(connection.default_channel).declare()


if __name__ == "__main__":
    try:
        run_worker(create_app())
    except ConfigError as error:
        sys.exit(error.message)
