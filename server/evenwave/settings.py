"""Flask configuration, read from environment variables."""

from typing import Any
from urllib.parse import urlsplit

from environs import Env, EnvValidationError, ValidationError, validate
from limits import parse_many
from redis.backoff import NoBackoff
from redis.retry import Retry
from sqlalchemy import make_url

from evenwave import limits

LOOPBACK_HOSTS = ("127.0.0.1", "localhost", "::1")

# Requests continue without Redis, so an outage must fail quickly.
REDIS_CLIENT_OPTIONS = {
    "socket_connect_timeout": 0.5,
    "socket_timeout": 0.5,
    "retry": Retry(NoBackoff(), retries=0),
}


class SettingsError(SystemExit):
    """Ends the process with a message that names each missing or invalid variable."""


def load_settings() -> dict[str, Any]:
    env = Env(eager=False)
    settings = {
        "SECRET_KEY": env.str("SECRET_KEY", validate=validate.Length(min=32)),
        "PUBLIC_URL": env.str("PUBLIC_URL", validate=validate_public_url),
        "CONTACT_EMAIL": env.str("CONTACT_EMAIL", validate=validate.Email()),
        "TRUSTED_PROXY_COUNT": env.int("TRUSTED_PROXY_COUNT", 0),
        "DATABASE_URL": env.str("DATABASE_URL"),
        "REDIS_URL": env.str("REDIS_URL"),
        "CELERY_QUEUE": env.str("CELERY_QUEUE", "evenwave"),
        "SOCKET_CHANNEL": env.str("SOCKET_CHANNEL", "evenwave"),
        "MAIL_SERVER": env.str("SMTP_HOST"),
        "MAIL_PORT": env.int("SMTP_PORT", 587),
        "MAIL_USERNAME": env.str("SMTP_USERNAME", None),
        "MAIL_PASSWORD": env.str("SMTP_PASSWORD", None),
        "MAIL_DEFAULT_SENDER": env.str("MAIL_SENDER"),
        "SMTP_SECURITY": env.str(
            "SMTP_SECURITY", "starttls", validate=validate.OneOf(["starttls", "tls", "none"])
        ),
        "STORAGE_BUCKET": env.str("STORAGE_BUCKET"),
        "STORAGE_ENDPOINT_URL": env.str("STORAGE_ENDPOINT_URL", None),
        "STORAGE_REGION": env.str("STORAGE_REGION", "us-east-1"),
        "STORAGE_ACCESS_KEY_ID": env.str("STORAGE_ACCESS_KEY_ID"),
        "STORAGE_SECRET_ACCESS_KEY": env.str("STORAGE_SECRET_ACCESS_KEY"),
        "EXPORT_REQUEUE_SECONDS": env.int("EXPORT_REQUEUE_SECONDS", 30),
        **{
            name: env.str(name, default, validate=validate_rate_limit)
            for name, default in (
                ("RATE_LIMIT_WRONG_PASSWORDS", "10/hour"),
                ("RATE_LIMIT_CODE_REQUESTS", "5/hour"),
                ("RATE_LIMIT_PER_CLIENT", "300/hour"),
            )
        },
    }
    try:
        env.seal()
    except EnvValidationError as error:
        raise SettingsError(str(error)) from None
    return settings | build_extension_settings(settings)


def build_extension_settings(settings: dict[str, Any]) -> dict[str, Any]:
    return {
        "MAX_CONTENT_LENGTH": limits.REQUEST_BYTES,
        "SQLALCHEMY_DATABASE_URI": make_url(settings["DATABASE_URL"]).set(
            drivername="postgresql+psycopg"
        ),
        "SQLALCHEMY_ENGINE_OPTIONS": {
            "pool_pre_ping": True,
            "pool_timeout": 10,
            "hide_parameters": True,
            "connect_args": {"connect_timeout": 3, "tcp_user_timeout": 10_000},
        },
        # The sessions table decides when a token expires.
        "JWT_ACCESS_TOKEN_EXPIRES": False,
        "JWT_ENCODE_NBF": False,
        # Tolerates clock skew between the machine that issues a token and the one that reads it.
        "JWT_DECODE_LEEWAY": 300,
        "RATELIMIT_STORAGE_URI": settings["REDIS_URL"],
        "RATELIMIT_STORAGE_OPTIONS": dict(REDIS_CLIENT_OPTIONS),
        "RATELIMIT_KEY_PREFIX": settings["CELERY_QUEUE"],
        "RATELIMIT_IN_MEMORY_FALLBACK_ENABLED": True,
        "RATELIMIT_SWALLOW_ERRORS": True,
    }


def validate_public_url(value: str) -> None:
    url = urlsplit(value)
    is_secure = url.scheme == "https" or (url.scheme == "http" and url.hostname in LOOPBACK_HOSTS)
    if not is_secure or not url.hostname:
        raise ValidationError("Must be an https URL, or an http URL on loopback.")


def validate_rate_limit(value: str) -> None:
    # Flask-Limiter would log an invalid limit and then enforce nothing.
    try:
        parse_many(value)
    except ValueError:
        raise ValidationError("Must be a rate such as 10/hour.") from None
