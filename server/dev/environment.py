"""Development values for the variables that the server requires."""

import os
from collections.abc import Mapping

HOST = "127.0.0.1"
DEFAULT_PORTS = {
    "API_PORT": "8000",
    "LIVE_PORT": "8001",
    "SMTP_PORT": "1025",
    "MAIL_HTTP_PORT": "8025",
    "STORAGE_PORT": "9000",
}


def build_environment(overrides: Mapping[str, str]) -> dict[str, str]:
    ports = {name: overrides.get(name, default) for name, default in DEFAULT_PORTS.items()}
    return {
        **ports,
        "API_BIND": f"{HOST}:{ports['API_PORT']}",
        "LIVE_BIND": f"{HOST}:{ports['LIVE_PORT']}",
        "WEB_CONCURRENCY": "1",
        "SECRET_KEY": "development-only-secret-key-not-for-production",
        "PUBLIC_URL": f"http://{HOST}:{ports['API_PORT']}",
        "CONTACT_EMAIL": "privacy@evenwave.example",
        "DATABASE_URL": "postgresql+psycopg:///evenwave_development",
        "REDIS_URL": f"redis://{HOST}:6379/0",
        "SMTP_HOST": HOST,
        "SMTP_SECURITY": "none",
        "MAIL_SENDER": "Evenwave <no-reply@evenwave.example>",
        "STORAGE_BUCKET": "evenwave",
        "STORAGE_ENDPOINT_URL": f"http://{HOST}:{ports['STORAGE_PORT']}",
        "STORAGE_ACCESS_KEY_ID": "development",
        "STORAGE_SECRET_ACCESS_KEY": "development",
        "AWS_EC2_METADATA_DISABLED": "true",
        # On macOS, a forked gunicorn worker otherwise aborts in system frameworks.
        "OBJC_DISABLE_INITIALIZE_FORK_SAFETY": "YES",
        "PGGSSENCMODE": "disable",
        **overrides,
    }


def get_port(variable_name: str) -> int:
    return int(os.environ[variable_name])
