import socket
import ssl

import pytest
import trustme
from aiosmtpd.smtp import AuthResult

from dev.fake_services import MailOutbox
from duskpanel_hub.alerts.tasks import send_alert_mails
from duskpanel_hub.extensions import mail
from duskpanel_hub.mail import send_mail
from tests.helpers import get_subjects, run_concurrently, simulate_outage

LOW_BATTERY_SUBJECT = "Kitchen is low on battery"


@pytest.fixture
def low_battery_socket(panel):
    panel_socket = panel.connect()
    panel_socket.send_status(batteryPercent=5)
    return panel_socket


@pytest.fixture(params=[("MAIL_USE_TLS", "tls_context"), ("MAIL_USE_SSL", "ssl_context")])
def tls_server_authority(request, app, sent_mails, monkeypatch):
    """Point the hub at a TLS mail server that verifies its login, and return the server's CA."""
    config_name, context_option = request.param
    authority = trustme.CA()
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert("127.0.0.1").configure_cert(context)
    outbox = MailOutbox(sent_mails.append)
    outbox.start(
        auth_require_tls=False,
        authenticator=lambda *arguments: AuthResult(success=arguments[-1] == (b"hub", b"secret")),
        **{context_option: context},
    )
    overrides = {config_name: True, "MAIL_USERNAME": "hub", "MAIL_PASSWORD": "secret"}
    mail_state = mail.init_mail(app.config | outbox.environment | overrides)
    monkeypatch.setitem(app.extensions, "mail", mail_state)
    yield authority
    outbox.stop()


@pytest.mark.usefixtures("low_battery_socket")
def test_delivery_sets_mailed_at(owner, panel, run_in_app):
    assert owner.get(panel.path).json["openAlerts"][0]["mailedAt"] is None
    run_in_app(send_alert_mails)
    assert owner.get(panel.path).json["openAlerts"][0]["mailedAt"] is not None


@pytest.mark.usefixtures("low_battery_socket")
def test_concurrent_workers_send_one_mail(run_in_app, sent_mails):
    run_concurrently(lambda: run_in_app(send_alert_mails), 4)
    assert get_subjects(sent_mails) == [LOW_BATTERY_SUBJECT]


def test_mails_delayed_by_outage_arrive_in_order(
    low_battery_socket, outbox, run_in_app, sent_mails, advance_clock
):
    with simulate_outage(outbox):
        run_in_app(send_alert_mails)
    low_battery_socket.send_status(isCharging=True)
    for _ in range(2):
        run_in_app(send_alert_mails)
        advance_clock(minutes=5)
    assert get_subjects(sent_mails) == [LOW_BATTERY_SUBJECT, "Kitchen has power again"]


@pytest.mark.usefixtures("low_battery_socket")
def test_failed_mail_does_not_block_other_alerts(owner, outbox, run_in_app, sent_mails):
    owner.pair_panel("Hallway").connect().send_status(batteryPercent=5)
    with simulate_outage(outbox):
        run_in_app(send_alert_mails)
    run_in_app(send_alert_mails)
    assert get_subjects(sent_mails)[0] == "Hallway is low on battery"


@pytest.mark.parametrize(
    "name",
    ["A\r\nBcc: x@example.com", "<b>{time}</b> %s", "=?utf-8?q?a=0D=0ABcc:_x?=", "厨房🍳" * 13],
)
def test_panel_name_stays_text(owner, run_in_app, sent_mails, name):
    owner.pair_panel(name).connect().send_status(batteryPercent=5)
    run_in_app(send_alert_mails)
    (message,) = sent_mails
    stored_name = " ".join(name.split())
    assert message["Subject"] == f"{stored_name} is low on battery"
    assert (message["To"], message["Bcc"]) == (owner.email, None)
    assert message.get_content_type() == "text/plain"
    assert message.get_content().startswith(stored_name)


def test_unresponsive_server_times_out(app, run_in_app, monkeypatch):
    monkeypatch.setattr("duskpanel_hub.mail.SMTP_TIMEOUT_SECONDS", 0.1)
    with socket.create_server(("127.0.0.1", 0)) as listener:
        monkeypatch.setattr(app.extensions["mail"], "port", listener.getsockname()[1])
        with pytest.raises(OSError, match="timed out"):
            run_in_app(send_mail, "owner@example.com", "Subject", "Body")


def test_trusted_tls_server_receives_mail(
    tls_server_authority, run_in_app, sent_mails, monkeypatch
):
    with tls_server_authority.cert_pem.tempfile() as certificate_path:
        monkeypatch.setenv("SSL_CERT_FILE", certificate_path)
        run_in_app(send_mail, "owner@example.com", "Subject", "Body")
    assert get_subjects(sent_mails) == ["Subject"]


@pytest.mark.usefixtures("tls_server_authority")
def test_untrusted_certificate_is_rejected(run_in_app):
    with pytest.raises(ssl.SSLCertVerificationError):
        run_in_app(send_mail, "owner@example.com", "Subject", "Body")
