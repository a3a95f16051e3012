"""Limits on sign-in attempts. Counters are in Redis, or in memory while it is down."""

import math
import time

from flask import Response, current_app, request
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address

from evenwave.auth.hashing import hash_secret
from evenwave.fields import normalize_email

limiter = Limiter(get_remote_address)


def get_address_key() -> str:
    """Return the key of the request's `email`, which must have been validated."""
    body = request.get_json() if request.is_json else request.form
    return hash_secret(normalize_email(body["email"]))


def is_refusal(response: Response) -> bool:
    return response.status_code == 401


def get_retry_after_seconds() -> int:
    breached_limit = limiter.current_limit
    return max(1, math.ceil(breached_limit.reset_at - time.time())) if breached_limit else 1


limit_wrong_passwords_per_address = limiter.limit(
    lambda: current_app.config["RATE_LIMIT_WRONG_PASSWORDS"],
    key_func=get_address_key,
    deduct_when=is_refusal,
)
limit_wrong_passwords_per_client = limiter.limit(
    lambda: current_app.config["RATE_LIMIT_PER_CLIENT"], deduct_when=is_refusal
)
limit_code_requests_per_address = limiter.shared_limit(
    lambda: current_app.config["RATE_LIMIT_CODE_REQUESTS"],
    scope="code_requests",
    key_func=get_address_key,
)
limit_code_requests_per_client = limiter.shared_limit(
    lambda: current_app.config["RATE_LIMIT_PER_CLIENT"], scope="code_requests"
)
