"""Durable jobs: rows that are written with the change that causes them and retried until done.

The PostgreSQL broker loses a running task when its worker is killed, so Celery messages carry no
data. They only trigger `run_due_jobs`.
"""

import logging
from collections.abc import Callable
from datetime import timedelta
from typing import TypeVar

from flask import current_app
from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Mapped, mapped_column

from duskpanel_hub.clock import get_current_time
from duskpanel_hub.database import DefaultNow, Model, SerialPrimaryKey
from duskpanel_hub.extensions import db

MAX_BACKOFF_FACTOR = 60

logger = logging.getLogger(__name__)


class Job(Model):
    __abstract__ = True

    id: Mapped[SerialPrimaryKey]
    due_at: Mapped[DefaultNow]
    failure_count: Mapped[int] = mapped_column(default=0)


JobT = TypeVar("JobT", bound=Job)


def run_due_jobs(
    model: type[JobT], run_job: Callable[[JobT], None], *conditions: ColumnElement[bool]
) -> None:
    """Run and delete each due row of `model`, oldest first, until one fails.

    The row stays locked while it runs: other workers skip it, and a crash releases it.
    """
    query = (
        select(model)
        .where(model.due_at <= get_current_time(), *conditions)
        .order_by(model.due_at, model.id)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    while job := db.session.scalar(query):
        try:
            with db.session.begin_nested():
                run_job(job)
        except Exception as error:
            # Any failure is postponed, or one bad row would block all rows behind it.
            logger.warning("%s id=%d failed: %r", model.__name__, job.id, error)
            _postpone_job(job)
            return
        db.session.delete(job)
        db.session.commit()


def _postpone_job(job: Job) -> None:
    interval = timedelta(seconds=current_app.config["JOB_INTERVAL_SECONDS"])
    job.due_at = get_current_time() + interval * min(2**job.failure_count, MAX_BACKOFF_FACTOR)
    job.failure_count += 1
    db.session.commit()
