"""Settings that keep a test run apart from the development stack and from other runs."""

import os
import socket
from urllib.parse import urlsplit
from uuid import uuid4

from sqlalchemy import make_url

from dev.environment import DEFAULT_PORTS, HOST, build_environment

TEST_REDIS_DATABASE = 15


def find_free_ports(count):
    sockets = [socket.create_server((HOST, 0)) for _ in range(count)]
    ports = [str(item.getsockname()[1]) for item in sockets]
    for item in sockets:
        item.close()
    return ports


def build_test_environment(**overrides):
    """Take only the PostgreSQL and Redis addresses from the caller's environment."""
    development = build_environment(os.environ)
    name = f"evenwave_test_{uuid4().hex[:12]}"
    database_url = make_url(development["DATABASE_URL"]).set(database=name)
    redis_url = urlsplit(development["REDIS_URL"])._replace(path=f"/{TEST_REDIS_DATABASE}")
    return build_environment(
        {
            **dict(zip(DEFAULT_PORTS, find_free_ports(len(DEFAULT_PORTS)), strict=True)),
            "DATABASE_URL": database_url.render_as_string(hide_password=False),
            "REDIS_URL": redis_url.geturl(),
            "CELERY_QUEUE": name,
            "SOCKET_CHANNEL": name,
            "STORAGE_BUCKET": name.replace("_", "-"),
            "RATE_LIMIT_WRONG_PASSWORDS": "10/hour",
            "RATE_LIMIT_CODE_REQUESTS": "5/hour",
            "RATE_LIMIT_PER_CLIENT": "300/hour",
            **overrides,
        }
    )
