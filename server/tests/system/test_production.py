import json
import os
import subprocess
import sys
from email.utils import parsedate_to_datetime

import pytest

from dev.environment import HOST
from tests.support.device import PASSWORD
from tests.support.environment import find_free_ports
from tests.support.records import build_event
from tests.system.processes import SERVER_DIRECTORY

NOTES = "private-health-note"


def test_responses_carry_one_date_header(stack):
    (date,) = stack.http.get("/health").headers.get_list("Date")

    assert parsedate_to_datetime(date).tzname() == "UTC"


def test_logs_hold_no_address_password_code_or_token(stack, device):
    email = device.profile["email"]
    stack.try_password(device, PASSWORD)
    device.get("/sync")

    secrets = [email, PASSWORD, stack.wait_for_code(email), device.token]
    assert [secret for secret in secrets if secret in stack.read_logs()] == []


def test_logs_a_database_error_without_the_row(stack, device):
    with stack.connect_to_database(autocommit=True) as connection:
        connection.execute(f"ALTER TABLE events ADD CONSTRAINT fault CHECK (notes <> '{NOTES}')")
        response = device.post("/sync/events", {"records": [build_event(notes=NOTES)]})
        connection.execute("ALTER TABLE events DROP CONSTRAINT fault")

    assert '"sqlstate": "23514"' in stack.read_logs()
    assert NOTES not in stack.read_logs() + response.text


def test_every_log_line_is_json(stack, device):
    assert all("event" in json.loads(line) for line in stack.read_logs().splitlines())


def run_dev_command(stack, command_name, **overrides):
    """Return the lines that a failing command prints."""
    result = subprocess.run(
        [sys.executable, "-m", "dev", command_name],
        env=os.environ | stack.environment | overrides,
        cwd=SERVER_DIRECTORY,
        capture_output=True,
        text=True,
    )
    assert result.returncode == 1
    return result.stderr.splitlines()


@pytest.mark.parametrize(
    ("name", "scheme"), [("DATABASE_URL", "postgresql"), ("REDIS_URL", "redis")]
)
def test_setup_names_the_variable_of_an_unreachable_service(stack, name, scheme):
    (port,) = find_free_ports(1)

    (line,) = run_dev_command(stack, "setup", **{name: f"{scheme}://{HOST}:{port}/0"})

    assert f"set {name}" in line


def test_setup_gives_the_command_that_creates_a_missing_role(stack):
    url = stack.environment["DATABASE_URL"].replace("evenwave@", "newcomer@")

    (line,) = run_dev_command(stack, "setup", DATABASE_URL=url)

    assert "createuser --createdb newcomer" in line


def test_an_occupied_port_names_its_variable(stack):
    (line,) = run_dev_command(stack, "api")

    assert "set API_PORT" in line
