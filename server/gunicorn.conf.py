"""gunicorn settings of the API process. `GUNICORN_CMD_ARGS` overrides them."""

import gc
import os

from evenwave.logs import build_logging_config

wsgi_app = "evenwave.wsgi:app"
bind = os.environ.get("API_BIND", "127.0.0.1:8000")
workers = int(os.environ.get("WEB_CONCURRENCY", os.cpu_count() or 1))
worker_class = "gthread"
threads = 4
# Longer than a load balancer's usual idle timeout of 60 s, so that the balancer closes first.
keepalive = 75
graceful_timeout = 20
control_socket_disable = True
logconfig_dict = build_logging_config()


def post_worker_init(_worker: object) -> None:
    # Full garbage collections otherwise traverse every imported module, for 100 ms or more.
    gc.freeze()
