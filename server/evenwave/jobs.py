"""The Celery application."""

from typing import Any

import structlog
from celery import Celery, Task, signals
from flask import Flask

logger = structlog.get_logger(__name__)

BROKER_TIMEOUT_SECONDS = 2


def init_celery(app: Flask) -> None:
    class AppContextTask(Task):  # type: ignore[type-arg]
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    queue = app.config["CELERY_QUEUE"]
    celery = Celery(app.name, task_cls=AppContextTask)
    celery.conf.update(
        broker_url=app.config["REDIS_URL"],
        broker_connection_timeout=BROKER_TIMEOUT_SECONDS,
        broker_connection_max_retries=None,
        broker_transport_options={
            "global_keyprefix": f"{queue}:",
            "socket_connect_timeout": BROKER_TIMEOUT_SECONDS,
            "socket_timeout": BROKER_TIMEOUT_SECONDS,
            "max_retries": 0,
            # The delay after which a killed worker's task is delivered again.
            "visibility_timeout": 300,
        },
        task_default_queue=queue,
        task_ignore_result=True,
        task_acks_late=True,
        task_publish_retry_policy={"max_retries": 1},
        worker_prefetch_multiplier=1,
        worker_enable_remote_control=False,
        worker_cancel_long_running_tasks_on_connection_loss=True,
        beat_scheduler="celery.beat:Scheduler",
    )
    celery.set_default()
    app.extensions["celery"] = celery


@signals.setup_logging.connect
def keep_logging_config(**_: Any) -> None:
    """Celery configures logging itself unless this signal has a receiver."""


@signals.task_success.connect
def log_task_success(sender: "Task[Any, Any]", **_: Any) -> None:
    logger.info("task_succeeded", task=sender.name)


@signals.task_retry.connect
def log_task_retry(sender: "Task[Any, Any]", reason: Any, **_: Any) -> None:
    logger.warning("task_will_retry", task=sender.name, exc_info=reason.exc)


@signals.task_failure.connect
def log_task_failure(sender: "Task[Any, Any]", exception: Exception, **_: Any) -> None:
    logger.error("task_failed", task=sender.name, exc_info=exception)
