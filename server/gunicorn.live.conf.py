"""gunicorn settings of the live-update process. `GUNICORN_CMD_ARGS` overrides them."""

from gevent import monkey

# Before any other import, so that no module keeps a blocking socket or lock.
monkey.patch_all()

import os  # noqa: E402

from evenwave.logs import build_logging_config  # noqa: E402

wsgi_app = "evenwave.live.wsgi:app"
bind = os.environ.get("LIVE_BIND", "127.0.0.1:8001")
workers = 1
worker_class = "gevent"
worker_connections = 10_000
# Sockets never finish by themselves, and clients reconnect.
graceful_timeout = 1
control_socket_disable = True
logconfig_dict = build_logging_config()
