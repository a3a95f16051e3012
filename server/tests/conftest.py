import os
from datetime import timedelta
from unittest import mock

import pytest
import redis
from hypothesis import HealthCheck, settings

from dev.database_setup import drop_database, prepare_database
from evenwave.app import create_app
from evenwave.database import Base, db
from evenwave.exports import storage
from evenwave.settings import load_settings
from tests.support.environment import build_test_environment
from tests.support.server import FakeClock, Server
from tests.support.stand_ins import MailServer, StorageServer, run_service

settings.register_profile(
    "seeded", derandomize=True, deadline=None, suppress_health_check=list(HealthCheck)
)
settings.load_profile("seeded")


@pytest.fixture(scope="session")
def environment():
    return build_test_environment()


@pytest.fixture(scope="session")
def app(environment):
    with mock.patch.dict(os.environ, environment):
        app = create_app(load_settings(), FakeClock())
    prepare_database(app, reset=False)
    yield app
    drop_database(app.config["SQLALCHEMY_DATABASE_URI"])
    delete_redis_keys(environment)


@pytest.fixture(scope="session")
def mail_server(environment):
    with run_service(MailServer(environment["SMTP_PORT"])) as service:
        yield service


@pytest.fixture(scope="session")
def storage_server(environment):
    with run_service(
        StorageServer(environment["STORAGE_PORT"], environment["STORAGE_BUCKET"])
    ) as service:
        yield service


@pytest.fixture
def clock(app):
    return app.extensions["clock"]


@pytest.fixture
def server(app, clock, environment, mail_server, storage_server):
    """The application with no rows, stored files, mail, queued tasks or rate-limit counters."""
    server = Server(app, mail_server.mailbox)
    clock.offset = timedelta()
    server.mailbox.messages.clear()
    delete_redis_keys(environment)
    with app.app_context():
        for table in Base.metadata.sorted_tables:
            db.session.execute(table.delete())
        db.session.commit()
        for key in server.list_stored_files():
            storage.delete_archive(key)
    return server


@pytest.fixture
def device(server):
    return server.sign_in()


@pytest.fixture
def other_user_device(server):
    return server.sign_in("alex@example.com")


def delete_redis_keys(environment):
    with redis.Redis.from_url(environment["REDIS_URL"]) as client:
        for key in client.scan_iter(f"*{environment['CELERY_QUEUE']}*"):
            client.delete(key)
