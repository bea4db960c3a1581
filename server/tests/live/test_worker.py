import socket

import pytest

from dev.processes import kill_process_tree, run_job_worker
from duskpanel_hub.alerts.models import AlertMail
from duskpanel_hub.backups.models import BackupCopy
from tests.helpers import get_subjects, wait_until
from tests.live.helpers import simulate_database_outage


@pytest.fixture
def worker_config(config, bucket):
    return config | bucket.environment | {"JOB_INTERVAL_SECONDS": 0.5}


def queue_mail_and_copy(panel):
    panel.connect().send_status(batteryPercent=5)
    panel.upload_backup()


def test_jobs_of_killed_worker_are_completed_once(
    worker_config, panel, bucket, sent_mails, count_rows
):
    queue_mail_and_copy(panel)
    with socket.create_server(("127.0.0.1", 0)) as unresponsive_server:
        unresponsive_server.settimeout(60)
        port = unresponsive_server.getsockname()[1]
        overrides = {"MAIL_PORT": port, "S3_ENDPOINT_URL": f"http://127.0.0.1:{port}"}
        with (
            run_job_worker(worker_config | overrides) as worker,
            unresponsive_server.accept()[0],
            unresponsive_server.accept()[0],
        ):
            kill_process_tree(worker)

    with run_job_worker(worker_config), run_job_worker(worker_config):
        wait_until(lambda: count_rows(AlertMail) == count_rows(BackupCopy) == 0)
    assert (len(sent_mails), len(bucket.read_objects())) == (1, 1)


def test_worker_resumes_after_database_outage(
    worker_config, database_url, anonymous, owner, panel, bucket, sent_mails, capfd
):
    with run_job_worker(worker_config):
        anonymous.post("/password-reset/code", {"email": owner.email})
        wait_until(lambda: sent_mails)
        with simulate_database_outage(database_url):
            wait_until(lambda: "not currently accepting connections" in capfd.readouterr().err)
        queue_mail_and_copy(panel)
        wait_until(lambda: "Kitchen is low on battery" in get_subjects(sent_mails))
        wait_until(bucket.read_objects)
