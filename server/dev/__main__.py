"""The development hub: `python -m dev`. It runs until SIGINT, SIGTERM or SIGHUP."""

import os
import signal
import sys
from contextlib import ExitStack
from email.message import EmailMessage
from threading import Event

import click
import psycopg

from dev import databases
from dev.fake_services import LOOPBACK_HOST, FakeBucket, MailOutbox
from dev.processes import run_job_worker, run_web_server
from dev.sample_data import seed_sample_data
from duskpanel_hub.database import summarize_error
from duskpanel_hub.extensions import db

DEFAULT_PORT = 8700


@click.command()
@click.option(
    "--isolated", is_flag=True, help="Use a free port, a temporary database and no rate limits."
)
def run_dev_hub(isolated: bool) -> None:
    stop_requested = Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM, signal.SIGHUP):
        signal.signal(signal_number, lambda *_: stop_requested.set())

    with ExitStack() as stack:
        try:
            hub_url = _start_services(stack, isolated)
        except psycopg.Error as error:
            _exit_with_hint("start PostgreSQL or set DATABASE_URL", error)
        except ConnectionError:
            sys.exit("gunicorn stopped during startup")
        except OSError as error:
            _exit_with_hint(f"free port {DEFAULT_PORT} and check DUSKPANEL_DEV_HOST", error)
        # dev/hub/devHub.mjs waits for this line.
        click.echo(f"Hub listening on {hub_url}")
        stop_requested.wait()


def _start_services(stack: ExitStack, isolated: bool) -> str:
    if isolated:
        host, port = LOOPBACK_HOST, 0
        database_url = stack.enter_context(databases.create_temporary_database("isolated"))
    else:
        host, port = os.environ.get("DUSKPANEL_DEV_HOST") or LOOPBACK_HOST, DEFAULT_PORT
        database_url = databases.get_dev_database_url()
        databases.create_missing_database(database_url)

    outbox, bucket = MailOutbox(_print_mail), FakeBucket()
    for service in (outbox, bucket):
        service.start()
        stack.callback(service.stop)
    config = databases.build_config(database_url, **outbox.environment, **bucket.environment)
    config |= {"CORS_ORIGINS": "*", "RATELIMIT_ENABLED": not isolated}
    with databases.create_migrated_app(config).app_context():
        seed_sample_data()
        db.engine.dispose()

    stack.enter_context(run_job_worker(config))
    return stack.enter_context(run_web_server(config, host, port)).url


def _print_mail(message: EmailMessage) -> None:
    body = " ".join(message.get_content().split())
    click.echo(f"Mail to {message['To']}: {message['Subject']}. {body}")


def _exit_with_hint(remedy: str, error: Exception) -> None:
    click.echo(f"Hub not started: {remedy} ({summarize_error(error)}).")
    sys.exit(1)


if __name__ == "__main__":
    run_dev_hub()
