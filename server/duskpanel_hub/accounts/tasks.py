from datetime import timedelta

from duskpanel_hub.accounts.codes import generate_code, hash_code
from duskpanel_hub.accounts.models import ResetMail
from duskpanel_hub.accounts.service import find_user
from duskpanel_hub.clock import get_current_time
from duskpanel_hub.jobs import run_due_jobs
from duskpanel_hub.mail import send_mail

RESET_CODE_LIFETIME_MINUTES = 30
RESET_MAIL_BODY = """\
Enter this code in the Duskpanel app to choose a new password:

{code}

It works once, for {minutes} minutes. If you didn't ask for it, you can ignore this email.
"""


def send_reset_mails() -> None:
    run_due_jobs(ResetMail, _send_reset_mail)


def _send_reset_mail(reset_mail: ResetMail) -> None:
    user = find_user(reset_mail.email)
    if user is None:
        return
    code = generate_code()
    body = RESET_MAIL_BODY.format(code=code, minutes=RESET_CODE_LIFETIME_MINUTES)
    send_mail(user.email, "Your Duskpanel reset code", body)
    user.reset_code_hash = hash_code(code)
    user.reset_code_expires_at = get_current_time() + timedelta(minutes=RESET_CODE_LIFETIME_MINUTES)
