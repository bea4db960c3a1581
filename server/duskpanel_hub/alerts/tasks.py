from sqlalchemy import exists
from sqlalchemy.orm import aliased

from duskpanel_hub.alerts.models import AlertMail
from duskpanel_hub.clock import get_current_time
from duskpanel_hub.jobs import run_due_jobs
from duskpanel_hub.mail import send_mail


def send_alert_mails() -> None:
    # Retries must not deliver "back online" before "offline".
    earlier_mail = aliased(AlertMail)
    has_earlier_mail = exists().where(
        earlier_mail.alert_id == AlertMail.alert_id, earlier_mail.id < AlertMail.id
    )
    run_due_jobs(AlertMail, _send_alert_mail, ~has_earlier_mail)


def _send_alert_mail(alert_mail: AlertMail) -> None:
    send_mail(alert_mail.recipient, alert_mail.subject, alert_mail.body)
    if alert_mail.alert.mailed_at is None:
        alert_mail.alert.mailed_at = get_current_time()
