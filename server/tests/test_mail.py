import smtplib
import ssl
from contextlib import ExitStack

import pytest
import trustme
from structlog.testing import capture_logs

from dev.environment import HOST
from dev.mail_server import InMemoryMailbox, create_mailbox_app
from evenwave.mail import send_mail
from tests.support.environment import find_free_ports
from tests.support.server import EMAIL
from tests.support.stand_ins import MailServer, run_service

CONTEXT_OPTION_BY_SECURITY = {"starttls": "tls_context", "tls": "ssl_context"}


class InMemoryRefusingMailbox(InMemoryMailbox):
    def __init__(self, reply):
        super().__init__()
        self.reply = reply

    async def handle_RCPT(self, *_):  # noqa: N802
        return self.reply


@pytest.fixture
def start_smtp(app, monkeypatch):
    """Start an SMTP server, point the application at it and return its mailbox."""
    with ExitStack() as stack:

        def start(security, **options):
            service = stack.enter_context(run_service(MailServer(*find_free_ports(1), **options)))
            monkeypatch.setitem(app.config, "SMTP_SECURITY", security)
            monkeypatch.setattr(app.extensions["mail"], "port", service.port)
            return service.mailbox

        yield start


@pytest.fixture
def trusted_authority(tmp_path, monkeypatch):
    authority = trustme.CA()
    authority.cert_pem.write_to_path(tmp_path / "authority.pem")
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "authority.pem"))
    return authority


def build_tls_options(security, certificate):
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    certificate.configure_cert(context)
    return {CONTEXT_OPTION_BY_SECURITY[security]: context}


def send_notice(app):
    with app.app_context():
        send_mail(EMAIL, "Subject", "email_changed")


@pytest.mark.parametrize("security", CONTEXT_OPTION_BY_SECURITY)
def test_sends_over_tls_with_a_trusted_certificate(app, start_smtp, trusted_authority, security):
    mailbox = start_smtp(
        security, **build_tls_options(security, trusted_authority.issue_cert(HOST))
    )

    send_notice(app)

    assert [message["to"] for message in mailbox.messages] == [EMAIL]


@pytest.mark.parametrize("security", CONTEXT_OPTION_BY_SECURITY)
def test_refuses_an_untrusted_certificate(app, start_smtp, security):
    start_smtp(security, **build_tls_options(security, trustme.CA().issue_cert(HOST)))

    with pytest.raises(ssl.SSLCertVerificationError):
        send_notice(app)


def test_refuses_the_certificate_of_another_host(app, start_smtp, trusted_authority):
    certificate = trusted_authority.issue_cert("mail.example.com")
    start_smtp("starttls", **build_tls_options("starttls", certificate))

    with pytest.raises(ssl.SSLCertVerificationError):
        send_notice(app)


def test_refuses_a_server_without_starttls(app, start_smtp):
    start_smtp("starttls")

    with pytest.raises(smtplib.SMTPNotSupportedError):
        send_notice(app)


def test_raises_a_temporary_refusal_so_that_the_task_retries(app, start_smtp):
    start_smtp("none", mailbox=InMemoryRefusingMailbox("450 Try later"))

    with pytest.raises(smtplib.SMTPRecipientsRefused):
        send_notice(app)


def test_gives_up_on_a_permanent_refusal(app, start_smtp):
    start_smtp("none", mailbox=InMemoryRefusingMailbox("550 No such user"))

    with capture_logs() as events:
        send_notice(app)

    assert [event["event"] for event in events] == ["recipient_refused"]


def test_the_stand_in_lists_the_mail_of_one_address(server):
    server.obtain_code("alex@example.com")
    server.obtain_code("sam+diary@example.com")
    client = create_mailbox_app(server.mailbox).test_client()

    messages = client.get("/messages?to=sam+diary@example.com").json

    assert [message["to"] for message in messages] == ["sam+diary@example.com"]
