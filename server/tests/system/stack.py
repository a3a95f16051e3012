import shutil
from contextlib import ExitStack, closing, contextmanager
from uuid import uuid4

import httpx
import psycopg
import redis

from dev.environment import HOST
from tests.support.device import Device, extract_code
from tests.support.environment import build_test_environment, find_free_ports
from tests.support.stand_ins import MailServer, StorageServer, run_service
from tests.system.processes import (
    TIMEOUT_SECONDS,
    PostgresProcess,
    create_dev_process,
    create_redis_process,
    wait_until,
)


def create_email():
    return f"{uuid4().hex}@example.com"


class Stack:
    """Every process of the server, on its own PostgreSQL and Redis."""

    def __init__(self, log_directory):
        postgres_port, redis_port = find_free_ports(2)
        self.postgres = PostgresProcess(postgres_port, log_directory)
        self.redis = create_redis_process(redis_port, log_directory)
        self.environment = environment = build_test_environment(
            DATABASE_URL=f"{self.postgres.url}/evenwave",
            REDIS_URL=f"redis://{HOST}:{redis_port}",
            WEB_CONCURRENCY="2",
            EXPORT_REQUEUE_SECONDS="1",
        )
        self.live_url = f"http://{environment['LIVE_BIND']}"
        self.http = httpx.Client(
            base_url=environment["PUBLIC_URL"],
            timeout=TIMEOUT_SECONDS,
            trust_env=False,
            # A kept connection would outlive a killed worker and fail the next request.
            limits=httpx.Limits(max_keepalive_connections=0),
        )
        self.mail = MailServer(environment["SMTP_PORT"])
        self.storage = StorageServer(environment["STORAGE_PORT"], environment["STORAGE_BUCKET"])
        self.setup = create_dev_process("setup", environment, log_directory)
        self.worker = create_dev_process("worker", environment, log_directory)
        self.api = create_dev_process(
            "api", environment, log_directory, lambda: self.http.get("/health").is_success
        )
        self.live = create_dev_process(
            "live", environment, log_directory, lambda: self.http.get(self.live_url)
        )

    @contextmanager
    def run(self):
        with ExitStack() as cleanup:
            cleanup.callback(shutil.rmtree, self.postgres.directory)
            for service in (self.postgres, self.redis, self.mail, self.storage):
                cleanup.enter_context(run_service(service))
            self.setup.launch()
            for process in (self.api, self.worker, self.live):
                process.launch()
                cleanup.callback(process.stop)
            assert self.setup.process.wait() == 0, self.setup.log_path.read_text()
            self.api.wait_until_ready()
            self.live.wait_until_ready()
            yield self

    def request_code(self, email):
        return self.http.post("/auth/magic/request", json={"email": email})

    def wait_for_code(self, email, message_index=0):
        messages = wait_until(lambda: self.mail.mailbox.find_messages(email)[message_index:])
        return extract_code(messages[0])

    def sign_in(self, email=None, **options):
        email = email or create_email()
        message_count = len(self.mail.mailbox.find_messages(email))
        self.request_code(email).raise_for_status()
        body = {"email": email, "code": self.wait_for_code(email, message_count), **options}
        response = self.http.post("/auth/magic/verify", json=body)
        return Device(self.http, response.raise_for_status().json())

    def try_password(self, device, password):
        body = {"email": device.profile["email"], "password": password}
        return self.http.post("/auth/password", json=body)

    def connect_to_database(self, **options):
        return psycopg.connect(self.environment["DATABASE_URL"], **options)

    @contextmanager
    def lock_table(self, table_name, mode):
        """Pause whatever uses the table, so that a fault can be injected at a known point.

        Yields a function that waits until a statement is blocked.
        """
        query = "SELECT 1 FROM pg_locks WHERE NOT granted AND relation = %s::regclass"
        # Closes without a commit, which would fail if PostgreSQL has been stopped.
        with closing(self.connect_to_database()) as connection:
            connection.execute(f"LOCK TABLE {table_name} IN {mode} MODE")
            yield lambda: wait_until(lambda: connection.execute(query, [table_name]).fetchone())

    def wait_for_subscriber(self):
        with redis.Redis.from_url(self.environment["REDIS_URL"]) as client:
            wait_until(lambda: client.pubsub_channels(self.environment["SOCKET_CHANNEL"]))

    def read_logs(self):
        return "".join(item.log_path.read_text() for item in (self.api, self.worker, self.live))


def wait_for_export(device, export_id):
    def get_final_response():
        response = device.get("/export", exportId=export_id)
        return response if response.status_code != 202 else None

    return wait_until(get_final_response)
