"""Mail delivery over SMTP."""

import smtplib
import ssl
from typing import Any

from flask import current_app, render_template
from flask_mail import Connection, Mail, Message

from evenwave.errors import DATABASE_OUTAGES

SMTP_TIMEOUT_SECONDS = 10

MAIL_TASK_OPTIONS: dict[str, Any] = {
    # smtplib's and ssl's exceptions are subclasses of OSError.
    "autoretry_for": (OSError, *DATABASE_OUTAGES),
    "dont_autoretry_for": (smtplib.SMTPRecipientsRefused,),
    "retry_backoff": True,
    "retry_backoff_max": 60,
    "max_retries": 40,
}

mail = Mail()


class VerifiedConnection(Connection):
    """Adds the certificate verification and the timeout that Flask-Mail lacks."""

    def configure_host(self) -> smtplib.SMTP:
        security = current_app.config["SMTP_SECURITY"]
        settings = current_app.extensions["mail"]
        address = (settings.server, settings.port)
        host: smtplib.SMTP
        if security == "tls":
            context = ssl.create_default_context()
            host = smtplib.SMTP_SSL(*address, timeout=SMTP_TIMEOUT_SECONDS, context=context)
        else:
            host = smtplib.SMTP(*address, timeout=SMTP_TIMEOUT_SECONDS)
        if security == "starttls":
            host.starttls(context=ssl.create_default_context())
        if settings.username:
            host.login(settings.username, settings.password)
        return host


def send_mail(recipient: str, subject: str, template_name: str, **context: object) -> None:
    message = Message(
        subject,
        recipients=[recipient],
        body=render_template(f"mail/{template_name}.txt", **context),
    )
    with VerifiedConnection(current_app.extensions["mail"]) as connection:
        connection.send(message)
