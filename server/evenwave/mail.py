"""Mail delivery over SMTP."""

import smtplib
import ssl

import structlog
from celery import shared_task
from flask import current_app, render_template
from flask_mail import Connection, Mail, Message

from evenwave.errors import DATABASE_OUTAGES

logger = structlog.get_logger(__name__)

SMTP_TIMEOUT_SECONDS = 10

# Declares a task that retries for at least a code's lifetime while the SMTP server is down.
mail_task = shared_task(
    # smtplib's and ssl's exceptions are subclasses of OSError.
    autoretry_for=(OSError, *DATABASE_OUTAGES),
    retry_backoff=True,
    retry_backoff_max=60,
    max_retries=40,
)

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
        try:
            connection.send(message)
        except smtplib.SMTPRecipientsRefused as error:
            # A 4xx reply is temporary and is retried. A 5xx reply is final.
            if any(reply_code < 500 for reply_code, _ in error.recipients.values()):
                raise
            logger.warning("recipient_refused", template=template_name)
