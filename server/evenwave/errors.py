"""Turns every failure into the one error shape: `{code, message, errors?}`."""

from collections.abc import Iterator, Mapping
from typing import Any

import structlog
from botocore.exceptions import BotoCoreError, ClientError
from flask import Flask
from flask.typing import ResponseReturnValue
from flask_limiter import RateLimitExceeded
from kombu.exceptions import OperationalError as BrokerError
from sqlalchemy import exc as database_errors
from werkzeug.exceptions import HTTPException, RequestEntityTooLarge, UnprocessableEntity

from evenwave import limits
from evenwave.auth.rate_limits import get_retry_after_seconds

logger = structlog.get_logger(__name__)

FieldErrors = dict[str, list[str]]

DATABASE_OUTAGES = (
    database_errors.OperationalError,
    database_errors.InterfaceError,
    database_errors.TimeoutError,
)
STORAGE_OUTAGES = (BotoCoreError, ClientError)
OUTAGES = (*DATABASE_OUTAGES, *STORAGE_OUTAGES, BrokerError)
OUTAGE_RETRY_AFTER_SECONDS = 5


class ApiError(Exception):
    """A refusal. The app branches on `code` and may show `message` to the user."""

    def __init__(
        self,
        status: int,
        code: str,
        message: str,
        *,
        errors: FieldErrors | None = None,
        headers: Mapping[str, str] | None = None,
    ) -> None:
        super().__init__(code)
        self.status = status
        self.code = code
        self.message = message
        self.errors = errors
        self.headers = dict(headers or {})


def register_error_handlers(app: Flask) -> None:
    # The second registration replaces flask-smorest's handler, which has another shape.
    app.register_error_handler(Exception, build_error_response)
    app.register_error_handler(HTTPException, build_error_response)


def build_error_response(exception: Exception) -> ResponseReturnValue:
    error = convert_exception(exception)
    body: dict[str, Any] = {"code": error.code, "message": error.message}
    if error.errors:
        body["errors"] = error.errors
    return body, error.status, error.headers


def convert_exception(exception: Exception) -> ApiError:
    """Return the `ApiError` for `exception`, and log it unless the client caused it."""
    if isinstance(exception, ApiError):
        return exception
    if isinstance(exception, HTTPException):
        return convert_http_exception(exception)
    if isinstance(exception, OUTAGES):
        logger.error("dependency_unavailable", exc_info=exception)
        return ApiError(
            503,
            "service_unavailable",
            "Evenwave can't do this right now. Please try again in a few minutes.",
            headers={"Retry-After": str(OUTAGE_RETRY_AFTER_SECONDS)},
        )
    logger.error("unhandled_exception", exc_info=exception)
    return ApiError(500, "internal_error", "Something went wrong on our side. Please try again.")


def convert_http_exception(exception: HTTPException) -> ApiError:
    if isinstance(exception, RateLimitExceeded):
        return create_rate_limit_error(get_retry_after_seconds())
    if isinstance(exception, RequestEntityTooLarge):
        megabytes = limits.REQUEST_BYTES // 2**20
        return ApiError(413, "request_too_large", f"A request can be at most {megabytes} MB.")
    if isinstance(exception, UnprocessableEntity):
        # webargs groups its messages by location, and each route reads one location.
        (messages,) = getattr(exception, "data")["messages"].values()  # noqa: B009
        return ApiError(
            422, "validation_failed", "Some details are not valid.", errors=flatten_errors(messages)
        )
    return ApiError(
        exception.code or 500,
        exception.name.lower().replace(" ", "_"),
        exception.description or exception.name,
        headers={name: value for name, value in exception.get_headers() if name == "Allow"},
    )


def create_rate_limit_error(retry_after_seconds: int) -> ApiError:
    return ApiError(
        429,
        "rate_limited",
        "Too many tries. Please wait a while and try again.",
        headers={"Retry-After": str(retry_after_seconds)},
    )


def flatten_errors(messages: Mapping[str, Any]) -> FieldErrors:
    """Map each field to its distinct messages, merging those of a list's items."""
    return {field: list(dict.fromkeys(iterate_messages(item))) for field, item in messages.items()}


def iterate_messages(messages: Mapping[Any, Any] | list[str]) -> Iterator[str]:
    if isinstance(messages, Mapping):
        for nested_messages in messages.values():
            yield from iterate_messages(nested_messages)
    else:
        yield from messages
