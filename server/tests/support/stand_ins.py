"""The mail and storage stand-ins, on threads of the test process."""

from contextlib import contextmanager
from threading import Thread

from aiosmtpd.controller import Controller

from dev.environment import HOST
from dev.mail_server import InMemoryMailbox
from dev.storage_server import create_bucket, create_storage_server


class MailServer:
    def __init__(self, port, mailbox=None, **smtp_options):
        self.port = int(port)
        self.mailbox = mailbox or InMemoryMailbox()
        self.smtp_options = smtp_options

    def start(self):
        self.controller = Controller(
            self.mailbox, HOST, self.port, ready_timeout=30, **self.smtp_options
        )
        self.controller.start()

    def stop(self):
        self.controller.stop()


class StorageServer:
    def __init__(self, port, bucket):
        self.port = int(port)
        create_bucket(bucket)

    def start(self):
        self.server = create_storage_server(self.port)
        Thread(target=self.server.serve_forever, args=(0.01,), daemon=True).start()

    def stop(self):
        self.server.shutdown()
        self.server.server_close()


@contextmanager
def run_service(service):
    service.start()
    try:
        yield service
    finally:
        service.stop()


@contextmanager
def stop_service(service):
    """Keep a running service down for the duration of the block."""
    service.stop()
    try:
        yield
    finally:
        service.start()
