import time
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from threading import Barrier

from duskpanel_hub.extensions import db

PASSWORD = "correct horse battery"
NEW_PASSWORD = "another long password"
PAGE_ERROR = {"code": "network", "host": "grafana.example"}


def build_status(**overrides):
    return {
        "displayState": "awake",
        "isKioskShowing": True,
        "visibleDashboardId": "energy",
        "pageError": None,
        "isPageStable": True,
        "batteryPercent": 80,
        "isCharging": False,
        "appVersion": "1.0.0",
        "dashboards": [build_dashboard()],
        **overrides,
    }


def build_dashboard(**overrides):
    return {"id": "energy", "name": "Energy", "templateId": "graphs", "isLocked": False} | overrides


def build_export_file(**overrides):
    return {"format": "duskpanel-config", "schemaVersion": 1, "dashboards": []} | overrides


def get_error(response):
    return response.status_code, response.json["code"]


def get_subjects(mails):
    return [mail["Subject"] for mail in mails]


def dump_database():
    tables = db.metadata.sorted_tables
    return repr([tuple(row) for table in tables for row in db.session.execute(table.select())])


def run_concurrently(function, thread_count=2):
    barrier = Barrier(thread_count)

    def run_after_barrier(_index):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(thread_count) as executor:
        return list(executor.map(run_after_barrier, range(thread_count)))


def wait_until(predicate, timeout_seconds=60):
    deadline = time.monotonic() + timeout_seconds
    while not predicate():
        assert time.monotonic() < deadline, f"predicate still false after {timeout_seconds} s"
        time.sleep(0.05)


@contextmanager
def simulate_outage(service):
    service.stop()
    try:
        yield
    finally:
        service.start()
