from datetime import timedelta

import pytest

from duskpanel_hub.alerts.models import AlertMail
from duskpanel_hub.alerts.tasks import send_alert_mails
from duskpanel_hub.monitor import run_check
from tests.helpers import PAGE_ERROR, get_subjects, run_concurrently


@pytest.fixture
def run_check_after(run_in_app, advance_clock):
    def run_check_after(**duration):
        advance_clock(**duration)
        run_in_app(run_check, uptime=timedelta(days=1))
        run_in_app(send_alert_mails)

    return run_check_after


@pytest.mark.parametrize(("seconds", "expected"), [(100, []), (120, ["offline"])])
def test_offline_alert_starts_after_two_minutes(owner, panel, run_check_after, seconds, expected):
    panel.connect().disconnect()
    run_check_after(seconds=seconds)
    assert owner.list_alert_kinds(panel) == expected


def test_offline_alert_dates_from_disconnect(owner, panel, run_check_after):
    panel.connect().disconnect()
    run_check_after(minutes=3)
    body = owner.get(panel.path).json
    assert body["openAlerts"][0]["startedAt"] == body["lastSeenAt"]


def test_reconnect_ends_offline_alert_immediately(owner, panel, run_check_after):
    run_check_after(minutes=3)
    panel.connect()
    assert owner.list_alert_kinds(panel) == []
    assert owner.list_activity_kinds()[:2] == ["offline_ended", "offline_started"]


def test_outage_sends_one_mail_at_start_and_one_at_end(panel, run_check_after, sent_mails):
    for _ in range(3):
        run_check_after(minutes=10)
    panel.connect()
    run_check_after(minutes=10)
    assert get_subjects(sent_mails) == ["Kitchen is offline", "Kitchen is back online"]


def test_second_outage_starts_new_alert(owner, panel, run_check_after):
    run_check_after(minutes=3)
    panel.connect().disconnect()
    run_check_after(minutes=3)
    assert owner.list_activity_kinds().count("offline_started") == 2


@pytest.mark.usefixtures("panel")
def test_concurrent_checks_queue_one_mail(run_in_app, count_rows, advance_clock):
    advance_clock(minutes=3)
    run_concurrently(lambda: run_in_app(run_check, uptime=timedelta(days=1)), 4)
    assert count_rows(AlertMail) == 1


@pytest.mark.parametrize(("minutes", "expected"), [(4, []), (5, ["page_failing"])])
def test_page_alert_starts_after_five_minutes(owner, panel, run_check_after, minutes, expected):
    panel.connect().send_status(pageError=PAGE_ERROR)
    run_check_after(minutes=minutes)
    assert owner.list_alert_kinds(panel) == expected


@pytest.mark.parametrize(
    ("intermediate_error", "expected"), [(None, []), (PAGE_ERROR, ["page_failing"])]
)
def test_only_successful_load_restarts_page_delay(
    owner, panel, run_check_after, intermediate_error, expected
):
    socket = panel.connect()
    socket.send_status(pageError=PAGE_ERROR)
    run_check_after(minutes=3)
    socket.send_status(pageError=intermediate_error)
    socket.send_status(pageError=PAGE_ERROR)
    run_check_after(minutes=3)
    assert owner.list_alert_kinds(panel) == expected


def test_offline_time_does_not_count_toward_page_delay(owner, panel, run_check_after):
    socket = panel.connect()
    socket.send_status(pageError=PAGE_ERROR)
    socket.disconnect()
    run_check_after(hours=1)
    panel.connect().send_status(pageError=PAGE_ERROR)
    assert "page_failing_started" not in owner.list_activity_kinds()


def test_page_alert_survives_reconnect(owner, panel, run_check_after):
    panel.connect().send_status(pageError=PAGE_ERROR)
    run_check_after(minutes=5)
    panel.connect().send_status(pageError=PAGE_ERROR)
    assert owner.list_activity_kinds() == ["page_failing_started", "panel_paired"]


def test_unstable_load_does_not_end_page_alert(owner, panel, run_check_after):
    panel.connect().send_status(pageError=PAGE_ERROR)
    run_check_after(minutes=5)
    panel.connect().send_status(pageError=None, isPageStable=False)
    assert owner.list_alert_kinds(panel) == ["page_failing"]


def test_successful_load_ends_page_alert(panel, run_check_after, sent_mails):
    socket = panel.connect()
    socket.send_status(pageError=PAGE_ERROR)
    run_check_after(minutes=5)
    socket.send_status(pageError=None)
    run_check_after(seconds=1)
    assert get_subjects(sent_mails)[1:] == ["Kitchen is showing its dashboard again"]


@pytest.mark.parametrize(
    ("percent", "is_charging", "expected"),
    [(19, False, ["battery_low"]), (20, False, []), (5, True, []), (None, None, [])],
)
def test_battery_alert_start_condition(owner, panel, percent, is_charging, expected):
    panel.connect().send_status(batteryPercent=percent, isCharging=is_charging)
    assert owner.list_alert_kinds(panel) == expected


@pytest.mark.parametrize(
    ("percent", "is_charging", "expected"),
    [(10, True, []), (25, False, []), (21, False, ["battery_low"]), (None, None, ["battery_low"])],
)
def test_battery_alert_end_condition(owner, panel, percent, is_charging, expected):
    socket = panel.connect()
    socket.send_status(batteryPercent=10)
    socket.send_status(batteryPercent=percent, isCharging=is_charging)
    assert owner.list_alert_kinds(panel) == expected


def test_alert_is_published_to_owner(owner, panel, run_check_after):
    socket = owner.connect()
    run_check_after(minutes=3)
    (payload,) = socket.drain_payloads("panel_updated")
    assert (payload["id"], payload["openAlerts"][0]["kind"]) == (panel.id, "offline")


def test_mail_delivery_is_published_to_owner(owner, panel, run_check_after):
    run_check_after(minutes=3)
    socket = owner.connect()
    run_check_after(seconds=15)
    assert socket.drain_payloads("panel_updated")[0]["openAlerts"][0]["mailedAt"] is not None


def test_disabled_alerts_do_not_start(owner, panel, run_check_after):
    owner.patch(panel.path, {"alertsEnabled": False})
    run_check_after(minutes=3)
    panel.connect().send_status(batteryPercent=5)
    assert owner.list_activity_kinds() == ["panel_paired"]


def test_disabling_ends_alert_without_mail(owner, panel, run_check_after, sent_mails):
    run_check_after(minutes=3)
    assert owner.patch(panel.path, {"alertsEnabled": False}).json["openAlerts"] == []
    run_check_after(minutes=3)
    assert get_subjects(sent_mails) == ["Kitchen is offline"]


def test_alert_is_shown_without_mail_server(app, owner, panel, count_rows, monkeypatch):
    monkeypatch.setitem(app.config, "MAIL_SERVER", None)
    panel.connect().send_status(batteryPercent=5)
    assert (owner.list_alert_kinds(panel), count_rows(AlertMail)) == (["battery_low"], 0)
