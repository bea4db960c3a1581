import pytest

from duskpanel_hub.accounts.models import AccessToken
from duskpanel_hub.activity.models import ActivityEvent
from duskpanel_hub.alerts.models import Alert
from duskpanel_hub.backups.models import Backup
from duskpanel_hub.panels.models import PairingCode, Panel
from duskpanel_hub.retention import broker_messages, purge_expired_rows
from duskpanel_hub.worker import create_celery


@pytest.mark.parametrize(
    ("model", "days", "expected_row_count"),
    [
        (PairingCode, 0, 1),
        (PairingCode, 1, 0),
        (ActivityEvent, 29, 5),
        (ActivityEvent, 31, 0),
        (Alert, 29, 2),
        (Alert, 31, 1),
        (AccessToken, 89, 2),
        (AccessToken, 91, 1),
        (Panel, 1000, 1),
        (Backup, 1000, 1),
    ],
)
def test_purge_deletes_only_expired_rows(
    owner, panel, run_in_app, count_rows, advance_clock, model, days, expected_row_count
):
    owner.create_pairing_code()
    panel.upload_backup()
    socket = panel.connect()
    for battery_percent in (5, 80, 5):
        socket.send_status(batteryPercent=battery_percent)
    advance_clock(days=days)
    run_in_app(purge_expired_rows)
    assert count_rows(model) == expected_row_count


def test_purge_deletes_only_consumed_broker_messages(app, run_in_app, count_rows):
    run_in_app(purge_expired_rows)
    with create_celery(app).connection() as connection, connection.SimpleQueue("test") as queue:
        queue.put("consumed")
        queue.put("pending")
        queue.get_nowait().ack()
    row_count = count_rows(broker_messages)
    run_in_app(purge_expired_rows)
    assert count_rows(broker_messages) == row_count - 1
