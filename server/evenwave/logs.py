"""JSON logs on standard error that hold no health data, addresses, codes or tokens."""

import logging.config
import sys
import time
import traceback
from typing import Any

import structlog
from flask import Flask, Response, g, request
from structlog.typing import EventDict

logger = structlog.get_logger(__name__)


def describe_exception(_logger: object, _level: str, event: EventDict) -> EventDict:
    """Replace `exc_info` with the class, SQLSTATE and frames.

    An exception's message is left out: database and SMTP errors quote rows and addresses.
    """
    exc_info = event.pop("exc_info", None)
    if exc_info is True:
        exc_info = sys.exc_info()
    exception = exc_info[1] if isinstance(exc_info, tuple) else exc_info
    if isinstance(exception, BaseException):
        event["exception"] = f"{type(exception).__module__}.{type(exception).__qualname__}"
        event["frames"] = [
            f"{frame.f_globals.get('__name__')}:{line_number}"
            for frame, line_number in traceback.walk_tb(exception.__traceback__)
        ]
        if sqlstate := getattr(getattr(exception, "orig", None), "sqlstate", None):
            event["sqlstate"] = sqlstate
    return event


def create_formatter() -> logging.Formatter:
    return structlog.stdlib.ProcessorFormatter(
        processors=[
            structlog.stdlib.add_log_level,
            structlog.stdlib.add_logger_name,
            structlog.processors.TimeStamper(fmt="iso"),
            describe_exception,
            structlog.stdlib.ProcessorFormatter.remove_processors_meta,
            structlog.processors.JSONRenderer(),
        ]
    )


def build_logging_config() -> dict[str, Any]:
    return {
        "version": 1,
        "disable_existing_loggers": False,
        "formatters": {"json": {"()": create_formatter}},
        "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "json"}},
        "root": {"level": "INFO", "handlers": ["stderr"]},
        "loggers": {
            "gunicorn.error": {"level": "INFO", "propagate": True},
            # Access lines hold client addresses. `register_request_logging` replaces them.
            "gunicorn.access": {"level": "WARNING"},
            "engineio": {"level": "WARNING"},
            "socketio": {"level": "WARNING"},
            "flask-limiter": {"level": "WARNING"},
            # These messages quote exceptions. `evenwave.jobs` logs task outcomes instead.
            "celery.app.trace": {"handlers": [], "propagate": False, "level": sys.maxsize},
        },
    }


def configure_logging() -> None:
    logging.config.dictConfig(build_logging_config())
    logging.captureWarnings(True)
    structlog.configure(
        processors=[structlog.stdlib.ProcessorFormatter.wrap_for_formatter],
        logger_factory=structlog.stdlib.LoggerFactory(),
        cache_logger_on_first_use=True,
    )


def register_request_logging(app: Flask) -> None:
    @app.before_request
    def record_start_time() -> None:
        g.start_time = time.perf_counter()

    @app.after_request
    def log_request(response: Response) -> Response:
        # The rule, unlike the path, names no article or session.
        logger.info(
            "request",
            method=request.method,
            route=request.url_rule.rule if request.url_rule else None,
            status=response.status_code,
            duration_ms=round((time.perf_counter() - g.start_time) * 1000, 1),
        )
        return response
