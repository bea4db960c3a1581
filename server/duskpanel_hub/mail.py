"""Sends plain-text mail. Only the worker calls `send_mail`."""

import smtplib
import ssl
from contextlib import closing, suppress
from email.header import Header

from flask import current_app
from flask_mail import Connection, Message

SMTP_TIMEOUT_SECONDS = 15


class VerifiedConnection(Connection):
    """Adds the timeout and certificate verification that Flask-Mail omits."""

    def configure_host(self) -> smtplib.SMTP:
        address = self.mail.server, self.mail.port
        host = (
            smtplib.SMTP_SSL(
                *address, timeout=SMTP_TIMEOUT_SECONDS, context=ssl.create_default_context()
            )
            if self.mail.use_ssl
            else smtplib.SMTP(*address, timeout=SMTP_TIMEOUT_SECONDS)
        )
        if self.mail.use_tls:
            host.starttls(context=ssl.create_default_context())
        if self.mail.username:
            host.login(self.mail.username, self.mail.password)
        return host

    def __exit__(self, *exception_info: object) -> None:
        # A failed QUIT after an accepted message must not cause a second delivery.
        if self.host:
            with closing(self.host), suppress(OSError):
                self.host.quit()


def is_mail_configured() -> bool:
    return current_app.config["MAIL_SERVER"] is not None


def send_mail(recipient: str, subject: str, body: str) -> None:
    # Always encoded, so that a panel name that resembles an RFC 2047 encoded word stays text.
    encoded_subject = Header(subject, "utf-8", header_name="Subject").encode(linesep="\r\n")
    with VerifiedConnection(current_app.extensions["mail"]) as connection:
        connection.send(Message(encoded_subject, recipients=[recipient], body=body))
