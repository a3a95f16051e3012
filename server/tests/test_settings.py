import os
from unittest import mock

import pytest

from evenwave.settings import SettingsError, load_settings


def load_settings_from(variables):
    with mock.patch.dict(os.environ, variables, clear=True):
        return load_settings()


@pytest.mark.parametrize(
    "name", ["SECRET_KEY", "DATABASE_URL", "REDIS_URL", "SMTP_HOST", "STORAGE_SECRET_ACCESS_KEY"]
)
def test_refuses_to_start_without_a_required_variable(environment, name):
    with pytest.raises(SettingsError, match=name):
        load_settings_from({key: value for key, value in environment.items() if key != name})


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", "short"),
        ("PUBLIC_URL", "http://api.example.com"),
        ("SMTP_SECURITY", "optional"),
        ("RATE_LIMIT_PER_CLIENT", "300"),
    ],
)
def test_refuses_to_start_with_an_unsafe_value(environment, name, value):
    with pytest.raises(SettingsError, match=name):
        load_settings_from(environment | {name: value})


def test_requires_starttls_by_default(environment):
    variables = {key: value for key, value in environment.items() if key != "SMTP_SECURITY"}

    assert load_settings_from(variables)["SMTP_SECURITY"] == "starttls"


def test_accepts_a_database_url_without_a_driver(environment):
    settings = load_settings_from(environment | {"DATABASE_URL": "postgres://localhost/evenwave"})

    assert settings["SQLALCHEMY_DATABASE_URI"].drivername == "postgresql+psycopg"
