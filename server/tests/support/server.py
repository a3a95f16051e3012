import io
from contextlib import suppress
from datetime import UTC, datetime, timedelta
from uuid import uuid4
from zipfile import ZipFile

import httpx
from kombu.simple import SimpleQueue
from sqlalchemy import func, select

from evenwave.database import Base, db
from evenwave.exports import storage
from tests.support.device import Device, extract_code

EMAIL = "sam@example.com"


class FakeClock:
    def __init__(self):
        self.offset = timedelta()

    def __call__(self):
        return datetime.now(UTC) + self.offset

    def advance(self, **duration):
        self.offset += timedelta(**duration)


class Server:
    """The application in the test process. Queued tasks run when a test asks for them."""

    def __init__(self, app, mailbox):
        self.app = app
        self.mailbox = mailbox
        self.http = httpx.Client(transport=httpx.WSGITransport(app), base_url="http://localhost")

    def post(self, path, **body):
        return self.http.post(path, json=body)

    def take_queued_messages(self):
        messages = []
        with (
            self.app.extensions["celery"].connection() as connection,
            connection.SimpleQueue(self.app.config["CELERY_QUEUE"], no_ack=True) as queue,
            suppress(SimpleQueue.Empty),
        ):
            while True:
                messages.append(queue.get_nowait())
        return messages

    def run_queued_tasks(self):
        for message in self.take_queued_messages():
            arguments, keyword_arguments, _ = message.decode()
            task = self.app.extensions["celery"].tasks[message.headers["task"]]
            task.apply(arguments, keyword_arguments)

    def obtain_code(self, email=EMAIL):
        self.post("/auth/magic/request", email=email).raise_for_status()
        self.run_queued_tasks()
        return extract_code(self.mailbox.find_messages(email.strip())[-1])

    def verify_code(self, code, email=EMAIL, **options):
        return self.post("/auth/magic/verify", email=email, code=code, **options)

    def sign_in(self, email=EMAIL, **options):
        response = self.verify_code(self.obtain_code(email), email, **options)
        return Device(self.http, response.raise_for_status().json())

    def try_password(self, password, email=EMAIL):
        return self.post("/auth/password", email=email, password=password)

    def build_export(self, device):
        export_id = uuid4()
        device.get("/export", exportId=export_id)
        self.run_queued_tasks()
        return device.get("/export", exportId=export_id)

    def download_export(self, device):
        return download_archive(self.build_export(device).json()["url"])

    def count_rows(self):
        """Return the row count of each table that is not empty."""
        with self.app.app_context():
            counts = {
                name: db.session.scalar(select(func.count()).select_from(table))
                for name, table in Base.metadata.tables.items()
            }
        return {name: count for name, count in counts.items() if count}

    def list_stored_files(self):
        with self.app.app_context():
            listing = storage.get_client().list_objects_v2(Bucket=storage.get_bucket())
        return [item["Key"] for item in listing.get("Contents", [])]

    def run_command(self, *arguments):
        return self.app.test_cli_runner().invoke(args=arguments)


def download_archive(url):
    return ZipFile(io.BytesIO(httpx.get(url, trust_env=False).raise_for_status().content))
